/** Step one of two: from what the model says about its own smoothed ground to the real summit. */

import { HOUR_MS, type UkDate, ukHourMs } from '@/core/calendar/uk-clock';
import { SLACK } from '../arithmetic';
import type { ModelHours } from '../model-hours';
import { remember } from '../remember';
import { SUMMIT_CLOUD, THUNDER_CODES, THUNDER_POSSIBLE, WATCH, WINDOW } from './limits';
import { type FallKind, fallKind, recentFall, type RecentFall } from './precipitation';
import { bridgeGales, summitGustKmh, summitWindAt } from './summit-wind';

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

const { capeOverJPerKg, precipOverMm } = THUNDER_POSSIBLE;
const { from: firstThunderCode, to: lastThunderCode } = THUNDER_CODES;

/** For an hour in which the model gives no base above its ground. */
function impliedCloudBaseM(model: ModelHours, index: number, heightM: number): number | null {
  // A base of zero means either a clear sky or cloud on the ground. The cover tells them apart.
  const lowCoverPct = model.lowCloudCoverPct[index] ?? model.cloudCoverPct[index] ?? null;
  if (lowCoverPct === null) return null;
  if (lowCoverPct <= noBaseUpToCoverPct) return Infinity;
  if (model.cloudBaseM[index] === 0) return fineModelGround * heightM;
  // Only the 2 km model gives a base, and it ends after about two days.
  const humidityPct = model.humidityPct[index] ?? null;
  if (humidityPct === null) return null;
  return coarseModelGround * heightM + riseMPerHumidityPct * (100 - humidityPct);
}

/** For an hour that is wet, or may be. The fall is for the hour between two stamps, so both count. */
function thunderFromCape(
  { capeJPerKg, precipMm }: ModelHours,
  index: number,
): ThunderChance | null {
  const before = capeJPerKg[index - 1] ?? null;
  const after = capeJPerKg[index] ?? null;
  if ((before ?? 0) > capeOverJPerKg || (after ?? 0) > capeOverJPerKg) {
    return precipMm[index] ? 'possible' : null;
  }
  return before === null || after === null ? null : 'none';
}

/** `shift` is what turns an hour into its index. */
function summitHours(model: ModelHours, shift: number, heightM: number): SummitHour[] {
  const { wind10mKmh: winds10m, wind925hPaKmh: winds925, wind850hPaKmh: winds850 } = model;
  const { gust10mKmh: gusts10m, wind925hPaFromDeg: directions, weatherCode: codes } = model;
  const {
    cloudBaseM: bases,
    cloudCoverPct: covers,
    visibilityM: visibilities,
    tempC: temps,
  } = model;
  const { precipMm: falls, snowDepthM: snowDepths, freezingLevelM: freezingLevels } = model;
  const windOn = summitWindAt(heightM);
  let hasWindGaps = false;

  const hours: SummitHour[] = [];
  for (let hour: number = WATCH.firstHour; hour <= WATCH.lastHour; hour++) {
    const index = shift + hour;
    const at10m = winds10m[index] ?? null;
    const at925 = winds925[index] ?? null;
    const at850 = winds850[index] ?? null;
    const gustAt10m = gusts10m[index] ?? null;
    const windKmh = windOn(at10m, at925, at850);
    const gustMissing = at10m === null || gustAt10m === null;
    hasWindGaps ||= gustMissing;

    const givenBaseM = bases[index] ?? null;
    const cloudBaseM = givenBaseM
      ? fineModelGround * heightM + givenBaseM
      : impliedCloudBaseM(model, index, heightM);
    const inCloud = cloudBaseM === null ? null : cloudBaseM - heightM < SLACK;
    const cloudCoverPct = covers[index] ?? null;
    const visibilityM = visibilities[index] ?? null;

    const tempC = temps[index] ?? null;
    const precipMm = falls[index] ?? null;
    const code = codes[index] ?? null;
    // The fine model's code seldom shows UK thunder, so wet and unstable air counts too.
    let thunder =
      precipMm === null || precipMm > precipOverMm ? thunderFromCape(model, index) : 'none';
    if (code === null) thunder = thunder === 'possible' ? thunder : null;
    else if (code >= firstThunderCode && code <= lastThunderCode) thunder = 'likely';

    hours.push({
      hour,
      windKmh,
      windMissing: at10m === null,
      gustMissing,
      windEstimated: at925 === null || at850 === null,
      gustKmh: summitGustKmh(windKmh, gustAt10m),
      windFromDeg: directions[index] ?? null,
      tempC,
      // The model's figure is for its own ground, which may be under the cloud.
      visibilityM:
        inCloud && (visibilityM ?? 0) > visibilityInCloudM ? visibilityInCloudM : visibilityM,
      cloudCoverPct,
      cloudBaseM,
      cloudEstimated: inCloud === true && givenBaseM === null,
      inCloud,
      cloudMissing: inCloud === null || (!inCloud && cloudCoverPct === null),
      precipMm,
      fallsAs: fallKind(tempC, code),
      snowDepthM: snowDepths[index] ?? null,
      freezingLevelM: freezingLevels[index] ?? null,
      thunder,
    });
  }
  return hasWindGaps ? bridgeGales(hours) : hours;
}

const watchStartMs = remember((date: UkDate): number => ukHourMs(date, WATCH.firstHour));

export function summitDay(hill: ScoredHill, model: ModelHours, date: UkDate): SummitDay {
  const { heightM, technical } = hill;
  // The clocks change at night, so from 06:00 an hour's index is its number plus this.
  // It is whole already, but rounding makes it an integer to the engine, which indexes faster.
  const shift = Math.round((watchStartMs(date) - model.startMs) / HOUR_MS) - WATCH.firstHour;
  const hours = summitHours(model, shift, heightM);
  const { precip48hMm, rain48hMm, snow48hMm } = recentFall(
    model,
    shift + WINDOW.firstHour,
    shift + WINDOW.lastHour,
  );
  return { heightM, technical, date, hours, precip48hMm, rain48hMm, snow48hMm };
}
