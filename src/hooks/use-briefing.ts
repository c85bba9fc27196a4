import { shallowEqual } from 'react-redux';
import type { ChosenDates } from '@/core/calendar/day-choice';
import { missingScoreMessage } from '@/core/forecast/wording';
import type { HillId } from '@/core/hills/hill';
import { ageCaveats } from '@/core/picks/age-words';
import { type Briefing, briefingFor } from '@/core/picks/briefing';
import { fetchedAtMsFor } from '@/core/picks/fetch-times';
import { type ScoreLook, scoreLook } from '@/core/picks/score-look';
import { useClock } from '@/hooks/use-clock';
import { selectIsOutOfDate } from '@/hooks/use-out-of-date';
import { useAppSelector } from '@/hooks/use-store';

/** Watches one hill alone, so a batch arriving redraws only the rows that it changed. */
export function useBriefing(
  hillId: HillId,
  dates: ChosenDates,
): { briefing: Briefing; look: ScoreLook; caveats: string[] } {
  // One subscription, since rows come and go by the dozen.
  const { forecast, isOutOfDate, windUnit } = useAppSelector(
    (state) => ({
      forecast: state.forecasts.byHillId[hillId],
      isOutOfDate: selectIsOutOfDate(state, hillId, dates),
      windUnit: state.settings.windUnit,
    }),
    shallowEqual,
  );
  const age = useClock((nowMs) =>
    forecast ? ageCaveats(fetchedAtMsFor(forecast, dates), nowMs).join() : '',
  );
  const briefing = forecast && briefingFor(forecast, dates, windUnit, isOutOfDate);
  const hasBriefing = briefing !== undefined;
  const whyMissing = useAppSelector(({ forecasts: { problem, unavailable } }) =>
    hasBriefing ? '' : missingScoreMessage(problem, unavailable.includes(hillId)),
  );
  const look = scoreLook(forecast, dates, isOutOfDate);

  if (!briefing) {
    return {
      briefing: { partial: false, hazards: [], summary: whyMissing },
      look,
      caveats: [],
    };
  }
  return {
    briefing,
    look,
    caveats: [briefing.partial ? 'Partial' : '', ...age.split(',')].filter(Boolean),
  };
}
