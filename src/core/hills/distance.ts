import type { Position } from './hill';

const EARTH_RADIUS_KM = 6371.0088;
const RADIANS_PER_DEGREE = Math.PI / 180;

/** As the crow flies, by the haversine formula. */
export function distanceKm(a: Position, b: Position): number {
  const halfLat = Math.sin(((b.lat - a.lat) * RADIANS_PER_DEGREE) / 2);
  const halfLon = Math.sin(((b.lon - a.lon) * RADIANS_PER_DEGREE) / 2);
  const narrowing = Math.cos(a.lat * RADIANS_PER_DEGREE) * Math.cos(b.lat * RADIANS_PER_DEGREE);
  const haversine = halfLat * halfLat + narrowing * halfLon * halfLon;
  // Rounding can carry opposite ends of the Earth just past 1.
  return 2 * EARTH_RADIUS_KM * Math.asin(Math.sqrt(Math.min(haversine, 1)));
}

export function nearestFirst<Place extends Position>(
  places: readonly Place[],
  position: Position,
): Place[] {
  return places
    .map((place) => ({ place, km: distanceKm(position, place) }))
    .sort((a, b) => a.km - b.km)
    .map(({ place }) => place);
}
