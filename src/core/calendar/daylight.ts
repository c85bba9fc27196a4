import { getTimes } from 'suncalc';
import type { Position } from '@/core/hills/hill';
import { type UkDate, ukHourMs } from './uk-clock';

export interface Daylight {
  sunriseMs: number;
  sunsetMs: number;
  /** The end of civil twilight. Around midsummer in Shetland it lasts all night. */
  duskMs: number | null;
}

/** For sea level, as almanacs give it: a summit keeps the sun longer, but the walk out does not. */
export function daylight({ lat, lon }: Position, date: UkDate): Daylight {
  const { sunrise, sunset, dusk } = getTimes(new Date(ukHourMs(date, 12)), lat, lon);
  if (!sunrise || !sunset) throw new RangeError(`The sun does not rise and set at ${lat}°.`);
  return {
    sunriseMs: sunrise.getTime(),
    sunsetMs: sunset.getTime(),
    duskMs: dusk?.getTime() ?? null,
  };
}
