/** Decides when to fetch: one request at a time, as the queues, the quota and any faults allow. */

import { SECOND_MS } from '@/core/calendar/uk-clock';
import type { Hill } from '@/core/hills/hill';
import { nextTurn, within } from '@/core/pacing';
import type { Clock, KeyValueStorage, Random } from '@/core/ports';
import { createHeldForecasts } from '../cache/held-forecasts';
import type { ForecastSource, QuotaLimits } from '../forecast-source';
import type { Forecasts } from '../hill-forecast';
import { AIM_MS } from './batch-size';
import type { Demand } from './demand';
import { createFaultPolicy } from './fault-policy';
import { fetchBatch } from './fetch-batch';
import { createFetchOrder, type Plan } from './fetch-order';
import { type Batch, nextBatch } from './next-batch';
import type { BatchOutcome } from './problem';
import { createQuota } from './quota';
import { createStatus, type StatusEvents } from './status';
import { startWorkLoop } from './work-loop';

/** Storage that is slower than this is left to catch up, and fetching goes on without it. */
const STORAGE_WAIT_MS = { atLaunch: 15 * SECOND_MS, beforeRequest: 250 };

/** Rows flicking past, and filters tapped in a run, are not worth a request each. */
const DEMAND_SETTLES_MS = 150;

/** The user is told of a request that has taken this long. */
const OVERDUE_MS = AIM_MS + 3 * SECOND_MS;

export interface LoaderOptions {
  hills: readonly Hill[];
  source: ForecastSource;
  limits: QuotaLimits | null;
  storage: KeyValueStorage;
  clock: Clock;
  random: Random;
  demand(): Demand;
  isOnline(): boolean;
  isInForeground(): boolean;
  events: StatusEvents & {
    forecastsChanged(forecasts: Forecasts): void;
    cacheLoaded(): void;
    batchFinished(batch: { outcome: BatchOutcome }): void;
  };
}

/** Each of these tells the loader that something outside it has changed. */
export interface Loader {
  demandChanged(): void;
  foregroundChanged(): void;
  connectivityChanged(): void;
  refreshAsked(): void;
}

export function startLoader(options: LoaderOptions): Loader {
  const { hills, source, storage, clock, demand, isOnline, isInForeground, events } = options;
  const held = createHeldForecasts(storage, clock, events.forecastsChanged);
  const quota = createQuota(options);
  const fetchOrder = createFetchOrder(hills);
  const faults = createFaultPolicy(source.batchSize, clock, options.random);
  const { batchSize, pauses, badLocations } = faults;
  const report = createStatus(faults, clock, events);

  let lastOpened = '';
  let refreshAskedAtMs = -Infinity;
  let cancelSettling: (() => void) | undefined;
  let isBusyWithRankingCurrent = false;

  const plan = (): Plan =>
    fetchOrder({
      demand: demand(),
      forecasts: held.all(),
      nowMs: clock.nowMs(),
      refreshAskedAtMs,
      isSetAside: badLocations.isSetAside,
    });

  function isOpenHillWaiting(): boolean {
    if (demand().open.length === 0) return false;
    const [first] = plan().queues;
    return first?.priority === 'open' && !quota.shortfall('open', source.callsPerHill);
  }

  async function serve({ priority, hills: due }: Batch): Promise<void> {
    const batch = badLocations.safeTogether(due);
    const adopted = await within(clock, STORAGE_WAIT_MS.beforeRequest, held.adoptStored(batch));
    if (adopted || !isInForeground()) return;

    const stopWatching = clock.after(OVERDUE_MS, () => report({ isSlow: true }));
    const attempt = await fetchBatch(
      { source, quota, held, clock, isOnline },
      batch,
      () => priority !== 'open' && isOpenHillWaiting(),
    ).finally(stopWatching);
    if (!attempt) return;

    faults.learnFrom(attempt);
    const outcome = attempt.failure?.kind ?? 'ok';
    const isUnanswered = outcome === 'unreachable';
    report({
      isOffline: isUnanswered && !isOnline(),
      isSlow: isUnanswered && attempt.tookMs > OVERDUE_MS,
    });
    events.batchFinished({ outcome });
  }

  /** Serves the most pressing hills that the quota allows, and gives the time to look again. */
  async function serveNext(): Promise<number> {
    await within(clock, STORAGE_WAIT_MS.beforeRequest, quota.sync());
    const { queues, isRankingCurrent } = plan();
    report({ isRankingCurrent: isRankingCurrent() });
    const retryAtMs = pauses.current()?.retryAtMs ?? 0;
    if (retryAtMs > clock.nowMs()) return retryAtMs;

    const { batch, heldBack, roomAtMs } = nextBatch(queues, quota, {
      mostHills: batchSize.hills(),
      callsPerHill: source.callsPerHill,
    });
    // A hill in view comes before any that is held back, so it says nothing of them.
    if (batch?.priority !== 'open' && batch?.priority !== 'watched')
      report({ outOfQuota: heldBack });
    if (batch) {
      isBusyWithRankingCurrent = isRankingCurrent();
      await serve(batch).finally(() => (isBusyWithRankingCurrent = false));
      return clock.nowMs();
    }
    // With no hill waiting, an old failure is no longer anyone's problem.
    if (roomAtMs === Infinity) pauses.clear();
    report({ isSlow: false });
    return Math.min(roomAtMs, badLocations.nextReleaseMs());
  }

  const stored = Promise.all([held.load(hills), quota.sync()]);
  const loaded = within(clock, STORAGE_WAIT_MS.atLaunch, stored).then(() => {
    events.cacheLoaded();
    report({ isOffline: !isOnline() });
    return nextTurn(clock);
  });

  const wake = startWorkLoop(clock, async () => {
    await loaded;
    if (!isInForeground()) return null;
    if (held.checkClock()) faults.startAfresh();
    return serveNext();
  });

  /** The user is looking again, so it is worth another try, unless the service has told us when. */
  function retryNow(): void {
    if (pauses.current()?.kind !== 'limit') pauses.cutShort();
    wake();
  }

  /** A request in flight can take many seconds, in which the last ranking must not vouch for this. */
  function serveNewDemand(): void {
    if (isBusyWithRankingCurrent && !plan().isRankingCurrent()) {
      isBusyWithRankingCurrent = false;
      report({ isRankingCurrent: false });
    }
    wake();
  }

  return {
    demandChanged() {
      const opened = demand().open.join();
      if (opened !== '' && opened !== lastOpened) retryNow();
      lastOpened = opened;
      cancelSettling?.();
      cancelSettling = clock.after(DEMAND_SETTLES_MS, serveNewDemand);
    },

    foregroundChanged() {
      // Nobody can say how old the ranking will be when the user comes back.
      if (!isInForeground()) return report({ isRankingCurrent: false });
      batchSize.forgetSpeed();
      retryNow();
    },

    connectivityChanged() {
      if (isOnline()) {
        // Another network has another speed, and another address with its own quota.
        batchSize.forgetSpeed();
        faults.startAfresh();
        wake();
      }
      report({ isOffline: !isOnline() });
    },

    refreshAsked() {
      refreshAskedAtMs = clock.nowMs();
      faults.startAfresh();
      serveNewDemand();
    },
  };
}
