/** Finds the old scores that newer forecasts nearby contradict. It needs no clock and no signal. */

import { weakMapMemoize } from 'reselect';
import type { UkDate } from '@/core/calendar/uk-clock';
import type { Hill, HillId } from '@/core/hills/hill';
import { MAX_AGE_MS } from './freshness';
import { fetchedAtMsOn, type Forecasts, type HillForecast } from './hill-forecast';
import { createNeighbourhood } from './neighbours';
import { DANGEROUS_SHARE, hasSeriousHazard, meritOf } from './ranking';

/** The estimate starts from the hill's own merit, so sparse neighbours must differ by more than this. */
const CONTRADICTED_BY_POINTS = 4;

/** Cloud or a gale on higher tops says little of a lower one, which is allowed this much. */
const ALLOWED_POINTS_PER_M = 0.04;

interface Scored {
  hill: Hill;
  hillIndex: number;
  merit: number;
  isDangerous: boolean;
  atMs: number;
}

function newestFirst(catalogue: readonly Hill[], forecasts: Forecasts, date: UkDate): Scored[] {
  const dates = [date] as const;
  const scored: Scored[] = [];
  catalogue.forEach((hill, hillIndex) => {
    const forecast = forecasts[hill.id];
    const merit = meritOf(forecast, dates);
    if (!forecast || merit === null) return;
    const isDangerous = hasSeriousHazard(forecast, dates);
    scored.push({ hill, hillIndex, merit, isDangerous, atMs: fetchedAtMsOn(forecast, date) });
  });
  return scored.sort((a, b) => b.atMs - a.atMs);
}

/** Remembered, since every row on a screen asks about the same forecasts. */
const contradictedOn = weakMapMemoize(
  (catalogue: readonly Hill[], forecasts: Forecasts, date: UkDate): ReadonlySet<HillId> => {
    const scored = newestFirst(catalogue, forecasts, date);
    const contradicted = new Set<HillId>();
    let newer: ReturnType<typeof createNeighbourhood> | undefined;
    let newerCount = 0;

    for (const judged of scored) {
      const { hill, hillIndex, merit, isDangerous, atMs } = judged;
      for (
        let next = scored[newerCount];
        next && next.atMs > atMs + MAX_AGE_MS.current;
        next = scored[++newerCount]
      ) {
        newer ??= createNeighbourhood(catalogue);
        newer.add(next.hillIndex, { first: next.merit, second: next.hill.heightM });
      }
      if (!newer) continue;
      const { first: theirMerit, second: theirHeightM } = newer.around(hillIndex, {
        first: merit,
        second: hill.heightM,
      });
      const expected = theirMerit + ALLOWED_POINTS_PER_M * Math.max(0, theirHeightM - hill.heightM);
      // A dangerous day's merit is a fraction of its score, and so is the gap that counts.
      const gap = CONTRADICTED_BY_POINTS * (isDangerous ? DANGEROUS_SHARE : 1);
      if (merit - expected < gap) continue;
      contradicted.add(hill.id);
      // At its own merit, it would vouch for older hills against the forecasts that contradict it.
      judged.merit = expected;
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
