import type { ReactElement } from 'react';
import { StyleSheet, type TextStyle } from 'react-native';
import { weakMapMemoize } from 'reselect';
import { useFontScale, useTheme } from './appearance';
import { drawWords, type WordsProps } from './plain/plain';
import { TYPE, type TypeVariant } from './theme';

export type Tone = 'ink' | 'muted' | 'action' | 'contour' | 'danger' | 'caution' | 'onFill';

/** Text that never scrolls away grows less, or a small phone would show nothing else. */
export const PINNED_MAX_SCALE = 1.3;

export function scaledType(variant: TypeVariant, scale: number): TextStyle {
  const type = TYPE[variant];
  return { ...type, fontSize: type.fontSize * scale, lineHeight: type.lineHeight * scale };
}

/** Made once for each look. The web turns it into classes, which cost far less than inline styles. */
const styleOf = weakMapMemoize(
  (variant: TypeVariant, scale: number, color: string): TextStyle =>
    StyleSheet.create({ text: { ...scaledType(variant, scale), color } }).text,
);

interface Props extends WordsProps {
  variant?: TypeVariant;
  tone?: Tone;
  /** In place of a tone, on a swatch that has its own ink. */
  color?: string;
  /** For text that is already large, or lives in a space that cannot grow. */
  maxScale?: number;
}

export function Text({
  variant = 'body',
  tone = 'ink',
  color,
  maxScale = Infinity,
  ...props
}: Props): ReactElement {
  const theme = useTheme();
  const look = styleOf(variant, Math.min(useFontScale(), maxScale), color ?? theme[tone]);
  return drawWords(look, props);
}
