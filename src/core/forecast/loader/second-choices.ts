/** The hills near those that the user has starred or opened: where they go if the plan changes. */

import { distanceKm } from '@/core/hills/distance';
import type { Hill } from '@/core/hills/hill';

const WITHIN_KM = 15;

/** Over 15 km of latitude. Comparing these first spares most of the trigonometry. */
const WITHIN_DEGREES = 0.14;

/** Remembers every first choice that it is given, and returns all their second choices. */
export function createSecondChoices(
  catalogue: readonly Hill[],
): (firstChoices: readonly Hill[]) => Hill[] {
  const known = new Set<Hill>();
  const found = new Set<Hill>();

  return (firstChoices) => {
    for (const first of firstChoices.filter((hill) => !known.has(hill))) {
      known.add(first);
      catalogue.forEach((hill) => {
        if (Math.abs(hill.lat - first.lat) > WITHIN_DEGREES || found.has(hill)) return;
        if (distanceKm(first, hill) <= WITHIN_KM) found.add(hill);
      });
    }
    return [...found];
  };
}
