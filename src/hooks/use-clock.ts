import { useSyncExternalStore } from 'react';
import { MINUTE_MS, type UkDate, ukDateAt } from '@/core/calendar/uk-clock';
import { onForegroundChange } from '@/shared/platform/app-state';
import { systemClock } from '@/shared/platform/clock';

const thisMinuteMs = (): number => Math.floor(systemClock.nowMs() / MINUTE_MS) * MINUTE_MS;

const today = (): UkDate => ukDateAt(systemClock.nowMs());

/** Timers stop while the app is away, so coming back counts as a tick. */
function onEachMinute(listener: () => void): () => void {
  let cancelTimer: (() => void) | undefined;
  const tick = (): void => {
    cancelTimer?.();
    cancelTimer = systemClock.after(MINUTE_MS - (systemClock.nowMs() % MINUTE_MS), tick);
    listener();
  };
  const stopListening = onForegroundChange(tick);
  tick();
  return () => {
    cancelTimer?.();
    stopListening();
  };
}

/** The time, to the minute. */
export const useNowMs = (): number => useSyncExternalStore(onEachMinute, thisMinuteMs);

export const useToday = (): UkDate => useSyncExternalStore(onEachMinute, today);
