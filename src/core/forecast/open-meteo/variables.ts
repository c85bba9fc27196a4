import type { ModelHours } from '@/core/score/model-hours';

export type SeriesName = Exclude<keyof ModelHours, 'startMs'>;

export interface Variable {
  /** Open-Meteo's name for it. */
  name: string;
  /** As Open-Meteo writes it. */
  unit: string;
  min: number;
  max: number;
  /** How far a model's arithmetic can stray past a bound. Such a value is read as the bound. */
  slackBelow?: number;
  slackAbove?: number;
}

const WIND = { unit: 'km/h', min: 0, max: 500 };
const COVER = { unit: '%', min: 0, max: 100, slackBelow: 5, slackAbove: 5 };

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
  visibilityM: { name: 'visibility', unit: 'm', min: 0, max: 500_000, slackBelow: 1000 },
  cloudCoverPct: { name: 'cloud_cover', ...COVER },
  lowCloudCoverPct: { name: 'cloud_cover_low', ...COVER },
  cloudBaseM: { name: 'cloud_base', unit: 'm', min: 0, max: 20_000 },
  // The live service has given over 100 (open-meteo/open-meteo, issue 1641).
  humidityPct: { name: 'relative_humidity_2m', unit: '%', min: 0, max: 100, slackAbove: 20 },
  precipMm: { name: 'precipitation', unit: 'mm', min: 0, max: 400, slackBelow: 1 },
  snowDepthM: { name: 'snow_depth', unit: 'm', min: 0, max: 20, slackBelow: 0.1 },
  // Some models carry the freezing level below sea level in a hard frost.
  freezingLevelM: { name: 'freezing_level_height', unit: 'm', min: -5000, max: 8000 },
  weatherCode: { name: 'weather_code', unit: 'wmo code', min: 0, max: 99 },
  capeJPerKg: { name: 'cape', unit: 'J/kg', min: 0, max: 20_000, slackBelow: 100 },
  wind925hPaFromDeg: { name: 'wind_direction_925hPa', unit: '°', min: 0, max: 360 },
};

export const SERIES_NAMES = Object.keys(VARIABLES) as SeriesName[];
