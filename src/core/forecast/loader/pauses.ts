/** How long to leave the service alone after a failure. */

import { DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS } from '@/core/calendar/uk-clock';
import type { Clock, Random } from '@/core/ports';
import type { QuotaWindow } from '../forecast-source';
import type { Pause, PauseCause } from './problem';

const BACK_OFF_MS = { first: 2 * SECOND_MS, longest: 5 * MINUTE_MS };

/** From one asking to the next. On a hill, a signal may last for less than a minute. */
const LONGEST_UNANSWERED_MS = 18 * SECOND_MS;

/**
 * The service clears each window on its own clock, in UTC. An hour's or a day's calls cannot be
 * spent in its first moments, so a refusal that `early` means that our clock is ahead of the
 * service's, and that the last window is about to clear.
 */
const WINDOWS: Record<QuotaWindow, { lengthMs: number; earlyMs: number }> = {
  minute: { lengthMs: MINUTE_MS, earlyMs: 0 },
  hour: { lengthMs: HOUR_MS, earlyMs: 8 * MINUTE_MS },
  day: { lengthMs: DAY_MS, earlyMs: HOUR_MS },
};
const AFTER_WINDOW_MS = { least: 2 * SECOND_MS, jitter: 10 * SECOND_MS };

export interface Pauses {
  /** The last failure, which stands until it is cleared. Nothing is sent before its `retryAtMs`. */
  current(): Pause | undefined;
  start(cause: PauseCause, askedAtMs: number): void;
  /** Allows another try now. Should it fail, back-off goes on from where it was. */
  cutShort(): void;
  /** Allows another try now, and gives back-off a fresh start. */
  startAfresh(): void;
  /** A request has worked, or none is wanted. */
  clear(): void;
}

export function createPauses(clock: Clock, random: Random): Pauses {
  let pause: Pause | undefined;
  let failuresInARow = 0;

  function backOffEndsMs(): number {
    const longestMs = Math.min(BACK_OFF_MS.longest, BACK_OFF_MS.first * 2 ** failuresInARow++);
    return clock.nowMs() + longestMs * (0.5 + random() / 2);
  }

  function limitEndsMs(window: QuotaWindow): number {
    const { lengthMs, earlyMs } = WINDOWS[window];
    const intoWindowMs = clock.nowMs() % lengthMs;
    if (intoWindowMs < earlyMs) return backOffEndsMs();
    const clearsAtMs = clock.nowMs() - intoWindowMs + lengthMs;
    return clearsAtMs + AFTER_WINDOW_MS.least + AFTER_WINDOW_MS.jitter * random();
  }

  function endsMs(cause: PauseCause, askedAtMs: number): number {
    if (cause.kind === 'limit' && cause.window !== 'concurrent') return limitEndsMs(cause.window);
    const latestMs = cause.kind === 'unreachable' ? askedAtMs + LONGEST_UNANSWERED_MS : Infinity;
    return Math.min(backOffEndsMs(), latestMs);
  }

  function cutShort(): void {
    if (pause) pause = { ...pause, retryAtMs: Math.min(pause.retryAtMs, clock.nowMs()) };
  }

  return {
    current: () => pause,
    cutShort,

    start(cause, askedAtMs) {
      pause = { ...cause, retryAtMs: endsMs(cause, askedAtMs) };
    },

    startAfresh() {
      cutShort();
      failuresInARow = 0;
    },

    clear() {
      pause = undefined;
      failuresInARow = 0;
    },
  };
}
