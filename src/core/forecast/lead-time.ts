import { daysBetween, type UkDate, ukDateAt } from '@/core/calendar/uk-clock';
import { fetchedAtMsOn, type HillForecast } from './hill-forecast';

/** ECMWF's user guide trusts fronts to about day 2, and lows to day 4. */
const OUTLOOK_FROM_DAYS = 4;

/** Counted from when it was fetched, so an old forecast for tomorrow is still only an outlook. */
export const isOutlookOn = (forecast: HillForecast, date: UkDate): boolean =>
  forecast.dates.includes(date) &&
  daysBetween(ukDateAt(fetchedAtMsOn(forecast, date)), date) >= OUTLOOK_FROM_DAYS;
