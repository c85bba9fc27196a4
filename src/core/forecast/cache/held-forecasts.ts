/** The best forecast known for each hill, in memory and on disk. */

import type { Hill, HillId } from '@/core/hills/hill';
import type { Clock, KeyValueStorage } from '@/core/ports';
import { ageMs } from '../freshness';
import { type Forecasts, type HillForecast, keepBetterDays } from '../hill-forecast';
import { withHistory } from '../history';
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

/** A new forecast, with all that is worth keeping from the one that it replaces. */
const inheriting = (fetched: HillForecast, before: HillForecast | undefined): HillForecast =>
  withHistory(keepBetterDays(fetched, before), before);

export function createHeldForecasts(
  storage: KeyValueStorage,
  clock: Clock,
  onChange: (forecasts: Forecasts) => void,
): HeldForecasts {
  let forecasts: Forecasts = {};
  /** Hills fetched with nothing to inherit from, though slow storage may yet give up a row. */
  const awaitingStored = new Set<HillId>();
  const clockWatch = createClockWatch(storage, clock);
  const cache = createForecastCache(storage, clock, clockWatch.totalAgeingMs);

  function hold(changed: readonly HillForecast[]): void {
    if (changed.length === 0) return;
    const next = { ...forecasts };
    for (const forecast of changed) next[forecast.hillId] = forecast;
    forecasts = next;
    onChange(forecasts);
  }

  function save(changed: readonly HillForecast[]): void {
    void cache.write(changed);
    hold(changed);
  }

  function checkClock(): boolean {
    const ageingMs = clockWatch.check();
    if (ageingMs > 0) hold(Object.values(forecasts).map((held) => olderBy(held, ageingMs)));
    return ageingMs > 0;
  }

  async function adoptStored(hills: readonly Hill[]): Promise<boolean> {
    const rows = await cache.read(hills);
    const nowMs = clock.nowMs();
    const newer: HillForecast[] = [];
    const completed: HillForecast[] = [];
    for (const stored of rows) {
      const held = forecasts[stored.hillId];
      if (!held || ageMs(stored.fetchedAtMs, nowMs) < ageMs(held.fetchedAtMs, nowMs))
        newer.push(stored);
      else if (stored.row !== held.row && awaitingStored.delete(stored.hillId))
        completed.push(inheriting(held, stored));
    }
    hold(newer);
    save(completed);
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
      for (const { hillId } of fetched) if (!forecasts[hillId]) awaitingStored.add(hillId);
      save(fetched.map((forecast) => inheriting(forecast, forecasts[forecast.hillId])));
    },
  };
}
