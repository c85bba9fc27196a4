/** The one loop that fetches: choose a batch, wait for quota, send it, keep what comes back. */

import { MINUTE_MS, SECOND_MS } from '@/core/calendar/uk-clock';
import type { Hill, HillId } from '@/core/hills/hill';
import type { Clock, KeyValueStorage, Random } from '@/core/ports';
import type { CancellableSource } from './cancellable-source';
import type { Demand } from './demand';
import { createFaultPolicy } from './fault-policy';
import { createFetchOrder, type Queue } from './fetch-order';
import type { BatchResult, LocationResult } from './forecast-source';
import { buildForecast, type HillForecast } from './hill-forecast';
import { createHoldings } from './holdings';
import { mapInTurns, nextTurn, within } from './pacing';
import type { BatchOutcome, ForecastProblem } from './problem';
import { createQuota, type Limits, type Priority } from './quota';

/** Storage that is slower than this is left to catch up, and fetching goes on without it. */
const STORAGE_WAIT_MS = { atLaunch: 15 * SECOND_MS, beforeRequest: 250 };

/** Rows flicking past, and filters tapped in a run, are not worth a request each. */
const DEMAND_SETTLES_MS = 150;

/** A batch that has taken this long gives way to the open hill. */
const GIVE_WAY = { afterMs: 3 * SECOND_MS, checkEveryMs: 250 };

/** Forecasts grow old, and the date turns, with nothing else to wake the loop. */
const LONGEST_SLEEP_MS = MINUTE_MS;

/** A long queue waits until the quota has room for this many, so as not to go out in dribs. */
const FEWEST_WORTH_SENDING = 20;

const HILLS_SCORED_A_TURN = 10;

export interface LoaderEvents {
  forecastsChanged(changed: readonly HillForecast[]): void;
  cacheLoaded(): void;
  problemChanged(problem: ForecastProblem | null): void;
  unavailableChanged(hillIds: HillId[]): void;
  batchFinished(batch: { outcome: BatchOutcome; hillCount: number }): void;
}

export interface LoaderOptions {
  hills: readonly Hill[];
  source: CancellableSource;
  limits: Limits | null;
  storage: KeyValueStorage;
  clock: Clock;
  random: Random;
  demand(): Demand;
  isOnline(): boolean;
  isInForeground(): boolean;
  events: LoaderEvents;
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
  const { hills, source, storage, clock, random, demand, isOnline, isInForeground, events } =
    options;
  const holdings = createHoldings(storage, clock, events.forecastsChanged);
  const quota = createQuota(options);
  const faults = createFaultPolicy(source.batchSize, clock, random);
  const fetchOrder = createFetchOrder(hills);
  const reportProblem = onlyChanges<ForecastProblem | null>(null, events.problemChanged);
  const reportUnavailable = onlyChanges<HillId[]>([], events.unavailableChanged);

  /** The system says so, and no answer has shown it to be wrong. */
  let isOffline = !isOnline();
  /** Set while our own ledger holds back hills that the user is waiting for. */
  let outOfQuota: ForecastProblem | undefined;

  function report(): void {
    reportProblem(isOffline ? { kind: 'offline' } : (faults.pause() ?? outOfQuota ?? null));
    reportUnavailable(faults.unavailable());
  }

  const queues = (): Iterable<Queue> =>
    fetchOrder({
      demand: demand(),
      forecasts: holdings.forecasts,
      nowMs: clock.nowMs(),
      isSetAside: faults.isSetAside,
    });

  function isOpenHillWaiting(): boolean {
    if (demand().open.length === 0) return false;
    const [first] = queues();
    return first?.priority === 'open' && !quota.shortfall('open', source.callsPerHill);
  }

  /** Undefined when the request was given up, for the sake of the open hill. */
  async function request(batch: Hill[], priority: Priority): Promise<BatchResult | undefined> {
    const calls = batch.length * source.callsPerHill;
    const wasOnline = isOnline();
    const settleCharge = quota.charge(calls);
    const sent = source.send(batch);

    const giveWay = (): void => {
      if (priority !== 'open' && isOpenHillWaiting()) sent.cancel();
      else stopWatching = clock.after(GIVE_WAY.checkEveryMs, giveWay);
    };
    let stopWatching = clock.after(GIVE_WAY.afterMs, giveWay);
    const result = await sent.result;
    stopWatching();

    settleCharge(costOf(result, calls, wasOnline));
    return result;
  }

  async function keep(batch: Hill[], locations: LocationResult[], atMs: number): Promise<boolean> {
    await nextTurn(clock);
    const answers = batch.map((hill, index) => ({ hill, location: locations[index] }));
    const forecasts = await mapInTurns(clock, answers, HILLS_SCORED_A_TURN, ({ hill, location }) =>
      location && 'hours' in location ? buildForecast(hill, location.hours, atMs) : undefined,
    );
    const unusable = batch.filter((_, index) => !forecasts[index]);
    faults.answered(batch, unusable);
    await nextTurn(clock);
    holdings.add(forecasts.filter((forecast) => forecast !== undefined));
    return unusable.length < batch.length;
  }

  async function fetchBatch(batch: Hill[], priority: Priority): Promise<void> {
    const sentAtMs = clock.nowMs();
    const result = await request(batch, priority);
    if (!result) return faults.tookTooLong();

    let outcome: BatchOutcome;
    if ('failure' in result) {
      faults.failed(batch, result.failure);
      outcome = result.failure.kind;
    } else {
      outcome = (await keep(batch, result.locations, sentAtMs)) ? 'ok' : 'malformed';
    }
    isOffline = outcome === 'unreachable' && !isOnline();
    events.batchFinished({ outcome, hillCount: batch.length });
  }

  /** Sends the most pressing batch that the quota allows, and gives the time to look again. */
  async function step(): Promise<number> {
    if (!isInForeground()) return Infinity;
    if (holdings.checkClock()) faults.startAfresh();
    const retryAtMs = faults.pause()?.retryAtMs ?? 0;
    if (retryAtMs > clock.nowMs()) return retryAtMs;

    await within(clock, STORAGE_WAIT_MS.beforeRequest, quota.sync());
    let heldBack: ForecastProblem | undefined;
    let lookAgainMs = Infinity;
    for (const { priority, length, take } of queues()) {
      const fewest = Math.min(length, FEWEST_WORTH_SENDING, faults.batchSize());
      const shortfall = quota.shortfall(priority, fewest * source.callsPerHill);
      if (shortfall) {
        const { window, untilMs } = shortfall;
        lookAgainMs = Math.min(lookAgainMs, untilMs);
        if (window === 'minute') break;
        if (priority !== 'spare') heldBack ??= { kind: 'limit', window, retryAtMs: untilMs };
        continue;
      }

      if (priority === 'ranking' || priority === 'spare') outOfQuota = heldBack;
      const affordable = Math.max(
        fewest,
        Math.floor(quota.callsLeft(priority) / source.callsPerHill),
      );
      const batch = faults.safeTogether(take(Math.min(affordable, faults.batchSize())));
      const adopted = await within(
        clock,
        STORAGE_WAIT_MS.beforeRequest,
        holdings.adoptStored(batch),
      );
      if (!adopted && isInForeground()) await fetchBatch(batch, priority);
      return clock.nowMs();
    }

    outOfQuota = heldBack;
    if (lookAgainMs === Infinity) faults.nothingIsDue();
    return lookAgainMs;
  }

  let isBusy = true;
  let wasWoken = false;
  let cancelSleep: (() => void) | undefined;
  let cancelSettling: (() => void) | undefined;
  let lastOpened = '';

  function sleep(delayMs: number): void {
    cancelSleep?.();
    cancelSleep = clock.after(Math.min(delayMs, LONGEST_SLEEP_MS), () => void run(step));
  }

  function wake(): void {
    if (isBusy) wasWoken = true;
    else sleep(0);
  }

  async function run(work: () => Promise<number>): Promise<void> {
    isBusy = true;
    wasWoken = false;
    let nextMs = Infinity;
    try {
      nextMs = await work();
      report();
    } finally {
      isBusy = false;
      if (isInForeground()) sleep(wasWoken ? 0 : Math.max(0, nextMs - clock.nowMs()));
    }
  }

  /** The user is looking again, so it is worth another try, unless the service has told us when. */
  function retryNow(): void {
    if (faults.pause()?.kind !== 'limit') faults.endPause();
    wake();
  }

  function startAfresh(): void {
    faults.startAfresh();
    wake();
  }

  void run(async () => {
    await within(
      clock,
      STORAGE_WAIT_MS.atLaunch,
      Promise.all([holdings.load(hills), quota.sync()]),
    );
    events.cacheLoaded();
    return clock.nowMs();
  });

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

    refreshAsked: startAfresh,
  };
}

/** What the service will have charged. When in doubt, it is everything. */
function costOf(result: BatchResult | undefined, calls: number, wasOnline: boolean): number {
  const kind = result && 'failure' in result ? result.failure.kind : undefined;
  if (kind === 'limit' || kind === 'intercepted' || (kind === 'unreachable' && !wasOnline))
    return 0;
  return kind === 'rejected' ? 1 : calls;
}
