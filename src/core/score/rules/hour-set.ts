import { WATCH, WINDOW } from './limits';

/** Some of a day's hours, as one bit for each: 09:00 is `1 << 9`. A batch makes thousands. */
export type HourSet = number;

export const hoursFrom = (first: number, last: number): HourSet => (2 << last) - (1 << first);

export const MORNING = hoursFrom(WATCH.firstHour, WINDOW.firstHour - 1);
export const SCORED = hoursFrom(WINDOW.firstHour, WINDOW.lastHour);
export const EVENING = hoursFrom(WINDOW.lastHour + 1, WATCH.lastHour);

export const hasHour = (set: HourSet, hour: number): boolean => (set & (1 << hour)) !== 0;

/** Earliest first. */
export function listHours(set: HourSet): number[] {
  const hours: number[] = [];
  for (let hour = WATCH.firstHour; set >> hour > 0; hour++) {
    if (set & (1 << hour)) hours.push(hour);
  }
  return hours;
}

export const hasAtLeast = (set: HourSet, count: number): boolean =>
  set !== 0 && listHours(set).length >= count;
