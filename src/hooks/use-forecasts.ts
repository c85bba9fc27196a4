import { useFocusEffect } from 'expo-router';
import { useCallback, useDeferredValue, useId } from 'react';
import type { HillForecast } from '@/core/forecast/hill-forecast';
import type { Tier } from '@/core/forecast/loader/demand';
import type { HillId } from '@/core/hills/hill';
import { hillsReleased, hillsWanted, refreshAsked } from '@/shared/store/forecasts-slice';
import { useAppDispatch, useAppSelector } from './use-store';

/** Asks for these hills' forecasts for as long as the calling screen is focused. */
export function useWantForecasts(tier: Tier, hillIds: readonly HillId[]): void {
  const dispatch = useAppDispatch();
  const by = useId();
  // Compared as text, so that a caller need not memoise its array. Deferred, so that the rows
  // themselves are drawn first.
  const joinedIds = useDeferredValue(hillIds.join());
  useFocusEffect(
    useCallback(() => {
      dispatch(hillsWanted({ by, tier, hillIds: joinedIds === '' ? [] : joinedIds.split(',') }));
    }, [dispatch, by, tier, joinedIds]),
  );
  // Apart, so that a scroll costs one action for each row and not two.
  useFocusEffect(useCallback(() => () => void dispatch(hillsReleased(by)), [dispatch, by]));
}

export const useHillForecast = (hillId: HillId): HillForecast | undefined =>
  useAppSelector(({ forecasts }) => forecasts.byHillId[hillId]);

/** Tries again at once after a problem. A forecast that is within its hour is left as it is. */
export function useRefreshForecasts(): () => void {
  const dispatch = useAppDispatch();
  return useCallback(() => void dispatch(refreshAsked()), [dispatch]);
}
