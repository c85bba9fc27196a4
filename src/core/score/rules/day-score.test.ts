import { isMainThread } from 'node:worker_threads';
import * as fc from 'fast-check';
import { afterEach, describe, expect, test, vi } from 'vitest';
import {
  anyPatterns,
  at,
  DATE,
  dayOf,
  during,
  IN_CLOUD,
  MAYBE_IN_CLOUD,
  modelHours,
  OVERCAST,
  type Pattern,
  SEEDED,
  SUMMIT,
  summitOf,
} from '../testing/days';
import { bandOf } from './bands';
import { scoreDay } from './day-score';
import { type SummitDay, summitDay, type SummitHour } from './summit';

const YESTERDAY_20 = -4;

// prettier-ignore
const WORKED_CASES: [string, Pattern[], number[], number, string][] = [
  // wind, gust, visibility, cloud, temp, ground
  ['the base day', [], [100, 100, 100, 100, 100, 100], 100, 'great'],
  ['overcast, base above the summit', [OVERCAST], [100, 100, 100, 75, 100, 100], 96, 'great'],
  ['wind 40, gust 57.5', [{ wind: 40, gust: 57.5 }], [50, 50, 100, 100, 100, 100], 78, 'good'],
  ['a gust of 79.9 at noon', [at(12, { gust: 79.9 })], [100, 16, 100, 100, 100, 100], 83, 'great'],
  ['a gust of 80 at 17:00', [at(17, { gust: 80 })], [100, 15, 100, 100, 100, 100], 30, 'poor'],
  ['a gust of 120 at 18:00', [at(18, { gust: 120 })], [100, 100, 100, 100, 100, 100], 100, 'great'],
  ['in cloud, visibility 100 m', [IN_CLOUD, { visibilityM: 100 }], [100, 100, 0, 20, 100, 100], 73, 'good'],
  ['in cloud from 13:00', [during(13, 23, IN_CLOUD)], [100, 100, 44, 56, 100, 100], 85, 'great'],
  ['freezing and breezy', [{ tempC: 0, wind: 30, gust: 45, freezingLevelM: 990 }], [70, 69, 100, 100, 13, 60], 72, 'good'],
  ['30 °C', [{ tempC: 30 }], [100, 100, 100, 100, 50, 100], 95, 'great'],
  ['5 mm last night', [at(YESTERDAY_20, { precipMm: 5 })], [100, 100, 100, 100, 100, 60], 94, 'great'],
  ['20 mm last night, snow lying', [at(YESTERDAY_20, { precipMm: 20 }), { snowDepthM: 0.1 }], [100, 100, 100, 100, 100, 0], 85, 'great'],
  ['5 mm an hour', [during(9, 23, { precipMm: 5 }), OVERCAST, { visibilityM: 5000 }], [100, 100, 82, 75, 100, 42], 85, 'great'],
  ['a calm whiteout', [IN_CLOUD, { tempC: -3, visibilityM: 30, snowDepthM: 0.6 }], [100, 100, 0, 20, 11, 60], 58, 'fair'],
  ['visibility unknown', [{ visibilityM: null }], [100, 100, 0, 100, 100, 100], 85, 'great'],
];

test.each(WORKED_CASES)(
  '%s',
  (_, patterns, [wind, gust, visibility, cloud, temp, ground], score, band) => {
    const day = dayOf(...patterns);
    expect(day.factors).toEqual({ wind, gust, visibility, cloud, temp, ground });
    expect([day.score, bandOf(day.score)]).toEqual([score, band]);
  },
);

describe('both sides of each threshold', () => {
  const still = { wind: 0 };

  test.each<[string, Pattern, number]>([
    ['wind', { wind: 15 }, 100],
    ['wind', { wind: 15.3 }, 99],
    ['wind', { wind: 64.7 }, 1],
    ['wind', { wind: 65 }, 0],
    ['wind', { wind: 90 }, 0],
    ['wind', at(9, { wind: 100 }), 90],
    ['gust', { gust: 25 }, 100],
    ['gust', { gust: 25.4 }, 99],
    ['gust', { gust: 89.6 }, 1],
    ['gust', { gust: 90 }, 0],
    ['gust', at(8, { gust: 90 }), 100],
    ['gust', at(9, { gust: 120 }), 0],
    ['visibility', { visibilityM: 10_000 }, 100],
    ['visibility', { visibilityM: 9700 }, 99],
    ['visibility', { visibilityM: 1414 }, 50],
    ['visibility', { visibilityM: 205 }, 1],
    ['visibility', { visibilityM: 200 }, 0],
    ['visibility', { visibilityM: 0 }, 0],
    ['cloud', { cloudCoverPct: 40 }, 90],
    ['temp', { ...still, tempC: 8 }, 100],
    ['temp', { ...still, tempC: 7.9 }, 99],
    ['temp', { ...still, tempC: -8.5 }, 1],
    ['temp', { ...still, tempC: -9 }, 0],
    ['temp', { tempC: 20 }, 100],
    ['temp', { tempC: 20.2 }, 99],
    ['temp', { tempC: 45 }, 0],
    ['ground', at(0, { precipMm: 7.4 }), 41],
    ['ground', at(0, { precipMm: 7.6 }), 40],
    ['ground', at(17, { snowDepthM: 0.05 }), 100],
    ['ground', at(9, { snowDepthM: 0.06 }), 60],
    ['ground', at(12, { freezingLevelM: 1000 }), 100],
    ['ground', at(12, { freezingLevelM: 999 }), 60],
    ['ground', at(12, { tempC: 0 }), 100],
    ['ground', at(12, { tempC: -0.1 }), 60],
    ['ground', at(18, { tempC: -5 }), 100],
    ['ground', { tempC: -5, snowDepthM: 1, freezingLevelM: 0 }, 60],
  ])('%s, case %#', (factor, pattern, points) => {
    expect(dayOf(pattern).factors[factor]).toBe(points);
  });

  test.each([
    [34, 'poor'],
    [35, 'fair'],
    [59, 'fair'],
    [60, 'good'],
    [79, 'good'],
    [80, 'great'],
  ])('%i is %s', (score, band) => expect(bandOf(score)).toBe(band));

  test('every half rounds up, whatever floating point makes of it', () => {
    // A mean of 15.25, 15.75, ... km/h is 99.5, 98.5, ... points.
    for (let step = 0; step < 100; step++) {
      const wind = 15.25 + step / 2;
      const uneven = [
        at(9, { wind: wind + 0.1 }),
        at(10, { wind: wind + 0.2 }),
        at(11, { wind: wind - 0.3 }),
      ];
      expect(dayOf({ wind }, ...uneven).factors.wind).toBe(100 - step);
    }
    expect(dayOf({ tempC: 20.1 }).factors.temp).toBe(100);
    expect(dayOf({ tempC: 21.1 }).factors.temp).toBe(95);
    expect(dayOf({ tempC: 21 }).score).toBe(100);
  });

  test('the cap never lifts a lower score', () => {
    expect(dayOf(IN_CLOUD, { wind: 70, tempC: -5 }).score).toBe(12);
  });
});

describe('missing data', () => {
  test.each<[Pattern, string[]]>([
    [at(12, { gust: null }), ['gust']],
    [at(9, { wind: null }), ['wind', 'gust']],
    [at(9, { wind: 70, wind10mKmh: null }), ['wind', 'gust']],
    [at(9, { wind: 70, gust: null }), ['gust']],
    [at(17, { tempC: null }), ['temp']],
  ])('no score, case %#', (pattern, gaps) => {
    expect(dayOf(pattern)).toMatchObject({ score: null, factors: null, partial: true, gaps });
  });

  test.each<[string, Pattern, object]>([
    ['visibility', at(12, { visibilityM: null }), { visibility: 89 }],
    ['cloud', at(12, { cloudCoverPct: null }), { cloud: 89, visibility: 89 }],
    [
      'cloud',
      at(12, { ...OVERCAST, cloudBaseM: null, humidityPct: null }),
      { cloud: 89, visibility: 89 },
    ],
    ['precip', at(0, { precipMm: null }), { ground: 40 }],
    ['thunder', at(12, { weatherCode: null }), { ground: 100 }],
    ['thunder', at(12, { precipMm: 1.1, capeJPerKg: null }), { wind: 100 }],
    ['upperWind', at(12, { wind850hPaKmh: null }), { wind: 100 }],
  ])('a gap in %s makes the day partial', (gap, pattern, factors) => {
    expect(dayOf(pattern)).toMatchObject({ partial: true, gaps: [gap], factors });
  });

  test.each<Pattern>([
    { snowDepthM: null, freezingLevelM: null, humidityPct: null, cloudBaseM: null },
    { capeJPerKg: null, wind925hPaFromDeg: null },
    at(8, { wind: null, tempC: null, visibilityM: null, weatherCode: null }),
  ])('costs nothing where it is not needed, case %#', (pattern) => {
    expect(dayOf(pattern)).toMatchObject({ score: 100, partial: false, gaps: [] });
  });

  test('cloud on the summit is known without its cover', () => {
    expect(dayOf(IN_CLOUD, { cloudCoverPct: null })).toMatchObject({
      partial: false,
      factors: { cloud: 20 },
    });
  });
});

describe('faults seen in other apps', () => {
  test('a calm valley under a gale is capped', () => {
    const day = dayOf({ wind10mKmh: 25, wind925hPaKmh: 70, wind850hPaKmh: 80 });
    expect([day.score, day.hazards[0].kind]).toEqual([30, 'gale']);
  });

  test('a cloud base of 0 is a clear sky, or cloud on the ground', () => {
    expect(dayOf({ cloudBaseM: 0 }).factors.cloud).toBe(100);
    expect(dayOf(IN_CLOUD).factors.cloud).toBe(20);
  });

  // The hours count from midnight before the change, so they are UTC in March and BST in October.
  test.each([
    ['2027-03-28', 7, 100],
    ['2027-03-28', 8, 30],
    ['2027-03-28', 16, 30],
    ['2027-03-28', 17, 100],
    ['2027-10-31', 9, 100],
    ['2027-10-31', 10, 30],
    ['2027-10-31', 18, 30],
    ['2027-10-31', 19, 100],
  ])('when the clocks change on %s, a gale %i hours in gives %i', (date, hour, score) => {
    expect(
      scoreDay(summitDay(SUMMIT, modelHours([at(hour, { gust: 85 })], date), date)).score,
    ).toBe(score);
  });
});

describe('readings', () => {
  test('are rounded towards worse weather, but a speed never up to a limit', () => {
    const day = dayOf(
      {
        wind: 20.09,
        gust: 79.99,
        tempC: 4.99,
        precipMm: 0.01,
        visibilityM: 3999,
        snowDepthM: 0.061,
      },
      { cloudBaseM: 509, cloudCoverPct: 50, freezingLevelM: 999 },
      at(12, { cloudCoverPct: 51, tempC: 20.01 }),
    );
    expect(day.hours[0]).toEqual({
      hour: 6,
      windKmh: 20,
      gustKmh: 79.9,
      windFrom: 'SW',
      tempC: 4.9,
      precipMm: 0.1,
      fallsAs: 'rain',
      thunder: 'none',
      cloud: 'none',
      visibility: 'poor',
    });
    expect(day.hours[6].tempC).toBe(20.1);
    expect(day.readings).toEqual({
      lowestVisibilityM: 3990,
      meanCloudCoverPct: 51,
      cloudAboveSummitM: 200,
      freezingAboveSummitM: -10,
      freezingEstimated: false,
      deepestSnowCm: 7,
      wettest48hMm: 0.5,
      rain48hMm: 0.5,
      snow48hMm: 0,
    });
  });

  test('that are whole tenths already stay as they are', () => {
    for (let tenths = -300; tenths <= 400; tenths += 7) {
      expect(dayOf({ tempC: tenths / 10 }).hours[0].tempC).toBe(tenths / 10);
    }
  });

  test('stop at 800 km/h, which is as much as a row holds', () => {
    expect(dayOf({ wind: 700 }).hours[0]).toMatchObject({ windKmh: 700, gustKmh: 800 });
  });

  test('give no wettest 48 hours unless all nine are known', () => {
    expect(dayOf(at(17, { precipMm: null })).readings.wettest48hMm).toBeNull();
  });

  test('take the worst known hour', () => {
    const worst = { visibilityM: 5000, cloudBaseM: 400, freezingLevelM: 1500, snowDepthM: 0.02 };
    const unknown = {
      visibilityM: null,
      cloudCoverPct: null,
      lowCloudCoverPct: null,
      freezingLevelM: null,
      snowDepthM: null,
    };
    expect(dayOf({ cloudCoverPct: 80 }, at(10, worst), at(15, unknown)).readings).toMatchObject({
      lowestVisibilityM: 5000,
      meanCloudCoverPct: 80,
      cloudAboveSummitM: 100,
      freezingAboveSummitM: 500,
      deepestSnowCm: 2,
    });
    const none = dayOf(unknown, { precipMm: null, tempC: null });
    expect(Object.values(none.readings)).toEqual([null, null, null, null, false, null, null, 0, 0]);
    expect(none.hours[0]).toMatchObject({
      precipMm: null,
      fallsAs: null,
      cloud: null,
      visibility: null,
    });
    expect(dayOf().readings.deepestSnowCm).toBe(0);
  });

  // The air cools by 6.5 °C a kilometre.
  test.each<[string, Pattern, number, boolean]>([
    ["the model's own", { freezingLevelM: 1200 }, 200, false],
    ["the model's own, under a frozen summit", { freezingLevelM: 900, tempC: -6.5 }, -100, false],
    ["the model's own, at a summit of 0 °C", { freezingLevelM: 1200, tempC: 0 }, 200, false],
    ['estimated where there is none', { freezingLevelM: null, tempC: 6.5 }, 1000, true],
    ['estimated below a frozen summit', { freezingLevelM: 1000, tempC: -1.3 }, -200, true],
    ['the lowest of the day', at(12, { freezingLevelM: null, tempC: 1.3 }), 200, true],
  ])('the freezing level is %s', (_, pattern, freezingAboveSummitM, freezingEstimated) => {
    expect(dayOf(pattern).readings).toMatchObject({ freezingAboveSummitM, freezingEstimated });
  });

  test('an estimated freezing level is that of the coldest hour', () => {
    const day = dayOf({ freezingLevelM: null }, at(10, { tempC: -1.3 }));
    expect(day.readings.freezingAboveSummitM).toBe(-200);
  });

  test('the 48-hour figures are the wettest hour, and what fell as snow', () => {
    const day = dayOf(at(12, { precipMm: 3 }), at(13, { precipMm: 2, tempC: 0 }));
    expect(day.readings).toMatchObject({ wettest48hMm: 5, rain48hMm: 3, snow48hMm: 2 });
  });

  test('cloud on the summit is only possible when its base is an estimate', () => {
    const cloud = (pattern) => dayOf(pattern).hours[0].cloud;
    expect([IN_CLOUD, MAYBE_IN_CLOUD, OVERCAST].map(cloud)).toEqual(['likely', 'possible', 'none']);
  });

  test('the wind comes from one of eight points', () => {
    const from = (wind925hPaFromDeg) => dayOf({ wind925hPaFromDeg }).hours[0].windFrom;
    expect([0, 22, 23, 90, 135, 180, 225, 270, 337, 338, 360, null].map(from).join()).toBe(
      'N,N,NE,E,SE,S,SW,W,NW,N,N,',
    );
  });

  test.each([
    [999, 'veryPoor'],
    [1000, 'poor'],
    [4000, 'moderate'],
    [9999, 'moderate'],
    [10_000, 'good'],
  ])('%i m is %s visibility', (visibilityM, visibility) => {
    expect(dayOf({ visibilityM }).hours[0].visibility).toBe(visibility);
  });
});

describe('for any weather', () => {
  const anyDay = anyPatterns.map((patterns) => summitOf(...patterns));
  const windowHour = fc.integer({ min: 9, max: 17 });
  const changed = (
    day: SummitDay,
    when: number,
    change: (hour: SummitHour) => Partial<SummitHour>,
  ) => ({
    ...day,
    hours: day.hours.map((hour) => (hour.hour === when ? { ...hour, ...change(hour) } : hour)),
  });
  const rank = (day: SummitDay) => scoreDay(day).score ?? -1;
  const plus = (value: number | null, more: number) => (value === null ? null : value + more);
  const more = fc.integer({ min: 1, max: 600 }).map((tenths) => tenths / 10);

  afterEach(() => vi.unstubAllEnvs());

  test('scores and factors are integers from 0 to 100', () => {
    const allowed = Array.from({ length: 101 }, (_, score) => score);
    fc.assert(
      fc.property(anyDay, (day) => {
        const { score, factors } = scoreDay(day);
        return factors === null
          ? score === null
          : [score, ...Object.values(factors)].every((value) => allowed.includes(value));
      }),
      SEEDED,
    );
  });

  test.each<[string, (hour: SummitHour, by: number) => Partial<SummitHour>]>([
    ['more wind', ({ windKmh }, by) => ({ windKmh: plus(windKmh, by) })],
    ['more gust', ({ gustKmh }, by) => ({ gustKmh: plus(gustKmh, by) })],
    [
      'less visibility',
      ({ visibilityM }, by) => ({ visibilityM: visibilityM && visibilityM / (1 + by) }),
    ],
  ])('%s never raises a score', (_, change) => {
    fc.assert(
      fc.property(
        anyDay,
        windowHour,
        more,
        (day, when, by) => rank(changed(day, when, (hour) => change(hour, by))) <= rank(day),
      ),
      SEEDED,
    );
  });

  test.each([
    [['humidityPct']],
    [['cloudCoverPct']],
    [['lowCloudCoverPct']],
    [['cloudCoverPct', 'lowCloudCoverPct']],
    [['visibilityM']],
    [['precipMm']],
  ])('losing %j never raises a score', (names) => {
    const lost = Object.fromEntries(names.map((name) => [name, null]));
    fc.assert(
      fc.property(anyPatterns, windowHour, fc.nat(8), (patterns, from, length) => {
        const poorer = summitOf(...patterns, during(from, from + length, lost));
        return rank(poorer) <= rank(summitOf(...patterns));
      }),
      SEEDED,
    );
  });

  test('more rain, or losing a rain value, never raises a score', () => {
    fc.assert(
      fc.property(
        anyPatterns,
        fc.integer({ min: -40, max: 17 }),
        fc.option(more),
        (patterns, when, by) => {
          const hours = modelHours(patterns);
          const precipMm = hours.precipMm.map((mm, index) =>
            index === 72 + when ? by && plus(mm, by) : mm,
          );
          return (
            rank(summitDay(SUMMIT, { ...hours, precipMm }, DATE)) <=
            rank(summitDay(SUMMIT, hours, DATE))
          );
        },
      ),
      SEEDED,
    );
  });

  test('an 80 km/h gust in the window caps every scored day', () => {
    fc.assert(
      fc.property(
        anyDay,
        windowHour,
        (day, when) => rank(changed(day, when, () => ({ gustKmh: 80 }))) <= 30,
      ),
      SEEDED,
    );
  });

  // A worker thread cannot change its zone.
  test.runIf(isMainThread).each(['America/Toronto', 'Pacific/Auckland', 'Asia/Kathmandu'])(
    'a phone set to %s gives the same day',
    (zone) => {
      vi.stubEnv('TZ', 'UTC');
      const cases = ['2027-03-14', '2027-03-28', '2027-07-01', '2027-10-31'].flatMap((date) =>
        fc
          .sample(anyPatterns, { ...SEEDED, numRuns: 20 })
          .map((patterns) => ({ date, hours: modelHours(patterns, date) })),
      );
      const scoreAll = () =>
        cases.map(({ date, hours }) => scoreDay(summitDay(SUMMIT, hours, date)));
      const inUtc = scoreAll();
      vi.stubEnv('TZ', zone);
      expect(new Date(0).getTimezoneOffset()).not.toBe(0);
      expect(scoreAll()).toEqual(inUtc);
    },
  );
});
