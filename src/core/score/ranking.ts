import type { Hill } from '@/core/hills/hill';
import { roundHalfUp } from './arithmetic';

export const weekendScore = (saturday: number | null, sunday: number | null): number | null =>
  saturday === null || sunday === null ? null : roundHalfUp((saturday + sunday) / 2);

const NO_SCORE = -1;

/** Best score first, then highest, then lowest hill number. Hills without a score come last. */
export function rankByScore(
  hills: readonly Hill[],
  scoreOf: (hill: Hill) => number | null,
): Hill[] {
  return hills
    .map((hill) => ({ hill, score: scoreOf(hill) ?? NO_SCORE }))
    .sort(
      (a, b) =>
        b.score - a.score ||
        b.hill.heightM - a.hill.heightM ||
        Number(a.hill.id) - Number(b.hill.id),
    )
    .map(({ hill }) => hill);
}
