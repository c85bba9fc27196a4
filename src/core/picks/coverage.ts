import type { ChosenDates } from '@/core/calendar/day-choice';
import { coveringSinceMs, isCurrent } from '@/core/forecast/freshness';
import { type Forecasts, isOfCurrentRules } from '@/core/forecast/hill-forecast';
import { scoreFor } from '@/core/forecast/ranking';
import type { Hill, HillId } from '@/core/hills/hill';
import { fetchedAtMsFor } from './fetch-times';

/** How far a set of hills has been checked. Each is current, failed, old or missing. */
export interface Coverage {
  total: number;
  /** With a forecast for the dates, of any age. */
  saved: number;
  current: number;
  /** Asked for, but the answer gave no score for these dates. */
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
  for (const { id } of hills) {
    const forecast = byHillId[id];
    if (!forecast || forecast.fetchedAtMs < sinceMs) {
      coverage[givenUp.has(id) ? 'failed' : 'missing'] += 1;
      continue;
    }
    coverage.saved += 1;
    if (!isCurrent(forecast.fetchedAtMs, nowMs) || !isOfCurrentRules(forecast)) {
      coverage[givenUp.has(id) ? 'failed' : 'old'] += 1;
      continue;
    }
    // A new answer that has no score of its own for these days has failed as surely as no answer.
    const hasOwnScore =
      scoreFor(forecast, dates) !== null && isCurrent(fetchedAtMsFor(forecast, dates), nowMs);
    coverage[hasOwnScore ? 'current' : 'failed'] += 1;
  }
  return coverage;
}
