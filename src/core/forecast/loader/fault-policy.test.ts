import { describe, expect, test } from 'vitest';
import { HOUR_MS, MINUTE_MS, SECOND_MS } from '@/core/calendar/uk-clock';
import { FAULTS } from '@/core/stand-in/faults';
import { seededWeather } from '@/core/stand-in/seeded-weather';
import { fixedWeather } from '@/core/stand-in/weather';
import { scoreOn } from '../hill-forecast';
import { answerIn, createWorld, launch, SOME_HILLS, trueForecast } from '../testing/phone';

const BATCH = SOME_HILLS.slice(0, 50);
const requestTimes = (world) => world.standIn.requests.map(({ atMs }) => atMs);

/** A phone whose 50 starred hills have all just come due again. */
async function dueAgain() {
  const weather = seededWeather(3);
  const world = createWorld({ hills: BATCH, weather });
  const app = launch(world, { favourites: BATCH });
  await world.clock.advance(HOUR_MS - SECOND_MS);
  return { world, app, weather, before: new Map(app.forecasts) };
}

describe.each(FAULTS)('%s', (fault) => {
  test('once: every hill ends up with its own new forecast', async () => {
    const { world, app, weather, before } = await dueAgain();
    world.standIn.failNext(fault);
    await world.clock.advance(2 * MINUTE_MS);
    app.refresh();
    await world.clock.advance(MINUTE_MS);

    for (const hill of BATCH) {
      const forecast = app.forecasts.get(hill.id);
      expect(forecast.fetchedAtMs).toBeGreaterThan(before.get(hill.id).fetchedAtMs);
      expect(answerIn(forecast)).toBe(answerIn(trueForecast(hill, weather, forecast.fetchedAtMs)));
    }
    expect(app).toMatchObject({ problem: null, unavailable: [], mostInFlight: 1 });
  });

  test('for an hour: no forecast is lost or wrong, little is spent, and it recovers unaided', async () => {
    const { world, app, weather } = await dueAgain();
    world.standIn.failAlways(fault);
    await world.clock.advance(HOUR_MS);

    for (const hill of BATCH) {
      const forecast = app.forecasts.get(hill.id);
      expect(answerIn(forecast)).toBe(answerIn(trueForecast(hill, weather, forecast.fetchedAtMs)));
    }
    expect(world.standIn.requests.length).toBeLessThan(4 * 60);
    expect(world.standIn.callsCharged()).toBeLessThan(world.limits.hour / 5);

    world.standIn.failAlways(null);
    const staleBeforeMs = world.clock.nowMs() - HOUR_MS;
    await world.clock.advance(fault === 'day-limit' ? 15 * HOUR_MS : HOUR_MS + MINUTE_MS);
    expect([...app.forecasts.values()].filter((each) => each.fetchedAtMs < staleBeforeMs)).toEqual(
      [],
    );
    expect(app.problem).toBeNull();
  });
});

test.each([
  ['reset', 'unreachable'],
  ['captive-portal', 'intercepted'],
  ['bad-gateway', 'service'],
  ['overloaded', 'service'],
  ['bad-key', 'service'],
  ['bad-request', 'service'],
  ['cut-off', 'service'],
  ['concurrent-limit', 'limit'],
])('%s throughout is reported as %s, never as being offline', async (fault, kind) => {
  const world = createWorld({ hills: SOME_HILLS });
  world.standIn.failAlways(fault);
  const app = launch(world);
  await world.clock.advance(10 * MINUTE_MS);

  expect(app.problem.kind).toBe(kind);
});

test('a service that gives only nulls is failing, and is not asked for every hill in turn', async () => {
  const world = createWorld({ weather: fixedWeather({ wind10mKmh: null, gust10mKmh: null }) });
  const app = launch(world);
  await world.clock.advance(HOUR_MS);

  expect(app.problem.kind).toBe('service');
  expect(app.forecasts.size).toBe(0);
  expect(world.standIn.callsCharged()).toBeLessThan(500);
});

test('back-off doubles up to five minutes, and no two phones keep step', async () => {
  const [one, other] = await Promise.all(
    [1, 2].map(async (seed) => {
      const world = createWorld({ hills: BATCH, seed });
      world.standIn.failAlways('bad-gateway');
      launch(world);
      await world.clock.advance(HOUR_MS);
      const times = requestTimes(world);
      return times.slice(1).map((atMs, index) => (atMs - times[index]) / SECOND_MS - 1);
    }),
  );

  one.forEach((waitS, index) => {
    const longestS = Math.min(300, 2 * 2 ** index);
    expect(waitS).toBeGreaterThanOrEqual(longestS / 2);
    expect(waitS).toBeLessThanOrEqual(longestS);
  });
  expect(one.length).toBeGreaterThan(15);
  expect(one.filter((waitS) => other.includes(waitS))).toEqual([]);
});

test.each([
  ['minute', '2027-01-06T08:31Z'],
  ['hour', '2027-01-06T09:00Z'],
  ['day', '2027-01-07T00:00Z'],
])(
  'a first request refused for the %s waits for the service to clear it',
  async (window, clearsAt) => {
    const world = createWorld({ hills: BATCH, startMs: Date.parse('2027-01-06T08:30Z') });
    world.standIn.failNext(`${window}-limit`);
    const app = launch(world);
    await world.clock.advance(5 * SECOND_MS);
    expect(app.problem).toMatchObject({ kind: 'limit', window });

    app.want({ open: [BATCH[0]] });
    app.setForeground(true);
    await world.clock.advance(Date.parse(clearsAt) - world.clock.nowMs());
    expect(world.standIn.requests).toHaveLength(1);

    await world.clock.advance(15 * SECOND_MS);
    expect(app.forecasts.size).toBe(50);
    expect(app.problem).toBeNull();
  },
);

test.each([
  ['pull-to-refresh', (app) => app.refresh()],
  ['reconnecting', (app) => app.setOnline(true)],
  ['coming back to the app', (app) => app.setForeground(true)],
  ['opening a hill', (app) => app.want({ open: [BATCH[0]] })],
])('%s cuts a long back-off short', async (_, act) => {
  const world = createWorld({ hills: BATCH });
  world.standIn.failAlways('bad-gateway');
  const app = launch(world);
  await world.clock.advance(20 * MINUTE_MS);
  await world.clock.advance(app.problem.retryAtMs - world.clock.nowMs() + 2 * SECOND_MS);
  world.standIn.failAlways(null);

  act(app);
  await world.clock.advance(10 * SECOND_MS);
  expect(app.forecasts.size).toBe(50);
});

describe('being offline', () => {
  test('is said at once, and ends on reconnection', async () => {
    const { world, app } = await dueAgain();
    app.setOnline(false);
    expect(app.problem).toEqual({ kind: 'offline' });
    await world.clock.advance(HOUR_MS);
    expect(app.problem).toEqual({ kind: 'offline' });

    app.setOnline(true);
    await world.clock.advance(SECOND_MS);
    expect(app.problem).toBeNull();
    await world.clock.advance(5 * SECOND_MS);
    expect(world.asked().flat()).toHaveLength(2 * 50);
  });

  test('never blocks a request, since the system can be wrong', async () => {
    const world = createWorld({ hills: BATCH });
    const app = launch(world, { isOnline: () => false });
    await world.clock.advance(2 * SECOND_MS);

    expect(app.forecasts.size).toBe(50);
    expect(app.problem).toBeNull();
  });
});

describe('one bad location', () => {
  const cases = ['bad-request', 'null-arrays', 'wrong-units', 'irregular-times'].flatMap((fault) =>
    [0, 24, 49].map((index) => [fault, index]),
  );

  test.each(cases)('%s at place %i costs only that hill, and never loops', async (fault, index) => {
    const world = createWorld({ hills: BATCH });
    world.standIn.failPlace(BATCH[index], fault);
    const app = launch(world, { favourites: BATCH });
    await world.clock.advance(20 * SECOND_MS);
    expect(app.forecasts.size).toBe(49);
    expect(app).toMatchObject({ problem: null, unavailable: [BATCH[index].id] });

    await world.clock.advance(55 * MINUTE_MS);
    expect(world.standIn.requests.length).toBeLessThan(25);

    world.standIn.failPlace(BATCH[index], null);
    await world.clock.advance(16 * MINUTE_MS);
    expect(app.forecasts.size).toBe(50);
    expect(app.unavailable).toEqual([]);
  });

  test('with a bare nan for its latitude leaves the other 49 their scores', async () => {
    const world = createWorld({ hills: BATCH });
    world.standIn.failPlace(BATCH[7], 'nan');
    const app = launch(world);
    await world.clock.advance(2 * SECOND_MS);

    const others = BATCH.filter((hill) => hill !== BATCH[7]);
    expect(others.map(({ id }) => scoreOn(app.forecasts.get(id), '2027-01-06'))).toEqual(
      others.map(() => 100),
    );
  });

  test('or ten of them in one batch still cost only themselves', async () => {
    const world = createWorld({ hills: BATCH });
    for (const hill of BATCH.slice(0, 10)) world.standIn.failPlace(hill, 'bad-request');
    const app = launch(world, { favourites: BATCH });
    await world.clock.advance(30 * MINUTE_MS);

    expect(app.forecasts.size).toBe(40);
    expect(app.problem).toBeNull();
  });
});

test('hills that were tried alone while the service gave 500s do not wait long after it mends', async () => {
  const world = createWorld({ hills: BATCH });
  world.standIn.failAlways('server-error');
  const app = launch(world, { favourites: BATCH });
  await world.clock.advance(30 * MINUTE_MS);
  world.standIn.failAlways(null);
  await world.clock.advance(app.problem.retryAtMs - world.clock.nowMs() + MINUTE_MS);

  expect(app.forecasts.size).toBe(50);
  expect(app.unavailable).toEqual([]);
});

test('a last batch of one hill is scored like any other', async () => {
  const hills = SOME_HILLS.slice(0, 11);
  const world = createWorld({ hills });
  const app = launch(world);
  await world.clock.advance(2 * SECOND_MS);

  const [last] = world.asked()[1];
  expect(world.asked().map(({ length }) => length)).toEqual([10, 1]);
  expect(scoreOn(app.forecasts.get(last.id), '2027-01-06')).toBe(100);
});

describe('the open hill', () => {
  const hill = SOME_HILLS.at(-1);

  test('waits for at most the one request ahead of it', async () => {
    const world = createWorld({ hills: SOME_HILLS });
    const app = launch(world, { filtered: SOME_HILLS.slice(0, -1) });
    await world.clock.advance(1);
    app.want({ open: [hill] });
    await world.clock.advance(2 * SECOND_MS);

    expect(app.forecasts.has(hill.id)).toBe(true);
  });

  test.each(['hang', 'stalled-body'])(
    'does not wait out a batch that meets a %s',
    async (fault) => {
      const world = createWorld({ hills: SOME_HILLS });
      world.standIn.failNext(fault);
      const app = launch(world, { filtered: BATCH });
      await world.clock.advance(1);
      app.want({ open: [hill] });
      await world.clock.advance(4 * SECOND_MS);
      expect(app.forecasts.has(hill.id)).toBe(true);

      await world.clock.advance(10 * SECOND_MS);
      expect(app).toMatchObject({ problem: null, mostInFlight: 1 });
      expect(app.forecasts.size).toBe(SOME_HILLS.length);
    },
  );

  test('is tried again within seconds when its own answer is cut off', async () => {
    const world = createWorld({ hills: [hill] });
    world.standIn.failNext('cut-off');
    const app = launch(world, { open: [hill] });
    await world.clock.advance(8 * SECOND_MS);

    expect(app.forecasts.has(hill.id)).toBe(true);
  });
});

test('a signal that comes and goes leaves quota for when it holds', async () => {
  const world = createWorld({ hills: SOME_HILLS });
  let claimsOnline = true;
  world.isOnline = false;
  const app = launch(world, { filtered: SOME_HILLS, isOnline: () => claimsOnline });
  for (let change = 0; change < 100; change++) {
    await world.clock.advance(claimsOnline ? 25 * SECOND_MS : 5 * SECOND_MS);
    claimsOnline = !claimsOnline;
    app.setOnline(false);
  }

  app.setOnline(true);
  await world.clock.advance(2 * MINUTE_MS);
  expect(app.forecasts.size).toBe(SOME_HILLS.length);
});
