import { weekFrom } from '@/core/calendar/day-choice';
import { MAX_AGE_MS } from '@/core/forecast/freshness';
import { outOfDateOn } from '@/core/forecast/out-of-date';
import { HILLS } from '@/core/hills/catalogue';
import type { HillId } from '@/core/hills/hill';
import { type DayLook, daysOlderThan, weekLook } from '@/core/picks/week-look';
import { useClock, useToday } from '@/hooks/use-clock';
import { useHillForecast } from '@/hooks/use-forecasts';
import { useAppSelector } from '@/hooks/use-store';

/** Dates are watched as joined text, so that a row is redrawn only when one of its days changes. */
export function useWeekLook(hillId: HillId): DayLook[] {
  const forecast = useHillForecast(hillId);
  const week = weekFrom(useToday());
  const stale = useClock((nowMs) => daysOlderThan(MAX_AGE_MS.stale, forecast, week, nowMs).join());
  const aged = useClock((nowMs) => daysOlderThan(MAX_AGE_MS.current, forecast, week, nowMs).join());
  // Each date costs a pass over every hill, and nothing is new enough to contradict a current day.
  const inDoubt = week.filter((date) => aged.includes(date) && !stale.includes(date));
  const contradicted = useAppSelector(({ forecasts }) =>
    inDoubt.filter((date) => outOfDateOn(HILLS, forecasts.byHillId, [date])(hillId)).join(),
  );
  const oldDays = week.filter((date) => stale.includes(date) || contradicted.includes(date));
  return weekLook(forecast, week, oldDays);
}
