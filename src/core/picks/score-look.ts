import type { ChosenDates } from '@/core/calendar/day-choice';
import { hazardLevelOn, type HillForecast } from '@/core/forecast/hill-forecast';
import { scoreFor } from '@/core/forecast/ranking';
import { type Band, BAND_NAMES, bandOf } from '@/core/score/rules/bands';
import { type HazardLevel, worstLevel } from '@/core/score/rules/hazard-levels';

export const NO_SCORE = '—';

/** The key of a score's colours in the theme. */
export type ScoreStyle = Band | 'danger' | 'outOfDate' | 'none';

/** The part of a score's look that needs no words, since a map works it out for every hill. */
export interface ScoreMark {
  score: number | null;
  style: ScoreStyle;
  /** The worst hazard's level, unless it is only underfoot. */
  flag: Exclude<HazardLevel, 'underfoot'> | null;
}

/** How a score is shown, on a pill, a ring and a day of the week alike. */
export interface ScoreLook extends ScoreMark {
  /** What stands under the number. Null where a warning sign takes its place. */
  word: string | null;
  spoken: string;
}

/** A dangerous day is never praised, and nor is one that newer forecasts contradict. */
export function scoreMark(
  forecast: HillForecast | undefined,
  dates: ChosenDates,
  isOutOfDate: boolean,
): ScoreMark {
  const score = scoreFor(forecast, dates);
  const level = forecast ? worstLevel(dates.map((date) => hazardLevelOn(forecast, date))) : null;
  const flag = level === 'underfoot' ? null : level;
  if (flag === 'serious') return { score, flag, style: 'danger' };
  if (score === null) return { score, flag, style: 'none' };
  return { score, flag, style: isOutOfDate ? 'outOfDate' : bandOf(score) };
}

function wordsFor({ score, style }: ScoreMark): [word: string | null, meaning: string] {
  switch (style) {
    case 'danger':
      return score !== null && bandOf(score) === 'poor'
        ? [BAND_NAMES.poor, `${BAND_NAMES.poor}, serious hazard`]
        : [null, 'serious hazard'];
    case 'none':
      return ['', ''];
    case 'outOfDate':
      return ['Old', 'out of date'];
    default:
      return [BAND_NAMES[style], BAND_NAMES[style]];
  }
}

export function scoreLook(
  forecast: HillForecast | undefined,
  dates: ChosenDates,
  isOutOfDate = false,
): ScoreLook {
  const mark = scoreMark(forecast, dates, isOutOfDate);
  const [word, meaning] = wordsFor(mark);
  return { ...mark, word, spoken: `${mark.score ?? 'No score'}${meaning && `, ${meaning}`}` };
}
