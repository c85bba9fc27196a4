import { useFocusEffect } from 'expo-router';
import { useCallback, useEffect, useState } from 'react';
import { SECOND_MS } from '@/core/calendar/uk-clock';
import type { Favourite } from '@/core/favourites';
import type { Hill } from '@/core/hills/hill';
import { useAppDispatch } from '@/hooks/use-store';
import { systemClock } from '@/shared/platform/clock';
import { favouriteRemoved, favouriteRestored } from '@/shared/store/favourites-slice';

const UNDO_LASTS_MS = 10 * SECOND_MS;

interface Removals {
  /** The hill that `undo` would restore. The one before it then takes its turn. */
  latest: Hill | undefined;
  remove(hill: Hill): void;
  undo(): void;
}

export function useRemovals(): Removals {
  const dispatch = useAppDispatch();
  const [removals, setRemovals] = useState<{ hill: Hill; from: Favourite[] }[]>([]);
  const latest = removals.at(-1);

  useEffect(() => latest && systemClock.after(UNDO_LASTS_MS, () => setRemovals([])), [latest]);
  useFocusEffect(useCallback(() => () => setRemovals([]), []));

  return {
    latest: latest?.hill,
    remove(hill) {
      // Read here and not from the last render, so that a change to the list redraws no row.
      const from = dispatch((_, getState) => getState().favourites.items);
      if (!from.some(({ hillId }) => hillId === hill.id)) return;
      setRemovals((earlier) => [...earlier, { hill, from }]);
      dispatch(favouriteRemoved(hill.id));
    },
    undo() {
      if (latest) dispatch(favouriteRestored({ hillId: latest.hill.id, from: latest.from }));
      setRemovals(removals.slice(0, -1));
    },
  };
}
