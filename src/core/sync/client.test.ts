import { expect, test, vi } from 'vitest';
import { createFakeClock } from '../testing/fake-clock';
import { createSyncClient } from './client';

const TRANSFER = { status: 'free_forever', favourites: [] };
const answering =
  (body, status = 200) =>
  async () =>
    Response.json(body, { status });
const offline = () => Promise.reject(new TypeError('Network request failed'));
const never = () => new Promise(() => {});

function clientOn(answer, options) {
  const clock = createFakeClock(0);
  const fetch = vi.fn(answer);
  const client = createSyncClient({
    fetch,
    clock,
    serverUrl: 'https://sync.example/hills/',
    ...options,
  });
  return { client, clock, fetch };
}

test('a redeem goes under the server’s path, with its retry key', async () => {
  const { client, fetch } = clientOn(answering(TRANSFER));
  expect(await client.redeem('ACDEFH2345', 'mine')).toEqual({ outcome: 'ok', value: TRANSFER });
  expect(fetch.mock.calls).toMatchObject([
    [
      'https://sync.example/hills/sync-codes/redeem',
      { body: '{"code":"ACDEFH2345"}', headers: { 'Idempotency-Key': 'mine' } },
    ],
  ]);
});

test.each([
  ['not_found', 404],
  ['expired', 410],
  ['limited', 429],
])('the refusal %s is passed on', async (error, status) => {
  expect(await clientOn(answering({ error }, status)).client.redeem('A')).toEqual({
    outcome: error,
  });
});

test.each([
  ['no network', offline],
  ['a Wi-Fi sign-in page', async () => new Response('<h1>Sign in</h1>')],
  ['a 404 from something else', answering({ message: 'No such route' }, 404)],
  ['a failed database', answering({ error: 'unavailable' }, 503)],
  ['an answer outside the contract', answering({ status: 'gold', favourites: [] })],
  ['no answer', never],
  ['a body that stalls', async () => ({ ok: true, json: never })],
])('%s counts as unreachable within 15 seconds', async (_, answer) => {
  const { client, clock } = clientOn(answer);
  const results = Promise.all([client.create(TRANSFER), client.redeem('A')]);
  await clock.advance(15_000);
  expect(await results).toEqual([{ outcome: 'unreachable' }, { outcome: 'unreachable' }]);
});

test('a build with no server sends nothing', async () => {
  const { client, fetch } = clientOn(answering(TRANSFER), { serverUrl: undefined });
  expect(await client.create(TRANSFER)).toEqual({ outcome: 'unreachable' });
  expect(fetch).not.toHaveBeenCalled();
});
