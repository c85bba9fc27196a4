/**
 * The figures that sentences and charts are made from. They are rounded here, once, and always
 * towards the worse weather, so that the cache can hold them exactly. Scores and hazards are
 * decided before this rounding.
 */

import { clamp, exact, SLACK } from '../arithmetic';
import { FEELS_LIKE, VISIBILITY_M, WHITEOUT } from './limits';
import type { SummitDay, SummitHour } from './summit';

/** By grade: unknown, then the Met Office's classes of under 1 km, 4 km and 10 km, and better. */
export const VISIBILITIES = [null, 'veryPoor', 'poor', 'moderate', 'good'] as const;
const POOR_VISIBILITY_UNDER_M = 4000;

/** By grade. Cloud on the summit is only "possible" when its base is an estimate. */
export const SUMMIT_CLOUDS = [null, 'none', 'possible', 'likely'] as const;

/** Each is far beyond any UK record, or beyond what matters on a hill. */
const MOST_AMOUNT = 800;
const MOST_SNOW_CM = 5000;
const MOST_VISIBILITY_M = 50_000;
export const MOST_HEIGHT_M = 20_000;

/** Null is unknown. */
export interface HourReading {
  hour: number;
  windKmh: number | null;
  gustKmh: number | null;
  tempC: number | null;
  precipMm: number | null;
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
  deepestSnowCm: number | null;
  /** The highest of the window's 48-hour totals, and null unless all are known. */
  wettest48hMm: number | null;
  rain48hMm: number;
  snow48hMm: number;
}

const { ceil, floor } = Math;

/** A speed in km/h or a fall in mm, in whole tenths. */
export const tenthsUp = (amount: number | null): number | null =>
  amount && (amount < MOST_AMOUNT ? ceil(amount * 10 - SLACK) : MOST_AMOUNT * 10);

/** In whole tenths, away from comfort. */
export const tempTenths = (tempC: number | null): number | null =>
  tempC && (tempC > FEELS_LIKE.toC ? ceil(tempC * 10 - SLACK) : floor(tempC * 10 + SLACK));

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

export const readHour = (summit: SummitHour): HourReading => ({
  hour: summit.hour,
  windKmh: fromTenths(tenthsUp(summit.windKmh)),
  gustKmh: fromTenths(tenthsUp(summit.gustKmh)),
  tempC: fromTenths(tempTenths(summit.tempC)),
  precipMm: fromTenths(tenthsUp(summit.precipMm)),
  cloud: SUMMIT_CLOUDS[cloudGrade(summit)],
  visibility: VISIBILITIES[visibilityGrade(summit)],
});

const isKnown = (value: number | null): value is number => value !== null;

function downToTens(metres: number, limitM: number): number | null {
  return Number.isFinite(metres) ? floor(exact(clamp(metres, -limitM, limitM)) / 10) * 10 : null;
}

export function readDay(day: SummitDay, window: readonly SummitHour[]): DayReadings {
  let visibilityM = Infinity;
  let cloudBaseM = Infinity;
  let freezingM = Infinity;
  let snowDepthM = -1;
  let totalCoverPct = 0;
  let coverHours = 0;
  window.forEach((hour) => {
    if (hour.visibilityM !== null && hour.visibilityM < visibilityM) visibilityM = hour.visibilityM;
    if (hour.cloudBaseM !== null && hour.cloudBaseM < cloudBaseM) cloudBaseM = hour.cloudBaseM;
    if (hour.freezingLevelM !== null && hour.freezingLevelM < freezingM)
      freezingM = hour.freezingLevelM;
    if (hour.snowDepthM !== null && hour.snowDepthM > snowDepthM) snowDepthM = hour.snowDepthM;
    if (hour.cloudCoverPct === null) return;
    totalCoverPct += hour.cloudCoverPct;
    coverHours++;
  });
  const soakingsMm = day.precip48hMm;
  return {
    lowestVisibilityM: downToTens(visibilityM, MOST_VISIBILITY_M),
    meanCloudCoverPct: coverHours === 0 ? null : ceil(exact(totalCoverPct / coverHours)),
    cloudAboveSummitM: downToTens(cloudBaseM - day.heightM, MOST_HEIGHT_M),
    freezingAboveSummitM: downToTens(freezingM - day.heightM, MOST_HEIGHT_M),
    deepestSnowCm: snowDepthM < 0 ? null : Math.min(ceil(exact(snowDepthM * 100)), MOST_SNOW_CM),
    wettest48hMm: soakingsMm.every(isKnown) ? fromTenths(tenthsUp(Math.max(...soakingsMm))) : null,
    rain48hMm: fromTenths(tenthsUp(day.rain48hMm)) ?? 0,
    snow48hMm: fromTenths(tenthsUp(day.snow48hMm)) ?? 0,
  };
}
