import { FORECAST_DAYS } from '@/core/calendar/day-choice';
import { addDays, HOUR_MS, MINUTE_MS, type UkDate, ukHourMs } from '@/core/calendar/uk-clock';

/** The age at which a forecast is fetched again, or labelled stale. */
export const MAX_AGE_MS = { watched: HOUR_MS, rest: 10 * HOUR_MS, stale: 12 * HOUR_MS } as const;

/** Screens read the clock once a minute, so a new forecast can be a little ahead of them. */
export const CLOCK_SLACK_MS = 2 * MINUTE_MS;

/** A forecast from the future was fetched under another clock, and may be of any age. */
export const ageMs = (fetchedAtMs: number, nowMs: number): number =>
  fetchedAtMs > nowMs + CLOCK_SLACK_MS ? Infinity : nowMs - fetchedAtMs;

export const isStale = (fetchedAtMs: number, nowMs: number): boolean =>
  ageMs(fetchedAtMs, nowMs) > MAX_AGE_MS.stale;

/** A forecast fetched before this moment ends before the last of `dates`. */
export const coveringSinceMs = (dates: readonly UkDate[]): number =>
  Math.max(...dates.map((date) => ukHourMs(addDays(date, 1 - FORECAST_DAYS), 0)));
