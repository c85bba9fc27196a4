/** Guesses which unfetched hills will score best. A guess orders the queue, and is never shown. */

import type { Hill } from '@/core/hills/hill';

const KM_PER_DEGREE = { north: 111, east: 64 };

/** Weather changes as much in this many metres of climb as in a kilometre across country. */
const CLIMB_M_PER_KM = 8;

/** In the same weather, a higher top is windier, colder and more often in cloud. */
const POINTS_LOST_PER_M = 0.02;

/** Points added to a guess for each unit of doubt, the root of the km to the nearest known hill. */
const BONUS_FOR_DOUBT = 1.5;

/**
 * Neighbours are found along Z-order curves, which keep near places near each other in a list, so
 * one sweep gives every hill its own. A curve has seams, so several are laid, each shifted.
 */
const CURVE_SHIFTS_KM = [0, 205, 410, 615, 819];
const CELL_KM = 2;
const CELLS_ACROSS = 1024;

/** Binary digits read as octal lie three bits apart, ready to be interleaved. */
const SPREAD_BITS = Array.from({ length: CELLS_ACROSS }, (_, cell) =>
  parseInt(cell.toString(2), 8),
);

/** Its multiples fill the unit interval evenly, however few of them are taken. */
const GOLDEN_RATIO = (1 + Math.sqrt(5)) / 2;

interface Site {
  hill: Hill;
  x: number;
  y: number;
  z: number;
  score: number | null;
  /** What the known hills beside it have said, in the current sweep. */
  weightedScores: number;
  weights: number;
  nearestKm2: number;
}

function siteOf(hill: Hill): Site {
  return {
    hill,
    x: (hill.lon + 180) * KM_PER_DEGREE.east,
    y: (hill.lat + 90) * KM_PER_DEGREE.north,
    z: hill.heightM / CLIMB_M_PER_KM,
    score: null,
    weightedScores: 0,
    weights: 0,
    nearestKm2: Infinity,
  };
}

function alongCurve(sites: readonly Site[], shiftKm: number): Site[] {
  const bits = (km: number): number =>
    SPREAD_BITS[Math.floor((km + shiftKm) / CELL_KM) % CELLS_ACROSS] ?? 0;
  return sites
    .map((site) => ({ site, key: bits(site.y) * 4 + bits(site.x) * 2 + bits(site.z) }))
    .sort((a, b) => a.key - b.key)
    .map(({ site }) => site);
}

/** Each unknown hill hears from the last known one before it. */
function sweep(curve: readonly Site[]): void {
  let known: Site | undefined;
  for (const site of curve) {
    if (site.score !== null) known = site;
    else if (known) {
      const dx = site.x - known.x;
      const dy = site.y - known.y;
      const dz = site.z - known.z;
      const km2 = dx * dx + dy * dy + dz * dz + 1;
      const guess = (known.score ?? 0) - POINTS_LOST_PER_M * CLIMB_M_PER_KM * dz;
      site.weightedScores += guess / km2;
      site.weights += 1 / km2;
      if (km2 < site.nearestKm2) site.nearestKm2 = km2;
    }
  }
}

const promiseOf = ({ weightedScores, weights, nearestKm2 }: Site): number =>
  weights === 0 ? 0 : weightedScores / weights + BONUS_FOR_DOUBT * nearestKm2 ** 0.25;

export interface Guesser {
  /** In an order whose every beginning is spread over place and height. */
  spreadOut(hills: readonly Hill[]): Hill[];
  /** The most promising first, going by the hills that have a score. */
  likeliestFirst(hills: readonly Hill[], scoreOf: (hill: Hill) => number | null): Hill[];
}

export function createGuesser(catalogue: readonly Hill[]): Guesser {
  const sites = catalogue.map(siteOf);
  const curves = CURVE_SHIFTS_KM.map((shiftKm) => alongCurve(sites, shiftKm));
  const bothWays = curves.flatMap((curve) => [curve, [...curve].reverse()]);

  function highestFirst(hills: readonly Hill[], keyOf: (site: Site, place: number) => number) {
    const wanted = new Set(hills);
    return (curves[0] ?? [])
      .filter(({ hill }) => wanted.has(hill))
      .map((site, place) => ({ hill: site.hill, key: keyOf(site, place) }))
      .sort((a, b) => b.key - a.key)
      .map(({ hill }) => hill);
  }

  return {
    spreadOut: (hills) => highestFirst(hills, (_, place) => (place * GOLDEN_RATIO) % 1),

    likeliestFirst(hills, scoreOf) {
      for (const site of sites) {
        site.score = scoreOf(site.hill);
        site.weightedScores = site.weights = 0;
        site.nearestKm2 = Infinity;
      }
      bothWays.forEach(sweep);
      return highestFirst(hills, promiseOf);
    },
  };
}
