import * as fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import {
  anyPatterns,
  at,
  atEach,
  DATE,
  dayOf,
  during,
  IN_CLOUD,
  modelHours,
  type Pattern,
  SEEDED,
  summitOf,
} from '../testing/days';
import { scoreDay } from './day-score';
import { HAZARD_LEVELS, LEVEL_OF, worstLevel } from './hazard-levels';
import { HAZARD_KINDS, isOutsideWindow } from './hazards';
import { summitDay } from './summit';

const kinds = (...patterns: Pattern[]) => dayOf(...patterns).hazards.map(({ kind }) => kind);

const SNOW_LYING = { snowDepthM: 0.06 };
const SNOWING = { precipMm: 0.5, tempC: 0.5 };
const FRESH_SNOW = { precipMm: 5, tempC: 0 };
const DRIFTING_WIND = { wind: 32, tempC: 0 };
const COLD_RAIN = { precipMm: 0.2, tempC: 5, wind: 25 };

describe('both sides of each limit', () => {
  test.each<[string, Pattern[], string[]]>([
    ['dry and clear, wind 25, gust 40', [{ wind: 25, gust: 40 }], []],
    ['gust 63.9', [{ gust: 63.9 }], []],
    ['gust 64', [at(12, { gust: 64 })], ['strongWind']],
    ['gust 64 at 18:00', [at(18, { gust: 64 })], []],
    ['gust 79.9', [at(12, { gust: 79.9 })], ['strongWind']],
    ['gust 80', [at(9, { gust: 80 })], ['gale']],
    ['gust 112.9', [at(17, { gust: 112.9 })], ['gale']],
    ['gust 113', [at(17, { gust: 113 })], ['stormForceGale']],
    [
      'a storm only after the window',
      [at(12, { gust: 80 }), at(18, { gust: 120 })],
      ['gale', 'galeOutsideWindow'],
    ],
    [
      'a gale in a longer strong wind',
      [during(12, 13, { gust: 70 }), at(13, { gust: 80 })],
      ['gale', 'strongWind'],
    ],
    ['a gale that runs through the day', [{ gust: 80 }], ['gale']],
    [
      'a gale that returns at night',
      [during(6, 9, { gust: 80 }), at(20, { gust: 80 })],
      ['gale', 'galeOutsideWindow'],
    ],
    [
      'a gale at dawn and from 17:00',
      [at(7, { gust: 80 }), during(17, 21, { gust: 80 })],
      ['gale', 'galeOutsideWindow'],
    ],
    [
      'a gale that grows a little after 17:00',
      [at(17, { gust: 80 }), at(18, { gust: 94.9 })],
      ['gale'],
    ],
    [
      'a gale that grows much after 17:00',
      [at(17, { gust: 80 }), at(18, { gust: 95 })],
      ['gale', 'galeOutsideWindow'],
    ],
    [
      'a storm that eases to a gale by 09:00',
      [at(8, { gust: 150 }), at(9, { gust: 80 })],
      ['gale', 'galeOutsideWindow'],
    ],
    [
      'an evening storm with its gusts missing',
      [at(18, { wind: 113, gust: null })],
      ['galeOutsideWindow'],
    ],
    ['a gale with its mean wind missing', [at(12, { wind: null, gust: 80 })], ['gale']],
    [
      'less than a gale with its mean wind missing',
      [at(12, { wind: null, gust: 79.9 })],
      ['strongWind'],
    ],
    ['wind 47.9', [{ wind: 47.9 }], []],
    ['wind 48', [at(12, { wind: 48 })], ['strongWind']],
    ['gale at 05:00 and 22:00', [atEach([5, 22], { gust: 90, weatherCode: 95 })], []],
    ['gale at 06:00', [at(6, { gust: 80 })], ['galeOutsideWindow']],
    ['gale at 08:00', [at(8, { gust: 80 })], ['galeOutsideWindow']],
    ['gale at 21:00', [at(21, { gust: 80 })], ['galeOutsideWindow']],
    ['code 94', [{ weatherCode: 94 }], []],
    ['code 95', [at(15, { weatherCode: 95 })], ['thunder']],
    ['code 99', [at(15, { weatherCode: 99 })], ['thunder']],
    ['code 100', [{ weatherCode: 100 }], []],
    ['thunder at 18:00', [at(18, { weatherCode: 96 })], ['thunderOutsideWindow']],
    ['cloud without snow', [IN_CLOUD, { snowDepthM: 0.05 }], []],
    ['an hour of cloud on snow', [SNOW_LYING, at(12, IN_CLOUD)], ['snowAndIce']],
    ['two hours of it, apart', [SNOW_LYING, atEach([9, 17], IN_CLOUD)], ['whiteout', 'snowAndIce']],
    [
      'cloud on snow, visibility unknown',
      [SNOW_LYING, IN_CLOUD, { visibilityM: null }],
      ['whiteout', 'snowAndIce'],
    ],
    ['1 km over snow', [SNOW_LYING, { visibilityM: 1000 }], ['snowAndIce']],
    ['999 m over snow', [SNOW_LYING, { visibilityM: 999 }], ['whiteout', 'snowAndIce']],
    ['snow falling in cloud', [IN_CLOUD, during(12, 13, SNOWING)], ['whiteout']],
    ['lighter snow in cloud', [IN_CLOUD, during(12, 13, { ...SNOWING, precipMm: 0.4 })], []],
    ['rain in cloud', [IN_CLOUD, during(12, 13, { ...SNOWING, tempC: 0.6 })], []],
    ['feels like −17.9', [{ wind: 0, tempC: -17.9 }], ['icyGround']],
    ['feels like −18', [{ wind: 0, tempC: -18 }], ['severeChill', 'icyGround']],
    ['−9 °C in 30 km/h', [{ wind: 30, tempC: -9 }], ['severeChill', 'icyGround']],
    ['4 mm in an hour', [during(12, 13, { precipMm: 4 })], []],
    ['4.1 mm in an hour', [at(12, { precipMm: 4.1 })], ['heavyRain']],
    ['9.9 mm in the window', [during(9, 17, { precipMm: 1.1 })], []],
    [
      '10 mm in the window',
      [during(9, 17, { precipMm: 1.1 }), at(17, { precipMm: 1.2 })],
      ['heavyRain'],
    ],
    ['5 mm at 0.5 °C', [at(12, { precipMm: 5, tempC: 0.5 })], ['heavySnow']],
    ['5 mm at 0.6 °C', [at(12, { precipMm: 5, tempC: 0.6 })], ['heavyRain']],
    ['5 mm of each', [during(12, 13, { precipMm: 5 }), at(13, { tempC: 0 })], ['heavyRainOrSnow']],
    ['three hours of cold rain', [atEach([9, 12, 17], COLD_RAIN)], ['coldAndWet']],
    ['two hours of it', [during(16, 19, COLD_RAIN)], []],
    ['less rain', [during(9, 17, { ...COLD_RAIN, precipMm: 0.1 })], []],
    ['warmer rain', [during(9, 17, { ...COLD_RAIN, tempC: 5.1 })], []],
    ['snow, not rain', [during(9, 17, { ...COLD_RAIN, tempC: 0.5 })], []],
    ['less wind', [during(9, 17, { ...COLD_RAIN, wind: 24.9 })], []],
    ['a frost', [at(9, { tempC: -0.1 })], ['icyGround']],
    ['a low freezing level', [{ freezingLevelM: 990 }], ['icyGround']],
    ['a frost after a flurry', [{ tempC: -1 }, at(0, { precipMm: 0.9 })], ['icyGround']],
    ['a frost after a covering', [{ tempC: -1 }, at(0, { precipMm: 1 })], ['snowAndIce']],
    ['snow lying for an hour', [at(12, SNOW_LYING)], ['snowAndIce']],
    ['9.9 mm of snow, then a thaw', [at(0, { precipMm: 9.9, tempC: 0 })], []],
    ['10 mm of snow, then a thaw', [during(-24, 0, { precipMm: 0.4, tempC: 0 })], ['snowAndIce']],
    ['39.9 mm of rain', [at(0, { precipMm: 39.9 })], []],
    ['40 mm of rain, a little at a time', [during(-24, 0, { precipMm: 1.6 })], ['riversInSpate']],
    ['40 mm of rain, 48 hours before 17:00', [at(-31, { precipMm: 40 })], []],
    ['40 mm of snow', [at(0, { precipMm: 40, tempC: 0 })], ['snowAndIce']],
    ...[56, 57, 66, 67].map((weatherCode) => [
      `code ${weatherCode}`,
      [at(9, { weatherCode })],
      ['freezingRain'],
    ]),
    ...[55, 58, 65, 68].map((weatherCode) => [`code ${weatherCode}`, [{ weatherCode }], []]),
    ['freezing rain at 08:00', [at(8, { weatherCode: 66 })], ['freezingRainOutsideWindow']],
    ['freezing rain all day', [{ weatherCode: 66 }], ['freezingRain']],
    ['an evening hour of snow in cloud', [IN_CLOUD, at(19, SNOWING)], []],
    [
      'snow in cloud at 17:00 and 18:00',
      [IN_CLOUD, during(17, 18, SNOWING)],
      ['whiteoutOutsideWindow'],
    ],
    ['4 mm at 21:00', [at(21, { precipMm: 4 })], []],
    ['4.1 mm at 21:00', [at(21, { precipMm: 4.1 })], ['heavyRainOutsideWindow']],
    ['5 mm at 05:00 and 22:00', [atEach([5, 22], { precipMm: 5 })], []],
    [
      '5 mm at 07:00, of unknown kind',
      [at(7, { precipMm: 5, tempC: null })],
      ['heavyRainOrSnowOutsideWindow'],
    ],
    ['a downpour across 17:00', [during(17, 18, { precipMm: 5 })], ['heavyRain']],
    [
      '10 mm from 13:00 to 21:00',
      [during(19, 21, { precipMm: 3 }), at(13, { precipMm: 1 })],
      ['heavyRainOutsideWindow'],
    ],
    ['10 mm from 12:00 to 21:00', [during(19, 21, { precipMm: 3 }), at(12, { precipMm: 1 })], []],
    [
      '10 mm from 06:00 to 14:00',
      [during(6, 8, { precipMm: 3 }), at(14, { precipMm: 1 })],
      ['heavyRainOutsideWindow'],
    ],
    ['10 mm from 06:00 to 15:00', [during(6, 8, { precipMm: 3 }), at(15, { precipMm: 1 })], []],
    [
      'showers either side of a downpour',
      [at(14, { precipMm: 10 }), atEach([7, 20], { precipMm: 1 })],
      ['heavyRain'],
    ],
    [
      '10 mm more after a downpour',
      [at(12, { precipMm: 5 }), during(18, 21, { precipMm: 2.5 })],
      ['heavyRain', 'heavyRainOutsideWindow'],
    ],
    [
      '32 km/h at 0 °C on 5 mm of snow',
      [at(0, FRESH_SNOW), at(17, DRIFTING_WIND)],
      ['driftingSnow'],
    ],
    ['31.9 km/h on it', [at(0, FRESH_SNOW), at(12, { ...DRIFTING_WIND, wind: 31.9 })], []],
    ['0.1 °C on it', [at(0, FRESH_SNOW), at(12, { ...DRIFTING_WIND, tempC: 0.1 })], []],
    ['4.9 mm of it', [at(0, { ...FRESH_SNOW, precipMm: 4.9 }), at(12, DRIFTING_WIND)], []],
    ['that wind at 18:00', [at(0, FRESH_SNOW), at(18, DRIFTING_WIND)], []],
    [
      '5 mm of rain on snow at 1.1 °C',
      [SNOW_LYING, { tempC: 1.1 }, at(0, { precipMm: 5 })],
      ['snowAndIce', 'thaw'],
    ],
    ['that at 1 °C', [SNOW_LYING, { tempC: 1 }, at(0, { precipMm: 5 })], ['snowAndIce']],
    ['4.9 mm of it', [SNOW_LYING, at(0, { precipMm: 4.9 })], ['snowAndIce']],
    ['5 mm of rain on 5 cm', [{ snowDepthM: 0.05 }, at(0, { precipMm: 5 })], []],
    ['24.9 °C', [{ tempC: 24.9 }], []],
    ['25 °C', [at(14, { tempC: 25 })], ['heat']],
  ])('%s', (_, patterns, expected) => expect(kinds(...patterns)).toEqual(expected));

  test.each([
    [39.9, []],
    [40, [{ kind: 'strongWind', hours: [12] }]],
  ])('wind %d on a technical hill', (wind, hazards) => {
    expect(scoreDay({ ...summitOf(at(12, { wind })), technical: true }).hazards).toEqual(hazards);
  });
});

test('hazards come from the known hours of a day with no score', () => {
  expect(kinds(at(9, { wind: null }), at(15, { gust: 90 }))).toEqual(['gale']);
  expect(kinds({ gust: null, wind: 50 })).toEqual(['strongWind']);
  expect(kinds({ wind: null, tempC: -20 })).toEqual(['severeChill', 'icyGround']);
  expect(kinds({ tempC: null }, at(12, { precipMm: 5 }))).toEqual(['heavyRainOrSnow']);
  expect(
    kinds({ tempC: null, wind: null, precipMm: null, visibilityM: null, weatherCode: null }),
  ).toEqual([]);
});

test('a heavy fall is timed by its heavy hours', () => {
  const drizzle = during(9, 17, { precipMm: 0.4 });
  expect(
    dayOf(drizzle, at(12, { precipMm: 4.1 }), at(13, { precipMm: 1 })).hazards[0].hours,
  ).toEqual([12]);
  expect(
    dayOf(drizzle, at(12, { precipMm: 9 }), at(13, { precipMm: 0.5 })).hazards[0].hours,
  ).toEqual([12, 13]);
});

describe('thunder', () => {
  const chance = (...patterns: Pattern[]) => dayOf(...patterns).hours[8].thunder;
  const wet = at(14, { precipMm: 1.1 });

  test.each<[string, Pattern[], string | null]>([
    ['351 J/kg and 1.1 mm', [wet, at(14, { capeJPerKg: 351 })], 'possible'],
    ['351 J/kg at the stamp before', [wet, at(13, { capeJPerKg: 351 })], 'possible'],
    [
      '351 J/kg two stamps before, and one after',
      [wet, atEach([12, 15], { capeJPerKg: 351 })],
      'none',
    ],
    ['350 J/kg', [wet, { capeJPerKg: 350 }], 'none'],
    ['1 mm', [{ precipMm: 1, capeJPerKg: 2000 }], 'none'],
    ['a thunder code in dry, stable air', [{ weatherCode: 95 }], 'likely'],
    ['a thunder code with no CAPE', [wet, { weatherCode: 96, capeJPerKg: null }], 'likely'],
    [
      'no code, in wet and unstable air',
      [wet, at(14, { weatherCode: null, capeJPerKg: 400 })],
      'possible',
    ],
    ['no code, in dry air', [{ weatherCode: null }], null],
    ['no CAPE in a dry hour', [{ capeJPerKg: null, precipMm: 1 }], 'none'],
    ['no CAPE in a wet hour', [wet, at(14, { capeJPerKg: null })], null],
    ['no CAPE at its start', [wet, at(13, { capeJPerKg: null })], null],
    [
      'enough CAPE at one end',
      [wet, { capeJPerKg: null }, at(13, { capeJPerKg: 400 })],
      'possible',
    ],
    ['no rainfall in unstable air', [{ precipMm: null, capeJPerKg: 400 }], null],
    ['no rainfall in stable air', [{ precipMm: null }], 'none'],
  ])('%s', (_, patterns, expected) => {
    expect(chance(...patterns)).toBe(expected);
    expect(kinds(...patterns).includes('thunder')).toBe(['possible', 'likely'].includes(expected));
    expect(dayOf(...patterns).gaps.includes('thunder')).toBe(expected === null);
  });

  test('on a July day of 95 is serious', () => {
    const day = dayOf({ capeJPerKg: 600 }, during(15, 16, { precipMm: 3 }));
    expect(day.score).toBeGreaterThanOrEqual(95);
    expect(day.hazards).toEqual([{ kind: 'thunder', hours: [15, 16] }]);
    expect(LEVEL_OF.thunder).toBe('serious');
  });
});

describe('a gap in a gale is no lull', () => {
  const WINDOW_HOURS = [9, 10, 11, 12, 13, 14, 15, 16, 17];

  test.each<[string, Pattern[], string]>([
    ['a steady 100 km/h with no gusts', [{ wind: 100, gust: null }], 'stormForceGale'],
    ['a steady 70 km/h with no gusts', [{ wind: 70, gust: null }], 'gale'],
    ['upper winds of 100 with no 10 m wind', [{ wind: 100, wind10mKmh: null }], 'stormForceGale'],
    ['no wind at all by day', [{ gust: 90 }, during(9, 17, { wind: null, gust: null })], 'gale'],
    ['no gusts by day, in a light wind', [{ gust: 90 }, during(9, 17, { gust: null })], 'gale'],
  ])('%s', (_, patterns, kind) => {
    expect(dayOf(...patterns)).toMatchObject({
      score: null,
      hazards: [{ kind, hours: WINDOW_HOURS }],
    });
  });

  test('on a low hill either', () => {
    const hours = modelHours([{ wind: 100, wind10mKmh: null }]);
    const { hazards } = scoreDay(summitDay({ heightM: 200, technical: false }, hours, DATE));
    expect(hazards).toEqual([{ kind: 'gale', hours: WINDOW_HOURS }]);
  });

  test('it takes the lesser of the gusts beside it, and needs a gale on both sides', () => {
    const gap = during(12, 13, { gust: null });
    const gusts = (...patterns: Pattern[]) =>
      dayOf(gap, ...patterns)
        .hours.slice(6, 8)
        .map(({ gustKmh }) => gustKmh);
    expect(gusts(at(11, { gust: 120 }), at(14, { gust: 80 }))).toEqual([80, 80]);
    expect(gusts(at(11, { gust: 90 }), at(14, { gust: 79 }))).toEqual([null, null]);
    expect(gusts(at(10, { gust: 90 }), at(14, { gust: 90 }))).toEqual([null, null]);
    expect(gusts(at(11, { gust: 90 }), during(14, 21, { gust: null }))).toEqual([null, null]);
    expect(gusts(at(14, { gust: 90 }), during(6, 11, { gust: null }))).toEqual([null, null]);
    expect(gusts(atEach([11, 14], { gust: 85 }), at(12, { wind: 100 }))).toEqual([130, 85]);
  });
});

test.each<[string, Pattern[], Record<string, number[]>]>([
  [
    'evening snow in cloud',
    [during(18, 23, { ...IN_CLOUD, precipMm: 6, tempC: 0 })],
    { whiteoutOutsideWindow: [18, 19, 20, 21], heavySnowOutsideWindow: [18, 19, 20, 21] },
  ],
  [
    'a rising gale',
    [during(12, 21, { gust: 70 }), during(16, 21, { gust: 85 }), during(20, 21, { gust: 120 })],
    { gale: [16, 17], galeOutsideWindow: [20, 21], strongWind: [12, 13, 14, 15, 16, 17] },
  ],
  [
    'thunder at dawn, at noon and into the evening',
    [atEach([6, 12, 17, 18], { weatherCode: 95 })],
    { thunder: [12, 17], thunderOutsideWindow: [6] },
  ],
  [
    'thunder through 09:00, and again at night',
    [atEach([8, 9, 21], { weatherCode: 95 })],
    { thunder: [9], thunderOutsideWindow: [21] },
  ],
  [
    'a downpour at dawn, and a long fall by day',
    [at(6, { precipMm: 5 }), during(11, 15, { precipMm: 2 })],
    { heavyRain: [11, 12, 13, 14, 15], heavyRainOutsideWindow: [6] },
  ],
  [
    'snow that starts at 13:00, and drifts once there are 5 mm',
    [{ wind: 32, tempC: 0 }, during(13, 17, { precipMm: 1.7 })],
    { driftingSnow: [15, 16, 17] },
  ],
  [
    'snow that fell overnight',
    [during(9, 10, { wind: 32, tempC: 0 }), at(0, FRESH_SNOW)],
    { driftingSnow: [9, 10] },
  ],
])('the hours of %s', (_, patterns, expected) => {
  expect(dayOf(...patterns).hazards).toEqual(
    Object.entries(expected).map(([kind, hours]) => ({ kind, hours })),
  );
});

test.each<[string, Pattern[], string[]]>([
  ['two hours of 0.2 mm', [atEach([9, 17], { precipMm: 0.2 })], ['wetRock']],
  ['all-day rain on a Great day', [during(9, 17, { precipMm: 0.8 })], ['wetRock']],
  ['one scored hour', [during(17, 21, { precipMm: 0.2 })], []],
  ['0.1 mm', [{ precipMm: 0.1 }], []],
  ['snow', [during(9, 10, { precipMm: 0.2, tempC: 0.5 })], []],
])('wet rock on a technical hill: %s', (_, patterns, expected) => {
  const { hazards } = scoreDay({ ...summitOf(...patterns), technical: true });
  expect(hazards.map(({ kind }) => kind)).toEqual(expected);
  expect(kinds(...patterns)).toEqual([]);
});

test('freezing rain is never counted as snow', () => {
  const day = dayOf(IN_CLOUD, during(12, 13, { precipMm: 6, tempC: -1, weatherCode: 67 }));
  expect(day.hazards.map(({ kind }) => kind)).toEqual(['freezingRain', 'heavyRain', 'icyGround']);
  expect(day.readings).toMatchObject({ rain48hMm: 12, snow48hMm: 0 });
  expect(day.hours[6].fallsAs).toBe('freezingRain');
});

test('the levels are serious in the scored hours, then caution, then the ground', () => {
  const atLevel = (level) => HAZARD_KINDS.filter((kind) => LEVEL_OF[kind] === level);
  expect(HAZARD_KINDS).toEqual(HAZARD_LEVELS.flatMap(atLevel));
  // prettier-ignore
  expect(atLevel('serious')).toEqual([
    'stormForceGale', 'gale', 'thunder', 'whiteout', 'freezingRain', 'heavySnow', 'heavyRainOrSnow', 'heavyRain',
  ]);
  expect(atLevel('underfoot')).toEqual(['snowAndIce', 'icyGround', 'thaw']);
  expect(worstLevel([null, 'underfoot', 'caution'])).toBe('caution');
  expect(worstLevel([null])).toBeNull();
});

test('for any weather, hazards are worst first, and each keeps to one side of the window', () => {
  fc.assert(
    fc.property(anyPatterns, (patterns) => {
      const { hazards } = dayOf(...patterns);
      const found = hazards.map(({ kind }) => kind);
      expect(found).toEqual(HAZARD_KINDS.filter((kind) => found.includes(kind)));
      for (const { kind, hours } of hazards) {
        expect(hours.filter((hour) => hour < 9 || hour > 17)).toEqual(
          isOutsideWindow(kind) ? hours : [],
        );
      }
    }),
    SEEDED,
  );
});
