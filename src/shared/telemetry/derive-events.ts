/** The one place where what happens in the app becomes a usage event. */

import { createAction, type UnknownAction } from '@reduxjs/toolkit';
import type { Clock } from '@/core/ports';
import { EVENTS, resultsBucket, type UsageEvent, waitBucket } from '@/core/telemetry/events';
import { linkFollowed, rankingShown, searchMade, syncFinished } from '@/shared/store/activity';
import {
  favouriteAdded,
  favouriteRemoved,
  favouritesReordered,
} from '@/shared/store/favourites-slice';
import { batchFinished } from '@/shared/store/forecasts-slice';
import { nearMeAnswered } from '@/shared/store/near-me-slice';
import { safetyAcknowledged } from '@/shared/store/settings-slice';
import type { RootState } from '@/shared/store/store';
import {
  areaChosen,
  classificationToggled,
  dayChosen,
  filtersCleared,
  hideTechnicalToggled,
  minScoreChosen,
  modeChosen,
} from '@/shared/store/view-slice';

/** The route's pattern, such as "hill/[id]", which has no parameters filled in. */
export const routeShown = createAction<string>('activity/routeShown');

type Screen = UsageEvent<'screen_viewed'>['screen'];

const SCREENS: Record<string, Screen> = {
  '': 'explore',
  favourites: 'favourites',
  search: 'search',
  settings: 'settings',
  'hill/[id]': 'hill',
  'usage-data': 'usage_data',
  safety: 'safety',
  credits: 'credits',
  'sync/create': 'create_code',
  'sync/enter': 'enter_code',
};

/** Actions whose payloads are never looked at. */
const FIXED_EVENTS: Record<string, UsageEvent> = {
  [classificationToggled.type]: { name: 'filter_changed', filter: 'classification' },
  [areaChosen.type]: { name: 'filter_changed', filter: 'area' },
  [minScoreChosen.type]: { name: 'filter_changed', filter: 'min_score' },
  [hideTechnicalToggled.type]: { name: 'filter_changed', filter: 'hide_technical' },
  [filtersCleared.type]: { name: 'filter_changed', filter: 'cleared' },
  [favouriteAdded.type]: { name: 'favourite_changed', change: 'added' },
  [favouriteRemoved.type]: { name: 'favourite_changed', change: 'removed' },
  [favouritesReordered.type]: { name: 'favourite_changed', change: 'reordered' },
};

function eventOfAction(action: UnknownAction): UsageEvent | undefined {
  if (dayChosen.match(action)) return { name: 'day_chosen', day: action.payload.day };
  if (modeChosen.match(action)) return { name: 'view_changed', mode: action.payload };
  if (linkFollowed.match(action)) return { name: 'link_opened', ...action.payload };
  if (syncFinished.match(action)) return { name: 'sync_finished', ...action.payload };
  if (searchMade.match(action)) {
    return { name: 'search_made', results: resultsBucket(action.payload.resultCount) };
  }
  if (nearMeAnswered.match(action)) {
    return { name: 'near_me_answered', outcome: action.payload.status };
  }
  return FIXED_EVENTS[action.type];
}

/** Gives a function to call with every action, in order, and the state that follows it. */
export function deriveEvents(
  record: (event: UsageEvent) => void,
  clock: Clock,
): (action: UnknownAction, state: RootState) => void {
  let screen: Screen | undefined;
  let batchOutcome: string | undefined;
  let waitBeganMs: number | undefined = clock.nowMs();

  function onScreen(next: Screen, { view }: RootState): void {
    record({ name: 'screen_viewed', screen: next });
    const cameFrom = screen === 'explore' ? view.mode : (screen ?? 'link');
    const from = EVENTS.hill_opened.fields.from.find((place) => place === cameFrom);
    if (next === 'hill' && from) record({ name: 'hill_opened', from });
    // Time spent on another screen is not time spent waiting for the ranking.
    if (next === 'explore' && screen && waitBeganMs !== undefined) waitBeganMs = clock.nowMs();
    screen = next;
  }

  return (action, state) => {
    if (routeShown.match(action)) {
      onScreen(SCREENS[action.payload] ?? 'other', state);
    } else if (batchFinished.match(action)) {
      // One pass over the hills is 44 batches, which would crowd everything else out of the log.
      const { outcome } = action.payload;
      if (outcome !== batchOutcome) record({ name: 'forecast_batch', outcome });
      batchOutcome = outcome;
    } else if (safetyAcknowledged.match(action) && waitBeganMs !== undefined) {
      waitBeganMs = clock.nowMs();
    } else if (rankingShown.match(action) && waitBeganMs !== undefined) {
      record({ name: 'first_ranking', wait: waitBucket(clock.nowMs() - waitBeganMs) });
      waitBeganMs = undefined;
    } else {
      const event = eventOfAction(action);
      if (event) record(event);
    }
  };
}
