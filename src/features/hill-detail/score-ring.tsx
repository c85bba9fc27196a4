import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { NO_SCORE, type ScoreLook } from '@/core/picks/score-look';
import { useTheme } from '@/shared/ui/appearance';
import { Icon } from '@/shared/ui/icon';
import { Text } from '@/shared/ui/text';

const SIZE = 104;
const STROKE = 9;
const CENTRE = SIZE / 2;
const RADIUS = CENTRE - STROKE / 2;
const CIRCUMFERENCE = 2 * Math.PI * RADIUS;

export function ScoreRing({ look }: { look: ScoreLook }): ReactElement {
  const { score, style, word, spoken } = look;
  const theme = useTheme();
  const isOutOfDate = style === 'outOfDate';
  const circle = { cx: CENTRE, cy: CENTRE, r: RADIUS, strokeWidth: STROKE, fill: 'none' };
  return (
    <View accessible role="img" aria-label={spoken} style={styles.ring}>
      <Svg width={SIZE} height={SIZE} style={styles.arc}>
        <Circle {...circle} stroke={theme.hairline} />
        {score !== null && (
          <Circle
            {...circle}
            stroke={isOutOfDate ? theme.keyline : theme.band[style].fill}
            strokeDasharray={`${(CIRCUMFERENCE * score) / 100} ${CIRCUMFERENCE}`}
            transform={`rotate(-90 ${CENTRE} ${CENTRE})`}
          />
        )}
      </Svg>
      <Text
        testID="detail-score"
        variant="figure"
        tone={style === 'danger' ? 'danger' : 'ink'}
        maxScale={1}
        style={isOutOfDate && styles.struck}
      >
        {score ?? NO_SCORE}
      </Text>
      {word === null && <Icon name="hazard" tone="danger" />}
      {!!word && (
        <Text testID="detail-band" variant="control" maxScale={1} style={styles.band}>
          {word}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  ring: { width: SIZE, height: SIZE, alignItems: 'center', justifyContent: 'center' },
  arc: { position: 'absolute' },
  struck: { textDecorationLine: 'line-through' },
  band: { marginTop: -4 },
});
