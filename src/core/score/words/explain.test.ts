import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import {
  anyPatterns,
  at,
  dayOf,
  during,
  IN_CLOUD,
  MAYBE_IN_CLOUD,
  OVERCAST,
  type Pattern,
  SEEDED,
} from '../testing/days';
import { explainDay, freezingLevel } from './explain';

const from = (wind925hPaFromDeg: number | null) => ({ wind925hPaFromDeg });
const explain = (...patterns: Pattern[]) => explainDay(dayOf(...patterns), 'mph');

test('each factor has its name, score, weight and measurement', () => {
  const { factors, notes } = explain({ wind: 40, gust: 66 }, at(0, { precipMm: 14 }));
  expect(factors.map(Object.values)).toEqual([
    ['wind', 'Wind', 50, 25, 'South-westerly, averaging 25 mph'],
    ['gust', 'Gusts', 37, 20, 'Gusts to 41 mph'],
    ['temp', 'Temperature', 100, 10, 'Feels like 12 °C'],
    ['visibility', 'Visibility', 100, 15, '20 km or more'],
    ['cloud', 'Cloud', 100, 15, 'No cloud'],
    ['ground', 'Ground', 40, 15, '14 mm in 48 h'],
  ]);
  expect(notes).toEqual([]);
});

test.each<[string, string, Pattern[]]>([
  ['wind', 'Averaging 9 mph, up to 29 mph', [at(12, { wind: 46 }), from(null)]],
  ['wind', 'Northerly, averaging 6 mph', [from(350), during(9, 11, from(40))]],
  ['wind', 'Southerly veering westerly, averaging 6 mph', [from(180), during(13, 23, from(270))]],
  ['wind', 'Northerly backing westerly, averaging 6 mph', [from(10), during(13, 23, from(270))]],
  ['wind', 'Variable, averaging 6 mph', [from(90), during(12, 13, from(270))]],
  ['gust', 'Gusts to 49 mph', [{ gust: 79.9 }]],
  ['gust', 'Gusts to 50 mph', [{ gust: 80 }]],
  ['temp', 'Feels like −6 °C; air 0 °C', [{ tempC: 0, wind: 30 }]],
  ['temp', 'Feels like 28 °C; air 12 °C to 28 °C', [at(14, { tempC: 28 })]],
  ['visibility', '1 km at worst', [at(12, { visibilityM: 1000 })]],
  ['visibility', '200 m at worst', [IN_CLOUD]],
  ['visibility', 'Some hours unknown; otherwise 20 km at worst', [at(12, { visibilityM: null })]],
  ['visibility', 'Data missing', [{ visibilityM: null }]],
  ['cloud', 'Cloud base about 300 m below the summit', [IN_CLOUD]],
  ['cloud', 'Cloud base perhaps 300 m below the summit', [MAYBE_IN_CLOUD]],
  [
    'cloud',
    'Cloud base about level with the summit at times',
    [during(12, 17, { cloudBaseM: 290 })],
  ],
  ['cloud', 'Cloud base just above the summit; 100 % cover', [OVERCAST, { cloudBaseM: 320 }]],
  ['cloud', 'Cloud base about 700 m above the summit; 100 % cover', [OVERCAST]],
  ['cloud', '60 % cover, clear of the summit', [{ cloudCoverPct: 60 }]],
  ['cloud', 'Data missing', [{ cloudCoverPct: null }]],
  ['ground', 'Dry for 48 h', [{ tempC: 0, freezingLevelM: 1000, snowDepthM: 0.05 }]],
  ['ground', '2.5 mm in 48 h', [at(-38, { precipMm: 2.5 })]],
  ['ground', 'Dry for 48 h; about 6 cm of snow lying', [{ snowDepthM: 0.06 }]],
  [
    'ground',
    '85 mm in 48 h; about 85 cm of fresh snow',
    [at(0, { precipMm: 85, tempC: -3 }), { snowDepthM: 0.19 }],
  ],
  ['ground', 'Dry for 48 h; summit below freezing', [at(9, { tempC: -0.1 })]],
  ['ground', 'Dry for 48 h; freezing level below the summit', [{ freezingLevelM: 999 }]],
  [
    'ground',
    'Rainfall data missing',
    [at(0, { precipMm: null }), { freezingLevelM: null, snowDepthM: null }],
  ],
])('%s: %s', (name, measured, patterns) => {
  expect(explain(...patterns).factors.find(({ factor }) => factor === name).measured).toBe(
    measured,
  );
});

test('a capped day says what it would otherwise score', () => {
  expect(explain(at(17, { gust: 80 })).notes).toEqual([
    'Capped at 30 because gusts reach 50 mph or more. It would otherwise score 83.',
  ]);
  expect(explain(IN_CLOUD, { wind: 70, tempC: -5 }).notes).toEqual([]);
});

test('a serious hazard that the score does not count is named beside the band', () => {
  expect(explain(at(14, { weatherCode: 95 })).notes).toEqual([
    'The factors give 100, Great, but the score does not count the thunder.',
  ]);
  expect(explain(at(19, { weatherCode: 95 })).notes).toEqual([]);
});

test('a day scored by older rules says so', () => {
  expect(explainDay({ ...dayOf(), byOlderRules: true }, 'mph').notes).toEqual([
    expect.stringMatching(/earlier version/),
  ]);
});

test.each<[Pattern, string | undefined]>([
  [{ freezingLevelM: 1000 }, 'Freezing level above the summit'],
  [{ freezingLevelM: 990, tempC: 0 }, 'Freezing level down to 950 m'],
  [at(9, { freezingLevelM: 610, tempC: -2 }), 'Freezing level down to 600 m'],
  [{ freezingLevelM: null, tempC: -2.6 }, 'Freezing level down to about 600 m'],
  [{ freezingLevelM: null, tempC: -9 }, 'Freezing level down to about sea level'],
  [{ freezingLevelM: null, tempC: null }, undefined],
])('on a 1,000 m hill, freezing level %#', (pattern, words) => {
  expect(freezingLevel(dayOf(pattern), 1000)).toBe(words);
});

test('a level saved by older rules is not put above a frozen summit', () => {
  const day = dayOf({ tempC: -3 });
  const readings = { ...day.readings, freezingAboveSummitM: 500, freezingEstimated: false };
  expect(freezingLevel({ ...day, readings }, 1000)).toBeUndefined();
});

test('each gap has a note', () => {
  const gaps = {
    visibilityM: null,
    cloudCoverPct: null,
    precipMm: null,
    weatherCode: null,
    wind925hPaKmh: null,
  };
  const starts = explain(gaps).notes.map((note) => note.split(' data')[0]);
  expect(starts).toEqual(['Visibility', 'Cloud', 'Rain and snow', 'Thunder', 'Wind']);
});

test.each<[Pattern, string]>([
  [{ gust: null }, 'gust'],
  [{ wind: null, tempC: null }, 'wind, gust and temperature'],
])('a day with no score has no factors, and says why', (pattern, names) => {
  expect(explain(pattern)).toEqual({
    factors: [],
    notes: [`No score: ${names} data is missing for some or all of 09:00 to 17:00.`],
  });
});

test('for any weather, no measurement has a hole', () => {
  fc.assert(
    fc.property(anyPatterns, (patterns) => {
      expect(JSON.stringify(explain(...patterns))).not.toMatch(/undefined|null|NaN|Infinity/);
    }),
    SEEDED,
  );
});
