/** The wind's direction, and its gusts as they may be quoted. */

import { WIND_UNIT_NAMES, windIn, type WindUnit } from '@/core/units';
import type { DayScore } from '../rules/day-score';
import { GALE } from '../rules/limits';
import { COMPASS_POINTS, type CompassPoint, type HourReading } from '../rules/readings';
import type { Clause } from './clause';
import { readingsAt } from './figures';

/** A gust just short of a gale would round up to the very figure at which the score is capped. */
export function shownGust(kmh: number, unit: WindUnit): number {
  const rounded = Math.round(windIn(unit, kmh));
  if (kmh >= GALE.gustKmh) return rounded;
  return Math.min(rounded, Math.round(windIn(unit, GALE.gustKmh)) - 1);
}

export const formatGust = (kmh: number, unit: WindUnit): string =>
  `${shownGust(kmh, unit)} ${WIND_UNIT_NAMES[unit]}`;

const DIRECTION_NAMES: Record<CompassPoint, string> = {
  N: 'northerly',
  NE: 'north-easterly',
  E: 'easterly',
  SE: 'south-easterly',
  S: 'southerly',
  SW: 'south-westerly',
  W: 'westerly',
  NW: 'north-westerly',
};

const POINT_DEG = 45;

/** Clockwise from north. */
export const bearingDeg = (point: CompassPoint): number =>
  (COMPASS_POINTS.indexOf(point) - COMPASS_POINTS.indexOf('N')) * POINT_DEG;

/** The shorter way round, positive when clockwise. */
const turnDeg = (from: CompassPoint, to: CompassPoint): number =>
  ((bearingDeg(to) - bearingDeg(from) + 540) % 360) - 180;

const knownPoints = (hours: readonly HourReading[]): CompassPoint[] =>
  hours.flatMap(({ windFrom }) => windFrom ?? []);

/** The commonest point, if every known hour is within a point of it. */
function prevailing(points: readonly CompassPoint[]): string | undefined {
  const count = (wanted: CompassPoint): number => points.filter((point) => point === wanted).length;
  const distinct = [...new Set(points)];
  const [commonest] = distinct.sort((a, b) => count(b) - count(a));
  const isSteady =
    commonest && distinct.every((point) => Math.abs(turnDeg(commonest, point)) <= POINT_DEG);
  return isSteady ? DIRECTION_NAMES[commonest] : undefined;
}

/** "westerly", or "southerly veering westerly". Undefined when no hour has a direction. */
export function directionThroughDay(hours: readonly HourReading[]): string | undefined {
  const points = knownPoints(hours);
  const [first, last] = [points[0], points.at(-1)];
  if (!first || !last) return undefined;
  const turn = turnDeg(first, last);
  if (Math.abs(turn) <= POINT_DEG) return prevailing(points) ?? 'variable';
  const change = Math.abs(turn) === 180 ? 'then' : turn > 0 ? 'veering' : 'backing';
  return `${DIRECTION_NAMES[first]} ${change} ${DIRECTION_NAMES[last]}`;
}

/** "strong gusts", which reads "strong westerly gusts" where `hours` agree on a direction. */
export function windPhrase(
  day: DayScore,
  hours: readonly number[],
  adjective: string,
  noun: string,
): Clause {
  const direction = prevailing(knownPoints(readingsAt(day, hours)));
  return {
    what: `${adjective} ${noun}`.trimStart(),
    directed: direction && `${adjective} ${direction} ${noun}`.trimStart(),
    spell: { hours },
    covers: ['wind', 'gust'],
  };
}
