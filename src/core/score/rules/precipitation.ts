import { exact } from '../arithmetic';
import type { ModelHours } from '../model-hours';
import { FREEZING_RAIN_CODES, GROUND, WINTER } from './limits';

const { snowFallsUpToC } = WINTER;

/** The model never turns rain into snow for a colder summit, so the temperature decides. */
export const fallsAsSnow = (tempC: number): boolean => tempC <= snowFallsUpToC;

export type FallKind = 'rain' | 'snow' | 'freezingRain';

const IS_FREEZING_RAIN = Array.from({ length: 100 }, (_, code) =>
  FREEZING_RAIN_CODES.includes(code),
);

/** What any precipitation would fall as. Null when the temperature is needed and unknown. */
export function fallKind(tempC: number | null, weatherCode: number | null = null): FallKind | null {
  if (weatherCode !== null && IS_FREEZING_RAIN[weatherCode]) return 'freezingRain';
  if (tempC === null) return null;
  return tempC <= snowFallsUpToC ? 'snow' : 'rain';
}

/** All in millimetres of water. */
export interface RecentFall {
  /** For each hour of the window, the 48 hours that end with it; unknown if any of them is. */
  precip48hMm: readonly (number | null)[];
  /** What is known to fall in the 48 hours to the end of the window. */
  rain48hMm: number;
  snow48hMm: number;
}

/** `first` and `last` are the window's indexes in the model's hours. */
export function recentFall(model: ModelHours, first: number, last: number): RecentFall {
  const { precipMm, tempC, weatherCode } = model;
  const { soakHours } = GROUND;
  let totalMm = 0;
  let snowMm = 0;
  let lastUnknown = -Infinity;

  // One running total serves all nine hours.
  const precip48hMm: (number | null)[] = [];
  const snowFrom = last - soakHours + 1;
  for (let index = first - soakHours + 1; index <= last; index++) {
    const fallMm = precipMm[index];
    if (fallMm) {
      totalMm += fallMm;
      // Written out, since this runs for hundreds of hours of every hill.
      const isCold = (tempC[index] ?? Infinity) <= snowFallsUpToC && index >= snowFrom;
      if (isCold && !IS_FREEZING_RAIN[weatherCode[index] ?? 0]) snowMm += fallMm;
    } else if (fallMm !== 0) {
      lastUnknown = index;
    }
    if (index < first) continue;
    if (index > first) totalMm -= precipMm[index - soakHours] ?? 0;
    precip48hMm.push(index - lastUnknown >= soakHours ? totalMm : null);
  }
  return { precip48hMm, rain48hMm: exact(totalMm - snowMm), snow48hMm: exact(snowMm) };
}
