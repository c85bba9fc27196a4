import { expect, test } from 'vitest';
import { HILLS } from './catalogue';
import { distanceKm } from './distance';

test('a degree of latitude is 111.2 km, and one of longitude at 60° north is half that', () => {
  expect(distanceKm({ lat: 56, lon: -4 }, { lat: 57, lon: -4 })).toBeCloseTo(111.2, 1);
  expect(distanceKm({ lat: 60, lon: -1 }, { lat: 60, lon: 0 })).toBeCloseTo(55.6, 1);
});

test('holds from the summit itself to the far side of the Earth', () => {
  const [hill] = HILLS;
  expect(distanceKm(hill, hill)).toBe(0);
  expect(distanceKm(hill, { lat: -hill.lat, lon: hill.lon + 180 })).toBeCloseTo(20_015, 0);
});
