/** Step one of two: from what the model says about its own smoothed ground to the real summit. */

import { HOUR_MS, type UkDate, ukHourMs } from '@/core/calendar/uk-clock';
import { exact, SLACK } from '../arithmetic';
import type { ModelHours } from '../model-hours';
import { GALE, SUMMIT_CLOUD, SUMMIT_WIND, WATCH, WINDOW } from './limits';
import { type Soaking, soaking } from './precipitation';

export interface Summit {
  heightM: number;
  technical: boolean;
}

/** Null is unknown. */
export interface SummitHour {
  /** On the UK's clock. */
  hour: number;
  windKmh: number | null;
  /** A pressure level was missing, so the wind was scaled up from the model's ground. */
  windEstimated: boolean;
  gustKmh: number | null;
  tempC: number | null;
  visibilityM: number | null;
  cloudCoverPct: number | null;
  /** Above sea level, and infinite when there is no base. */
  cloudBaseM: number | null;
  /** It is in cloud by a base that was worked out from humidity. */
  cloudEstimated: boolean;
  inCloud: boolean | null;
  precipMm: number | null;
  snowDepthM: number | null;
  freezingLevelM: number | null;
  weatherCode: number | null;
}

export interface SummitDay extends Summit, Soaking {
  date: UkDate;
  /** 06:00 to 21:00. */
  hours: readonly SummitHour[];
}

/** The scored hours, out of a day's sixteen. */
export const windowOf = <Hour>(hours: readonly Hour[]): Hour[] =>
  hours.slice(WINDOW.firstHour - WATCH.firstHour, WINDOW.lastHour - WATCH.firstHour + 1);

export const WATCHED_HOURS = Array.from(
  { length: WATCH.lastHour - WATCH.firstHour + 1 },
  (_, index) => WATCH.firstHour + index,
);

const { level925M, level850M, missing925Ratio, missing850Ratio, gustRatio } = SUMMIT_WIND;
const { fineModelGround, coarseModelGround, noBaseUpToCoverPct } = SUMMIT_CLOUD;
const { riseMPerHumidityPct, visibilityInCloudM } = SUMMIT_CLOUD;

function summitWindKmh(
  heightM: number,
  at10m: number,
  given925: number | null,
  given850: number | null,
): number {
  const at925 = given925 ?? missing925Ratio * at10m;
  const at850 = given850 ?? Math.max(missing850Ratio * at10m, at925);
  const atSummit =
    heightM <= level925M
      ? at10m + (at925 - at10m) * (heightM / level925M)
      : at925 + (at850 - at925) * ((heightM - level925M) / (level850M - level925M));
  return atSummit > at10m ? exact(atSummit) : at10m;
}

/**
 * Unknown if either source is, except that a gale in one is a gale whatever the other would say.
 * That never gives a scored hour its gust, so a day that lacks one still has no score.
 */
function summitGustKmh(hour: number, windKmh: number | null, at10m: number | null): number | null {
  const atLeast = Math.max(at10m ?? 0, gustRatio * (windKmh ?? 0));
  if (windKmh !== null && at10m !== null) return atLeast;
  const wouldBeScored = windKmh !== null && hour >= WINDOW.firstHour && hour <= WINDOW.lastHour;
  return atLeast >= GALE.gustKmh && !wouldBeScored ? atLeast : null;
}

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

function summitHour(model: ModelHours, index: number, hour: number, heightM: number): SummitHour {
  const at10m = model.wind10mKmh[index] ?? null;
  const at925 = model.wind925hPaKmh[index] ?? null;
  const at850 = model.wind850hPaKmh[index] ?? null;
  const windKmh = at10m === null ? null : summitWindKmh(heightM, at10m, at925, at850);

  const cloudBaseM = summitCloudBaseM(model, index, heightM);
  const inCloud = cloudBaseM === null ? null : cloudBaseM - heightM < SLACK;
  const visibilityM = model.visibilityM[index] ?? null;

  return {
    hour,
    windKmh,
    windEstimated: at925 === null || at850 === null,
    gustKmh: summitGustKmh(hour, windKmh, model.gust10mKmh[index] ?? null),
    tempC: model.tempC[index] ?? null,
    // The model's figure is for its own ground, which may be under the cloud.
    visibilityM:
      inCloud && (visibilityM ?? 0) > visibilityInCloudM ? visibilityInCloudM : visibilityM,
    cloudCoverPct: model.cloudCoverPct[index] ?? null,
    cloudBaseM,
    cloudEstimated: inCloud === true && (model.cloudBaseM[index] ?? null) === null,
    inCloud,
    precipMm: model.precipMm[index] ?? null,
    snowDepthM: model.snowDepthM[index] ?? null,
    freezingLevelM: model.freezingLevelM[index] ?? null,
    weatherCode: model.weatherCode[index] ?? null,
  };
}

export function summitDay(summit: Summit, model: ModelHours, date: UkDate): SummitDay {
  const { heightM, technical } = summit;
  // The clocks change at night, so from 06:00 an hour's index is its number plus this.
  // It is whole already, but rounding makes it an integer to the engine, which indexes faster.
  const shift =
    Math.round((ukHourMs(date, WATCH.firstHour) - model.startMs) / HOUR_MS) - WATCH.firstHour;
  const hours = WATCHED_HOURS.map((hour) => summitHour(model, shift + hour, hour, heightM));
  const { precip48hMm, rain48hMm, snow48hMm } = soaking(
    model,
    shift + WINDOW.firstHour,
    shift + WINDOW.lastHour,
  );
  return { heightM, technical, date, hours, precip48hMm, rain48hMm, snow48hMm };
}
