import type { Clock } from '@/core/ports';

export interface FakeClock extends Clock {
  /** Lets time pass, running each timer as it falls due and settling the promises that follow it. */
  advance(durationMs: number): Promise<void>;
  /** Sets the time, as a user might. Timers count real time, so they take no notice. */
  setTo(timeMs: number): void;
}

const settlePromises = (): Promise<void> => new Promise((resolve) => setImmediate(resolve));

export function createFakeClock(startMs: number): FakeClock {
  let elapsedMs = 0;
  let originMs = startMs;
  const timers = new Set<{ dueMs: number; task: () => void }>();

  return {
    nowMs: () => originMs + elapsedMs,

    after(delayMs, task) {
      const timer = { dueMs: elapsedMs + Math.max(0, delayMs), task };
      timers.add(timer);
      return () => void timers.delete(timer);
    },

    async advance(durationMs) {
      const endMs = elapsedMs + durationMs;
      for (;;) {
        await settlePromises();
        const [next] = [...timers].sort((a, b) => a.dueMs - b.dueMs);
        if (!next || next.dueMs > endMs) break;
        timers.delete(next);
        elapsedMs = next.dueMs;
        next.task();
      }
      elapsedMs = endMs;
    },

    setTo(timeMs) {
      originMs = timeMs - elapsedMs;
    },
  };
}
