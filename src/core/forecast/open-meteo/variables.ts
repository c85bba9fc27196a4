import type { ModelHours } from '@/core/score/model-hours';

export type SeriesName = Exclude<keyof ModelHours, 'startMs'>;

export interface Variable {
  /** Open-Meteo's name for it. */
  name: string;
  /** As Open-Meteo writes it. */
  unit: string;
  min: number;
  max: number;
}

const WIND = { unit: 'km/h', min: 0, max: 500 };
const PERCENT = { unit: '%', min: 0, max: 100 };

/**
 * The hourly variables that we ask for. Each range is what the air can do, far beyond any UK
 * record: it is there to catch a broken feed, and must never hide real, extreme weather.
 */
export const VARIABLES: Record<SeriesName, Variable> = {
  tempC: { name: 'temperature_2m', unit: '°C', min: -60, max: 60 },
  wind10mKmh: { name: 'wind_speed_10m', ...WIND },
  gust10mKmh: { name: 'wind_gusts_10m', ...WIND },
  wind925hPaKmh: { name: 'wind_speed_925hPa', ...WIND },
  wind850hPaKmh: { name: 'wind_speed_850hPa', ...WIND },
  visibilityM: { name: 'visibility', unit: 'm', min: 0, max: 500_000 },
  cloudCoverPct: { name: 'cloud_cover', ...PERCENT },
  lowCloudCoverPct: { name: 'cloud_cover_low', ...PERCENT },
  cloudBaseM: { name: 'cloud_base', unit: 'm', min: 0, max: 20_000 },
  humidityPct: { name: 'relative_humidity_2m', ...PERCENT },
  precipMm: { name: 'precipitation', unit: 'mm', min: 0, max: 400 },
  snowDepthM: { name: 'snow_depth', unit: 'm', min: 0, max: 20 },
  // Some models carry the freezing level below sea level in a hard frost.
  freezingLevelM: { name: 'freezing_level_height', unit: 'm', min: -5000, max: 8000 },
  weatherCode: { name: 'weather_code', unit: 'wmo code', min: 0, max: 99 },
};

export const SERIES_NAMES = Object.keys(VARIABLES) as SeriesName[];
