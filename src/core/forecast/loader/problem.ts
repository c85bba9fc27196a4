import type { FetchFailure } from '../forecast-source';

export type PauseCause =
  | Extract<FetchFailure, { kind: 'unreachable' | 'intercepted' | 'limit' | 'wrong-date' }>
  | { kind: 'service' };

export type Pause = PauseCause & { retryAtMs: number };

/** Why forecasts are not arriving, as the user is told it. */
export type ForecastProblem = Pause | { kind: 'offline' } | { kind: 'slow' };

export type BatchOutcome = 'ok' | FetchFailure['kind'];
