import { type UkDate, weekdayOf } from './uk-clock';

const WEEKDAYS = 'Sunday Monday Tuesday Wednesday Thursday Friday Saturday'.split(' ');
const MONTHS = 'Jan Feb Mar Apr May Jun Jul Aug Sep Oct Nov Dec'.split(' ');

/** "Saturday" */
export const weekdayName = (date: UkDate): string => WEEKDAYS[weekdayOf(date)] ?? date;

/** "Sat" */
export const shortWeekdayName = (date: UkDate): string => weekdayName(date).slice(0, 3);

export const dayOfMonth = (date: UkDate): number => new Date(date).getUTCDate();

/** "9 Jan" */
export const dayAndMonth = (date: UkDate): string =>
  `${dayOfMonth(date)} ${MONTHS[new Date(date).getUTCMonth()]}`;

/** "09:00" */
export const hourName = (hour: number): string => `${String(hour).padStart(2, '0')}:00`;
