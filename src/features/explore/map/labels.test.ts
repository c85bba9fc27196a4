import { expect, test } from 'vitest';
import { HILLS } from '@/core/hills/catalogue';
import { placeLabels } from './labels';

const SIZE = { width: 390, height: 540 };
const MUNROS = HILLS.filter(({ classifications }) => classifications.includes('Munro'));
const namesAt = (hills, camera) => placeLabels(hills, camera, SIZE).map(({ text }) => text);

test('names towns from afar, then areas, then hills', () => {
  const over = (zoom) => namesAt(MUNROS, { lat: 57.07, lon: -3.67, zoom });
  expect(over(5)).toContain('Aberdeen');
  expect(over(5)).not.toContain('Cairngorms');
  expect(over(7)).toContain('Cairngorms');
  expect(over(7)).not.toContain('Cairn Gorm');
  expect(over(10)).toContain('Cairn Gorm');
});

test('does not put the name of a scattered area somewhere that it does not belong', () => {
  expect(namesAt(HILLS, { lat: 51.5, lon: -0.8, zoom: 6 }).join()).not.toContain('Midlands');
});

test('where two names would collide, the higher hill has its own', () => {
  const hills = [500, 900, 700].map((heightM) => ({ ...HILLS[0], name: `${heightM}`, heightM }));
  expect(namesAt(hills, { ...HILLS[0], zoom: 12 })).toEqual(['900', '700']);
});

test('a hill’s name moves rather than cover another’s pin', () => {
  const top = { ...HILLS[0], name: 'Top' };
  const justSouth = { ...top, name: 'South', heightM: 1, lat: top.lat - 0.0017 };
  const [label] = placeLabels([top, justSouth], { ...top, zoom: 12 }, SIZE);
  expect(label.text).toBe('Top');
  expect(label.drop).toBeLessThan(0);
});
