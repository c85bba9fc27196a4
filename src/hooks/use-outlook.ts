import { useMemo } from 'react';
import type { ChosenDates } from '@/core/calendar/day-choice';
import { missingScoreMessage } from '@/core/forecast/wording';
import type { HillId } from '@/core/hills/hill';
import { ageCaveats } from '@/core/picks/age-caveats';
import { type Outlook, outlookFor } from '@/core/picks/outlook';
import { useClock } from './use-clock';
import { useHillForecast } from './use-forecasts';
import { useAppSelector } from './use-store';

/** Watches one hill alone, so a batch arriving redraws only the rows that it changed. */
export function useOutlook(
  hillId: HillId,
  dates: ChosenDates,
): { outlook: Outlook; caveats: string[] } {
  const forecast = useHillForecast(hillId);
  const age = useClock((nowMs) => (forecast ? ageCaveats(forecast.fetchedAtMs, nowMs).join() : ''));
  const windUnit = useAppSelector((state) => state.settings.windUnit);
  const outlook = useMemo(
    () => forecast && outlookFor(forecast, dates, windUnit),
    [forecast, dates, windUnit],
  );
  const whyMissing = useAppSelector(({ forecasts: { problem, unavailable } }) =>
    outlook ? '' : missingScoreMessage(problem, unavailable.includes(hillId)),
  );

  if (!outlook) {
    return {
      outlook: { score: null, partial: false, hazardLabels: [], summaries: [whyMissing] },
      caveats: [],
    };
  }
  return {
    outlook,
    caveats: [outlook.partial ? 'Partial' : '', ...age.split(',')].filter(Boolean),
  };
}
