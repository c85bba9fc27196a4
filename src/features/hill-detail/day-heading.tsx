import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { dayAndMonth, weekdayName } from '@/core/calendar/date-names';
import type { ChosenDates } from '@/core/calendar/day-choice';
import { useTheme } from '@/shared/ui/appearance';
import { Box } from '@/shared/ui/plain/plain';
import { Text } from '@/shared/ui/text';
import { space } from '@/shared/ui/theme';
import { Touchable } from '@/shared/ui/touchable';

interface Props {
  dates: ChosenDates;
  onChooseWeekend: () => void;
}

/** Names what is shown. The weekend is chosen here, since a small phone's strip has no eighth place. */
export function DayHeading({ dates, onChooseWeekend }: Props): ReactElement {
  const theme = useTheme();
  const isWeekend = dates.length > 1;
  return (
    <Box style={styles.row}>
      <Text role="heading" aria-level={2} variant="legend" tone="muted" style={styles.heading}>
        {`${isWeekend ? 'Weekend of' : weekdayName(dates[0])} ${dayAndMonth(dates[0])}`}
      </Text>
      <Touchable role="radio" aria-checked={isWeekend} onPress={onChooseWeekend}>
        <Box
          style={[
            styles.choice,
            { borderColor: theme.action, backgroundColor: isWeekend ? theme.action : theme.panel },
          ]}
        >
          <Text variant="control" tone={isWeekend ? 'onFill' : 'action'} maxScale={1.5}>
            Weekend
          </Text>
        </Box>
      </Touchable>
    </Box>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  heading: { flex: 1 },
  choice: { paddingHorizontal: space.md, paddingVertical: space.xs, borderWidth: 1 },
});
