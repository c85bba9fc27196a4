import { expect, test } from 'vitest';
import { HOUR_MS, MINUTE_MS, SECOND_MS } from '@/core/calendar/uk-clock';
import { HILLS } from '@/core/hills/catalogue';
import { createMemoryStorage } from '@/core/testing/memory-storage';
import { createWorld, launch, mostCallsWithin, SOME_HILLS } from '../testing/phone';

const MANY_HILLS = HILLS.slice(0, 680);
const refused = (world) => world.standIn.requests.filter(({ status }) => status === 429);

test('680 hills asked for at once are paced by weight, leaving a fifth of each minute', async () => {
  const world = createWorld({ hills: MANY_HILLS });
  const app = launch(world, { filtered: MANY_HILLS });
  await world.clock.advance(2.5 * MINUTE_MS);

  expect(app.forecasts.size).toBe(680);
  expect(refused(world)).toEqual([]);
  expect(mostCallsWithin(world.standIn.requests, MINUTE_MS)).toBeLessThanOrEqual(480);
  expect(app.problem).toBeNull();
});

test('that fifth serves at once the hill opened, the rows in view and a new filter', async () => {
  const world = createWorld();
  const app = launch(world, { filtered: HILLS });
  await world.clock.advance(15 * SECOND_MS);
  const waiting = HILLS.filter(({ id }) => !app.forecasts.has(id)).slice(0, 60);

  app.want({
    open: waiting.slice(0, 1),
    visible: waiting.slice(1, 11),
    filtered: waiting.slice(11),
  });
  await world.clock.advance(3.5 * SECOND_MS);
  expect(waiting.filter(({ id }) => !app.forecasts.has(id))).toEqual([]);
});

test('the ledger survives relaunches, even in the middle of a request', async () => {
  const world = createWorld({ hills: MANY_HILLS });
  for (let launches = 0; launches < 40; launches++) {
    const app = launch(world, { filtered: MANY_HILLS });
    await world.clock.advance(SECOND_MS / 2);
    app.quit();
  }

  expect(world.standIn.callsCharged()).toBeGreaterThan(400);
  expect(world.standIn.callsCharged()).toBeLessThanOrEqual(600);
  expect(refused(world)).toEqual([]);
});

test('two tabs share one ledger, and neither fetches what the other has', async () => {
  const world = createWorld({ hills: MANY_HILLS });
  const first = launch(world, { filtered: MANY_HILLS });
  await world.clock.advance(10 * SECOND_MS);
  const second = launch(world, { filtered: MANY_HILLS });
  await world.clock.advance(5 * SECOND_MS);
  first.setForeground(false);
  await world.clock.advance(3 * MINUTE_MS);
  first.setForeground(true);
  await world.clock.advance(MINUTE_MS);

  expect([first.forecasts.size, second.forecasts.size]).toEqual([680, 680]);
  expect(world.asked().flat()).toHaveLength(680);
  expect(mostCallsWithin(world.standIn.requests, MINUTE_MS)).toBeLessThanOrEqual(480);
});

test.each([
  ['hour', { minute: 600, hour: 150, day: 10_000 }, '2027-01-06T09:00:01Z'],
  ['day', { minute: 600, hour: 5000, day: 300 }, '2027-01-07T00:00:00Z'],
])(
  'with the %s nearly spent, it says so, still loads an open hill, and resumes',
  async (window, limits, resumesAt) => {
    const world = createWorld({ hills: SOME_HILLS, limits });
    const app = launch(world, { filtered: SOME_HILLS });
    await world.clock.advance(MINUTE_MS);
    const limit = { kind: 'limit', window };
    expect(app.problem).toEqual({ ...limit, retryAtMs: Date.parse(resumesAt) });

    const hill = SOME_HILLS.find(({ id }) => !app.forecasts.has(id));
    app.want({ open: [hill] });
    await world.clock.advance(2 * SECOND_MS);
    expect(app.forecasts.has(hill.id)).toBe(true);
    expect(app.problem).toMatchObject(limit);

    app.want({ open: [] });
    await world.clock.advance(Date.parse(resumesAt) - world.clock.nowMs() + MINUTE_MS);
    expect(app.forecasts.size).toBe(SOME_HILLS.length);
    expect(app.problem).toBeNull();
    expect(refused(world)).toEqual([]);
  },
);

test('hills that nobody asked for take under half of a limit, and raise no alarm', async () => {
  const world = createWorld({ hills: SOME_HILLS, limits: { minute: 600, hour: 300, day: 10_000 } });
  const app = launch(world);
  await world.clock.advance(30 * MINUTE_MS);

  expect(world.standIn.callsCharged()).toBeGreaterThan(100);
  expect(world.standIn.callsCharged()).toBeLessThan(150);
  expect(app.problem).toBeNull();
});

test('they take less still after a 429, even in the next launch', async () => {
  const callsAfter = async (...faults) => {
    const world = createWorld({
      hills: SOME_HILLS,
      limits: { minute: 600, hour: 300, day: 10_000 },
    });
    world.standIn.failNext(...faults);
    const first = launch(world);
    await world.clock.advance(1.5 * SECOND_MS);
    first.quit();
    launch(world);
    await world.clock.advance(30 * MINUTE_MS);
    return world.standIn.callsCharged();
  };

  expect(await callsAfter('minute-limit')).toBeLessThan((await callsAfter()) / 3);
});

test('two phones on one address, each open morning and evening, are never refused', async () => {
  // A fifth of the hills, and of the limits.
  const hills = HILLS.filter((_, index) => index % 5 === 0);
  const world = createWorld({ hills, limits: { minute: 120, hour: 1000, day: 2000 } });
  const filtered = hills.filter(({ heightM }) => heightM > 600);
  const phones = [createMemoryStorage(), createMemoryStorage()];
  for (const visit of ['08:00', '19:00']) {
    for (const storage of phones) {
      const app = launch(world, { storage, filtered });
      await world.clock.advance(8 * MINUTE_MS);
      expect([visit, app.isRankingCurrent, app.problem]).toEqual([visit, true, null]);
      app.quit();
      await world.clock.advance(2 * MINUTE_MS);
    }
    await world.clock.advance(11 * HOUR_MS - 20 * MINUTE_MS);
  }

  expect(refused(world)).toEqual([]);
});

test('retrying while offline spends nothing', async () => {
  const world = createWorld({ hills: SOME_HILLS, limits: { minute: 600, hour: 250, day: 10_000 } });
  world.isOnline = false;
  const app = launch(world, { filtered: SOME_HILLS });
  await world.clock.advance(30 * MINUTE_MS);
  app.setOnline(true);
  await world.clock.advance(5 * SECOND_MS);

  expect(app.forecasts.size).toBe(SOME_HILLS.length);
});

test('a clock set back a year neither frees the quota nor locks it', async () => {
  const world = createWorld({ hills: MANY_HILLS });
  const app = launch(world);
  await world.clock.advance(10 * SECOND_MS);
  const calls = world.standIn.callsCharged();
  world.skewMs = -365 * 24 * HOUR_MS;
  app.refresh();

  await world.clock.advance(50 * SECOND_MS);
  expect(world.standIn.callsCharged()).toBe(calls);
  await world.clock.advance(15 * SECOND_MS);
  expect(world.standIn.callsCharged()).toBeGreaterThan(calls);
});

test('a damaged ledger is started again', async () => {
  const world = createWorld({ hills: SOME_HILLS });
  world.storage.items.set('forecast-ledger', '[{"id":1,"atMs"');
  const app = launch(world);
  await world.clock.advance(5 * SECOND_MS);

  expect(app.forecasts.size).toBe(SOME_HILLS.length);
  expect(JSON.parse(world.storage.items.get('forecast-ledger'))).toHaveLength(world.asked().length);
});

test('with no limits, as in the demo, nothing waits and no ledger is kept', async () => {
  const world = createWorld({ hills: MANY_HILLS, limits: null });
  const app = launch(world);
  await world.clock.advance(15 * SECOND_MS);

  expect(app.forecasts.size).toBe(680);
  expect(world.storage.items.has('forecast-ledger')).toBe(false);
});
