import { expect, test } from 'vitest';
import { AREAS } from '@/core/hills/areas';
import { cameraFitting, extentOf, MAX_ZOOM, positionAt, projector, zoomed } from './camera';

test('matches Web Mercator with 512-point tiles', () => {
  // The projection's square world ends at 85.051129° north.
  const corner = projector({ lat: 0, lon: 0, zoom: 1 })({ lat: 85.051129, lon: 180 });
  expect(corner).toEqual({ x: 512, y: expect.closeTo(-512, 3) });
});

test('zooming keeps the ground under the focus, even at the limit', () => {
  const camera = { lat: 57, lon: -4, zoom: 7 };
  const focus = { x: 120, y: -200 };
  const closest = zoomed(camera, 20, focus);
  expect(closest.zoom).toBe(MAX_ZOOM);
  expect(projector(closest)(positionAt(camera, focus))).toEqual({
    x: expect.closeTo(120, 3),
    y: expect.closeTo(-200, 3),
  });
});

test('a fit shows every hill of an area clear of the edge, and is not needlessly far away', () => {
  for (const { hills } of AREAS) {
    const camera = cameraFitting(extentOf(hills), { width: 320, height: 320 });
    const offsets = hills.map(projector(camera)).flatMap(({ x, y }) => [x, y]);
    expect(Math.max(...offsets.map(Math.abs))).toBeLessThan(140);
    expect(Math.max(...offsets.map(Math.abs))).toBeGreaterThan(camera.zoom < 10 ? 120 : 0);
  }
});
