import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { dayAndMonth, dayOfMonth, shortWeekdayName, weekdayName } from '@/core/calendar/date-names';
import { weekFrom } from '@/core/calendar/day-choice';
import type { UkDate } from '@/core/calendar/uk-clock';
import { dayOn, type HillForecast } from '@/core/forecast/hill-forecast';
import { scoreLook } from '@/core/picks/score-look';
import { hazardLabel } from '@/core/score/words/hazard-words';
import { useTheme } from '@/shared/ui/appearance';
import { Icon } from '@/shared/ui/icon';
import { ScorePill } from '@/shared/ui/score-pill';
import { Text } from '@/shared/ui/text';
import { space } from '@/shared/ui/theme';
import { Touchable } from '@/shared/ui/touchable';

interface Props {
  today: UkDate;
  forecast: HillForecast | undefined;
  chosen: readonly UkDate[];
  onChoose: (date: UkDate) => void;
}

export function WeekStrip({ today, forecast, chosen, onChoose }: Props): ReactElement {
  const theme = useTheme();
  return (
    <View style={{ backgroundColor: theme.paper }}>
      <View
        role="radiogroup"
        aria-label="Day"
        style={[styles.strip, { borderColor: theme.hairline }]}
      >
        {weekFrom(today).map((date, index) => {
          const { hazards = [], partial = false } = (forecast && dayOn(forecast, date)) ?? {};
          const look = scoreLook(forecast, [date]);
          const on = chosen.includes(date);
          const spoken = [
            `${weekdayName(date)} ${dayAndMonth(date)}`,
            look.spoken,
            ...hazards.map(hazardLabel),
            ...(partial ? ['Partial'] : []),
          ];
          return (
            <Touchable
              key={date}
              testID={`day-${index + 1}`}
              role="radio"
              aria-checked={on}
              aria-label={spoken.join('; ')}
              onPress={() => onChoose(date)}
              style={[
                styles.day,
                on && { borderColor: theme.action, backgroundColor: theme.actionWash },
              ]}
            >
              <Text variant="tag" tone={on ? 'action' : 'muted'} maxScale={1} numberOfLines={1}>
                {`${shortWeekdayName(date)} ${dayOfMonth(date)}`}
              </Text>
              <ScorePill compact look={look} />
              <View style={[styles.flags, hazards.length > 0 && { backgroundColor: theme.danger }]}>
                {hazards.length > 0 && <Icon name="hazard" tone="onFill" size={12} />}
                {partial && (
                  <Text variant="tag" tone={hazards.length > 0 ? 'onFill' : 'danger'} maxScale={1}>
                    Part
                  </Text>
                )}
              </View>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  strip: {
    flexDirection: 'row',
    justifyContent: 'center',
    paddingHorizontal: space.xs,
    borderBottomWidth: 1,
  },
  day: {
    flex: 1,
    alignItems: 'center',
    gap: space.xxs,
    paddingHorizontal: space.xxs,
    paddingVertical: space.xs,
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
