import { useMemo } from 'react';
import type { ChosenDates } from '@/core/calendar/day-choice';
import { isStale, problemMessage, progressLabel, updatedLabel } from '@/core/forecast/wording';
import type { Hill } from '@/core/hills/hill';
import { coverageOf } from '@/core/picks/coverage';
import type { ForecastFooterProps } from '@/shared/ui/forecast-footer';
import { useNowMs } from './use-clock';
import { useRefreshForecasts } from './use-forecasts';
import { useOpenLink } from './use-links';
import { useAppSelector } from './use-store';

const OPEN_METEO_URL = 'https://open-meteo.com/';

/** The state of the forecasts behind a screen that shows `hills` for `dates`. */
export function useForecastFooter(hills: readonly Hill[], dates: ChosenDates): ForecastFooterProps {
  const nowMs = useNowMs();
  const openLink = useOpenLink();
  const forecasts = useAppSelector((state) => state.forecasts.byHillId);
  const unavailable = useAppSelector((state) => state.forecasts.unavailable);
  const problem = useAppSelector((state) => state.forecasts.problem);
  const { checked, newestMs } = useMemo(
    () => coverageOf(hills, forecasts, unavailable, dates),
    [hills, forecasts, unavailable, dates],
  );
  return {
    updated: newestMs === undefined ? undefined : updatedLabel(newestMs, nowMs),
    stale: newestMs !== undefined && isStale(newestMs, nowMs),
    progress:
      checked < hills.length
        ? { label: progressLabel(checked, hills.length), share: checked / hills.length }
        : undefined,
    problem: problem ? problemMessage(problem, nowMs) : undefined,
    onRefresh: useRefreshForecasts(),
    onOpenCredit: () => openLink('credit', OPEN_METEO_URL),
  };
}
