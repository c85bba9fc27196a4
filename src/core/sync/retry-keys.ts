/**
 * The server gives a used code's transfer again only to the holder of the key that first asked for
 * it. Each key is random and serves one code, so nothing links it to the phone's identifier.
 */

import { z } from 'zod';
import { parseJson } from '@/core/parsing';
import { DAY_MS, SECOND_MS } from '../calendar/uk-clock';
import { within } from '../pacing';
import type { Clock, KeyValueStorage } from '../ports';
import { CODE_LIFETIME_DAYS } from './contract';

const ROW_PREFIX = 'sync-retry:v1:';
const rowSchema = z.object({ retryKey: z.uuid(), madeAtMs: z.number() });
const STORAGE_WAIT_MS = 10 * SECOND_MS;

/** Nothing here rejects or hangs. */
export interface RetryKeys {
  /** The code's key, made if need be. Undefined unless it would survive a restart. */
  savedFor(bareCode: string): Promise<string | undefined>;
  forget(bareCode: string): Promise<void>;
  forgetExpired(): Promise<void>;
}

interface Dependencies {
  storage: KeyValueStorage;
  clock: Clock;
  randomUuid(): string;
}

export function createRetryKeys({ storage, clock, randomUuid }: Dependencies): RetryKeys {
  const orGiveUp = <T>(work: Promise<T>): Promise<T | undefined> =>
    within(clock, STORAGE_WAIT_MS, work).catch(() => undefined);

  const read = async (row: string) => parseJson(rowSchema, (await storage.getItem(row)) ?? '');

  async function readOrMake(row: string): Promise<string> {
    const saved = await read(row);
    if (saved) return saved.retryKey;
    const retryKey = randomUuid();
    await storage.setItem(row, JSON.stringify({ retryKey, madeAtMs: clock.nowMs() }));
    return retryKey;
  }

  async function removeExpired(): Promise<void> {
    const rows = (await storage.getAllKeys()).filter((key) => key.startsWith(ROW_PREFIX));
    for (const row of rows) {
      const saved = await read(row);
      // A code is older than its key. The clock may have been set back since.
      const isLive =
        saved && Math.abs(clock.nowMs() - saved.madeAtMs) < CODE_LIFETIME_DAYS * DAY_MS;
      if (!isLive) await storage.removeItem(row);
    }
  }

  return {
    savedFor: (bareCode) => orGiveUp(readOrMake(ROW_PREFIX + bareCode)),
    forget: (bareCode) => orGiveUp(storage.removeItem(ROW_PREFIX + bareCode)),
    forgetExpired: () => orGiveUp(removeExpired()),
  };
}
