import type { GestureResponderEvent } from 'react-native';

const DOUBLE_TAP = { withinMs: 350, withinPx: 16 };

let last = { control: '', x: NaN, y: NaN, atMs: 0 };

/**
 * Whether this is the second half of a double tap, landing on whatever the first half opened.
 * Gloved fingers bounce, and a stray tap on Detail's week would show the wrong day's weather.
 */
export function isStrayTap(control: string, event?: GestureResponderEvent): boolean {
  const press = event?.nativeEvent;
  // A keyboard or a screen reader gives no place, and a mouse does not bounce.
  if (!press?.pageX || ('pointerType' in press && press.pointerType === 'mouse')) return false;
  const { pageX: x, pageY: y } = press;
  const before = last;
  last = { control, x, y, atMs: Date.now() };
  return (
    control !== before.control &&
    last.atMs - before.atMs < DOUBLE_TAP.withinMs &&
    Math.hypot(x - before.x, y - before.y) < DOUBLE_TAP.withinPx
  );
}
