/**
 * The figures that sentences and charts are made from. They are rounded here, once, so that the
 * cache can hold them exactly. Scores and hazards are decided before this rounding.
 */

import { clamp, exact, SLACK } from '../arithmetic';
import { FEELS_LIKE, LAPSE_C_PER_M, VISIBILITY_M, WHITEOUT } from './limits';
import type { FallKind } from './precipitation';
import type { SummitDay, SummitHour, ThunderChance } from './summit';

/** By grade: unknown, then the Met Office's classes of under 1 km, 4 km and 10 km, and better. */
export const VISIBILITIES = [null, 'veryPoor', 'poor', 'moderate', 'good'] as const;
const POOR_VISIBILITY_UNDER_M = 4000;

/** By grade. Cloud on the summit is only "possible" when its base is an estimate. */
export const SUMMIT_CLOUDS = [null, 'none', 'possible', 'likely'] as const;

/** By grade: unknown, then clockwise from north. */
export const COMPASS_POINTS = [null, 'N', 'NE', 'E', 'SE', 'S', 'SW', 'W', 'NW'] as const;
export type CompassPoint = NonNullable<(typeof COMPASS_POINTS)[number]>;

/** Each is far beyond any UK record, or beyond what matters on a hill. */
const MOST_AMOUNT = 800;
const MOST_SNOW_CM = 5000;
const MOST_VISIBILITY_M = 50_000;
export const MOST_HEIGHT_M = 20_000;

/** Null is unknown. */
export interface HourReading {
  hour: number;
  /** In an hour with a gap, a speed is given only if it is hazardous, and may be too low. */
  windKmh: number | null;
  gustKmh: number | null;
  windFrom: CompassPoint | null;
  tempC: number | null;
  /** For the hour that ends at this one. */
  precipMm: number | null;
  fallsAs: FallKind | null;
  thunder: ThunderChance | null;
  cloud: (typeof SUMMIT_CLOUDS)[number];
  visibility: (typeof VISIBILITIES)[number];
}

/** Over the known hours of the window. Null when there are none. */
export interface DayReadings {
  lowestVisibilityM: number | null;
  meanCloudCoverPct: number | null;
  /** The lowest base, negative when it is below the summit. Also null when there is no base. */
  cloudAboveSummitM: number | null;
  /** The lowest level, negative when it is below the summit. */
  freezingAboveSummitM: number | null;
  /** That level was worked out from the temperature. */
  freezingEstimated: boolean;
  deepestSnowCm: number | null;
  /** The highest of the window's 48-hour totals, and null unless all are known. */
  wettest48hMm: number | null;
  rain48hMm: number;
  snow48hMm: number;
}

// Where a value cannot be negative, a bitwise operator rounds it down without a call.
const { ceil, floor } = Math;
const MOST_TENTHS = MOST_AMOUNT * 10;
const { toC: warmestComfortC } = FEELS_LIKE;

/** A speed in whole tenths, rounded down so that it never reaches a limit which the wind did not. */
export const speedTenths = (kmh: number | null): number | null =>
  kmh && (kmh < MOST_AMOUNT ? (kmh * 10 + SLACK) | 0 : MOST_TENTHS);

/** A fall in whole tenths, so that a trace is never dry. */
export const tenthsUp = (amount: number | null): number | null =>
  amount && (amount < MOST_AMOUNT ? ceil(amount * 10 - SLACK) : MOST_TENTHS);

/** In whole tenths, away from comfort. */
export const tempTenths = (tempC: number | null): number | null =>
  tempC && (tempC > warmestComfortC ? ceil(tempC * 10 - SLACK) : floor(tempC * 10 + SLACK));

/** Adding zero turns −0 into 0. */
const fromTenths = (tenths: number | null): number | null =>
  tenths === null ? null : tenths / 10 + 0;

export function visibilityGrade({ visibilityM }: SummitHour): 0 | 1 | 2 | 3 | 4 {
  if (visibilityM === null) return 0;
  if (visibilityM < WHITEOUT.visibilityUnderM) return 1;
  if (visibilityM < POOR_VISIBILITY_UNDER_M) return 2;
  return visibilityM < VISIBILITY_M.best ? 3 : 4;
}

export function cloudGrade(hour: SummitHour): 0 | 1 | 2 | 3 {
  if (hour.inCloud) return hour.cloudEstimated ? 2 : 3;
  return hour.inCloud === null ? 0 : 1;
}

export const compassGrade = (fromDeg: number | null): number =>
  fromDeg === null ? 0 : (((fromDeg + 22.5) / 45) & 7) + 1;

export const readHour = (summit: SummitHour): HourReading => ({
  hour: summit.hour,
  windKmh: fromTenths(speedTenths(summit.windKmh)),
  gustKmh: fromTenths(speedTenths(summit.gustKmh)),
  windFrom: COMPASS_POINTS[compassGrade(summit.windFromDeg)] ?? null,
  tempC: fromTenths(tempTenths(summit.tempC)),
  precipMm: fromTenths(tenthsUp(summit.precipMm)),
  fallsAs: summit.fallsAs,
  thunder: summit.thunder,
  cloud: SUMMIT_CLOUDS[cloudGrade(summit)],
  visibility: VISIBILITIES[visibilityGrade(summit)],
});

const areKnown = (values: readonly (number | null)[]): values is number[] => !values.includes(null);

function downToTens(metres: number, limitM: number): number | null {
  return Number.isFinite(metres) ? floor(exact(clamp(metres, -limitM, limitM)) / 10) * 10 : null;
}

export function readDay(day: SummitDay, window: readonly SummitHour[]): DayReadings {
  const { heightM } = day;
  let lowestVisibilityM = Infinity;
  let lowestBaseM = Infinity;
  let lowestFreezingM = Infinity;
  /** Of the hours whose freezing level has to be worked out. */
  let coldestC = Infinity;
  let deepestSnowM = -1;
  let totalCoverPct = 0;
  let coverHours = 0;
  for (let index = 0; index < window.length; index++) {
    const hour = window[index] as SummitHour;
    const { visibilityM, cloudBaseM, freezingLevelM, tempC, snowDepthM, cloudCoverPct } = hour;
    if (visibilityM !== null && visibilityM < lowestVisibilityM) lowestVisibilityM = visibilityM;
    if (cloudBaseM !== null && cloudBaseM < lowestBaseM) lowestBaseM = cloudBaseM;
    if (freezingLevelM !== null && freezingLevelM < lowestFreezingM)
      lowestFreezingM = freezingLevelM;
    if (tempC !== null && tempC < coldestC) {
      // The model's level is for its own ground, and can be above a summit that it says is frozen.
      if (freezingLevelM === null || (tempC < 0 && freezingLevelM >= heightM)) coldestC = tempC;
    }
    if (snowDepthM !== null && snowDepthM > deepestSnowM) deepestSnowM = snowDepthM;
    if (cloudCoverPct === null) continue;
    totalCoverPct += cloudCoverPct;
    coverHours++;
  }
  const givenFreezingM = lowestFreezingM - heightM;
  const estimatedFreezingM = coldestC / LAPSE_C_PER_M;
  const totalsMm = day.precip48hMm;
  return {
    lowestVisibilityM: downToTens(lowestVisibilityM, MOST_VISIBILITY_M),
    meanCloudCoverPct: coverHours === 0 ? null : ceil(exact(totalCoverPct / coverHours)),
    cloudAboveSummitM: downToTens(lowestBaseM - heightM, MOST_HEIGHT_M),
    freezingAboveSummitM: downToTens(Math.min(givenFreezingM, estimatedFreezingM), MOST_HEIGHT_M),
    freezingEstimated: estimatedFreezingM < givenFreezingM,
    deepestSnowCm:
      deepestSnowM < 0 ? null : Math.min(ceil(exact(deepestSnowM * 100)), MOST_SNOW_CM),
    wettest48hMm: areKnown(totalsMm) ? fromTenths(tenthsUp(Math.max(...totalsMm))) : null,
    rain48hMm: fromTenths(tenthsUp(day.rain48hMm)) ?? 0,
    snow48hMm: fromTenths(tenthsUp(day.snow48hMm)) ?? 0,
  };
}
