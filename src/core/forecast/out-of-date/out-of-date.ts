/** Finds the old scores that newer forecasts contradict. It needs no clock and no signal. */

import { weakMapMemoize } from 'reselect';
import type { UkDate } from '@/core/calendar/uk-clock';
import type { Hill, HillId } from '@/core/hills/hill';
import { MAX_AGE_MS } from '../freshness';
import { fetchedAtMsOn, type Forecasts, type HillForecast } from '../hill-forecast';
import { DANGEROUS_SHARE, hasSeriousHazard } from '../ranking';
import { createGaps, lossFromFalls } from './losses';
import { newestFirst, visitsOf } from './visits';

/** An old score is out of date once it has probably lost this much. */
const CONTRADICTED_BY_POINTS = 8;

/** Remembered, since every row on a screen asks about the same forecasts. */
const contradictedOn = weakMapMemoize(
  (catalogue: readonly Hill[], forecasts: Forecasts, date: UkDate): ReadonlySet<HillId> => {
    const scored = newestFirst(catalogue, forecasts, date);
    const lossFromGaps = createGaps(catalogue, scored);
    const contradicted = new Set<HillId>();
    const dates = [date] as const;

    for (const visit of visitsOf(scored, date).slice(1)) {
      const [byFalls, byGaps] = [lossFromFalls(catalogue, visit), lossFromGaps(visit)];
      for (const old of visit.hills) {
        const loss = Math.max(byFalls(old), byGaps(old));
        // A dangerous day's merit is a fraction of its score, and so is the loss that counts.
        const share = loss > 0 && hasSeriousHazard(old.forecast, dates) ? DANGEROUS_SHARE : 1;
        if (loss < CONTRADICTED_BY_POINTS * share) continue;
        contradicted.add(old.hill.id);
        // At its own merit, it would vouch for older hills against the forecasts that contradict it.
        old.merit -= loss;
      }
    }
    return contradicted;
  },
);

const newestOf = weakMapMemoize((forecasts: Forecasts): number =>
  Object.values(forecasts).reduce(
    (newestMs, { fetchedAtMs }) => Math.max(newestMs, fetchedAtMs),
    0,
  ),
);

/** A test of whether a hill's score is out of date on any of `dates`. */
export function outOfDateOn(
  catalogue: readonly Hill[],
  forecasts: Forecasts,
  dates: readonly UkDate[],
): (hillId: HillId) => boolean {
  const outdatedBeforeMs = newestOf(forecasts) - MAX_AGE_MS.current;
  const days = dates.map((date) => {
    // A day is worked out only when an old forecast asks, which on most screens is never.
    let contradicted: ReadonlySet<HillId> | undefined;
    return (forecast: HillForecast): boolean =>
      fetchedAtMsOn(forecast, date) < outdatedBeforeMs &&
      (contradicted ??= contradictedOn(catalogue, forecasts, date)).has(forecast.hillId);
  });
  return (hillId) => {
    const forecast = forecasts[hillId];
    return !!forecast && days.some((isContradicted) => isContradicted(forecast));
  };
}
