import { describe, expect, test } from 'vitest';
import { DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS } from '@/core/calendar/uk-clock';
import { createWorld, launch, SOME_HILLS } from '../testing/phone';
import { problemMessage } from '../wording';

const FEW = SOME_HILLS.slice(0, 5);

describe.each([
  ['hour', '2027-01-06T09:00Z'],
  ['day', '2027-01-07T00:00Z'],
])('after a 429 for the %s', (window, clearsAt) => {
  test.each([
    [15, 30],
    [240, 300],
    [-15, 30],
  ])('a clock %i s fast has forecasts within %i s of its clearing', async (fastS, withinS) => {
    const world = createWorld({ hills: FEW, startMs: Date.parse('2027-01-06T08:30Z') });
    world.skewMs = fastS * SECOND_MS;
    world.standIn.failAlways(`${window}-limit`);
    const app = launch(world, { favourites: FEW });
    await world.clock.advance(Date.parse(clearsAt) - world.clock.nowMs());
    expect(world.standIn.requests.length).toBeLessThan(12);

    world.standIn.failAlways(null);
    await world.clock.advance(withinS * SECOND_MS);
    expect(app.forecasts.size).toBe(FEW.length);
  });
});

describe('a phone with the wrong date', () => {
  test.each([-400, -5, -1, 1, 3, 30])(
    'by %i days is told so, and is given no other day’s weather as today’s',
    async (days) => {
      const world = createWorld({ hills: FEW });
      world.skewMs = days * DAY_MS;
      const app = launch(world, { favourites: FEW });
      await world.clock.advance(2 * SECOND_MS);
      expect(problemMessage(app.problem, world.clock.nowMs())).toMatch(
        /^Your phone’s date is wrong: today is Wednesday 6 Jan\./,
      );

      await world.clock.advance(HOUR_MS);
      expect(app).toMatchObject({ problem: { kind: 'wrong-date' }, unavailable: [] });
      expect(app.forecasts.size).toBe(0);
      expect(world.standIn.callsCharged()).toBeLessThan(60);

      app.setForeground(false);
      world.skewMs = 0;
      app.setForeground(true);
      await world.clock.advance(3 * SECOND_MS);
      expect(app.forecasts.size).toBe(FEW.length);
      expect(app.problem).toBeNull();
    },
  );

  test.each([
    ['2027-01-06T23:59Z', 5],
    ['2027-01-07T00:01Z', -5],
    ['2027-07-06T22:59Z', 60],
    ['2027-07-06T23:01Z', -60],
    ['2027-03-28T22:30Z', 0],
    ['2027-10-31T23:30Z', 0],
  ])('is not one that at %s is %i minutes fast', async (time, fastMinutes) => {
    const world = createWorld({ hills: FEW, startMs: Date.parse(time) });
    world.skewMs = fastMinutes * MINUTE_MS;
    const app = launch(world, { favourites: FEW });
    await world.clock.advance(2 * SECOND_MS);

    expect(app.forecasts.size).toBe(FEW.length);
  });
});
