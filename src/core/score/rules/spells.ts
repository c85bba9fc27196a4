/** The hours, from 06:00 to 21:00, in which each hazardous condition holds. */

import { exact } from '../arithmetic';
import { snowLies } from './factors';
import { feelsLikeC } from './feels-like';
import { EVENING, hoursFrom, type HourSet, MORNING, SCORED } from './hour-set';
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

const noSpells = () => ({
  storm: 0,
  gale: 0,
  strongWind: 0,
  thunder: 0,
  whiteout: 0,
  freezingRain: 0,
  snow: 0,
  rain: 0,
  steadyFall: 0,
  downpour: 0,
  chill: 0,
  coldAndWet: 0,
  wetRock: 0,
  driftingWind: 0,
  meltingSnow: 0,
  heat: 0,
});

export type Spells = Record<keyof ReturnType<typeof noSpells>, HourSet>;

/** An unknown value is NaN here, which meets no limit. */
export function findSpells(day: SummitDay): Spells {
  const spells = noSpells();
  const strongWindKmh = day.technical ? STRONG_WIND_KMH.windIfTechnical : STRONG_WIND_KMH.wind;

  day.hours.forEach((summit) => {
    const hour = 1 << summit.hour;
    const { fallsAs, thunder } = summit;
    const gustKmh = summit.gustKmh ?? NaN;
    const windKmh = summit.windKmh ?? NaN;
    const tempC = summit.tempC ?? NaN;
    const precipMm = summit.precipMm ?? NaN;
    const isOnSnow = snowLies(summit.snowDepthM);

    if (gustKmh >= STRONG_WIND_KMH.gust || windKmh >= strongWindKmh) {
      spells.strongWind |= hour;
      if (gustKmh >= GALE.gustKmh) spells.gale |= hour;
      if (gustKmh >= STORM_FORCE_GUST_KMH) spells.storm |= hour;
    }
    if (thunder === 'possible' || thunder === 'likely') spells.thunder |= hour;
    if (fallsAs === 'freezingRain') spells.freezingRain |= hour;

    if (precipMm > 0) {
      if (precipMm >= HEAVY_FALL_MM.steady) spells.steadyFall |= hour;
      if (precipMm > HEAVY_FALL_MM.overInAnHour) spells.downpour |= hour;
      if (fallsAs === 'snow') spells.snow |= hour;
      else if (fallsAs !== null) {
        spells.rain |= hour;
        if (precipMm >= WET_ROCK.rainMm) spells.wetRock |= hour;
        const isRaw = tempC <= COLD_AND_WET.upToC && windKmh >= COLD_AND_WET.windKmh;
        if (isRaw && precipMm >= COLD_AND_WET.rainMm) spells.coldAndWet |= hour;
      }
    }

    if (isOnSnow || (fallsAs === 'snow' && precipMm >= WHITEOUT.snowfallMm)) {
      const isBlind = summit.inCloud || (summit.visibilityM ?? NaN) < WHITEOUT.visibilityUnderM;
      if (isBlind) spells.whiteout |= hour;
    }
    if (isOnSnow && tempC > THAW.overC) spells.meltingSnow |= hour;
    if (tempC <= DRIFTING_SNOW.upToC && windKmh >= DRIFTING_SNOW.windKmh) {
      spells.driftingWind |= hour;
    }
    // Only freezing air can chill so much, and the index is slow to work out.
    if (tempC < WINTER.freezesBelowC && feelsLikeC(tempC, summit.windKmh ?? 0) <= SEVERE_CHILL_C) {
      spells.chill |= hour;
    }
    if (tempC >= HEAT_C) spells.heat |= hour;
  });
  return spells;
}

const fallMm = (hours: readonly SummitHour[], set: HourSet): number =>
  exact(
    hours.reduce(
      (total, { hour, precipMm }) => total + (set & (1 << hour) ? (precipMm ?? 0) : 0),
      0,
    ),
  );

const WINDOW_SPAN = WINDOW.lastHour - WINDOW.firstHour;
const FIRST_NINE_HOURS = hoursFrom(WATCH.firstHour, WATCH.firstHour + WINDOW_SPAN);
const LAST_NINE_HOURS = hoursFrom(WATCH.lastHour - WINDOW_SPAN, WATCH.lastHour);

/** Each downpour, and the steady hours of a long fall. */
export function heavyFallHours({ hours }: SummitDay, { steadyFall, downpour }: Spells): HourSet {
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
  if (!(driftingWind & SCORED) || day.snow48hMm < DRIFTING_SNOW.snow48hMm) return 0;
  const spareMm = exact(day.snow48hMm - DRIFTING_SNOW.snow48hMm);
  let first: number = WINDOW.firstHour;
  while (fallMm(day.hours, snow & hoursFrom(first + 1, WINDOW.lastHour)) > spareMm) first++;
  return driftingWind & hoursFrom(first, WINDOW.lastHour);
}
