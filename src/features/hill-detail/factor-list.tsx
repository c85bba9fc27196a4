import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { bandOf } from '@/core/score/rules/bands';
import type { DayScore } from '@/core/score/rules/day-score';
import { explainDay, freezingLevel } from '@/core/score/words/explain';
import type { WindUnit } from '@/core/units';
import { useTheme } from '@/shared/ui/appearance';
import { Box } from '@/shared/ui/plain/plain';
import { Text } from '@/shared/ui/text';
import { space } from '@/shared/ui/theme';

interface Props {
  day: DayScore;
  heightM: number;
  windUnit: WindUnit;
  /** Its bars then lose their bands' colours. */
  isOutOfDate: boolean;
}

/** Each factor's sub-score, weight and measured value, so that a walker can check the sum. */
export function FactorList({ day, heightM, windUnit, isOutOfDate }: Props): ReactElement {
  const theme = useTheme();
  const { factors, notes } = explainDay(day, windUnit);
  const freezing = freezingLevel(day, heightM);
  const fillFor = (score: number): string =>
    isOutOfDate ? theme.keyline : theme.band[bandOf(score)].fill;
  return (
    <Box style={styles.list}>
      {notes.map((note) => (
        <Text key={note} variant="control" tone="danger">
          {note}
        </Text>
      ))}
      {factors.map(({ factor, name, score, weightPct, measured }) => (
        <View key={factor} accessible testID={`factor-${factor}`} style={styles.factor}>
          <Box style={styles.line}>
            <Box style={styles.words}>
              <Text variant="strong">
                {name}
                <Text variant="small" tone="muted">{`  ${weightPct}%`}</Text>
              </Text>
              <Text variant="small">{measured}</Text>
              {factor === 'temp' && freezing && <Text variant="small">{freezing}</Text>}
            </Box>
            <Text variant="lead">{score}</Text>
          </Box>
          <Box style={{ backgroundColor: theme.hairline }}>
            <Box style={[styles.bar, { width: `${score}%`, backgroundColor: fillFor(score) }]} />
          </Box>
        </View>
      ))}
    </Box>
  );
}

const styles = StyleSheet.create({
  list: { gap: space.md },
  factor: { gap: space.xs },
  line: { flexDirection: 'row', alignItems: 'flex-end', gap: space.md },
  words: { flex: 1 },
  bar: { height: 5 },
});
