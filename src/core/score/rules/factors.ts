/** The six factors and the score that they add up to. */

import { clamp, roundHalfUp } from '../arithmetic';
import { feelsLikeC } from './feels-like';
import {
  CLOUD,
  type Factor,
  FACTORS,
  FEELS_LIKE,
  GROUND,
  HIGHEST_GUST_KMH,
  MEAN_WIND_KMH,
  VISIBILITY_M,
  WEIGHT_PCT,
  WINTER,
} from './limits';
import type { SummitDay, SummitHour } from './summit';

export type Factors = Record<Factor, number>;

const ramp = (value: number, { best, worst }: { best: number; worst: number }): number =>
  clamp((100 * (worst - value)) / (worst - best), 0, 100);

const { best: clearM, worst: blindM } = VISIBILITY_M;
const VISIBILITY_SPAN = Math.log(clearM / blindM);

function visibilityPoints(visibilityM: number | null): number {
  if (visibilityM === null || visibilityM <= blindM) return 0;
  return visibilityM >= clearM ? 100 : (100 * Math.log(visibilityM / blindM)) / VISIBILITY_SPAN;
}

const cloudPoints = ({ inCloud, cloudCoverPct }: SummitHour): number =>
  inCloud ? CLOUD.inCloud : 100 - CLOUD.lossPerCoverPct * (cloudCoverPct ?? 100);

const { fromC, toC, lossPerColdC, lossPerHotC } = FEELS_LIKE;

export function feelsLikePoints(feelC: number): number {
  if (feelC >= fromC && feelC <= toC) return 100;
  const loss = feelC < fromC ? lossPerColdC * (fromC - feelC) : lossPerHotC * (feelC - toC);
  return loss < 100 ? 100 - loss : 0;
}

const { wettest, lossPerMm } = GROUND;

function addDryness(total: number, precip48hMm: number | null): number {
  const points = precip48hMm === null ? wettest : 100 - lossPerMm * precip48hMm;
  return total + (points > wettest ? points : wettest);
}

export const snowLies = (snowDepthM: number | null): boolean =>
  snowDepthM !== null && snowDepthM > WINTER.snowLiesOverM;

/** The temperature counts too, because the freezing level is given for only two days. */
export const isWintry = (hour: SummitHour, heightM: number): boolean =>
  snowLies(hour.snowDepthM) ||
  (hour.freezingLevelM !== null && hour.freezingLevelM < heightM) ||
  (hour.tempC !== null && hour.tempC < WINTER.freezesBelowC);

/** Null when an hour lacks its wind, gust or temperature: such a day cannot be scored. */
export function scoreFactors(day: SummitDay, window: readonly SummitHour[]): Factors | null {
  let totalWindKmh = 0;
  let highestGustKmh = 0;
  let visibility = 0;
  let cloud = 0;
  let temp = 0;
  let wintry = false;
  const hours = window.length;
  for (let index = 0; index < hours; index++) {
    const hour = window[index] as SummitHour;
    const { windKmh, gustKmh, tempC } = hour;
    if (hour.gustMissing || windKmh === null || gustKmh === null || tempC === null) return null;
    totalWindKmh += windKmh;
    if (gustKmh > highestGustKmh) highestGustKmh = gustKmh;
    // The model's visibility is for its own ground, so it means nothing without the cloud above.
    if (!hour.cloudMissing) {
      visibility += visibilityPoints(hour.visibilityM);
      cloud += cloudPoints(hour);
    }
    temp += feelsLikePoints(feelsLikeC(tempC, windKmh));
    wintry ||= isWintry(hour, day.heightM);
  }
  const dryness = day.precip48hMm.reduce(addDryness, 0);
  return {
    wind: roundHalfUp(ramp(totalWindKmh / hours, MEAN_WIND_KMH)),
    gust: roundHalfUp(ramp(highestGustKmh, HIGHEST_GUST_KMH)),
    visibility: roundHalfUp(visibility / hours),
    cloud: roundHalfUp(cloud / hours),
    ground: roundHalfUp(dryness / hours) - (wintry ? GROUND.wintryLoss : 0),
    temp: roundHalfUp(temp / hours),
  };
}

/** From the rounded factors, so that a walker can check it from the screen. */
export const weightedScore = (factors: Factors): number =>
  roundHalfUp(FACTORS.reduce((total, name) => total + factors[name] * WEIGHT_PCT[name], 0) / 100);
