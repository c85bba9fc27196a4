import { spawnSync } from 'node:child_process';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { buildSync } from 'esbuild';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { forecastUrl } from '@/core/forecast/open-meteo/request';
import { createStandIn } from '@/core/stand-in/stand-in';
import { fixedWeather } from '@/core/stand-in/weather';

const folder = mkdtempSync(join(tmpdir(), 'explain-'));
const program = join(folder, 'explain.cjs');
const PLACE = { lat: 57.1, lon: -3.6, heightM: 1000 };
const FLAGS = ['--height', '1000', '--date', '2027-01-09'];

// Bundled once, so that each run starts quickly.
beforeAll(() => {
  buildSync({
    entryPoints: ['tools/explain/main.ts'],
    outfile: program,
    bundle: true,
    platform: 'node',
  });
});
afterAll(() => rmSync(folder, { recursive: true }));

function response(changes = {}, places = [PLACE]) {
  const standIn = createStandIn({
    weather: fixedWeather(changes),
    nowMs: () => Date.UTC(2027, 0, 9, 7),
  });
  return standIn.answer(forecastUrl({ url: 'http://localhost/v1/forecast' }, places)).body;
}

/** With no text, the file does not exist. */
function explain(text: string | null, ...flags: string[]) {
  const file = text === null ? 'absent.json' : 'saved.json';
  if (text !== null) writeFileSync(join(folder, file), text);
  const env = { ...process.env, INIT_CWD: folder };
  return spawnSync(process.execPath, [program, file, ...flags], { encoding: 'utf8', env });
}

const json = (text: string, ...flags: string[]) =>
  JSON.parse(explain(text, ...FLAGS, '--json', ...flags).stdout);

test('--json gives the score, band, factors, hazards and summary', () => {
  expect(json(response({ gust10mKmh: 80 }))).toEqual({
    score: 30,
    band: 'poor',
    factors: { wind: 100, gust: 15, temp: 100, visibility: 100, cloud: 100, ground: 100 },
    hazards: ['gale'],
    partial: false,
    summary: 'Gale-force south-westerly gusts to 50 mph all day could knock you over.',
  });
});

test('an incomplete day has no score, which is no error', () => {
  expect(json(response({ gust10mKmh: null }))).toMatchObject({
    score: null,
    band: null,
    factors: null,
    summary: 'Forecast incomplete.',
  });
});

test('--technical lowers the limit for strong wind', () => {
  const windy = response({ wind10mKmh: 42 });
  expect([json(windy).hazards, json(windy, '--technical').hazards]).toEqual([[], ['strongWind']]);
});

test('the text gives each measurement, the hazards and the cap', () => {
  const { stdout } = explain(response({ gust10mKmh: 80 }), ...FLAGS, '--unit', 'kmh');
  expect(stdout).toContain('Saturday 9 Jan at 1,000 m: 30, Poor');
  expect(stdout).toContain('! Gale all day: gusts to 80 km/h');
  expect(stdout).toMatch(/Gusts +15 +20 % +Gusts to 80 km\/h/);
  expect(stdout).toContain('It would otherwise score 83.');
});

test('an impossible freezing level gives way to one worked out from the temperature', () => {
  const { stdout } = explain(response({ freezingLevelM: -100_000 }), ...FLAGS);
  expect(stdout).toContain('100, Great');
  expect(stdout).toContain('Freezing level above the summit');
});

test('a file saved on Windows, and a height as a map prints it, are read alike', () => {
  const saved = `\uFEFF${JSON.stringify(JSON.parse(response()), null, 2).replaceAll('\n', '\r\n')}`;
  expect(json(saved, '--height', '1,000 m').score).toBe(100);
});

test("the height is the file's own unless it is given", () => {
  expect(explain(response(), ...FLAGS.slice(2)).stdout).toContain('at 1,000 m: 100');
});

test('a file with no CAPE or wind direction is whole, unless an hour is wet', () => {
  const without = (changes) => {
    const { hourly, ...rest } = JSON.parse(response(changes));
    const { cape, wind_direction_925hPa, ...older } = hourly;
    return JSON.stringify({ ...rest, hourly: older });
  };
  expect(json(without({}))).toMatchObject({ score: 100, partial: false });
  expect(json(without({ precipMm: 1.1 }))).toMatchObject({ score: 91, partial: true });
});

test.each<[string, string | null, string[], RegExp]>([
  ['a missing file', null, FLAGS, /cannot read absent\.json/],
  ['a cut-off file', response().slice(0, 500), FLAGS, /cut off, or is not JSON/],
  ['two locations', response({}, [PLACE, PLACE]), FLAGS, /2 locations, not one/],
  ['wind in mph', response().replaceAll('km/h', 'mp/h'), FLAGS, /is in mp\/h, not km\/h/],
  [
    'a date out of reach',
    response(),
    [...FLAGS, '--date', '2027-01-16'],
    /runs from 2027-01-06 to 2027-01-15/,
  ],
  [
    'a date that does not exist',
    response(),
    [...FLAGS, '--date', '2027-02-30'],
    /--date.*YYYY-MM-DD/,
  ],
  ['a height in feet', response(), [...FLAGS, '--height', '4085'], /--height.*from 0 to 1500/],
  ['an empty height', response(), [...FLAGS, '--height', ''], /--height.*metres/],
  ['another height', response(), [...FLAGS, '--height', '345'], /elevation of 1000 m, not 345 m/],
  [
    'no height anywhere',
    response().replace('"elevation"', '"was"'),
    FLAGS.slice(2),
    /give --height/,
  ],
  ['an Alp', response({}, [{ ...PLACE, heightM: 4000 }]), FLAGS.slice(2), /is for 4000 m/],
])('%s is refused by name', (_, text, flags, message) => {
  expect(explain(text, ...flags)).toMatchObject({
    status: 1,
    stdout: '',
    stderr: expect.stringMatching(message),
  });
});
