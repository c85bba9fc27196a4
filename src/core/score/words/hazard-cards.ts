/** A day's hazards as Detail gives them: one card for each kind of weather, worst first. */

import { formatTemp, formatWind, type WindUnit } from '@/core/units';
import type { DayScore } from '../rules/day-score';
import { type HazardLevel, LEVEL_OF } from '../rules/hazard-levels';
import {
  FAMILY_OF,
  hasGale,
  type Hazard,
  type HazardFamily,
  type HazardKind,
  isOutsideWindow,
  worstOfEachFamily,
} from '../rules/hazards';
import { STRONG_WIND_KMH } from '../rules/limits';
import { coldestFeelC, fallMmAt, formatMm, highestAt, snowDepth } from './figures';
import { chanceOf, overByHour, spellOf, stormHours } from './hazard-spells';
import { hazardAdvice, hazardName } from './hazard-words';
import { timing } from './timing';
import { formatGust } from './wind-words';

export interface HazardCard {
  family: HazardFamily;
  level: HazardLevel;
  /** What, when and how much, the worst first. Each figure is for the hours on its own line. */
  lines: string[];
  advice: string;
  /** Infinity when it lasts, or its end is unknown. */
  overByHour: number;
  /** The avalanche forecast belongs beside it. */
  isSnow: boolean;
}

const SNOW_KINDS: readonly HazardKind[] = [
  'whiteout',
  'heavySnow',
  'heavyRainOrSnow',
  'whiteoutOutsideWindow',
  'heavySnowOutsideWindow',
  'heavyRainOrSnowOutsideWindow',
  'driftingSnow',
  'snowAndIce',
];

function line(name: string, hazard: Hazard, day: DayScore, figure?: string): string {
  return `${name}${timing(spellOf(hazard, day))}${figure ? `: ${figure}` : ''}`;
}

/** The gusts, or the steady wind when that is what makes the hours hazardous. */
function windFigure({ hours }: Hazard, day: DayScore, unit: WindUnit): string {
  const gustKmh = highestAt(day, hours, 'gustKmh');
  return gustKmh >= STRONG_WIND_KMH.gust
    ? `gusts to ${formatGust(gustKmh, unit)}`
    : `a steady ${formatWind(highestAt(day, hours, 'windKmh'), unit)}`;
}

/** A lesser wind's hours take in those of the greater, so it gives no figure of its own. */
function galeLines(gale: Hazard, day: DayScore, figure: string): string[] {
  const storm = { ...gale, hours: stormHours(gale, day) };
  if (storm.hours.length === 0) return [line(hazardName('gale'), gale, day, figure)];
  return [
    line(hazardName('stormForceGale'), storm, day, figure),
    ...(storm.hours.length < gale.hours.length ? [line(hazardName('gale'), gale, day)] : []),
  ];
}

/** For a gale both in the scored hours and outside them. */
function twoGaleLines(scored: Hazard, outside: Hazard, day: DayScore, unit: WindUnit): string[] {
  const peakKmh = ({ hours }: Hazard): number => highestAt(day, hours, 'gustKmh');
  const linesOf = (gale: Hazard): string[] => galeLines(gale, day, windFigure(gale, day, unit));
  if (peakKmh(outside) <= peakKmh(scored)) return [...linesOf(scored), ...linesOf(outside)];
  const becomesStorm = scored.kind === 'gale' && stormHours(outside, day).length > 0;
  if (becomesStorm) return [...linesOf(outside).slice(0, 1), ...linesOf(scored)];
  const worse = `${formatGust(peakKmh(outside), unit)}${timing(spellOf(outside, day))}`;
  return galeLines(scored, day, `${windFigure(scored, day, unit)}, and to ${worse}`);
}

function windLines(hazards: readonly Hazard[], day: DayScore, unit: WindUnit): string[] {
  const [gale, secondGale] = hazards.filter(({ kind }) => kind !== 'strongWind');
  const strongLines = hazards
    .filter(({ kind }) => kind === 'strongWind')
    .map((strong) => {
      const figure = hasGale(hazards) ? undefined : windFigure(strong, day, unit);
      return line(hazardName(strong.kind), strong, day, figure);
    });
  if (!gale) return strongLines;
  const lines = secondGale
    ? twoGaleLines(gale, secondGale, day, unit)
    : galeLines(gale, day, windFigure(gale, day, unit));
  return [...lines, ...strongLines];
}

/** The measurement behind a hazard, where there is one. */
function figureOf({ kind, hours }: Hazard, day: DayScore): string | undefined {
  switch (kind) {
    case 'severeChill':
      return `feels like ${formatTemp(coldestFeelC(day))}`;
    case 'heavyRain':
    case 'heavyRainOrSnow':
    case 'heavyRainOutsideWindow':
    case 'heavyRainOrSnowOutsideWindow':
      return formatMm(fallMmAt(day, hours));
    case 'heavySnow':
    case 'heavySnowOutsideWindow':
      return `about ${Math.round(fallMmAt(day, hours))} cm`;
    case 'snowAndIce':
      return snowDepth(day);
    case 'riversInSpate':
    case 'thaw':
      return `${formatMm(day.readings.rain48hMm)} of rain in 48 h`;
    case 'heat':
      return `up to ${formatTemp(highestAt(day, hours, 'tempC'))}`;
    default:
      return undefined;
  }
}

function plainLine(hazard: Hazard, day: DayScore): string {
  const name = [hazardName(hazard.kind), chanceOf(hazard, day) ?? []].flat().join(' ');
  return line(name, hazard, day, figureOf(hazard, day));
}

function cardFor(worst: Hazard, day: DayScore, unit: WindUnit): HazardCard {
  const family = FAMILY_OF[worst.kind];
  const hazards = day.hazards.filter(({ kind }) => FAMILY_OF[kind] === family);
  // An evening gale outranks the day's strong wind, but a walker needs advice for both.
  const scored = hazards.find(({ kind }) => !isOutsideWindow(kind)) ?? worst;
  return {
    family,
    level: LEVEL_OF[worst.kind],
    lines:
      family === 'wind'
        ? windLines(hazards, day, unit)
        : hazards.map((hazard) => plainLine(hazard, day)),
    advice: [...new Set([scored.kind, worst.kind])].map(hazardAdvice).join(' '),
    overByHour: Math.max(...hazards.map((hazard) => overByHour(hazard, day))),
    isSnow: hazards.some(({ kind }) => SNOW_KINDS.includes(kind)),
  };
}

export const hazardCards = (day: DayScore, unit: WindUnit): HazardCard[] =>
  worstOfEachFamily(day.hazards).map((worst) => cardFor(worst, day, unit));
