import { describe, expect, test } from 'vitest';
import { DARK, LIGHT } from '@/shared/ui/theme';
import { positionAt } from './camera';
import { pinAt, stackPins } from './pins';

const CAMERA = { lat: 57, lon: -4, zoom: 9 };
const pin = (band, x = 0, hazard = false) => ({
  hill: positionAt(CAMERA, { x, y: 0 }),
  band,
  hazard,
});

test('better bands are drawn on top', () => {
  const pins = ['good', 'none', 'great', 'poor', 'fair'].map((band) => pin(band));
  const dots = stackPins(pins, LIGHT).filter(({ grow }) => grow === 0);
  expect(dots.map(({ colour }) => colour)).toEqual(
    ['none', 'poor', 'fair', 'good', 'great'].map((band) => LIGHT.band[band].fill),
  );
});

test.each([LIGHT, DARK])(
  'only a pin with a hazard has the red ring, whatever its band',
  (theme) => {
    const [safe, hazardous] = [pin('great'), pin('great', 50, true)];
    const rings = stackPins([safe, hazardous], theme).filter(
      ({ colour }) => colour === theme.danger,
    );
    expect(rings.map(({ hills }) => hills)).toEqual([[hazardous.hill]]);
  },
);

describe('a tap', () => {
  const tapped = (...pins) => pinAt(pins, CAMERA, CAMERA.zoom)?.band;

  test('reaches a pin within a 44-point target, and no further', () => {
    expect(tapped(pin('fair', 21))).toBe('fair');
    expect(tapped(pin('fair', 23))).toBeUndefined();
  });

  test('takes the pin that shows, not one hidden under it', () => {
    expect(tapped(pin('poor', 0), pin('great', 4))).toBe('great');
  });

  test('otherwise takes the nearest, not the best', () => {
    expect(tapped(pin('great', 18), pin('poor', -12))).toBe('poor');
  });
});
