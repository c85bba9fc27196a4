/** Pairs each hill with the nearest hills that have a newer forecast, in one pass of the catalogue. */

import { weakMapMemoize } from 'reselect';
import type { Hill } from '@/core/hills/hill';

const KM_PER_DEGREE = { north: 111, east: 64 };

/** Weather changes as much in this many metres of climb as in a kilometre across country. */
const CLIMB_M_PER_KM = 8;

/** In the same weather, a higher top is windier, colder and more often in cloud. */
export const POINTS_LOST_PER_M = 0.02;

/**
 * A Z-order curve keeps near places near each other in a list, so a sweep along it finds every
 * hill a neighbour. A curve has seams, so several are laid, each shifted.
 */
const CURVE_SHIFTS_KM = [0, 205, 410, 615, 819];
const CELL_KM = 2;
const CELLS_ACROSS = 1024;

/** Binary digits read as octal lie three bits apart, ready to be interleaved. */
const SPREAD_BITS = Array.from({ length: CELLS_ACROSS }, (_, cell) =>
  parseInt(cell.toString(2), 8),
);

export const eastKm = ({ lon }: Hill): number => (lon + 180) * KM_PER_DEGREE.east;
export const northKm = ({ lat }: Hill): number => (lat + 90) * KM_PER_DEGREE.north;

interface Site {
  index: number;
  x: number;
  y: number;
  z: number;
}

function alongCurve(sites: readonly Site[], shiftKm: number): Site[] {
  const bits = (km: number): number =>
    SPREAD_BITS[Math.floor((km + shiftKm) / CELL_KM) % CELLS_ACROSS] ?? 0;
  return sites
    .map((site) => ({ site, key: bits(site.y) * 4 + bits(site.x) * 2 + bits(site.z) }))
    .sort((a, b) => a.key - b.key)
    .map(({ site }) => site);
}

const curvesThrough = weakMapMemoize((hills: readonly Hill[]): Site[][] => {
  const sites = hills.map((hill, index) => ({
    index,
    x: eastKm(hill),
    y: northKm(hill),
    z: hill.heightM / CLIMB_M_PER_KM,
  }));
  return CURVE_SHIFTS_KM.flatMap((shiftKm) => {
    const curve = alongCurve(sites, shiftKm);
    return [curve, [...curve].reverse()];
  });
});

export interface Dated {
  hill: Hill;
  /** NaN leaves the hill out. */
  atMs: number;
}

/** `apartKm2` counts height as distance, and `acrossKm2` does not. */
type Meet<T> = (older: T, newer: T, apartKm2: number, acrossKm2: number) => void;

/**
 * Introduces each item to the nearest one, each way along each curve, that is newer by more than
 * `gapMs`. There is an item for each of `hills`, in the same order.
 */
export function meetNewerNeighbours<T extends Dated>(
  hills: readonly Hill[],
  items: readonly T[],
  gapMs: number,
  meet: Meet<T>,
): void {
  for (const curve of curvesThrough(hills)) {
    // The sites passed that no nearer one outdates, newest at the bottom.
    const passed: Site[] = [];
    const passedAtMs: number[] = [];
    let top = -1;
    for (let step = 0, count = curve.length; step < count; step++) {
      const site = curve[step] as Site;
      const item = items[site.index] as T;
      const { atMs } = item;
      if (atMs !== atMs) continue;
      while (top >= 0 && (passedAtMs[top] as number) <= atMs) top--;
      let found = top;
      while (found >= 0 && (passedAtMs[found] as number) <= atMs + gapMs) found--;
      if (found >= 0) {
        const other = passed[found] as Site;
        const dx = site.x - other.x;
        const dy = site.y - other.y;
        const dz = site.z - other.z;
        const acrossKm2 = dx * dx + dy * dy;
        meet(item, items[other.index] as T, acrossKm2 + dz * dz + 1, acrossKm2);
      }
      passed[++top] = site;
      passedAtMs[top] = atMs;
    }
  }
}
