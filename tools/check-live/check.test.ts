import { execFile } from 'node:child_process';
import { mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { createServer } from 'node:http';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { afterAll, describe, expect, onTestFinished, test } from 'vitest';
import { readSavedResponse } from '@/core/forecast/open-meteo/saved-response';
import { createOpenMeteoSource } from '@/core/forecast/open-meteo/source';
import { seededWeather } from '@/core/stand-in/seeded-weather';
import { createStandIn } from '@/core/stand-in/stand-in';
import { fixedWeather } from '@/core/stand-in/weather';
import { createFakeClock } from '@/core/testing/fake-clock';
import { checkSource } from './check';

function check({
  now = '2027-01-06T07:10Z',
  weather = fixedWeather(),
  fault,
  edit = (body) => body,
}) {
  const clock = createFakeClock(Date.parse(now));
  const standIn = createStandIn({ weather, nowMs: clock.nowMs });
  standIn.failAlways(fault ?? null);
  const fetch = async (url) => {
    const { status, body } = standIn.answer(url);
    return new Response(edit(body), { status });
  };
  const source = createOpenMeteoSource({ fetch, clock, url: 'http://localhost/v1/forecast' });
  return checkSource(source, clock.nowMs());
}

test('a perfect week passes, and prints its scores', async () => {
  const { passed, lines } = await check({});
  expect(passed).toBe(true);
  expect(lines).toEqual(
    expect.arrayContaining([
      'Ben Nevis, 1345 m',
      'Ronas Hill, 450 m',
      '  Wed 100  Thu 100  Fri 100  Sat 100  Sun 100  Mon 100  Tue 100',
    ]),
  );
});

test('the overshoots that the adapter accepts raise no alarm', async () => {
  const weather = fixedWeather({ humidityPct: 102, cloudCoverPct: 101, precipMm: -0.1 });
  expect((await check({ weather })).passed).toBe(true);
});

test("it prints Cairn Gorm's three winds, and what the app makes of them", async () => {
  const weather = fixedWeather({ wind10mKmh: 20, wind925hPaKmh: 50, wind850hPaKmh: 64 });
  const text = (await check({ weather })).lines.join('\n');
  // 1,245 m is 69 % of the way from 760 m to 1,460 m.
  expect(text).toMatch(
    /Cairn Gorm, 1245 m\n.*\n.*10 m +925 hPa +850 hPa.*\n +06:00 +20 +50 +64 +60 +78\n/,
  );
});

test.each(['2027-03-26T23:59Z', '2027-03-29T00:10Z', '2027-10-29T23:10Z', '2027-11-01T00:00Z'])(
  'a clock change near %s raises no false alarm',
  async (now) => {
    expect((await check({ now, weather: seededWeather(1) })).passed).toBe(true);
  },
);

test.each([
  [{ fault: 'reset' }, 'no whole answer'],
  [{ fault: 'day-limit' }, "the service's day limit"],
  [{ fault: 'bad-gateway' }, 'status 502'],
  [{ fault: 'wrong-units' }, 'wind_speed_10m is in mp/h, not km/h'],
  [{ edit: (body) => body.replaceAll('snow_depth', 'snow') }, 'snow_depth is not in the answer'],
  [{ edit: (body) => body.replace(/("cloud_base":\[[^\]]*)null]/, '$1900]') }, 'outlasts'],
  [{ weather: fixedWeather({ cloudBaseM: null }) }, 'cloud_base is unknown'],
  [{ weather: fixedWeather({ visibilityM: -2000 }) }, 'visibility is unknown or impossible'],
  [{ edit: (body) => body.replaceAll('"cape"', '"x"') }, 'cape is not in the answer'],
  [{ weather: fixedWeather({ wind925hPaFromDeg: null }) }, 'wind_direction_925hPa is unknown'],
])('surprise %# fails, and is named', async (options, words) => {
  const { passed, lines } = await check(options);
  expect(passed).toBe(false);
  expect(lines.find((line) => line.includes('FAILED'))).toContain(words);
});

describe('the command, pointed at the stand-in', () => {
  const folder = mkdtempSync(join(tmpdir(), 'check-live-'));
  afterAll(() => rmSync(folder, { recursive: true }));

  async function run(fault = null, ...flags) {
    const standIn = createStandIn({ weather: seededWeather(1), nowMs: Date.now });
    standIn.failAlways(fault);
    const server = createServer((request, response) => {
      const { status, body } = standIn.answer(`http://localhost${request.url}`);
      response.writeHead(status).end(body);
    });
    onTestFinished(() => void server.close());
    await new Promise((resolve) => server.listen(0, '127.0.0.1', resolve));

    const env = {
      PATH: process.env.PATH,
      FORECAST_URL: `http://127.0.0.1:${server.address().port}/v1/forecast`,
      FORECAST_API_KEY: 'secret',
    };
    return new Promise((resolve) => {
      execFile(
        'npm',
        [
          'run',
          '-s',
          '--no-update-notifier',
          '--prefix',
          process.cwd(),
          'check:live',
          '--',
          ...flags,
        ],
        { env, cwd: folder },
        (error, stdout) =>
          resolve({ exitCode: error?.code ?? 0, stdout, requests: standIn.requests }),
      );
    });
  }

  test('makes one request of six hills, hides the key, and saves the answer where it was run', async () => {
    const { exitCode, stdout, requests } = await run(null, '--save', 'live.json');
    expect(exitCode).toBe(0);
    expect(requests).toMatchObject([
      { calls: expect.closeTo(9.6), url: expect.stringContaining('apikey=secret') },
    ]);
    expect(stdout).toContain('as the app expects');
    expect(stdout).not.toContain('secret');
    const saved = readFileSync(join(folder, 'live.json'), 'utf8');
    expect(readSavedResponse(saved, 1245).hours.capeJPerKg).toHaveLength(240);
  });

  test('exits with 1 on a fault', async () => {
    expect(await run('overloaded')).toMatchObject({
      exitCode: 1,
      stdout: expect.stringContaining('FAILED: the service answered with status 503'),
    });
  });
});
