import type { Hill } from '@/core/hills/hill';
import { roundHalfUp } from './arithmetic';

export const weekendScore = (saturday: number | null, sunday: number | null): number | null =>
  saturday === null || sunday === null ? null : roundHalfUp((saturday + sunday) / 2);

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
