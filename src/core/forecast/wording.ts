import { dayAndMonth, weekdayName } from '@/core/calendar/date-names';
import { MINUTE_MS, ukTimeAt } from '@/core/calendar/uk-clock';
import type { ForecastProblem } from './loader/problem';

const LIMIT_CAUSES: Record<Extract<ForecastProblem, { kind: 'limit' }>['window'], string> = {
  minute: 'The forecast limit for this minute has been reached on your network.',
  hour: 'The hourly forecast limit has been reached on your network.',
  day: 'The daily forecast limit has been reached on your network.',
  concurrent: 'The limit on forecast requests at once has been reached on your network.',
};

const CAUSES = {
  unreachable: 'Can’t reach the forecast service.',
  intercepted: 'This Wi-Fi network may need you to sign in.',
  service: 'The forecast service is having trouble.',
};

const nextTry = (retryAtMs: number, nowMs: number): string =>
  `Trying again ${retryAtMs - nowMs < 2 * MINUTE_MS ? 'shortly' : `at ${ukTimeAt(retryAtMs)}`}.`;

export function problemMessage(problem: ForecastProblem, nowMs: number): string {
  switch (problem.kind) {
    case 'offline':
      return 'You’re offline. Forecasts will update when you reconnect.';
    case 'slow':
      return 'The signal is weak, or the forecast service is slow. Still trying.';
    case 'wrong-date':
      return `Your phone’s date is wrong: today is ${weekdayName(problem.today)} ${dayAndMonth(problem.today)}. Correct it to get the right day’s forecast.`;
    case 'limit':
      return `${LIMIT_CAUSES[problem.window]} ${nextTry(problem.retryAtMs, nowMs)}`;
    default:
      return `${CAUSES[problem.kind]} ${nextTry(problem.retryAtMs, nowMs)}`;
  }
}

const WAITING = 'Waiting for forecast';

const MISSING_BECAUSE: Record<ForecastProblem['kind'], string> = {
  offline: 'Connect to load forecast',
  unreachable: 'Connect to load forecast',
  intercepted: 'Connect to load forecast',
  service: 'Forecast service unavailable',
  limit: 'Forecast limit reached',
  'wrong-date': 'Check your phone’s date',
  slow: WAITING,
};

/** What stands beside "—". A hill `isUnavailable` when the service answers for others but not it. */
export function missingScoreMessage(
  problem: ForecastProblem | null,
  isUnavailable = false,
): string {
  if (problem) return MISSING_BECAUSE[problem.kind];
  return isUnavailable ? 'No forecast for this hill' : WAITING;
}
