import { useSyncExternalStore } from 'react';
import { lruMemoize } from 'reselect';
import { MINUTE_MS, type UkDate, ukDateAt } from '@/core/calendar/uk-clock';
import { onForegroundChange } from '@/shared/platform/app-state';
import { systemClock } from '@/shared/platform/clock';

const listeners = new Set<() => void>();
let stopTicking: (() => void) | undefined;

/** Timers stop while the app is away, so coming back counts as a tick. */
function startTicking(): () => void {
  let cancelTimer: (() => void) | undefined;
  const tick = (): void => {
    cancelTimer?.();
    cancelTimer = systemClock.after(MINUTE_MS - (systemClock.nowMs() % MINUTE_MS), tick);
    listeners.forEach((listener) => listener());
  };
  const stopListening = onForegroundChange(tick);
  tick();
  return () => {
    cancelTimer?.();
    stopListening();
  };
}

/** One timer serves every row. */
function onEachMinute(listener: () => void): () => void {
  if (listeners.size === 0) stopTicking = startTicking();
  listeners.add(listener);
  return () => {
    listeners.delete(listener);
    if (listeners.size === 0) stopTicking?.();
  };
}

/** Something read from the time, to the minute. The caller redraws only when that reading changes. */
export const useClock = <Reading extends string | number>(
  read: (nowMs: number) => Reading,
): Reading =>
  useSyncExternalStore(onEachMinute, () =>
    read(Math.floor(systemClock.nowMs() / MINUTE_MS) * MINUTE_MS),
  );

export const useNowMs = (): number => useClock((nowMs) => nowMs);

/** Remembered, since React takes a reading twice in each render. */
const todayAt = lruMemoize(ukDateAt);

export const useToday = (): UkDate => useClock(todayAt);
