/** When something happens, in a forecaster's words. */

import { hourName } from '@/core/calendar/date-names';
import { WINDOW } from '../rules/limits';

/** "09:00 to 17:00" */
export const WINDOW_NAME = `${hourName(WINDOW.firstHour)} to ${hourName(WINDOW.lastHour)}`;

const MIDDAY = 12;
const WINDOW_HOURS = WINDOW.lastHour - WINDOW.firstHour + 1;
const MOST_HOURS = 7;

interface TimingOptions {
  /** Some hours are unknown, so nothing may be said to start or stop. */
  hasGaps: boolean;
  /** Replaces "until" for a spell that opens the day and then ends, as in ", clearing by". */
  ending?: string;
}

function unbroken(first: number, last: number, ending: string): string {
  const end = hourName(last + 1);
  if (last === WINDOW.lastHour) {
    if (first === WINDOW.firstHour) return ' all day';
    if (first === last) return ` by ${hourName(first)}`;
    if (first === MIDDAY) return ' from midday';
    return first === MIDDAY + 1 ? ' after midday' : ` from ${hourName(first)}`;
  }
  if (last - first + 1 >= MOST_HOURS) return ' most of the day';
  if (first === last) return ` around ${hourName(first)}`;
  if (first !== WINDOW.firstHour) return ` from ${hourName(first)} to ${end}`;
  return last + 1 === MIDDAY ? ' in the morning' : `${ending} ${end}`;
}

function broken(first: number, last: number, count: number): string {
  if (count >= MOST_HOURS) return ' most of the day';
  if (last <= MIDDAY) return ` at times until ${hourName(last + 1)}`;
  return first > WINDOW.firstHour + 1 ? ` at times from ${hourName(first)}` : ' at times';
}

/** For ascending hours of the window. It starts with its own space or comma. */
export function timing(
  hours: readonly number[],
  { hasGaps, ending = ' until' }: TimingOptions,
): string {
  const first = hours[0];
  const last = hours.at(-1);
  if (first === undefined || last === undefined) return '';
  if (hasGaps && hours.length < WINDOW_HOURS) {
    return ` ${first === WINDOW.firstHour ? 'from' : 'by'} ${hourName(first)}`;
  }
  const isUnbroken = last - first + 1 === hours.length;
  return isUnbroken ? unbroken(first, last, ending) : broken(first, last, hours.length);
}

/** For hours before and after the window: "until 08:00" and "by 19:00", where there are any. */
export function timingOutside(hours: readonly number[]): { early?: string; late?: string } {
  const morning = hours.filter((hour) => hour < WINDOW.firstHour);
  const lastEarly = morning.at(-1);
  const firstLate = hours.find((hour) => hour > WINDOW.lastHour);
  const late = firstLate === undefined ? undefined : `by ${hourName(firstLate)}`;
  if (lastEarly === undefined) return { late };
  const early =
    morning.length === 1 ? `at ${hourName(lastEarly)}` : `until ${hourName(lastEarly + 1)}`;
  return { early, late };
}
