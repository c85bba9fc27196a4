import { weekFrom } from '@/core/calendar/day-choice';
import { outOfDateOn } from '@/core/forecast/out-of-date/out-of-date';
import { HILLS } from '@/core/hills/catalogue';
import type { HillId } from '@/core/hills/hill';
import { type DayLook, staleDays, weekLook } from '@/core/picks/week-look';
import { useClock, useToday } from '@/hooks/use-clock';
import { useHillForecast } from '@/hooks/use-forecasts';
import { useAppSelector } from '@/hooks/use-store';

/** Dates are watched as joined text, so that a row is redrawn only when one of its days changes. */
export function useWeekLook(hillId: HillId): DayLook[] {
  const forecast = useHillForecast(hillId);
  const week = weekFrom(useToday());
  const stale = useClock((nowMs) => staleDays(forecast, week, nowMs).join());
  const outOfDate = useAppSelector(({ forecasts }) =>
    week.filter((date) => outOfDateOn(HILLS, forecasts.byHillId, [date])(hillId)).join(),
  );
  return weekLook(forecast, week, { stale: stale.split(','), outOfDate: outOfDate.split(',') });
}
