/** Which of two forecasts of one day to believe, when the newer has gaps. */

import type { DayScore, Gap } from '@/core/score/rules/day-score';
import { isSerious } from '@/core/score/rules/hazard-levels';
import { FAMILY_OF, type Hazard, type HazardFamily, worseFirst } from '@/core/score/rules/hazards';

/** The gaps in which each serious hazard could go unseen. */
const HIDDEN_BY: Partial<Record<HazardFamily, readonly Gap[]>> = {
  wind: ['wind', 'gust', 'upperWind'],
  thunder: ['thunder'],
  whiteout: ['visibility', 'cloud', 'precip', 'temp'],
  freezingRain: ['thunder'],
  heavyFall: ['precip'],
};

/** The hazards of `day` that `other` lacks, or has only in a milder form. */
const hazardsOnlyIn = (day: DayScore, other: DayScore): Hazard[] =>
  day.hazards.filter(
    (hazard) =>
      !other.hazards.some(
        (rival) =>
          FAMILY_OF[rival.kind] === FAMILY_OF[hazard.kind] && worseFirst(rival, hazard) <= 0,
      ),
  );

/**
 * The older day is better if it has a score that the newer lacks, or a serious warning that the
 * newer is blind to. But a newer hazard gives way only to such a warning, and a serious one never.
 */
export function isOlderDayBetter(older: DayScore, newer: DayScore): boolean {
  const news = hazardsOnlyIn(newer, older);
  if (news.some(isSerious)) return false;

  const newGaps = newer.gaps.filter((gap) => !older.gaps.includes(gap));
  const wouldLoseWarning = hazardsOnlyIn(older, newer).some(
    (hazard) =>
      isSerious(hazard) && HIDDEN_BY[FAMILY_OF[hazard.kind]]?.some((gap) => newGaps.includes(gap)),
  );
  return wouldLoseWarning || (news.length === 0 && newer.score === null && older.score !== null);
}
