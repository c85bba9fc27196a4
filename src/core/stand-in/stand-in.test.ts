import { describe, expect, test } from 'vitest';
import { createFakeClock } from '@/core/testing/fake-clock';
import { createStandIn } from './stand-in';
import { fixedWeather } from './weather';

const FOURTEEN =
  'temperature_2m,wind_speed_10m,wind_gusts_10m,wind_speed_925hPa,wind_speed_850hPa,visibility,' +
  'cloud_cover,cloud_cover_low,cloud_base,relative_humidity_2m,precipitation,snow_depth,' +
  'freezing_level_height,weather_code';

function url(count, changes = {}) {
  const each = (value) => Array(count).fill(value).join();
  const query = new URLSearchParams({
    latitude: each(56.7969),
    longitude: each(-5.0037),
    elevation: each(1344.5),
    timezone: 'auto',
    timeformat: 'unixtime',
    past_days: '3',
    hourly: FOURTEEN,
    ...changes,
  });
  return `https://api.open-meteo.com/v1/forecast?${query}`;
}

function setUp({ now = '2027-01-06T07:10:30Z', ...options } = {}) {
  const clock = createFakeClock(Date.parse(now));
  const standIn = createStandIn({ weather: fixedWeather(), nowMs: clock.nowMs, ...options });
  const json = (...args) => JSON.parse(standIn.answer(url(...args)).body);
  return { clock, standIn, json };
}

const isoTime = (seconds) => new Date(seconds * 1000).toISOString().slice(0, 16);

describe('shapes', () => {
  test('one location is an object, and several an array whose first has no location_id', () => {
    const { json } = setUp();
    expect(json(1)).toMatchObject({ elevation: 1344.5, hourly_units: { time: 'unixtime' } });
    expect(json(3).map(({ location_id }) => location_id)).toEqual([undefined, 1, 2]);
  });

  test('only the variables asked for come back', () => {
    const { hourly } = setUp().json(1, { hourly: 'visibility' });
    expect(Object.keys(hourly)).toEqual(['time', 'visibility']);
  });

  test.each([
    ['2027-01-06T07:10Z', '2027-01-03T00:00', '2027-01-12T23:00'],
    ['2027-07-01T23:30Z', '2027-06-28T23:00', '2027-07-08T22:00'],
    ['2027-03-26T12:00Z', '2027-03-23T00:00', '2027-04-01T23:00'],
  ])('at %s the hours run from %s to %s UTC, at one offset', (now, first, last) => {
    const { time } = setUp({ now }).json(1).hourly;
    expect([isoTime(time[0]), isoTime(time.at(-1)), time.length]).toEqual([first, last, 240]);
  });

  test('cloud base and freezing level run out after 48 hours', () => {
    const { hourly } = setUp().json(1);
    const lastKnown = (name) => isoTime(hourly.time[hourly[name].findLastIndex((v) => v !== null)]);
    expect(lastKnown('cloud_base')).toBe('2027-01-08T07:00');
    expect(lastKnown('freezing_level_height')).toBe('2027-01-08T07:00');
    expect(lastKnown('visibility')).toBe('2027-01-12T23:00');
  });

  test('Ronas Hill has no cloud base at all, while Foula has', () => {
    const places = { latitude: '60.534,60.14', longitude: '-1.446,-2.094' };
    const [ronasHill, foula] = setUp().json(2, places);
    expect(new Set(ronasHill.hourly.cloud_base)).toEqual(new Set([null]));
    expect(ronasHill.hourly_units.cloud_base).toBe('undefined');
    expect(foula.hourly_units.cloud_base).toBe('m');
  });

  test('fixed weather changes only the place and hour that a test chooses', () => {
    const noonMs = Date.parse('2027-01-06T12:00Z');
    const weather = fixedWeather(({ heightM }, timeMs) =>
      heightM > 1000 && timeMs === noonMs ? { gust10mKmh: 85 } : undefined,
    );
    const [high, low] = setUp({ weather }).json(2, { elevation: '1344,500' });
    expect(low.hourly.wind_gusts_10m).toEqual(Array(240).fill(15));
    expect(high.hourly.wind_gusts_10m).toEqual(
      Array(240)
        .fill(15)
        .with(3 * 24 + 12, 85),
    );
  });

  test('the nan fault is not JSON', () => {
    const { standIn } = setUp();
    standIn.failNext('nan');
    expect(standIn.answer(url(1)).body).toMatch(/^{"latitude":-nan,"longitude":-nan,/);
  });
});

describe('charges', () => {
  test.each([
    [50, {}, 70],
    [1, { hourly: 'visibility' }, 1],
    [1, { past_days: '21' }, 2.8],
  ])('%i locations with %j cost %d', (count, changes, calls) => {
    const { standIn, json } = setUp();
    json(count, changes);
    expect(standIn.callsCharged()).toBeCloseTo(calls);
  });

  test.each([
    [2, { latitude: '56,91' }, 'Latitude must be in range of -90 to 90°. Given: 91.0.'],
    [2, { elevation: '900' }, "'elevation' must have the same number of elements"],
    [2, { longitude: '-5' }, "'latitude' and 'longitude' must have the same number"],
    [1, { hourly: 'cloudbase' }, 'from invalid String value cloudbase'],
    [1, { wind_speed_unit: 'mph' }, 'wind_speed_unit'],
    [1001, {}, 'Only up to 1000 locations'],
    [1000, { past_days: '93' }, 'requests too much data'],
  ])('%i locations with %j are a 400 that costs 1', (count, changes, reason) => {
    const { standIn, json } = setUp();
    expect(json(count, changes)).toEqual({ error: true, reason: expect.stringContaining(reason) });
    expect(standIn.requests).toMatchObject([{ status: 400, calls: 1 }]);
  });
});

describe('limits', () => {
  test('the batch that crosses 600 is served, and the next is refused for nothing', () => {
    const { standIn, json } = setUp();
    for (let batch = 0; batch < 10; batch++) json(50);
    expect(standIn.requests.map(({ status }) => status)).toEqual([...Array(9).fill(200), 429]);
    expect(standIn.callsCharged()).toBe(630);
  });

  test.each([
    ['minute', /^Minutely/, '2027-07-06T07:11Z'],
    ['hour', /^Hourly/, '2027-07-06T08:00Z'],
    ['day', /^Daily/, '2027-07-07T00:00Z'],
  ])('the %s says %s until %s', (window, reason, clears) => {
    const limits = { minute: 99, hour: 99, day: 99, [window]: 1 };
    const { clock, json } = setUp({ now: '2027-07-06T07:10:30Z', limits });
    json(1);
    clock.setTo(Date.parse(clears) - 1);
    expect(json(1).reason).toMatch(reason);
    clock.setTo(Date.parse(clears));
    expect(json(1)).toHaveProperty('hourly');
  });

  test('a spent minute hides a spent day', () => {
    const { json } = setUp({ limits: { minute: 1, hour: 1, day: 1 } });
    json(1);
    expect(json(1).reason).toMatch(/^Minutely/);
  });

  test('the sixth request at once is refused', async () => {
    const { standIn } = setUp();
    const responses = await Promise.all(Array.from({ length: 6 }, () => standIn.fetch(url(1))));
    expect(responses.map(({ status }) => status)).toEqual([200, 200, 200, 200, 200, 429]);
  });

  test('can be lifted', () => {
    const { json } = setUp({ limits: null });
    json(500);
    expect(json(1)).toHaveProperty('hourly');
  });
});

test('queued faults come in turn, and a lasting one stays until it is cleared', () => {
  const { standIn } = setUp();
  const status = () => standIn.answer(url(1)).status;
  standIn.failAlways('bad-gateway');
  standIn.failNext('overloaded', 'day-limit');
  expect([status(), status(), status(), status()]).toEqual([503, 429, 502, 502]);
  standIn.failAlways(null);
  expect(status()).toBe(200);
});
