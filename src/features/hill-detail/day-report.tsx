import type { ReactElement } from 'react';
import { hourName, weekdayName } from '@/core/calendar/date-names';
import { daylight } from '@/core/calendar/daylight';
import { HOUR_MS, type UkDate, ukHourMs, ukTimeAt } from '@/core/calendar/uk-clock';
import { chartOn, dayOn, type HillForecast } from '@/core/forecast/hill-forecast';
import type { Hill } from '@/core/hills/hill';
import { WINDOW } from '@/core/score/rules/limits';
import { describeHazard } from '@/core/score/words/hazard-words';
import { useAppSelector } from '@/hooks/use-store';
import { Notice } from '@/shared/ui/notice';
import { Section } from '@/shared/ui/section';
import { HourlyChart } from './chart/hourly-chart';
import { DaylightTimes } from './daylight-times';
import { FactorList } from './factor-list';

interface Props {
  hill: Hill;
  forecast: HillForecast | undefined;
  date: UkDate;
  /** One of a weekend's two days, so its headings say which. */
  named: boolean;
}

const titled = (title: string, { date, named }: Props): string =>
  named ? `${weekdayName(date)}: ${title}` : title;

export function DayHazards(props: Props): ReactElement | null {
  const windUnit = useAppSelector((state) => state.settings.windUnit);
  const day = props.forecast && dayOn(props.forecast, props.date);
  if (!day?.hazards.length) return null;
  return (
    <Section title={titled('Hazards', props)}>
      {day.hazards.map((hazard) => {
        const { title, advice } = describeHazard(hazard, day, windUnit);
        return <Notice key={title} kind="danger" title={title} text={advice} />;
      })}
    </Section>
  );
}

/** The working behind one day's score. Daylight needs no forecast, so it is always there. */
export function DayReport(props: Props): ReactElement {
  const { hill, forecast, date } = props;
  const windUnit = useAppSelector((state) => state.settings.windUnit);
  const day = forecast && dayOn(forecast, date);
  const hours = forecast && chartOn(forecast, date);
  const sun = daylight(hill, date);
  // Counted from noon, since the clocks may have changed since midnight.
  const hourOf = (timeMs: number): number => 12 + (timeMs - ukHourMs(date, 12)) / HOUR_MS;
  return (
    <>
      {day && (
        <Section title={titled('Factors', props)}>
          <FactorList day={day} windUnit={windUnit} />
        </Section>
      )}
      {hours && (
        <Section title={titled('Hour by hour', props)}>
          <HourlyChart
            hours={hours}
            windUnit={windUnit}
            sunriseHour={hourOf(sun.sunriseMs)}
            sunsetHour={hourOf(sun.sunsetMs)}
          />
        </Section>
      )}
      <Section title={titled('Daylight', props)}>
        <DaylightTimes {...sun} />
        {hourOf(sun.sunsetMs) < WINDOW.lastHour && (
          <Notice
            text={`The sun sets at ${ukTimeAt(sun.sunsetMs)}, before the scored hours end at ${hourName(WINDOW.lastHour)}. Start early and carry a head torch.`}
          />
        )}
      </Section>
    </>
  );
}
