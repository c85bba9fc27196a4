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

function newestFirst(catalogue: readonly Hill[], forecasts: Forecasts, date: UkDate): Scored[] {
  const dates = [date] as const;
  const scored: Scored[] = [];
  catalogue.forEach((hill, hillIndex) => {
    const forecast = forecasts[hill.id];
    const merit = meritOf(forecast, dates);
    if (!forecast || merit === null) return;
    scored.push({ hill, hillIndex, forecast, merit, atMs: fetchedAtMsOn(forecast, date) });
  });
  return scored.sort((a, b) => b.atMs - a.atMs);
}

/** Newest first, each with its witnesses. */
function visitsOf(scored: readonly Scored[], date: UkDate): Visit[] {
  const visits: Visit[] = [];
  let visit: Visit | undefined;
  for (const each of scored) {
    if (visit && visit.atMs - each.atMs <= ONE_VISIT_MS) visit.hills.push(each);
    else visits.push((visit = { atMs: each.atMs, hills: [each], witnesses: new Map() }));
  }

  const { current: hourMs } = MAX_AGE_MS;
  const oldestMs = visit?.atMs ?? 0;
  for (const newer of scored) {
    if (newer.atMs <= oldestMs + hourMs) break;
    for (const then of historyOn(newer.forecast, date, oldestMs - hourMs)) {
      for (const { atMs, witnesses } of visits) {
        if (atMs < then.atMs - hourMs) break;
        if (atMs <= then.atMs + hourMs && newer.atMs > atMs + hourMs)
          witnesses.set(newer, then.merit);
      }
    }
  }
  return visits;
}

/** The points that an old score has probably lost. */
type Loss = (old: Scored) => number;
const NO_LOSS: Loss = () => 0;

/** By how far the witnesses near it have fallen. */
function lossFromFalls(catalogue: readonly Hill[], { witnesses }: Visit): Loss {
  if (witnesses.size === 0) return NO_LOSS;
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
  return ({ hillIndex, merit }) => merit * neighbourhood.around(hillIndex, otherwise).first;
}

/**
 * By how far below it the hills fetched since are. Witnesses are left out, since they speak
 * by their own falls. Visits are taken newest first, so that each adds to the last one's work.
 */
function createGaps(catalogue: readonly Hill[], scored: readonly Scored[]) {
  const neighbourhood = createNeighbourhood(catalogue);
  const levelOf = ({ merit, hill }: Scored) => ({ first: merit, second: hill.heightM });
  const weigh = (newer: Scored, weight: 1 | -1): void =>
    neighbourhood.add(newer.hillIndex, levelOf(newer), weight);
  let leftOut: Visit['witnesses'] = new Map();
  let newerCount = 0;

  return ({ atMs, witnesses }: Visit): Loss => {
    const wasAdded = ({ atMs }: Scored): boolean => atMs > (scored[newerCount]?.atMs ?? 0);
    for (const newer of leftOut.keys()) if (!witnesses.has(newer)) weigh(newer, 1);
    for (const newer of witnesses.keys())
      if (wasAdded(newer) && !leftOut.has(newer)) weigh(newer, -1);
    leftOut = witnesses;
    for (
      let next = scored[newerCount];
      next && next.atMs > atMs + MAX_AGE_MS.current;
      next = scored[++newerCount]
    ) {
      if (!witnesses.has(next)) weigh(next, 1);
    }
    if (newerCount === witnesses.size) return NO_LOSS;

    return (old) => {
      const { first: merit, second: heightM } = neighbourhood.around(old.hillIndex, levelOf(old));
      const allowed = ALLOWED_POINTS_PER_M * Math.max(0, heightM - old.hill.heightM);
      return SHARE_OF_GAP * (old.merit - merit - allowed);
    };
  };
}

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
