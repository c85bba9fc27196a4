import type { ReactElement } from 'react';
import { useDaySelector } from '@/hooks/use-chosen-day';
import { useAppSelector } from '@/hooks/use-store';
import { DaySelector } from '@/shared/ui/day-selector';
import { EmptyState } from '@/shared/ui/empty-state';
import { Screen } from '@/shared/ui/screen';
import { DayOverNotice } from './day-over-notice';
import { FilterBar } from './filter-bar';
import { ModeToggle } from './mode-toggle';
import { Results } from './results';

/** Apart, so that a change of day does not redraw the whole screen. */
const Days = (): ReactElement => <DaySelector {...useDaySelector()} />;

export function ExploreScreen(): ReactElement {
  // Drawing hills with no scores, only to replace them a moment later, would slow every launch.
  const cacheLoaded = useAppSelector((state) => state.forecasts.cacheLoaded);
  return (
    <Screen title="Explore" actions={<ModeToggle />}>
      <Days />
      <FilterBar />
      <DayOverNotice />
      {cacheLoaded ? <Results /> : <EmptyState icon="forecast" title="Opening saved forecasts…" />}
    </Screen>
  );
}
