/** Step one of two: from what the model says about its own smoothed ground to the real summit. */

import { HOUR_MS, type UkDate, ukHourMs } from '@/core/calendar/uk-clock';
import { exact } from './arithmetic';
import { feelsLikeC } from './feels-like';
import type { ModelHours } from './model-hours';
import { GROUND, SUMMIT_CLOUD, SUMMIT_WIND, WATCH, WINDOW, WINTER } from './rules';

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
  feelsLikeC: number | null;
  visibilityM: number | null;
  cloudCoverPct: number | null;
  /** Above sea level, and infinite when there is no base. */
  cloudBaseM: number | null;
  /** The base was worked out from humidity. */
  cloudEstimated: boolean;
  inCloud: boolean | null;
  precipMm: number | null;
  /** In the 48 hours that end with this one; unknown if any of them is. */
  precip48hMm: number | null;
  snowDepthM: number | null;
  freezingLevelM: number | null;
  weatherCode: number | null;
}

export interface SummitDay extends Summit {
  date: UkDate;
  /** 06:00 to 21:00. */
  hours: readonly SummitHour[];
  /** What is known to fall in the 48 hours to the end of the window, as water. */
  rain48hMm: number;
  snow48hMm: number;
}

/** The scored hours, out of a day's sixteen. */
export const windowOf = <Hour>(hours: readonly Hour[]): Hour[] =>
  hours.slice(WINDOW.firstHour - WATCH.firstHour, WINDOW.lastHour - WATCH.firstHour + 1);

export const fallsAsSnow = (tempC: number | null): boolean =>
  tempC !== null && tempC <= WINTER.snowFallsUpToC;

function summitWindKmh(model: ModelHours, index: number, heightM: number): number | null {
  const at10m = model.wind10mKmh[index] ?? null;
  if (at10m === null) return null;
  const { level925M, level850M, missing925Ratio, missing850Ratio } = SUMMIT_WIND;
  const at925 = model.wind925hPaKmh[index] ?? missing925Ratio * at10m;
  const at850 = model.wind850hPaKmh[index] ?? Math.max(missing850Ratio * at10m, at925);
  const atSummit =
    heightM <= level925M
      ? at10m + ((at925 - at10m) * heightM) / level925M
      : at925 + ((at850 - at925) * (heightM - level925M)) / (level850M - level925M);
  return atSummit > at10m ? exact(atSummit) : at10m;
}

function summitCloudBaseM(model: ModelHours, index: number, heightM: number): number | null {
  const { fineModelGround, coarseModelGround, riseMPerHumidityPct } = SUMMIT_CLOUD;
  const aboveGroundM = model.cloudBaseM[index] ?? null;
  if (aboveGroundM !== null && aboveGroundM > 0) {
    return exact(fineModelGround * heightM + aboveGroundM);
  }
  // A base of zero means either a clear sky or cloud on the ground. The cover tells them apart.
  const lowCoverPct = model.lowCloudCoverPct[index] ?? model.cloudCoverPct[index] ?? null;
  if (lowCoverPct === null) return null;
  if (lowCoverPct <= SUMMIT_CLOUD.noBaseUpToCoverPct) return Infinity;
  if (aboveGroundM === 0) return exact(fineModelGround * heightM);

  // Only the 2 km model gives a base, and it ends after about two days.
  const humidityPct = model.humidityPct[index] ?? null;
  if (humidityPct === null) return null;
  return exact(coarseModelGround * heightM + riseMPerHumidityPct * (100 - humidityPct));
}

function summitHour(model: ModelHours, index: number, hour: number, heightM: number): SummitHour {
  const tempC = model.tempC[index] ?? null;
  const windKmh = summitWindKmh(model, index, heightM);
  const gust10mKmh = model.gust10mKmh[index] ?? null;
  const cloudBaseM = summitCloudBaseM(model, index, heightM);
  const inCloud = cloudBaseM === null ? null : cloudBaseM <= heightM;
  const visibilityM = model.visibilityM[index] ?? null;
  return {
    hour,
    windKmh,
    windEstimated:
      (model.wind925hPaKmh[index] ?? null) === null ||
      (model.wind850hPaKmh[index] ?? null) === null,
    gustKmh:
      windKmh === null || gust10mKmh === null
        ? null
        : Math.max(gust10mKmh, exact(SUMMIT_WIND.gustRatio * windKmh)),
    tempC,
    feelsLikeC: tempC === null || windKmh === null ? null : feelsLikeC(tempC, windKmh),
    // The model's figure is for its own ground, which may be under the cloud.
    visibilityM:
      inCloud && visibilityM !== null
        ? Math.min(visibilityM, SUMMIT_CLOUD.visibilityInCloudM)
        : visibilityM,
    cloudCoverPct: model.cloudCoverPct[index] ?? null,
    cloudBaseM,
    cloudEstimated: (model.cloudBaseM[index] ?? null) === null,
    inCloud,
    precipMm: model.precipMm[index] ?? null,
    precip48hMm: null,
    snowDepthM: model.snowDepthM[index] ?? null,
    freezingLevelM: model.freezingLevelM[index] ?? null,
    weatherCode: model.weatherCode[index] ?? null,
  };
}

export function summitDay(summit: Summit, model: ModelHours, date: UkDate): SummitDay {
  const { heightM, technical } = summit;
  // The clocks change at night, so the watched hours are always consecutive.
  const firstIndex = (ukHourMs(date, WATCH.firstHour) - model.startMs) / HOUR_MS;
  const windowStart = firstIndex + WINDOW.firstHour - WATCH.firstHour;
  const windowEnd = firstIndex + WINDOW.lastHour - WATCH.firstHour;
  const hours: SummitHour[] = [];
  for (let hour: number = WATCH.firstHour; hour <= WATCH.lastHour; hour++) {
    hours.push(summitHour(model, firstIndex + hour - WATCH.firstHour, hour, heightM));
  }

  // One running total serves all nine hours.
  const { precipMm, tempC } = model;
  const { soakHours } = GROUND;
  let totalMm = 0;
  let snowMm = 0;
  let knownHours = 0;
  for (let index = windowStart - soakHours + 1; index <= windowEnd; index++) {
    const fallMm = precipMm[index] ?? null;
    knownHours = fallMm === null ? 0 : knownHours + 1;
    if (fallMm) {
      totalMm += fallMm;
      if (index > windowEnd - soakHours && fallsAsSnow(tempC[index] ?? null)) snowMm += fallMm;
    }
    if (index < windowStart) continue;
    if (index > windowStart) totalMm -= precipMm[index - soakHours] ?? 0;
    const hour = hours[index - firstIndex];
    if (hour && knownHours >= soakHours) hour.precip48hMm = Math.abs(exact(totalMm));
  }
  const rain48hMm = Math.abs(exact(totalMm - snowMm));
  return { heightM, technical, date, hours, rain48hMm, snow48hMm: exact(snowMm) };
}
