import type { Hill, HillId, Position } from '@/core/hills/hill';
import type { ScoreLook } from '@/core/picks/score-look';
import type { Camera, Size } from './camera';

export interface PinKind extends Pick<ScoreLook, 'style' | 'flag'> {
  isStale: boolean;
  isPartial: boolean;
}

export interface MapPin extends PinKind {
  hill: Hill;
}

/** A pin is a stack of discs, each a `share` of a plain dot's radius and `grow` points more. */
export interface Disc {
  colour: string;
  share: number;
  grow: number;
}

export interface Discs extends Disc {
  hills: readonly Hill[];
}

export interface HillMapProps {
  pins: readonly MapPin[];
  /** The hills to keep in view, if not the pins': a minimum score changes those with each forecast. */
  fitTo?: readonly Hill[];
  selectedId: HillId | null;
  /** The selected hill's row is laid over the foot of the map, and its pin must stay clear of it. */
  cardHeight: number;
  onSelect(id: HillId | null): void;
  onVisibleHills(hills: readonly Hill[]): void;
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
