import { readFileSync } from 'node:fs';
import { describe, expect, test } from 'vitest';
import { HOUR_MS, MINUTE_MS, SECOND_MS } from '@/core/calendar/uk-clock';
import { HILLS } from '@/core/hills/catalogue';
import { distanceKm } from '@/core/hills/distance';
import { fixedWeather } from '@/core/stand-in/weather';
import { fromRow, scoreOn } from '../hill-forecast';
import { openList } from '../testing/list-screen';
import { createWorld, idsOf, launch, SOME_HILLS, trueForecast } from '../testing/phone';

const inArea = (hill) => HILLS.filter(({ area }) => area === hill.area);
const SCAFELL_PIKE = HILLS.find(({ name }) => name === 'Scafell Pike');

/** Calm at one hill, and a little windier with each kilometre from it. */
const calmAround = (centre) =>
  fixedWeather((place) => ({ wind10mKmh: Math.min(55, 15 + distanceKm(centre, place) / 5) }));

describe('the order', () => {
  test('is the open hill alone, then those in view and starred, then the filter, then the rest', async () => {
    const [open, visible, favourites, filtered] = [
      [0, 1],
      [1, 8],
      [8, 11],
      [11, 61],
    ].map((range) => SOME_HILLS.slice(...range));
    const world = createWorld({ hills: SOME_HILLS });
    const app = launch(world, { open, visible, favourites, filtered });
    await world.clock.advance(10 * SECOND_MS);

    const firstAskedIn = (hills) =>
      hills.map((hill) => world.asked().findIndex((batch) => batch.includes(hill)));
    const far = SOME_HILLS.slice(61).filter((hill) =>
      [...open, ...favourites].every((near) => distanceKm(hill, near) > 15),
    );
    expect(world.asked()[0]).toEqual(open);
    expect(new Set(firstAskedIn([...visible, ...favourites]))).toEqual(new Set([1]));
    expect(Math.max(...firstAskedIn(filtered))).toBeLessThan(Math.min(...firstAskedIn(far)));
    expect(world.asked().flat()).toHaveLength(SOME_HILLS.length);
    expect(app.forecasts.size).toBe(SOME_HILLS.length);
  });

  test('has few hills 25 km from a scout by the time that the ranking is called current', async () => {
    const world = createWorld();
    const app = launch(world, { filtered: HILLS });
    while (!app.isRankingCurrent) await world.clock.advance(SECOND_MS);

    const scouts = HILLS.filter(({ id }) => app.forecasts.has(id));
    const near = HILLS.filter((hill) => scouts.some((scout) => distanceKm(hill, scout) < 25));
    expect(scouts.length).toBeLessThan(300);
    expect(near.length / HILLS.length).toBeGreaterThan(0.9);
  });

  test('puts hills within 15 km of a favourite or an opened hill before the far ones', async () => {
    const benNevis = HILLS.find(({ id }) => id === '278');
    const world = createWorld();
    const app = launch(world, { open: [benNevis], favourites: [SCAFELL_PIKE] });
    await world.clock.advance(SECOND_MS / 2);
    app.want({ open: [] });
    await world.clock.advance(10 * SECOND_MS);

    const nearby = HILLS.filter((hill) =>
      [benNevis, SCAFELL_PIKE].some((first) => distanceKm(hill, first) <= 15),
    );
    expect(new Set(world.asked().flat().slice(0, nearby.length))).toEqual(new Set(nearby));
  });

  test('then closes in on the good weather', async () => {
    const world = createWorld({ weather: calmAround(SCAFELL_PIKE) });
    const app = launch(world, { filtered: HILLS });
    await world.clock.advance(10 * SECOND_MS);

    expect(app.forecasts.size).toBeLessThan(350);
    const scores = [...app.forecasts.values()].map((forecast) => scoreOn(forecast, '2027-01-06'));
    const trueScores = HILLS.map((hill) =>
      scoreOn(trueForecast(hill, calmAround(SCAFELL_PIKE), world.clock.nowMs()), '2027-01-06'),
    );
    const topTen = (all) => all.sort((a, b) => b - a).slice(0, 10);
    expect(topTen(scores)).toEqual(topTen(trueScores));
  });

  test('follows the chosen day', async () => {
    const benNevis = HILLS.find(({ id }) => id === '278');
    const midnightMs = Date.parse('2027-01-07');
    const weather = (place) => (timeMs) =>
      calmAround(timeMs < midnightMs ? benNevis : SCAFELL_PIKE)(place)(timeMs);
    const world = createWorld({ weather });
    const app = openList(world, { filtered: HILLS, day: { day: 'tomorrow' } });
    await world.clock.advance(5 * SECOND_MS);

    const isNear = ({ hill }) => distanceKm(hill, SCAFELL_PIKE) < 20;
    expect(app.rows(10).filter(isNear)).toHaveLength(10);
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

describe('Near me', () => {
  const KESWICK = { lat: 54.6, lon: -3.135 };
  const outwards = [...HILLS].sort((a, b) => distanceKm(a, KESWICK) - distanceKm(b, KESWICK));

  test('fetches the nearest fifty first, even when the minute has gone on a ranking', async () => {
    const world = createWorld();
    const app = openList(world, { filtered: HILLS });
    await world.clock.advance(10 * SECOND_MS);
    app.want({ nearTo: KESWICK });
    await world.clock.advance(2 * SECOND_MS);

    expect(outwards.slice(0, 50).filter(({ id }) => !app.forecasts.has(id))).toEqual([]);
  });

  test('with a minimum score, lists Latrigg first and finds good hills beyond the nearest', async () => {
    const isFine = (place) => distanceKm(place, KESWICK) < 2 || distanceKm(place, KESWICK) > 60;
    const world = createWorld({
      weather: fixedWeather((place) => (isFine(place) ? {} : { gust10mKmh: 90 })),
    });
    const app = openList(world, { filtered: HILLS, nearTo: KESWICK, minScore: 60 });
    await world.clock.advance(10 * SECOND_MS);

    const [first, ...others] = app.rows(5).map(({ hill }) => hill);
    expect(first.name).toBe('Latrigg');
    expect(others.map((hill) => distanceKm(hill, KESWICK) < 90)).toEqual([true, true, true, true]);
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

  test('hills in view, starred or at the head refresh hourly, and the rest after six hours', async () => {
    const [visible, favourites] = [byHeight.slice(-5), byHeight.slice(-8, -5)];
    const { world, askedSince } = await loaded({ filtered: SOME_HILLS, visible, favourites });
    await world.clock.advance(62 * MINUTE_MS);
    expect(askedSince().length).toBeLessThan(SOME_HILLS.length * 0.6);
    expect(askedSince()).toEqual(
      expect.arrayContaining([...visible, ...favourites, ...byHeight.slice(0, 10)]),
    );

    await world.clock.advance(5.2 * HOUR_MS);
    expect(new Set(askedSince()).size).toBe(SOME_HILLS.length);
  });

  test('Refresh checks the whole result again, and the ranking is not current until it has', async () => {
    const { world, app, askedSince } = await loaded({ filtered: SOME_HILLS });
    await world.clock.advance(62 * MINUTE_MS);
    expect(app.isRankingCurrent).toBe(true);
    app.refresh();
    await world.clock.advance(SECOND_MS / 2);
    expect(app.isRankingCurrent).toBe(false);
    await world.clock.advance(5 * SECOND_MS);

    expect(app.isRankingCurrent).toBe(true);
    expect(askedSince()).toHaveLength(SOME_HILLS.length);
  });

  test('a zoomed-out map refreshes its best pins hourly, not all of them', async () => {
    const { world, askedSince } = await loaded({ visible: SOME_HILLS });
    await world.clock.advance(62 * MINUTE_MS);

    expect(askedSince()).toEqual(expect.arrayContaining(byHeight.slice(0, 10)));
    expect(askedSince().length).toBeLessThan(SOME_HILLS.length * 0.6);
  });

  test('a row saved under older rules is due at once', async () => {
    const row = readFileSync(new URL('../fixtures/row-v1.txt', import.meta.url), 'utf8').trim();
    const benNevis = HILLS.find(({ id }) => id === '278');
    const world = createWorld({
      hills: [benNevis],
      startMs: fromRow('278', row).fetchedAtMs + MINUTE_MS,
    });
    world.storage.items.set('forecast:278', `0 ${row}`);
    launch(world);
    await world.clock.advance(MINUTE_MS);

    expect(world.asked()).toEqual([[benNevis]]);
  });

  test('nothing is fetched in the background, and fetching resumes on return', async () => {
    const { world, app, askedSince } = await loaded({ favourites: [byHeight[0]] });
    app.setForeground(false);
    await world.clock.advance(3 * HOUR_MS);
    expect(askedSince()).toEqual([]);

    app.setForeground(true);
    await world.clock.advance(10);
    expect(askedSince()).toContain(byHeight[0]);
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

    test.each(['open', 'favourites'])('a hill wanted as %s gains its seventh day', async (tier) => {
      const { world, app } = await loaded({ [tier]: [byHeight[0]] }, { startMs });
      await world.clock.advance(11 * MINUTE_MS);

      expect(scoreOn(app.forecasts.get(byHeight[0].id), NEW_LAST_DAY)).toBeGreaterThan(0);
    });
  });
});
