/** Chooses a few hills of a result that between them show the weather everywhere in it. */

import type { Hill } from '@/core/hills/hill';
import { eastKm, northKm } from '../neighbours';

/** A fine spell 50 km across covers two or more. The whole catalogue can afford only the larger. */
const squareKmFor = (hillCount: number): number => (hillCount > 1500 ? 30 : 22);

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
  const squareKm = squareKmFor(result.length);
  const hillsIn = new Map<number, number>();
  const seen = { squares: new Set<number>(), wideSquares: new Set<number>() };
  const see = (hill: Hill): void => {
    seen.squares.add(squareOf(hill, squareKm));
    seen.wideSquares.add(squareOf(hill, SPARSE.squareKm));
  };
  result.forEach((hill) => {
    const square = squareOf(hill, squareKm);
    hillsIn.set(square, (hillsIn.get(square) ?? 0) + 1);
    if (isChecked(hill)) see(hill);
  });

  return due.filter((hill) => {
    const square = squareOf(hill, squareKm);
    const isSeen =
      (hillsIn.get(square) ?? 0) < SPARSE.underHills
        ? seen.wideSquares.has(squareOf(hill, SPARSE.squareKm))
        : seen.squares.has(square);
    if (!isSeen) see(hill);
    return !isSeen;
  });
}
