import { expect, test } from 'vitest';
import { carriedTo } from './carry';

const LIST = { rowCount: 10, rowHeight: 100, viewHeight: 450 };

test.each([
  ['within the view', { startY: 0, travelY: 160, scrollY: 0 }, { scrollY: 0, index: 2 }],
  ['half hidden, not moved', { startY: 400, travelY: 0, scrollY: 0 }, { scrollY: 0, index: 4 }],
  ['half hidden, lifted', { startY: 400, travelY: -10, scrollY: 0 }, { scrollY: 0, index: 4 }],
  ['past the foot', { startY: 300, travelY: 100, scrollY: 0 }, { scrollY: 60, index: 5 }],
  ['past the top', { startY: 50, travelY: -100, scrollY: 250 }, { scrollY: 190, index: 1 }],
  ['past the end', { startY: 250, travelY: 900, scrollY: 550 }, { scrollY: 550, index: 9 }],
  ['past the start', { startY: 100, travelY: -900, scrollY: 0 }, { scrollY: 0, index: 0 }],
])('a row %s, a tenth of a second later', (_where, carry, expected) => {
  expect(carriedTo(carry, LIST, 100)).toMatchObject(expected);
});
