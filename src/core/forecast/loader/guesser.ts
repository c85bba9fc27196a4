/** Guesses what each hill would score if it were fetched now. A guess is never shown. */

import type { Hill } from '@/core/hills/hill';
import { type Dated, meetNewerNeighbours, POINTS_LOST_PER_M } from '../neighbours';

export const TUNE = { far: 1.5, spread: 0.5, moved: 8, slope: 1, steadyFar: 0.2 };

export interface Known {
  /** From a current forecast. */
  now: number | null;
  /** From the last forecast that is over an hour old, even if it has since been replaced. */
  before: number | null;
}

interface Tally extends Dated, Known {
  nearestKm2: number;
  weight: number;
  sum: number;
  squares: number;
  movedWeight: number;
  movedSum: number;
  movedSquares: number;
}

function hear(own: Tally, other: Tally, apartKm2: number): void {
  const weight = 1 / apartKm2;
  const now = other.now ?? 0;
  const guess = now + TUNE.slope * POINTS_LOST_PER_M * (other.hill.heightM - own.hill.heightM);
  if (apartKm2 < own.nearestKm2) own.nearestKm2 = apartKm2;
  own.weight += weight;
  own.sum += weight * guess;
  own.squares += weight * guess * guess;
  if (other.before === null) return;
  const moved = now - other.before;
  own.movedWeight += weight;
  own.movedSum += weight * moved;
  own.movedSquares += weight * moved * moved;
}

export interface Guess {
  likely: number;
  doubt: number;
}

const spreadOf = (squares: number, mean: number): number =>
  Math.sqrt(Math.max(0, squares - mean * mean));

function guessFrom(own: Tally): Guess {
  if (own.weight === 0)
    return { likely: own.before ?? 100 - POINTS_LOST_PER_M * own.hill.heightM, doubt: 0 };
  const far = TUNE.far * own.nearestKm2 ** 0.25;
  const around = own.sum / own.weight;
  const aroundDoubt = far + TUNE.spread * spreadOf(own.squares / own.weight, around);
  if (own.before === null) return { likely: around, doubt: aroundDoubt };

  const moved = own.movedWeight ? own.movedSum / own.movedWeight : 0;
  const movedSquares = own.movedWeight
    ? own.movedSquares / own.movedWeight
    : (around - own.before) ** 2;
  const trust = 1 / (1 + movedSquares / TUNE.moved ** 2);
  const movedDoubt = TUNE.steadyFar * far + TUNE.spread * spreadOf(movedSquares, moved);
  return {
    likely: trust * (own.before + moved) + (1 - trust) * around,
    doubt: trust * movedDoubt + (1 - trust) * aroundDoubt,
  };
}

export function guessAll(
  catalogue: readonly Hill[],
  knownOf: (hill: Hill) => Known,
): (hill: Hill) => Guess {
  const tallies = catalogue.map((hill): Tally => {
    const { now, before } = knownOf(hill);
    const atMs = now === null ? 0 : 1;
    return {
      hill,
      atMs,
      now,
      before,
      nearestKm2: Infinity,
      weight: 0,
      sum: 0,
      squares: 0,
      movedWeight: 0,
      movedSum: 0,
      movedSquares: 0,
    };
  });
  meetNewerNeighbours(catalogue, tallies, 0, hear);
  const guesses = new Map(tallies.map((tally) => [tally.hill, guessFrom(tally)]));
  return (hill) => guesses.get(hill) ?? { likely: 0, doubt: 0 };
}
