import type { AppStore } from './store';

export interface PausableStore extends AppStore {
  setPaused(isPaused: boolean): void;
}

/** While paused it gives the state as it last was, and is silent. Actions still reach the store. */
export function pausable(store: AppStore, startsPaused: boolean): PausableStore {
  const listeners = new Set<() => void>();
  let pausedAt = startsPaused ? store.getState() : undefined;
  return {
    ...store,
    getState: () => pausedAt ?? store.getState(),
    subscribe(listener) {
      listeners.add(listener);
      const unsubscribe = store.subscribe(() => pausedAt ?? listener());
      return () => {
        listeners.delete(listener);
        unsubscribe();
      };
    },
    setPaused(isPaused) {
      pausedAt = isPaused ? store.getState() : undefined;
      listeners.forEach((listener) => listener());
    },
  };
}
