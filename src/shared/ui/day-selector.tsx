import { type ReactElement, useEffect, useMemo, useRef, useState } from 'react';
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
const LEAD_IN = 190;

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

interface DayProps extends Pick<DaySelectorProps, 'onChoose'> {
  option: DayChoice;
  isChosen: boolean;
  onPlace: (label: string, x: number) => void;
}

function Day({ option, isChosen, onChoose, onPlace }: DayProps): ReactElement {
  const { action } = useTheme();
  const label = labelOf(option);
  return (
    <Touchable
      role="radio"
      aria-checked={isChosen}
      onPress={() => onChoose(option)}
      onLayout={({ nativeEvent }) => onPlace(label, nativeEvent.layout.x)}
      style={[styles.day, { borderColor: isChosen ? action : 'transparent' }]}
    >
      <Text variant="strong" tone={isChosen ? 'action' : 'muted'} maxScale={1.5}>
        {label}
      </Text>
    </Touchable>
  );
}

export function DaySelector({ today, choice, onChoose }: DaySelectorProps): ReactElement {
  const theme = useTheme();
  const scroller = useRef<ScrollView>(null);
  const [offsets, setOffsets] = useState<Record<string, number>>({});
  const options = useMemo(() => choicesFrom(today), [today]);
  const place = (label: string, x: number): void =>
    setOffsets((known) => ({ ...known, [label]: x }));
  const scrollX = Math.max(0, (offsets[labelOf(choice)] ?? 0) - LEAD_IN);
  const scrolledToX = useRef(0);
  useEffect(() => {
    // On the web, even a scroll to the same place lays out the whole page.
    if (scrollX !== scrolledToX.current) scroller.current?.scrollTo({ x: scrollX });
    scrolledToX.current = scrollX;
  }, [scrollX]);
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
      {options.map((option) => (
        <Day
          key={labelOf(option)}
          option={option}
          isChosen={labelOf(option) === labelOf(choice)}
          onChoose={onChoose}
          onPlace={place}
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  bar: { flexGrow: 0, flexShrink: 0, borderBottomWidth: 1 },
  days: { paddingHorizontal: space.xs },
  day: { paddingHorizontal: space.md, paddingTop: 3, borderBottomWidth: 3 },
});
