import { useMemo } from 'react';
import { useWindowDimensions } from 'react-native';
import { MAX_SUMMARY_LENGTH } from '@/core/score/words/summary';
import { useFontScale } from './appearance';
import { BADGE_BORDER } from './badges';
import { PILL_MAX_SCALE } from './score-pill';
import { MAX_CONTENT_WIDTH, space, TYPE } from './theme';

export const ROW_SPACING = {
  side: space.lg,
  top: space.sm + space.xxs,
  afterPill: space.md,
  aroundBadges: space.xs,
} as const;

const PILL_WIDTH = 52;
/** What wrapping at a word leaves unused of a line, and the mean width of Cabin's letters. */
const RAGGED_LETTERS = 3.5;
const LETTER_WIDTH = 0.43 * TYPE.small.fontSize;

export interface HillRowLayout {
  height: number;
  pillWidth: number;
  badgesHeight: number;
  summaryLines: number;
  summaryHeight: number;
}

/**
 * Every row is the same height, so that a long list need measure none of them. It has room for the
 * longest summary, and on a weekend for a line about the other day.
 */
export function useHillRowLayout(dayCount: number, controlsWidth = 0): HillRowLayout {
  const scale = useFontScale();
  const rowWidth = Math.min(useWindowDimensions().width, MAX_CONTENT_WIDTH) - controlsWidth;
  return useMemo(() => {
    const { side, top, afterPill, aroundBadges } = ROW_SPACING;
    const markScale = Math.min(scale, PILL_MAX_SCALE);
    const pillWidth = PILL_WIDTH * markScale;
    const lineLetters = (rowWidth - 2 * side - pillWidth - afterPill) / (LETTER_WIDTH * scale);
    const summaryLines =
      Math.max(2, Math.ceil(MAX_SUMMARY_LENGTH / Math.max(lineLetters - RAGGED_LETTERS, 1))) +
      (dayCount - 1);
    const summaryHeight = summaryLines * TYPE.small.lineHeight * scale;
    const badgesHeight = TYPE.tag.lineHeight * markScale + 2 * BADGE_BORDER;
    const headHeight = (TYPE.strong.lineHeight + TYPE.small.lineHeight) * scale;
    const height = Math.ceil(headHeight + badgesHeight + summaryHeight + 2 * (top + aroundBadges));
    return { height, pillWidth, badgesHeight, summaryLines, summaryHeight };
  }, [scale, rowWidth, dayCount]);
}
