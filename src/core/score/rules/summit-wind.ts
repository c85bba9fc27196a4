/** The wind on a summit, from the model's winds at 10 m above its own ground and at two levels. */

import { exact } from '../arithmetic';
import { GALE, STRONG_WIND_KMH, SUMMIT_WIND } from './limits';

const { level925M, level850M, missing925Ratio, missing850Ratio, gustRatio } = SUMMIT_WIND;

type Speed = number | null;

/** Gives the summit's wind from the three levels. The height's part of the sum is done once. */
export function summitWindAt(heightM: number): (at10m: Speed, at925: Speed, at850: Speed) => Speed {
  const isLow = heightM <= level925M;
  const share = isLow ? heightM / level925M : (heightM - level925M) / (level850M - level925M);
  const shareOf850 = heightM / level850M;

  return function windKmh(at10m, given925, given850): Speed {
    if (at10m === null) {
      // It is then unknown, unless the levels above show that it is hazardous.
      const implied10m =
        given925 === null ? (given850 ?? 0) / missing850Ratio : given925 / missing925Ratio;
      const impliedKmh = windKmh(implied10m, given925, given850) ?? 0;
      return impliedKmh >= STRONG_WIND_KMH.windIfTechnical ? impliedKmh : null;
    }
    const at925 = given925 ?? missing925Ratio * at10m;
    const at850 = given850 ?? Math.max(missing850Ratio * at10m, at925);
    const throughLevels = isLow ? at10m + (at925 - at10m) * share : at925 + (at850 - at925) * share;
    // The 925 hPa level is often underground, most of all in a deep low, where it reads too calm.
    const least = given850 === null ? at10m : at10m + (given850 - at10m) * shareOf850;
    const atSummit = throughLevels > least ? throughLevels : least;
    return atSummit > at10m ? exact(atSummit) : at10m;
  };
}

/** Unknown if either source is, unless the other alone is hazardous. */
export function summitGustKmh(windKmh: Speed, at10m: Speed): Speed {
  const fromWind = gustRatio * (windKmh ?? 0);
  const atLeast = at10m !== null && at10m > fromWind ? at10m : fromWind;
  return (windKmh !== null && at10m !== null) || atLeast >= STRONG_WIND_KMH.gust ? atLeast : null;
}

interface GustHour {
  gustKmh: Speed;
  gustMissing: boolean;
}

const isGale = ({ gustKmh }: GustHour): boolean => (gustKmh ?? 0) >= GALE.gustKmh;

/** A gap in a gale is no lull: its hours take the lesser of the gusts on either side. */
export function bridgeGales<Hour extends GustHour>(hours: Hour[]): Hour[] {
  const isTelling = (hour: Hour): boolean => !hour.gustMissing || isGale(hour);
  return hours.map((hour, index) => {
    if (isTelling(hour)) return hour;
    const before = hours.slice(0, index).filter(isTelling).at(-1);
    const after = hours.slice(index).find(isTelling);
    const bridged = { ...hour, gustKmh: Math.min(before?.gustKmh ?? 0, after?.gustKmh ?? 0) };
    return isGale(bridged) ? bridged : hour;
  });
}
