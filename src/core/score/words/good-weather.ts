/** What is good about a day. It praises only what every hour bears out. */

import type { DayScore } from '../rules/day-score';
import { HIGHEST_GUST_KMH, MEAN_WIND_KMH, WINDOW } from '../rules/limits';
import type { HourReading } from '../rules/readings';
import { type Clause, listed, type Topic } from './clause';
import { GUST_GRADE_KMH, WIND_GRADE_KMH } from './factor-clauses';
import { highest, hoursWhere, lacks } from './figures';
import { spellOf } from './hazard-spells';
import { MIDDAY, startHour } from './timing';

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

/** Undefined when it is more than gentle. */
function calm(day: DayScore): string | undefined {
  const windKmh = highest(day, 'windKmh');
  const gustKmh = highest(day, 'gustKmh');
  if (windKmh <= MEAN_WIND_KMH.best && gustKmh <= HIGHEST_GUST_KMH.best) return 'light winds';
  const isGentle = windKmh < WIND_GRADE_KMH.noticeable && gustKmh < GUST_GRADE_KMH.noticeable;
  return isGentle ? 'a gentle breeze' : undefined;
}

const isDry = (day: DayScore): boolean => highest(day, 'precipMm') === 0 && !lacks(day, 'precip');

/** For a day with no weakness and no hazard. */
export function goodDayClause(day: DayScore): Clause {
  const virtues = listed([sky(day) ?? [], calm(day) ?? 'a fresh breeze'].flat());
  return { what: isDry(day) ? `dry, with ${virtues}` : virtues, covers: [] };
}

/** What is good besides what has been said, briefest wording first. */
export function praises(day: DayScore, said: readonly Clause[]): string[] {
  const isSaid = (topic: Topic): boolean => said.some(({ covers }) => covers.includes(topic));
  const virtues = [
    isSaid('cloud') || isSaid('falling') ? undefined : sky(day),
    isSaid('wind') ? undefined : calm(day),
  ].filter((virtue) => virtue !== undefined);
  const lists = virtues.map((_, last) => listed(virtues.slice(0, last + 1)));
  return isDry(day) ? ['a dry day', ...lists.map((list) => `a dry day with ${list}`)] : lists;
}

const isFineAloft = ({ cloud, visibility, windKmh, gustKmh }: HourReading): boolean =>
  cloud === 'none' &&
  (visibility === 'good' || visibility === 'moderate') &&
  (windKmh ?? Infinity) < WIND_GRADE_KMH.impeding &&
  (gustKmh ?? Infinity) < GUST_GRADE_KMH.buffeting;

/** When the weather turns, if the whole morning is fine. Undefined also when it never turns. */
export function fineUntilHour(day: DayScore): number | undefined {
  if (day.partial) return undefined;
  const fromNine = day.hours.filter(({ hour }) => hour >= WINDOW.firstHour);
  const spoiling = [
    { hours: fromNine.filter((reading) => !isFineAloft(reading)).map(({ hour }) => hour) },
    {
      hours: fromNine.filter(({ precipMm }) => precipMm !== 0).map(({ hour }) => hour),
      isFall: true,
    },
    ...day.hazards.map((hazard) => spellOf(hazard, day)),
  ];
  const turn = Math.min(...spoiling.filter(({ hours }) => hours.length > 0).map(startHour));
  return turn >= MIDDAY && turn < Infinity ? turn : undefined;
}
