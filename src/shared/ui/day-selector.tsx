import { type ReactElement, useEffect, useRef, useState } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { dayOfMonth, shortWeekdayName } from '@/core/calendar/date-names';
import { type DayChoice, weekFrom } from '@/core/calendar/day-choice';
import type { UkDate } from '@/core/calendar/uk-clock';
import { useTheme } from './appearance';
import { Text } from './text';
import { space } from './theme';
import { Touchable } from './touchable';

export interface DaySelectorProps {
  today: UkDate;
  choice: DayChoice;
  onChoose: (choice: DayChoice) => void;
}

const NAMED_DAYS = { today: 'Today', tomorrow: 'Tomorrow', weekend: 'Weekend' };
/** How much of the days before the chosen one stays in view. */
const LEAD_IN = 180;

const labelOf = (choice: DayChoice): string =>
  choice.day === 'date'
    ? `${shortWeekdayName(choice.date)} ${dayOfMonth(choice.date)}`
    : NAMED_DAYS[choice.day];

const choicesFrom = (today: UkDate): DayChoice[] => [
  { day: 'today' },
  { day: 'tomorrow' },
  { day: 'weekend' },
  ...weekFrom(today)
    .slice(2)
    .map((date): DayChoice => ({ day: 'date', date })),
];

export function DaySelector({ today, choice, onChoose }: DaySelectorProps): ReactElement {
  const theme = useTheme();
  const scroller = useRef<ScrollView>(null);
  const [offsets, setOffsets] = useState<Record<string, number>>({});
  const chosenOffset = offsets[labelOf(choice)] ?? 0;
  useEffect(() => {
    scroller.current?.scrollTo({ x: Math.max(0, chosenOffset - LEAD_IN) });
  }, [chosenOffset]);
  return (
    <ScrollView
      ref={scroller}
      horizontal
      role="radiogroup"
      aria-label="Day"
      showsHorizontalScrollIndicator={false}
      style={[styles.bar, { borderColor: theme.hairline }]}
      contentContainerStyle={styles.days}
    >
      {choicesFrom(today).map((option) => {
        const label = labelOf(option);
        const chosen = label === labelOf(choice);
        return (
          <Touchable
            key={label}
            role="radio"
            aria-checked={chosen}
            onPress={() => onChoose(option)}
            onLayout={({ nativeEvent: { layout } }) =>
              setOffsets((known) => ({ ...known, [label]: layout.x }))
            }
            style={[styles.day, { borderColor: chosen ? theme.action : 'transparent' }]}
          >
            <Text variant="strong" tone={chosen ? 'action' : 'muted'} maxScale={1.5}>
              {label}
            </Text>
          </Touchable>
        );
      })}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  bar: { flexGrow: 0, flexShrink: 0, borderBottomWidth: 1 },
  days: { paddingHorizontal: space.xs },
  day: { paddingHorizontal: space.md, paddingTop: 3, borderBottomWidth: 3 },
});
