import type { DayScore } from '../rules/day-score';
import { HIGHEST_GUST_KMH, MEAN_WIND_KMH } from '../rules/limits';
import { type Clause, listed } from './clause';
import { GUST_GRADE_KMH, WIND_GRADE_KMH } from './factor-clauses';
import { highest, hoursWhere, lacks } from './figures';

const CLEAR_SKY_UP_TO_PCT = 25;

function sky(day: DayScore): string | undefined {
  const spoilt = hoursWhere(
    day,
    ({ cloud, visibility }) => cloud !== 'none' || visibility !== 'good',
  );
  if (spoilt.length > 0 || lacks(day, 'cloud')) return undefined;
  return (day.readings.meanCloudCoverPct ?? 100) <= CLEAR_SKY_UP_TO_PCT
    ? 'clear skies'
    : 'good views';
}

function wind(day: DayScore): string {
  const windKmh = highest(day, 'windKmh');
  const gustKmh = highest(day, 'gustKmh');
  if (windKmh <= MEAN_WIND_KMH.best && gustKmh <= HIGHEST_GUST_KMH.best) return 'light winds';
  const isGentle = windKmh < WIND_GRADE_KMH.noticeable && gustKmh < GUST_GRADE_KMH.noticeable;
  return isGentle ? 'a gentle breeze' : 'a fresh breeze';
}

/** For a day with no weakness and no hazard. It praises only what every hour bears out. */
export function goodDayClause(day: DayScore): Clause {
  const virtues = listed([sky(day) ?? [], wind(day)].flat());
  const isDry = highest(day, 'precipMm') === 0 && !lacks(day, 'precip');
  return { what: isDry ? `dry, with ${virtues}` : virtues, covers: [] };
}
