import { MINUTE_MS } from '@/core/calendar/uk-clock';
import type { Clock } from '@/core/ports';

/** Forecasts grow old, and the date turns, with nothing else to wake the loop. */
const LONGEST_SLEEP_MS = MINUTE_MS;

/**
 * Runs `step` again and again, never two at once. Each says when it next wants to run, or gives
 * null to wait for a waking. The function returned is that waking.
 */
export function startWorkLoop(clock: Clock, step: () => Promise<number | null>): () => void {
  let isBusy = false;
  let wasWoken = false;
  let cancelSleep: (() => void) | undefined;

  function sleepUntil(timeMs: number): void {
    cancelSleep?.();
    const delayMs = Math.min(LONGEST_SLEEP_MS, Math.max(0, timeMs - clock.nowMs()));
    cancelSleep = clock.after(delayMs, () => void run());
  }

  async function run(): Promise<void> {
    isBusy = true;
    wasWoken = false;
    // A step that throws is a bug, to be reported as uncaught. It must not stop forecasts for good.
    let nextMs: number | null = Infinity;
    try {
      nextMs = await step();
    } finally {
      isBusy = false;
      if (wasWoken) sleepUntil(0);
      else if (nextMs !== null) sleepUntil(nextMs);
    }
  }

  void run();
  return () => {
    if (isBusy) wasWoken = true;
    else sleepUntil(0);
  };
}
