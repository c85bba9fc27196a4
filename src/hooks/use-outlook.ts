import type { ChosenDates } from '@/core/calendar/day-choice';
import { missingScoreMessage } from '@/core/forecast/wording';
import type { HillId } from '@/core/hills/hill';
import { ageCaveats } from '@/core/picks/age-words';
import { fetchedAtMsFor } from '@/core/picks/coverage';
import { type Outlook, outlookFor } from '@/core/picks/outlook';
import { type ScoreLook, scoreLook } from '@/core/picks/score-look';
import { useClock } from './use-clock';
import { useHillForecast } from './use-forecasts';
import { useIsOutOfDate } from './use-out-of-date';
import { useAppSelector } from './use-store';

/** Watches one hill alone, so a batch arriving redraws only the rows that it changed. */
export function useOutlook(
  hillId: HillId,
  dates: ChosenDates,
): { outlook: Outlook; look: ScoreLook; caveats: string[] } {
  const forecast = useHillForecast(hillId);
  const isOutOfDate = useIsOutOfDate(hillId, dates);
  const age = useClock((nowMs) =>
    forecast ? ageCaveats(fetchedAtMsFor(forecast, dates), nowMs).join() : '',
  );
  const windUnit = useAppSelector((state) => state.settings.windUnit);
  const outlook = forecast && outlookFor(forecast, dates, windUnit);
  const hasOutlook = outlook !== undefined;
  const whyMissing = useAppSelector(({ forecasts: { problem, unavailable } }) =>
    hasOutlook ? '' : missingScoreMessage(problem, unavailable.includes(hillId)),
  );
  const look = scoreLook(forecast, dates, isOutOfDate);

  if (!outlook) {
    return {
      outlook: { partial: false, hazards: [], summaries: [whyMissing] },
      look,
      caveats: [],
    };
  }
  return {
    outlook,
    look,
    caveats: [outlook.partial ? 'Partial' : '', ...age.split(',')].filter(Boolean),
  };
}
