import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { NO_SCORE, type ScoreLook } from '@/core/picks/score-look';
import { useFontScale, useTheme } from './appearance';
import { filled } from './filled';
import { Icon } from './icon';
import { Box } from './plain/plain';
import { Text } from './text';
import { space, TYPE } from './theme';

export const PILL_MAX_SCALE = 1.3;
const COMPACT_MAX_SCALE = 1.15;

interface Props {
  look: ScoreLook;
  compact?: boolean;
  testID?: string;
}

/** A word or a sign goes with each colour, so nobody has to tell the colours apart. */
export function ScorePill({ look, compact = false, testID }: Props): ReactElement {
  const { fill, text: color } = useTheme().band[look.style];
  const maxScale = compact ? COMPACT_MAX_SCALE : PILL_MAX_SCALE;
  const wordHeight = TYPE.tag.lineHeight * Math.min(useFontScale(), maxScale);
  return (
    <Box testID={testID} style={[styles.pill, filled(fill)]}>
      <Text
        variant={compact ? 'strong' : 'title'}
        maxScale={maxScale}
        color={color}
        style={look.style === 'outOfDate' && styles.struck}
      >
        {look.score ?? NO_SCORE}
      </Text>
      {look.word === null ? (
        <Box style={styles.word}>
          <Icon name="hazard" color={color} size={wordHeight} />
        </Box>
      ) : (
        <Text variant="tag" maxScale={maxScale} color={color} style={styles.word}>
          {look.word || '\u00A0'}
        </Text>
      )}
    </Box>
  );
}

const styles = StyleSheet.create({
  pill: { alignSelf: 'stretch', alignItems: 'center', paddingVertical: space.xs },
  struck: { textDecorationLine: 'line-through' },
  word: { marginTop: -space.xxs },
});
