/** The walker comes back to a cache that the weather has left behind. */

import { beforeAll, expect, test } from 'vitest';
import { HOUR_MS, MINUTE_MS, SECOND_MS } from '@/core/calendar/uk-clock';
import { HILLS } from '@/core/hills/catalogue';
import { distanceKm } from '@/core/hills/distance';
import { drifted, fineAround, withMoreWind } from '@/core/stand-in/changing-weather';
import { fixedWeather } from '@/core/stand-in/weather';
import { openList } from '../testing/list-screen';
import { createWorld, launch } from '../testing/phone';

const MORNING_MS = Date.parse('2027-01-06T08:00Z');
const GLEN_COE = { lat: 56.67, lon: -5.0 };
const MUNROS = HILLS.filter(({ classifications }) => classifications.includes('Munro'));
const tomorrow = { day: 'date', date: '2027-01-07' };

/** Good on every hill, better in the south, and Great on none of the Munros. */
const breezy = fixedWeather(({ lat }) => ({ wind10mKmh: 2.5 * (lat - 42), gust10mKmh: 62 }));

let fullCache;
beforeAll(async () => {
  const world = createWorld({ weather: breezy, limits: null, startMs: MORNING_MS });
  launch(world);
  await world.clock.advance(MINUTE_MS);
  fullCache = world.storage.items;
});

function comeBack(hoursLater, weather, wants) {
  const startMs = MORNING_MS + hoursLater * HOUR_MS;
  const world = createWorld({ weather, startMs });
  fullCache.forEach((value, key) => world.storage.items.set(key, value));
  const isCurrent = ({ fetchedAtMs }) => fetchedAtMs >= startMs;
  return { world, isCurrent, app: openList(world, { day: tomorrow, ...wants }) };
}

test('the first request has the old top rows, before any screen has asked for them', async () => {
  const world = createWorld({ weather: breezy, startMs: MORNING_MS + 2 * HOUR_MS });
  const saved = MUNROS.slice(0, 6);
  for (const { id } of saved)
    world.storage.items.set(`forecast:${id}`, fullCache.get(`forecast:${id}`));
  launch(world, { day: tomorrow, filtered: HILLS });
  await world.clock.advance(SECOND_MS);
  expect(world.asked()[0]).toEqual(expect.arrayContaining(saved));
});

test('a gale everywhere leaves no old pick at the top five seconds in', async () => {
  const { world, app } = comeBack(2, withMoreWind(breezy, 60), { filtered: HILLS });
  await world.clock.advance(100);
  expect(app.rows(10).map(({ standing }) => standing)).toEqual(Array(10).fill('pick'));
  expect(app.isRankingCurrent).toBe(false);
  await world.clock.advance(4.8 * SECOND_MS);

  expect(app.rows(10).map(({ standing }) => standing)).toEqual(Array(10).fill('dangerous'));
});

test('Munros that have turned perfect are found, though their old scores hid them', async () => {
  const wants = { filtered: MUNROS, minScore: 80 };
  const { world, app } = comeBack(9, fineAround(breezy, GLEN_COE, 12), wants);
  await world.clock.advance(100);
  expect(app.rows(10)).toEqual([]);
  await world.clock.advance(10 * SECOND_MS);

  const perfect = MUNROS.filter((hill) => distanceKm(hill, GLEN_COE) <= 12);
  expect(app.rows(10).map(({ score }) => score)).toEqual(Array(10).fill(100));
  expect(perfect).toEqual(expect.arrayContaining(app.rows(10).map(({ hill }) => hill)));
  expect(app.isRankingCurrent).toBe(true);
});

test('when little has changed it rests within 200 hills, with a current head and nothing marked', async () => {
  const { world, app, isCurrent } = comeBack(2, drifted(breezy), { filtered: HILLS });
  await world.clock.advance(30 * MINUTE_MS);

  expect(world.asked().flat().length).toBeLessThanOrEqual(200);
  expect(app.isRankingCurrent).toBe(true);
  expect(app.rows(10).every(isCurrent)).toBe(true);
  expect(app.rows(Infinity).filter(({ standing }) => standing !== 'pick')).toEqual([]);
});

test('a settled ranking does not vouch for a new one while a slow request is in flight', async () => {
  const { world, app } = comeBack(13, breezy, { filtered: MUNROS.slice(0, 20) });
  await world.clock.advance(3.2 * SECOND_MS);
  expect(app.isRankingCurrent).toBe(true);
  const requestCount = world.asked().length;

  app.want({ filtered: HILLS });
  await world.clock.advance(200);

  expect(world.asked()).toHaveLength(requestCount);
  expect(app.isRankingCurrent).toBe(false);
});

test('a flicker of signal in unchanged weather costs no hill its place offline next morning', async () => {
  const { world, app } = comeBack(13, breezy, { filtered: HILLS });
  await world.clock.advance(2.5 * SECOND_MS);
  app.quit();
  world.isOnline = false;
  await world.clock.advance(11 * HOUR_MS);
  const offline = openList(world, { filtered: HILLS, day: tomorrow });
  await world.clock.advance(SECOND_MS);

  expect(offline.rows(Infinity).filter(({ standing }) => standing === 'pick')).toHaveLength(2177);
  expect(offline.isRankingCurrent).toBe(false);
});

test('scores contradicted in the evening are still marked with no signal next morning', async () => {
  const { world, app } = comeBack(13, withMoreWind(breezy, 60), { filtered: HILLS });
  await world.clock.advance(25 * SECOND_MS);
  app.quit();
  world.isOnline = false;
  await world.clock.advance(11 * HOUR_MS);
  const offline = openList(world, { filtered: HILLS, day: tomorrow });
  await world.clock.advance(SECOND_MS);

  const rows = offline.rows(Infinity);
  expect(rows.filter(({ standing }) => standing === 'pick')).toEqual([]);
  expect(rows.filter(({ score }) => score === null)).toEqual([]);
});
