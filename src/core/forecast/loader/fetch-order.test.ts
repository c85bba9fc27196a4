import { describe, expect, test } from 'vitest';
import { HOUR_MS, MINUTE_MS, SECOND_MS } from '@/core/calendar/uk-clock';
import { HILLS } from '@/core/hills/catalogue';
import { distanceKm } from '@/core/hills/distance';
import { fixedWeather } from '@/core/stand-in/weather';
import { scoreOn } from '../hill-forecast';
import { createWorld, idsOf, launch, SOME_HILLS } from '../testing/phone';

const inArea = (hill) => HILLS.filter(({ area }) => area === hill.area);
const SCAFELL_PIKE = HILLS.find(({ name }) => name === 'Scafell Pike');

/** Calm at one hill, and a little windier with each kilometre from it. */
const calmAround = (centre) =>
  fixedWeather((place) => ({ wind10mKmh: Math.min(55, 15 + distanceKm(centre, place) / 5) }));

describe('the order', () => {
  test('is the open hill, then those in view and starred, then the filter, then the rest', async () => {
    const [open, visible, favourites, filtered] = [
      [0, 1],
      [1, 9],
      [9, 12],
      [12, 40],
    ].map((range) => SOME_HILLS.slice(...range));
    const world = createWorld({ hills: SOME_HILLS });
    const app = launch(world, { open, visible, favourites, filtered });
    await world.clock.advance(10 * SECOND_MS);

    const [first, second, third] = world.asked();
    expect(first).toEqual(open);
    expect(second).toEqual([...visible, ...favourites]);
    expect(new Set(third)).toEqual(new Set(filtered));
    expect(world.asked().flat()).toHaveLength(SOME_HILLS.length);
    expect(app.forecasts.size).toBe(SOME_HILLS.length);
  });

  test('starts with scouts that leave few hills far from one, at every height', async () => {
    const world = createWorld();
    launch(world, { filtered: HILLS });
    await world.clock.advance(1.5 * SECOND_MS);

    const scouts = world.asked().flat();
    const near = HILLS.filter((hill) => scouts.some((scout) => distanceKm(hill, scout) < 50));
    expect(scouts).toHaveLength(100);
    expect(near.length / HILLS.length).toBeGreaterThan(0.9);
    expect(Math.min(...scouts.map(({ heightM }) => heightM))).toBeLessThan(250);
    expect(Math.max(...scouts.map(({ heightM }) => heightM))).toBeGreaterThan(1000);
  });

  test('then closes in on the good weather', async () => {
    const world = createWorld({ weather: calmAround(SCAFELL_PIKE) });
    const app = launch(world, { filtered: HILLS });
    await world.clock.advance(10 * SECOND_MS);

    const nearby = HILLS.filter((hill) => distanceKm(hill, SCAFELL_PIKE) < 10);
    expect(app.forecasts.size).toBeLessThan(350);
    expect(nearby.filter(({ id }) => app.forecasts.has(id)).length).toBeGreaterThan(
      0.8 * nearby.length,
    );
  });

  test('follows the chosen day', async () => {
    const benNevis = HILLS.find(({ id }) => id === '278');
    const midnightMs = Date.parse('2027-01-07');
    const weather = (place) => (timeMs) =>
      calmAround(timeMs < midnightMs ? benNevis : SCAFELL_PIKE)(place)(timeMs);
    const world = createWorld({ weather });
    launch(world, { filtered: HILLS, day: { day: 'tomorrow' } });
    await world.clock.advance(2.5 * SECOND_MS);

    const nearby = world.asked()[2].filter((hill) => distanceKm(hill, SCAFELL_PIKE) < 150);
    expect(nearby.length).toBeGreaterThan(40);
  });

  test('serves the last of five filters next, with one request in flight', async () => {
    const world = createWorld();
    const app = launch(world, { filtered: HILLS });
    await world.clock.advance(10);
    const filters = [100, 500, 900, 1300, 1700].map((index) => inArea(HILLS[index]));
    for (const filtered of filters) {
      app.want({ filtered });
      await world.clock.advance(190);
    }
    await world.clock.advance(SECOND_MS);

    expect(filters.at(-1)).toEqual(expect.arrayContaining(world.asked()[1]));
    expect(app.mostInFlight).toBe(1);
  });

  test('ignores a starred hill that the catalogue lacks, and asks once for a hill wanted twice', async () => {
    const [hill] = SOME_HILLS;
    const world = createWorld({ hills: [hill] });
    launch(world, { visible: [hill], favourites: [hill, { ...hill, id: 'gone' }] });
    await world.clock.advance(MINUTE_MS);

    expect(world.asked()).toEqual([[hill]]);
  });
});

describe('freshness', () => {
  /** Lower hills score better, so the ranking is known. */
  const byHeight = [...SOME_HILLS].sort((a, b) => a.heightM - b.heightM);
  const weather = fixedWeather(({ heightM }) => ({ wind10mKmh: 15 + heightM / 25 }));

  async function loaded(wants, options = {}) {
    const world = createWorld({ hills: SOME_HILLS, weather, ...options });
    const app = launch(world, wants);
    await world.clock.advance(MINUTE_MS);
    const { length } = world.asked();
    return { world, app, askedSince: () => world.asked().slice(length).flat() };
  }

  test('nothing is fetched again within its hour, whatever the user does', async () => {
    const { world, app, askedSince } = await loaded({ filtered: SOME_HILLS });
    app.want({ open: [byHeight[0]], visible: byHeight.slice(0, 8), day: { day: 'weekend' } });
    app.refresh();
    app.setOnline(true);
    await world.clock.advance(58 * MINUTE_MS);

    expect(askedSince()).toEqual([]);
  });

  test('hills in view, starred or in the top 50 refresh hourly, and the rest after ten hours', async () => {
    const [visible, favourites] = [byHeight.slice(-5), byHeight.slice(-8, -5)];
    const { world, askedSince } = await loaded({ filtered: SOME_HILLS, visible, favourites });
    await world.clock.advance(62 * MINUTE_MS);
    expect(askedSince()).toHaveLength(58);
    expect(askedSince()).toEqual(
      expect.arrayContaining([...visible, ...favourites, ...byHeight.slice(0, 40)]),
    );

    await world.clock.advance(8.9 * HOUR_MS);
    expect(new Set(askedSince()).size).toBe(58);
    await world.clock.advance(10 * MINUTE_MS);
    expect(new Set(askedSince()).size).toBe(SOME_HILLS.length);
  });

  test('a zoomed-out map refreshes its best 50 pins hourly, not all of them', async () => {
    const { world, askedSince } = await loaded({ visible: SOME_HILLS });
    await world.clock.advance(62 * MINUTE_MS);

    expect(askedSince()).toHaveLength(50);
  });

  test('nothing is fetched in the background, and fetching resumes on return', async () => {
    const { world, app, askedSince } = await loaded({ favourites: [byHeight[0]] });
    app.setForeground(false);
    await world.clock.advance(3 * HOUR_MS);
    expect(askedSince()).toEqual([]);

    app.setForeground(true);
    await world.clock.advance(10);
    expect(askedSince()).toEqual([byHeight[0]]);
  });

  describe('after midnight', () => {
    const startMs = Date.parse('2027-01-06T23:50Z');
    const NEW_LAST_DAY = '2027-01-13';

    test('a forecast that ends before the chosen date counts as missing', async () => {
      const { world, app, askedSince } = await loaded({ filtered: SOME_HILLS }, { startMs });
      await world.clock.advance(15 * MINUTE_MS);
      expect(askedSince()).toEqual([]);

      app.want({ day: { day: 'date', date: NEW_LAST_DAY } });
      await world.clock.advance(MINUTE_MS);
      expect(idsOf(askedSince()).sort()).toEqual(idsOf(SOME_HILLS).sort());
      expect(scoreOn(app.forecasts.get(byHeight[0].id), NEW_LAST_DAY)).toBeGreaterThan(0);
    });

    test('the open hill gains its seventh day by itself', async () => {
      const { world, app } = await loaded({ open: [byHeight[0]] }, { startMs });
      await world.clock.advance(11 * MINUTE_MS);

      expect(scoreOn(app.forecasts.get(byHeight[0].id), NEW_LAST_DAY)).toBeGreaterThan(0);
    });
  });
});
