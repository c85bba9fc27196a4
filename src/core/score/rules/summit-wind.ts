/** The wind on a summit, from the model's winds at 10 m above its own ground and at two levels. */

import { exact } from '../arithmetic';
import { GALE, STRONG_WIND_KMH, SUMMIT_WIND } from './limits';

const { level925M, level850M, missing925Ratio, missing850Ratio, gustRatio } = SUMMIT_WIND;

type Speed = number | null;

function profileKmh(heightM: number, at10m: number, given925: Speed, given850: Speed): number {
  const at925 = given925 ?? missing925Ratio * at10m;
  const at850 = given850 ?? Math.max(missing850Ratio * at10m, at925);
  const throughLevels =
    heightM <= level925M
      ? at10m + (at925 - at10m) * (heightM / level925M)
      : at925 + (at850 - at925) * ((heightM - level925M) / (level850M - level925M));
  // The 925 hPa level is often underground, most of all in a deep low, where it reads too calm.
  const least = given850 === null ? at10m : at10m + (given850 - at10m) * (heightM / level850M);
  return exact(Math.max(at10m, throughLevels, least));
}

/** Without the 10 m wind it is unknown, unless the levels above show that it is hazardous. */
export function summitWindKmh(heightM: number, at10m: Speed, at925: Speed, at850: Speed): Speed {
  if (at10m !== null) return profileKmh(heightM, at10m, at925, at850);
  const implied10m = at925 === null ? (at850 ?? 0) / missing850Ratio : at925 / missing925Ratio;
  const windKmh = profileKmh(heightM, implied10m, at925, at850);
  return windKmh >= STRONG_WIND_KMH.windIfTechnical ? windKmh : null;
}

/** Unknown if either source is, unless the other alone is hazardous. */
export function summitGustKmh(windKmh: Speed, at10m: Speed): Speed {
  const atLeast = Math.max(at10m ?? 0, gustRatio * (windKmh ?? 0));
  return (windKmh !== null && at10m !== null) || atLeast >= STRONG_WIND_KMH.gust ? atLeast : null;
}

interface GustHour {
  gustKmh: Speed;
  gustMissing: boolean;
}

const isGale = ({ gustKmh }: GustHour): boolean => (gustKmh ?? 0) >= GALE.gustKmh;

/** A gap in a gale is no lull: its hours take the lesser of the gusts on either side. */
export function bridgeGales<Hour extends GustHour>(hours: Hour[]): Hour[] {
  if (!hours.some(({ gustMissing }) => gustMissing)) return hours;
  const isTelling = (hour: Hour): boolean => !hour.gustMissing || isGale(hour);
  return hours.map((hour, index) => {
    if (isTelling(hour)) return hour;
    const before = hours.slice(0, index).filter(isTelling).at(-1);
    const after = hours.slice(index).find(isTelling);
    const bridged = { ...hour, gustKmh: Math.min(before?.gustKmh ?? 0, after?.gustKmh ?? 0) };
    return isGale(bridged) ? bridged : hour;
  });
}
