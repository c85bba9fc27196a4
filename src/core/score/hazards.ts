/** Dangers that a good score can hide. They come from whatever hours are known. */

import { exact } from './arithmetic';
import { isWintry, snowLies } from './factors';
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
  WHITEOUT,
  WINDOW,
} from './rules';
import { fallsAsSnow, type SummitDay, type SummitHour } from './summit';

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

export interface Hazard {
  kind: HazardKind;
  /** When, on the UK's clock. Empty for the state of the ground, which lasts all day. */
  hours: readonly number[];
}

type HourTest = (hour: SummitHour) => boolean;

// An unknown value stands in as one that raises nothing; the day is then partial or has no score.

const isGale: HourTest = ({ gustKmh }) => (gustKmh ?? 0) >= GALE.gustKmh;

const isStormForce: HourTest = ({ gustKmh }) => (gustKmh ?? 0) >= STORM_FORCE_GUST_KMH;

const isThunder: HourTest = ({ weatherCode }) =>
  weatherCode !== null && weatherCode >= THUNDER_CODES.from && weatherCode <= THUNDER_CODES.to;

const isWhiteout: HourTest = (hour) =>
  (hour.inCloud || (hour.visibilityM ?? Infinity) < WHITEOUT.visibilityUnderM) &&
  (snowLies(hour.snowDepthM) ||
    ((hour.precipMm ?? 0) >= WHITEOUT.snowfallMm && fallsAsSnow(hour.tempC)));

const isSevereChill: HourTest = (hour) => (hour.feelsLikeC ?? hour.tempC ?? 0) <= SEVERE_CHILL_C;

const isColdAndWet: HourTest = ({ precipMm, tempC, windKmh }) =>
  (precipMm ?? 0) >= COLD_AND_WET.rainMm &&
  (tempC ?? Infinity) <= COLD_AND_WET.upToC &&
  !fallsAsSnow(tempC) &&
  (windKmh ?? 0) >= COLD_AND_WET.windKmh;

const isHot: HourTest = ({ tempC }) => (tempC ?? 0) >= HEAT_C;

function heavyHours(window: readonly SummitHour[]): SummitHour[] {
  const totalMm = exact(window.reduce((total, { precipMm }) => total + (precipMm ?? 0), 0));
  return totalMm >= HEAVY_FALL_MM.inTheWindow
    ? window.filter(({ precipMm }) => (precipMm ?? 0) >= HEAVY_FALL_MM.steady)
    : window.filter(({ precipMm }) => (precipMm ?? 0) > HEAVY_FALL_MM.overInAnHour);
}

function heavyKind(hours: readonly SummitHour[]): HazardKind {
  if (hours.every(({ tempC }) => fallsAsSnow(tempC))) return 'heavySnow';
  const allRain = hours.every(({ tempC }) => tempC !== null && !fallsAsSnow(tempC));
  return allRain ? 'heavyRain' : 'heavyRainOrSnow';
}

/** Leaves out a morning or evening that only continues a spell in the window, which has its own hazard. */
function outsideWindow(spell: readonly SummitHour[]): SummitHour[] {
  const atStart = spell.some(({ hour }) => hour === WINDOW.firstHour);
  const atEnd = spell.some(({ hour }) => hour === WINDOW.lastHour);
  return spell.filter(
    ({ hour }) => (hour < WINDOW.firstHour && !atStart) || (hour > WINDOW.lastHour && !atEnd),
  );
}

function winterKind(day: SummitDay, window: readonly SummitHour[]): HazardKind | null {
  if (day.snow48hMm >= FRESH_SNOW_MM.hazard) return 'snowAndIce';
  if (!window.some((hour) => isWintry(hour, day.heightM))) return null;
  const hasSnow =
    day.snow48hMm >= FRESH_SNOW_MM.covering || window.some((hour) => snowLies(hour.snowDepthM));
  return hasSnow ? 'snowAndIce' : 'icyGround';
}

const inWindow: HourTest = ({ hour }) => hour >= WINDOW.firstHour && hour <= WINDOW.lastHour;

/** Most serious first. */
export function findHazards(day: SummitDay, window: readonly SummitHour[]): Hazard[] {
  const hazards: Hazard[] = [];
  const raise = (kind: HazardKind, hours: readonly SummitHour[], atLeast = 1): void => {
    if (hours.length >= atLeast) hazards.push({ kind, hours: hours.map(({ hour }) => hour) });
  };

  const gales = day.hours.filter(isGale);
  const thunder = day.hours.filter(isThunder);
  const windowGales = gales.filter(inWindow);
  const windLimitKmh = day.technical ? STRONG_WIND_KMH.windIfTechnical : STRONG_WIND_KMH.wind;
  const strongWinds = window.filter(
    ({ gustKmh, windKmh }) =>
      (gustKmh ?? 0) >= STRONG_WIND_KMH.gust || (windKmh ?? 0) >= windLimitKmh,
  );
  const heavy = heavyHours(window);
  const winter = winterKind(day, window);

  raise(windowGales.some(isStormForce) ? 'stormForceGale' : 'gale', windowGales);
  raise('thunder', thunder.filter(inWindow));
  raise('whiteout', window.filter(isWhiteout), WHITEOUT.hours);
  // Beside a gale, it is news only if it lasts longer.
  raise('strongWind', strongWinds, windowGales.length + 1);
  raise('severeChill', window.filter(isSevereChill));
  raise(heavyKind(heavy), heavy);
  raise('galeOutsideWindow', outsideWindow(gales));
  raise('thunderOutsideWindow', outsideWindow(thunder));
  raise('coldAndWet', window.filter(isColdAndWet), COLD_AND_WET.hours);
  if (winter) hazards.push({ kind: winter, hours: [] });
  if (day.rain48hMm >= SPATE_RAIN_MM) hazards.push({ kind: 'riversInSpate', hours: [] });
  raise('heat', window.filter(isHot));
  return hazards;
}

export const hasGale = (hazards: readonly Hazard[]): boolean =>
  hazards.some(({ kind }) => kind === 'gale' || kind === 'stormForceGale');
