import type { ReactElement } from 'react';
import { hourName } from '@/core/calendar/date-names';
import { daylight } from '@/core/calendar/daylight';
import { ukTimeAt } from '@/core/calendar/uk-clock';
import { dayOn } from '@/core/forecast/hill-forecast';
import { WINDOW } from '@/core/score/rules/limits';
import { useIsOutOfDate } from '@/hooks/use-out-of-date';
import { useAppSelector } from '@/hooks/use-store';
import { Notice } from '@/shared/ui/notice';
import { Section } from '@/shared/ui/section';
import { BelowTheFold } from './below-the-fold';
import { HourlyChart } from './chart/hourly-chart';
import { DaylightTimes } from './daylight-times';
import { FactorList } from './factor-list';
import { type ShownDay, titled } from './shown-day';
import { hourOn, useHourNow } from './use-hour-now';

/** The working behind one day's score. Daylight needs no forecast, so it is always there. */
export function DayReport(shown: ShownDay): ReactElement {
  const { hill, forecast, date } = shown;
  const windUnit = useAppSelector((state) => state.settings.windUnit);
  const isOutOfDate = useIsOutOfDate(hill.id, [date]);
  const nowHour = useHourNow(date);
  const day = forecast && dayOn(forecast, date);
  const sun = daylight(hill, date);
  const sunsetHour = hourOn(date, sun.sunsetMs);
  return (
    <>
      {day && (
        <Section title={titled('Factors', shown)}>
          <FactorList
            day={day}
            heightM={hill.heightM}
            windUnit={windUnit}
            isOutOfDate={isOutOfDate}
          />
        </Section>
      )}
      <BelowTheFold>
        {day && (
          <Section title={titled('Hour by hour', shown)}>
            <HourlyChart
              hours={day.hours}
              windUnit={windUnit}
              sunriseHour={hourOn(date, sun.sunriseMs)}
              sunsetHour={sunsetHour}
              nowHour={nowHour}
            />
          </Section>
        )}
        <Section title={titled('Daylight', shown)}>
          <DaylightTimes {...sun} />
          {sunsetHour < WINDOW.lastHour && (
            <Notice
              text={`The sun sets at ${ukTimeAt(sun.sunsetMs)}, before the scored hours end at ${hourName(WINDOW.lastHour)}. Start early and carry a head torch.`}
            />
          )}
        </Section>
      </BelowTheFold>
    </>
  );
}
