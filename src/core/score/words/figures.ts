/** The figures that sentences quote. Each is over the known hours of the window, unless it is given others. */

import { formatMetres } from '@/core/units';
import { sum } from '../arithmetic';
import type { DayScore, Gap } from '../rules/day-score';
import { feelsLikePoints, snowLies } from '../rules/factors';
import { feelsLikeC } from '../rules/feels-like';
import type { HazardKind } from '../rules/hazards';
import { FRESH_SNOW_MM } from '../rules/limits';
import type { HourReading } from '../rules/readings';
import { windowOf } from '../rules/summit';

type Quantity = 'windKmh' | 'gustKmh' | 'tempC' | 'precipMm';

export const known = (day: DayScore, quantity: Quantity): number[] =>
  windowOf(day.hours).flatMap((hour) => hour[quantity] ?? []);

export const highest = (day: DayScore, quantity: Quantity): number =>
  Math.max(...known(day, quantity));

export const hoursWhere = (day: DayScore, test: (hour: HourReading) => boolean): number[] =>
  windowOf(day.hours)
    .filter(test)
    .map(({ hour }) => hour);

export const wetHours = (day: DayScore): number[] =>
  hoursWhere(day, ({ precipMm }) => Boolean(precipMm));

export const readingsAt = (day: DayScore, hours: readonly number[]): HourReading[] =>
  day.hours.filter(({ hour }) => hours.includes(hour));

export const highestAt = (day: DayScore, hours: readonly number[], quantity: Quantity): number =>
  Math.max(...readingsAt(day, hours).flatMap((reading) => reading[quantity] ?? []));

export const fallMmAt = (day: DayScore, hours: readonly number[]): number =>
  sum(readingsAt(day, hours).map(({ precipMm }) => precipMm ?? 0));

export const hasHazard = (day: DayScore, wanted: HazardKind): boolean =>
  day.hazards.some(({ kind }) => kind === wanted);

export const lacks = (day: DayScore, ...gaps: Gap[]): boolean =>
  gaps.some((gap) => day.gaps.includes(gap));

/** Unlike `lacks`, this does not count precipitation that is missing only from the days before. */
export const lacksHours = (day: DayScore, gaps: readonly Gap[]): boolean =>
  gaps.some((gap) =>
    gap === 'precip'
      ? hoursWhere(day, ({ precipMm }) => precipMm === null).length > 0
      : lacks(day, gap),
  );

const feelsLike = (day: DayScore): number[] =>
  windowOf(day.hours).flatMap(({ tempC, windKmh }) =>
    tempC === null ? [] : feelsLikeC(tempC, windKmh ?? 0),
  );

export const coldestFeelC = (day: DayScore): number => Math.min(...feelsLike(day));

/** The warmest hour if the heat costs more points than the cold, and otherwise the coldest. */
export function harshestFeelC(day: DayScore): number {
  const coldest = coldestFeelC(day);
  const warmest = Math.max(...feelsLike(day));
  return feelsLikePoints(warmest) < feelsLikePoints(coldest) ? warmest : coldest;
}

export const isInCloud = ({ cloud }: HourReading): boolean => cloud !== null && cloud !== 'none';

export const cloudChance = (day: DayScore): 'likely' | 'possible' =>
  windowOf(day.hours).some(({ cloud }) => cloud === 'likely') ? 'likely' : 'possible';

/**
 * The one depth that a day may quote. What lies is an average over 9 km, so a summit's fresh snow can
 * be more than all that it shows.
 */
export function snowDepth({ readings: { deepestSnowCm, snow48hMm } }: DayScore): string {
  // A millimetre of water makes about a centimetre of fresh snow.
  const freshCm = Math.round(snow48hMm);
  const lyingCm = deepestSnowCm ?? 0;
  if (!snowLies(lyingCm / 100) || freshCm >= lyingCm) return `about ${freshCm} cm of fresh snow`;
  const fresh = freshCm >= FRESH_SNOW_MM.hazard ? `, ${freshCm} cm of it fresh` : '';
  return `about ${lyingCm} cm of snow lying${fresh}`;
}

/** A tenth of a millimetre matters only when there is little. */
export const formatMm = (mm: number): string =>
  `${mm < 10 ? Number(mm.toFixed(1)) : Math.round(mm)} mm`;

/** Rounded down, so that it is never overstated. */
export const formatVisibility = (metres: number): string =>
  metres < 1000 ? formatMetres(Math.max(metres, 10)) : `${Math.floor(metres / 1000)} km`;
