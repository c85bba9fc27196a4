import type { ChosenDates } from '@/core/calendar/day-choice';
import type { Hill } from '@/core/hills/hill';
import type { Checking } from '@/core/picks/checking-words';
import { coverageOf } from '@/core/picks/coverage';
import { useNowMs } from './use-clock';
import { useAppSelector } from './use-store';

/** How far these hills have been checked. Only a ranking can be settled while some are old. */
export function useChecking(
  hills: readonly Hill[],
  dates: ChosenDates,
  isSettled = false,
): Checking {
  const nowMs = useNowMs();
  const byHillId = useAppSelector((state) => state.forecasts.byHillId);
  const unavailable = useAppSelector((state) => state.forecasts.unavailable);
  const problem = useAppSelector((state) => state.forecasts.problem);
  const coverage = coverageOf(hills, { byHillId, unavailable }, dates, nowMs);
  return { ...coverage, problem, isSettled };
}
