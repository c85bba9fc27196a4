import { startTransition, useEffect, useState } from 'react';
import { useAppSelector, useAppStore } from '@/hooks/use-store';
import { systemClock } from '@/shared/platform/clock';

/** By then the first screen has had the processor to itself. */
const DRAW_AFTER_MS = 1000;

/** Whether to draw Favourites before it is asked for, since its rows are the slowest to open. */
export function useFavouritesAhead(): boolean {
  const store = useAppStore();
  const cacheLoaded = useAppSelector(({ forecasts }) => forecasts.cacheLoaded);
  const [isAhead, setAhead] = useState(false);
  useEffect(() => {
    if (!cacheLoaded || store.getState().favourites.items.length === 0) return undefined;
    // A transition is drawn in slices, and gives way to a tap.
    return systemClock.after(DRAW_AFTER_MS, () => startTransition(() => setAhead(true)));
  }, [cacheLoaded, store]);
  return isAhead;
}
