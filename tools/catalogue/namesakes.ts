/** Tells apart the hills that share both a name and an area. */

import { distanceKm } from '@/core/hills/distance';
import type { HillId, Position } from '@/core/hills/hill';
import { plainSpelling } from '@/core/hills/spelling';
import type { ListedHill } from './dobih';

const COMPASS_POINTS = ['N', 'NE', 'E', 'SE', 'S', 'SW', 'W', 'NW'];

/** Beyond this a higher hill places nothing, and the nearest of any height serves better. */
const NEARBY_KM = 10;

function compassPoint(from: Position, to: Position): string | undefined {
  const east = (to.lon - from.lon) * Math.cos((from.lat * Math.PI) / 180);
  const turns = Math.atan2(east, to.lat - from.lat) / (2 * Math.PI);
  return COMPASS_POINTS.at(Math.round(turns * COMPASS_POINTS.length));
}

function withSharedName(hills: Iterable<ListedHill>): ListedHill[] {
  const byName = new Map<string, ListedHill[]>();
  for (const hill of hills) {
    const name = plainSpelling(hill.name);
    byName.set(name, [...(byName.get(name) ?? []), hill]);
  }
  return [...byName.values()].filter((namesakes) => namesakes.length > 1).flat();
}

/** "2 km E of Sgurr na Lapaich": the nearest higher hill whose own name leaves no doubt. */
export function whereaboutsOfNamesakes(
  hills: readonly ListedHill[],
  areas: Iterable<ReadonlySet<ListedHill>>,
): Record<HillId, string> {
  const ambiguous = new Set(withSharedName(hills));
  const landmarks = hills.filter((hill) => !ambiguous.has(hill));

  function whereaboutsOf(hill: ListedHill): string {
    const around = landmarks
      .map((landmark) => ({ landmark, km: distanceKm(landmark, hill) }))
      .sort((a, b) => a.km - b.km);
    const nearest =
      around.find(({ landmark, km }) => landmark.heightM > hill.heightM && km <= NEARBY_KM) ??
      around[0];
    if (!nearest) return hill.gridRef;
    const { landmark, km } = nearest;
    // "Beinn Eighe - Ruadh-stac Mor" is known by its first half.
    const [name] = landmark.name.split(' - ');
    return `${Math.max(1, Math.round(km))} km ${compassPoint(landmark, hill)} of ${name}`;
  }

  const namesakes = [...areas].flatMap(withSharedName);
  return Object.fromEntries(namesakes.map((hill) => [hill.id, whereaboutsOf(hill)]));
}
