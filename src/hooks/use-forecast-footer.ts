import type { ChosenDates } from '@/core/calendar/day-choice';
import { isStale } from '@/core/forecast/freshness';
import { problemMessage } from '@/core/forecast/wording';
import type { Hill } from '@/core/hills/hill';
import { progressLabel, updatedLabel } from '@/core/picks/age-words';
import type { ForecastFooterProps } from '@/shared/ui/forecast-footer';
import { useNowMs } from './use-clock';
import { useCoverage } from './use-coverage';
import { useRefreshForecasts } from './use-forecasts';
import { useOpenLink } from './use-links';
import { useAppSelector } from './use-store';

const OPEN_METEO_URL = 'https://open-meteo.com/';

/** The state of the forecasts behind a screen that shows `hills` for `dates`. */
export function useForecastFooter(hills: readonly Hill[], dates: ChosenDates): ForecastFooterProps {
  const nowMs = useNowMs();
  const openLink = useOpenLink();
  const problem = useAppSelector((state) => state.forecasts.problem);
  const { checked, newestMs } = useCoverage(hills, dates);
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
