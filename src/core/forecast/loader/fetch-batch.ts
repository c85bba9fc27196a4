/** One request from end to end: charged, sent, scored and kept. */

import { SECOND_MS } from '@/core/calendar/uk-clock';
import type { Hill } from '@/core/hills/hill';
import { mapInTurns, nextTurn } from '@/core/pacing';
import type { Clock } from '@/core/ports';
import type { HeldForecasts } from '../cache/held-forecasts';
import type { BatchResult, FetchFailure, ForecastSource } from '../forecast-source';
import { buildForecast } from '../hill-forecast';
import type { Quota } from './quota';

/** A request that has taken this long may be given up for a more pressing one. */
const GIVE_WAY = { afterMs: 3 * SECOND_MS, checkEveryMs: 250 };

const HILLS_SCORED_A_TURN = 10;
const CALLS_FOR_A_REJECTION = 1;

const NOTHING_USABLE: FetchFailure = { kind: 'malformed', reason: 'no location is of any use' };

/** How a request went. */
export interface Attempt {
  hills: readonly Hill[];
  askedAtMs: number;
  tookMs: number;
  /** Why it gave nothing. */
  failure?: FetchFailure;
  /** Hills whose answers were of no use, though others were. */
  unusable: readonly Hill[];
}

interface Parts {
  source: ForecastSource;
  quota: Quota;
  held: HeldForecasts;
  clock: Clock;
  isOnline(): boolean;
}

/** What the service will have charged. When in doubt, it is everything. */
function costOf(result: BatchResult | undefined, calls: number, wasOnline: boolean): number {
  switch (result && 'failure' in result && result.failure.kind) {
    case 'limit':
    case 'intercepted':
      return 0;
    case 'unreachable':
      return wasOnline ? calls : 0;
    case 'rejected':
      return CALLS_FOR_A_REJECTION;
    default:
      return calls;
  }
}

async function send(
  { source, quota, clock, isOnline }: Parts,
  hills: readonly Hill[],
  shouldGiveWay: () => boolean,
): Promise<BatchResult | undefined> {
  const calls = hills.length * source.callsPerHill;
  const wasOnline = isOnline();
  const settleCharge = quota.charge(calls);
  const request = new AbortController();

  const watch = (): void => {
    if (shouldGiveWay()) request.abort();
    else stopWatching = clock.after(GIVE_WAY.checkEveryMs, watch);
  };
  let stopWatching = clock.after(GIVE_WAY.afterMs, watch);
  const answer = await source.load(hills, request.signal);
  stopWatching();
  const result = request.signal.aborted ? undefined : answer;

  const wasRefused = !!result && 'failure' in result && result.failure.kind === 'limit';
  settleCharge(costOf(result, calls, wasOnline), wasRefused);
  return result;
}

/** South to north: in the order of the queue, the first under Near me would be the nearest. */
const inFixedOrder = (hills: readonly Hill[]): Hill[] =>
  [...hills].sort((a, b) => a.lat - b.lat || a.lon - b.lon);

/** Undefined when the request gave way. */
export async function fetchBatch(
  parts: Parts,
  batch: readonly Hill[],
  shouldGiveWay: () => boolean,
): Promise<Attempt | undefined> {
  const { held, clock } = parts;
  const hills = inFixedOrder(batch);
  // A phone can sleep with a request in flight, so the answer is dated from the asking.
  const askedAtMs = clock.nowMs();
  const result = await send(parts, hills, shouldGiveWay);
  if (!result) return undefined;
  const attempt = { hills, askedAtMs, tookMs: clock.nowMs() - askedAtMs, unusable: [] };
  if ('failure' in result) return { ...attempt, failure: result.failure };

  // Reading the answer, scoring it and redrawing the screen each get turns of their own.
  await nextTurn(clock);
  const answers = hills.map((hill, index) => ({ hill, location: result.locations[index] }));
  const built = await mapInTurns(clock, answers, HILLS_SCORED_A_TURN, ({ hill, location }) =>
    location && 'hours' in location ? buildForecast(hill, location.hours, askedAtMs) : undefined,
  );
  await nextTurn(clock);

  const forecasts = built.filter((forecast) => forecast !== undefined);
  if (forecasts.length === 0) return { ...attempt, failure: NOTHING_USABLE };
  held.add(forecasts);
  return { ...attempt, unusable: hills.filter((_, index) => !built[index]) };
}
