import type { Hill, HillId, Position } from '@/core/hills/hill';
import type { Band } from '@/core/score/rules/bands';
import type { Camera, Size } from './camera';
import type { Discs } from './pins';

export interface MapPin {
  hill: Hill;
  band: Band | 'none';
  hazard: boolean;
}

export interface HillMapProps {
  pins: readonly MapPin[];
  /** The hills to keep in view, if not the pins': a minimum score changes those with each forecast. */
  fitTo?: readonly Hill[];
  selectedId: HillId | null;
  /** The selected hill's row is laid over the foot of the map, and its pin must stay clear of it. */
  cardHeight: number;
  onSelect(id: HillId | null): void;
  onVisibleHills(ids: HillId[]): void;
}

/** A surface (Mapbox, MapLibre or SVG) only draws and moves. MapFrame decides everything else. */
export interface SurfaceProps {
  size: Size;
  /** Where the map last came to rest, or is on its way to. */
  camera: Camera;
  /** Set when the app, not a finger, moves the map. */
  goal: Camera | null;
  /** The hills that may be named. */
  hills: readonly Hill[];
  /** Lowest first. */
  discs: readonly Discs[];
  onSettle(camera: Camera): void;
  onTap(position: Position): void;
}
