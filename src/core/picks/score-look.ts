import type { ChosenDates } from '@/core/calendar/day-choice';
import { hazardLevelOn, type HillForecast } from '@/core/forecast/hill-forecast';
import { scoreFor } from '@/core/forecast/ranking';
import { type Band, BAND_NAMES, bandOf } from '@/core/score/rules/bands';
import { type HazardLevel, worstLevel } from '@/core/score/rules/hazard-levels';

export const NO_SCORE = '—';

/** The key of a score's colours in the theme. */
export type ScoreStyle = Band | 'danger' | 'outOfDate' | 'none';

/** How a score is shown, on a pill, a ring, a day of the week and a pin alike. */
export interface ScoreLook {
  score: number | null;
  style: ScoreStyle;
  /** What stands under the number. Null where a warning sign takes its place. */
  word: string | null;
  /** The worst hazard's level, unless it is only underfoot. */
  flag: Exclude<HazardLevel, 'underfoot'> | null;
  spoken: string;
}

/** A dangerous day is never praised, and nor is one that newer forecasts contradict. */
export function scoreLook(
  forecast: HillForecast | undefined,
  dates: ChosenDates,
  isOutOfDate = false,
): ScoreLook {
  const score = scoreFor(forecast, dates);
  const level = forecast ? worstLevel(dates.map((date) => hazardLevelOn(forecast, date))) : null;
  const flag = level === 'underfoot' ? null : level;
  const band = score === null ? null : bandOf(score);
  const look = (style: ScoreStyle, word: string | null, meaning: string): ScoreLook => ({
    score,
    style,
    word,
    flag,
    spoken: `${score ?? 'No score'}${meaning && `, ${meaning}`}`,
  });

  if (flag === 'serious') {
    return band === 'poor'
      ? look('danger', BAND_NAMES.poor, `${BAND_NAMES.poor}, serious hazard`)
      : look('danger', null, 'serious hazard');
  }
  if (!band) return look('none', '', '');
  if (isOutOfDate) return look('outOfDate', 'Old', 'out of date');
  return look(band, BAND_NAMES[band], BAND_NAMES[band]);
}
