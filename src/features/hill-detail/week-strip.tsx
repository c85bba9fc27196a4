import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { dayAndMonth, dayOfMonth, shortWeekdayName, weekdayName } from '@/core/calendar/date-names';
import { weekFrom } from '@/core/calendar/day-choice';
import type { UkDate } from '@/core/calendar/uk-clock';
import {
  fetchedAtMsOn,
  hazardsOn,
  type HillForecast,
  isPartialOn,
} from '@/core/forecast/hill-forecast';
import { isOutlookOn } from '@/core/forecast/lead-time';
import type { HillId } from '@/core/hills/hill';
import { scoreLook } from '@/core/picks/score-look';
import { hazardLabel } from '@/core/score/words/hazard-words';
import { useIsOutOfDate } from '@/hooks/use-out-of-date';
import { useTheme } from '@/shared/ui/appearance';
import { Icon } from '@/shared/ui/icon';
import { Box } from '@/shared/ui/plain/plain';
import { ScorePill } from '@/shared/ui/score-pill';
import { Text } from '@/shared/ui/text';
import { space } from '@/shared/ui/theme';
import { Touchable } from '@/shared/ui/touchable';

interface Props {
  today: UkDate;
  hillId: HillId;
  forecast: HillForecast | undefined;
  chosen: readonly UkDate[];
  onChoose: (date: UkDate) => void;
}

export function WeekStrip({ today, hillId, forecast, chosen, onChoose }: Props): ReactElement {
  const theme = useTheme();
  const week = weekFrom(today);
  const outlook = week.map((date) => forecast !== undefined && isOutlookOn(forecast, date));
  return (
    <Box style={[styles.strip, { backgroundColor: theme.paper, borderColor: theme.hairline }]}>
      <View aria-hidden style={styles.caption}>
        {outlook.includes(true) && (
          <>
            <Box style={{ flex: outlook.indexOf(true) }} />
            <Box style={[styles.outlook, { flex: outlook.filter(Boolean).length }]}>
              <Text variant="tag" tone="muted" maxScale={1} numberOfLines={1}>
                Outlook
              </Text>
              <Box style={[styles.rule, { backgroundColor: theme.keyline }]} />
            </Box>
          </>
        )}
      </View>
      <View role="radiogroup" aria-label="Day" style={styles.days}>
        {week.map((date, index) => (
          <StripDay
            key={date}
            testID={`day-${index + 1}`}
            hillId={hillId}
            forecast={forecast}
            date={date}
            isOutlook={outlook[index] ?? false}
            isChosen={chosen.includes(date)}
            onChoose={onChoose}
          />
        ))}
      </View>
    </Box>
  );
}

interface DayProps extends Pick<Props, 'hillId' | 'forecast' | 'onChoose'> {
  testID: string;
  date: UkDate;
  isOutlook: boolean;
  isChosen: boolean;
}

function StripDay(props: DayProps): ReactElement {
  const { testID, hillId, forecast, date, isOutlook, isChosen, onChoose } = props;
  const theme = useTheme();
  const look = scoreLook(forecast, [date], useIsOutOfDate(hillId, [date]));
  const isPartial = !!forecast && isPartialOn(forecast, date);
  // The footer gives the age of the chosen day, which a day kept from an earlier answer does not share.
  const isKept = !!forecast && fetchedAtMsOn(forecast, date) < forecast.fetchedAtMs;
  const tag = isKept ? 'Older' : isPartial && 'Part';
  const spoken = [
    `${weekdayName(date)} ${dayAndMonth(date)}`,
    look.spoken,
    ...(forecast ? hazardsOn(forecast, date).map(hazardLabel) : []),
    ...(isPartial ? ['Partial'] : []),
    ...(isKept ? ['From an older forecast'] : []),
    ...(isOutlook ? ['Outlook'] : []),
  ];
  // A pill that bears the warning sign needs no second one.
  const flag = look.flag && look.word !== null ? theme.hazard[look.flag] : undefined;
  return (
    <Touchable
      testID={testID}
      role="radio"
      aria-checked={isChosen}
      aria-label={spoken.join('; ')}
      onPress={() => onChoose(date)}
      style={[
        styles.day,
        isChosen && { borderColor: theme.action, backgroundColor: theme.actionWash },
      ]}
    >
      <Text variant="tag" tone={isChosen ? 'action' : 'muted'} maxScale={1} numberOfLines={1}>
        {`${shortWeekdayName(date)} ${dayOfMonth(date)}`}
      </Text>
      <ScorePill compact look={look} />
      <Box style={[styles.flags, { backgroundColor: flag?.fill }]}>
        {flag && <Icon name="hazard" color={flag.text} size={12} />}
        {!!tag && (
          <Text variant="tag" maxScale={1} color={flag?.text ?? theme.danger}>
            {tag}
          </Text>
        )}
      </Box>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  strip: { paddingHorizontal: space.xs, borderBottomWidth: 1 },
  caption: { flexDirection: 'row', height: 16 },
  outlook: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
  rule: { flex: 1, height: 1, marginRight: space.xxs },
  days: { flexDirection: 'row', justifyContent: 'center' },
  day: {
    flex: 1,
    alignItems: 'center',
    gap: space.xxs,
    padding: space.xxs,
    borderBottomWidth: 3,
    borderColor: 'transparent',
  },
  flags: {
    alignSelf: 'stretch',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    height: 16,
  },
});
