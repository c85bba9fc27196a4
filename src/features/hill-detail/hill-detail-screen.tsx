import { type ReactElement, useDeferredValue, useMemo, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { dayAndMonth, weekdayName } from '@/core/calendar/date-names';
import { type ChosenDates, datesOf } from '@/core/calendar/day-choice';
import type { UkDate } from '@/core/calendar/uk-clock';
import type { Hill } from '@/core/hills/hill';
import { useChosenDates } from '@/hooks/use-chosen-day';
import { useToday } from '@/hooks/use-clock';
import { useForecastFooter } from '@/hooks/use-forecast-footer';
import { useHillForecast, useWantForecasts } from '@/hooks/use-forecasts';
import { useOutlook } from '@/hooks/use-outlook';
import { useTheme } from '@/shared/ui/appearance';
import { ForecastFooter } from '@/shared/ui/forecast-footer';
import { Screen } from '@/shared/ui/screen';
import { PINNED_MAX_SCALE, Text } from '@/shared/ui/text';
import { space } from '@/shared/ui/theme';
import { DayHazards, DayReport } from './day-report';
import { FavouriteStar } from './favourite-star';
import { HillFacts } from './hill-facts';
import { HillLinks } from './hill-links';
import { Verdict } from './verdict';
import { WeekStrip } from './week-strip';

export function HillDetailScreen({ hill }: { hill: Hill }): ReactElement {
  return (
    <Screen back title={hill.name} actions={<FavouriteStar hillId={hill.id} />}>
      <HillDetail hill={hill} />
    </Screen>
  );
}

const headingFor = (dates: ChosenDates): string =>
  dates.length === 1
    ? `${weekdayName(dates[0])} ${dayAndMonth(dates[0])}`
    : `Weekend of ${dayAndMonth(dates[0])}`;

function HillDetail({ hill }: { hill: Hill }): ReactElement {
  const today = useToday();
  const sharedDates = useChosenDates();
  const [tapped, setTapped] = useState<UkDate>();
  const dates = useMemo(
    () => (tapped ? datesOf({ day: 'date', date: tapped }, today) : sharedDates),
    [tapped, today, sharedDates],
  );

  useWantForecasts('open', [hill.id]);
  const forecast = useHillForecast(hill.id);
  const footer = useForecastFooter(
    useMemo(() => [hill], [hill]),
    dates,
  );
  // The verdict and hazards show at once, and the working below them a moment later.
  const showsWorking = useDeferredValue(true, false);
  const days = dates.map((date) => ({ hill, forecast, date, named: dates.length > 1 }));

  return (
    <>
      <ScrollView testID="detail-scroll" stickyHeaderIndices={[1]}>
        <HillFacts hill={hill} />
        <WeekStrip today={today} forecast={forecast} chosen={dates} onChoose={setTapped} />
        <View style={styles.body}>
          <Verdict heading={headingFor(dates)} {...useOutlook(hill.id, dates)} />
          {days.map((day, index) => (
            <DayHazards key={index} {...day} />
          ))}
          {showsWorking && days.map((day, index) => <DayReport key={index} {...day} />)}
          {showsWorking && <HillLinks hill={hill} />}
        </View>
      </ScrollView>
      <ForecastFooter {...footer} progress={undefined} />
      <SafetyFooter />
    </>
  );
}

function SafetyFooter(): ReactElement {
  const backgroundColor = useTheme().contourWash;
  const paddingBottom = Math.max(useSafeAreaInsets().bottom, space.xs);
  return (
    <View style={[styles.safety, { backgroundColor, paddingBottom }]}>
      <Text variant="tag" maxScale={PINNED_MAX_SCALE}>
        Mountain weather changes fast. Use your judgement, carry a map and compass, and be ready to
        turn back.
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  body: { padding: space.lg, gap: space.xl },
  safety: { paddingHorizontal: space.lg, paddingTop: space.xs },
});
