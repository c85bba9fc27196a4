import type { ReactElement } from 'react';
import { type UkDate, ukHourMs } from '@/core/calendar/uk-clock';
import { WINDOW } from '@/core/score/rules/limits';
import { useChosenDates, useDaySelector } from '@/hooks/use-chosen-day';
import { useNowMs } from '@/hooks/use-clock';
import { Notice } from '@/shared/ui/notice';

const TODAY_OVER = 'Today’s walking hours are over.';
/** A fine Saturday would otherwise lift a poor Sunday unnoticed. */
const SATURDAY_OVER = 'Saturday is over, but counts in these scores.';

export function DayOverNotice(): ReactElement | null {
  const nowMs = useNowMs();
  const { today, onChoose } = useDaySelector();
  const dates = useChosenDates();
  const isOver = (date: UkDate): boolean => nowMs >= ukHourMs(date, WINDOW.lastHour);
  if (!dates.some(isOver)) return null;
  const day = isOver(today) ? 'tomorrow' : 'today';
  return (
    <Notice
      pinned
      text={dates.every(isOver) ? TODAY_OVER : SATURDAY_OVER}
      action={{ label: `See ${day}`, onPress: () => onChoose({ day }) }}
    />
  );
}
