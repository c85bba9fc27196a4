/** One request from end to end: charged, sent, scored and kept, or its failure noted. */

import { SECOND_MS, ukDateAt } from '@/core/calendar/uk-clock';
import type { Hill } from '@/core/hills/hill';
import { mapInTurns, nextTurn } from '@/core/pacing';
import type { Clock } from '@/core/ports';
import type { HeldForecasts } from '../cache/held-forecasts';
import type { BatchResult, ForecastSource } from '../forecast-source';
import { buildForecast, type HillForecast, scoreOn } from '../hill-forecast';
import type { FaultPolicy } from './fault-policy';
import type { BatchOutcome } from './problem';
import type { Quota } from './quota';

/** A request that has taken this long may be given up for a more pressing one. */
const GIVE_WAY = { afterMs: 3 * SECOND_MS, checkEveryMs: 250 };

const HILLS_SCORED_A_TURN = 10;
const CALLS_FOR_A_REJECTION = 1;

interface Parts {
  source: ForecastSource;
  quota: Quota;
  faults: FaultPolicy;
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

/** Undefined when the request gave way. */
export async function fetchBatch(
  parts: Parts,
  hills: readonly Hill[],
  shouldGiveWay: () => boolean,
): Promise<BatchOutcome | undefined> {
  const { faults, held, clock } = parts;
  // A phone can sleep with a request in flight, so the answer is dated from the asking.
  const askedAtMs = clock.nowMs();
  const result = await send(parts, hills, shouldGiveWay);
  if (!result) {
    faults.tookTooLong();
    return undefined;
  }
  if ('failure' in result) {
    faults.failed(hills, result.failure);
    return result.failure.kind;
  }

  // Reading the answer, scoring it and redrawing the screen each get turns of their own.
  await nextTurn(clock);
  const today = ukDateAt(askedAtMs);
  const hasScores = (forecast?: HillForecast): boolean =>
    !!forecast?.dates.some((date) => date >= today && scoreOn(forecast, date) !== null);
  const answers = hills.map((hill, index) => ({ hill, location: result.locations[index] }));
  const built = await mapInTurns(clock, answers, HILLS_SCORED_A_TURN, ({ hill, location }) => {
    const forecast =
      location && 'hours' in location && buildForecast(hill, location.hours, askedAtMs);
    // Hazards alone are better than nothing, but worse than the scores that they would replace.
    const isNoWorse = forecast && (hasScores(forecast) || !hasScores(held.forecasts.get(hill.id)));
    return isNoWorse ? forecast : undefined;
  });
  await nextTurn(clock);

  const forecasts = built.filter((forecast) => forecast !== undefined);
  faults.answered(
    hills,
    hills.filter((_, index) => !built[index]),
  );
  held.add(forecasts);
  return forecasts.length > 0 ? 'ok' : 'malformed';
}
