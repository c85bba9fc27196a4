import { createAction } from '@reduxjs/toolkit';
import type { SyncFailure } from '@/core/sync/client';

/** Things that the user did which change no state. The usage log is derived from actions alone. */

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
