/** Finds the old scores that newer forecasts contradict. It needs no clock and no signal. */

import { weakMapMemoize } from 'reselect';
import { MINUTE_MS, type UkDate } from '@/core/calendar/uk-clock';
import type { Hill, HillId } from '@/core/hills/hill';
import { MAX_AGE_MS } from './freshness';
import { fetchedAtMsOn, type Forecasts, type HillForecast } from './hill-forecast';
import { historyOn } from './history';
import { createNeighbourhood } from './neighbours';
import { BEST_SCORE, DANGEROUS_SHARE, hasSeriousHazard, meritOf } from './ranking';

/** An old score is out of date once it has probably lost this much. */
const CONTRADICTED_BY_POINTS = 8;

/** Hills differ even in unchanged weather, so a gap between two counts for only this share. */
const SHARE_OF_GAP = 0.6;

/** Cloud or a gale on higher tops says little of a lower one, which is allowed this much. */
const ALLOWED_POINTS_PER_M = 0.04;

/** Far from any newer forecast the country's fall applies, as if this many more hills had held. */
const HILLS_PRESUMED_STEADY = 15;

/** Forecasts this close together were fetched in one visit. */
const ONE_VISIT_MS = 20 * MINUTE_MS;

interface Scored {
  hill: Hill;
  hillIndex: number;
  forecast: HillForecast;
  merit: number;
  atMs: number;
}

interface Visit {
  atMs: number;
  /** Those not fetched since. */
  hills: Scored[];
  /** Those fetched again since, with the merits that they had then. */
  witnesses: Map<Scored, number>;
}

/** The hills scored on `date`, by the visit that fetched them, newest first. */
function visitsOf(catalogue: readonly Hill[], forecasts: Forecasts, date: UkDate): Visit[] {
  const dates = [date] as const;
  const scored: Scored[] = [];
  catalogue.forEach((hill, hillIndex) => {
    const forecast = forecasts[hill.id];
    const merit = meritOf(forecast, dates);
    if (!forecast || merit === null) return;
    scored.push({ hill, hillIndex, forecast, merit, atMs: fetchedAtMsOn(forecast, date) });
  });

  const visits: Visit[] = [];
  let visit: Visit | undefined;
  for (const each of scored.sort((a, b) => b.atMs - a.atMs)) {
    if (visit && visit.atMs - each.atMs <= ONE_VISIT_MS) visit.hills.push(each);
    else visits.push((visit = { atMs: each.atMs, hills: [each], witnesses: new Map() }));
  }
  return visits;
}

/** The points that a hill has probably lost, by how far the witnesses near it have fallen. */
function lossFromFalls(catalogue: readonly Hill[], witnesses: Visit['witnesses']) {
  const neighbourhood = createNeighbourhood(catalogue);
  const country = { fall: 0, meritThen: HILLS_PRESUMED_STEADY * BEST_SCORE };
  witnesses.forEach((meritThen, { hillIndex, merit }) => {
    // As a share, and weighted, since a hill that had little to lose says little.
    const fall = meritThen - merit;
    const known = { first: fall / Math.max(1, meritThen), second: 0 };
    neighbourhood.add(hillIndex, known, meritThen / BEST_SCORE);
    country.fall += fall;
    country.meritThen += meritThen;
  });
  const otherwise = { first: country.fall / country.meritThen, second: 0 };
  return ({ hillIndex, merit }: Scored): number =>
    merit * neighbourhood.around(hillIndex, otherwise).first;
}

/** The same, by how far the newer forecasts added are below its own. */
function createGaps(catalogue: readonly Hill[]) {
  const neighbourhood = createNeighbourhood(catalogue);
  const levelOf = ({ merit, hill }: Scored) => ({ first: merit, second: hill.heightM });
  return {
    add: (newer: Scored) => neighbourhood.add(newer.hillIndex, levelOf(newer)),
    remove: (newer: Scored) => neighbourhood.add(newer.hillIndex, levelOf(newer), -1),
    lossOf(old: Scored): number {
      const { first: merit, second: heightM } = neighbourhood.around(old.hillIndex, levelOf(old));
      const allowed = ALLOWED_POINTS_PER_M * Math.max(0, heightM - old.hill.heightM);
      return SHARE_OF_GAP * (old.merit - merit - allowed);
    },
  };
}

/** Enters a newer forecast as a witness to each of the `visits` in which it was fetched too. */
function enterWitness(newer: Scored, date: UkDate, visits: readonly Visit[]): void {
  for (const { atMs, merit } of historyOn(newer.forecast, date)) {
    for (const visit of visits) {
      if (Math.abs(visit.atMs - atMs) <= MAX_AGE_MS.current) visit.witnesses.set(newer, merit);
    }
  }
}

/** Remembered, since every row on a screen asks about the same forecasts. */
const contradictedOn = weakMapMemoize(
  (catalogue: readonly Hill[], forecasts: Forecasts, date: UkDate): ReadonlySet<HillId> => {
    const visits = visitsOf(catalogue, forecasts, date);
    const waiting = visits.flatMap(({ hills }) => hills).reverse();
    const gaps = createGaps(catalogue);
    const contradicted = new Set<HillId>();
    const dates = [date] as const;

    visits.forEach(({ atMs, hills, witnesses }, index) => {
      const remaining = visits.slice(index);
      while ((waiting.at(-1)?.atMs ?? 0) > atMs + MAX_AGE_MS.current) {
        const newer = waiting.pop() as Scored;
        gaps.add(newer);
        enterWitness(newer, date, remaining);
      }
      if (index === 0) return;

      // A witness speaks by its own fall alone.
      witnesses.forEach((_, newer) => gaps.remove(newer));
      const lossOf = lossFromFalls(catalogue, witnesses);
      for (const old of hills) {
        // A dangerous day's merit is a fraction of its score, and so is the loss that counts.
        const share = hasSeriousHazard(old.forecast, dates) ? DANGEROUS_SHARE : 1;
        const loss = Math.max(lossOf(old), gaps.lossOf(old));
        if (loss < CONTRADICTED_BY_POINTS * share) continue;
        contradicted.add(old.hill.id);
        // At its own merit, it would vouch for older hills against the forecasts that contradict it.
        old.merit -= loss;
      }
      witnesses.forEach((_, newer) => gaps.add(newer));
    });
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
