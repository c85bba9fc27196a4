import * as fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { FAMILY_OF } from '../rules/hazards';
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
} from '../testing/days';
import { hazardCards } from './hazard-cards';
import { hazardLabel } from './hazard-words';

const SNOW_LYING = { snowDepthM: 0.3, tempC: -1 };
const SHOWERS = { precipMm: 2, capeJPerKg: 600 };
const COLD_RAIN = { precipMm: 0.5, tempC: 3, wind: 30 };
const FREEZING_RAIN = { weatherCode: 66, precipMm: 0.3, tempC: 0 };

const cardsOf = (...patterns: Pattern[]) => hazardCards(dayOf(...patterns), 'mph');

test.each<[string, string, RegExp, Pattern[]]>([
  ['Storm force all day: gusts to 75 mph', 'Storm force', /Stay off/, [{ gust: 120 }]],
  ['Gale all day: gusts to 56 mph', 'Gale', /knock you over/, [{ gust: 90 }]],
  [
    'Thunder likely from 13:00 to 16:00',
    'Thunder',
    /Lightning/,
    [during(14, 15, { weatherCode: 95 })],
  ],
  ['Thunder possible from 13:00 to 15:00', 'Thunder', /Lightning/, [during(14, 15, SHOWERS)]],
  ['Whiteout likely all day', 'Whiteout', /compass/, [SNOW_LYING, IN_CLOUD]],
  ['Whiteout possible all day', 'Whiteout', /compass/, [SNOW_LYING, MAYBE_IN_CLOUD]],
  ['Whiteout likely all day', 'Whiteout', /compass/, [SNOW_LYING, { visibilityM: 500 }]],
  [
    'Whiteout likely by 10:00',
    'Whiteout',
    /compass/,
    [SNOW_LYING, during(10, 11, IN_CLOUD), at(12, { visibilityM: null })],
  ],
  ['Freezing rain from 10:00 to 12:00', 'Freezing rain', /clear ice/, [at(11, FREEZING_RAIN)]],
  [
    'Heavy snow all day: about 18 cm',
    'Heavy snow',
    /avalanche/,
    [during(9, 17, { precipMm: 2, tempC: -2 })],
  ],
  [
    'Heavy rain/snow from 11:00 to 13:00: 10 mm',
    'Heavy rain/snow',
    /winter kit/,
    [during(12, 13, { precipMm: 5 }), at(13, { tempC: 0 })],
  ],
  [
    'Heavy rain from 11:00 to 12:00: 4.1 mm',
    'Heavy rain',
    /Streams/,
    [at(12, { precipMm: 4.1 }), at(16, { precipMm: 2 })],
  ],
  [
    'Gale by 19:00: gusts to 53 mph',
    'Gale by 19:00',
    /off high ground/,
    [during(19, 23, { gust: 85 })],
  ],
  [
    'Gale until 08:00: gusts to 53 mph',
    'Gale to 08:00',
    /off high ground/,
    [during(0, 7, { gust: 85 })],
  ],
  [
    'Gale at 07:00 and again by 20:00: gusts to 53 mph',
    'Gale by 20:00',
    /off high ground/,
    [atEach([7, 20], { gust: 85 })],
  ],
  [
    'Thunder likely until 08:00',
    'Thunder early',
    /off summits/,
    [during(0, 7, { weatherCode: 95 })],
  ],
  ['Thunder possible from 18:00', 'Thunder by 18:00', /off summits/, [at(19, SHOWERS)]],
  ['Freezing rain until 08:00', 'Freezing rain early', /ice/, [at(7, FREEZING_RAIN)]],
  [
    'Heavy snow from 18:00: about 18 cm',
    'Heavy snow later',
    /roads/,
    [during(19, 23, { precipMm: 6, tempC: -2 })],
  ],
  ['Strong wind around 12:00: gusts to 49 mph', 'Strong wind', /ridges/, [at(12, { gust: 79.9 })]],
  ['Strong wind all day: a steady 30 mph', 'Strong wind', /ridges/, [{ wind: 48 }]],
  ['Severe chill all day: feels like −20 °C', 'Severe chill', /skin/, [{ wind: 30, tempC: -10 }]],
  ['Cold and wet until 11:00', 'Cold and wet', /hypothermia/, [during(9, 11, COLD_RAIN)]],
  [
    'Drifting snow all day',
    'Drifting snow',
    /cornices/,
    [{ wind: 35, tempC: -1 }, at(0, { precipMm: 6 })],
  ],
  [
    'Rivers in spate: 45 mm of rain in 48 h',
    'Rivers in spate',
    /bridges/,
    [at(0, { precipMm: 45 })],
  ],
  ['Heat after midday: up to 27 °C', 'Heat', /water/, [during(13, 17, { tempC: 27 })]],
  [
    'Snow and ice: about 30 cm of snow lying',
    'Snow and ice',
    /ice axe and crampons.*avalanche/,
    [SNOW_LYING],
  ],
  [
    'Snow and ice: about 85 cm of fresh snow',
    'Snow and ice',
    /crampons/,
    [at(0, { precipMm: 85, tempC: -3 }), { snowDepthM: 0.19 }],
  ],
  [
    'Snow and ice: about 30 cm of snow lying, 12 cm of it fresh',
    'Snow and ice',
    /crampons/,
    [SNOW_LYING, at(0, { precipMm: 12 })],
  ],
  ['Icy ground', 'Icy ground', /spikes/, [{ tempC: -1 }]],
])('%s', (line, badge, advice, patterns) => {
  expect(hazardLabel(dayOf(...patterns).hazards[0])).toBe(badge);
  expect(cardsOf(...patterns)[0]).toMatchObject({
    lines: [line],
    advice: expect.stringMatching(advice),
  });
});

test('a thaw claims nothing about avalanches', () => {
  const thaw = cardsOf({ snowDepthM: 0.3 }, at(0, { precipMm: 6 })).at(-1);
  expect(thaw).toMatchObject({ level: 'underfoot', lines: ['Thaw: 6 mm of rain in 48 h'] });
  expect(thaw.advice).not.toMatch(/avalanche/);
});

describe('one wind makes one card, with the worst first and each figure for its own hours', () => {
  test.each<[string, string[], Pattern[]]>([
    [
      'serious',
      [
        'Storm force by 19:00: gusts to 75 mph',
        'Gale from 14:00: gusts to 56 mph',
        'Strong wind from 11:00',
      ],
      [during(11, 23, { gust: 70 }), during(14, 23, { gust: 90 }), during(19, 23, { gust: 120 })],
    ],
    [
      'serious',
      ['Storm force around 12:00: gusts to 70 mph', 'Gale all day'],
      [{ gust: 90 }, at(12, { gust: 113 })],
    ],
    [
      'serious',
      ['Gale all day: gusts to 53 mph, and to 65 mph by 20:00'],
      [{ gust: 85 }, during(20, 23, { gust: 105 })],
    ],
    [
      'caution',
      ['Gale by 19:00: gusts to 56 mph', 'Strong wind from 15:00: gusts to 43 mph'],
      [during(15, 23, { gust: 70 }), during(19, 23, { gust: 90 })],
    ],
  ])('%s: %j', (level, lines, patterns) => {
    expect(cardsOf(...patterns)).toMatchObject([{ level, lines }]);
  });
});

test.each<[string, number, Pattern[]]>([
  ['a morning gale', 12, [during(9, 11, { gust: 90 })]],
  ['a gale that runs on into the evening', 20, [during(14, 19, { gust: 90 })]],
  ['a gale to the end of the chart', Infinity, [during(14, 23, { gust: 90 })]],
  ['a gale that returns', 21, [atEach([10, 20], { gust: 90 })]],
  ['thunder, an hour after its last rain', 16, [during(14, 15, SHOWERS)]],
  ['thunder before a gap', Infinity, [at(11, SHOWERS), at(14, { weatherCode: null })]],
  ['a whiteout at the last scored hour', Infinity, [SNOW_LYING, during(16, 17, IN_CLOUD)]],
  ['freezing rain, whose ice stays', Infinity, [at(10, FREEZING_RAIN)]],
  ['snow on the ground', Infinity, [SNOW_LYING]],
])('%s is over by hour %d', (_, hour, patterns) => {
  expect(cardsOf(...patterns)[0].overByHour).toBe(hour);
});

test('for any weather, each kind of hazard has one whole card, and a badge that fits', () => {
  fc.assert(
    fc.property(anyPatterns, (patterns) => {
      const day = dayOf(...patterns);
      const cards = hazardCards(day, 'kmh');
      const families = new Set(day.hazards.map(({ kind }) => FAMILY_OF[kind]));
      expect(cards.map(({ family }) => family)).toEqual([...families]);
      const labels = day.hazards.map(hazardLabel);
      for (const label of labels) expect(label.length).toBeLessThanOrEqual(21);
      expect([...labels, ...cards.flatMap(({ lines }) => lines)].join()).not.toMatch(
        /undefined|null|NaN|Infinity|mph/,
      );
    }),
    SEEDED,
  );
});
