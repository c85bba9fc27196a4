import type { FetchFailure, QuotaWindow } from '../forecast-source';

/** Why forecasts are not arriving, as the user is told it. */
export type ForecastProblem =
  | { kind: 'offline' }
  /** The phone claims a connection, so the fault may be a weak signal or the service. */
  | { kind: 'unreachable'; retryAtMs: number }
  | { kind: 'intercepted'; retryAtMs: number }
  | { kind: 'service'; retryAtMs: number }
  | { kind: 'limit'; window: QuotaWindow | 'concurrent'; retryAtMs: number };

export type BatchOutcome = 'ok' | FetchFailure['kind'];
