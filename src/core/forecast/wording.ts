import { MINUTE_MS, ukTimeAt } from '@/core/calendar/uk-clock';
import type { ForecastProblem } from './loader/problem';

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

export { isStale } from './freshness';
