import { expect, test } from 'vitest';
import { itemLayoutOf } from './item-layout';

test('each item starts where the last one ends', () => {
  const items = [{}, 'dangerous', {}, {}, 'unscored', {}];
  const layoutAt = itemLayoutOf(items, { row: 100, heading: 40 });
  expect(items.map((_, index) => layoutAt(index).offset)).toEqual([0, 100, 140, 240, 340, 380]);
  expect(items.map((_, index) => layoutAt(index).length)).toEqual([100, 40, 100, 100, 40, 100]);
});
