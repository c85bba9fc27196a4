import type { ReactElement } from 'react';
import { ukHourMs } from '@/core/calendar/uk-clock';
import { WINDOW } from '@/core/score/rules/limits';
import { useChosenDates, useDaySelector } from '@/hooks/use-chosen-day';
import { useNowMs } from '@/hooks/use-clock';
import { Notice } from '@/shared/ui/notice';

export function DayOverNotice(): ReactElement | null {
  const nowMs = useNowMs();
  const { today, onChoose } = useDaySelector();
  const endsToday = useChosenDates().at(-1) === today;
  if (!endsToday || nowMs < ukHourMs(today, WINDOW.lastHour)) return null;
  return (
    <Notice
      pinned
      text="Today's walking hours are over."
      action={{ label: 'See tomorrow', onPress: () => onChoose({ day: 'tomorrow' }) }}
    />
  );
}
