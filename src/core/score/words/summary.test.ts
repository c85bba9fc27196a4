import * as fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { scoreDay } from '../rules/day-score';
import { windowOf } from '../rules/summit';
import {
  anyPatterns,
  at,
  atEach,
  dayOf,
  during,
  IN_CLOUD,
  MAYBE_IN_CLOUD,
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
      'Good views and light winds; light rain around 15:00.',
    ],
    [[at(9, IN_CLOUD)], 'Dry, with light winds; summit likely in cloud around 09:00.'],
    [
      [at(9, { visibilityM: 2000 })],
      'Dry, with light winds; poor visibility around 09:00, down to 2 km.',
    ],
  ]));

describe('one weakness is graded by what it means on foot', () =>
  reads([
    [[{ wind: 26 }], 'Breezy on top all day, gusting 21 mph.'],
    [
      [{ wind: 30 }, during(9, 10, { wind: 23.9 }), at(11, { wind: 24 })],
      'Breezy on top from 11:00, gusting 24 mph.',
    ],
    [
      [{ wind: 39 }, during(14, 17, { wind: 40 })],
      'Windy enough to slow you down from 14:00, gusting 32 mph.',
    ],
    [
      [{ gust: 40 }, at(9, { gust: 34 }), at(10, { gust: 35 })],
      'Gusts to 25 mph from 10:00, noticeable on the tops.',
    ],
    [
      [{ gust: 40 }, during(15, 17, { gust: 48 })],
      'Gusts to 30 mph from 15:00 will buffet you on open ground.',
    ],
    [[OVERCAST], 'Overcast skies, but the summit should stay out of cloud.'],
    [[IN_CLOUD], 'Summit likely in cloud all day, making navigation harder.'],
    [[MAYBE_IN_CLOUD], 'Cloud possible on the summit all day, making navigation harder.'],
    [[{ visibilityM: 4200 }], 'Hazy, with no distant views.'],
    [[{ visibilityM: 2500 }, at(9, IN_CLOUD)], 'Poor visibility all day, down to 200 m.'],
    [
      [during(9, 12, { visibilityM: 2500 }), during(9, 10, IN_CLOUD)],
      'Summit likely in cloud until 11:00.',
    ],
    [[{ visibilityM: 2500 }], 'Poor visibility all day, down to 2 km.'],
    [
      [during(9, 12, { visibilityM: 400 })],
      'Visibility under 1 km until 13:00 will test your navigation.',
    ],
    [[{ wind: 0, tempC: 1 }], 'Chilly when you stop, feeling like 1 °C.'],
    [[{ wind: 0, tempC: 0.4 }], 'Cold on top, feeling like 0 °C.'],
    [[{ wind: 0, tempC: 3 }, at(9, { tempC: 1 })], 'Chilly when you stop, feeling like 1 °C.'],
    [[{ tempC: 24.5 }], 'Hot work on the climb, feeling like 25 °C.'],
    [[at(0, { precipMm: 4.9 })], 'Damp underfoot after recent rain.'],
    [[at(0, { precipMm: 5 })], 'Wet underfoot after recent rain.'],
    [[at(0, { precipMm: 15 })], 'Boggy underfoot after recent rain.'],
    [[at(0, { precipMm: 6, tempC: 0 })], 'Wet underfoot.'],
    [[during(0, 11, { precipMm: 0.6 })], 'Rain in the morning, wet underfoot.'],
    [[{ precipMm: 0.2 }, at(9, { tempC: 0.5 })], 'Light rain and snow all day, wet underfoot.'],
  ]));

describe('timing comes from the hours', () => {
  test.each<[number[], string]>([
    [[9, 10], ', clearing by 11:00'],
    [[9, 10, 11], ' in the morning, making navigation harder'],
    [[9, 10, 11, 12, 13, 14], ', clearing by 15:00'],
    [[9, 10, 11, 12, 13, 14, 15], ' most of the day, making navigation harder'],
    [[12, 13, 14, 15, 16, 17], ' from midday, making navigation harder'],
    [[13, 14, 15, 16, 17], ' after midday, making navigation harder'],
    [[16, 17], ' from 16:00'],
    [[17], ' by 17:00'],
    [[12, 13], ' from 12:00 to 14:00'],
    [[9, 12], ' at times until 13:00'],
    [[10, 13], ' at times'],
    [[11, 17], ' at times from 11:00'],
    [[9, 10, 11, 13, 14, 15, 17], ' most of the day, making navigation harder'],
  ])('cloud at %j', (hours, words) => {
    expect(summaryOf(OVERCAST, atEach(hours, IN_CLOUD))).toBe(`Summit likely in cloud${words}.`);
  });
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
    [[OVERCAST, { wind: 27.5 }], 'Breezy on top all day, gusting 22 mph; overcast skies.'],
    [
      [OVERCAST, { wind: 27 }],
      'Overcast skies, but the summit should stay out of cloud; breezy on top all day.',
    ],
    [[OVERCAST, { visibilityM: 2500 }], 'Poor visibility all day, down to 2 km; overcast skies.'],
    [[{ cloudCoverPct: 80 }, at(0, { precipMm: 5 })], 'Wet underfoot after recent rain.'],
    [
      [{ visibilityM: 500 }, at(9, IN_CLOUD)],
      'Visibility under 1 km all day will test your navigation.',
    ],
  ]));

describe('a hazard leads, then the weakest factor that it does not cover', () =>
  reads([
    [[at(12, { gust: 85 })], 'Gale-force gusts to 53 mph around 12:00 could knock you over.'],
    [[{ gust: 120 }], 'Storm-force gusts to 75 mph all day will blow you over.'],
    [[{ gust: 90 }, at(12, { gust: 113 })], 'Storm-force gusts to 70 mph will blow you over.'],
    [
      [{ wind: 70 }, IN_CLOUD],
      'Gale-force gusts to 57 mph all day could knock you over; summit likely in cloud all day.',
    ],
    [
      [{ gust: 85, weatherCode: 95 }],
      'Gale-force gusts to 53 mph all day could knock you over; thunder all day.',
    ],
    [
      [during(14, 15, { weatherCode: 95 })],
      'Thunder from 14:00 to 16:00 makes the tops dangerous.',
    ],
    [
      [{ weatherCode: 95, gust: 64 }],
      'Thunder all day makes the tops dangerous; gusts to 40 mph all day will upset your balance.',
    ],
    [
      [IN_CLOUD, { tempC: -3, snowDepthM: 0.6 }],
      'Whiteout likely all day, hiding edges and slopes; cold on top, feeling like −7 °C.',
    ],
    [[at(12, { gust: 64 })], 'Strong gusts to 40 mph around 12:00 will upset your balance.'],
    [[{ wind: 48 }], 'Strong wind all day will make walking hard.'],
    [[{ wind: 0, tempC: -20 }], 'Severe chill all day, feeling like −20 °C; icy ground likely.'],
    [[during(9, 17, { precipMm: 5 })], 'Heavy rain all day will soak you.'],
    [
      [during(9, 17, { precipMm: 2 }), { tempC: -5 }],
      'Heavy snow all day will make for slow going; cold on top, feeling like −9 °C.',
    ],
    [
      [during(12, 13, { precipMm: 5 }), at(13, { tempC: 0 })],
      'Heavy rain or snow from 12:00 to 14:00 will soak and chill you.',
    ],
    [[at(19, { gust: 85 })], 'Gale by 19:00, so be down well before.'],
    [[during(6, 7, { weatherCode: 95 })], 'Thunder until 08:00.'],
    [
      [during(9, 17, { precipMm: 0.5, tempC: 3, wind: 30 })],
      'Cold, wet and windy all day, a hypothermia risk.',
    ],
    [[{ wind: 0, tempC: -10 }], 'Icy ground likely; bitterly cold, feeling like −10 °C.'],
    [[{ snowDepthM: 0.2 }], 'Snow and ice underfoot.'],
    [
      [{ wind: 0, tempC: -1 }, during(15, 17, { precipMm: 1 })],
      'Snow and ice underfoot, with snow from 15:00; cold on top, feeling like −1 °C.',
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
    [[OVERCAST, { visibilityM: null }], 'Overcast skies; visibility data missing.'],
    [[at(0, { precipMm: null })], 'Clear skies and light winds; rainfall data missing.'],
    [
      [{ precipMm: null, tempC: -5 }],
      'Icy ground likely; cold on top, feeling like −9 °C; snowfall data missing.',
    ],
    [
      [at(0, { precipMm: null }), during(11, 12, { precipMm: 1 })],
      'Rain from 11:00 to 13:00, wet underfoot; rainfall data missing.',
    ],
    [
      [at(13, { precipMm: null }), during(11, 12, { precipMm: 5 })],
      'Heavy rain by 11:00 will soak you; rainfall data missing.',
    ],
    [
      [at(12, { weatherCode: 95 }), at(13, { weatherCode: null })],
      'Thunder by 12:00 makes the tops dangerous; thunder data missing.',
    ],
    [
      [{ weatherCode: 95 }, at(3, { precipMm: null }), at(12, { visibilityM: null })],
      'Thunder all day makes the tops dangerous; visibility and rainfall data missing.',
    ],
    [
      [during(10, 11, { visibilityM: 500 }), at(12, { visibilityM: null })],
      'Visibility under 1 km by 10:00 will test your navigation; visibility data missing.',
    ],
    [
      [during(10, 11, { visibilityM: 2000 }), at(12, { visibilityM: null })],
      'Dry, with light winds; poor visibility by 10:00, down to 2 km; visibility data missing.',
    ],
    [
      [during(10, 11, { precipMm: 1 }), at(12, { precipMm: null })],
      'Rain by 10:00, wet underfoot; rainfall data missing.',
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
      'Storm-force gusts to 81 mph from 11:00 will blow you over; much data missing.',
    ],
  ]));

test("figures follow the user's unit", () => {
  expect(summarise(dayOf({ gust: 50 }), 'kmh')).toBe(
    'Gusts to 50 km/h all day will buffet you on open ground.',
  );
});

test('for any weather, a summary is one whole, short sentence that its hours bear out', () => {
  fc.assert(
    fc.property(anyPatterns, fc.constantFrom('mph', 'kmh'), (patterns, unit) => {
      const summit = summitOf(...patterns);
      const day = scoreDay(summit);
      const hours = windowOf(summit.hours);
      const summary = summarise(day, unit);
      const claims: [RegExp, boolean][] = [
        [/\bdry\b/i, hours.every(({ precipMm }) => precipMm === 0)],
        [
          /clear skies|good views|out of cloud/i,
          hours.every((hour) => hour.inCloud === false && hour.visibilityM >= 4000),
        ],
        [
          /light winds|gentle/i,
          day.hazards.length === 0 && hours.every(({ gustKmh }) => gustKmh < 35),
        ],
        [
          /(?<!recent )\brain\b(?! or snow)/i,
          hours.some(({ precipMm, tempC }) => precipMm > 0 && (tempC ?? 1) > 0.5),
        ],
        [
          /heavy snow|with (light )?snow/i,
          hours.some(({ precipMm, tempC }) => precipMm > 0 && tempC <= 0.5),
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
