/** How many hills to ask for at once: as many as the connection has shown that it can carry. */

import { SECOND_MS } from '@/core/calendar/uk-clock';

/** Before the speed is known. At 50 kbit/s this many take about eight seconds. */
const FIRST_HILLS = 10;

/** Well inside the timeout, so that a signal can weaken and still deliver. */
export const AIM_MS = 6 * SECOND_MS;

export interface BatchSize {
  hills(): number;
  /** A request for this many hills was answered in this time. */
  measured(hills: number, tookMs: number): void;
  /** One hill is the cheapest way to learn that things work again. */
  dropToOne(): void;
  /** The phone may be on another network by now. */
  forgetSpeed(): void;
}

export function createBatchSize(mostHills: number): BatchSize {
  const firstHills = Math.min(FIRST_HILLS, mostHills);
  let size = firstHills;
  return {
    hills: () => size,

    measured(hills, tookMs) {
      const fitting = Math.ceil((hills * AIM_MS) / Math.max(1, tookMs));
      // A small request's time is mostly latency, so a quick one is never a reason to shrink.
      size = Math.min(mostHills, tookMs > AIM_MS ? fitting : Math.max(size, fitting));
    },

    dropToOne() {
      size = 1;
    },

    forgetSpeed() {
      size = firstHills;
    },
  };
}
