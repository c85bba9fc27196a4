/** Things that the user did which change no state. The usage log is derived from actions alone. */

import { createAction } from '@reduxjs/toolkit';
import type { SyncFailure } from '@/core/sync/client';

export type LinkKind =
  | 'route_guide'
  | 'map_route'
  | 'mountain_forecast'
  | 'directions'
  | 'credit'
  | 'hill_bagging_page'
  | 'walklakes_page'
  | 'avalanche';
export type LinkOutcome = 'opened' | 'offline' | 'failed';

/** The route's pattern, such as "hill/[id]", which has no parameters filled in. Explore's is "". */
export const routeShown = createAction<string>('activity/routeShown');

/** True on a return to the foreground. */
export const appSwitched = createAction<boolean>('activity/appSwitched');

export const searchMade = createAction<{ resultCount: number }>('activity/searchMade');

export const linkFollowed = createAction<{ kind: LinkKind; outcome: LinkOutcome }>(
  'activity/linkFollowed',
);

/** Explore has its first scored row on screen. */
export const rankingShown = createAction('activity/rankingShown');

export const syncFinished = createAction<{
  call: 'create' | 'redeem';
  outcome: 'ok' | SyncFailure;
}>('activity/syncFinished');
