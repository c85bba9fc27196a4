import { describe, expect, test } from 'vitest';
import { DARK, LIGHT } from './theme';

// WCAG 2.2's relative luminance and contrast ratio.
function luminance(hex) {
  const [r, g, b] = hex.match(/\w\w/g).map((pair) => {
    const value = parseInt(pair, 16) / 255;
    return value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * r + 0.7152 * g + 0.0722 * b;
}

function contrast(a, b) {
  const [lighter, darker] = [luminance(a), luminance(b)].sort((x, y) => y - x);
  return (lighter + 0.05) / (darker + 0.05);
}

describe.each([
  ['light', LIGHT],
  ['dark', DARK],
])('the %s theme', (_, theme) => {
  const inks = [theme.ink, theme.muted, theme.action, theme.contour, theme.danger, theme.caution];
  const { paper, panel, actionWash, contourWash, dangerWash, cautionWash, chart } = theme;
  const washes = [actionWash, contourWash, dangerWash, cautionWash];
  const grounds = [paper, panel, ...washes, chart.day, chart.night];

  test('keeps all text at a contrast of 4.5', () => {
    const pairs = [
      ...inks.flatMap((ink) => grounds.map((ground) => [ink, ground])),
      ...inks.map((fill) => [theme.onFill, fill]),
      ...Object.values({ ...theme.band, ...theme.hazard }).map(({ text, fill }) => [text, fill]),
    ];
    expect(pairs.filter(([text, ground]) => contrast(text, ground) < 4.5)).toEqual([]);
  });
});
