import { expect, test } from 'vitest';
import { rankByScore, weekendScore } from './ranking';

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
  const hills = [
    { id: '1', heightM: 1300, score: null },
    { id: '2', heightM: 300, score: 0 },
    { id: '100', heightM: 900, score: 70 },
    { id: '20', heightM: 900, score: 70 },
    { id: '300', heightM: 900.1, score: 70 },
    { id: '400', heightM: 200, score: 71 },
    { id: '500', heightM: 1340, score: null },
  ];
  const ranked = rankByScore(Object.freeze(hills), ({ score }) => score);
  expect(ranked.map(({ id }) => id)).toEqual(['400', '300', '20', '100', '2', '500', '1']);
});
