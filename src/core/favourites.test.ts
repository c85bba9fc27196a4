import { expect, test } from 'vitest';
import { merged, numbered, reordered, restored } from './favourites';

const list = (...hillIds) =>
  hillIds.map((hillId, sortIndex) => ({ hillId, addedAt: '2027-01-06T09:00:00Z', sortIndex }));

test('a hill starred twice is kept once, in its first place', () => {
  expect(numbered(list('1', '2', '1'))).toEqual(list('1', '2'));
});

test('reordering keeps hills that the screen does not show', () => {
  expect(reordered(list('1', 'unknown', '2'), ['2', '1'])).toEqual(list('2', '1', 'unknown'));
});

test("a code's favourites come first, in their saved order", () => {
  expect(merged(list('1', '2'), list('3', '2').reverse())).toEqual(list('3', '2', '1'));
});

test.each([
  ['B', 'ACD', 'ABCD'],
  ['A', 'BCD', 'ABCD'],
  ['B', 'DAC', 'DABC'],
  ['B', 'CAD', 'CABD'],
  ['C', 'BAD', 'BACD'],
  ['A', 'DBC', 'DABC'],
  ['D', '', 'D'],
  ['A', 'BCDA', 'BCDA'],
])('restoring %s of ABCD to "%s" gives %s', (hillId, now, expected) => {
  expect(restored(list(...now), hillId, list(...'ABCD'))).toEqual(list(...expected));
});
