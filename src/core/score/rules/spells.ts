/** The hours in which each hazardous condition holds. */

import { exact } from '../arithmetic';
import { feelsLikeC } from './feels-like';
import { EVENING, hoursFrom, type HourSet, listHours, MORNING, SCORED } from './hour-set';
import {
  COLD_AND_WET,
  DRIFTING_SNOW,
  GALE,
  HEAT_C,
  HEAVY_FALL_MM,
  SEVERE_CHILL_C,
  STORM_FORCE_GUST_KMH,
  STRONG_WIND_KMH,
  THAW,
  WATCH,
  WET_ROCK,
  WHITEOUT,
  WINDOW,
  WINTER,
} from './limits';
import type { SummitDay, SummitHour } from './summit';

type WatchedSpell = 'gale' | 'thunder' | 'whiteout' | 'freezingRain';
type FallSpell = 'snow' | 'rain' | 'steadyFall' | 'downpour';
type WindSpell = 'storm' | 'strongWind' | 'driftingWind' | 'chill';
type OtherSpell = 'coldAndWet' | 'wetRock' | 'melting' | 'heat';

export interface Spells extends Record<WatchedSpell | FallSpell | WindSpell | OtherSpell, HourSet> {
  /** All that falls from 06:00 to 21:00. */
  watchedMm: number;
}

// With no JIT, looking these up in every hour would be much of a batch's time.
const UNKNOWN = NaN;
const { gustKmh: galeKmh } = GALE;
const { gust: strongGustKmh } = STRONG_WIND_KMH;
const { steady: steadyMm, overInAnHour: downpourOverMm } = HEAVY_FALL_MM;
const { windKmh: driftingKmh } = DRIFTING_SNOW;
const { firstHour: firstWatched } = WATCH;
const { snowLiesOverM, freezesBelowC } = WINTER;

/** An unknown value is NaN here, which meets no limit. */
export function findSpells(day: SummitDay): Spells {
  // Watched from 06:00 to 21:00.
  // prettier-ignore
  let gale = 0, thunder = 0, whiteout = 0, freezingRain = 0, snow = 0, rain = 0, steadyFall = 0, downpour = 0;
  // Only in the scored hours.
  // prettier-ignore
  let storm = 0, strongWind = 0, chill = 0, coldAndWet = 0, wetRock = 0, driftingWind = 0, melting = 0, heat = 0;
  let watchedMm = 0;
  const strongWindKmh = day.technical ? STRONG_WIND_KMH.windIfTechnical : STRONG_WIND_KMH.wind;

  for (let index = 0; index < day.hours.length; index++) {
    const summit = day.hours[index] as SummitHour;
    const hour = 1 << summit.hour;
    const { fallsAs, thunder: chance } = summit;
    const gustKmh = summit.gustKmh ?? UNKNOWN;
    const precipMm = summit.precipMm ?? UNKNOWN;
    const isOnSnow = (summit.snowDepthM ?? UNKNOWN) > snowLiesOverM;

    if (gustKmh >= galeKmh) gale |= hour;
    if (chance === 'possible' || chance === 'likely') thunder |= hour;
    if (fallsAs === 'freezingRain') freezingRain |= hour;
    if (precipMm > 0) {
      watchedMm += precipMm;
      if (fallsAs === 'snow') snow |= hour;
      else if (fallsAs !== null) rain |= hour;
      if (precipMm >= steadyMm) steadyFall |= hour;
      if (precipMm > downpourOverMm) downpour |= hour;
    }
    if (isOnSnow || (snow & hour && precipMm >= WHITEOUT.snowfallMm)) {
      const isBlind = summit.inCloud || (summit.visibilityM ?? UNKNOWN) < WHITEOUT.visibilityUnderM;
      if (isBlind) whiteout |= hour;
    }
    if (!(hour & SCORED)) continue;

    const windKmh = summit.windKmh ?? UNKNOWN;
    const tempC = summit.tempC ?? UNKNOWN;
    if (gustKmh >= STORM_FORCE_GUST_KMH) storm |= hour;
    if (gustKmh >= strongGustKmh || windKmh >= strongWindKmh) strongWind |= hour;
    if (rain & hour) {
      if (precipMm >= WET_ROCK.rainMm) wetRock |= hour;
      const isRaw = tempC <= COLD_AND_WET.upToC && windKmh >= COLD_AND_WET.windKmh;
      if (isRaw && precipMm >= COLD_AND_WET.rainMm) coldAndWet |= hour;
    }
    if (isOnSnow && tempC > THAW.overC) melting |= hour;
    if (windKmh >= driftingKmh && tempC <= DRIFTING_SNOW.upToC) driftingWind |= hour;
    // Only freezing air can chill so much, and the index is slow to work out.
    if (tempC < freezesBelowC && feelsLikeC(tempC, windKmh || 0) <= SEVERE_CHILL_C) chill |= hour;
    if (tempC >= HEAT_C) heat |= hour;
  }
  // prettier-ignore
  return {
    gale, thunder, whiteout, freezingRain, snow, rain, steadyFall, downpour,
    storm, strongWind, chill, coldAndWet, wetRock, driftingWind, melting, heat, watchedMm,
  };
}

const fallMm = (hours: readonly SummitHour[], set: HourSet): number =>
  exact(
    listHours(set).reduce((total, hour) => total + (hours[hour - firstWatched]?.precipMm ?? 0), 0),
  );

const WINDOW_SPAN = WINDOW.lastHour - WINDOW.firstHour;
const FIRST_NINE_HOURS = hoursFrom(WATCH.firstHour, WATCH.firstHour + WINDOW_SPAN);
const LAST_NINE_HOURS = hoursFrom(WATCH.lastHour - WINDOW_SPAN, WATCH.lastHour);

/** Each downpour, and the steady hours of a long fall. */
export function heavyFallHours({ hours }: SummitDay, spells: Spells): HourSet {
  const { steadyFall, downpour } = spells;
  if (exact(spells.watchedMm) < HEAVY_FALL_MM.inNineHours) return downpour;
  const ifLong = (part: HourSet, counted: HourSet): HourSet =>
    steadyFall & part && fallMm(hours, counted) >= HEAVY_FALL_MM.inNineHours
      ? steadyFall & part
      : 0;
  const scored = ifLong(SCORED, SCORED) | (downpour & SCORED);
  // A fall across the window's edge can be heavy in neither part, but none is counted twice.
  const morning = ifLong(MORNING, scored ? MORNING : FIRST_NINE_HOURS);
  const evening = ifLong(EVENING, scored ? EVENING : LAST_NINE_HOURS);
  return downpour | morning | scored | evening;
}

/** The scored hours of drifting wind, from when there is enough fresh snow for it to move. */
export function driftingHours(day: SummitDay, { driftingWind, snow }: Spells): HourSet {
  if (!driftingWind || day.snow48hMm < DRIFTING_SNOW.snow48hMm) return 0;
  const spareMm = exact(day.snow48hMm - DRIFTING_SNOW.snow48hMm);
  let first: number = WINDOW.firstHour;
  while (fallMm(day.hours, snow & hoursFrom(first + 1, WINDOW.lastHour)) > spareMm) first++;
  return driftingWind & hoursFrom(first, WINDOW.lastHour);
}
