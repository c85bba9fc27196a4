import * as fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import {
  anyPatterns,
  at,
  atEach,
  dayOf,
  during,
  IN_CLOUD,
  MAYBE_IN_CLOUD,
  type Pattern,
  SEEDED,
  summitOf,
} from '../testing/days';
import { describeHazard, hazardLabel } from '../words/hazard-words';
import { scoreDay } from './day-score';
import { HAZARD_KINDS } from './hazards';

const kinds = (...patterns: Pattern[]) => dayOf(...patterns).hazards.map(({ kind }) => kind);

const SNOW_LYING = { snowDepthM: 0.06 };
const SNOWING = { precipMm: 0.5, tempC: 0.5 };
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
    ['less than a gale with its mean wind missing', [at(12, { wind: null, gust: 79.9 })], []],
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

test.each<[Pattern[], string, string, RegExp]>([
  [
    [during(12, 17, { gust: 90 }), at(14, { gust: 129 })],
    'Storm force',
    'Gale from midday: storm-force gusts to 80 mph',
    /Stay off/,
  ],
  [[{ gust: 90 }], 'Gale', 'Gale all day: gusts to 56 mph', /knock you over/],
  [[during(15, 17, { weatherCode: 95 })], 'Thunder', 'Thunder from 15:00', /Lightning/],
  [[SNOW_LYING, IN_CLOUD], 'Whiteout', 'Whiteout likely all day', /compass/],
  [[SNOW_LYING, MAYBE_IN_CLOUD], 'Whiteout', 'Whiteout possible all day', /compass/],
  [[SNOW_LYING, { visibilityM: 500 }], 'Whiteout', 'Whiteout likely all day', /compass/],
  [
    [SNOW_LYING, during(10, 11, IN_CLOUD), at(12, { visibilityM: null })],
    'Whiteout',
    'Whiteout likely by 10:00',
    /compass/,
  ],
  [
    [at(7, { gust: 130 }), at(12, { gust: 80 }), at(13, { gust: 90 })],
    'Gale',
    'Gale from 12:00 to 14:00: gusts to 56 mph',
    /knock/,
  ],
  [
    [at(0, { precipMm: 12, tempC: 0 }), { snowDepthM: 0.02 }],
    'Snow and ice',
    'Snow and ice: about 12 cm of fresh snow',
    /crampons/,
  ],
  [[at(12, { gust: 64 })], 'Strong wind', 'Strong wind around 12:00: gusts to 40 mph', /ridges/],
  [[{ wind: 48 }], 'Strong wind', 'Strong wind all day: a steady 30 mph', /ridges/],
  [[{ wind: 30, tempC: -10 }], 'Severe chill', 'Severe chill all day: feels like −20 °C', /skin/],
  [
    [during(9, 17, { precipMm: 2, tempC: -2 })],
    'Heavy snow',
    'Heavy snow all day: about 18 cm in all',
    /avalanche/,
  ],
  [
    [during(12, 13, { precipMm: 5 }), at(13, { tempC: 0 })],
    'Heavy rain/snow',
    'Heavy rain/snow from 12:00 to 14:00: 10 mm in all',
    /winter kit/,
  ],
  [[at(12, { precipMm: 4.1 })], 'Heavy rain', 'Heavy rain around 12:00: 4.1 mm in all', /Streams/],
  [
    [during(19, 23, { gust: 85 })],
    'Gale by 19:00',
    'Gale by 19:00: gusts to 53 mph',
    /off high ground/,
  ],
  [
    [atEach([7, 20], { gust: 85 })],
    'Gale by 20:00',
    'Gale at 07:00 and again by 20:00: gusts to 53 mph',
    /off high ground/,
  ],
  [[during(0, 7, { weatherCode: 95 })], 'Thunder to 08:00', 'Thunder until 08:00', /off summits/],
  [[during(9, 11, COLD_RAIN)], 'Cold and wet', 'Cold and wet in the morning', /hypothermia/],
  [
    [{ snowDepthM: 0.3 }],
    'Snow and ice',
    'Snow and ice: about 30 cm lying',
    /ice axe and crampons.*avalanche/,
  ],
  [
    [at(0, { precipMm: 12, tempC: 0 })],
    'Snow and ice',
    'Snow and ice: about 12 cm of fresh snow',
    /crampons/,
  ],
  [
    [at(0, { precipMm: 40, tempC: -3 }), { snowDepthM: 0.06 }],
    'Snow and ice',
    'Snow and ice: about 40 cm of fresh snow',
    /avalanche/,
  ],
  [
    [at(0, { precipMm: 12, tempC: -3 }), { snowDepthM: 0.5 }],
    'Snow and ice',
    'Snow and ice: about 50 cm lying, 12 cm of it fresh',
    /avalanche/,
  ],
  [[{ tempC: -1 }], 'Icy ground', 'Icy ground', /spikes/],
  [
    [at(0, { precipMm: 45 })],
    'Rivers in spate',
    'Rivers in spate: 45 mm of rain in 48 h',
    /bridges/,
  ],
  [[during(13, 17, { tempC: 27 })], 'Heat', 'Heat after midday: up to 27 °C', /water/],
])('hazard words %#', (patterns, label, title, advice) => {
  const day = dayOf(...patterns);
  expect(hazardLabel(day.hazards[0])).toBe(label);
  expect(describeHazard(day.hazards[0], day, 'mph')).toEqual({
    title,
    advice: expect.stringMatching(advice),
  });
});

test('for any weather, hazards are in order, and their words are whole and fit a badge', () => {
  fc.assert(
    fc.property(anyPatterns, (patterns) => {
      const day = dayOf(...patterns);
      const found = day.hazards.map(({ kind }) => kind);
      expect(found).toEqual(HAZARD_KINDS.filter((kind) => found.includes(kind)));
      for (const hazard of day.hazards) {
        expect(hazardLabel(hazard).length).toBeLessThanOrEqual(16);
        expect(describeHazard(hazard, day, 'kmh').title).not.toMatch(
          /undefined|null|NaN|Infinity|mph/,
        );
      }
    }),
    SEEDED,
  );
});
