/** When a hazard holds, and how sure it is. */

import type { DayScore, Gap } from '../rules/day-score';
import { FAMILY_OF, type Hazard, type HazardFamily, type HazardKind } from '../rules/hazards';
import { STORM_FORCE_GUST_KMH, STRONG_WIND_KMH, WINDOW } from '../rules/limits';
import type { HourReading } from '../rules/readings';
import { lacksHours, readingsAt } from './figures';
import type { Spell } from './timing';

interface Behaviour {
  /** It comes with rain or snow, and is timed as they are. */
  isFall?: true;
  /** Beyond wind, gust and temperature, what its start and end depend on. */
  dependsOn?: readonly Gap[];
  /** The danger stays on the ground after the weather has gone. */
  lingers?: true;
  /** Where an hour's readings can show that it has gone. */
  isGone?: (hour: HourReading) => boolean;
}

const FALL = { isFall: true, dependsOn: ['precip'] } as const;

const BEHAVIOUR: Partial<Record<HazardFamily, Behaviour>> = {
  wind: { isGone: ({ gustKmh }) => (gustKmh ?? Infinity) < STRONG_WIND_KMH.gust },
  thunder: { isFall: true, dependsOn: ['thunder'], isGone: ({ thunder }) => thunder === 'none' },
  whiteout: { dependsOn: ['visibility', 'cloud', 'precip'] },
  freezingRain: { isFall: true, dependsOn: ['thunder'], lingers: true },
  heavyFall: { ...FALL, isGone: ({ precipMm }) => precipMm === 0 },
  coldAndWet: FALL,
  wetRock: { ...FALL, lingers: true },
  driftingSnow: { lingers: true },
};

const behaviourOf = (kind: HazardKind): Behaviour => BEHAVIOUR[FAMILY_OF[kind]] ?? {};

export const isFall = (kind: HazardKind): boolean => behaviourOf(kind).isFall ?? false;

export function spellOf({ kind, hours }: Hazard, day: DayScore): Spell {
  const { dependsOn = [] } = behaviourOf(kind);
  // A weather code is for the moment of its stamp, as well as the hour that led to it.
  const runsOn =
    FAMILY_OF[kind] === 'freezingRain' ||
    (FAMILY_OF[kind] === 'thunder' && chanceOf({ kind, hours }, day) === 'likely');
  return {
    hours,
    isFall: isFall(kind),
    runsOn,
    hasGaps: day.score === null || lacksHours(day, dependsOn),
  };
}

/** The hour by which it is forecast to be over, or infinity where that cannot be said. */
export function overByHour(hazard: Hazard, day: DayScore): number {
  const { lingers, isGone } = behaviourOf(hazard.kind);
  const last = hazard.hours.at(-1);
  if (last === undefined || lingers || spellOf(hazard, day).hasGaps) return Infinity;
  // A hazard holds only its scored hours, though it may run on into the evening.
  if (!isGone) return last < WINDOW.lastHour ? last + 1 : Infinity;
  return day.hours.find((reading) => reading.hour > last && isGone(reading))?.hour ?? Infinity;
}

/** For thunder and a whiteout, which is no surer than the cloud that causes it. */
export function chanceOf({ kind, hours }: Hazard, day: DayScore): string | undefined {
  const family = FAMILY_OF[kind];
  if (family !== 'thunder' && family !== 'whiteout') return undefined;
  const grades = readingsAt(day, hours).map((hour) =>
    family === 'thunder' ? hour.thunder : hour.cloud,
  );
  return grades.includes('possible') && !grades.includes('likely') ? 'possible' : 'likely';
}

/** The hours of a gale in which it reaches storm force. */
export const stormHours = ({ hours }: Hazard, day: DayScore): number[] =>
  readingsAt(day, hours)
    .filter(({ gustKmh }) => (gustKmh ?? 0) >= STORM_FORCE_GUST_KMH)
    .map(({ hour }) => hour);
