import { createHash } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { uniformInt } from 'pure-rand/distribution/uniformInt';
import { mersenne } from 'pure-rand/generator/mersenne';
import { describe, expect, test } from 'vitest';
import { ukHourMs } from '@/core/calendar/uk-clock';
import { BANDS } from '@/core/score/rules/bands';
import { LEVEL_OF, worstLevel } from '@/core/score/rules/hazard-levels';
import { HAZARD_KINDS } from '@/core/score/rules/hazards';
import * as limits from '@/core/score/rules/limits';
import { DATE, modelHours } from '@/core/score/testing/days';
import SAVED from './fixtures/saved-rows.json';
import {
  buildForecast,
  dayOn,
  fromRow,
  hazardLevelOn,
  hazardsOn,
  isOfCurrentRules,
  isPartialOn,
  scoreOn,
} from './hill-forecast';
import { VARIABLES } from './open-meteo/variables';
import { indexRow } from './row/row';

const { RULES_VERSION, ...LIMITS } = limits;
const hazardsOf = (day) =>
  Object.fromEntries(day.hazards.map(({ kind, hours }) => [kind, hours.join()]));

// Each row was written by the version of the app that had its rules, and its days read by the same.
describe.each(SAVED)('saved row %#, of rules $rules', ({ rules, row, fetchedAt, days }) => {
  const forecast = fromRow('278', row);

  test('is due again only if its rules are old', () => {
    expect(forecast.fetchedAtMs).toBe(Date.parse(fetchedAt));
    expect(isOfCurrentRules(forecast)).toBe(rules === RULES_VERSION);
  });

  test.each(days)('opens $date as it was scored', ({ date, hazards, noon, ...scored }) => {
    const day = dayOn(forecast, date);
    expect(day).toMatchObject({ ...scored, byOlderRules: rules < RULES_VERSION });
    expect(day.hours[6]).toMatchObject(noon);
    expect(hazardsOf(day)).toEqual(hazards);
    expect(hazardsOf({ hazards: hazardsOn(forecast, date) })).toEqual(hazards);
    expect([scoreOn, isPartialOn, hazardLevelOn].map((read) => read(forecast, date))).toEqual([
      scored.score,
      scored.gaps.length > 0,
      worstLevel(Object.keys(hazards).map((kind) => LEVEL_OF[kind])),
    ]);
  });
});

test('the saved rows hold every kind of hazard, so none can change its stored id', () => {
  const kinds = SAVED.flatMap(({ days }) => days.flatMap(({ hazards }) => Object.keys(hazards)));
  expect(new Set(kinds)).toEqual(new Set(HAZARD_KINDS));
});

test('a row of the first rules has no wind direction, and its thunder came from the code', () => {
  const { row, days } = SAVED.find(({ days }) => days.some(({ hazards }) => hazards.thunder));
  const { hours } = dayOn(fromRow('278', row), days.find(({ hazards }) => hazards.thunder).date);
  expect(hours.filter(({ windFrom }) => windFrom)).toEqual([]);
  expect(hours.flatMap(({ hour, thunder }) => (thunder ? `${hour} ${thunder}` : []))).toEqual([
    '14 likely',
    '20 likely',
  ]);
});

test("the first release's own sample row keeps its scores", () => {
  const row = readFileSync(new URL('./fixtures/row-v1.txt', import.meta.url), 'utf8').trimEnd();
  expect(fromRow('278', row).scores).toEqual([100, 30, 58, 85, 85, 95, 91, null]);
});

/** One for each version of the rules. Never edit one: raise RULES_VERSION and add another. */
const FINGERPRINTS = {
  2: 'd3b0892585c0',
};

/** Values on and beside the limits, mixed by a generator that no other file can change. */
const SAMPLE_VALUES = {
  tempC: [-12, -3, 0, 0.5, 1.1, 5, 12, 26],
  wind10mKmh: [2, 10, 25, 32, 48],
  gust10mKmh: [15, 15, 40, 64, 80, 113],
  wind925hPaKmh: [5, 20, 40, 70],
  wind850hPaKmh: [5, 30, 60, 100],
  visibilityM: [100, 999, 5000, 30_000],
  cloudCoverPct: [40, 100],
  lowCloudCoverPct: [0, 31, 40],
  cloudBaseM: [0, 200, 900, null],
  humidityPct: [60, 85, 100],
  precipMm: [0, 0, 0, 0.2, 0.5, 1.1, 4.1],
  snowDepthM: [0, 0, 0.06],
  freezingLevelM: [600, 3000, null],
  weatherCode: [0, 0, 0, 0, 0, 61, 66, 95],
  capeJPerKg: [0, 350, 351],
  wind925hPaFromDeg: [10, 100, 250],
};

function sampleWeeks() {
  const random = mersenne(1);
  const pick = (values) =>
    uniformInt(random, 0, 60) ? values[uniformInt(random, 0, values.length - 1)] : null;
  const anyHour = () =>
    Object.fromEntries(Object.entries(SAMPLE_VALUES).map(([name, values]) => [name, pick(values)]));
  return Array.from({ length: 60 }, (_, index) => {
    let spell = anyHour();
    const weather = () => (uniformInt(random, 0, 5) ? spell : (spell = anyHour()));
    const hill = { id: '278', heightM: 160 + 20 * index, technical: index % 2 === 0 };
    const forecast = buildForecast(hill, modelHours([weather], DATE, 7 * 24), ukHourMs(DATE, 7));
    // Without the checksum and the version.
    return forecast.row.split(' ').slice(2);
  });
}

test('the rules cannot change without their version', () => {
  const rules = JSON.stringify([LIMITS, BANDS, LEVEL_OF, VARIABLES, sampleWeeks()]);
  const fingerprint = createHash('sha256').update(rules).digest('hex').slice(0, 12);
  expect(fingerprint, 'See "A changed rule" in docs/scoring.md').toBe(FINGERPRINTS[RULES_VERSION]);
});

test('a row from later rules is refused, since its hazards could be misnamed', () => {
  const { row } = SAVED.find(({ rules }) => rules === 1);
  expect(indexRow(row.replace(' v1 ', ` v${RULES_VERSION} `))).toBeDefined();
  expect(indexRow(row.replace(' v1 ', ` v${RULES_VERSION + 1} `))).toBeUndefined();
});
