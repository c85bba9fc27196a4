/** Best first, each with the lowest score that it takes. */
export const BANDS = [
  { band: 'great', from: 80 },
  { band: 'good', from: 60 },
  { band: 'fair', from: 35 },
  { band: 'poor', from: 0 },
] as const;
export type Band = (typeof BANDS)[number]['band'];

export const BAND_NAMES: Record<Band, string> = {
  great: 'Great',
  good: 'Good',
  fair: 'Fair',
  poor: 'Poor',
};

export const bandOf = (score: number): Band =>
  BANDS.find(({ from }) => score >= from)?.band ?? 'poor';
