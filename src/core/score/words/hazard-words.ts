/** A hazard as a badge on a row, and as a title with advice on Detail. */

import { formatTemp, formatWind, type WindUnit } from '@/core/units';
import type { DayScore } from '../rules/day-score';
import { snowLies } from '../rules/factors';
import { type Hazard, type HazardKind, isOutsideWindow } from '../rules/hazards';
import { FRESH_SNOW_MM, STRONG_WIND_KMH } from '../rules/limits';
import type { HourReading } from '../rules/readings';
import { coldestFeelC, fallen, formatMm, highest } from './figures';
import { hazardTiming, whiteoutChance } from './hazard-clauses';
import { timingOutside, WINDOW_NAME } from './timing';

const AVALANCHE = 'check the avalanche forecast where there is one';

const WORDS: Record<HazardKind, { name: string; advice: string }> = {
  stormForceGale: {
    name: 'Storm force',
    advice: 'It may be impossible to stand on high ground. Stay off the hill.',
  },
  gale: {
    name: 'Gale',
    advice: 'Gusts like these can knock you over. Choose a low, sheltered walk instead.',
  },
  thunder: {
    name: 'Thunder',
    advice:
      'Lightning strikes summits and ridges, and storms can come early. Keep off high, open ground, and head down at the first rumble.',
  },
  whiteout: {
    name: 'Whiteout',
    advice:
      'Snow and cloud merge, hiding cornices and drops. Go only if you can navigate by compass and pacing alone.',
  },
  strongWind: {
    name: 'Strong wind',
    advice: 'Walking will be slow and balance hard. Keep off narrow ridges and away from edges.',
  },
  severeChill: {
    name: 'Severe chill',
    advice: 'Bare skin can freeze. Cover your face, and carry spare gloves, layers and a shelter.',
  },
  heavySnow: {
    name: 'Heavy snow',
    advice: `Paths will vanish and drifts build quickly. Allow extra time, and ${AVALANCHE}.`,
  },
  heavyRainOrSnow: {
    name: 'Heavy rain/snow',
    advice:
      'It may fall as rain, sleet or snow. Take full waterproofs and winter kit, and avoid stream crossings.',
  },
  heavyRain: {
    name: 'Heavy rain',
    advice: 'Streams can rise in minutes. Take full waterproofs, and avoid routes that ford them.',
  },
  galeOutsideWindow: {
    name: 'Gale',
    advice: `The score covers only ${WINDOW_NAME}, and gales can come early or linger. Be off high ground, with time in hand.`,
  },
  thunderOutsideWindow: {
    name: 'Thunder',
    advice:
      'Storms can come early or linger. Be off summits and ridges, with time in hand, and watch the sky.',
  },
  coldAndWet: {
    name: 'Cold and wet',
    advice:
      'Cold rain and wind bring on hypothermia quickly. Take full waterproofs and dry layers, and turn back if anyone keeps shivering.',
  },
  snowAndIce: {
    name: 'Snow and ice',
    advice: `Take an ice axe and crampons, know how to use them, and ${AVALANCHE}.`,
  },
  icyGround: {
    name: 'Icy ground',
    advice: 'Paths and rock may be glazed. Carry spikes, or an axe and crampons for steep ground.',
  },
  riversInSpate: {
    name: 'Rivers in spate',
    advice: 'Fords and stepping stones may be impassable. Plan a route that crosses by bridges.',
  },
  freezingRain: {
    name: 'Freezing rain',
    advice: 'Rain freezes on rock and paths. Stay off steep ground.',
  },
  wetRock: { name: 'Wet rock', advice: 'Scrambles will be slippery. Choose an easier route.' },
  driftingSnow: {
    name: 'Drifting snow',
    advice: 'Drifts and cornices build on lee slopes. Allow extra time.',
  },
  thaw: { name: 'Thaw', advice: 'Snow will be soft, and streams high.' },
  whiteoutOutsideWindow: { name: 'Whiteout', advice: 'Be off high ground, with time in hand.' },
  freezingRainOutsideWindow: { name: 'Ice rain', advice: 'Be off high ground, with time in hand.' },
  heavySnowOutsideWindow: { name: 'Snow', advice: 'Be off high ground, with time in hand.' },
  heavyRainOrSnowOutsideWindow: { name: 'Sleet', advice: 'Be off high ground, with time in hand.' },
  heavyRainOutsideWindow: { name: 'Rain', advice: 'Be off high ground, with time in hand.' },
  heat: {
    name: 'Heat',
    advice: 'Start early, carry more water than usual, and cover up against the sun.',
  },
};

export function hazardLabel({ kind, hours }: Hazard): string {
  const { name } = WORDS[kind];
  if (!isOutsideWindow(kind)) return name;
  // The evening one is what catches people out.
  const { early, late } = timingOutside(hours);
  return `${name} ${late ?? early?.replace('until', 'to')}`;
}

/** The gusts, or the steady wind when that is what makes the hours hazardous. */
function windFigure(hours: readonly HourReading[], unit: WindUnit): string {
  const gustKmh = Math.max(...hours.map((hour) => hour.gustKmh ?? 0));
  const windKmh = Math.max(...hours.map((hour) => hour.windKmh ?? 0));
  return gustKmh >= STRONG_WIND_KMH.gust
    ? `gusts to ${formatWind(gustKmh, unit)}`
    : `a steady ${formatWind(windKmh, unit)}`;
}

/** The depth is an average over 9 km, so a summit's fresh snow can be more than all that it shows. */
function snowFigure({ readings: { deepestSnowCm, snow48hMm } }: DayScore): string {
  // A millimetre of water makes about a centimetre of fresh snow.
  const freshCm = Math.round(snow48hMm);
  const lyingCm = deepestSnowCm ?? 0;
  if (!snowLies(lyingCm / 100) || freshCm >= lyingCm) return `about ${freshCm} cm of fresh snow`;
  return `about ${lyingCm} cm lying${freshCm >= FRESH_SNOW_MM.hazard ? `, ${freshCm} cm of it fresh` : ''}`;
}

/** The measurement behind a hazard, where there is one. */
function figure({ kind, hours }: Hazard, day: DayScore, unit: WindUnit): string | undefined {
  const { rainMm, snowMm } = fallen(day);
  switch (kind) {
    case 'stormForceGale':
      return `storm-force gusts to ${formatWind(highest(day, 'gustKmh'), unit)}`;
    case 'gale':
    case 'galeOutsideWindow':
    case 'strongWind':
      return windFigure(
        day.hours.filter(({ hour }) => hours.includes(hour)),
        unit,
      );
    case 'severeChill':
      return `feels like ${formatTemp(coldestFeelC(day))}`;
    case 'heavyRain':
    case 'heavyRainOrSnow':
      return `${formatMm(rainMm + snowMm)} in all`;
    case 'heavySnow':
      return `about ${Math.round(snowMm)} cm in all`;
    case 'snowAndIce':
      return snowFigure(day);
    case 'riversInSpate':
      return `${formatMm(day.readings.rain48hMm)} of rain in 48 h`;
    case 'heat':
      return `up to ${formatTemp(highest(day, 'tempC'))}`;
    default:
      return undefined;
  }
}

function heading({ kind }: Hazard, day: DayScore): string {
  // A storm's hours are those of its gale.
  if (kind === 'stormForceGale') return WORDS.gale.name;
  return kind === 'whiteout' ? `${WORDS.whiteout.name} ${whiteoutChance(day)}` : WORDS[kind].name;
}

export function describeHazard(
  hazard: Hazard,
  day: DayScore,
  unit: WindUnit,
): { title: string; advice: string } {
  const timed = heading(hazard, day) + hazardTiming(hazard, day);
  const measured = figure(hazard, day, unit);
  return { title: measured ? `${timed}: ${measured}` : timed, advice: WORDS[hazard.kind].advice };
}
