import { describe, expect, test } from 'vitest';
import { VARIABLES } from '@/core/forecast/open-meteo/variables';
import { HILLS } from '@/core/hills/catalogue';
import { distanceKm } from '@/core/hills/distance';
import { modelHours } from './model';
import { seededWeather } from './seeded-weather';

const HOUR_MS = 3_600_000;
const LOCHNAGAR = { lat: 56.958, lon: -3.242, heightM: 1000 };
const BEINN_EIGHE = { lat: 57.585, lon: -5.431, heightM: 850 };
const BEN_NEVIS = { lat: 56.799, lon: -5.015, heightM: 1150 };
const WEATHERS = Array.from({ length: 20 }, (_, seed) => seededWeather(seed));

const mean = (values) => values.reduce((sum, value) => sum + Number(value), 0) / values.length;
const median = (values) => [...values].sort((a, b) => a - b)[values.length >> 1];

const month = (start) =>
  WEATHERS.flatMap((weather) =>
    [LOCHNAGAR, BEINN_EIGHE, BEN_NEVIS].flatMap((crag) =>
      Array.from({ length: 720 }, (_, hour) => weather(crag)(Date.parse(start) + hour * HOUR_MS)),
    ),
  );

test('a seed gives the same hour whenever it is asked for, and another seed does not', () => {
  const gusts = (seed, now) =>
    modelHours(seededWeather(seed), BEN_NEVIS, Date.parse(now)).gust10mKmh;
  expect(gusts(7, '2027-01-06T07:00Z').slice(48)).toEqual(
    gusts(7, '2027-01-08T21:00Z').slice(0, -48),
  );
  expect(gusts(7, '2027-01-06')).not.toEqual(gusts(8, '2027-01-06'));
});

// Open-Meteo's own hours for five Scottish crags of 850 to 1,150 m, in 2026.
describe.each([
  { start: '2026-02-01', windKmh: 29.5, tempC: -2.2, wetShare: 0.39, precipMm: 0.23 },
  { start: '2026-04-01', windKmh: 23, tempC: 1.4, wetShare: 0.39, precipMm: 0.31 },
  { start: '2026-07-01', windKmh: 18.4, tempC: 8.9, wetShare: 0.4, precipMm: 0.23 },
])('the month from $start', (real) => {
  const hours = month(real.start);
  const all = (series) => hours.map((hour) => hour[series]);

  test('is near the real one', () => {
    expect(Math.abs(median(all('wind10mKmh')) - real.windKmh)).toBeLessThan(5);
    expect(Math.abs(median(all('tempC')) - real.tempC)).toBeLessThan(1.5);
    expect(Math.abs(mean(all('precipMm').map((mm) => mm >= 0.05)) - real.wetShare)).toBeLessThan(
      0.1,
    );
    expect(Math.abs(mean(all('precipMm')) - real.precipMm)).toBeLessThan(0.15);
  });

  test('holds nothing impossible, and nothing that contradicts itself', () => {
    for (const [series, { min, max }] of Object.entries(VARIABLES)) {
      expect(all(series).filter((value) => !(value >= min && value <= max))).toEqual([]);
    }
    expect(hours.filter((hour) => hour.gust10mKmh < hour.wind10mKmh)).toEqual([]);
    expect(hours.filter((hour) => hour.lowCloudCoverPct > hour.cloudCoverPct)).toEqual([]);
    expect(hours.filter((hour) => hour.precipMm > 0 && hour.cloudCoverPct < 100)).toEqual([]);
  });
});

test('winter has its calm, sunny, foggy, stormy and snowy hours, and summer no lying snow', () => {
  const february = month('2026-02-01');
  const kinds = [
    (hour) => hour.wind10mKmh < 12,
    (hour) => hour.cloudCoverPct < 25,
    (hour) => hour.visibilityM < 1000,
    (hour) => hour.gust10mKmh > 80,
    (hour) => hour.precipMm > 0.5 && hour.tempC < 0,
    (hour) => hour.snowDepthM > 0.05,
  ];
  for (const isKind of kinds) expect(mean(february.map(isKind))).toBeGreaterThan(0.03);
  expect(month('2026-07-01').filter((hour) => hour.snowDepthM > 0)).toEqual([]);
});

test("summer has thundery hours, which the 2 km model's code misses and the global model's shows", () => {
  const nowMs = Date.parse('2027-07-07T00:00Z');
  const weeks = WEATHERS.flatMap((weather) =>
    [LOCHNAGAR, BEINN_EIGHE, BEN_NEVIS].map((crag) => modelHours(weather, crag, nowMs)),
  );
  const count = (first, last, test) =>
    weeks.flatMap((week) =>
      week.precipMm.filter((_, hour) => hour >= first && hour <= last && test(week, hour)),
    ).length;
  const isUnstable = (week, hour) => week.capeJPerKg[hour] > 640 && week.precipMm[hour] > 1;
  const hasCode = (week, hour) => week.weatherCode[hour] === 95;
  expect(count(0, 120, hasCode)).toBeLessThan(count(0, 120, isUnstable) / 4);
  expect(count(122, 239, hasCode)).toBeGreaterThanOrEqual(count(122, 239, isUnstable));
  expect(count(122, 239, hasCode)).toBeGreaterThan(0);
});

// The Met Office's 2 km wind at 2,116 hills on 20 November 2025.
test.each([
  { fromKm: 0, toKm: 2, realKmh: 1.9 },
  { fromKm: 5, toKm: 10, realKmh: 6.1 },
])('hills $fromKm to $toKm km apart differ by about $realKmh km/h', ({ fromKm, toKm, realKmh }) => {
  const timeMs = Date.parse('2025-11-20T15:00Z');
  const pairs = HILLS.filter((_, index) => index % 10 === 0)
    .flatMap((a) => HILLS.map((b) => ({ a, b, km: distanceKm(a, b) })))
    .filter(({ km }) => km > fromKm && km < toKm);
  const gaps = WEATHERS.flatMap((weather) =>
    pairs.map(({ a, b }) =>
      Math.abs(weather(a)(timeMs).wind10mKmh - weather(b)(timeMs).wind10mKmh),
    ),
  );
  expect(mean(gaps) / realKmh).toBeGreaterThan(0.7);
  expect(mean(gaps) / realKmh).toBeLessThan(1.3);
});
