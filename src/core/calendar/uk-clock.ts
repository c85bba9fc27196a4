/**
 * Days and hours on the UK's clock, whatever the phone's zone. The rule is written out because
 * Intl's zone lookup is too slow on Hermes to call for every hill.
 */

/** A date in the UK, as YYYY-MM-DD. Dates in this form sort as text. */
export type UkDate = string;

export const SECOND_MS = 1000;
export const MINUTE_MS = 60 * SECOND_MS;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

const MARCH = 2;
const OCTOBER = 9;

/** Summer Time Order 2002: the clocks change at 01:00 GMT on the month's last Sunday. */
function clockChangeMs(year: number, month: number): number {
  const lastDayMs = Date.UTC(year, month, 31, 1);
  return lastDayMs - new Date(lastDayMs).getUTCDay() * DAY_MS;
}

export function ukOffsetMs(timeMs: number): number {
  const year = new Date(timeMs).getUTCFullYear();
  const isSummer = timeMs >= clockChangeMs(year, MARCH) && timeMs < clockChangeMs(year, OCTOBER);
  return isSummer ? HOUR_MS : 0;
}

const ukIsoText = (timeMs: number): string => new Date(timeMs + ukOffsetMs(timeMs)).toISOString();

export const ukDateAt = (timeMs: number): UkDate => ukIsoText(timeMs).slice(0, 10);

/** HH:MM. */
export const ukTimeAt = (timeMs: number): string => ukIsoText(timeMs).slice(11, 16);

/** The instant at which the UK's clock shows `hour` o'clock on `date`. */
export function ukHourMs(date: UkDate, hour: number): number {
  const asIfGmtMs = Date.parse(date) + hour * HOUR_MS;
  return asIfGmtMs - ukOffsetMs(asIfGmtMs - HOUR_MS);
}

export const addDays = (date: UkDate, days: number): UkDate =>
  new Date(Date.parse(date) + days * DAY_MS).toISOString().slice(0, 10);

export const daysBetween = (from: UkDate, to: UkDate): number =>
  (Date.parse(to) - Date.parse(from)) / DAY_MS;

/** 0 for Sunday to 6 for Saturday. */
export const weekdayOf = (date: UkDate): number => new Date(date).getUTCDay();
