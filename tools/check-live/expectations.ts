/** What the score relies on, beyond what the adapter itself refuses. */

import { FORECAST_DAYS } from '@/core/calendar/day-choice';
import { addDays, HOUR_MS, ukDateAt, ukHourMs } from '@/core/calendar/uk-clock';
import { SERIES_NAMES, type SeriesName, VARIABLES } from '@/core/forecast/open-meteo/variables';
import type { ModelHours } from '@/core/score/model-hours';
import { WINDOW } from '@/core/score/rules/limits';

/** The Met Office's 2 km model gives these, and reaches between 36 and 60 hours ahead. */
const SHORT_RANGE: readonly SeriesName[] = ['cloudBaseM', 'freezingLevelM'];
const SHORT_RANGE_MS = { least: 36 * HOUR_MS, most: 60 * HOUR_MS };

/** One line for each way in which `hours` differs from what the app expects. */
export function surprisesIn(hours: ModelHours, nowMs: number, hasShortRange: boolean): string[] {
  const today = ukDateAt(nowMs);
  const indexAt = (timeMs: number) => Math.floor((timeMs - hours.startMs) / HOUR_MS);
  // Yesterday's score needs the two days of rain before it.
  const first = indexAt(ukHourMs(addDays(today, -3), WINDOW.firstHour));
  const lastOfWeek = indexAt(ukHourMs(addDays(today, FORECAST_DAYS - 1), WINDOW.lastHour));

  const gaps = SERIES_NAMES.flatMap((series) => {
    const { name } = VARIABLES[series];
    const values = hours[series];
    if (values.length === 0) return `${name} is not in the answer`;

    const isShortRange = SHORT_RANGE.includes(series);
    if (isShortRange && !hasShortRange) return [];
    const last = isShortRange ? indexAt(nowMs + SHORT_RANGE_MS.least) : lastOfWeek;
    const needed = Array.from({ length: last - first + 1 }, (_, hour) => values[first + hour]);
    const unknown = needed.filter((value) => typeof value !== 'number').length;
    return unknown
      ? `${name} is unknown or impossible in ${unknown} of ${needed.length} hours`
      : [];
  });

  // Another model's cloud base may be above sea level, which the score would read as too high.
  const lateCloudBases = hours.cloudBaseM.slice(indexAt(nowMs + SHORT_RANGE_MS.most));
  return lateCloudBases.some((value) => value !== null)
    ? [...gaps, 'cloud_base outlasts the 2 km model: check that it is still above the ground']
    : gaps;
}
