import { useMemo } from 'react';
import type { ChosenDates } from '@/core/calendar/day-choice';
import { HILLS } from '@/core/hills/catalogue';
import type { Hill, Position } from '@/core/hills/hill';
import { filterHills } from '@/core/picks/filters';
import { pickHills } from '@/core/picks/picks';
import { useChosenDates } from '@/hooks/use-chosen-day';
import { useWantForecasts } from '@/hooks/use-forecasts';
import { useAppSelector } from '@/hooks/use-store';

export interface Picks {
  dates: ChosenDates;
  nearTo?: Position;
  /** The hills that pass every filter but the minimum score. */
  candidates: readonly Hill[];
  hills: readonly Hill[];
  /** Changes when the user asks for something else, and not when forecasts arrive. */
  question: string;
}

/** The hills for the shared day and filters, in order. Asks for their forecasts too. */
export function usePicks(): Picks {
  const dates = useChosenDates();
  const { classifications, area, hideTechnical, minScore } = useAppSelector((state) => state.view);
  const forecasts = useAppSelector((state) => state.forecasts.byHillId);
  const nearTo = useAppSelector(({ nearMe }) =>
    nearMe.status === 'found' ? nearMe.position : undefined,
  );

  const candidates = useMemo(
    () => filterHills(HILLS, { classifications, area, height: 'any', hideTechnical }),
    [classifications, area, hideTechnical],
  );
  const hills = useMemo(
    () => pickHills(candidates, forecasts, { dates, minScore, nearTo }),
    [candidates, forecasts, dates, minScore, nearTo],
  );
  useWantForecasts(
    'filtered',
    candidates.map(({ id }) => id),
  );

  const question = JSON.stringify([dates, classifications, area, hideTechnical, minScore, nearTo]);
  return { dates, nearTo, candidates, hills, question };
}
