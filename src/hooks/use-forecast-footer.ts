import type { ChosenDates } from '@/core/calendar/day-choice';
import { isStale } from '@/core/forecast/freshness';
import { problemMessage } from '@/core/forecast/wording';
import type { Hill } from '@/core/hills/hill';
import { updatedLabel } from '@/core/picks/age-words';
import { type Checking, progressOf } from '@/core/picks/checking-words';
import { fetchTimesMs } from '@/core/picks/fetch-times';
import type { ForecastFooterProps } from '@/shared/ui/forecast-footer';
import { useChecking } from './use-checking';
import { useNowMs } from './use-clock';
import { useRefreshForecasts } from './use-forecasts';
import { useOpenLink } from './use-links';
import { useAppSelector } from './use-store';

const OPEN_METEO_URL = 'https://open-meteo.com/';

/** The age of the hills `inView`, and the progress through all that the screen could show. */
export function useFooterOfView(
  inView: readonly Hill[],
  dates: ChosenDates,
  checking: Checking,
): ForecastFooterProps {
  const nowMs = useNowMs();
  const openLink = useOpenLink();
  const forecasts = useAppSelector((state) => state.forecasts.byHillId);
  const timesMs = fetchTimesMs(inView, forecasts, dates);
  return {
    updated: updatedLabel(timesMs, nowMs),
    stale: timesMs.some((timeMs) => isStale(timeMs, nowMs)),
    progress: progressOf(checking),
    problem: checking.problem ? problemMessage(checking.problem, nowMs) : undefined,
    onRefresh: useRefreshForecasts(),
    onOpenCredit: () => openLink('credit', OPEN_METEO_URL),
  };
}

/** The state of the forecasts behind a screen that shows all of `hills` for `dates`. */
export const useForecastFooter = (
  hills: readonly Hill[],
  dates: ChosenDates,
): ForecastFooterProps => useFooterOfView(hills, dates, useChecking(hills, dates));
