import { describe, expect, test } from 'vitest';
import { buildForecast } from '@/core/forecast/hill-forecast';
import { modelHours } from '@/core/stand-in/model';
import { fixedWeather } from '@/core/stand-in/weather';
import { ageCaveats } from './age-words';
import { coverageOf } from './coverage';
import { filterHills } from './filters';
import { outlookFor } from './outlook';
import { pickHills } from './picks';

const NOW_MS = Date.parse('2027-01-06T08:00Z');
const TODAY = ['2027-01-06'];
const WEEKEND = ['2027-01-09', '2027-01-10'];
const HOUR_MS = 3_600_000;

const hill = (id, facts) => ({
  id,
  heightM: 900,
  lat: 57,
  lon: -5,
  area: 'Skye',
  classifications: ['Munro'],
  technical: false,
  ...facts,
});
const forecast = (of, changes, atMs = NOW_MS) =>
  buildForecast(of, modelHours(fixedWeather(changes), of, atMs), atMs);
const at = (times) => (_, timeMs) => times[new Date(timeMs).toISOString().slice(0, 13)];
const ids = (hills) => hills.map(({ id }) => id);

describe('filters', () => {
  const hills = [
    hill('1', { technical: true }),
    hill('2', { classifications: ['Corbett', 'Marilyn'] }),
    hill('3', { classifications: ['Fiona'], area: 'Arran' }),
  ];
  const none = { classifications: [], area: null, height: 'any', hideTechnical: false };

  test.each([
    [{}, ['1', '2', '3']],
    [{ classifications: ['Munro', 'Marilyn'] }, ['1', '2']],
    [{ area: 'Arran' }, ['3']],
    [{ hideTechnical: true }, ['2', '3']],
    [{ area: 'Arran', classifications: ['Munro'] }, []],
  ])('%j keeps %j', (filters, kept) => {
    expect(ids(filterHills(hills, { ...none, ...filters }))).toEqual(kept);
  });
});

describe('picks', () => {
  const unknown = hill('1', { heightM: 1300, lat: 56 });
  const stormy = hill('2', { heightM: 1200, lat: 57 });
  const calm = hill('3', { lat: 58 });
  const hills = [unknown, stormy, calm];
  const forecasts = { 2: forecast(stormy, { gust10mKmh: 85 }), 3: forecast(calm) };

  test.each([
    [0, ['3', '2', '1']],
    [30, ['3', '2']],
    [31, ['3']],
  ])('with a minimum score of %i are %j', (minScore, order) => {
    expect(ids(pickHills(hills, forecasts, { dates: TODAY, minScore }))).toEqual(order);
  });

  test('near a position go by distance, whatever their score', () => {
    const nearTo = { lat: 56.6, lon: -5 };
    expect(ids(pickHills(hills, forecasts, { dates: TODAY, minScore: 0, nearTo }))).toEqual([
      '2',
      '1',
      '3',
    ]);
  });

  const coverage = (stormyAgeHours, { unavailable = [], nowMs = NOW_MS } = {}) => {
    const byHillId = { ...forecasts, 2: forecast(stormy, {}, NOW_MS - stormyAgeHours * HOUR_MS) };
    return coverageOf(hills, { byHillId, unavailable }, TODAY, nowMs);
  };

  test('count as checked with a forecast, or with none to be had', () => {
    expect(coverage(11)).toMatchObject({ checked: 2, newestMs: NOW_MS });
    expect(coverage(11, { unavailable: ['1'] }).checked).toBe(3);
    expect(coverageOf(hills, { byHillId: {}, unavailable: [] }, TODAY, NOW_MS)).toMatchObject({
      checked: 0,
      newestMs: undefined,
    });
  });

  test('do not count with a stale forecast, unless the label itself says stale', () => {
    expect(coverage(13).checked).toBe(1);
    expect(coverage(13, { nowMs: NOW_MS + 13 * HOUR_MS }).checked).toBe(2);
  });

  test('never count with a forecast that ends before the day', () => {
    expect(coverage(7 * 24, { nowMs: NOW_MS + 13 * HOUR_MS }).checked).toBe(1);
  });
});

describe('a weekend', () => {
  const weekend = (times) => outlookFor(forecast(hill('1'), at(times)), WEEKEND, 'mph');

  test("is the mean of both days, and carries each day's hazard, the worse first", () => {
    const outlook = weekend({
      '2027-01-09T12': { weatherCode: 95 },
      '2027-01-10T12': { gust10mKmh: 85 },
    });
    expect(outlook.score).toBe(65);
    expect(outlook.hazards.map(({ label }) => label)).toEqual(['Sun: Gale', 'Sat: Thunder']);
    expect(outlook.summaries).toEqual([
      expect.stringMatching(/^Sun 30\/100 /),
      expect.stringMatching(/^Sat 100\/100 /),
    ]);
  });

  test('has no score when one day has none', () => {
    expect(weekend({ '2027-01-10T12': { gust10mKmh: null } }).score).toBeNull();
  });

  test('is partial when one day is', () => {
    expect(weekend({}).partial).toBe(false);
    expect(weekend({ '2027-01-10T12': { visibilityM: null } }).partial).toBe(true);
  });
});

test('a forecast that has run out gives no outlook', () => {
  expect(outlookFor(forecast(hill('1')), ['2027-01-13'], 'mph')).toBeUndefined();
});

test.each([
  [1.9, []],
  [2, ['2 h old']],
  [13, ['Stale', '13 h old']],
  [50, ['Stale', '2 d old']],
  [-5, ['Stale']],
])('a forecast %f hours old says %j', (hours, caveats) => {
  expect(ageCaveats(NOW_MS - hours * HOUR_MS, NOW_MS)).toEqual(caveats);
});
