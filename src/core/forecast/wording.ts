import { dayAndMonth, shortWeekdayName } from '@/core/calendar/date-names';
import { daysBetween, MINUTE_MS, ukDateAt, ukTimeAt } from '@/core/calendar/uk-clock';
import { formatWhole } from '@/core/units';
import { ageMs, MAX_AGE_MS } from './freshness';
import type { ForecastProblem } from './loader/problem';

const DAYS_IN_WEEK = 7;

/** "07:10" today, "Tue 23:00" in the past week, and "29 Dec 23:00" where a weekday would mislead. */
function pastTimeName(timeMs: number, nowMs: number): string {
  const date = ukDateAt(timeMs);
  const daysAgo = daysBetween(date, ukDateAt(nowMs));
  if (daysAgo === 0) return ukTimeAt(timeMs);
  const day = daysAgo > 0 && daysAgo < DAYS_IN_WEEK ? shortWeekdayName(date) : dayAndMonth(date);
  return `${day} ${ukTimeAt(timeMs)}`;
}

export const updatedLabel = (fetchedAtMs: number, nowMs: number): string =>
  `Updated ${pastTimeName(fetchedAtMs, nowMs)}`;

export const isStale = (fetchedAtMs: number, nowMs: number): boolean =>
  ageMs(fetchedAtMs, nowMs) > MAX_AGE_MS.stale;

export const progressLabel = (checked: number, total: number): string =>
  `Checked ${formatWhole(checked)} of ${formatWhole(total)} hills, likeliest first`;

const LIMIT_CAUSES: Record<Extract<ForecastProblem, { kind: 'limit' }>['window'], string> = {
  minute: 'The forecast limit for this minute has been reached on your network.',
  hour: 'The hourly forecast limit has been reached on your network.',
  day: 'The daily forecast limit has been reached on your network.',
  concurrent: 'The limit on forecast requests at once has been reached on your network.',
};

const CAUSES: Record<Exclude<ForecastProblem['kind'], 'offline' | 'limit'>, string> = {
  unreachable: 'Can’t reach the forecast service.',
  intercepted: 'This Wi-Fi network may need you to sign in.',
  service: 'The forecast service is having trouble.',
};

export function problemMessage(problem: ForecastProblem, nowMs: number): string {
  if (problem.kind === 'offline')
    return 'You’re offline. Forecasts will update when you reconnect.';
  const cause = problem.kind === 'limit' ? LIMIT_CAUSES[problem.window] : CAUSES[problem.kind];
  const isSoon = problem.retryAtMs - nowMs < 2 * MINUTE_MS;
  return `${cause} Trying again ${isSoon ? 'shortly' : `at ${ukTimeAt(problem.retryAtMs)}`}.`;
}

const MISSING_BECAUSE: Record<ForecastProblem['kind'], string> = {
  offline: 'Connect to load forecast',
  unreachable: 'Connect to load forecast',
  intercepted: 'Connect to load forecast',
  service: 'Forecast service unavailable',
  limit: 'Forecast limit reached',
};

/** What stands beside "—". A hill `isUnavailable` when the service answers for others but not it. */
export function missingScoreMessage(
  problem: ForecastProblem | null,
  isUnavailable = false,
): string {
  if (problem) return MISSING_BECAUSE[problem.kind];
  return isUnavailable ? 'No forecast for this hill' : 'Waiting for forecast';
}
