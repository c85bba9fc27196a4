/** What a failed request costs: a pause, smaller batches, and finding the hill that is to blame. */

import { DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS } from '@/core/calendar/uk-clock';
import type { Hill, HillId } from '@/core/hills/hill';
import type { Clock, Random } from '@/core/ports';
import type { FetchFailure, QuotaWindow } from '../forecast-source';
import type { ForecastProblem } from './problem';

const BACK_OFF_MS = { first: 2 * SECOND_MS, longest: 5 * MINUTE_MS };

/** The service clears each window on its own clock, in UTC, and ours may be a little ahead of it. */
const WINDOW_MS: Record<QuotaWindow, number> = { minute: MINUTE_MS, hour: HOUR_MS, day: DAY_MS };
const AFTER_WINDOW_MS = { least: 2 * SECOND_MS, jitter: 10 * SECOND_MS };

/** The fault may have been the service's, so a hill is not shunned for long until it keeps failing. */
const SET_ASIDE_MS = { first: 5 * SECOND_MS, growth: 4, longest: 15 * MINUTE_MS };

/** Halving 50 hills down to the bad one takes seven 400s. Many more, and the hills are not at fault. */
const MOST_REJECTIONS_IN_A_ROW = 8;

const SMALLEST_BATCH = 5;
const INTERNAL_SERVER_ERROR = 500;

type Pause = Exclude<ForecastProblem, { kind: 'offline' }>;

export interface FaultPolicy {
  /** The last failure, until a request succeeds. Nothing is sent before its `retryAtMs`. */
  pause(): Pause | undefined;
  batchSize(): number;
  isSetAside(hillId: HillId): boolean;
  /** When the next hill that is set aside may be tried again. */
  nextReleaseMs(): number;
  /** Hills that have been set aside more than once, and not loaded since. */
  unavailable(): HillId[];
  /** Those of `hills` that may share a request with the first. */
  safeTogether(hills: readonly Hill[]): Hill[];
  /** The service answered for each of `hills`, though its answer for `unusable` was of no use. */
  answered(hills: readonly Hill[], unusable: readonly Hill[]): void;
  failed(hills: readonly Hill[], failure: FetchFailure): void;
  /** A request was given up for being slow. */
  tookTooLong(): void;
  /** Ends the pause now. Should the retry fail, back-off goes on from where it was. */
  endPause(): void;
  /** No hill is waiting, so an old failure is no longer anyone's problem. */
  nothingIsDue(): void;
  /** Gives every hill another chance, and back-off a fresh start. Batches stay small until one works. */
  startAfresh(): void;
}

const mayBeOneHill = (failure: FetchFailure): boolean =>
  failure.kind === 'rejected' ||
  failure.kind === 'malformed' ||
  (failure.kind === 'service' && failure.status === INTERNAL_SERVER_ERROR);

export function createFaultPolicy(fullBatch: number, clock: Clock, random: Random): FaultPolicy {
  /** Hills that failed together, and so are kept apart from all others until they succeed. */
  const suspects = new Map<HillId, symbol>();
  const setAside = new Map<HillId, { times: number; untilMs: number }>();
  let pause: Pause | undefined;
  let failuresInARow = 0;
  let rejectionsInARow = 0;
  let batchSize = fullBatch;

  const isKnownBad = ({ id }: Hill): boolean => setAside.has(id);

  function putAside({ id }: Hill): void {
    const { first, growth, longest } = SET_ASIDE_MS;
    const times = setAside.get(id)?.times ?? 0;
    const untilMs = clock.nowMs() + Math.min(longest, first * growth ** times);
    setAside.set(id, { times: times + 1, untilMs });
  }

  /** A small request is cheap while the service is down, and can get through on a weak signal. */
  function shrinkBatch(): void {
    batchSize = Math.min(fullBatch, Math.max(SMALLEST_BATCH, Math.ceil(batchSize / 2)));
  }

  function backOffUntilMs(): number {
    const longestMs = Math.min(BACK_OFF_MS.longest, BACK_OFF_MS.first * 2 ** failuresInARow++);
    return clock.nowMs() + longestMs * (0.5 + random() / 2);
  }

  function backOff(kind: Exclude<Pause['kind'], 'limit'>): void {
    shrinkBatch();
    pause = { kind, retryAtMs: backOffUntilMs() };
  }

  function windowClearsAtMs(window: QuotaWindow): number {
    const endMs = (Math.floor(clock.nowMs() / WINDOW_MS[window]) + 1) * WINDOW_MS[window];
    return endMs + AFTER_WINDOW_MS.least + AFTER_WINDOW_MS.jitter * random();
  }

  function halve(hills: readonly Hill[]): void {
    const [first, second] = [Symbol(), Symbol()];
    hills.forEach(({ id }, index) => suspects.set(id, index < hills.length / 2 ? first : second));
    if (hills.length === 1) hills.forEach(putAside);
  }

  function endPause(): void {
    if (pause) pause = { ...pause, retryAtMs: Math.min(pause.retryAtMs, clock.nowMs()) };
  }

  return {
    pause: () => pause,
    batchSize: () => batchSize,
    isSetAside: (hillId) => (setAside.get(hillId)?.untilMs ?? 0) > clock.nowMs(),

    nextReleaseMs: () =>
      Math.min(
        ...[...setAside.values()].map(({ untilMs }) => untilMs).filter((ms) => ms > clock.nowMs()),
      ),

    unavailable: () => [...setAside].filter(([, { times }]) => times > 1).map(([id]) => id),

    safeTogether(hills) {
      const [group] = hills.map(({ id }) => suspects.get(id));
      return hills.filter(({ id }) => suspects.get(id) === group);
    },

    answered(hills, unusable) {
      const isNews = !unusable.every(isKnownBad);
      for (const hill of hills) {
        suspects.delete(hill.id);
        if (unusable.includes(hill)) putAside(hill);
        else setAside.delete(hill.id);
      }

      if (unusable.length < hills.length) {
        pause = undefined;
        failuresInARow = rejectionsInARow = 0;
        batchSize = Math.min(fullBatch, batchSize * 2);
        return;
      }
      // Nothing was of use. Any one of these signs may be down to the hills, but not two.
      const signs = [isNews, hills.length > 1, pause !== undefined];
      if (signs.filter(Boolean).length > 1) backOff('service');
    },

    failed(hills, failure) {
      if (failure.kind === 'limit') {
        const { window } = failure;
        const retryAtMs = window === 'concurrent' ? backOffUntilMs() : windowClearsAtMs(window);
        pause = { kind: 'limit', window, retryAtMs };
      } else if (failure.kind === 'unreachable' || failure.kind === 'intercepted') {
        backOff(failure.kind);
      } else if (mayBeOneHill(failure)) {
        const isNews = !hills.every(isKnownBad);
        halve(hills);
        if (!isNews) return;
        const isIsolating =
          failure.kind === 'rejected' && ++rejectionsInARow <= MOST_REJECTIONS_IN_A_ROW;
        if (!isIsolating) backOff('service');
      } else {
        backOff('service');
      }
    },

    tookTooLong: shrinkBatch,
    endPause,

    nothingIsDue() {
      pause = undefined;
    },

    startAfresh() {
      endPause();
      failuresInARow = 0;
      for (const hill of setAside.values()) hill.untilMs = 0;
    },
  };
}
