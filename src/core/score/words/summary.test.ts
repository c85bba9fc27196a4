import * as fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { scoreDay } from '../rules/day-score';
import { LEVEL_OF } from '../rules/hazard-levels';
import { summitDay, windowOf } from '../rules/summit';
import {
  anyPatterns,
  at,
  atEach,
  DATE,
  dayOf,
  during,
  IN_CLOUD,
  MAYBE_IN_CLOUD,
  modelHours,
  OVERCAST,
  type Pattern,
  SEEDED,
  summitOf,
} from '../testing/days';
import { summarise } from './summary';

const summaryOf = (...patterns: Pattern[]) => summarise(dayOf(...patterns), 'mph');
const reads = (cases: [Pattern[], string][]) =>
  test.each(cases.map(([patterns, sentence]) => ({ patterns, sentence })))(
    '$sentence',
    ({ patterns, sentence }) => expect(summaryOf(...patterns)).toBe(sentence),
  );

describe('with no weakness, it says what is good', () =>
  reads([
    [[], 'Dry, with clear skies and light winds.'],
    [[{ wind: 15, gust: 25, cloudCoverPct: 25 }], 'Dry, with clear skies and light winds.'],
    [[{ wind: 16, cloudCoverPct: 26 }], 'Dry, with good views and a gentle breeze.'],
    [[{ gust: 26, visibilityM: 8000 }], 'Dry, with a gentle breeze.'],
    [[{ wind: 24 }], 'Dry, with clear skies and a fresh breeze.'],
    [[{ gust: 35 }], 'Dry, with clear skies and a fresh breeze.'],
    [[at(12, { precipMm: 0.4 })], 'Clear skies and light winds.'],
    [
      [{ cloudCoverPct: 60 }, at(15, { precipMm: 0.5 })],
      'Fine until 14:00, then light rain until 15:00.',
    ],
    [[at(9, IN_CLOUD)], 'Summit likely in cloud, clearing by 10:00; a dry day with light winds.'],
    [
      [at(9, { visibilityM: 2000 })],
      'Poor visibility until 10:00, down to 2 km; a dry day with light winds.',
    ],
  ]));

describe('one weakness is graded by what it means on foot', () =>
  reads([
    [
      [{ wind: 26 }],
      'Fresh south-westerly breeze on top all day, gusting 21 mph; a dry day with clear skies.',
    ],
    [
      [{ wind: 30 }, during(9, 10, { wind: 23.9 }), at(11, { wind: 24 })],
      'Fresh south-westerly breeze on top from 11:00, gusting 24 mph; a dry day with clear skies.',
    ],
    [
      [{ wind: 39 }, during(14, 17, { wind: 40 })],
      'Stiff south-westerly wind from 14:00 will slow you down, gusting 32 mph; a dry day.',
    ],
    [
      [{ gust: 40 }, at(9, { gust: 34 }), at(10, { gust: 35 })],
      'South-westerly gusts to 25 mph from 10:00, noticeable on the tops; a dry day.',
    ],
    [
      [{ gust: 40 }, during(15, 17, { gust: 48 })],
      'Fine until 15:00, then south-westerly gusts to 30 mph will buffet you on open ground.',
    ],
    [
      [OVERCAST],
      'Overcast skies, but the summit should stay out of cloud; a dry day with light winds.',
    ],
    [
      [IN_CLOUD],
      'Summit likely in cloud all day, making navigation harder; a dry day with light winds.',
    ],
    [
      [MAYBE_IN_CLOUD],
      'Summit cloud possible all day, making navigation harder; a dry day with light winds.',
    ],
    [[{ visibilityM: 4200 }], 'Hazy, with no distant views; a dry day with light winds.'],
    [
      [{ visibilityM: 2500 }, at(9, IN_CLOUD)],
      'Poor visibility all day, down to 200 m; a dry day with light winds.',
    ],
    [
      [during(9, 12, { visibilityM: 2500 }), during(9, 10, IN_CLOUD)],
      'Summit likely in cloud until 11:00; a dry day with light winds.',
    ],
    [[{ visibilityM: 2500 }], 'Poor visibility all day, down to 2 km; a dry day with light winds.'],
    [
      [during(9, 12, { visibilityM: 400 })],
      'Visibility under 1 km until 13:00 will test your navigation; a dry day with light winds.',
    ],
    [
      [{ wind: 0, tempC: 1 }],
      'Chilly when you stop, feeling like 1 °C; a dry day with clear skies and light winds.',
    ],
    [
      [{ wind: 0, tempC: 0.4 }],
      'Cold on top, feeling like 0 °C; a dry day with clear skies and light winds.',
    ],
    [
      [{ wind: 0, tempC: 3 }, at(9, { tempC: 1 })],
      'Chilly when you stop, feeling like 1 °C; a dry day with clear skies and light winds.',
    ],
    [
      [{ tempC: 24.5 }],
      'Hot work on the climb, feeling like 25 °C; a dry day with clear skies and light winds.',
    ],
    [
      [at(0, { precipMm: 4.9 })],
      'Damp underfoot after recent rain; a dry day with clear skies and light winds.',
    ],
    [
      [at(0, { precipMm: 5 })],
      'Wet underfoot after recent rain; a dry day with clear skies and light winds.',
    ],
    [
      [at(0, { precipMm: 15 })],
      'Boggy underfoot after recent rain; a dry day with clear skies and light winds.',
    ],
    [
      [at(0, { precipMm: 6, tempC: 0 })],
      'Wet underfoot; a dry day with clear skies and light winds.',
    ],
    [[during(0, 11, { precipMm: 0.6 })], 'Rain until 11:00, wet underfoot; light winds.'],
    [
      [{ precipMm: 0.2 }, at(9, { tempC: 0.5 })],
      'Light rain and snow all day, wet underfoot; light winds.',
    ],
  ]));

const SHOWERS = { precipMm: 2, capeJPerKg: 600 };
const SNOWSTORM = { ...IN_CLOUD, precipMm: 6, tempC: -2 };

test('a thundery July day on Ben Nevis leads with the thunder, whatever it scores', () => {
  const july = '2027-07-14';
  const hours = modelHours([during(14, 15, SHOWERS)], july);
  const day = scoreDay(summitDay({ heightM: 1345, technical: false }, hours, july));
  expect(day.score).toBeGreaterThanOrEqual(80);
  expect(summarise(day, 'mph')).toBe(
    'Thunder possible with rain from 13:00 to 15:00, so keep off the tops; fine until 13:00.',
  );
});

test('Crib Goch in all-day rain warns of the rock, and is not praised', () => {
  const hours = modelHours([during(6, 21, { precipMm: 0.8 })]);
  const day = scoreDay(summitDay({ heightM: 923, technical: true }, hours, DATE));
  expect(day.score).toBeGreaterThanOrEqual(80);
  expect(summarise(day, 'mph')).toBe('Slippery rock in rain all day makes scrambling harder.');
});

describe('rain is timed from when it falls, and is always said from 2 mm', () =>
  reads([
    [
      [IN_CLOUD, during(14, 15, { precipMm: 1 })],
      'Summit likely in cloud all day, making navigation harder; rain from 13:00 to 15:00.',
    ],
    [
      [IN_CLOUD, { gust: 60 }, during(14, 15, { precipMm: 1 })],
      'Summit likely in cloud all day; gusts to 37 mph all day; rain from 13:00 to 15:00.',
    ],
    [
      [during(9, 17, { precipMm: 0.3 }), at(14, { precipMm: 5 })],
      'Heavy rain from 13:00 to 14:00 will raise the streams; rain all day.',
    ],
  ]));

describe('when weather arrives late, it names the good hours', () =>
  reads([
    [[during(14, 23, { precipMm: 1 })], 'Fine until 13:00, then rain.'],
    [
      [during(13, 23, IN_CLOUD)],
      'Fine until 13:00, then summit likely in cloud, making navigation harder.',
    ],
    [
      [during(18, 23, SNOWSTORM)],
      'Whiteout likely by 18:00, so be down well before; heavy snow from 17:00; fine until 17:00.',
    ],
    [
      [during(6, 7, { gust: 90 }), during(15, 17, IN_CLOUD)],
      'South-westerly gale until 08:00; summit likely in cloud from 15:00.',
    ],
  ]));

describe('every serious hazard is said, with its own hours', () =>
  reads([
    [
      [during(10, 11, { weatherCode: 66, precipMm: 0.3, tempC: 0, wind: 0 })],
      'Freezing rain from 09:00 to 12:00 will glaze rock and paths.',
    ],
    [
      [atEach([11, 19], SHOWERS)],
      'Thunder possible with rain from 10:00 to 11:00 and again from 18:00, so keep off the tops.',
    ],
    [
      [{ gust: 70 }, during(15, 23, { gust: 85 }), during(19, 23, { gust: 120 })],
      'Gale-force gusts to 53 mph from 15:00; storm-force gusts to 75 mph by 19:00.',
    ],
    [
      [{ gust: 70 }, during(15, 23, { gust: 85 })],
      'Gale-force gusts to 53 mph from 15:00 could knock you over; strong wind all day.',
    ],
    [
      [during(11, 23, { gust: 85 }), at(17, { gust: 115 }), during(18, 23, { gust: 135 })],
      'Storm-force south-westerly gusts to 71 mph by 17:00 will blow you over; gale from 11:00.',
    ],
    [
      [{ gust: 85 }, during(11, 17, { precipMm: 0.6 }), during(18, 21, { precipMm: 5 })],
      'Gale-force south-westerly gusts to 53 mph all day; rain from 10:00; heavy rain from 17:00.',
    ],
    [
      [SNOWSTORM, { gust: 90 }],
      'Gale-force gusts to 56 mph all day; whiteout likely all day; heavy snow all day.',
    ],
    [
      [{ snowDepthM: 0.3 }, at(0, { precipMm: 6 })],
      'Thawing snow underfoot; a dry day with clear skies and light winds.',
    ],
  ]));

test('without a direction, or with no steady one, the wind is given none', () => {
  const plain = 'Gale-force gusts to 56 mph all day could knock you over.';
  expect(summaryOf({ gust: 90, wind925hPaFromDeg: null })).toBe(plain);
  expect(summaryOf({ gust: 90 }, during(13, 17, { wind925hPaFromDeg: 0 }))).toBe(plain);
});

describe('the weakest two come in order', () =>
  reads([
    [
      [{ gust: 60 }, during(13, 17, IN_CLOUD)],
      'Summit likely in cloud after midday, making navigation harder; gusts to 37 mph all day.',
    ],
    [
      [{ gust: 62 }, during(15, 17, IN_CLOUD)],
      'Gusts to 39 mph all day will buffet you on open ground; summit likely in cloud from 15:00.',
    ],
    [
      [OVERCAST, { wind: 27.5 }],
      'Fresh south-westerly breeze on top all day, gusting 22 mph; overcast skies; a dry day.',
    ],
    [
      [OVERCAST, { wind: 27 }],
      'Overcast skies, but the summit should stay out of cloud; fresh breeze on top all day.',
    ],
    [
      [OVERCAST, { visibilityM: 2500 }],
      'Poor visibility all day, down to 2 km; overcast skies; a dry day with light winds.',
    ],
    [
      [{ cloudCoverPct: 80 }, at(0, { precipMm: 5 })],
      'Wet underfoot after recent rain; a dry day with good views and light winds.',
    ],
    [
      [{ visibilityM: 500 }, at(9, IN_CLOUD)],
      'Visibility under 1 km all day will test your navigation; a dry day with light winds.',
    ],
  ]));

describe('a hazard leads, then the weakest factor that it does not cover', () =>
  reads([
    [
      [at(12, { gust: 85 })],
      'Gale-force gusts to 53 mph around 12:00 could knock you over; fine until midday.',
    ],
    [[{ gust: 120 }], 'Storm-force south-westerly gusts to 75 mph all day will blow you over.'],
    [
      [{ gust: 90 }, at(12, { gust: 113 })],
      'Storm-force south-westerly gusts to 70 mph around 12:00 will blow you over; gale all day.',
    ],
    [
      [{ wind: 70 }, IN_CLOUD],
      'Gale-force gusts to 57 mph all day could knock you over; summit likely in cloud all day.',
    ],
    [
      [{ gust: 85, weatherCode: 95 }],
      'Gale-force gusts to 53 mph all day could knock you over; thunder likely all day.',
    ],
    [
      [during(14, 15, { weatherCode: 95 })],
      'Thunder likely from 13:00 to 16:00, so keep off the tops; fine until 13:00.',
    ],
    [
      [{ weatherCode: 95, gust: 64 }],
      'Thunder likely all day, so keep off the tops; strong gusts to 40 mph all day.',
    ],
    [
      [IN_CLOUD, { tempC: -3, snowDepthM: 0.6 }],
      'Whiteout likely all day, hiding edges and slopes; cold on top, feeling like −7 °C.',
    ],
    [
      [at(12, { gust: 64 })],
      'Strong gusts to 40 mph around 12:00 will upset your balance; fine until midday.',
    ],
    [[{ wind: 48 }], 'Strong south-westerly wind all day will make walking hard.'],
    [[{ wind: 0, tempC: -20 }], 'Severe chill all day, feeling like −20 °C; icy ground likely.'],
    [[during(9, 17, { precipMm: 5 })], 'Heavy rain all day will raise the streams.'],
    [
      [during(9, 17, { precipMm: 2 }), { tempC: -5 }],
      'Heavy snow all day will make for slow going; cold on top, feeling like −9 °C.',
    ],
    [
      [during(12, 13, { precipMm: 5 }), at(13, { tempC: 0 })],
      'Heavy rain or snow from 11:00 to 13:00 will soak and chill you.',
    ],
    [
      [at(19, { gust: 85 })],
      'South-westerly gale by 19:00, so be down well before; fine until 19:00.',
    ],
    [[during(6, 7, { weatherCode: 95 })], 'Thunder likely until 08:00.'],
    [
      [during(9, 17, { precipMm: 0.5, tempC: 3, wind: 30 })],
      'Cold, wind-driven rain all day brings a risk of hypothermia; fresh breeze on top all day.',
    ],
    [
      [{ wind: 0, tempC: -10 }],
      'Bitterly cold, feeling like −10 °C; icy ground likely; a dry day with clear skies.',
    ],
    [[{ snowDepthM: 0.2 }], 'Snow and ice underfoot; a dry day with clear skies and light winds.'],
    [
      [{ wind: 0, tempC: -1 }, during(15, 17, { precipMm: 1 })],
      'Fine until 14:00, then snowfall; cold on top, feeling like −1 °C; snow and ice underfoot.',
    ],
    [[at(0, { precipMm: 45 })], 'Rivers in spate may be impassable.'],
    [[{ tempC: 30 }], 'Tiring heat all day, up to 30 °C.'],
  ]));

describe('it says what is missing, and claims nothing about it', () =>
  reads([
    [[at(12, { gust: null })], 'Forecast incomplete.'],
    [
      [during(9, 12, { gust: 90 }), during(13, 23, { wind: null })],
      'Gale-force gusts to 56 mph from 09:00 could knock you over; forecast incomplete.',
    ],
    [[{ visibilityM: null }], 'Dry, with light winds; visibility data missing.'],
    [[at(12, { cloudCoverPct: null })], 'Dry, with light winds; cloud data missing.'],
    [[{ cloudCoverPct: null }], 'Dry, with light winds; cloud data missing.'],
    [
      [OVERCAST, { visibilityM: null }],
      'Overcast skies; a dry day with light winds; visibility data missing.',
    ],
    [[at(0, { precipMm: null })], 'Clear skies and light winds; rainfall data missing.'],
    [
      [{ precipMm: null, tempC: -5 }],
      'Icy ground likely; cold on top, feeling like −9 °C; clear skies; snowfall data missing.',
    ],
    [
      [at(0, { precipMm: null }), during(11, 12, { precipMm: 1 })],
      'Rain from 10:00 to 12:00, wet underfoot; light winds; rainfall data missing.',
    ],
    [
      [at(13, { precipMm: null }), during(11, 12, { precipMm: 5 })],
      'Heavy rain by 10:00 will raise the streams; rainfall data missing.',
    ],
    [
      [at(12, { weatherCode: 95 }), at(13, { weatherCode: null })],
      'Thunder likely by 11:00, so keep off the tops; thunder data missing.',
    ],
    [
      [{ weatherCode: 95 }, at(3, { precipMm: null }), at(12, { visibilityM: null })],
      'Thunder likely all day, so keep off the tops; visibility and rainfall data missing.',
    ],
    [
      [during(10, 11, { visibilityM: 500 }), at(12, { visibilityM: null })],
      'Visibility under 1 km by 10:00 will test your navigation; visibility data missing.',
    ],
    [
      [during(10, 11, { visibilityM: 2000 }), at(12, { visibilityM: null })],
      'Poor visibility by 10:00, down to 2 km; a dry day; visibility data missing.',
    ],
    [
      [during(10, 11, { precipMm: 1 }), at(12, { precipMm: null })],
      'Rain by 09:00, wet underfoot; light winds; rainfall data missing.',
    ],
    [[{ wind925hPaKmh: null }], 'Dry, with clear skies and light winds; summit wind estimated.'],
    [
      [{ wind925hPaKmh: null, visibilityM: null }],
      'Dry, with light winds; visibility data missing, summit wind estimated.',
    ],
    [
      [{ gust: 90, visibilityM: null, cloudCoverPct: null, precipMm: null, weatherCode: null }],
      'Gale-force gusts to 56 mph all day; visibility, cloud, rainfall and thunder data missing.',
    ],
    [
      [
        { gust: 130, visibilityM: null, cloudCoverPct: null, precipMm: null, weatherCode: null },
        during(0, 10, { gust: 20 }),
      ],
      'Storm-force south-westerly gusts to 81 mph from 11:00 will blow you over; data missing.',
    ],
  ]));

test("figures follow the user's unit", () => {
  expect(summarise(dayOf({ gust: 50 }), 'kmh')).toBe(
    'South-westerly gusts to 50 km/h all day will buffet you on open ground; a dry day.',
  );
});

test('for any weather, a summary is one whole, short sentence that its hours bear out', () => {
  fc.assert(
    fc.property(anyPatterns, fc.constantFrom('mph', 'kmh'), (patterns, unit) => {
      const summit = summitOf(...patterns);
      const day = scoreDay(summit);
      const hours = windowOf(summit.hours);
      const summary = summarise(day, unit);
      const isUnflagged = day.hazards.every(({ kind }) => LEVEL_OF[kind] === 'underfoot');
      const fallMm = hours.reduce((total, { precipMm }) => total + (precipMm ?? 0), 0);
      const claims: [RegExp, boolean][] = [
        [/\bdry\b/i, hours.every(({ precipMm }) => precipMm === 0)],
        [
          /clear skies|good views|out of cloud/i,
          hours.every((hour) => hour.inCloud === false && hour.visibilityM >= 4000),
        ],
        [/light winds|gentle/i, isUnflagged && hours.every(({ gustKmh }) => gustKmh < 35)],
        [/dry|clear skies|good views/i, isUnflagged],
        [
          /fine until/i,
          hours.slice(0, 3).every((hour) => hour.precipMm === 0 && hour.inCloud === false),
        ],
        [
          /(?<!recent |freezing )\brain\b(?! or snow)/i,
          summit.hours.some(({ precipMm, fallsAs }) => precipMm > 0 && fallsAs !== 'snow'),
        ],
        [
          /heavy snow|snowfall(?! (and|data))(?!,)/i,
          summit.hours.some(({ precipMm, tempC }) => precipMm > 0 && tempC <= 0.5),
        ],
        [/in cloud|cloud possible/i, hours.some(({ inCloud }) => inCloud)],
        [/in cloud all day/i, hours.every(({ inCloud }) => inCloud)],
        [/clearing by/i, hours.at(-1).inCloud === false],
        [/gale|storm/i, summit.hours.some(({ gustKmh }) => gustKmh >= 80)],
        [/breez/i, hours.every(({ gustKmh }) => gustKmh < 80)],
        [/cold|chilly/i, hours.some(({ tempC }) => tempC <= 10)],
        [/hot|heat/i, hours.some(({ tempC }) => tempC > 20)],
      ];
      expect(summary).toMatch(/^[A-Z][^.]{5,88}\.$/);
      expect(summary).not.toMatch(/undefined|null|NaN|Infinity| {2}| [,;.]/);
      expect(/missing|estimated|incomplete/.test(summary)).toBe(day.partial);
      if (fallMm >= 2) expect(summary).toMatch(/(?<!recent )\brain\b|heavy snow|snowfall/i);
      for (const [claim, isTrue] of claims) if (!isTrue) expect(summary).not.toMatch(claim);
    }),
    { ...SEEDED, numRuns: 2000 },
  );
});

test.each([
  [20_000, /clearing by 14:00/],
  [1100, /in cloud until 14:00/],
])('cloud that lifts into a visibility of %i m reads as %s', (visibilityM, words) => {
  expect(summarise(dayOf({ visibilityM }, during(9, 13, IN_CLOUD)), 'mph')).toMatch(words);
});
