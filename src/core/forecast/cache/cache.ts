/** Forecasts on disk, one row a hill. Nothing here rejects: a fault costs only persistence. */

import type { Hill, HillId } from '@/core/hills/hill';
import { mapInTurns } from '@/core/pacing';
import type { Clock, KeyValueStorage } from '@/core/ports';
import { fromRow, type HillForecast, toRow } from '../hill-forecast';

const ROW_KEY_PREFIX = 'forecast:';
const PROBE_KEY = 'forecast-probe';

/** Left free for the user's own data, however small the storage: enough to star every hill. */
const HEADROOM_CHARS = 256 * 1024;

/** A row is replaced without a check for room, and is a day longer on Sundays. */
const ROW_GROWTH_CHARS = 200;

const ROWS_A_TURN = 550;

export interface ForecastCache {
  /** The forecasts that are stored, whole, for any of these hills. */
  read(hills: readonly Hill[]): Promise<HillForecast[]>;
  write(forecasts: readonly HillForecast[]): Promise<void>;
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
    `${totalAgeingMs()} ${toRow(forecast)}`,
  ];

  function decode([key, value]: Readonly<Entry>): HillForecast | undefined {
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

  /** No storage says how much room it has, so the only test is to fill some. */
  async function hasRoomFor(entries: readonly Entry[]): Promise<boolean> {
    const chars = entries.reduce((sum, [key, value]) => sum + key.length + value.length, 0);
    const growthChars = (storedKeys.size + entries.length) * ROW_GROWTH_CHARS;
    try {
      await storage.setItem(PROBE_KEY, ' '.repeat(chars + growthChars + HEADROOM_CHARS));
      return true;
    } catch {
      return false;
    } finally {
      await storage.removeItem(PROBE_KEY);
    }
  }

  async function writeEntries(entries: Entry[]): Promise<void> {
    const added = entries.filter(([key]) => !storedKeys.has(key));
    const mayGrow = added.length === 0 || (await hasRoomFor(added));
    const fitting = mayGrow ? entries : entries.filter(([key]) => storedKeys.has(key));
    if (fitting.length > 0) await storage.multiSet(fitting);
    for (const [key] of fitting) storedKeys.add(key);
  }

  // A launch that ended in the middle of a probe left it behind.
  storage.removeItem(PROBE_KEY).catch(() => undefined);

  return {
    async read(hills) {
      const entries = await readEntries(hills.map(({ id }) => keyOf(id)));
      const stored = entries.filter((entry): entry is Readonly<Entry> => entry[1] !== null);
      const forecasts = await mapInTurns(clock, stored, ROWS_A_TURN, decode);
      return forecasts.filter((forecast) => forecast !== undefined);
    },

    write(forecasts) {
      const entries = forecasts.map(encode);
      lastWrite = lastWrite.then(() => writeEntries(entries)).catch(() => undefined);
      return lastWrite;
    },
  };
}
