import { describe, expect, test } from 'vitest';
import { weekFrom } from '@/core/calendar/day-choice';
import { HOUR_MS, MINUTE_MS, SECOND_MS } from '@/core/calendar/uk-clock';
import { fixedWeather } from '@/core/stand-in/weather';
import { fetchedAtMsOn, hazardLevelOn, scoreOn } from '../hill-forecast';
import { createWorld, launch, SOME_HILLS } from '../testing/phone';

const FEW = SOME_HILLS.slice(0, 8);

test('a request reads the same whichever of its hills is wanted first', async () => {
  const [one, other] = await Promise.all(
    [FEW, [...FEW].reverse()].map(async (visible) => {
      const world = createWorld({ hills: FEW });
      launch(world, { visible });
      await world.clock.advance(SECOND_MS);
      return world.standIn.requests[0];
    }),
  );

  expect(one.places).toHaveLength(FEW.length);
  expect(one.url).toBe(other.url);
});

describe('a poorer answer', () => {
  const WEEK = weekFrom('2027-01-06');
  const SATURDAY = '2027-01-09';
  const [HILL] = FEW;
  const stormOnSaturday = (_, timeMs) =>
    new Date(timeMs).toISOString().startsWith(SATURDAY) ? { gust10mKmh: 120 } : {};

  /** One visit for each weather, two hours apart, and then what a launch with no signal shows. */
  async function afterVisits(...weathers) {
    const world = createWorld({ hills: [HILL] });
    const visitsMs = [];
    for (const changes of weathers) {
      world.standIn.setWeather(fixedWeather(changes));
      visitsMs.push(world.clock.nowMs());
      const app = launch(world, { favourites: [HILL] });
      await world.clock.advance(MINUTE_MS);
      expect(app.problem).toBeNull();
      app.quit();
      await world.clock.advance(2 * HOUR_MS);
    }
    expect(world.standIn.requests).toHaveLength(weathers.length);

    world.isOnline = false;
    const app = launch(world);
    await world.clock.advance(SECOND_MS);
    const forecast = app.forecasts.get(HILL.id);
    return {
      forecast,
      scores: WEEK.map((date) => scoreOn(forecast, date)),
      fromVisit: WEEK.map((date) => visitsMs.indexOf(fetchedAtMsOn(forecast, date))),
    };
  }

  const gustsUntil =
    (time, changes = {}) =>
    (_, timeMs) => ({ ...changes, ...(timeMs >= Date.parse(time) && { gust10mKmh: null }) });
  const shortGusts = gustsUntil('2027-01-07T02:00Z');

  test('whose gusts end after 26 hours leaves six days and a storm, with their own age', async () => {
    const { forecast, scores, fromVisit } = await afterVisits(
      stormOnSaturday,
      shortGusts,
      shortGusts,
    );

    expect(scores).toEqual([100, 100, 100, 30, 100, 100, 100]);
    expect(hazardLevelOn(forecast, SATURDAY)).toBe('serious');
    expect(fromVisit).toEqual([2, 0, 0, 0, 0, 0, 0]);
  });

  test('keeps those days only until a whole answer comes', async () => {
    const { scores, fromVisit } = await afterVisits(stormOnSaturday, shortGusts, {});

    expect(scores).toEqual(Array(7).fill(100));
    expect(fromVisit).toEqual(Array(7).fill(2));
  });

  test('with ice but no scores does not replace a storm', async () => {
    const iceAlone = gustsUntil('2027-01-06T00:00Z', { tempC: -3 });
    const { scores } = await afterVisits({ gust10mKmh: 120 }, iceAlone);

    expect(scores).toEqual(Array(7).fill(30));
  });

  test('with a gale but no scores does replace a fine day', async () => {
    const galeAlone = gustsUntil('2027-01-06T00:00Z', { wind10mKmh: 110 });
    const { forecast, scores } = await afterVisits({}, galeAlone);

    expect(scores).not.toContain(100);
    expect(hazardLevelOn(forecast, SATURDAY)).toBe('serious');
  });
});
