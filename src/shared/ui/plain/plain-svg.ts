/** For line drawings that take no touch, style or transform. The web uses its own tags for these. */

import type { JSXElementConstructor, ReactNode } from 'react';
import { Path as FullPath, Svg as FullSvg } from 'react-native-svg';

interface Pen {
  fill?: 'none';
  stroke?: string;
  strokeWidth?: number;
  strokeLinecap?: 'round';
  strokeLinejoin?: 'round';
  opacity?: number;
}

interface SvgProps extends Pen {
  width: number;
  height: number;
  viewBox?: string;
  'aria-hidden'?: boolean;
  children?: ReactNode;
}

export const Svg: 'svg' | JSXElementConstructor<SvgProps> = FullSvg;
export const Path: 'path' | JSXElementConstructor<Pen & { d: string }> = FullPath;
