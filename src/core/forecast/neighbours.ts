/**
 * Averages what is known at some hills into an estimate at any hill. Each known hill is shared
 * among the four nearest points of three grids, so the cost does not grow with how many are known.
 */

import { weakMapMemoize } from 'reselect';
import type { Hill } from '@/core/hills/hill';

const KM_PER_DEGREE = { north: 111, east: 64 };

export const eastKm = ({ lon }: Hill): number => (lon + 180) * KM_PER_DEGREE.east;
export const northKm = ({ lat }: Hill): number => (lat + 90) * KM_PER_DEGREE.north;

/**
 * A region, a range and a hillside. Each grid corrects the estimate before it, which counts for
 * `inertia` hills, so one odd forecast moves little but its own hillside.
 */
const GRIDS = [
  { spacingKm: 65, inertia: 0.22 },
  { spacingKm: 22, inertia: 1 },
  { spacingKm: 8, inertia: 0.4 },
];
const INERTIAS = GRIDS.map(({ inertia }) => inertia);
const CORNERS = 4;
const POINTS_A_HILL = GRIDS.length * CORNERS;
const MOST_ROWS = 10_000;

/** For each hill in turn, the grid points around it and its share of each. */
const pointsAround = weakMapMemoize((catalogue: readonly Hill[]) => {
  const pointByKey = new Map<number, number>();
  const points: number[] = [];
  const shares: number[] = [];
  for (const hill of catalogue) {
    GRIDS.forEach(({ spacingKm }, grid) => {
      const x = eastKm(hill) / spacingKm;
      const y = northKm(hill) / spacingKm;
      for (let corner = 0; corner < CORNERS; corner++) {
        const column = Math.floor(x) + (corner & 1);
        const row = Math.floor(y) + (corner >> 1);
        const key = (column * MOST_ROWS + row) * GRIDS.length + grid;
        const point = pointByKey.get(key) ?? pointByKey.size;
        pointByKey.set(key, point);
        points.push(point);
        shares.push((1 - Math.abs(x - column)) * (1 - Math.abs(y - row)));
      }
    });
  }
  return { points, shares, pointCount: pointByKey.size };
});

/** Two figures that are averaged alike, since a second pass would cost as much again. */
interface Pair {
  first: number;
  second: number;
}

/** A hill is given by its index in the catalogue. */
interface Neighbourhood {
  add(hillIndex: number, known: Pair, weight?: number): void;
  /** What the hills added say of this one. Where none is near, it is `otherwise`. */
  around(hillIndex: number, otherwise: Pair): Pair;
}

export function createNeighbourhood(catalogue: readonly Hill[]): Neighbourhood {
  const { points, shares, pointCount } = pointsAround(catalogue);
  const sums = new Array<(Pair & { weight: number }) | undefined>(pointCount);

  return {
    add(hillIndex, { first, second }, weight = 1) {
      for (let at = hillIndex * POINTS_A_HILL, end = at + POINTS_A_HILL; at < end; at++) {
        const sum = (sums[points[at] ?? 0] ??= { first: 0, second: 0, weight: 0 });
        const share = weight * (shares[at] ?? 0);
        sum.first += share * first;
        sum.second += share * second;
        sum.weight += share;
      }
    },

    around(hillIndex, { first, second }) {
      for (let grid = 0, at = hillIndex * POINTS_A_HILL; grid < GRIDS.length; grid++) {
        let weight = INERTIAS[grid] ?? 0;
        first *= weight;
        second *= weight;
        for (const end = at + CORNERS; at < end; at++) {
          const sum = sums[points[at] ?? 0];
          if (!sum) continue;
          const share = shares[at] ?? 0;
          first += share * sum.first;
          second += share * sum.second;
          weight += share * sum.weight;
        }
        first /= weight;
        second /= weight;
      }
      return { first, second };
    },
  };
}
