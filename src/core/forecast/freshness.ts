import { FORECAST_DAYS } from '@/core/calendar/day-choice';
import { addDays, HOUR_MS, MINUTE_MS, type UkDate, ukHourMs } from '@/core/calendar/uk-clock';

/** How long a forecast is an answer, is good enough to keep for no signal, and is not called stale. */
export const MAX_AGE_MS = { current: HOUR_MS, kept: 6 * HOUR_MS, stale: 12 * HOUR_MS } as const;

/** Screens read the clock once a minute, so a new forecast can be a little ahead of them. */
export const CLOCK_SLACK_MS = 2 * MINUTE_MS;

/** A forecast from the future was fetched under another clock, and may be of any age. */
export const ageMs = (fetchedAtMs: number, nowMs: number): number =>
  fetchedAtMs > nowMs + CLOCK_SLACK_MS ? Infinity : nowMs - fetchedAtMs;

export const isCurrent = (fetchedAtMs: number, nowMs: number): boolean =>
  ageMs(fetchedAtMs, nowMs) <= MAX_AGE_MS.current;

export const isStale = (fetchedAtMs: number, nowMs: number): boolean =>
  ageMs(fetchedAtMs, nowMs) > MAX_AGE_MS.stale;

/** A forecast fetched before this moment ends before the last of `dates`. */
export const coveringSinceMs = (dates: readonly UkDate[]): number =>
  Math.max(...dates.map((date) => ukHourMs(addDays(date, 1 - FORECAST_DAYS), 0)));
