import { useMemo } from 'react';
import type { ChosenDates } from '@/core/calendar/day-choice';
import type { Hill } from '@/core/hills/hill';
import { type Coverage, coverageOf } from '@/core/picks/coverage';
import { useNowMs } from './use-clock';
import { useAppSelector } from './use-store';

export function useCoverage(hills: readonly Hill[], dates: ChosenDates): Coverage {
  const nowMs = useNowMs();
  const byHillId = useAppSelector((state) => state.forecasts.byHillId);
  const unavailable = useAppSelector((state) => state.forecasts.unavailable);
  return useMemo(
    () => coverageOf(hills, { byHillId, unavailable }, dates, nowMs),
    [hills, byHillId, unavailable, dates, nowMs],
  );
}
