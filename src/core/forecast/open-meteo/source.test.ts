import { createServer } from 'node:http';
import { describe, expect, onTestFinished, test } from 'vitest';
import { weekFrom } from '@/core/calendar/day-choice';
import { HILLS } from '@/core/hills/catalogue';
import { FAULTS } from '@/core/stand-in/faults';
import { modelHours } from '@/core/stand-in/model';
import { seededWeather } from '@/core/stand-in/seeded-weather';
import { createStandIn } from '@/core/stand-in/stand-in';
import { fixedWeather } from '@/core/stand-in/weather';
import { createFakeClock } from '@/core/testing/fake-clock';
import { buildForecast, scoreOn } from '../hill-forecast';
import { createOpenMeteoSource } from './source';

const ENDPOINT = 'https://api.open-meteo.com/v1/forecast';
const NOW_MS = Date.parse('2027-01-06T07:10Z');
const FIFTY = HILLS.slice(0, 50);
const weather = seededWeather(1);
const trueHours = (hills) => hills.map((hill) => ({ hours: modelHours(weather, hill, NOW_MS) }));

function setUp(options = {}) {
  const clock = createFakeClock(NOW_MS);
  const standIn = createStandIn({ weather, nowMs: clock.nowMs, limits: null });
  const source = createOpenMeteoSource({ fetch: standIn.fetch, clock, url: ENDPOINT, ...options });
  const load = async (hills) => {
    const result = source.load(hills);
    await clock.advance(30_000);
    return result;
  };
  return { clock, standIn, source, load };
}

describe('the request', () => {
  test('tells the service where the summits are, and nothing else about them', async () => {
    const { standIn, load } = setUp();
    await load([
      { id: '278', name: 'Ben Nevis', lat: 56.7969, lon: -5.0037, heightM: 1344.5 },
      { id: '2359', name: 'Scafell Pike', lat: 54.4542, lon: -3.2116, heightM: 978 },
    ]);
    expect(standIn.requests[0].url).toBe(
      `${ENDPOINT}?latitude=56.7969,54.4542&longitude=-5.0037,-3.2116&elevation=1344.5,978` +
        '&timezone=auto&timeformat=unixtime&past_days=3&forecast_days=7' +
        '&hourly=temperature_2m,wind_speed_10m,wind_gusts_10m,wind_speed_925hPa,wind_speed_850hPa,' +
        'visibility,cloud_cover,cloud_cover_low,cloud_base,relative_humidity_2m,precipitation,' +
        'snow_depth,freezing_level_height,weather_code,cape,wind_direction_925hPa',
    );
  });

  test('a full batch fits in a URL, and is charged what the source says', async () => {
    const { standIn, source, load } = setUp();
    await load(HILLS.slice(0, source.batchSize));
    expect(standIn.requests[0].url.length).toBeLessThan(8192);
    expect(standIn.callsCharged()).toBe(80);
    expect(source.batchSize * source.callsPerHill).toBeCloseTo(80);
  });

  test('goes to another address with its key, whatever the key holds', async () => {
    const url = 'https://weather.example/v1/forecast?team=hills';
    const { standIn, load } = setUp({ url, apiKey: 'a&b=c #d' });
    await load(FIFTY.slice(0, 1));
    const sent = new URL(standIn.requests[0].url);
    expect(sent.host).toBe('weather.example');
    expect(Object.fromEntries(sent.searchParams)).toMatchObject({
      team: 'hills',
      apikey: 'a&b=c #d',
    });
  });

  test('carries no cookies', async () => {
    let sent;
    await setUp({ fetch: async (_, init) => ((sent = init), new Response('')) }).load(FIFTY);
    expect(sent.credentials).toBe('omit');
  });
});

describe('a good answer', () => {
  test('gives every hill in the catalogue its own weather', async () => {
    const { source } = setUp();
    for (let start = 0; start < HILLS.length; start += source.batchSize) {
      const hills = HILLS.slice(start, start + source.batchSize);
      const { locations } = await source.load(hills);
      expect(locations.map(({ hours }) => hours.gust10mKmh)).toEqual(
        trueHours(hills).map(({ hours }) => hours.gust10mKmh),
      );
    }
  });

  test('for one hill is an object, and is read like any other', async () => {
    const hills = FIFTY.slice(0, 1);
    expect(await setUp().load(hills)).toEqual({ locations: trueHours(hills) });
  });

  test('with a bare -nan for a coordinate loses no hill', async () => {
    const { standIn, load } = setUp();
    standIn.failPlace(FIFTY[17], 'nan');
    expect(await load(FIFTY)).toEqual({ locations: trueHours(FIFTY) });
  });
});

describe('from the wire to the scores', () => {
  async function weekOfScores(today, changes, edit = (location) => location) {
    const clock = createFakeClock(Date.parse(`${today}T12:00Z`));
    const standIn = createStandIn({ weather: fixedWeather(changes), nowMs: clock.nowMs });
    const fetch = async (url) => Response.json(edit(JSON.parse(standIn.answer(url).body)));
    const { locations } = await createOpenMeteoSource({ fetch, clock, url: ENDPOINT }).load([
      HILLS[0],
    ]);
    const forecast = buildForecast(HILLS[0], locations[0].hours, clock.nowMs());
    return weekFrom(today).map((date) => scoreOn(forecast, date));
  }

  test('a gust at 09:00 BST, fetched before the clocks went forward, caps its day', async () => {
    const gustMs = Date.parse('2027-03-28T08:00Z');
    const changes = (_, timeMs) => (timeMs === gustMs ? { gust10mKmh: 85 } : {});
    expect(await weekOfScores('2027-03-26', changes)).toEqual([100, 100, 30, 100, 100, 100, 100]);
  });

  test('wind that is null from day 3 gives no score, never calm', async () => {
    const changes = (_, timeMs) => (timeMs >= Date.parse('2027-01-08') ? { wind10mKmh: null } : {});
    expect(await weekOfScores('2027-01-06', changes)).toEqual([100, 100, ...Array(5).fill(null)]);
  });

  test('arrays that end at noon on day 7 cost only that day', async () => {
    const endAtNoon = (location) => {
      for (const values of Object.values(location.hourly)) values.splice(-11);
      return location;
    };
    expect(await weekOfScores('2027-01-06', {}, endAtNoon)).toEqual([...Array(6).fill(100), null]);
  });
});

const FAILURES = {
  reset: { kind: 'unreachable' },
  hang: { kind: 'unreachable' },
  'stalled-body': { kind: 'unreachable' },
  'captive-portal': { kind: 'intercepted' },
  'bad-gateway': { kind: 'service', status: 502 },
  overloaded: { kind: 'service', status: 503 },
  'server-error': { kind: 'service', status: 500 },
  'bad-key': { kind: 'service', status: 400 },
  'minute-limit': { kind: 'limit', window: 'minute' },
  'hour-limit': { kind: 'limit', window: 'hour' },
  'day-limit': { kind: 'limit', window: 'day' },
  'concurrent-limit': { kind: 'limit', window: 'concurrent' },
  'bad-request': { kind: 'rejected', reason: 'Invalid timezone' },
  'cut-off': { kind: 'malformed', reason: 'the answer is cut off, or is not JSON' },
  oversized: { kind: 'malformed', reason: 'the answer is too large' },
  'missing-location': { kind: 'malformed', reason: 'asked for 50 locations and got 49' },
  'extra-location': { kind: 'malformed', reason: 'asked for 50 locations and got 51' },
};

const PROBLEMS = {
  'short-array': 'wind_gusts_10m has 234 values for 240 hours',
  'irregular-times': 'the times are not consecutive unix hours',
  'wrong-units': 'wind_speed_10m is in mp/h, not km/h',
};

describe('faults', () => {
  test.each(Object.entries(FAILURES))('%s fails the batch by name', async (fault, failure) => {
    const { standIn, load } = setUp();
    standIn.failNext(fault);
    expect(await load(FIFTY)).toEqual({ failure });
  });

  test.each(Object.entries(PROBLEMS))(
    '%s costs one hill, not the other 49',
    async (fault, problem) => {
      const { standIn, load } = setUp();
      standIn.failPlace(FIFTY[17], fault);
      expect(await load(FIFTY)).toEqual({ locations: trueHours(FIFTY).with(17, { problem }) });
    },
  );

  test.each(FAULTS)('%s gives no hill wrong weather, and the next request works', async (fault) => {
    const { standIn, load } = setUp();
    const hills = FIFTY.slice(0, 4);
    const truth = trueHours(hills);
    standIn.failNext(fault);
    const { locations = [] } = await load(hills);
    const hasWeather = ({ hours }) => hours?.tempC.some((tempC) => tempC !== null);
    expect(locations.map((each, index) => (hasWeather(each) ? each : truth[index]))).toEqual(
      truth.slice(0, locations.length),
    );
    expect(await load(hills)).toEqual({ locations: truth });
  });

  test.each([
    [429, '<html>Slow down</html>', { kind: 'limit', window: 'minute' }],
    [400, '<html>Bad Request</html>', { kind: 'service', status: 400 }],
    [401, '{"reason":"API key required.","error":true}', { kind: 'service', status: 401 }],
    [511, '<html>Sign in</html>', { kind: 'intercepted' }],
    [200, '\r\n<!DOCTYPE html>', { kind: 'intercepted' }],
    [200, '', { kind: 'malformed' }],
    [200, 'Unexpected error while streaming data: timeoutReached', { kind: 'malformed' }],
  ])('a %i of %j is named', async (status, body, failure) => {
    const { load } = setUp({ fetch: async () => new Response(body, { status }) });
    expect(await load(FIFTY)).toMatchObject({ failure });
  });

  test('a fetch that throws at once is unreachable', async () => {
    const fetch = () => {
      throw new TypeError('Failed to fetch');
    };
    expect(await setUp({ fetch }).load(FIFTY)).toEqual({ failure: { kind: 'unreachable' } });
  });
});

describe('over real HTTP, half way through a body', () => {
  async function startLoading() {
    const server = createServer();
    onTestFinished(() => void server.close());
    await new Promise((resolve) => server.listen(0, '127.0.0.1', resolve));
    server.on('request', (_, response) => response.write('[{"latitude":'));
    const connected = new Promise((resolve) => server.once('connection', resolve));

    let onHeaders;
    const headersArrived = new Promise((resolve) => (onHeaders = resolve));
    const { clock, source } = setUp({
      url: `http://127.0.0.1:${server.address().port}/v1/forecast`,
      fetch: (url, init) => fetch(url, init).finally(onHeaders),
    });
    const result = source.load(FIFTY);
    await headersArrived;
    return { clock, result, socket: await connected };
  }

  test('a stall ends at 30 seconds, and frees the connection', async () => {
    const { clock, result, socket } = await startLoading();
    const closed = new Promise((resolve) => socket.once('close', resolve));
    await clock.advance(29_999);
    expect(await Promise.race([result, 'waiting'])).toBe('waiting');
    await clock.advance(1);
    expect(await result).toEqual({ failure: { kind: 'unreachable' } });
    await closed;
  });

  test('a reset ends it at once', async () => {
    const { result, socket } = await startLoading();
    socket.resetAndDestroy();
    expect(await result).toEqual({ failure: { kind: 'unreachable' } });
  });
});
