import type { ChosenDates } from '@/core/calendar/day-choice';
import { ageMs, coveringSinceMs, MAX_AGE_MS } from '@/core/forecast/freshness';
import { fetchedAtMsOn, type HillForecast } from '@/core/forecast/hill-forecast';
import type { Hill, HillId } from '@/core/hills/hill';

type Forecasts = Readonly<Record<HillId, HillForecast>>;

/** A weekend is as old as its older day. */
export const fetchedAtMsFor = (forecast: HillForecast, dates: ChosenDates): number =>
  Math.min(fetchedAtMsOn(forecast, dates[0]), fetchedAtMsOn(forecast, dates[1] ?? dates[0]));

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

/** How far a set of hills has been checked. Each is current, failed, old or missing. */
export interface Coverage {
  total: number;
  /** With a forecast for the dates, of any age. */
  saved: number;
  current: number;
  /** Asked for, but the answer was of no use for these dates. */
  failed: number;
  old: number;
  missing: number;
}

export function coverageOf(
  hills: readonly Hill[],
  { byHillId, unavailable }: { byHillId: Forecasts; unavailable: readonly HillId[] },
  dates: ChosenDates,
  nowMs: number,
): Coverage {
  const coverage = { total: hills.length, saved: 0, current: 0, failed: 0, old: 0, missing: 0 };
  const givenUp = new Set(unavailable);
  const sinceMs = coveringSinceMs(dates);
  const isCurrent = (timeMs: number): boolean => ageMs(timeMs, nowMs) <= MAX_AGE_MS.current;
  for (const { id } of hills) {
    const forecast = byHillId[id];
    if (!forecast || forecast.fetchedAtMs < sinceMs) {
      coverage[givenUp.has(id) ? 'failed' : 'missing'] += 1;
      continue;
    }
    coverage.saved += 1;
    if (isCurrent(fetchedAtMsFor(forecast, dates))) coverage.current += 1;
    // A new answer too poor to replace these days has failed as surely as no answer.
    else if (givenUp.has(id) || isCurrent(forecast.fetchedAtMs)) coverage.failed += 1;
    else coverage.old += 1;
  }
  return coverage;
}
