/** Dangers that a good score can hide. find-hazards.ts says when each one fires. */

/** Each kind, worst first, with its family: the kinds that are degrees or times of one weather. */
export const FAMILY_OF = {
  stormForceGale: 'wind',
  gale: 'wind',
  thunder: 'thunder',
  whiteout: 'whiteout',
  freezingRain: 'freezingRain',
  heavySnow: 'heavyFall',
  heavyRainOrSnow: 'heavyFall',
  heavyRain: 'heavyFall',
  galeOutsideWindow: 'wind',
  thunderOutsideWindow: 'thunder',
  whiteoutOutsideWindow: 'whiteout',
  freezingRainOutsideWindow: 'freezingRain',
  heavySnowOutsideWindow: 'heavyFall',
  heavyRainOrSnowOutsideWindow: 'heavyFall',
  heavyRainOutsideWindow: 'heavyFall',
  strongWind: 'wind',
  severeChill: 'severeChill',
  coldAndWet: 'coldAndWet',
  wetRock: 'wetRock',
  driftingSnow: 'driftingSnow',
  riversInSpate: 'riversInSpate',
  heat: 'heat',
  snowAndIce: 'frozenGround',
  icyGround: 'frozenGround',
  thaw: 'thaw',
} as const;

export type HazardKind = keyof typeof FAMILY_OF;
export type HazardFamily = (typeof FAMILY_OF)[HazardKind];

/** Worst first. */
export const HAZARD_KINDS = Object.keys(FAMILY_OF) as [HazardKind, ...HazardKind[]];

export interface Hazard {
  kind: HazardKind;
  /**
   * The hours' stamps on the UK's clock: all in the window, or all outside it. Empty for the state
   * of the ground, which lasts all day.
   */
  hours: readonly number[];
}

const RANK_OF = Object.fromEntries(HAZARD_KINDS.map((kind, rank) => [kind, rank])) as Record<
  HazardKind,
  number
>;

export const worseFirst = (a: Hazard, b: Hazard): number => RANK_OF[a.kind] - RANK_OF[b.kind];

/** A gale and the strong wind before it are one hazard to a walker. Give them worst first. */
export const worstOfEachFamily = (hazards: readonly Hazard[]): Hazard[] =>
  hazards.filter(
    ({ kind }, index) =>
      hazards.findIndex((other) => FAMILY_OF[other.kind] === FAMILY_OF[kind]) === index,
  );

export const isOutsideWindow = (kind: HazardKind): boolean => kind.endsWith('OutsideWindow');

export const hasGale = (hazards: readonly Hazard[]): boolean =>
  hazards.some(({ kind }) => kind === 'gale' || kind === 'stormForceGale');
