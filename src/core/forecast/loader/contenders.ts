/** Which hills of a result must be fetched before the head of its ranking can be trusted. */

import type { Hill } from '@/core/hills/hill';
import { eastKm, northKm } from '../neighbours';
import type { Ranking } from '../ranking';
import type { Guess } from './guesser';

export const HEAD = {
  places: 10,
  shown: 25,
  nearest: 50,
  squareKm: 35,
  margin: 1,
  hope: 1,
  least: 20,
};

export interface Prospects {
  isDue(hill: Hill): boolean;
  /** Null unless the hill has a current forecast. */
  currentMerit(hill: Hill): number | null;
  guess(hill: Hill): Guess;
}

const bestCase = ({ likely, doubt }: Guess): number => likely + doubt;

export function likeliestFirst(hills: readonly Hill[], { guess }: Prospects): Hill[] {
  return hills
    .map((hill) => ({ hill, key: bestCase(guess(hill)) }))
    .sort((a, b) => b.key - a.key)
    .map(({ hill }) => hill);
}

const squareOf = (hill: Hill): number =>
  Math.floor(eastKm(hill) / HEAD.squareKm) * 1000 + Math.floor(northKm(hill) / HEAD.squareKm);

/** The first of `due` in each square of the map that has no current forecast, fullest square first. */
function scouts(result: readonly Hill[], due: readonly Hill[], prospects: Prospects): Hill[] {
  const seen = new Set(
    result.filter((hill) => prospects.currentMerit(hill) !== null).map(squareOf),
  );
  const unseen = new Map<number, { scout: Hill; count: number }>();
  for (const hill of due) {
    const square = squareOf(hill);
    if (seen.has(square)) continue;
    const entry = unseen.get(square);
    if (entry) entry.count++;
    else unseen.set(square, { scout: hill, count: 1 });
  }
  return [...unseen.values()].sort((a, b) => b.count - a.count).map(({ scout }) => scout);
}

export function contendersByScore(
  result: readonly Hill[],
  ranking: Ranking,
  prospects: Prospects,
): Hill[] {
  const { isDue, currentMerit, guess } = prospects;
  const due = likeliestFirst(result.filter(isDue), prospects);
  const merits = result.map(currentMerit).filter((merit) => merit !== null);
  const toBeat = merits.sort((a, b) => b - a)[HEAD.places - 1] ?? -Infinity;

  const couldFall = [...ranking.pick, ...ranking.dangerous].slice(0, HEAD.shown).filter(isDue);
  const couldRise = due.filter((hill) => {
    const { likely, doubt } = guess(hill);
    return Math.min(100, likely + HEAD.hope * doubt) > toBeat + HEAD.margin;
  });
  const contenders = [...scouts(result, due, prospects), ...couldFall, ...couldRise];
  return contenders.length === 0 ? [] : [...new Set([...contenders, ...due.slice(0, HEAD.least)])];
}

/** Nearest first, until enough of them meet the minimum score. */
export function contendersByDistance(
  outwards: readonly Hill[],
  minScore: number,
  prospects: Prospects,
): Hill[] {
  const { isDue, currentMerit, guess } = prospects;
  const couldBeListed = (hill: Hill, place: number): boolean =>
    place < HEAD.nearest || (currentMerit(hill) ?? bestCase(guess(hill))) >= minScore;
  if (minScore === 0) return outwards.slice(0, HEAD.nearest).filter(isDue);
  const head = outwards.filter(couldBeListed).slice(0, HEAD.nearest + HEAD.shown);
  return [
    ...new Set([...head.filter(isDue), ...scouts(outwards, outwards.filter(isDue), prospects)]),
  ];
}
