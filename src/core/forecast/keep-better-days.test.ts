import { describe, expect, test } from 'vitest';
import { HOUR_MS, ukHourMs } from '@/core/calendar/uk-clock';
import { at, during, IN_CLOUD, modelHours, type Pattern } from '@/core/score/testing/days';
import SAVED from './fixtures/saved-rows.json';
import {
  buildForecast,
  dayOn,
  fetchedAtMsOn,
  fromRow,
  isOfCurrentRules,
  keepBetterDays,
} from './hill-forecast';

const HILL = { id: '278', heightM: 1000, technical: false };
const [MONDAY, TUESDAY, SATURDAY] = ['2027-01-11', '2027-01-12', '2027-01-16'];
const timeAt = (hour: number) => ukHourMs(MONDAY, 0) + hour * HOUR_MS;

const fetchedAt = (hour: number, ...patterns: Pattern[]) =>
  buildForecast(HILL, modelHours(patterns, MONDAY, 7 * 24), timeAt(hour));

const GUSTS_END = during(26, 7 * 24, { gust: null });

describe('a refresh whose gusts end after 26 hours', () => {
  const held = fetchedAt(7, at(5 * 24 + 12, { gust: 130 }));
  const kept = keepBetterDays(fetchedAt(9, during(0, 23, { tempC: 30 }), GUSTS_END), held);

  test("keeps six scored days and Saturday's storm, each with its own age", () => {
    expect(kept.scores).toEqual([95, 100, 100, 100, 100, 30, 100]);
    expect(dayOn(kept, SATURDAY)).toEqual(dayOn(held, SATURDAY));
    expect([MONDAY, SATURDAY].map((date) => fetchedAtMsOn(kept, date))).toEqual([9, 7].map(timeAt));
  });

  test('opens the same from its row', () => {
    expect(fromRow(HILL.id, kept.row)).toEqual(kept);
  });

  test('does not make them younger when it happens again', () => {
    const again = keepBetterDays(fetchedAt(11, GUSTS_END), kept);
    expect([MONDAY, SATURDAY].map((date) => fetchedAtMsOn(again, date))).toEqual(
      [11, 7].map(timeAt),
    );
  });

  test('is wholly replaced by a full answer', () => {
    const full = fetchedAt(11);
    expect(keepBetterDays(full, kept)).toBe(full);
    expect(keepBetterDays(full, undefined)).toBe(full);
  });

  test('keeps nothing that was fetched under a later clock', () => {
    const earlier = fetchedAt(6, GUSTS_END);
    expect(keepBetterDays(earlier, held)).toBe(earlier);
  });
});

test.each<[string, Pattern, Pattern, 'older' | 'newer']>([
  ['a score, against none', {}, { gust: null }, 'older'],
  ['a score, against a partial one', {}, { visibilityM: null }, 'newer'],
  ['no score, against none', { tempC: null }, { gust: null }, 'newer'],
  ['a fine day, against a new gale', {}, { gust: null, wind: 70 }, 'newer'],
  ['a fine day, against a new caution', {}, { gust: null, tempC: 30 }, 'newer'],
  ['a hazard, against the same again', { tempC: 30 }, { gust: null, tempC: 30 }, 'older'],
  ['a storm, against a gale with no gusts', { gust: 130 }, { gust: null, wind: 70 }, 'older'],
  ['a gale, against a storm with no gusts', { gust: 90 }, { gust: null, wind: 100 }, 'newer'],
  ['a gale, against new thunder', { gust: 90 }, { gust: null, weatherCode: 95 }, 'newer'],
  ['a gale, against a new caution', { gust: 90 }, { gust: null, tempC: 30 }, 'older'],
  ['a gale, against calm with no visibility', { gust: 90 }, { visibilityM: null }, 'newer'],
  [
    'a gale aloft, against no upper winds',
    { wind850hPaKmh: 120 },
    { wind850hPaKmh: null },
    'older',
  ],
  ['thunder, against no weather code', { weatherCode: 95 }, { weatherCode: null }, 'older'],
  ['heavy rain, against no rainfall', { precipMm: 5 }, { precipMm: null }, 'older'],
  [
    'a whiteout, against no cloud',
    { ...IN_CLOUD, snowDepthM: 1 },
    { cloudCoverPct: null, lowCloudCoverPct: null, snowDepthM: 1 },
    'older',
  ],
])('%s', (_, older, newer, better) => {
  const onTuesday = (changes) => during(24 + 9, 24 + 17, changes);
  const kept = keepBetterDays(fetchedAt(9, onTuesday(newer)), fetchedAt(7, onTuesday(older)));
  expect(fetchedAtMsOn(kept, TUESDAY)).toBe(timeAt(better === 'older' ? 7 : 9));
});

test('a day kept from older rules says so, and does not make its row due again', () => {
  const held = fromRow(HILL.id, SAVED.find(({ rules }) => rules === 1).row);
  const kept = keepBetterDays(fetchedAt(9, GUSTS_END), held);
  expect(dayOn(kept, TUESDAY)).toEqual(dayOn(held, TUESDAY));
  expect([MONDAY, TUESDAY].map((date) => dayOn(kept, date).byOlderRules)).toEqual([false, true]);
  expect(isOfCurrentRules(kept)).toBe(true);
});
