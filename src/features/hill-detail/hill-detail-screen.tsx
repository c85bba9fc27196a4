import { type ReactElement, useState } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { datesOf, type DayChoice } from '@/core/calendar/day-choice';
import type { Hill } from '@/core/hills/hill';
import { useChosenDates } from '@/hooks/use-chosen-day';
import { useToday } from '@/hooks/use-clock';
import { useForecastFooter } from '@/hooks/use-forecast-footer';
import { useHillForecast, useWantForecasts } from '@/hooks/use-forecasts';
import { useTheme } from '@/shared/ui/appearance';
import { ForecastFooter } from '@/shared/ui/forecast-footer';
import { Box } from '@/shared/ui/plain/plain';
import { Screen } from '@/shared/ui/screen';
import { PINNED_MAX_SCALE, Text } from '@/shared/ui/text';
import { space } from '@/shared/ui/theme';
import { BelowTheFold } from './below-the-fold';
import { DayCaveat } from './day-caveat';
import { DayHazards } from './day-hazards';
import { DayHeading } from './day-heading';
import { DayReport } from './day-report';
import { FavouriteStar } from './favourite-star';
import { Headline } from './headline';
import { HillFacts } from './hill-facts';
import { HillLinks } from './hill-links';
import { WeekStrip } from './week-strip';

export function HillDetailScreen({ hill }: { hill: Hill }): ReactElement {
  return (
    <Screen back title={hill.name} actions={<FavouriteStar hillId={hill.id} />}>
      <HillDetail hill={hill} />
    </Screen>
  );
}

function HillDetail({ hill }: { hill: Hill }): ReactElement {
  const today = useToday();
  const sharedDates = useChosenDates();
  const [choice, setChoice] = useState<DayChoice>();
  const dates = choice ? datesOf(choice, today) : sharedDates;

  useWantForecasts('open', [hill.id]);
  const forecast = useHillForecast(hill.id);
  const footer = useForecastFooter([hill], dates);
  const days = dates.map((date) => ({ hill, forecast, date, named: dates.length > 1 }));

  return (
    <>
      <ScrollView testID="detail-scroll" stickyHeaderIndices={[1]}>
        <HillFacts hill={hill} />
        <WeekStrip
          today={today}
          hillId={hill.id}
          forecast={forecast}
          chosen={dates}
          onChoose={(date) => setChoice({ day: 'date', date })}
        />
        <Box style={styles.body}>
          <Box style={styles.summary}>
            <DayHeading dates={dates} onChooseWeekend={() => setChoice({ day: 'weekend' })} />
            <Headline hillId={hill.id} dates={dates} />
            {days.map((day, index) => (
              <DayCaveat key={index} {...day} />
            ))}
          </Box>
          {days.map((day, index) => (
            <DayHazards key={index} {...day} />
          ))}
          {days[0] && <DayReport {...days[0]} />}
          <BelowTheFold>
            {days[1] && <DayReport {...days[1]} />}
            <HillLinks hill={hill} />
          </BelowTheFold>
        </Box>
      </ScrollView>
      <ForecastFooter {...footer} />
      <SafetyFooter />
    </>
  );
}

function SafetyFooter(): ReactElement {
  const backgroundColor = useTheme().contourWash;
  const paddingBottom = Math.max(useSafeAreaInsets().bottom, space.xs);
  return (
    <Box style={[styles.safety, { backgroundColor, paddingBottom }]}>
      <Text variant="tag" maxScale={PINNED_MAX_SCALE}>
        Mountain weather changes fast. Use your judgement, carry a map and compass, and be ready to
        turn back.
      </Text>
    </Box>
  );
}

const styles = StyleSheet.create({
  body: { padding: space.lg, paddingTop: space.xs, gap: space.xl },
  summary: { gap: space.sm },
  safety: { paddingHorizontal: space.lg, paddingTop: space.xs },
});
