import * as fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { weekFrom } from '@/core/calendar/day-choice';
import { HOUR_MS, ukHourMs } from '@/core/calendar/uk-clock';
import { HILLS } from '@/core/hills/catalogue';
import { scoreDay } from '@/core/score/rules/day-score';
import { LEVEL_OF } from '@/core/score/rules/hazard-levels';
import { summitDay } from '@/core/score/rules/summit';
import {
  anyPatterns,
  at,
  during,
  IN_CLOUD,
  modelHours,
  type Pattern,
  SEEDED,
} from '@/core/score/testing/days';
import { fixedWeather } from '@/core/stand-in/weather';
import {
  buildForecast,
  dayOn,
  fromRow,
  hazardLevelOn,
  hazardsOn,
  isPartialOn,
  scoreOn,
} from './hill-forecast';
import { withHistory } from './history';
import { trueForecast } from './testing/phone';

const HILL = { id: '278', heightM: 1000, technical: false };
const [SATURDAY, SUNDAY, MONDAY] = ['2027-01-09', '2027-01-10', '2027-01-11'];
const WEEK_HOURS = 7 * 24;

const fetchedOn = (date: string, ...patterns: Pattern[]) =>
  buildForecast(HILL, modelHours(patterns, date, WEEK_HOURS), ukHourMs(date, 7));
const weekScores = (forecast, from = SATURDAY) =>
  weekFrom(from).map((date) => scoreOn(forecast, date));

test.each([
  ['Helvellyn', ['strongWind', 'wetRock']],
  ['Skiddaw', []],
])('a wet 42 km/h on %s gives %j', (name, kinds) => {
  const hill = HILLS.find((each) => each.name === name);
  const weather = fixedWeather({ wind10mKmh: 42, precipMm: 0.3 });
  const forecast = trueForecast(hill, weather, ukHourMs(SATURDAY, 7));
  expect(dayOn(forecast, SATURDAY).hazards.map(({ kind }) => kind)).toEqual(kinds);
});

describe('the days kept', () => {
  test('are the seven from the UK date of the fetch', () => {
    const forecast = fetchedOn(SATURDAY, at(24 + 12, { gust: 85 }));
    expect(weekScores(forecast)).toEqual([100, 30, 100, 100, 100, 100, 100]);
    expect([SATURDAY, SUNDAY].map((date) => hazardLevelOn(forecast, date))).toEqual([
      null,
      'serious',
    ]);
    for (const date of ['2027-01-08', '2027-01-16']) {
      expect(
        [scoreOn, isPartialOn, dayOn, hazardLevelOn, hazardsOn].map((read) => read(forecast, date)),
      ).toEqual([null, false, undefined, null, []]);
    }
  });

  test('include Saturday when fetched on Sunday', () => {
    const forecast = fetchedOn(SUNDAY, at(-12, { gust: 85 }));
    expect(dayOn(forecast, SATURDAY)).toMatchObject({ score: 30, partial: false });
    expect(weekScores(forecast, SUNDAY)).toEqual(Array(7).fill(100));
  });

  test('start on the new date just after midnight in summer', () => {
    const hours = modelHours([], '2027-07-01', WEEK_HOURS);
    expect(scoreOn(buildForecast(HILL, hours, Date.parse('2027-06-30T23:30Z')), '2027-07-07')).toBe(
      100,
    );
  });

  test('keep the UK window across a clock change: 08:00 UTC on 28 March is 09:00', () => {
    const forecast = fetchedOn('2027-03-26', at(48 + 8, { gust: 85 }));
    expect(weekScores(forecast, '2027-03-26')).toEqual([100, 100, 30, 100, 100, 100, 100]);
  });

  test('have no score once the hours end at noon on day 7', () => {
    const forecast = buildForecast(
      HILL,
      modelHours([], SATURDAY, 6 * 24 + 13),
      ukHourMs(SATURDAY, 7),
    );
    expect(weekScores(forecast)).toEqual([100, 100, 100, 100, 100, 100, null]);
  });

  test('have no score, and are never calm, once the wind is null', () => {
    const forecast = fetchedOn(SATURDAY, during(48, WEEK_HOURS, { wind: null }));
    expect(weekScores(forecast)).toEqual([100, 100, null, null, null, null, null]);
    expect(dayOn(forecast, MONDAY).hours[0]).toMatchObject({ windKmh: null, gustKmh: null });
  });

  test('make no forecast unless one has a score or a hazard', () => {
    expect(fetchedOn(SATURDAY, { wind: null })).toBeUndefined();
    expect(fetchedOn(SUNDAY, during(0, WEEK_HOURS, { wind: null }))).toBeUndefined();
    expect(hazardLevelOn(fetchedOn(SATURDAY, { wind: null, weatherCode: 95 }), SATURDAY)).toBe(
      'serious',
    );
  });
});

describe('a stored row', () => {
  const survives = (patterns: Pattern[], hill = HILL) => {
    const hours = modelHours(patterns, SATURDAY, 48);
    const forecast = buildForecast(hill, hours, ukHourMs(SATURDAY, 7));
    const reopened = fromRow(hill.id, forecast.row);
    const scored = scoreDay(summitDay(hill, hours, SATURDAY));
    expect(reopened).toEqual(forecast);
    expect(dayOn(reopened, SATURDAY)).toEqual(scored);
    expect(hazardsOn(reopened, SATURDAY)).toEqual(scored.hazards);
    expect([scoreOn, isPartialOn, hazardLevelOn].map((read) => read(reopened, SATURDAY))).toEqual([
      scored.score,
      scored.partial,
      LEVEL_OF[scored.hazards[0]?.kind] ?? null,
    ]);
  };

  test('gives back exactly the day that was scored, for any weather', () => {
    const heightM = fc.integer({ min: 1500, max: 13_450 }).map((tenths) => tenths / 10);
    const thenCalm = during(24, 48, { wind: 10, gust: 15, tempC: 12 });
    fc.assert(
      fc.property(anyPatterns, heightM, (patterns, heightM) =>
        survives([...patterns, thenCalm], { ...HILL, heightM }),
      ),
      SEEDED,
    );
  });

  test.each<Pattern>([
    {
      wind10mKmh: 500,
      wind850hPaKmh: null,
      gust: 500,
      tempC: 60,
      precipMm: 400,
      visibilityM: 500_000,
      cloudBaseM: 20_000,
      freezingLevelM: 8000,
    },
    {
      wind: 0,
      gust: 0,
      tempC: -60,
      precipMm: 400,
      visibilityM: 0,
      snowDepthM: 20,
      freezingLevelM: -5000,
    },
    { precipMm: 400, weatherCode: 67, freezingLevelM: null, tempC: 60 },
    at(12, { precipMm: null, weatherCode: 67 }),
    (hour) => ({ wind925hPaFromDeg: hour % 3 ? (hour + 72) * 2 : null }),
  ])('holds the extremes that the adapter lets through, case %#', (pattern) => survives([pattern]));

  test('fits 2,177 hills and their keys in 4 MB, even with 14 hazards a day and seven visits', () => {
    const everything = (hour: number) => {
      const clock = (hour + 72) % 24;
      if (clock < 9 || clock > 17) return { gust: 90, weatherCode: 95, precipMm: 5 };
      if (clock === 9 || clock === 17) return { gust: 70, tempC: 30 };
      const tempC = clock < 13 ? -20 : 3;
      return { ...IN_CLOUD, wind: 70, weatherCode: 95, precipMm: 5, tempC };
    };
    const forecast = fetchedOn(SUNDAY, everything);
    expect(dayOn(forecast, SATURDAY).hazards).toHaveLength(14);
    const { row } = [2, 4, 6, 8, 10, 12].reduce(
      (held, hours) =>
        withHistory({ ...forecast, fetchedAtMs: forecast.fetchedAtMs + hours * HOUR_MS }, held),
      forecast,
    );
    expect(2177 * (Buffer.byteLength(row) + 20)).toBeLessThanOrEqual(4_000_000);
  });

  const { row } = fetchedOn(SATURDAY, at(12, { gust: 85 }));

  test('is refused when any character changes, or it is cut short anywhere', () => {
    for (let index = 0; index < row.length; index++) {
      const [before, after] = [row.slice(0, index), row.slice(index + 1)];
      const other = String.fromCharCode(row.charCodeAt(index) ^ 1);
      for (const damaged of [before, before + after, before + other + after]) {
        expect(fromRow(HILL.id, damaged)).toBeUndefined();
      }
    }
  });

  test.each([`${row} `, `${row}\n`, row + row, '{"score":100}', 'é'.repeat(50)])(
    'is refused with anything added, case %#',
    (text) => {
      expect(fromRow(HILL.id, text)).toBeUndefined();
    },
  );

  test("is refused under another hill's key", () => {
    expect(fromRow('279', row)).toBeUndefined();
  });
});
