/** Names for a map that has no tiles to give them: towns from afar, then areas, then hills. */

import { AREAS } from '@/core/hills/areas';
import type { Hill, Position } from '@/core/hills/hill';
import type { Theme } from '@/shared/ui/theme';
import { type Camera, contains, extentInView, type Offset, projector, type Size } from './camera';
import { dotRadius } from './pins';
import { TOWNS } from './towns';

export const LABEL_FONT_SIZE = 12;
export const LABEL_HALO = 1.5;

export interface Label extends Position {
  text: string;
  tone: keyof Pick<Theme, 'ink' | 'muted' | 'contour'>;
  /** From the position down to the middle of the text, in points. */
  drop: number;
}

const AREAS_FROM_ZOOM = 5.8;
const HILLS_FROM_ZOOM = 8;
const MOST_HILL_NAMES = 150;
// Cabin's mean letter width, and the room that a label keeps around itself.
const LETTER_WIDTH = 0.52 * LABEL_FONT_SIZE;
const LINE_HEIGHT = LABEL_FONT_SIZE + 6;
const GAP = 8;

const mean = (values: number[]): number => values.reduce((a, b) => a + b, 0) / values.length;

const TOWN_LABELS = TOWNS.map(({ name, lat, lon }): Label => ({
  text: name,
  lat,
  lon,
  tone: 'muted',
  drop: 0,
}));

/** "Ben Lawers, Glen Lyon and Rannoch" is "Ben Lawers" on a map. */
const shortName = (area: string): string => area.replace(/^.*: |,.*| \(.*\)| and the .*/g, '');

function areaLabels(hills: readonly Hill[]): Label[] {
  const shown = new Set(hills.map(({ area }) => area));
  return AREAS.filter(({ name }) => shown.has(name))
    .sort((a, b) => (b.hills[0]?.heightM ?? 0) - (a.hills[0]?.heightM ?? 0))
    .map((area) => ({
      text: shortName(area.name),
      lat: mean(area.hills.map(({ lat }) => lat)),
      lon: mean(area.hills.map(({ lon }) => lon)),
      tone: 'contour',
      drop: 0,
    }));
}

const hillLabels = (hills: readonly Hill[], zoom: number): Label[] =>
  [...hills]
    .sort((a, b) => b.heightM - a.heightM)
    .slice(0, MOST_HILL_NAMES)
    .map(({ name, lat, lon }) => ({
      text: name,
      lat,
      lon,
      tone: 'ink',
      drop: dotRadius(zoom) + LINE_HEIGHT / 2 + 1,
    }));

/** The names that fit in view. None covers another, and close up none covers a pin. */
export function placeLabels(hills: readonly Hill[], camera: Camera, size: Size): Label[] {
  const view = extentInView(camera, size);
  const project = projector(camera);
  const inView = hills.filter((hill) => contains(view, hill));
  const closeUp = camera.zoom >= HILLS_FROM_ZOOM;
  const candidates = closeUp
    ? [...TOWN_LABELS, ...hillLabels(inView, camera.zoom)]
    : [...(camera.zoom >= AREAS_FROM_ZOOM ? areaLabels(inView) : []), ...TOWN_LABELS];

  const dot = dotRadius(camera.zoom);
  const taken: (Offset & Size)[] = closeUp
    ? inView.map((hill) => ({ ...project(hill), width: dot, height: dot }))
    : [];
  return candidates.filter((label) => {
    const { x, y: top } = project(label);
    const y = top + label.drop;
    const width = label.text.length * LETTER_WIDTH + GAP;
    const fits =
      2 * Math.abs(x) + width <= size.width &&
      2 * Math.abs(y) + LINE_HEIGHT <= size.height &&
      taken.every(
        (box) =>
          2 * Math.abs(box.x - x) >= box.width + width ||
          2 * Math.abs(box.y - y) >= box.height + LINE_HEIGHT,
      );
    if (fits) taken.push({ x, y, width, height: LINE_HEIGHT });
    return fits;
  });
}
