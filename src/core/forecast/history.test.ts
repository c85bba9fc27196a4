import { describe, expect, test } from 'vitest';
import { HOUR_MS, SECOND_MS } from '@/core/calendar/uk-clock';
import { HILLS } from '@/core/hills/catalogue';
import { seededWeather } from '@/core/stand-in/seeded-weather';
import { fixedWeather } from '@/core/stand-in/weather';
import { dayOn, fromRow } from './hill-forecast';
import { historyOn, withHistory } from './history';
import { outOfDateOn } from './out-of-date/out-of-date';
import { createWorld, launch, trueForecast } from './testing/phone';

const START_MS = Date.parse('2027-01-06T08:00Z');
const SATURDAY = '2027-01-09';
const [BEN_NEVIS] = HILLS;
const MUNROS = HILLS.filter(({ classifications }) => classifications.includes('Munro'));
const [FINE, GALE] = [fixedWeather(), fixedWeather({ gust10mKmh: 90 })];

const refetched = (held, hill, weather, hours) =>
  withHistory(trueForecast(hill, weather, START_MS + hours * HOUR_MS), held);

const benNevisAfter = (...visits) =>
  visits.reduce((held, [hours, weather]) => refetched(held, BEN_NEVIS, weather, hours), undefined);

const hoursIn = (forecast) =>
  historyOn(forecast, SATURDAY).map(({ atMs }) => (atMs - START_MS) / HOUR_MS);

describe('a row', () => {
  test('remembers the merits of the forecasts that it replaced, across midnight and a relaunch', () => {
    const forecast = benNevisAfter([0, FINE], [13, GALE], [30, FINE]);
    const reopened = fromRow(BEN_NEVIS.id, forecast.row);
    expect(historyOn(reopened, SATURDAY)).toEqual([
      { atMs: START_MS + 13 * HOUR_MS, merit: 10 },
      { atMs: START_MS, merit: 100 },
    ]);
    expect(historyOn(reopened, '2027-01-13')).toEqual([]);
    expect(dayOn(reopened, SATURDAY)).toEqual(dayOn(benNevisAfter([30, FINE]), SATURDAY));
  });

  test('keeps one forecast from each of its last six visits', () => {
    const visits = [0, 2, 4, 6, 8, 10, 12, 12.5, 14].map((hours) => [hours, FINE]);
    expect(hoursIn(benNevisAfter(...visits))).toEqual([12.5, 10, 8, 6, 4, 2]);
  });
});

describe('with every Munro saved', () => {
  function marked(weather, ...visits) {
    const forecasts = Object.fromEntries(
      MUNROS.map((hill) => [hill.id, trueForecast(hill, weather, START_MS)]),
    );
    for (const [hours, hills, later] of visits) {
      for (const hill of hills)
        forecasts[hill.id] = refetched(forecasts[hill.id], hill, later, hours);
    }
    const isOutOfDate = outOfDateOn(HILLS, forecasts, [SATURDAY]);
    return MUNROS.filter(({ id }) => isOutOfDate(id));
  }
  const HIGHEST = MUNROS.slice(0, 10);

  test('unchanged weather marks nothing, though the hills fetched again are the worst', () => {
    const weather = seededWeather(21);
    expect(marked(weather, [3, HIGHEST, weather], [13, [BEN_NEVIS], weather])).toEqual([]);
  });

  test('a gale on ten leaves no old Great, even in the far north or a visit later', () => {
    expect(marked(FINE, [3, HIGHEST, GALE])).toEqual(MUNROS.slice(10));
    expect(marked(FINE, [3, HIGHEST, GALE], [13, HIGHEST, GALE])).toEqual(MUNROS.slice(10));
  });

  test('hills with no history of that visit still speak, by their gap', () => {
    const visits = [5, 7, 9, 11, 13, 15].map((hours) => [hours, [BEN_NEVIS], GALE]);
    const names = marked(FINE, [3, [BEN_NEVIS, MUNROS.at(-1)], GALE], ...visits).map(
      ({ name }) => name,
    );
    expect(names).toContain('Carn Mor Dearg');
  });

  test('a gale on one marks its neighbours, and not the far north', () => {
    const names = marked(FINE, [3, [BEN_NEVIS], GALE]).map(({ name }) => name);
    expect(names).toContain('Carn Mor Dearg');
    expect(names).not.toContain('Ben Hope');
  });
});

describe('the loader', () => {
  async function benNevisOnReturn(later) {
    const world = createWorld({ hills: [BEN_NEVIS], startMs: START_MS, weather: FINE });
    const first = launch(world, { open: [BEN_NEVIS] });
    await world.clock.advance(5 * SECOND_MS);
    first.quit();
    await world.clock.advance(3 * HOUR_MS);
    world.standIn.setWeather(later);
    const app = launch(world, { open: [BEN_NEVIS] });
    await world.clock.advance(5 * SECOND_MS);
    app.quit();
    return app.forecasts.get(BEN_NEVIS.id);
  }

  test('gives a new forecast the history of the saved one', async () => {
    expect(historyOn(await benNevisOnReturn(GALE), SATURDAY)).toMatchObject([{ merit: 100 }]);
  });

  test.each([
    ['gusts', { wind10mKmh: 100, gust10mKmh: null }],
    ['10 m wind', { wind10mKmh: null, gust10mKmh: null, wind925hPaKmh: 100, wind850hPaKmh: 100 }],
  ])('replaces a fine day with a gale that has no %s all week', async (_, weather) => {
    const { score, hazards } = dayOn(await benNevisOnReturn(fixedWeather(weather)), SATURDAY);
    expect(score).toBeNull();
    expect(hazards[0].kind).toMatch(/gale$/i);
  });

  test('keeps a fine day when a calm answer has no gusts all week', async () => {
    const forecast = await benNevisOnReturn(fixedWeather({ gust10mKmh: null }));
    expect(dayOn(forecast, SATURDAY).score).toBe(100);
  });
});

test('a row that already has a history has it replaced, not added to', () => {
  const held = benNevisAfter([0, FINE]);
  const once = refetched(held, BEN_NEVIS, GALE, 2);
  expect(once.history).not.toBe('');
  expect(withHistory(once, held)).toEqual(once);
});
