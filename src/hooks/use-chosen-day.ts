import { useEffect, useMemo } from 'react';
import { type ChosenDates, currentChoice, datedChoice, datesOf } from '@/core/calendar/day-choice';
import { dayChosen, savedDayDated } from '@/shared/store/view-slice';
import type { DaySelectorProps } from '@/shared/ui/day-selector';
import { useToday } from './use-clock';
import { useAppDispatch, useAppSelector } from './use-store';

/** The day that every screen shares, as dates. It moves on at UK midnight. */
export function useChosenDates(): ChosenDates {
  const today = useToday();
  const choice = useAppSelector((state) => state.view.dayChoice);
  return useMemo(() => datesOf(choice, today), [choice, today]);
}

export function useDaySelector(): DaySelectorProps {
  const today = useToday();
  const dispatch = useAppDispatch();
  const saved = useAppSelector((state) => state.view.dayChoice);
  const lacksDate = saved.day === 'tomorrow' && saved.date === undefined;
  useEffect(() => {
    if (lacksDate) dispatch(savedDayDated(today));
  }, [lacksDate, today, dispatch]);
  return {
    today,
    choice: currentChoice(saved, today),
    onChoose: (choice) => dispatch(dayChosen(datedChoice(choice, today))),
  };
}
