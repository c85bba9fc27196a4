/** Web Mercator, north up, with the zoom levels of Mapbox and MapLibre. Gestures call the worklets. */

import type { Position } from '@/core/hills/hill';

/** The position at the middle of the map, and how close it is seen from. */
export interface Camera extends Position {
  zoom: number;
}

export interface Size {
  width: number;
  height: number;
}

/** Points right of, and down from, the middle of the map. */
export interface Offset {
  x: number;
  y: number;
}

export interface Extent {
  north: number;
  south: number;
  east: number;
  west: number;
}

export const MIN_ZOOM = 3;
export const MAX_ZOOM = 13;

const WORLD_WIDTH_AT_ZOOM_0 = 512;
const CLOSEST_FIT_ZOOM = 10;
const FIT_MARGIN = 28;

function clamp(value: number, min: number, max: number): number {
  'worklet';
  return Math.min(Math.max(value, min), max);
}

/** Latitude stretched so that, like longitude, each degree takes the same room on the map. */
function stretch(lat: number): number {
  'worklet';
  return (Math.asinh(Math.tan((lat * Math.PI) / 180)) * 180) / Math.PI;
}

function unstretch(degrees: number): number {
  'worklet';
  return (Math.atan(Math.sinh((degrees * Math.PI) / 180)) * 180) / Math.PI;
}

function pointsPerDegree(zoom: number): number {
  'worklet';
  return (WORLD_WIDTH_AT_ZOOM_0 * 2 ** zoom) / 360;
}

export function projector(camera: Camera): (position: Position) => Offset {
  'worklet';
  const scale = pointsPerDegree(camera.zoom);
  const middle = stretch(camera.lat);
  return ({ lat, lon }) => ({ x: (lon - camera.lon) * scale, y: (middle - stretch(lat)) * scale });
}

export function positionAt(camera: Camera, { x, y }: Offset): Position {
  'worklet';
  const scale = pointsPerDegree(camera.zoom);
  return { lat: unstretch(stretch(camera.lat) - y / scale), lon: camera.lon + x / scale };
}

/** The ground moves with the finger. */
export function dragged(camera: Camera, { x, y }: Offset): Camera {
  'worklet';
  const { lat, lon } = positionAt(camera, { x: -x, y: -y });
  return { lat, lon, zoom: camera.zoom };
}

/** The ground at `focus` stays where it is. */
export function zoomed(camera: Camera, levels: number, focus: Offset): Camera {
  'worklet';
  const { lat, lon } = positionAt(camera, focus);
  return dragged({ lat, lon, zoom: clamp(camera.zoom + levels, MIN_ZOOM, MAX_ZOOM) }, focus);
}

export const contains = (extent: Extent, { lat, lon }: Position): boolean =>
  lat <= extent.north && lat >= extent.south && lon <= extent.east && lon >= extent.west;

export const nearestWithin = (extent: Extent, camera: Camera): Camera => ({
  lat: clamp(camera.lat, extent.south, extent.north),
  lon: clamp(camera.lon, extent.west, extent.east),
  zoom: camera.zoom,
});

export function extentInView(camera: Camera, { width, height }: Size): Extent {
  const { lat: north, lon: west } = positionAt(camera, { x: -width / 2, y: -height / 2 });
  const { lat: south, lon: east } = positionAt(camera, { x: width / 2, y: height / 2 });
  return { north, south, east, west };
}

export function extentOf(positions: readonly Position[]): Extent {
  const lats = positions.map(({ lat }) => lat);
  const lons = positions.map(({ lon }) => lon);
  return {
    north: Math.max(...lats),
    south: Math.min(...lats),
    east: Math.max(...lons),
    west: Math.min(...lons),
  };
}

/** The closest view of the whole extent, with a margin around it. */
export function cameraFitting({ north, south, east, west }: Extent, size: Size): Camera {
  const room = (side: number): number => Math.max(side - 2 * FIT_MARGIN, 1);
  const scale = Math.min(
    room(size.width) / (east - west),
    room(size.height) / (stretch(north) - stretch(south)),
  );
  return {
    lat: unstretch((stretch(north) + stretch(south)) / 2),
    lon: (east + west) / 2,
    zoom: clamp(Math.log2(scale / pointsPerDegree(0)), MIN_ZOOM, CLOSEST_FIT_ZOOM),
  };
}
