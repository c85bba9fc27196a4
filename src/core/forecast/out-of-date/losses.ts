/** Two estimates of what a visit's scores have lost since. */

import type { Hill } from '@/core/hills/hill';
import { MAX_AGE_MS } from '../freshness';
import { createNeighbourhood } from '../neighbours';
import { BEST_SCORE } from '../ranking';
import type { Scored, Visit } from './visits';

/** Hills differ even in unchanged weather, so a gap between two counts for only this share. */
const SHARE_OF_GAP = 0.6;

/** Cloud or a gale on higher tops says little of a lower one, which is allowed this much. */
const ALLOWED_POINTS_PER_M = 0.04;

/** Far from any newer forecast the country's fall applies, as if this many more hills had held. */
const HILLS_PRESUMED_STEADY = 15;

/** The points that an old score has probably lost. */
type Loss = (old: Scored) => number;
const NO_LOSS: Loss = () => 0;

/** By how far the witnesses near it have fallen. */
export function lossFromFalls(catalogue: readonly Hill[], { witnesses }: Visit): Loss {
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
export function createGaps(
  catalogue: readonly Hill[],
  scored: readonly Scored[],
): (visit: Visit) => Loss {
  const neighbourhood = createNeighbourhood(catalogue);
  const levelOf = ({ merit, hill }: Scored) => ({ first: merit, second: hill.heightM });
  const weigh = (newer: Scored, weight: 1 | -1): void =>
    neighbourhood.add(newer.hillIndex, levelOf(newer), weight);
  let leftOut: Visit['witnesses'] = new Map();
  let newerCount = 0;

  return ({ atMs, witnesses }) => {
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
