/** Forecasts on disk, one row a hill. Nothing here rejects: a fault costs only persistence. */

import type { Hill, HillId } from '@/core/hills/hill';
import { nextTurn } from '@/core/pacing';
import type { Clock, KeyValueStorage } from '@/core/ports';
import { fromRow, type HillForecast } from '../hill-forecast';
import { hasRoomFor, HEADROOM_CHARS, removeProbe } from './probe';

const ROW_KEY_PREFIX = 'forecast:';

/** A row is replaced without a check for room. It gains a history, and a day on Sundays. */
const ROW_GROWTH_CHARS = 270;

/** AsyncStorage's multiGet is quadratic in its keys, and merges the calls of one turn. */
const ROWS_A_READ = 250;

export interface ForecastCache {
  /** The forecasts that are stored, whole, for any of these hills. */
  read(hills: readonly Hill[]): Promise<HillForecast[]>;
  write(forecasts: readonly HillForecast[]): Promise<void>;
  remove(hillIds: readonly HillId[]): Promise<void>;
}

export const olderBy = (forecast: HillForecast, ageingMs: number): HillForecast =>
  ageingMs === 0 ? forecast : { ...forecast, fetchedAtMs: forecast.fetchedAtMs - ageingMs };

const keyOf = (hillId: HillId): string => ROW_KEY_PREFIX + hillId;

type Entry = [key: string, value: string];

export function createForecastCache(
  storage: KeyValueStorage,
  clock: Clock,
  totalAgeingMs: () => number,
): ForecastCache {
  const storedKeys = new Set<string>();
  let lastWrite = Promise.resolve();

  const encode = (forecast: HillForecast): Entry => [
    keyOf(forecast.hillId),
    `${totalAgeingMs()} ${forecast.row}`,
  ];

  function decode([key, value]: readonly [string, string | null]): HillForecast | undefined {
    if (value === null) {
      // It may have given up its room since we last looked.
      storedKeys.delete(key);
      return undefined;
    }
    storedKeys.add(key);
    const gap = value.indexOf(' ');
    const ageingMs = Math.abs(totalAgeingMs() - Number(value.slice(0, gap)));
    const forecast = fromRow(key.slice(ROW_KEY_PREFIX.length), value.slice(gap + 1));
    return forecast && Number.isFinite(ageingMs) ? olderBy(forecast, ageingMs) : undefined;
  }

  /** One unreadable row fails a whole multiGet, so the rest are then read one at a time. */
  const readEntries = (keys: string[]): ReturnType<KeyValueStorage['multiGet']> =>
    storage
      .multiGet(keys)
      .catch(() =>
        Promise.all(
          keys.map(async (key) => [key, await storage.getItem(key).catch(() => null)] as const),
        ),
      );

  function mayAdd(entries: readonly Entry[]): Promise<boolean> {
    const chars = entries.reduce((sum, [key, value]) => sum + key.length + value.length, 0);
    const growthChars = (storedKeys.size + entries.length) * ROW_GROWTH_CHARS;
    return hasRoomFor(storage, chars + growthChars + HEADROOM_CHARS);
  }

  async function writeEntries(entries: Entry[]): Promise<void> {
    const added = entries.filter(([key]) => !storedKeys.has(key));
    const mayGrow = added.length === 0 || (await mayAdd(added));
    const fitting = mayGrow ? entries : entries.filter(([key]) => storedKeys.has(key));
    if (fitting.length > 0) await storage.multiSet(fitting);
    for (const [key] of fitting) storedKeys.add(key);
  }

  // A launch that ended in the middle of a probe left it behind.
  void removeProbe(storage);

  return {
    async read(hills) {
      const forecasts: (HillForecast | undefined)[] = [];
      for (let start = 0; start < hills.length; start += ROWS_A_READ) {
        if (start > 0) await nextTurn(clock);
        const keys = hills.slice(start, start + ROWS_A_READ).map(({ id }) => keyOf(id));
        forecasts.push(...(await readEntries(keys)).map(decode));
      }
      return forecasts.filter((forecast) => forecast !== undefined);
    },

    write(forecasts) {
      const entries = forecasts.map(encode);
      lastWrite = lastWrite.then(() => writeEntries(entries)).catch(() => undefined);
      return lastWrite;
    },

    async remove(hillIds) {
      await Promise.all(hillIds.map((id) => storage.removeItem(keyOf(id)).catch(() => undefined)));
    },
  };
}
