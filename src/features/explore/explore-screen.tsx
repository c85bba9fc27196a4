import { type ReactElement, useEffect } from 'react';
import { useDaySelector } from '@/hooks/use-chosen-day';
import { useForecastFooter } from '@/hooks/use-forecast-footer';
import { useAppDispatch, useAppSelector } from '@/hooks/use-store';
import { rankingShown } from '@/shared/store/activity';
import { DaySelector } from '@/shared/ui/day-selector';
import { EmptyState } from '@/shared/ui/empty-state';
import { ForecastFooter } from '@/shared/ui/forecast-footer';
import { Screen } from '@/shared/ui/screen';
import { DayOverNotice } from './day-over-notice';
import { FilterBar } from './filter-bar';
import { ModeToggle } from './mode-toggle';
import { NoPicks } from './no-picks';
import { PickList } from './pick-list';
import { PickMap } from './pick-map';
import { usePicks } from './use-picks';

export function ExploreScreen(): ReactElement {
  // Drawing hills with no scores, only to replace them a moment later, would slow every launch.
  const cacheLoaded = useAppSelector((state) => state.forecasts.cacheLoaded);
  return (
    <Screen title="Explore" actions={<ModeToggle />}>
      <DaySelector {...useDaySelector()} />
      <FilterBar />
      <DayOverNotice />
      {cacheLoaded ? <Results /> : <EmptyState icon="forecast" title="Opening saved forecasts…" />}
    </Screen>
  );
}

/** Apart from the controls, so that arriving forecasts redraw none of them. */
function Results(): ReactElement {
  const dispatch = useAppDispatch();
  const mode = useAppSelector((state) => state.view.mode);
  const picks = usePicks();
  const footer = useForecastFooter(picks.candidates, picks.dates);

  const hasRanking = footer.updated !== undefined;
  useEffect(() => {
    if (hasRanking) dispatch(rankingShown());
  }, [hasRanking, dispatch]);

  // A new question gets a new list, which starts at the top and draws one screenful first.
  const view =
    mode === 'list' ? <PickList key={picks.question} picks={picks} /> : <PickMap picks={picks} />;
  return (
    <>
      {picks.hills.length > 0 ? (
        view
      ) : (
        <NoPicks
          candidates={picks.candidates.length}
          hasForecasts={hasRanking}
          stillChecking={!!footer.progress}
        />
      )}
      <ForecastFooter {...footer} />
    </>
  );
}
