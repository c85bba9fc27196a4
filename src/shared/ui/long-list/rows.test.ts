import { expect, test } from 'vitest';
import { rowsInView, topOf } from './rows';

// Tops at 0, 100, 140, 240, 340 and 380, and the end at 480.
const ROWS = { count: 6, height: 100, headings: { indices: [1, 4], height: 40 } };

test('each row starts where the last one ends', () => {
  const tops = [0, 1, 2, 3, 4, 5, 6].map((index) => topOf(ROWS, index));
  expect(tops).toEqual([0, 100, 140, 240, 340, 380, 480]);
});

test.each([
  ['a row that only touches an edge is out of view', 100, 140, [1, 3]],
  ['one point of a row is enough', 99, 142, [0, 4]],
  ['pulled down from the top', -300, 150, [0, 3]],
  ['left beyond the end by a list that shrank', 9000, 150, [3, 6]],
  ['a view taller than the list', 0, 900, [0, 6]],
])('%s', (_, scrollY, viewHeight, span) => {
  expect(rowsInView(ROWS, { scrollY, viewHeight })).toEqual(span);
});

test('an empty list has no row in view', () => {
  expect(rowsInView({ count: 0, height: 100 }, { scrollY: 50, viewHeight: 500 })).toEqual([0, 0]);
});
