import { useEffect, useRef, useState } from 'react';
import type { NativeScrollEvent, NativeSyntheticEvent } from 'react-native';
import type { Hill } from '@/core/hills/hill';

/** Long enough for a lifted finger to come down again on the row that it was going for. */
const AFTER_TOUCH_MS = 1500;
/** A mouse released outside the list tells us nothing, and must not freeze it for good. */
const LONGEST_PRESS_MS = 10_000;
const AT_TOP_PX = 4;

interface SteadyOrder {
  hills: readonly Hill[];
  /** The list is scrolled down an order that newer forecasts have changed. */
  outdated: boolean;
  listeners: {
    onScroll: (event: NativeSyntheticEvent<NativeScrollEvent>) => void;
    onPointerDown: () => void;
    onTouchStart: () => void;
    onPointerUp: () => void;
    onTouchEnd: () => void;
    onTouchCancel: () => void;
  };
}

const sameOrder = (a: readonly Hill[], b: readonly Hill[]): boolean =>
  a.length === b.length && a.every((hill, index) => hill === b[index]);

/**
 * Holds the order still while the list is touched or scrolled down, so that rows do not jump as
 * forecasts arrive. Their scores still change in place.
 */
export function useSteadyOrder(latest: readonly Hill[]): SteadyOrder {
  const [touched, setTouched] = useState(false);
  const [scrolled, setScrolled] = useState(false);
  const [shown, setShown] = useState(latest);
  const release = useRef<ReturnType<typeof setTimeout>>(undefined);
  useEffect(() => () => clearTimeout(release.current), []);

  const held = touched || scrolled;
  if (!held && shown !== latest) setShown(latest);

  const holdFor = (durationMs: number): void => {
    setTouched(true);
    clearTimeout(release.current);
    release.current = setTimeout(setTouched, durationMs, false);
  };
  const press = (): void => holdFor(LONGEST_PRESS_MS);
  const lift = (): void => holdFor(AFTER_TOUCH_MS);
  return {
    hills: held ? shown : latest,
    outdated: scrolled && !sameOrder(shown, latest),
    listeners: {
      onScroll: ({ nativeEvent }) => setScrolled(nativeEvent.contentOffset.y > AT_TOP_PX),
      onPointerDown: press,
      onTouchStart: press,
      onPointerUp: lift,
      onTouchEnd: lift,
      onTouchCancel: lift,
    },
  };
}
