import { describe, expect, test, vi } from 'vitest';
import { DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS } from '@/core/calendar/uk-clock';
import { HILLS } from '@/core/hills/catalogue';
import { nextTurn } from '@/core/pacing';
import { seededWeather } from '@/core/stand-in/seeded-weather';
import { fixedWeather } from '@/core/stand-in/weather';
import { isStale } from '../freshness';
import { fetchedAtMsOn, hazardLevelOn, scoreOn } from '../hill-forecast';
import { historyOn } from '../history';
import { createWorld, launch, SOME_HILLS } from '../testing/phone';

const [FIRST, SECOND] = SOME_HILLS;
const keyOf = (hill) => `forecast:${hill.id}`;

async function afterOneLaunch(options = {}) {
  const world = createWorld({
    hills: SOME_HILLS,
    weather: seededWeather(5),
    limits: null,
    ...options,
  });
  const app = launch(world);
  await world.clock.advance(MINUTE_MS);
  app.quit();
  const { length } = world.asked();
  return { world, before: app.forecasts, askedSince: () => world.asked().slice(length).flat() };
}

/** Storage whose reads each take this long. As on a phone, no later write overtakes one. */
const slowed = ({ storage, clock }, delayMs) => {
  const slow = (read) => async (keys) => {
    const found = await read(keys);
    await new Promise((resolve) => clock.after(delayMs, resolve));
    return found;
  };
  return { ...storage, getItem: slow(storage.getItem), multiGet: slow(storage.multiGet) };
};

test('every hill fits in 4 MB on a Sunday, and comes back in chunks where reads over 2 MB fail', async () => {
  const startMs = Date.parse('2027-01-10T08:00Z');
  const { world, before, askedSince } = await afterOneLaunch({ hills: HILLS, startMs });
  world.storage.longestRead = 2_000_000;
  const multiGet = vi.spyOn(world.storage, 'multiGet');
  const app = launch(world, { filtered: HILLS, visible: HILLS.slice(0, 8), open: [FIRST] });
  await world.clock.advance(MINUTE_MS);

  expect(before.size).toBe(2177);
  expect(world.storage.size()).toBeLessThan(4_000_000);
  expect(app.forecasts).toEqual(before);
  expect(scoreOn(app.forecasts.get(FIRST.id), '2027-01-09')).not.toBeNull();
  expect(Math.max(...multiGet.mock.calls.map(([keys]) => keys.length))).toBeLessThanOrEqual(250);
  expect(askedSince()).toEqual([]);
});

test('hills wanted while a slow cache is still loading are not fetched', async () => {
  const { world, before, askedSince } = await afterOneLaunch();
  const app = launch(world, { storage: slowed(world, 6 * SECOND_MS) });
  app.want({ open: [FIRST], filtered: SOME_HILLS });
  await world.clock.advance(5 * SECOND_MS);
  expect(app.cacheLoaded).toBe(false);

  await world.clock.advance(MINUTE_MS);
  expect(app.cacheLoaded).toBe(true);
  expect(app.forecasts).toEqual(before);
  expect(askedSince()).toEqual([]);
});

describe('a cache that is too slow to wait for', () => {
  const SATURDAY = '2027-01-09';

  test('never replaces what was fetched meanwhile', async () => {
    const { world, before } = await afterOneLaunch();
    const snapshot = new Map(world.storage.items);
    const old = {
      ...world.storage,
      multiGet: async (keys) => keys.map((key) => [key, snapshot.get(key) ?? null]),
    };
    const app = launch(world, { storage: slowed({ ...world, storage: old }, MINUTE_MS) });
    await world.clock.advance(5 * MINUTE_MS);

    for (const { id } of SOME_HILLS) {
      expect(app.forecasts.get(id).fetchedAtMs).toBeGreaterThan(before.get(id).fetchedAtMs);
    }
  });

  test('keeps its storm, on screen and on disk, through an answer with no gusts', async () => {
    const { world, before } = await afterOneLaunch({ weather: fixedWeather({ gust10mKmh: 120 }) });
    const savedAtMs = before.get(FIRST.id).fetchedAtMs;
    await world.clock.advance(2 * HOUR_MS);
    world.standIn.setWeather(fixedWeather({ gust10mKmh: null, tempC: -3 }));

    for (const storage of [slowed(world, MINUTE_MS), world.storage]) {
      const app = launch(world, { storage, favourites: [FIRST] });
      await world.clock.advance(5 * MINUTE_MS);
      const forecast = app.forecasts.get(FIRST.id);
      expect(forecast.fetchedAtMs).toBeGreaterThan(savedAtMs);
      expect(hazardLevelOn(forecast, SATURDAY)).toBe('serious');
      expect(fetchedAtMsOn(forecast, SATURDAY)).toBe(savedAtMs);
      expect(historyOn(forecast, SATURDAY)).toHaveLength(1);
      app.quit();
      world.isOnline = false;
    }
  });

  test('keeps it too when it is read while that answer is being scored', async () => {
    const { world } = await afterOneLaunch({ weather: fixedWeather({ gust10mKmh: 120 }) });
    const { clock, standIn, storage } = world;
    await clock.advance(2 * HOUR_MS);
    standIn.setWeather(fixedWeather({ gust10mKmh: null, tempC: -3 }));
    const { fetch } = standIn;
    const answered = new Promise((resolve) => {
      standIn.fetch = (...request) => fetch(...request).finally(resolve);
    });
    const partlyScored = answered.then(() => nextTurn(clock)).then(() => nextTurn(clock));
    const multiGet = (keys) => storage.multiGet(keys).finally(() => partlyScored);
    const app = launch(world, { storage: { ...storage, multiGet }, favourites: SOME_HILLS });
    await clock.advance(MINUTE_MS);

    const levels = [...app.forecasts.values()].map((it) => hazardLevelOn(it, SATURDAY));
    expect(levels).toEqual(SOME_HILLS.map(() => 'serious'));
  });
});

test.each([
  ['cut short', (row) => row.slice(0, -9)],
  ['altered', (row) => `${row.slice(0, 200)}${row[200] === 'A' ? 'B' : 'A'}${row.slice(201)}`],
  ['empty', () => ''],
  ['spoilt at its start', (row) => `x${row}`],
  ['another hill’s', (_, world) => world.storage.items.get(keyOf(SECOND))],
  ['too long to read', (row) => row.padEnd(3_000_000)],
])('a row that is %s costs that row only, and is replaced', async (_, damage) => {
  const { world, before, askedSince } = await afterOneLaunch();
  const { items } = world.storage;
  const sound = items.get(keyOf(FIRST));
  items.set(keyOf(FIRST), damage(sound, world));
  world.storage.longestRead = 2_000_000;

  const app = launch(world);
  await world.clock.advance(SECOND_MS / 2);
  before.delete(FIRST.id);
  expect(app.forecasts).toEqual(before);

  await world.clock.advance(MINUTE_MS);
  expect(askedSince()).toEqual([FIRST]);
  expect(items.get(keyOf(FIRST))).toHaveLength(sound.length);
});

test('storage that rejects everything costs only persistence', async () => {
  const world = createWorld({ hills: SOME_HILLS });
  const broken = new Proxy({}, { get: () => () => Promise.reject(new Error('Broken')) });
  const app = launch(world, { storage: broken });
  await world.clock.advance(MINUTE_MS);

  expect(app.forecasts.size).toBe(SOME_HILLS.length);
  expect(app.problem).toBeNull();
});

test('small storage keeps room to star every hill, even once Sunday has lengthened its rows', async () => {
  const startMs = Date.parse('2027-01-09T20:00Z');
  const world = createWorld({ hills: HILLS.slice(0, 700), limits: null, startMs });
  world.storage.capacity = 1_000_000;
  const app = launch(world, { favourites: [FIRST] });
  await world.clock.advance(11 * HOUR_MS);
  app.quit();
  expect(app.forecasts.size).toBe(700);

  const addedAt = new Date(startMs).toISOString();
  const stars = HILLS.map(({ id }, sortIndex) => ({ hillId: id, addedAt, sortIndex }));
  const starsChars = JSON.stringify(JSON.stringify(stars)).length;
  expect(world.storage.capacity - world.storage.size()).toBeGreaterThan(1.4 * starsChars);

  world.isOnline = false;
  const relaunched = launch(world);
  await world.clock.advance(SECOND_MS);
  expect(relaunched.forecasts.get(FIRST.id)).toEqual(app.forecasts.get(FIRST.id));
  expect(relaunched.forecasts.size).toBeLessThan(700);
});

test('forecasts are never deleted for age', async () => {
  const { world, before } = await afterOneLaunch();
  await world.clock.advance(30 * DAY_MS);
  world.isOnline = false;
  const app = launch(world);
  await world.clock.advance(MINUTE_MS);

  expect(app.forecasts).toEqual(before);
});

describe('a clock set backwards', () => {
  const isAllStale = (app, world) =>
    app.forecasts.size === SOME_HILLS.length &&
    [...app.forecasts.values()].every(({ fetchedAtMs }) =>
      isStale(fetchedAtMs, world.clock.nowMs() + world.skewMs),
    );

  test.each([12.5, 13.5, 100])(
    'by %f hours leaves 13-hour-old forecasts stale, in this launch and the next',
    async (hours) => {
      const { world } = await afterOneLaunch();
      await world.clock.advance(13 * HOUR_MS);
      world.isOnline = false;
      const app = launch(world);
      await world.clock.advance(MINUTE_MS);

      world.skewMs = -hours * HOUR_MS;
      await world.clock.advance(MINUTE_MS);
      expect(isAllStale(app, world)).toBe(true);

      app.quit();
      const relaunched = launch(world);
      await world.clock.advance(HOUR_MS);
      expect(isAllStale(relaunched, world)).toBe(true);
    },
  );

  test('while the app is closed has every hill fetched again, once', async () => {
    const { world, askedSince } = await afterOneLaunch();
    await world.clock.advance(5 * HOUR_MS);
    world.skewMs = -6 * HOUR_MS;
    for (let launches = 0; launches < 2; launches++) {
      const app = launch(world, { filtered: SOME_HILLS });
      await world.clock.advance(5 * MINUTE_MS);
      app.quit();
    }

    expect(askedSince()).toHaveLength(SOME_HILLS.length);
  });

  test('by a few seconds, as the network corrects it, changes nothing', async () => {
    const { world, before, askedSince } = await afterOneLaunch();
    world.skewMs = -20 * SECOND_MS;
    const app = launch(world, { filtered: SOME_HILLS });
    await world.clock.advance(5 * MINUTE_MS);

    expect(app.forecasts).toEqual(before);
    expect(askedSince()).toEqual([]);
  });
});
