/** The best forecast known for each hill, in memory and on disk. */

import type { Hill } from '@/core/hills/hill';
import type { Clock, KeyValueStorage } from '@/core/ports';
import { ageMs } from '../freshness';
import type { Forecasts, HillForecast } from '../hill-forecast';
import { createForecastCache, olderBy } from './cache';
import { createClockWatch } from './clock-watch';

export interface HeldForecasts {
  /** A new value after each change, so that the loader and the screens share what is worked out. */
  all(): Forecasts;
  load(hills: readonly Hill[]): Promise<void>;
  /** Takes up any newer forecasts that another tab has stored, and says whether there were any. */
  adoptStored(hills: readonly Hill[]): Promise<boolean>;
  add(forecasts: readonly HillForecast[]): void;
  /** Ages everything held if the clock has gone back, and says whether it had. */
  checkClock(): boolean;
}

export function createHeldForecasts(
  storage: KeyValueStorage,
  clock: Clock,
  onChange: (forecasts: Forecasts) => void,
): HeldForecasts {
  let forecasts: Forecasts = {};
  const clockWatch = createClockWatch(storage, clock);
  const cache = createForecastCache(storage, clock, clockWatch.totalAgeingMs);

  function hold(changed: readonly HillForecast[]): void {
    if (changed.length === 0) return;
    const next = { ...forecasts };
    for (const forecast of changed) next[forecast.hillId] = forecast;
    forecasts = next;
    onChange(forecasts);
  }

  function checkClock(): boolean {
    const ageingMs = clockWatch.check();
    if (ageingMs > 0) hold(Object.values(forecasts).map((held) => olderBy(held, ageingMs)));
    return ageingMs > 0;
  }

  async function adoptStored(hills: readonly Hill[]): Promise<boolean> {
    const stored = await cache.read(hills);
    const nowMs = clock.nowMs();
    const newer = stored.filter(({ hillId, fetchedAtMs }) => {
      const held = forecasts[hillId];
      return !held || ageMs(fetchedAtMs, nowMs) < ageMs(held.fetchedAtMs, nowMs);
    });
    hold(newer);
    return newer.length > 0;
  }

  return {
    all: () => forecasts,
    adoptStored,
    checkClock,

    async load(hills) {
      await clockWatch.load();
      checkClock();
      await adoptStored(hills);
    },

    add(fetched) {
      void cache.write(fetched);
      hold(fetched);
    },
  };
}
