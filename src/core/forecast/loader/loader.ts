/** Decides when to fetch: it weighs the queues against the quota, and says what is in the way. */

import { SECOND_MS } from '@/core/calendar/uk-clock';
import type { Hill, HillId } from '@/core/hills/hill';
import { nextTurn, within } from '@/core/pacing';
import type { Clock, KeyValueStorage, Random } from '@/core/ports';
import { createHeldForecasts } from '../cache/held-forecasts';
import type { ForecastSource } from '../forecast-source';
import type { HillForecast } from '../hill-forecast';
import type { Demand } from './demand';
import { createFaultPolicy } from './fault-policy';
import { fetchBatch } from './fetch-batch';
import { createFetchOrder, type Plan } from './fetch-order';
import { type Batch, nextBatch } from './next-batch';
import type { BatchOutcome, ForecastProblem } from './problem';
import { createQuota, type Limits } from './quota';
import { startWorkLoop } from './work-loop';

/** Storage that is slower than this is left to catch up, and fetching goes on without it. */
const STORAGE_WAIT_MS = { atLaunch: 15 * SECOND_MS, beforeRequest: 250 };

/** Rows flicking past, and filters tapped in a run, are not worth a request each. */
const DEMAND_SETTLES_MS = 150;

export interface LoaderOptions {
  hills: readonly Hill[];
  source: ForecastSource;
  limits: Limits | null;
  storage: KeyValueStorage;
  clock: Clock;
  random: Random;
  demand(): Demand;
  isOnline(): boolean;
  isInForeground(): boolean;
  events: {
    forecastsChanged(changed: readonly HillForecast[]): void;
    cacheLoaded(): void;
    rankingStatusChanged(isCurrent: boolean): void;
    problemChanged(problem: ForecastProblem | null): void;
    unavailableChanged(hillIds: HillId[]): void;
    batchFinished(batch: { outcome: BatchOutcome; hillCount: number }): void;
  };
}

/** Each of these tells the loader that something outside it has changed. */
export interface Loader {
  demandChanged(): void;
  foregroundChanged(): void;
  connectivityChanged(): void;
  refreshAsked(): void;
}

/** Calls `report` only with a value that differs from the last. */
function onlyChanges<T>(initial: T, report: (value: T) => void): (value: T) => void {
  let last = JSON.stringify(initial);
  return (value) => {
    const text = JSON.stringify(value);
    if (text === last) return;
    last = text;
    report(value);
  };
}

export function startLoader(options: LoaderOptions): Loader {
  const { hills, source, storage, clock, demand, isOnline, isInForeground, events } = options;
  const held = createHeldForecasts(storage, clock, events.forecastsChanged);
  const quota = createQuota(options);
  const faults = createFaultPolicy(source.batchSize, clock, options.random);
  const fetchOrder = createFetchOrder(hills);
  const reportProblem = onlyChanges<ForecastProblem | null>(null, events.problemChanged);
  const reportRanking = onlyChanges<boolean>(false, events.rankingStatusChanged);
  const reportUnavailable = onlyChanges<HillId[]>([], events.unavailableChanged);

  /** The system says so, and no answer has shown it to be wrong. */
  let isOffline = !isOnline();
  /** Set while our own ledger holds back hills that the user is waiting for. */
  let outOfQuota: ForecastProblem | undefined;
  let lastOpened = '';
  let refreshAskedAtMs = -Infinity;
  let cancelSettling: (() => void) | undefined;

  function report(): void {
    const pause = faults.pause();
    // Once a pause has run out, it is the ledger that holds things up.
    const cause = pause && pause.retryAtMs > clock.nowMs() ? pause : (outOfQuota ?? pause);
    reportProblem(isOffline ? { kind: 'offline' } : (cause ?? null));
    reportUnavailable(faults.unavailable());
  }

  const plan = (): Plan =>
    fetchOrder({
      demand: demand(),
      forecasts: held.forecasts,
      nowMs: clock.nowMs(),
      refreshAskedAtMs,
      isSetAside: faults.isSetAside,
    });

  function isOpenHillWaiting(): boolean {
    if (demand().open.length === 0) return false;
    const [first] = plan().queues;
    return first?.priority === 'open' && !quota.shortfall('open', source.callsPerHill);
  }

  async function serve({ priority, hills: due }: Batch): Promise<void> {
    const batch = faults.safeTogether(due);
    const adopted = await within(clock, STORAGE_WAIT_MS.beforeRequest, held.adoptStored(batch));
    if (adopted || !isInForeground()) return;

    const parts = { source, quota, faults, held, clock, isOnline };
    const outcome = await fetchBatch(
      parts,
      batch,
      () => priority !== 'open' && isOpenHillWaiting(),
    );
    if (!outcome) return;
    isOffline = outcome === 'unreachable' && !isOnline();
    events.batchFinished({ outcome, hillCount: batch.length });
  }

  /** Serves the most pressing hills that the quota allows, and gives the time to look again. */
  async function serveNext(): Promise<number> {
    await within(clock, STORAGE_WAIT_MS.beforeRequest, quota.sync());
    const { queues, isRankingCurrent } = plan();
    if (isRankingCurrent) reportRanking(isRankingCurrent());
    const retryAtMs = faults.pause()?.retryAtMs ?? 0;
    if (retryAtMs > clock.nowMs()) return retryAtMs;

    const { batch, heldBack, roomAtMs } = nextBatch(queues, quota, {
      mostHills: faults.batchSize(),
      callsPerHill: source.callsPerHill,
    });
    // A hill in view comes before any that is held back, so it says nothing of them.
    if (batch?.priority !== 'open' && batch?.priority !== 'watched') outOfQuota = heldBack;
    if (batch) {
      await serve(batch);
      return clock.nowMs();
    }
    if (roomAtMs === Infinity) faults.nothingIsDue();
    return Math.min(roomAtMs, faults.nextReleaseMs());
  }

  const stored = Promise.all([held.load(hills), quota.sync()]);
  const loaded = within(clock, STORAGE_WAIT_MS.atLaunch, stored).then(() => {
    events.cacheLoaded();
    return nextTurn(clock);
  });

  const wake = startWorkLoop(clock, async () => {
    await loaded;
    if (!isInForeground()) return null;
    if (held.checkClock()) faults.startAfresh();
    const nextMs = await serveNext();
    report();
    return nextMs;
  });

  /** The user is looking again, so it is worth another try, unless the service has told us when. */
  function retryNow(): void {
    if (faults.pause()?.kind !== 'limit') faults.endPause();
    wake();
  }

  function startAfresh(): void {
    faults.startAfresh();
    wake();
  }

  return {
    demandChanged() {
      const opened = demand().open.join();
      if (opened !== '' && opened !== lastOpened) retryNow();
      lastOpened = opened;
      cancelSettling?.();
      cancelSettling = clock.after(DEMAND_SETTLES_MS, wake);
    },

    foregroundChanged() {
      if (isInForeground()) retryNow();
    },

    connectivityChanged() {
      isOffline = !isOnline();
      // Another network has another address, and so another quota.
      if (!isOffline) startAfresh();
      report();
    },

    refreshAsked() {
      refreshAskedAtMs = clock.nowMs();
      startAfresh();
    },
  };
}
