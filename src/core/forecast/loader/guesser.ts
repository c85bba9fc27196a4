/** Guesses the best that a hill might score if it were fetched now. A guess is never shown. */

import { weakMapMemoize } from 'reselect';
import type { Hill } from '@/core/hills/hill';
import { sum } from '@/core/score/arithmetic';
import { createNeighbourhood } from '../neighbours';
import { BEST_SCORE } from '../ranking';

/** A hill can beat what its neighbours suggest by this share, and by more where none is near. */
const LUCK = { anywhere: 0.15, unexplored: 0.06 };

/** A top this far above the others fetched says less of them, by a factor of e for each `fadeM`. */
const OUTLIER = { aboveM: 100, fadeM: 200 };

/** An old score counts for half once its neighbours have moved by this many points. */
const HALF_TRUSTED_AT_POINTS = 6;

/** An old score can move by this much more than its neighbours, for each point that they have. */
const EXTRA_MOVE = 1.2;

/** In the same weather a higher top is windier, colder and cloudier, and keeps this share of a score. */
const shareKeptAt = (heightM: number): number => 1 - heightM / 5000;

/** A hill's merit by its current forecast, and by the old one that it has or had. */
export interface Merits {
  now: number | null;
  before: number | null;
}

interface Checked {
  hillIndex: number;
  heightM: number;
  now: number;
  before: number | null;
}

/** From current forecasts alone, each brought down to sea level so that they can be compared. */
function bestCaseFromNeighbours(catalogue: readonly Hill[], checked: Checked[]) {
  const usualHeightM = sum(checked.map(({ heightM }) => heightM)) / checked.length;
  const neighbourhood = createNeighbourhood(catalogue);
  const country = { total: BEST_SCORE, weight: 1 };
  for (const { hillIndex, heightM, now } of checked) {
    const atSeaLevel = now / shareKeptAt(heightM);
    const weight = Math.min(1, Math.exp((usualHeightM + OUTLIER.aboveM - heightM) / OUTLIER.fadeM));
    neighbourhood.add(hillIndex, { first: atSeaLevel, second: 0 }, weight);
    country.total += weight * atSeaLevel;
    country.weight += weight;
  }
  const unexplored = { first: country.total / country.weight, second: LUCK.unexplored };

  return (hillIndex: number, heightM: number): number => {
    const { first: atSeaLevel, second: luck } = neighbourhood.around(hillIndex, unexplored);
    return atSeaLevel * shareKeptAt(heightM) * (1 + LUCK.anywhere + luck);
  };
}

/** How far the hills checked have moved since their old forecasts: on balance, and either way. */
function movesOfNeighbours(catalogue: readonly Hill[], checked: Checked[]) {
  const neighbourhood = createNeighbourhood(catalogue);
  const sizes: number[] = [];
  for (const { hillIndex, now, before } of checked) {
    if (before === null) continue;
    sizes.push(Math.abs(now - before));
    neighbourhood.add(hillIndex, { first: now - before, second: Math.abs(now - before) });
  }
  const unexplored = { first: 0, second: sum(sizes) / (sizes.length || 1) };
  return (hillIndex: number) => neighbourhood.around(hillIndex, unexplored);
}

const indexesIn = weakMapMemoize(
  (catalogue: readonly Hill[]) => new Map(catalogue.map((hill, index) => [hill, index])),
);

export type BestCase = (hill: Hill) => number;

export function guessBestCases(
  catalogue: readonly Hill[],
  meritsOf: (hill: Hill) => Merits,
): BestCase {
  const merits = catalogue.map(meritsOf);
  const checked: Checked[] = [];
  merits.forEach(({ now, before }, hillIndex) => {
    const heightM = catalogue[hillIndex]?.heightM ?? 0;
    if (now !== null) checked.push({ hillIndex, heightM, now, before });
  });
  const fromNeighbours = bestCaseFromNeighbours(catalogue, checked);
  const moves = movesOfNeighbours(catalogue, checked);

  function guess(hillIndex: number, { heightM }: Hill): number {
    const { now, before } = merits[hillIndex] as Merits;
    if (now !== null) return now;
    const afresh = fromNeighbours(hillIndex, heightM);
    if (before === null) return afresh;
    const { first: moved, second: size } = moves(hillIndex);
    const trust = 1 / (1 + (size / HALF_TRUSTED_AT_POINTS) ** 4);
    return trust * (before + moved + EXTRA_MOVE * size) + (1 - trust) * afresh;
  }

  const indexOf = indexesIn(catalogue);
  const guesses = new Array<number | undefined>(catalogue.length);
  return (hill) => {
    const hillIndex = indexOf.get(hill);
    return hillIndex === undefined ? 0 : (guesses[hillIndex] ??= guess(hillIndex, hill));
  };
}
