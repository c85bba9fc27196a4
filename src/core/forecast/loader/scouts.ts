/** Chooses a few hills of a result that between them show the weather everywhere in it. */

import type { Hill } from '@/core/hills/hill';
import { eastKm, northKm } from '../neighbours';

/** Small enough that a fine spell 50 km across covers about two squares. */
const SQUARE_KM = 30;

/** A square with fewer hills could hardly fill a top ten, so it shares a scout with those around it. */
const SPARSE = { underHills: 4, squareKm: 90 };

const MOST_ROWS = 1000;

const squareOf = (hill: Hill, km: number): number =>
  Math.floor(eastKm(hill) / km) * MOST_ROWS + Math.floor(northKm(hill) / km);

/** The first of `due` in each square of the map where no hill of the result has been checked. */
export function chooseScouts(
  result: readonly Hill[],
  due: readonly Hill[],
  isChecked: (hill: Hill) => boolean,
): Hill[] {
  const hillsIn = new Map<number, number>();
  const seen = { squares: new Set<number>(), wideSquares: new Set<number>() };
  const see = (hill: Hill): void => {
    seen.squares.add(squareOf(hill, SQUARE_KM));
    seen.wideSquares.add(squareOf(hill, SPARSE.squareKm));
  };
  result.forEach((hill) => {
    const square = squareOf(hill, SQUARE_KM);
    hillsIn.set(square, (hillsIn.get(square) ?? 0) + 1);
    if (isChecked(hill)) see(hill);
  });

  return due.filter((hill) => {
    const square = squareOf(hill, SQUARE_KM);
    const isSeen =
      (hillsIn.get(square) ?? 0) < SPARSE.underHills
        ? seen.wideSquares.has(squareOf(hill, SPARSE.squareKm))
        : seen.squares.has(square);
    if (!isSeen) see(hill);
    return !isSeen;
  });
}
