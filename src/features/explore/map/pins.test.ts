import { describe, expect, test } from 'vitest';
import { DARK, LIGHT } from '@/shared/ui/theme';
import { positionAt } from './camera';
import { pinAt, stackPins } from './pins';

const CAMERA = { lat: 57, lon: -4, zoom: 9 };
const pin = (style, x = 0, marks = {}) => ({
  hill: positionAt(CAMERA, { x, y: 0 }),
  style,
  flag: null,
  isStale: false,
  isPartial: false,
  ...marks,
});
const dotColours = (pins) =>
  stackPins(pins, LIGHT)
    .filter(({ share, grow }) => share === 1 && grow === 0)
    .map(({ colour }) => colour);
const fills = (...styles) => styles.map((style) => LIGHT.band[style].fill);

test('better bands are drawn on top', () => {
  const pins = ['good', 'none', 'great', 'poor', 'fair'].map((style) => pin(style));
  expect(dotColours(pins)).toEqual(fills('none', 'poor', 'fair', 'good', 'great'));
});

test('a stale pin keeps its colour, but never hides a newer one', () => {
  const pins = [pin('danger', 0, { flag: 'serious' }), pin('great', 0, { isStale: true })];
  expect(dotColours(pins)).toEqual(fills('great', 'danger'));
});

test.each([LIGHT, DARK])('each mix of marks is drawn differently', (theme) => {
  const pins = [null, 'caution', 'serious'].flatMap((flag) =>
    [false, true].flatMap((isStale) =>
      [false, true].map((isPartial) => pin('great', 0, { flag, isStale, isPartial })),
    ),
  );
  const stacked = stackPins(pins, theme);
  const drawings = pins.map(({ hill }) =>
    stacked
      .filter(({ hills }) => hills.includes(hill))
      .map(({ colour, share, grow }) => [colour, share, grow])
      .join(),
  );
  expect(new Set(drawings).size).toBe(12);
});

describe('a tap', () => {
  const tapped = (...pins) => pinAt(pins, CAMERA, CAMERA.zoom)?.style;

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
