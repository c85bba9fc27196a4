import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { NO_SCORE } from '@/core/picks/outlook';
import { BAND_NAMES, bandOf } from '@/core/score/rules/bands';
import { useTheme } from './appearance';
import { Text } from './text';
import { space } from './theme';

export const PILL_MAX_SCALE = 1.3;

export const spokenScore = (score: number | null): string =>
  score === null ? 'No score' : `${score}, ${BAND_NAMES[bandOf(score)]}`;

interface Props {
  score: number | null;
  compact?: boolean;
  testID?: string;
}

/** The band's name goes with its colour, so nobody has to tell the colours apart. */
export function ScorePill({ score, compact = false, testID }: Props): ReactElement {
  const band = score === null ? undefined : bandOf(score);
  const { fill, text: color } = useTheme().band[band ?? 'none'];
  const maxScale = compact ? 1.15 : PILL_MAX_SCALE;
  return (
    <View testID={testID} style={[styles.pill, { backgroundColor: fill }]}>
      <Text variant={compact ? 'strong' : 'title'} maxScale={maxScale} style={{ color }}>
        {score ?? NO_SCORE}
      </Text>
      <Text variant="tag" maxScale={maxScale} style={[styles.band, { color }]}>
        {band ? BAND_NAMES[band] : '\u00A0'}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  pill: { alignSelf: 'stretch', alignItems: 'center', paddingVertical: space.xs },
  band: { marginTop: -space.xxs },
});
