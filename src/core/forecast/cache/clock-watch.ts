/** Notices the phone's clock being set back, which would otherwise make old forecasts look new. */

import { MINUTE_MS } from '@/core/calendar/uk-clock';
import type { Clock, KeyValueStorage } from '@/core/ports';
import { CLOCK_SLACK_MS, MAX_AGE_MS } from '../freshness';

const KEY = 'forecast-clock';
const RECORD = /^(\d+) (\d+)$/;

export interface ClockWatch {
  /** Recalls what the last launch saw. Never rejects. */
  load(): Promise<void>;
  /** How much to age every forecast held, if the clock has gone back since last time; else 0. */
  check(): number;
  /** All such ageing so far. A row notes it when saved, and so need never be rewritten. */
  totalAgeingMs(): number;
}

export function createClockWatch(storage: KeyValueStorage, clock: Clock): ClockWatch {
  let latestMs = 0;
  let totalAgeingMs = 0;
  let savedAtMs = 0;
  let isLoaded = false;

  return {
    async load() {
      const record = RECORD.exec((await storage.getItem(KEY).catch(() => null)) ?? '');
      latestMs = Math.max(latestMs, Number(record?.[1] ?? 0));
      totalAgeingMs += Number(record?.[2] ?? 0);
      isLoaded = true;
    },

    check() {
      const nowMs = Math.floor(clock.nowMs());
      const backMs = latestMs - nowMs;
      // Any amount of time may have passed unseen, so what is held is stale until it is replaced.
      const ageingMs = backMs > CLOCK_SLACK_MS ? backMs + MAX_AGE_MS.stale : 0;
      totalAgeingMs += ageingMs;
      latestMs = ageingMs > 0 ? nowMs : Math.max(latestMs, nowMs);

      if (isLoaded && Math.abs(latestMs - savedAtMs) >= MINUTE_MS) {
        savedAtMs = latestMs;
        storage.setItem(KEY, `${latestMs} ${totalAgeingMs}`).catch(() => undefined);
      }
      return ageingMs;
    },

    totalAgeingMs: () => totalAgeingMs,
  };
}
