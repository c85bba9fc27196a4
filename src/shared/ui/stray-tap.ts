import type { GestureResponderEvent } from 'react-native';

const DOUBLE_TAP = { withinMs: 350, withinPx: 16 };

/** A browser's click, where the web stands it in for a touch. */
type Press = GestureResponderEvent['nativeEvent'] & { pointerType?: string; detail?: number };

let last = { control: '', x: NaN, y: NaN, madeAtMs: 0, heardAtMs: 0 };

/**
 * Whether this is the second half of a double tap, landing on whatever the first half opened.
 * Gloved fingers bounce, and a stray tap on Detail's week would show the wrong day's weather.
 */
export function isStrayTap(control: string, event?: GestureResponderEvent): boolean {
  const press: Press | undefined = event?.nativeEvent;
  // A keyboard or a screen reader gives no place.
  if (!event || !press?.pageX) return false;
  const before = last;
  const { pageX: x, pageY: y } = press;
  last = { control, x, y, madeAtMs: press.timestamp ?? event.timeStamp, heardAtMs: Date.now() };
  // A mouse counts its own clicks.
  if (press.pointerType === 'mouse' && press.detail === 1) return false;
  // While the app is busy drawing what the first tap opened, it hears of the second one late.
  const gapMs = Math.min(last.madeAtMs - before.madeAtMs, last.heardAtMs - before.heardAtMs);
  return (
    control !== before.control &&
    gapMs < DOUBLE_TAP.withinMs &&
    Math.hypot(x - before.x, y - before.y) < DOUBLE_TAP.withinPx
  );
}
