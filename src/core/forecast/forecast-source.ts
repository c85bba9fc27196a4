import type { UkDate } from '@/core/calendar/uk-clock';
import type { Hill } from '@/core/hills/hill';
import type { ModelHours } from '@/core/score/model-hours';

export type QuotaWindow = 'minute' | 'hour' | 'day';

/** The calls allowed in each window. */
export type QuotaLimits = Record<QuotaWindow, number>;

/** Why a whole request gave nothing. */
export type FetchFailure =
  /** No answer at all: no network, a reset, or a timeout. */
  | { kind: 'unreachable' }
  /** A 200 that is somebody else's web page, as a Wi-Fi sign-in gives. */
  | { kind: 'intercepted' }
  /** A sound answer, whose own times show that the phone has the wrong date. */
  | { kind: 'wrong-date'; today: UkDate }
  /** A 429. */
  | { kind: 'limit'; window: QuotaWindow | 'concurrent' }
  /** A 400. One bad location fails its whole batch this way. */
  | { kind: 'rejected'; reason: string }
  /** Any other error status, or a refused API key. */
  | { kind: 'service'; status: number }
  /** A 200 that is cut off, oversized, or not an answer to what was asked. */
  | { kind: 'malformed'; reason: string };

/** Each location in an answer is judged by itself. */
export type LocationResult = { hours: ModelHours } | { problem: string };

/** `locations` is in the order of the hills asked for, and as long. */
export type BatchResult = { locations: LocationResult[] } | { failure: FetchFailure };

export interface ForecastSource {
  /** The most hills that one request may ask for. */
  batchSize: number;
  /** What each hill is charged against the quota. */
  callsPerHill: number;
  /** One request. It settles within the source's own timeout, or on `cancel`, and never rejects. */
  load(hills: readonly Hill[], cancel?: AbortSignal): Promise<BatchResult>;
}
