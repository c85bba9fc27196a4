import { DAY_MS, HOUR_MS, ukDateAt } from '@/core/calendar/uk-clock';
import type { BatchResult, FetchFailure } from '../forecast-source';
import { PAST_DAYS } from './request';

/** Allows for a request that crosses midnight, and for a clock that has missed summer time. */
const SLACK_MS = 2 * HOUR_MS;

/**
 * An answer's hours start at a midnight `PAST_DAYS` before the service's today. On a phone that has
 * another date, "Today" would show another day's weather.
 */
export function wrongDateIn(result: BatchResult, askedAtMs: number): FetchFailure | undefined {
  const location = 'locations' in result ? result.locations.find((it) => 'hours' in it) : undefined;
  if (!location) return undefined;
  const noonMs = location.hours.startMs + PAST_DAYS * DAY_MS + DAY_MS / 2;
  const isToday = Math.abs(askedAtMs - noonMs) <= DAY_MS / 2 + SLACK_MS;
  return isToday ? undefined : { kind: 'wrong-date', today: ukDateAt(noonMs) };
}
