import { datesOf } from '@/core/calendar/day-choice';
import { type UkDate, ukDateAt } from '@/core/calendar/uk-clock';
import type { Demand, Tier } from '@/core/forecast/loader/demand';
import { type Loader, type LoaderOptions, startLoader } from '@/core/forecast/loader/loader';
import type { Hill, HillId } from '@/core/hills/hill';
import {
  batchFinished,
  cacheLoaded,
  forecastsReceived,
  problemChanged,
  rankingStatusChanged,
  unavailableChanged,
} from '@/shared/store/forecasts-slice';
import { positionOf } from '@/shared/store/near-me-slice';
import type { AppStore, RootState } from '@/shared/store/store';
import { filteredHills } from '@/shared/store/view-slice';

function demandIn(
  { forecasts, favourites, view, nearMe }: RootState,
  hills: readonly Hill[],
  today: UkDate,
): Demand {
  const wants = Object.values(forecasts.wants);
  const wanted = (tier: Tier): HillId[] =>
    wants.filter((want) => want.tier === tier).flatMap(({ hillIds }) => hillIds);
  return {
    open: wanted('open'),
    visible: wanted('visible'),
    filtered: filteredHills(view, hills),
    favourites: favourites.items.map(({ hillId }) => hillId),
    dates: datesOf(view.dayChoice, today),
    minScore: view.minScore,
    nearTo: positionOf(nearMe),
  };
}

const demandDiffers = (a: RootState, b: RootState): boolean =>
  a.forecasts.wants !== b.forecasts.wants ||
  a.favourites.items !== b.favourites.items ||
  a.view !== b.view ||
  a.nearMe !== b.nearMe;

/** Starts a loader that takes its orders from the store, and puts what it finds there. */
export function connectLoader(
  store: AppStore,
  options: Omit<LoaderOptions, 'demand' | 'events'>,
): Loader {
  const loader = startLoader({
    ...options,
    demand: () => demandIn(store.getState(), options.hills, ukDateAt(options.clock.nowMs())),
    events: {
      forecastsChanged: (forecasts) => store.dispatch(forecastsReceived(forecasts)),
      cacheLoaded: () => store.dispatch(cacheLoaded()),
      rankingStatusChanged: (isCurrent) => store.dispatch(rankingStatusChanged(isCurrent)),
      problemChanged: (problem) => store.dispatch(problemChanged(problem)),
      unavailableChanged: (hillIds) => store.dispatch(unavailableChanged(hillIds)),
      batchFinished: (batch) => store.dispatch(batchFinished(batch)),
    },
  });

  let previous = store.getState();
  store.subscribe(() => {
    const before = previous;
    const now = (previous = store.getState());
    if (now.forecasts.refreshCount !== before.forecasts.refreshCount) loader.refreshAsked();
    if (demandDiffers(now, before)) loader.demandChanged();
  });
  return loader;
}
