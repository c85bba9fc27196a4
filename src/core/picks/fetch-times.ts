import type { ChosenDates } from '@/core/calendar/day-choice';
import { fetchedAtMsOn, type Forecasts, type HillForecast } from '@/core/forecast/hill-forecast';
import type { Hill } from '@/core/hills/hill';

/** A weekend is as old as its older day. */
export const fetchedAtMsFor = (forecast: HillForecast, dates: ChosenDates): number =>
  forecast.origins
    ? Math.min(...dates.map((date) => fetchedAtMsOn(forecast, date)))
    : forecast.fetchedAtMs;

/** The different times at which these hills were fetched, oldest first. A batch shares one. */
export function fetchTimesMs(
  hills: readonly Hill[],
  forecasts: Forecasts,
  dates: ChosenDates,
): number[] {
  const timesMs = new Set<number>();
  for (const { id } of hills) {
    const forecast = forecasts[id];
    if (forecast) timesMs.add(fetchedAtMsFor(forecast, dates));
  }
  return [...timesMs].sort((a, b) => a - b);
}
