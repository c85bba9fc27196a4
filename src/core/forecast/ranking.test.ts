import { expect, test } from 'vitest';
import { HILLS } from '@/core/hills/catalogue';
import { rankHills, weekendScore } from './ranking';

test.each([
  [30, 91, 61],
  [80, 80, 80],
  [0, 1, 1],
  [null, 90, null],
  [90, null, null],
])('a Saturday of %s and a Sunday of %s make %s', (saturday, sunday, weekend) => {
  expect(weekendScore(saturday, sunday)).toBe(weekend);
});

test('hills rank by score, then height, then number, and those with no score come last', () => {
  const scoreOf = ({ id }) => [null, 0, 1, 70, 100][Number(id) % 5];
  const byTheRule = [...HILLS]
    .reverse()
    .sort(
      (a, b) => (scoreOf(b) ?? -1) - (scoreOf(a) ?? -1) || b.heightM - a.heightM || a.id - b.id,
    );
  const dates = ['2027-01-06'];
  const forecasts = Object.fromEntries(
    HILLS.map((hill) => [hill.id, { dates, scores: [scoreOf(hill)], hazardLevels: [null] }]),
  );
  const { pick, unscored } = rankHills(HILLS, { forecasts, dates, isOutOfDate: () => false });
  expect([...pick, ...unscored]).toEqual(byTheRule);
});
