import { FORECAST_DAYS } from '@/core/calendar/day-choice';
import type { Hill } from '@/core/hills/hill';
import { SERIES_NAMES, VARIABLES } from './variables';

/** All that the service is told about a hill. */
export type Summit = Pick<Hill, 'lat' | 'lon' | 'heightM'>;

export interface Endpoint {
  url: string;
  apiKey?: string;
}

/** Fifty hills make a URL of about 1.5 kB, where the service takes 8 kB, and a body under 1 MB. */
export const BATCH_SIZE = 50;

/** Ten variables count as one call, for anything up to 14 days. */
export const CALLS_PER_HILL = SERIES_NAMES.length / 10;

/** On a Sunday, Saturday's score needs the two days of rain before it. */
export const PAST_DAYS = 3;

export function forecastUrl({ url, apiKey }: Endpoint, summits: readonly Summit[]): string {
  const query = {
    latitude: summits.map(({ lat }) => lat),
    longitude: summits.map(({ lon }) => lon),
    elevation: summits.map(({ heightM }) => heightM),
    timezone: 'auto',
    // The default, local time, is an hour out after a clock change.
    timeformat: 'unixtime',
    past_days: PAST_DAYS,
    forecast_days: FORECAST_DAYS,
    hourly: SERIES_NAMES.map((series) => VARIABLES[series].name),
    ...(apiKey ? { apikey: encodeURIComponent(apiKey) } : {}),
  };
  // Not URLSearchParams, which would escape the commas: the service documents plain ones.
  const pairs = Object.entries(query).map(([name, value]) => `${name}=${String(value)}`);
  return `${url}${url.includes('?') ? '&' : '?'}${pairs.join('&')}`;
}
