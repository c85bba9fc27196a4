/** How each hazard reads in a summary. */

import { formatTemp } from '@/core/units';
import type { DayScore, Gap } from '../day-score';
import type { Hazard, HazardKind } from '../hazards';
import { STRONG_WIND_KMH } from '../rules';
import type { Clause } from './clause';
import { winterClause } from './factor-clauses';
import { cloudChance, coldestFeelC, highest, hoursWhere, lacks } from './figures';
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
  if (kind === 'galeOutsideWindow' || kind === 'thunderOutsideWindow') {
    const { early, late } = timingOutside(hours);
    return early && late ? ` ${early} and again ${late}` : ` ${early ?? late}`;
  }
  return timing(hours, { hasGaps: day.score === null || lacks(day, ...(DEPENDS_ON[kind] ?? [])) });
}

/** A whiteout is no surer than the cloud that causes it. */
export const whiteoutChance = (day: DayScore): string =>
  hoursWhere(day, ({ cloud }) => cloud === 'possible').length > 0 ? cloudChance(day) : 'likely';

const WIND = ['wind', 'gust'] as const;
const WET = ['ground', 'falling'] as const;

function untimed(kind: HazardKind, day: DayScore): Clause {
  switch (kind) {
    case 'stormForceGale':
      return { what: 'storm-force gusts', effect: ' will blow you over', covers: WIND };
    case 'gale':
      return { what: 'gale-force gusts', effect: ' could knock you over', covers: WIND };
    case 'thunder':
      return { what: 'thunder', effect: ', with a risk of lightning on the tops', covers: [] };
    case 'whiteout':
      return {
        what: `whiteout ${whiteoutChance(day)}`,
        effect: ', hiding edges and slopes',
        covers: ['visibility', 'cloud'],
      };
    case 'strongWind':
      return highest(day, 'gustKmh') >= STRONG_WIND_KMH.gust
        ? { what: 'strong gusts', effect: ' will upset your balance', covers: WIND }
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
      return { what: 'gale', covers: [] };
    case 'thunderOutsideWindow':
      return { what: 'thunder', covers: [] };
    case 'coldAndWet':
      return {
        what: 'cold, wet and windy',
        effect: ', a hypothermia risk',
        covers: ['temp', 'falling'],
      };
    case 'snowAndIce':
    case 'icyGround':
      return winterClause(day) ?? { what: 'icy ground likely', covers: ['ground'] };
    case 'riversInSpate':
      return { what: 'rivers in spate', effect: ' may be impassable', covers: ['ground'] };
    case 'heat':
      return {
        what: 'tiring heat',
        effect: `, up to ${formatTemp(highest(day, 'tempC'))}`,
        covers: ['temp'],
      };
  }
}

export const hazardClause = (hazard: Hazard, day: DayScore): Clause => ({
  when: hazardTiming(hazard, day),
  ...untimed(hazard.kind, day),
});
