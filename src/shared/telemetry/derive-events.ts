/** The one place where what happens in the app becomes a usage event. */

import type { UnknownAction } from '@reduxjs/toolkit';
import type { Clock } from '@/core/ports';
import { resultsBucket } from '@/core/telemetry/buckets';
import { EVENTS, type UsageEvent } from '@/core/telemetry/events';
import {
  appSwitched,
  linkFollowed,
  routeShown,
  searchMade,
  syncFinished,
} from '@/shared/store/activity';
import {
  favouriteAdded,
  favouriteRemoved,
  favouriteRestored,
  favouritesReordered,
} from '@/shared/store/favourites-slice';
import { batchFinished } from '@/shared/store/forecasts-slice';
import { nearMeAnswered } from '@/shared/store/near-me-slice';
import type { RootState } from '@/shared/store/store';
import {
  areaChosen,
  classificationToggled,
  dayChosen,
  filtersCleared,
  heightChosen,
  hideTechnicalToggled,
  minScoreChosen,
  modeChosen,
} from '@/shared/store/view-slice';
import { timeVisits } from './time-visits';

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
  [heightChosen.type]: { name: 'filter_changed', filter: 'height' },
  [minScoreChosen.type]: { name: 'filter_changed', filter: 'min_score' },
  [hideTechnicalToggled.type]: { name: 'filter_changed', filter: 'hide_technical' },
  [filtersCleared.type]: { name: 'filter_changed', filter: 'cleared' },
  [favouriteAdded.type]: { name: 'favourite_changed', change: 'added' },
  [favouriteRestored.type]: { name: 'favourite_changed', change: 'added' },
  [favouriteRemoved.type]: { name: 'favourite_changed', change: 'removed' },
  [favouritesReordered.type]: { name: 'favourite_changed', change: 'reordered' },
};

function eventOfAction(action: UnknownAction): UsageEvent | undefined {
  if (appSwitched.match(action)) return { name: 'app_switched', inForeground: action.payload };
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
  const timeVisit = timeVisits(record, clock);

  function onScreen(next: Screen, { view }: RootState): void {
    record({ name: 'screen_viewed', screen: next });
    const cameFrom = screen === 'explore' ? view.mode : (screen ?? 'link');
    const from = EVENTS.hill_opened.fields.from.find((place) => place === cameFrom);
    if (next === 'hill' && from) record({ name: 'hill_opened', from });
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
    } else {
      const event = eventOfAction(action);
      if (event) record(event);
    }
    timeVisit(action, state);
  };
}
