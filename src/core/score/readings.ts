/**
 * The figures that sentences and charts are made from. They are rounded here, once, and always
 * towards the worse weather, so that the cache can hold them exactly. Scores and hazards are
 * decided before this rounding.
 */

import { clamp, downToTenth, exact, upToTenth } from './arithmetic';
import { FEELS_LIKE, VISIBILITY_M, WHITEOUT } from './rules';
import type { SummitDay, SummitHour } from './summit';

/** The Met Office's classes: under 1 km, under 4 km, under 10 km, and better. */
export const VISIBILITIES = ['veryPoor', 'poor', 'moderate', 'good'] as const;
const POOR_VISIBILITY_UNDER_M = 4000;

/** Cloud on the summit is only "possible" when its base is an estimate. */
export const SUMMIT_CLOUDS = ['none', 'possible', 'likely'] as const;

/** Each is far beyond any UK record, or beyond what matters on a hill. */
export const READING_LIMITS = {
  speedKmh: 800,
  tempC: 200,
  precipMm: 800,
  snowDepthCm: 5000,
  visibilityM: 50_000,
  heightM: 20_000,
} as const;

/** Null is unknown. */
export interface HourReading {
  hour: number;
  windKmh: number | null;
  gustKmh: number | null;
  tempC: number | null;
  precipMm: number | null;
  cloud: (typeof SUMMIT_CLOUDS)[number] | null;
  visibility: (typeof VISIBILITIES)[number] | null;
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
  /** The highest of the window's 48-hour totals. */
  wettest48hMm: number | null;
  rain48hMm: number;
  snow48hMm: number;
}

const upTo = (limit: number, value: number): number => (value < limit ? upToTenth(value) : limit);

function visibilityClass(visibilityM: number): HourReading['visibility'] {
  if (visibilityM >= VISIBILITY_M.best) return 'good';
  if (visibilityM >= POOR_VISIBILITY_UNDER_M) return 'moderate';
  return visibilityM >= WHITEOUT.visibilityUnderM ? 'poor' : 'veryPoor';
}

function summitCloud({ inCloud, cloudEstimated }: SummitHour): HourReading['cloud'] {
  if (inCloud) return cloudEstimated ? 'possible' : 'likely';
  return inCloud === null ? null : 'none';
}

function awayFromMild(tempC: number): number {
  const rounded = tempC > FEELS_LIKE.toC ? upToTenth(tempC) : downToTenth(tempC);
  return clamp(rounded, -READING_LIMITS.tempC, READING_LIMITS.tempC);
}

export function readHour(summit: SummitHour): HourReading {
  const { hour, windKmh, gustKmh, tempC, precipMm, visibilityM } = summit;
  return {
    hour,
    windKmh: windKmh && upTo(READING_LIMITS.speedKmh, windKmh),
    gustKmh: gustKmh && upTo(READING_LIMITS.speedKmh, gustKmh),
    tempC: tempC === null ? null : awayFromMild(tempC),
    precipMm: precipMm && upTo(READING_LIMITS.precipMm, precipMm),
    cloud: summitCloud(summit),
    visibility: visibilityM === null ? null : visibilityClass(visibilityM),
  };
}

function downToTens(metres: number, limitM: number): number | null {
  return Number.isFinite(metres)
    ? Math.floor(exact(clamp(metres, -limitM, limitM)) / 10) * 10
    : null;
}

export function readDay(day: SummitDay, window: readonly SummitHour[]): DayReadings {
  let visibilityM = Infinity;
  let cloudBaseM = Infinity;
  let freezingLevelM = Infinity;
  let snowDepthM = -1;
  let wettestMm = -1;
  let totalCoverPct = 0;
  let coverHours = 0;
  for (const hour of window) {
    visibilityM = Math.min(visibilityM, hour.visibilityM ?? Infinity);
    cloudBaseM = Math.min(cloudBaseM, hour.cloudBaseM ?? Infinity);
    freezingLevelM = Math.min(freezingLevelM, hour.freezingLevelM ?? Infinity);
    snowDepthM = Math.max(snowDepthM, hour.snowDepthM ?? -1);
    wettestMm = Math.max(wettestMm, hour.precip48hMm ?? -1);
    if (hour.cloudCoverPct === null) continue;
    totalCoverPct += hour.cloudCoverPct;
    coverHours++;
  }
  const limits = READING_LIMITS;
  return {
    lowestVisibilityM: downToTens(visibilityM, limits.visibilityM),
    meanCloudCoverPct: coverHours === 0 ? null : Math.ceil(exact(totalCoverPct / coverHours)),
    cloudAboveSummitM: downToTens(cloudBaseM - day.heightM, limits.heightM),
    freezingAboveSummitM: downToTens(freezingLevelM - day.heightM, limits.heightM),
    deepestSnowCm:
      snowDepthM < 0 ? null : Math.min(Math.ceil(exact(snowDepthM * 100)), limits.snowDepthCm),
    wettest48hMm: wettestMm < 0 ? null : upTo(limits.precipMm, wettestMm),
    rain48hMm: upTo(limits.precipMm, day.rain48hMm),
    snow48hMm: upTo(limits.precipMm, day.snow48hMm),
  };
}
