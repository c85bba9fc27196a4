/** How each hazard reads in a summary. */

import { formatTemp, formatWind, type WindUnit } from '@/core/units';
import type { DayScore, Gap } from '../rules/day-score';
import { type Hazard, type HazardKind, isOutsideWindow } from '../rules/hazards';
import { STORM_FORCE_GUST_KMH, STRONG_WIND_KMH } from '../rules/limits';
import type { Clause } from './clause';
import { winterClause } from './factor-clauses';
import { cloudChance, coldestFeelC, highest, hoursWhere, lacksHours } from './figures';
import { timing, timingOutside } from './timing';

/** Beyond wind, gust and temperature, what a hazard's start and end depend on. */
const DEPENDS_ON: Partial<Record<HazardKind, Gap[]>> = {
  thunder: ['thunder'],
  whiteout: ['visibility', 'cloud', 'precip'],
  heavySnow: ['precip'],
  heavyRainOrSnow: ['precip'],
  heavyRain: ['precip'],
  coldAndWet: ['precip'],
};

/** It starts with its own space, and is empty for the state of the ground. */
export function hazardTiming({ kind, hours }: Hazard, day: DayScore): string {
  if (isOutsideWindow(kind)) {
    const { early, late } = timingOutside(hours);
    return early && late ? ` ${early} and again ${late}` : ` ${early ?? late}`;
  }
  return timing(hours, { hasGaps: day.score === null || lacksHours(day, DEPENDS_ON[kind] ?? []) });
}

/** A whiteout is no surer than the cloud that causes it. */
export const whiteoutChance = (day: DayScore): string =>
  hoursWhere(day, ({ cloud }) => cloud === 'possible').length > 0 ? cloudChance(day) : 'likely';

const WIND = ['wind', 'gust'] as const;
const WET = ['ground', 'falling'] as const;

function wording({ kind, hours }: Hazard, day: DayScore, unit: WindUnit): Clause {
  const gustKmh = highest(day, 'gustKmh');
  const gusts = `gusts to ${formatWind(gustKmh, unit)}`;
  switch (kind) {
    case 'stormForceGale': {
      const storm = { what: `storm-force ${gusts}`, effect: ' will blow you over', covers: WIND };
      const stormHours = hoursWhere(day, (hour) => (hour.gustKmh ?? 0) >= STORM_FORCE_GUST_KMH);
      // The gale's hours would overstate the storm, and the storm's would hide the gale.
      return stormHours.length < hours.length ? { ...storm, when: '' } : storm;
    }
    case 'gale':
      return { what: `gale-force ${gusts}`, effect: ' could knock you over', covers: WIND };
    case 'thunder':
      return { what: 'thunder', effect: ' makes the tops dangerous', covers: [] };
    case 'whiteout':
      return {
        what: `whiteout ${whiteoutChance(day)}`,
        effect: ', hiding edges and slopes',
        covers: ['visibility', 'cloud'],
      };
    case 'strongWind':
      return gustKmh >= STRONG_WIND_KMH.gust
        ? { what: `strong ${gusts}`, effect: ' will upset your balance', covers: WIND }
        : { what: 'strong wind', effect: ' will make walking hard', covers: WIND };
    case 'severeChill':
      return {
        what: 'severe chill',
        effect: `, feeling like ${formatTemp(coldestFeelC(day))}`,
        covers: ['temp'],
      };
    case 'heavySnow':
      return { what: 'heavy snow', effect: ' will make for slow going', covers: WET };
    case 'heavyRainOrSnow':
      return { what: 'heavy rain or snow', effect: ' will soak and chill you', covers: WET };
    case 'heavyRain':
      return { what: 'heavy rain', effect: ' will soak you', covers: WET };
    case 'galeOutsideWindow':
    case 'thunderOutsideWindow':
      return {
        what: kind === 'galeOutsideWindow' ? 'gale' : 'thunder',
        effect: timingOutside(hours).early ? undefined : ', so be down well before',
        covers: [],
      };
    case 'coldAndWet':
      return {
        what: 'cold, wet and windy',
        effect: ', a hypothermia risk',
        covers: [...WIND, 'temp', 'falling'],
      };
    case 'snowAndIce':
    case 'icyGround':
      return winterClause(day) ?? { what: 'icy ground likely', covers: ['ground'] };
    case 'riversInSpate':
      return { what: 'rivers in spate', effect: ' may be impassable', covers: ['ground'] };
    case 'freezingRain':
      return { what: 'freezing rain', covers: [] };
    case 'wetRock':
      return { what: 'wet rock', covers: [] };
    case 'driftingSnow':
      return { what: 'drifting snow', covers: [] };
    case 'thaw':
      return { what: 'thaw', covers: [] };
    case 'whiteoutOutsideWindow':
      return { what: 'whiteout', covers: [] };
    case 'freezingRainOutsideWindow':
      return { what: 'ice rain', covers: [] };
    case 'heavySnowOutsideWindow':
      return { what: 'snow', covers: [] };
    case 'heavyRainOrSnowOutsideWindow':
      return { what: 'sleet', covers: [] };
    case 'heavyRainOutsideWindow':
      return { what: 'rain', covers: [] };
    case 'heat':
      return {
        what: 'tiring heat',
        effect: `, up to ${formatTemp(highest(day, 'tempC'))}`,
        covers: ['temp'],
      };
  }
}

export const hazardClause = (hazard: Hazard, day: DayScore, unit: WindUnit): Clause => ({
  when: hazardTiming(hazard, day),
  ...wording(hazard, day, unit),
});
