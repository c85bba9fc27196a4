/** Names for a map that has no tiles to give them: towns from afar, then areas, then hills. */

import KDBush from 'kdbush';
import { AREAS } from '@/core/hills/areas';
import { distanceKm } from '@/core/hills/distance';
import type { Hill, Position } from '@/core/hills/hill';
import { type Camera, contains, extentInView, type Offset, projector, type Size } from './camera';
import { discRadius } from './pins';
import { TOWNS } from './towns';

export const LABEL_FONT_SIZE = 12;
export const LABEL_HALO = 1.5;

export interface MapLabel extends Position {
  text: string;
  tone: (typeof KINDS)[keyof typeof KINDS]['tone'];
  /** From the position down to the middle of the text, in points. */
  drop: number;
}

const AREAS_FROM_ZOOM = 5.5;
const HILLS_FROM_ZOOM = 8;
const MOST_HILL_NAMES = 150;
const LONGEST_AREA_NAME = 18;
const AREA_RADIUS_KM = 75;
// Cabin's mean letter width, and the gap that a label keeps from the next.
const LETTER_WIDTH = 0.52 * LABEL_FONT_SIZE;
const GAP = 4;

/** Where each kind may sit, best first. An area is full of hills, so its name may cross a few. */
const KINDS = {
  town: { tone: 'muted', drops: [0], mostPinsCovered: 0 },
  area: { tone: 'contour', drops: [0, -10, 10, -20, 20], mostPinsCovered: 12 },
  hill: { tone: 'ink', drops: [18, -18], mostPinsCovered: 0 },
} as const;

interface Place extends Position {
  name: string;
  kind: keyof typeof KINDS;
}

/** "Ben Lawers, Glen Lyon and Rannoch" is "Ben Lawers" on a map. */
const shortName = (area: string): string =>
  area.length <= LONGEST_AREA_NAME ? area : area.replace(/^.*: |,.*| \(.*\)| and .*/g, '');

const mean = (values: number[]): number => values.reduce((a, b) => a + b, 0) / values.length;

function areasOf(hills: readonly Hill[]): Place[] {
  const shown = new Set(hills.map(({ area }) => area));
  return AREAS.filter(({ name }) => shown.has(name))
    .sort((a, b) => (b.hills[0]?.heightM ?? 0) - (a.hills[0]?.heightM ?? 0))
    .flatMap((area) => {
      const lat = mean(area.hills.map((hill) => hill.lat));
      const lon = mean(area.hills.map((hill) => hill.lon));
      // No one spot stands for an area as scattered as the Midlands and South East England.
      const scattered = area.hills.some((hill) => distanceKm(hill, { lat, lon }) > AREA_RADIUS_KM);
      return scattered ? [] : { kind: 'area', name: shortName(area.name), lat, lon };
    });
}

/** Those most worth naming come first. */
function placesAt(zoom: number, hills: readonly Hill[]): Place[] {
  const towns = TOWNS.map((town): Place => ({ ...town, kind: 'town' }));
  if (zoom < AREAS_FROM_ZOOM) return towns;
  if (zoom < HILLS_FROM_ZOOM) return [...areasOf(hills), ...towns];
  const highest = [...hills].sort((a, b) => b.heightM - a.heightM).slice(0, MOST_HILL_NAMES);
  return [
    ...towns,
    ...highest.map(({ name, lat, lon }): Place => ({ name, lat, lon, kind: 'hill' })),
  ];
}

/** A label's middle, and half its width. */
interface Box extends Offset {
  reach: number;
}

const collide = (a: Box, b: Box): boolean =>
  Math.abs(a.x - b.x) < a.reach + b.reach + GAP && Math.abs(a.y - b.y) < LABEL_FONT_SIZE + GAP;

/** The names that fit in view, clear of each other and as clear of the pins as they can be. */
export function placeLabels(hills: readonly Hill[], camera: Camera, size: Size): MapLabel[] {
  const view = extentInView(camera, size);
  const project = projector(camera);
  const inView = hills.filter((hill) => contains(view, hill));
  const pins = new KDBush(inView.length);
  inView.map(project).forEach(({ x, y }) => pins.add(x, y));
  pins.finish();

  const radius = discRadius(camera.zoom);
  const halfHeight = LABEL_FONT_SIZE / 2 + radius;
  const pinsUnder = ({ x, y, reach }: Box): number =>
    pins.range(x - reach - radius, y - halfHeight, x + reach + radius, y + halfHeight).length;

  const taken: Box[] = [];
  const isFree = (box: Box): boolean =>
    Math.abs(box.x) + box.reach < size.width / 2 &&
    Math.abs(box.y) + 2 * LABEL_FONT_SIZE < size.height / 2 &&
    !taken.some((other) => collide(box, other));

  return placesAt(camera.zoom, inView).flatMap(({ name, kind, lat, lon }) => {
    const { tone, drops, mostPinsCovered } = KINDS[kind];
    const { x, y } = project({ lat, lon });
    const reach = (name.length * LETTER_WIDTH) / 2;
    const [best] = drops
      .map((drop) => ({ x, y: y + drop, reach, drop }))
      .filter(isFree)
      .map((box) => ({ box, covered: pinsUnder(box) }))
      .sort((a, b) => a.covered - b.covered);
    if (!best || best.covered > mostPinsCovered) return [];
    taken.push(best.box);
    return { text: name, lat, lon, tone, drop: best.box.drop };
  });
}
