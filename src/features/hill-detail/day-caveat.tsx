import type { ReactElement } from 'react';
import { weekdayName } from '@/core/calendar/date-names';
import { isOutlookOn } from '@/core/forecast/lead-time';
import { WINDOW } from '@/core/score/rules/limits';
import { WINDOW_NAME } from '@/core/score/words/timing';
import { Notice } from '@/shared/ui/notice';
import type { ShownDay } from './shown-day';
import { useHourNow } from './use-hour-now';

/** Says when a day's score is too late, or too early, to act on. */
export function DayCaveat({ forecast, date, named }: ShownDay): ReactElement | null {
  const hourNow = useHourNow(date);
  const name = weekdayName(date);
  if (hourNow >= WINDOW.lastHour) {
    return (
      <Notice text={`${named ? name : 'Today'}’s scored hours, ${WINDOW_NAME}, have passed.`} />
    );
  }
  if (!forecast || !isOutlookOn(forecast, date)) return null;
  return <Notice text={`${name} is only an outlook. Its timings and hazards may well change.`} />;
}
