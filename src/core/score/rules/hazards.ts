/** Dangers that a good score can hide. They come from whatever hours are known. */

import { exact } from '../arithmetic';
import { isWintry, snowLies } from './factors';
import { feelsLikeC } from './feels-like';
import {
  COLD_AND_WET,
  FRESH_SNOW_MM,
  GALE,
  HEAT_C,
  HEAVY_FALL_MM,
  SEVERE_CHILL_C,
  SPATE_RAIN_MM,
  STORM_FORCE_GUST_KMH,
  STRONG_WIND_KMH,
  THUNDER_CODES,
  WATCH,
  WHITEOUT,
  WINDOW,
  WINTER,
  WORSENING_GUST_KMH,
} from './limits';
import { fallsAsSnow } from './precipitation';
import type { SummitDay, SummitHour } from './summit';

/** Most serious first. */
export const HAZARD_KINDS = [
  'stormForceGale',
  'gale',
  'thunder',
  'whiteout',
  'strongWind',
  'severeChill',
  'heavySnow',
  'heavyRainOrSnow',
  'heavyRain',
  'galeOutsideWindow',
  'thunderOutsideWindow',
  'coldAndWet',
  'snowAndIce',
  'icyGround',
  'riversInSpate',
  'heat',
] as const;
export type HazardKind = (typeof HAZARD_KINDS)[number];

export const isOutsideWindow = (kind: HazardKind): boolean =>
  kind === 'galeOutsideWindow' || kind === 'thunderOutsideWindow';

export interface Hazard {
  kind: HazardKind;
  /** When, on the UK's clock. Empty for the state of the ground, which lasts all day. */
  hours: readonly number[];
}

type Spell =
  'gale' | 'storm' | 'thunder' | 'whiteout' | 'strongWind' | 'chill' | 'coldAndWet' | 'heat';

/**
 * The hours in which each condition holds. Gale and thunder are watched beyond the window. An
 * unknown value is NaN here, which meets no limit.
 */
function findSpells(day: SummitDay): Record<Spell, number[]> {
  const spells: Record<Spell, number[]> = {
    gale: [],
    storm: [],
    thunder: [],
    whiteout: [],
    strongWind: [],
    chill: [],
    coldAndWet: [],
    heat: [],
  };
  const strongWindKmh = day.technical ? STRONG_WIND_KMH.windIfTechnical : STRONG_WIND_KMH.wind;

  day.hours.forEach((summit) => {
    const { hour } = summit;
    const gustKmh = summit.gustKmh ?? NaN;
    const code = summit.weatherCode ?? NaN;
    if (gustKmh >= GALE.gustKmh) spells.gale.push(hour);
    if (code >= THUNDER_CODES.from && code <= THUNDER_CODES.to) spells.thunder.push(hour);
    if (hour < WINDOW.firstHour || hour > WINDOW.lastHour) return;

    const windKmh = summit.windKmh ?? NaN;
    const tempC = summit.tempC ?? NaN;
    const precipMm = summit.precipMm ?? NaN;
    const isBlind = summit.inCloud || (summit.visibilityM ?? NaN) < WHITEOUT.visibilityUnderM;
    const isSnowing = precipMm >= WHITEOUT.snowfallMm && fallsAsSnow(tempC);
    const isColdRain =
      precipMm >= COLD_AND_WET.rainMm && tempC <= COLD_AND_WET.upToC && !fallsAsSnow(tempC);
    // Only freezing air can chill so much, and the index is slow to work out.
    const feelC = tempC < WINTER.freezesBelowC ? feelsLikeC(tempC, summit.windKmh ?? 0) : tempC;

    if (gustKmh >= STORM_FORCE_GUST_KMH) spells.storm.push(hour);
    if (isBlind && (isSnowing || snowLies(summit.snowDepthM))) spells.whiteout.push(hour);
    if (gustKmh >= STRONG_WIND_KMH.gust || windKmh >= strongWindKmh) spells.strongWind.push(hour);
    if (feelC <= SEVERE_CHILL_C) spells.chill.push(hour);
    if (isColdRain && windKmh >= COLD_AND_WET.windKmh) spells.coldAndWet.push(hour);
    if (tempC >= HEAT_C) spells.heat.push(hour);
  });
  return spells;
}

function heavyFall(window: readonly SummitHour[]): Hazard | undefined {
  const totalMm = exact(window.reduce((total, hour) => total + (hour.precipMm ?? 0), 0));
  if (totalMm <= HEAVY_FALL_MM.overInAnHour) return undefined;
  const heavy =
    totalMm >= HEAVY_FALL_MM.inTheWindow
      ? window.filter((hour) => (hour.precipMm ?? 0) >= HEAVY_FALL_MM.steady)
      : window.filter((hour) => (hour.precipMm ?? 0) > HEAVY_FALL_MM.overInAnHour);
  if (heavy.length === 0) return undefined;

  const hours = heavy.map(({ hour }) => hour);
  if (heavy.every(({ tempC }) => fallsAsSnow(tempC))) return { kind: 'heavySnow', hours };
  const isAllRain = heavy.every(({ tempC }) => tempC !== null && !fallsAsSnow(tempC));
  return { kind: isAllRain ? 'heavyRain' : 'heavyRainOrSnow', hours };
}

function winterGround(day: SummitDay, window: readonly SummitHour[]): HazardKind | undefined {
  if (day.snow48hMm >= FRESH_SNOW_MM.hazard) return 'snowAndIce';
  if (!window.some((hour) => isWintry(hour, day.heightM))) return undefined;
  const hasSnow =
    day.snow48hMm >= FRESH_SNOW_MM.covering || window.some((hour) => snowLies(hour.snowDepthM));
  return hasSnow ? 'snowAndIce' : 'icyGround';
}

const insideWindow = (hours: readonly number[]): number[] =>
  hours.filter((hour) => hour >= WINDOW.firstHour && hour <= WINDOW.lastHour);

/** A morning or evening that only continues a spell in the window is no second hazard. */
const standsApart = (hour: number, spell: readonly number[]): boolean =>
  (hour < WINDOW.firstHour && !spell.includes(WINDOW.firstHour)) ||
  (hour > WINDOW.lastHour && !spell.includes(WINDOW.lastHour));

function galeOutsideWindow(
  day: SummitDay,
  window: readonly SummitHour[],
  gale: number[],
): number[] {
  if (gale.length === 0) return gale;
  const worseKmh = Math.max(...window.map(({ gustKmh }) => gustKmh ?? 0)) + WORSENING_GUST_KMH;
  const isWorse = (hour: number): boolean =>
    (day.hours[hour - WATCH.firstHour]?.gustKmh ?? 0) >= worseKmh;
  return gale.filter((hour) => standsApart(hour, gale) || isWorse(hour));
}

/** Most serious first. */
export function findHazards(day: SummitDay, window: readonly SummitHour[]): Hazard[] {
  const spells = findSpells(day);
  const gale = insideWindow(spells.gale);
  const heavy = heavyFall(window);
  const winter = winterGround(day, window);

  const hazards: Hazard[] = [];
  const raise = (kind: HazardKind, hours: number[], atLeast = 1): void => {
    if (hours.length >= atLeast) hazards.push({ kind, hours });
  };
  raise(spells.storm.length > 0 ? 'stormForceGale' : 'gale', gale);
  raise('thunder', insideWindow(spells.thunder));
  raise('whiteout', spells.whiteout, WHITEOUT.hours);
  // Beside a gale, a strong wind is news only if it lasts longer.
  raise('strongWind', spells.strongWind, gale.length + 1);
  raise('severeChill', spells.chill);
  if (heavy) hazards.push(heavy);
  raise('galeOutsideWindow', galeOutsideWindow(day, window, spells.gale));
  raise(
    'thunderOutsideWindow',
    spells.thunder.filter((hour) => standsApart(hour, spells.thunder)),
  );
  raise('coldAndWet', spells.coldAndWet, COLD_AND_WET.hours);
  if (winter) hazards.push({ kind: winter, hours: [] });
  if (day.rain48hMm >= SPATE_RAIN_MM) hazards.push({ kind: 'riversInSpate', hours: [] });
  raise('heat', spells.heat);
  return hazards;
}

export const hasGale = (hazards: readonly Hazard[]): boolean =>
  hazards.some(({ kind }) => kind === 'gale' || kind === 'stormForceGale');
