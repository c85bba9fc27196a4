import { expect, test } from 'vitest';
import { DAY_MS, MINUTE_MS } from '@/core/calendar/uk-clock';
import { HILLS } from '@/core/hills/catalogue';
import { fixedWeather } from '@/core/stand-in/weather';
import { createWorld, idsOf, launch, SOME_HILLS, trueForecast } from '../testing/phone';
import { createForecastCache } from './cache';
import { createMakeRoom } from './make-room';

const [CALM, GALE] = [fixedWeather(), fixedWeather({ gust10mKmh: 120 })];

/** Storage with no room left, holding each group of `[hills, weather, days old]`. */
async function fullStorage(groups, favourites = []) {
  const world = createWorld({ hills: groups.flatMap(([hills]) => hills) });
  const { storage, clock } = world;
  await createForecastCache(storage, clock, () => 0).write(
    groups.flatMap(([hills, weather, daysOld = 0]) =>
      hills.map((hill) => trueForecast(hill, weather, clock.nowMs() - daysOld * DAY_MS)),
    ),
  );
  storage.capacity = storage.size();
  const makeRoom = createMakeRoom({ ...world, favourites: () => idsOf(favourites) });
  return {
    world,
    stored: (hills) => hills.filter(({ id }) => storage.items.has(`forecast:${id}`)).length,
    async makeRoom(chars) {
      const made = makeRoom(chars);
      await clock.advance(0);
      return made;
    },
  };
}

test('the oldest forecasts go first, then the worst weather, and favourites last', async () => {
  const [starred, fine, stormy, old] = [0, 10, 20, 30].map((at) => SOME_HILLS.slice(at, at + 10));
  const { world, stored, makeRoom } = await fullStorage(
    [
      [starred, GALE, 3],
      [fine, CALM],
      [stormy, GALE],
      [old, CALM, 2],
    ],
    starred,
  );

  for (const left of [
    [10, 10, 10, 0],
    [10, 10, 0, 0],
    [10, 0, 0, 0],
    [0, 0, 0, 0],
  ]) {
    expect(await makeRoom(500)).toBe(true);
    expect([starred, fine, stormy, old].map(stored)).toEqual(left);
    await world.storage.setItem('own data', 'x'.repeat(500));
    world.storage.capacity = world.storage.size();
  }
  expect(await makeRoom(500)).toBe(false);
});

test('nothing goes while there is room', async () => {
  const { world, stored, makeRoom } = await fullStorage([[SOME_HILLS, CALM]]);
  world.storage.capacity += 10_000;

  expect(await makeRoom(500)).toBe(true);
  expect(stored(SOME_HILLS)).toBe(SOME_HILLS.length);
});

test('storage that refuses every write does not lose all its forecasts, however often it is asked', async () => {
  const hills = HILLS.slice(0, 500);
  const { world, stored, makeRoom } = await fullStorage([[hills, CALM]]);
  world.storage.capacity = 0;

  for (let tries = 0; tries < 5; tries++) expect(await makeRoom(500)).toBe(false);
  expect(stored(hills)).toBeGreaterThan(250);
});

test('the loader does not take the room back', async () => {
  const { world, makeRoom } = await fullStorage([[SOME_HILLS, CALM]]);
  const app = launch(world, { favourites: SOME_HILLS });
  await world.clock.advance(MINUTE_MS);
  await makeRoom(30_000);
  await world.clock.advance(62 * MINUTE_MS);

  expect(app.forecasts.size).toBe(SOME_HILLS.length);
  expect(world.asked().flat()).toHaveLength(SOME_HILLS.length);
  expect(world.storage.capacity - world.storage.size()).toBeGreaterThan(30_000);
});
