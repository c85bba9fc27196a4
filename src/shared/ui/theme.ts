/** Every colour, size and typeface in the app. LOOK.md says what each is for. */

import type { ScoreLook, ScoreStyle } from '@/core/picks/score-look';
import type { Band } from '@/core/score/rules/bands';
import type { HazardLevel } from '@/core/score/rules/hazard-levels';

interface Swatch {
  fill: string;
  text: string;
}

export interface Theme {
  paper: string;
  /** Boxes, fields and sheets that lie on the paper. */
  panel: string;
  ink: string;
  muted: string;
  hairline: string;
  keyline: string;
  contour: string;
  contourWash: string;
  action: string;
  actionWash: string;
  danger: string;
  dangerWash: string;
  caution: string;
  cautionWash: string;
  /** Text on a fill of ink, action, contour or danger. */
  onFill: string;
  scrim: string;
  band: Record<ScoreStyle, Swatch>;
  hazard: Record<HazardLevel, Swatch>;
  map: {
    sea: string;
    land: string;
    coast: string;
    rings: Record<NonNullable<ScoreLook['flag']>, string>;
    /** Marks a partial forecast, on any band's colour. */
    spot: string;
  };
  chart: { day: string; night: string };
}

// Great is teal, not green, for red-green colour-blind eyes. Poor is orange, since red is a hazard.
const BANDS: Record<Band, Swatch> = {
  great: { fill: '#0B7175', text: '#FFFFFF' },
  good: { fill: '#A8D08A', text: '#14210C' },
  fair: { fill: '#F3BE4B', text: '#2A1E00' },
  poor: { fill: '#E26F3A', text: '#240C02' },
};

const AMBER: Swatch = { fill: '#FFB81F', text: '#2A1E00' };

function signalColours(red: Swatch, grey: Swatch): Pick<Theme, 'band' | 'hazard'> {
  return {
    band: { ...BANDS, danger: red, outOfDate: grey, none: grey },
    hazard: { serious: red, caution: AMBER, underfoot: grey },
  };
}

export const LIGHT: Theme = {
  paper: '#F8F7F1',
  panel: '#FFFFFF',
  ink: '#1B1F1D',
  muted: '#555C58',
  hairline: '#D9D7CB',
  keyline: '#7E847E',
  contour: '#8F4E1C',
  contourWash: '#F6E8D6',
  action: '#14599C',
  actionWash: '#E2EDF7',
  danger: '#B01E24',
  dangerWash: '#FBE7E4',
  caution: '#775400',
  cautionWash: '#FDF0C8',
  onFill: '#FFFFFF',
  scrim: 'rgba(20, 22, 20, 0.5)',
  ...signalColours({ fill: '#B01E24', text: '#FFFFFF' }, { fill: '#DDDDD6', text: '#434946' }),
  map: {
    sea: '#D6E7F0',
    land: '#FBFAF4',
    coast: '#5E96BF',
    rings: { serious: '#B01E24', caution: '#C98500' },
    spot: '#000000',
  },
  chart: { day: '#FFFFFF', night: '#E3E5E4' },
};

export const DARK: Theme = {
  paper: '#161816',
  panel: '#202320',
  ink: '#EDEBE1',
  muted: '#ABB0A8',
  hairline: '#363A35',
  keyline: '#7B817A',
  contour: '#DDA36F',
  contourWash: '#33271A',
  action: '#86BDF2',
  actionWash: '#1A2B3B',
  danger: '#FF9C92',
  dangerWash: '#3B1D1B',
  caution: '#F5C451',
  cautionWash: '#362C0E',
  onFill: '#121412',
  scrim: 'rgba(0, 0, 0, 0.65)',
  ...signalColours({ fill: '#C8262D', text: '#FFFFFF' }, { fill: '#444844', text: '#D5D8D0' }),
  map: {
    sea: '#101C25',
    land: '#262925',
    coast: '#4C7593',
    rings: { serious: '#F0524F', caution: '#FFB81F' },
    spot: '#000000',
  },
  chart: { day: '#2B2F2B', night: '#0B0C0B' },
};

export const space = { xxs: 2, xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;

export const TOUCH_TARGET = 44;
export const MAX_CONTENT_WIDTH = 640;

export const FONTS = {
  regular: 'Cabin_400Regular',
  semibold: 'Cabin_600SemiBold',
  bold: 'Cabin_700Bold',
} as const;

export const TYPE = {
  figure: { fontFamily: FONTS.bold, fontSize: 40, lineHeight: 44 },
  title: { fontFamily: FONTS.bold, fontSize: 26, lineHeight: 31 },
  lead: { fontFamily: FONTS.semibold, fontSize: 19, lineHeight: 25 },
  strong: { fontFamily: FONTS.semibold, fontSize: 17, lineHeight: 22 },
  body: { fontFamily: FONTS.regular, fontSize: 16, lineHeight: 22 },
  control: { fontFamily: FONTS.semibold, fontSize: 15, lineHeight: 20 },
  small: { fontFamily: FONTS.regular, fontSize: 14, lineHeight: 18 },
  tag: { fontFamily: FONTS.semibold, fontSize: 12, lineHeight: 16 },
  legend: {
    fontFamily: FONTS.bold,
    fontSize: 12,
    lineHeight: 16,
    letterSpacing: 1.3,
    textTransform: 'uppercase',
  },
} as const;
export type TypeVariant = keyof typeof TYPE;
