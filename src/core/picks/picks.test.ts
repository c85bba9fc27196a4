import { describe, expect, test } from 'vitest';
import { buildForecast } from '@/core/forecast/hill-forecast';
import { nearestFirst } from '@/core/hills/distance';
import { modelHours } from '@/core/stand-in/model';
import { fixedWeather } from '@/core/stand-in/weather';
import { ageCaveats } from './age-words';
import { briefingFor } from './briefing';
import { coverageOf } from './coverage';
import { filterHills } from './filters';
import { rankedList, scoringAtLeast } from './picks';
import { scoreLook } from './score-look';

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
const ids = (hills) => hills.map((item) => item.id ?? item);
const THUNDER = { weatherCode: 95 };
const GALE = { gust10mKmh: 85 };

describe('filters', () => {
  const hills = [
    hill('1', { technical: true }),
    hill('2', { classifications: ['Corbett', 'Marilyn'], heightM: 600 }),
    hill('3', { classifications: ['Fiona'], area: 'Arran', heightM: 599 }),
  ];
  const none = { classifications: [], area: null, height: 'any', hideTechnical: false };

  test.each([
    [{}, ['1', '2', '3']],
    [{ classifications: ['Munro', 'Marilyn'] }, ['1', '2']],
    [{ area: 'Arran' }, ['3']],
    [{ height: 'over' }, ['1', '2']],
    [{ height: 'under' }, ['3']],
    [{ hideTechnical: true }, ['2', '3']],
    [{ area: 'Arran', classifications: ['Munro'] }, []],
  ])('%j keeps %j', (filters, kept) => {
    expect(ids(filterHills(hills, { ...none, ...filters }))).toEqual(kept);
  });
});

describe('the list', () => {
  const [unknown, thundery, stormy, contradicted, breezy, calm] = [1, 2, 3, 4, 5, 6].map((id) =>
    hill(String(id), { lat: 56 + id / 10 }),
  );
  const hills = [unknown, thundery, stormy, contradicted, breezy, calm];
  const forecasts = {
    2: forecast(thundery, THUNDER),
    3: forecast(stormy, GALE),
    4: forecast(contradicted),
    5: forecast(breezy, { gust10mKmh: 50 }),
    6: forecast(calm),
  };
  const basis = { forecasts, dates: TODAY, isOutOfDate: (id) => id === '4' };

  test.each([
    [0, ['6', '5', 'dangerous', '2', '3', 'outOfDate', '4', 'unscored', '1']],
    [30, ['6', '5', 'dangerous', '2', '3', 'outOfDate', '4']],
    [31, ['6', '5', 'dangerous', '2', 'outOfDate', '4']],
  ])('with a minimum score of %i is %j', (minScore, order) => {
    expect(ids(rankedList(scoringAtLeast(minScore, hills, basis), basis))).toEqual(order);
  });

  test('opens with a heading when there is no pick, but not before any forecast has come', () => {
    expect(ids(rankedList([thundery], basis))).toEqual(['dangerous', '2']);
    expect(ids(rankedList([unknown], basis))).toEqual(['1']);
  });

  test('near a position goes by distance', () => {
    expect(ids(nearestFirst(hills, { lat: 56.32, lon: -5 })).join()).toBe('3,4,2,5,1,6');
  });
});

describe('a score', () => {
  const lookOf = (weather, isOutOfDate) =>
    scoreLook(forecast(hill('1'), weather), TODAY, isOutOfDate);

  test.each([
    ['a calm day', {}, { score: 100, style: 'great', word: 'Great', flag: null }],
    ['thunder', THUNDER, { score: 100, style: 'danger', word: null, flag: 'serious' }],
    ['a gale', GALE, { score: 30, style: 'danger', word: 'Poor', flag: 'serious' }],
    [
      'a strong wind',
      { gust10mKmh: 70 },
      { style: expect.not.stringMatching('danger'), flag: 'caution' },
    ],
    ['lying snow', { snowDepthM: 0.3 }, { style: 'great', flag: null }],
    ['unknown gusts', { gust10mKmh: null }, { score: null, style: 'none', spoken: 'No score' }],
    [
      'thunder and unknown gusts',
      { ...THUNDER, gust10mKmh: null },
      { score: null, style: 'danger' },
    ],
  ])('under %s', (_, weather, look) => {
    expect(lookOf(weather)).toMatchObject(look);
  });

  test('that is out of date keeps its number and its danger, but not its praise', () => {
    expect(lookOf({}, true)).toMatchObject({ style: 'outOfDate', spoken: '100, out of date' });
    expect(lookOf(THUNDER, true)).toMatchObject({ style: 'danger', spoken: '100, serious hazard' });
  });
});

describe('coverage', () => {
  const hills = ['1', '2', '3'].map((id) => hill(id));
  const coverage = (ageHours, unavailable = []) => {
    const old = forecast(hills[1], {}, NOW_MS - ageHours * HOUR_MS);
    const byHillId = { 1: forecast(hills[0]), 2: old };
    return coverageOf(hills, { byHillId, unavailable }, TODAY, NOW_MS);
  };

  test('counts a forecast as current for an hour', () => {
    expect(coverage(1)).toEqual({ total: 3, saved: 2, current: 2, old: 0, failed: 0, missing: 1 });
    expect(coverage(1.1)).toMatchObject({ saved: 2, current: 1, old: 1 });
  });

  test('does not count a failed hill as checked', () => {
    expect(coverage(2, ['2', '3'])).toMatchObject({ current: 1, failed: 2, old: 0, missing: 0 });
  });

  test('does not count a new forecast that gives the day no score as checked', () => {
    const gustless = forecast(hills[0], at({ '2027-01-06T12': { gust10mKmh: null } }));
    const held = { byHillId: { 1: gustless }, unavailable: [] };
    expect(coverageOf(hills, held, TODAY, NOW_MS)).toMatchObject({ current: 0, failed: 1 });
  });

  test('counts a forecast from older rules as old, as the loader does', () => {
    const held = { byHillId: { 1: { ...forecast(hills[0]), rulesVersion: 1 } }, unavailable: [] };
    expect(coverageOf(hills, held, TODAY, NOW_MS)).toMatchObject({ current: 0, old: 1 });
  });

  test('counts a forecast that ends before the day as missing', () => {
    expect(coverage(7 * 24)).toMatchObject({ saved: 1, missing: 2 });
  });
});

describe('a weekend', () => {
  function weekend(times) {
    const week = forecast(hill('1'), at(times));
    return { ...briefingFor(week, WEEKEND, 'mph'), score: scoreLook(week, WEEKEND).score };
  }

  test("is the mean of both days, leads with the worse, and keeps the other's hazard", () => {
    const briefing = weekend({ '2027-01-09T12': THUNDER, '2027-01-10T12': GALE });
    expect(briefing.score).toBe(65);
    expect(briefing.hazards).toEqual([
      { label: 'Sun: Gale', level: 'serious' },
      { label: expect.stringMatching(/^Sat: Thunder/), level: 'serious' },
    ]);
    expect(briefing.summary).toMatch(/^Sun 30\/100 /);
    expect(briefing.betterDay.summarise()).toMatch(/^Sat 100\/100 /);
    expect(briefing.betterDay.inBrief).toMatch(/^Sat: Thunder.*, 100\/100$/);
  });

  test('leads with a dangerous day, though it scores more', () => {
    const briefing = weekend({ '2027-01-09T12': { gust10mKmh: 60 }, '2027-01-10T12': THUNDER });
    expect(briefing.summary).toMatch(/^Sun 100\/100 /);
  });

  test('has no score when one day has none, and leads with that day', () => {
    const briefing = weekend({ '2027-01-10T12': { gust10mKmh: null } });
    expect(briefing).toMatchObject({ score: null, betterDay: { inBrief: 'Sat 100/100' } });
  });

  test('that is out of date praises neither day, even when the other is dangerous', () => {
    const week = forecast(hill('1'), at({ '2027-01-09T12': THUNDER }));
    expect(briefingFor(week, WEEKEND, 'mph', true)).toEqual({
      partial: false,
      hazards: [{ label: 'Sat: Thunder', level: 'serious' }],
      summary: expect.stringMatching(/^Out of date/),
    });
  });

  test('is partial when one day is', () => {
    expect(weekend({}).partial).toBe(false);
    expect(weekend({ '2027-01-10T12': { visibilityM: null } }).partial).toBe(true);
  });
});

test('a gale by day and another in the evening count as one hazard', () => {
  const { hazards } = briefingFor(forecast(hill('1'), GALE), TODAY, 'mph');
  expect(hazards).toEqual([{ label: 'Gale', level: 'serious' }]);
});

test('a forecast that has run out gives no briefing', () => {
  expect(briefingFor(forecast(hill('1')), ['2027-01-13'], 'mph')).toBeUndefined();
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
