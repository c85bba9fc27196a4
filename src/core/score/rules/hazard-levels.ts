import type { Hazard, HazardKind } from './hazards';

/** Worst first. A serious day is no pick, a caution is flagged, and the ground is only mentioned. */
export const HAZARD_LEVELS = ['serious', 'caution', 'underfoot'] as const;
export type HazardLevel = (typeof HAZARD_LEVELS)[number];

export const LEVEL_OF: Record<HazardKind, HazardLevel> = {
  stormForceGale: 'serious',
  gale: 'serious',
  thunder: 'serious',
  whiteout: 'serious',
  freezingRain: 'serious',
  heavySnow: 'serious',
  heavyRainOrSnow: 'serious',
  heavyRain: 'serious',
  galeOutsideWindow: 'caution',
  thunderOutsideWindow: 'caution',
  whiteoutOutsideWindow: 'caution',
  freezingRainOutsideWindow: 'caution',
  heavySnowOutsideWindow: 'caution',
  heavyRainOrSnowOutsideWindow: 'caution',
  heavyRainOutsideWindow: 'caution',
  strongWind: 'caution',
  severeChill: 'caution',
  coldAndWet: 'caution',
  wetRock: 'caution',
  driftingSnow: 'caution',
  riversInSpate: 'caution',
  heat: 'caution',
  snowAndIce: 'underfoot',
  icyGround: 'underfoot',
  thaw: 'underfoot',
};

export const isSerious = ({ kind }: Hazard): boolean => LEVEL_OF[kind] === 'serious';

export const worstLevel = (levels: readonly (HazardLevel | null)[]): HazardLevel | null =>
  HAZARD_LEVELS.find((level) => levels.includes(level)) ?? null;
