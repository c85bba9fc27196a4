import { remember } from '../remember';
import { WATCH, WINDOW } from './limits';
import { WATCHED_HOURS } from './summit';

/** Some of a day's hours, as one bit for each: 09:00 is `1 << 9`. A batch makes thousands. */
export type HourSet = number;

export const hoursFrom = (first: number, last: number): HourSet => (2 << last) - (1 << first);

export const MORNING = hoursFrom(WATCH.firstHour, WINDOW.firstHour - 1);
export const SCORED = hoursFrom(WINDOW.firstHour, WINDOW.lastHour);
export const EVENING = hoursFrom(WINDOW.lastHour + 1, WATCH.lastHour);

export const hasHour = (set: HourSet, hour: number): boolean => (set & (1 << hour)) !== 0;

/** Earliest first. The same set always gives the same list. */
export const listHours = remember((set: HourSet): readonly number[] =>
  WATCHED_HOURS.filter((hour) => hasHour(set, hour)),
);
