/** The app's side of a transfer against the real API, with a signal and a storage that give out. */

import { randomUUID } from 'node:crypto';
import { PGlite } from '@electric-sql/pglite';
import { afterAll, beforeAll, expect, test, vi } from 'vitest';
import { DAY_MS } from '@/core/calendar/uk-clock';
import { createSyncClient } from '@/core/sync/client';
import { receiveTransfer } from '@/core/sync/receive-transfer';
import { createRetryKeys } from '@/core/sync/retry-keys';
import { createMemoryStorage } from '@/core/testing/memory-storage';
import { openPglite } from '../database';
import { syncCodes } from '../schema';
import { favouritesOf, post } from '../testing/http';
import { startSyncStandIn } from '../testing/sync-stand-in';

const TRANSFER = { status: 'free_forever', favourites: favouritesOf('278') };
const ACCEPTED = { outcome: 'ok', value: TRANSFER };

let database;
beforeAll(async () => {
  database = await openPglite(new PGlite());
});
afterAll(() => database.close());

async function start() {
  await database.db.delete(syncCodes);
  const { url, clock, sweep } = await startSyncStandIn(database);
  const newCode = async () => (await post(`${url}/sync-codes`, TRANSFER)).body.code;

  function newPhone() {
    const storage = createMemoryStorage();
    const send = vi.fn(fetch);
    const keep = vi.fn(async () => true);
    /** Each try is a new launch: nothing but the storage lasts from one to the next. */
    async function enter(code) {
      const retryKeys = createRetryKeys({ storage, clock, randomUuid: randomUUID });
      await retryKeys.forgetExpired();
      const client = createSyncClient({ fetch: send, clock, serverUrl: url });
      return receiveTransfer(code, { client, retryKeys, keep });
    }
    const loseNextReply = () =>
      send.mockImplementationOnce(async (...request) => {
        await fetch(...request);
        throw new TypeError('Network request failed');
      });
    return { storage, send, keep, enter, loseNextReply };
  }
  return { clock, sweep, newCode, newPhone, phone: newPhone(), code: await newCode() };
}

test('after a lost reply, that phone alone can finish, until the code expires', async () => {
  const { clock, sweep, newCode, newPhone, phone, code } = await start();
  phone.loseNextReply();
  expect(await phone.enter(code)).toEqual({ outcome: 'unreachable' });
  expect(await phone.enter('AAAA-AAAA-AA')).toEqual({ outcome: 'not_found' });
  expect(await phone.enter(await newCode())).toEqual(ACCEPTED);

  await clock.advance(30 * DAY_MS - 1);
  await sweep();
  expect(await newPhone().enter(code)).toEqual({ outcome: 'not_found' });
  expect(await phone.enter(`Code: ${code.toLowerCase()}`)).toEqual(ACCEPTED);
});

test('a finished transfer leaves nothing on the server, and no key on the phone', async () => {
  const { sweep, phone, code } = await start();
  expect(await phone.enter(code)).toEqual(ACCEPTED);
  await Promise.all(phone.send.mock.results.map(({ value }) => value));
  await sweep();
  expect(await database.db.select().from(syncCodes)).toEqual([]);
  expect(await phone.enter(code)).toEqual({ outcome: 'not_found' });
  expect(phone.storage.size()).toBe(0);
});

test('a transfer that could not be stored is not accepted, and can be had again', async () => {
  const { sweep, phone, code } = await start();
  phone.keep.mockResolvedValueOnce(false);
  expect(await phone.enter(code)).toEqual({ outcome: 'unsaved' });
  expect(phone.send).toHaveBeenCalledOnce();
  await sweep();
  expect(await phone.enter(code)).toEqual(ACCEPTED);
});

test.each([
  ['is full', { capacity: 0 }],
  ['cannot be read', { getItem: () => Promise.reject(new Error('Database is locked')) }],
  ['hangs', { setItem: () => new Promise(() => {}) }],
])('a phone whose storage %s does not ask', async (_, fault) => {
  const { clock, phone, code } = await start();
  Object.assign(phone.storage, fault);
  const result = phone.enter(code);
  await clock.advance(10_000);
  expect(await result).toEqual({ outcome: 'unsaved' });
  expect(phone.send).not.toHaveBeenCalled();
});

test('a key that was never needed again goes after 30 days', async () => {
  const { clock, phone, code } = await start();
  phone.loseNextReply();
  await phone.enter(code);
  expect(phone.storage.items.size).toBe(1);
  await clock.advance(30 * DAY_MS);
  await phone.enter('');
  expect(phone.storage.items.size).toBe(0);
});

test('text that holds no code is neither sent nor saved', async () => {
  const { phone } = await start();
  const setItem = vi.spyOn(phone.storage, 'setItem');
  expect(await phone.enter('my bank password')).toEqual({ outcome: 'not_found' });
  expect([...phone.send.mock.calls, ...setItem.mock.calls]).toEqual([]);
});
