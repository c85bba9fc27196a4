import type { ChosenDates } from '@/core/calendar/day-choice';
import type { Hill } from '@/core/hills/hill';
import { roundHalfUp } from '@/core/score/arithmetic';
import { type HillForecast, scoreOn } from './hill-forecast';

export const weekendScore = (saturday: number | null, sunday: number | null): number | null =>
  saturday === null || sunday === null ? null : roundHalfUp((saturday + sunday) / 2);

export function scoreFor(forecast: HillForecast | undefined, dates: ChosenDates): number | null {
  if (!forecast) return null;
  const first = scoreOn(forecast, dates[0]);
  return dates.length === 1 ? first : weekendScore(first, scoreOn(forecast, dates[1]));
}

const BEST_SCORE = 100;

/**
 * Best score first, and hills without one last. Ties keep the order given, which for the catalogue
 * is highest first and then by number. With so few scores, dealing into piles beats any sort.
 */
export function rankByScore(
  hills: readonly Hill[],
  scoreOf: (hill: Hill) => number | null,
): Hill[] {
  const piles = Array.from({ length: BEST_SCORE + 2 }, (): Hill[] => []);
  hills.forEach((hill) => piles[BEST_SCORE - (scoreOf(hill) ?? -1)]?.push(hill));
  return ([] as Hill[]).concat(...piles);
}
