import type { UkDate } from '@/core/calendar/uk-clock';
import { outOfDateOn } from '@/core/forecast/out-of-date/out-of-date';
import { HILLS } from '@/core/hills/catalogue';
import type { HillId } from '@/core/hills/hill';
import type { RootState } from '@/shared/store/store';
import { useAppSelector } from './use-store';

/** For a screen that ranks or maps many hills. It changes with every batch. */
export function useOutOfDate(dates: readonly UkDate[]): (hillId: HillId) => boolean {
  const forecasts = useAppSelector((state) => state.forecasts.byHillId);
  return outOfDateOn(HILLS, forecasts, dates);
}

/** Whether newer forecasts contradict this hill's score on any of the dates. */
export const selectIsOutOfDate = (
  { forecasts }: RootState,
  hillId: HillId,
  dates: readonly UkDate[],
): boolean => outOfDateOn(HILLS, forecasts.byHillId, dates)(hillId);

export const useIsOutOfDate = (hillId: HillId, dates: readonly UkDate[]): boolean =>
  useAppSelector((state) => selectIsOutOfDate(state, hillId, dates));
