/** The hills near those that the user has starred or opened: where they go if the plan changes. */

import { weakMapMemoize } from 'reselect';
import { distanceKm } from '@/core/hills/distance';
import type { Hill } from '@/core/hills/hill';

const WITHIN_KM = 15;

/** Over 15 km of latitude. Comparing these first spares most of the trigonometry. */
const WITHIN_DEGREES = 0.14;

/** A phone can keep the app alive for weeks, so an opened hill is not remembered for ever. */
const OPENED_REMEMBERED = 10;

/** Notes the hills that are open, and gives a way to list the second choices, which costs more. */
type SecondChoices = (open: readonly Hill[], favourites: readonly Hill[]) => () => Hill[];

export function createSecondChoices(catalogue: readonly Hill[]): SecondChoices {
  const near = weakMapMemoize((first: Hill) =>
    catalogue.filter(
      (hill) =>
        Math.abs(hill.lat - first.lat) < WITHIN_DEGREES && distanceKm(first, hill) <= WITHIN_KM,
    ),
  );
  let opened: Hill[] = [];

  return (open, favourites) => {
    opened = [...new Set([...open, ...opened])].slice(0, OPENED_REMEMBERED);
    return () => [...new Set([...opened, ...favourites].flatMap((first) => near(first)))];
  };
}
