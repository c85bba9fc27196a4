import { distanceKm, nearestFirst } from './distance';
import type { Position } from './hill';

/**
 * The six areas of the Scottish Avalanche Information Service. The circles are model-labelled, not
 * the service's own boundaries. The app's areas would not do: they run on to hills far outside.
 */
const AREAS = [
  { name: 'Northern Cairngorms', path: 'northern-cairngorms', lat: 57.09, lon: -3.66, km: 15 },
  { name: 'Southern Cairngorms', path: 'southern-cairngorms', lat: 56.91, lon: -3.33, km: 15 },
  { name: 'Lochaber', path: 'lochaber', lat: 56.8, lon: -4.94, km: 12 },
  { name: 'Glen Coe', path: 'glencoe', lat: 56.63, lon: -5, km: 14 },
  { name: 'Creag Meagaidh', path: 'creag-meagaidh', lat: 56.95, lon: -4.6, km: 8 },
  { name: 'Torridon', path: 'torridon', lat: 57.55, lon: -5.47, km: 18 },
];

/** Undefined outside every area. Where two overlap, the nearer one. */
export function avalancheForecastFor(hill: Position): { area: string; url: string } | undefined {
  const nearest = nearestFirst(AREAS, hill).find((area) => distanceKm(hill, area) <= area.km);
  return nearest && { area: nearest.name, url: `https://www.sais.gov.uk/${nearest.path}/` };
}
