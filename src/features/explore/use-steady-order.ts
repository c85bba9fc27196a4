import { useEffect, useRef, useState } from 'react';
import { isHeading, type ListItem } from '@/core/picks/picks';

/** Long enough for a lifted finger to come down again on the row that it was going for. */
const AFTER_TOUCH_MS = 1500;
/** A mouse released outside the list tells us nothing, and must not freeze it for good. */
const LONGEST_PRESS_MS = 10_000;
/** More than fit on a phone's screen. */
const REUSED_ROWS = 12;

interface SteadyOrder {
  items: readonly ListItem[];
  /** The list is scrolled down an order that newer forecasts have changed. */
  outdated: boolean;
  /**
   * A new question reuses the first rows' views. After that a view follows its hill, so that neither
   * a press nor the keyboard's focus can pass to another as forecasts arrive.
   */
  keyOf: (item: ListItem) => string;
  listeners: {
    onPointerDown: () => void;
    onTouchStart: () => void;
    onPointerUp: () => void;
    onTouchEnd: () => void;
    onTouchCancel: () => void;
  };
}

const sameOrder = (a: readonly ListItem[], b: readonly ListItem[]): boolean =>
  a === b || (a.length === b.length && a.every((item, index) => item === b[index]));

/**
 * Holds the order still while the list is touched or scrolled down, so that rows do not jump as
 * forecasts arrive. Their scores still change in place. A new `question` is always answered at once.
 */
export function useSteadyOrder(
  latest: readonly ListItem[],
  question: string,
  scrolled: boolean,
): SteadyOrder {
  const [touched, setTouched] = useState(false);
  const [shown, setShown] = useState(latest);
  const release = useRef<ReturnType<typeof setTimeout>>(undefined);
  useEffect(() => () => clearTimeout(release.current), []);

  const [answered, setAnswered] = useState({ question, first: latest });
  if (answered.question !== question) {
    setAnswered({ question, first: latest });
    setTouched(false);
  }

  const reused = answered.first.slice(0, REUSED_ROWS);
  function keyOf(item: ListItem): string {
    if (reused.includes(item)) return `place-${reused.indexOf(item)}`;
    return isHeading(item) ? item : item.id;
  }

  const held = touched || scrolled;
  const isLatest = sameOrder(shown, latest);
  if (!held && !isLatest) setShown(latest);

  const holdFor = (durationMs: number): void => {
    setTouched(true);
    clearTimeout(release.current);
    release.current = setTimeout(setTouched, durationMs, false);
  };
  const press = (): void => holdFor(LONGEST_PRESS_MS);
  const lift = (): void => holdFor(AFTER_TOUCH_MS);
  return {
    items: shown,
    outdated: scrolled && !isLatest,
    keyOf,
    listeners: {
      onPointerDown: press,
      onTouchStart: press,
      onPointerUp: lift,
      onTouchEnd: lift,
      onTouchCancel: lift,
    },
  };
}
