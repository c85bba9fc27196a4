/** Step one of two: from what the model says about its own smoothed ground to the real summit. */

import { HOUR_MS, type UkDate, ukHourMs } from '@/core/calendar/uk-clock';
import { SLACK } from '../arithmetic';
import type { ModelHours } from '../model-hours';
import { SUMMIT_CLOUD, THUNDER_CODES, THUNDER_POSSIBLE, WATCH, WINDOW } from './limits';
import {
  type FallKind,
  fallKind,
  isFreezingRainCode,
  recentFall,
  type RecentFall,
} from './precipitation';
import { bridgeGales, summitGustKmh, summitWindKmh } from './summit-wind';

export interface ScoredHill {
  heightM: number;
  technical: boolean;
}

export type ThunderChance = 'none' | 'possible' | 'likely';

/** Null is unknown. */
export interface SummitHour {
  /** On the UK's clock. */
  hour: number;
  windKmh: number | null;
  /** The hour cannot be scored. Its wind or gust is then given only if it is hazardous. */
  windMissing: boolean;
  gustMissing: boolean;
  /** A pressure level was missing, so the wind was scaled up from the model's ground. */
  windEstimated: boolean;
  gustKmh: number | null;
  windFromDeg: number | null;
  tempC: number | null;
  visibilityM: number | null;
  cloudCoverPct: number | null;
  /** Above sea level, and infinite when there is no base. */
  cloudBaseM: number | null;
  /** It is in cloud by a base that was worked out from humidity. */
  cloudEstimated: boolean;
  inCloud: boolean | null;
  cloudMissing: boolean;
  precipMm: number | null;
  fallsAs: FallKind | null;
  snowDepthM: number | null;
  freezingLevelM: number | null;
  thunder: ThunderChance | null;
}

export interface SummitDay extends ScoredHill, RecentFall {
  date: UkDate;
  /** 06:00 to 21:00. */
  hours: readonly SummitHour[];
}

export const isInWindow = (hour: number): boolean =>
  hour >= WINDOW.firstHour && hour <= WINDOW.lastHour;

/** The scored hours, out of a day's sixteen. */
export const windowOf = <Hour>(hours: readonly Hour[]): Hour[] =>
  hours.slice(WINDOW.firstHour - WATCH.firstHour, WINDOW.lastHour - WATCH.firstHour + 1);

export const WATCHED_HOURS = Array.from(
  { length: WATCH.lastHour - WATCH.firstHour + 1 },
  (_, index) => WATCH.firstHour + index,
);

const { fineModelGround, coarseModelGround, noBaseUpToCoverPct } = SUMMIT_CLOUD;
const { riseMPerHumidityPct, visibilityInCloudM } = SUMMIT_CLOUD;

function summitCloudBaseM(model: ModelHours, index: number, heightM: number): number | null {
  const aboveGroundM = model.cloudBaseM[index];
  if (aboveGroundM) return fineModelGround * heightM + aboveGroundM;
  // A base of zero means either a clear sky or cloud on the ground. The cover tells them apart.
  const lowCoverPct = model.lowCloudCoverPct[index] ?? model.cloudCoverPct[index] ?? null;
  if (lowCoverPct === null) return null;
  if (lowCoverPct <= noBaseUpToCoverPct) return Infinity;
  if (aboveGroundM === 0) return fineModelGround * heightM;
  // Only the 2 km model gives a base, and it ends after about two days.
  const humidityPct = model.humidityPct[index] ?? null;
  if (humidityPct === null) return null;
  return coarseModelGround * heightM + riseMPerHumidityPct * (100 - humidityPct);
}

/** The fine model's code seldom shows UK thunder, so wet and unstable air counts too. */
function thunderChance(model: ModelHours, index: number): ThunderChance | null {
  const code = model.weatherCode[index] ?? null;
  if (code !== null && code >= THUNDER_CODES.from && code <= THUNDER_CODES.to) return 'likely';
  const noneByCode = code === null ? null : 'none';
  const precipMm = model.precipMm[index] ?? null;
  if (precipMm !== null && precipMm <= THUNDER_POSSIBLE.precipOverMm) return noneByCode;

  // The fall is for the hour between these two stamps.
  const before = model.capeJPerKg[index - 1] ?? null;
  const after = model.capeJPerKg[index] ?? null;
  if (Math.max(before ?? 0, after ?? 0) > THUNDER_POSSIBLE.capeOverJPerKg) {
    return precipMm === null ? null : 'possible';
  }
  return before === null || after === null ? null : noneByCode;
}

function summitHour(model: ModelHours, index: number, hour: number, heightM: number): SummitHour {
  const at10m = model.wind10mKmh[index] ?? null;
  const at925 = model.wind925hPaKmh[index] ?? null;
  const at850 = model.wind850hPaKmh[index] ?? null;
  const gustAt10m = model.gust10mKmh[index] ?? null;
  const windKmh = summitWindKmh(heightM, at10m, at925, at850);
  const tempC = model.tempC[index] ?? null;

  const cloudBaseM = summitCloudBaseM(model, index, heightM);
  const inCloud = cloudBaseM === null ? null : cloudBaseM - heightM < SLACK;
  const cloudCoverPct = model.cloudCoverPct[index] ?? null;
  const visibilityM = model.visibilityM[index] ?? null;

  return {
    hour,
    windKmh,
    windMissing: at10m === null,
    gustMissing: at10m === null || gustAt10m === null,
    windEstimated: at925 === null || at850 === null,
    gustKmh: summitGustKmh(windKmh, gustAt10m),
    windFromDeg: model.wind925hPaFromDeg[index] ?? null,
    tempC,
    // The model's figure is for its own ground, which may be under the cloud.
    visibilityM:
      inCloud && (visibilityM ?? 0) > visibilityInCloudM ? visibilityInCloudM : visibilityM,
    cloudCoverPct,
    cloudBaseM,
    cloudEstimated: inCloud === true && (model.cloudBaseM[index] ?? null) === null,
    inCloud,
    cloudMissing: inCloud === null || (!inCloud && cloudCoverPct === null),
    precipMm: model.precipMm[index] ?? null,
    fallsAs: fallKind(tempC, isFreezingRainCode(model.weatherCode[index])),
    snowDepthM: model.snowDepthM[index] ?? null,
    freezingLevelM: model.freezingLevelM[index] ?? null,
    thunder: thunderChance(model, index),
  };
}

export function summitDay(hill: ScoredHill, model: ModelHours, date: UkDate): SummitDay {
  const { heightM, technical } = hill;
  // The clocks change at night, so from 06:00 an hour's index is its number plus this.
  // It is whole already, but rounding makes it an integer to the engine, which indexes faster.
  const shift =
    Math.round((ukHourMs(date, WATCH.firstHour) - model.startMs) / HOUR_MS) - WATCH.firstHour;
  const hours = bridgeGales(
    WATCHED_HOURS.map((hour) => summitHour(model, shift + hour, hour, heightM)),
  );
  const { precip48hMm, rain48hMm, snow48hMm } = recentFall(
    model,
    shift + WINDOW.firstHour,
    shift + WINDOW.lastHour,
  );
  return { heightM, technical, date, hours, precip48hMm, rain48hMm, snow48hMm };
}
