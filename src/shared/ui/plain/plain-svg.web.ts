import type * as Phone from './plain-svg';

export const Svg: typeof Phone.Svg = 'svg';
export const Path: typeof Phone.Path = 'path';
