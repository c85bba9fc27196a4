/** How pins look, stack and take a tap, on every surface. */

import type { FeatureCollection, MultiPoint } from 'geojson';
import type { Hill, Position } from '@/core/hills/hill';
import { BANDS } from '@/core/score/rules/bands';
import { type Theme, TOUCH_TARGET } from '@/shared/ui/theme';
import { projector } from './camera';
import type { MapPin } from './types';

export type PinKind = Omit<MapPin, 'hill'>;

/** A pin is a stack of discs, each `grow` points wider in radius than a plain dot, close up. */
export interface Disc {
  colour: string;
  grow: number;
}

export interface Discs extends Disc {
  hills: readonly Hill[];
}

const FAR = { zoom: 4, radius: 2, growth: 0.6 };
const NEAR = { zoom: 9, radius: 7.5 };
const SELECTED_GROWTH = 3;

/** Better bands lie on top, and within a band a hazard does. */
const STACK: readonly PinKind[] = [...BANDS.map(({ band }) => band), 'none' as const]
  .reverse()
  .flatMap((band) => [false, true].map((hazard) => ({ band, hazard })));

export function discRadius(zoom: number, grow = 0): number {
  const nearness = Math.min(Math.max((zoom - FAR.zoom) / (NEAR.zoom - FAR.zoom), 0), 1);
  const far = FAR.radius + FAR.growth * grow;
  return far + nearness * (NEAR.radius + grow - far);
}

/** A hazard's ring stands clear of its dot, so it shows by shape as well as by colour. */
export function discsOf({ band, hazard }: PinKind, theme: Theme): Disc[] {
  const dot = { colour: theme.band[band].fill, grow: 0 };
  return hazard
    ? [{ colour: theme.danger, grow: 2.75 }, { colour: theme.panel, grow: 1.25 }, dot]
    : [{ colour: band === 'none' ? theme.keyline : theme.muted, grow: 0.75 }, dot];
}

const ofKind = (pins: readonly MapPin[], { band, hazard }: PinKind): Hill[] =>
  pins.filter((pin) => pin.band === band && pin.hazard === hazard).map(({ hill }) => hill);

/** Like pins are drawn together, so a surface has a few dozen shapes to draw and not thousands. */
export function stackPins(pins: readonly MapPin[], theme: Theme): Discs[] {
  return STACK.flatMap((kind) => {
    const hills = ofKind(pins, kind);
    return hills.length === 0 ? [] : discsOf(kind, theme).map((disc) => ({ ...disc, hills }));
  });
}

export function selectionDiscs(pin: MapPin, theme: Theme): Discs[] {
  const ring = [
    { colour: theme.action, grow: 8 },
    { colour: theme.panel, grow: 5 },
  ];
  return [...ring, ...discsOf(pin, theme)].map(({ colour, grow }) => ({
    colour,
    grow: grow + SELECTED_GROWTH,
    hills: [pin.hill],
  }));
}

/** The pin that shows under the finger, or else the nearest that a thumb could have meant. */
export function pinAt(pins: readonly MapPin[], tap: Position, zoom: number): MapPin | undefined {
  const fromTap = projector({ ...tap, zoom });
  const within = pins.flatMap((pin) => {
    const { x, y } = fromTap(pin.hill);
    const distance = Math.hypot(x, y);
    if (distance > TOUCH_TARGET / 2) return [];
    const level = STACK.findIndex(({ band, hazard }) => band === pin.band && hazard === pin.hazard);
    return [{ pin, distance, level: distance <= discRadius(zoom) ? level : -1 }];
  });
  return within.sort((a, b) => b.level - a.level || a.distance - b.distance)[0]?.pin;
}

/** The source of the one circle layer that Mapbox and MapLibre each draw. */
export const discFeatures = (discs: readonly Discs[]): FeatureCollection<MultiPoint> => ({
  type: 'FeatureCollection',
  features: discs.map(({ colour, grow, hills }, level) => ({
    type: 'Feature',
    properties: { colour, grow, level },
    geometry: { type: 'MultiPoint', coordinates: hills.map(({ lon, lat }) => [lon, lat]) },
  })),
});

type Property = ['get', string];
type Radius = ['+', number, Property | ['*', number, Property]];

/** That layer's style, in the expressions that the two share. */
export const CIRCLES: {
  colour: Property;
  sortKey: Property;
  radius: ['interpolate', ['linear'], ['zoom'], number, Radius, number, Radius];
} = {
  colour: ['get', 'colour'],
  sortKey: ['get', 'level'],
  radius: [
    'interpolate',
    ['linear'],
    ['zoom'],
    FAR.zoom,
    ['+', FAR.radius, ['*', FAR.growth, ['get', 'grow']]],
    NEAR.zoom,
    ['+', NEAR.radius, ['get', 'grow']],
  ],
};
