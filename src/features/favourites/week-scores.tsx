import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { shortWeekdayName } from '@/core/calendar/date-names';
import type { HillId } from '@/core/hills/hill';
import { openHill } from '@/shared/navigation';
import { useTheme } from '@/shared/ui/appearance';
import { ROW_SPACING } from '@/shared/ui/hill-row-layout';
import { Box } from '@/shared/ui/plain/plain';
import { Text } from '@/shared/ui/text';
import { space } from '@/shared/ui/theme';
import { Touchable } from '@/shared/ui/touchable';
import { useWeekLook } from './use-week-look';

/** Seven days of "100?" must fit across a small phone. */
const SCORE_MAX_SCALE = 1.15;
export const WEEK_HEIGHT = 52;

/** Text, since a screen of stormy weeks would need dozens of drawn signs, and open slowly. */
const HAZARD_MARK = '! ';

export function WeekScores({
  hillId,
  disabled,
}: {
  hillId: HillId;
  disabled: boolean;
}): ReactElement {
  const days = useWeekLook(hillId);
  const { band, hazard } = useTheme();
  return (
    <Touchable
      testID={`week-${hillId}`}
      aria-label={`The week: ${days.map(({ spoken }) => spoken).join('; ')}`}
      disabled={disabled}
      onPress={() => openHill(hillId)}
      style={styles.week}
    >
      {days.map((day) => {
        const mark = day.flag ? hazard[day.flag] : undefined;
        const { fill, text: color } = band[day.style];
        return (
          <Box key={day.date} style={styles.day}>
            <Text
              variant="tag"
              tone="muted"
              maxScale={1}
              style={[styles.centred, mark && { color: mark.text, backgroundColor: mark.fill }]}
            >
              {`${mark ? HAZARD_MARK : ''}${shortWeekdayName(day.date)}`}
            </Text>
            <Text
              variant="control"
              maxScale={SCORE_MAX_SCALE}
              style={[
                styles.score,
                { borderColor: fill },
                !day.isHollow && { color, backgroundColor: fill },
                day.style === 'outOfDate' && styles.struck,
              ]}
            >
              {day.text}
            </Text>
          </Box>
        );
      })}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  week: {
    flexDirection: 'row',
    gap: space.xxs,
    height: WEEK_HEIGHT,
    paddingHorizontal: ROW_SPACING.side,
  },
  day: { flex: 1 },
  score: { borderWidth: 2, textAlign: 'center' },
  struck: { textDecorationLine: 'line-through' },
  centred: { textAlign: 'center' },
});
