/** How pins look, stack and take a tap, on every surface. */

import type { FeatureCollection, MultiPoint } from 'geojson';
import type { Hill, Position } from '@/core/hills/hill';
import type { ScoreStyle } from '@/core/picks/score-look';
import { type Theme, TOUCH_TARGET } from '@/shared/ui/theme';
import { projector } from './camera';
import type { Disc, Discs, MapPin, PinKind } from './types';

const FAR = { zoom: 4, radius: 2, growth: 0.6 };
const NEAR = { zoom: 9, radius: 7.5 };
const SELECTED_GROWTH = 3;

/** Lowest first. */
const STYLE_ORDER: readonly ScoreStyle[] = [
  'none',
  'outOfDate',
  'poor',
  'danger',
  'fair',
  'good',
  'great',
];
const FLAG_ORDER: readonly PinKind['flag'][] = [null, 'caution', 'serious'];

/**
 * A pin's place in the stack, which differs for each kind. Better scores lie on top, but a stale
 * pin never hides a newer one. Within a score, a flag or a gap in the forecast lies on top.
 */
function levelOf({ style, flag, isStale, isPartial }: PinKind): number {
  const age = isStale || style === 'none' || style === 'outOfDate' ? 0 : 1;
  const byScore = age * STYLE_ORDER.length + STYLE_ORDER.indexOf(style);
  const byFlag = byScore * FLAG_ORDER.length + FLAG_ORDER.indexOf(flag);
  return 4 * byFlag + (isStale ? 0 : 2) + (isPartial ? 1 : 0);
}

export function discRadius(zoom: number, { share = 1, grow = 0 }: Partial<Disc> = {}): number {
  const nearness = Math.min(Math.max((zoom - FAR.zoom) / (NEAR.zoom - FAR.zoom), 0), 1);
  const far = FAR.radius * share + FAR.growth * grow;
  return far + nearness * (NEAR.radius * share + grow - far);
}

const around = (colour: string, grow: number): Disc => ({ colour, share: 1, grow });
const inside = (colour: string, share: number): Disc => ({ colour, share, grow: 0 });

/**
 * Each mark has a shape as well as a colour. A hazard's ring stands clear of its dot, an old pin
 * is hollow, and a partial one has a spot.
 */
export function discsOf({ style, flag, isStale, isPartial }: PinKind, theme: Theme): Disc[] {
  const discs = flag
    ? [around(theme.map.rings[flag], 2.75), around(theme.panel, 1.25)]
    : [around(style === 'none' ? theme.keyline : theme.muted, 0.75)];
  const isOutOfDate = style === 'outOfDate';
  discs.push(inside(isOutOfDate ? theme.keyline : theme.band[style].fill, 1));
  const isHollow = isStale || isOutOfDate;
  if (isHollow) discs.push(inside(theme.panel, 0.55));
  if (isPartial) discs.push(inside(isHollow ? theme.ink : theme.map.spot, 0.3));
  return discs;
}

/** Like pins are drawn together, so a surface has a few dozen shapes to draw and not thousands. */
export function stackPins(pins: readonly MapPin[], theme: Theme): Discs[] {
  const piles = new Map<number, { kind: PinKind; hills: Hill[] }>();
  for (const pin of pins) {
    const level = levelOf(pin);
    const pile = piles.get(level);
    if (pile) pile.hills.push(pin.hill);
    else piles.set(level, { kind: pin, hills: [pin.hill] });
  }
  return [...piles]
    .sort(([a], [b]) => a - b)
    .flatMap(([, { kind, hills }]) => discsOf(kind, theme).map((disc) => ({ ...disc, hills })));
}

export function selectionDiscs(pin: MapPin, theme: Theme): Discs[] {
  const ring = [around(theme.action, 8), around(theme.panel, 5)];
  return [...ring, ...discsOf(pin, theme)].map(({ colour, share, grow }) => ({
    colour,
    share,
    grow: grow + share * SELECTED_GROWTH,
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
    return [{ pin, distance, level: distance <= discRadius(zoom) ? levelOf(pin) : -1 }];
  });
  return within.sort((a, b) => b.level - a.level || a.distance - b.distance)[0]?.pin;
}

/** The source of the one circle layer that Mapbox and MapLibre each draw. */
export const discFeatures = (discs: readonly Discs[]): FeatureCollection<MultiPoint> => ({
  type: 'FeatureCollection',
  features: discs.map(({ hills, ...disc }, level) => ({
    type: 'Feature',
    properties: {
      colour: disc.colour,
      far: discRadius(FAR.zoom, disc),
      near: discRadius(NEAR.zoom, disc),
      level,
    },
    geometry: { type: 'MultiPoint', coordinates: hills.map(({ lon, lat }) => [lon, lat]) },
  })),
});

type Property = ['get', string];

/** That layer's style, in the expressions that the two share. */
export const CIRCLES: {
  colour: Property;
  sortKey: Property;
  radius: ['interpolate', ['linear'], ['zoom'], number, Property, number, Property];
} = {
  colour: ['get', 'colour'],
  sortKey: ['get', 'level'],
  radius: [
    'interpolate',
    ['linear'],
    ['zoom'],
    FAR.zoom,
    ['get', 'far'],
    NEAR.zoom,
    ['get', 'near'],
  ],
};
