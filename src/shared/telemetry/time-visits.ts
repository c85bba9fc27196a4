/** The events that show whether fetching works: what a visit began with, and how long it waited. */

import type { UnknownAction } from '@reduxjs/toolkit';
import { ageMs } from '@/core/forecast/freshness';
import type { Clock } from '@/core/ports';
import { ageBucket, longWaitBucket, waitBucket } from '@/core/telemetry/buckets';
import type { UsageEvent } from '@/core/telemetry/events';
import { NEW_VISIT_AFTER_MS } from '@/core/telemetry/usage-log';
import { appSwitched, rankingShown, routeShown } from '@/shared/store/activity';
import { cacheLoaded, rankingStatusChanged } from '@/shared/store/forecasts-slice';
import { safetyAcknowledged } from '@/shared/store/settings-slice';
import type { RootState } from '@/shared/store/store';

const EXPLORE = '';

function visitBegan({ forecasts }: RootState, nowMs: number): UsageEvent {
  const agesMs = Object.values(forecasts.byHillId).map((it) => ageMs(it.fetchedAtMs, nowMs));
  return {
    name: 'visit_began',
    cache_age: agesMs.length === 0 ? 'none' : ageBucket(Math.min(...agesMs)),
  };
}

export function timeVisits(
  record: (event: UsageEvent) => void,
  clock: Clock,
): (action: UnknownAction, state: RootState) => void {
  const awaited = { firstScores: true, currentRanking: true };
  let waitBeganMs = clock.nowMs();
  let leftAtMs = waitBeganMs;
  let route: string | undefined;
  const waitedMs = (): number => clock.nowMs() - waitBeganMs;

  /** The loader ranks on every screen, but only on Explore is anyone waiting for it. */
  function endWait(wait: UsageEvent<'ranking_current'>['wait'], { settings }: RootState): void {
    if (!awaited.currentRanking || route !== EXPLORE || !settings.safetyAcknowledged) return;
    record({ name: 'ranking_current', wait });
    awaited.currentRanking = false;
  }

  /** A ranking that was current from the first has no change of status to show for it. */
  function onLeavingExplore(state: RootState): void {
    endWait(state.forecasts.isRankingCurrent ? longWaitBucket(0) : 'left first', state);
  }

  function onLeaving(state: RootState): void {
    leftAtMs = clock.nowMs();
    onLeavingExplore(state);
  }

  function onReturn(state: RootState): void {
    waitBeganMs = clock.nowMs();
    if (Math.abs(waitBeganMs - leftAtMs) < NEW_VISIT_AFTER_MS) return;
    record(visitBegan(state, waitBeganMs));
    awaited.currentRanking = true;
  }

  return (action, state) => {
    // Time spent on the safety notice, or on another screen, is not time spent waiting.
    if (safetyAcknowledged.match(action)) {
      waitBeganMs = clock.nowMs();
    } else if (routeShown.match(action)) {
      if (action.payload !== EXPLORE) onLeavingExplore(state);
      else if (route !== undefined) waitBeganMs = clock.nowMs();
      route = action.payload;
    } else if (appSwitched.match(action)) {
      (action.payload ? onReturn : onLeaving)(state);
    } else if (cacheLoaded.match(action)) {
      record(visitBegan(state, clock.nowMs()));
    } else if (rankingShown.match(action) && awaited.firstScores) {
      record({ name: 'first_ranking', wait: waitBucket(waitedMs()) });
      awaited.firstScores = false;
    } else if (rankingStatusChanged.match(action) && action.payload) {
      endWait(longWaitBucket(waitedMs()), state);
    }
  };
}
