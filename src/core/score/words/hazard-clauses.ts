/** How each hazard reads in a summary. */

import { formatTemp, type WindUnit } from '@/core/units';
import type { DayScore } from '../rules/day-score';
import { isSerious } from '../rules/hazard-levels';
import { hasGale, type Hazard, isOutsideWindow } from '../rules/hazards';
import { STRONG_WIND_KMH } from '../rules/limits';
import type { Clause } from './clause';
import { fallingClause, isWetDay, winterClause } from './factor-clauses';
import { coldestFeelC, hasHazard, highestAt, wetHours } from './figures';
import { chanceOf, spellOf, stormHours } from './hazard-spells';
import { hazardName } from './hazard-words';
import { timingOutside } from './timing';
import { formatGust, windPhrase } from './wind-words';

const KEEP_OFF = ', so keep off the tops';
const WET = ['ground', 'falling'] as const;

/** Milder weather that lasts this much longer is said too, or those hours would sound fine. */
const LONGER_BY_HOURS = 3;

const outlasts = (milder: readonly number[], worse: readonly number[]): boolean =>
  milder.length >= worse.length + LONGER_BY_HOURS;

function strongWind({ hours }: Hazard, day: DayScore, unit: WindUnit): Clause {
  const gale = day.hazards.find((hazard) => hasGale([hazard]));
  if (gale && outlasts(hours, gale.hours)) return { what: 'strong wind', covers: [] };
  const gustKmh = highestAt(day, hours, 'gustKmh');
  const [noun, effect] =
    gustKmh >= STRONG_WIND_KMH.gust
      ? [`gusts to ${formatGust(gustKmh, unit)}`, ' will upset your balance']
      : ['wind', ' will make walking hard'];
  return { ...windPhrase(day, hours, 'strong', noun), effect };
}

/** The day's rain falls in just the thunder's hours, and is no hazard of its own. */
const isAllThundery = ({ hours }: Hazard, day: DayScore): boolean =>
  isWetDay(day) &&
  wetHours(day).join() === hours.join() &&
  day.hazards.every((hazard) => hazard.kind === 'thunder' || !isSerious(hazard));

function outsideEffect({ hours }: Hazard): string | undefined {
  return timingOutside({ hours }).early ? undefined : ', so be down well before';
}

function wording(hazard: Hazard, day: DayScore, unit: WindUnit): Clause {
  const { kind, hours } = hazard;
  const gusts = (): string => `gusts to ${formatGust(highestAt(day, hours, 'gustKmh'), unit)}`;
  const named = [hazardName(kind).replace('/', ' or '), chanceOf(hazard, day) ?? []]
    .flat()
    .join(' ')
    .toLowerCase();
  switch (kind) {
    case 'stormForceGale':
      return { ...windPhrase(day, hours, 'storm-force', gusts()), effect: ' will blow you over' };
    case 'gale':
      return { ...windPhrase(day, hours, 'gale-force', gusts()), effect: ' could knock you over' };
    case 'strongWind':
      return strongWind(hazard, day, unit);
    case 'thunder':
      return isAllThundery(hazard, day)
        ? {
            what: `${named} with ${fallingClause(day)?.what}`,
            effect: KEEP_OFF,
            covers: ['falling'],
          }
        : { what: named, effect: KEEP_OFF, covers: [] };
    case 'whiteout':
      return { what: named, effect: ', hiding edges and slopes', covers: ['visibility', 'cloud'] };
    case 'freezingRain':
      return { what: named, effect: ' will glaze rock and paths', covers: WET };
    case 'heavySnow':
      return { what: named, effect: ' will make for slow going', covers: WET };
    case 'heavyRainOrSnow':
      return { what: named, effect: ' will soak and chill you', covers: WET };
    case 'heavyRain':
      return { what: named, effect: ' will raise the streams', covers: WET };
    case 'galeOutsideWindow':
      return hasGale(day.hazards)
        ? { what: gusts(), covers: [] }
        : { ...windPhrase(day, hours, '', 'gale'), effect: outsideEffect(hazard), covers: [] };
    case 'thunderOutsideWindow':
    case 'whiteoutOutsideWindow':
    case 'heavySnowOutsideWindow':
    case 'heavyRainOrSnowOutsideWindow':
    case 'heavyRainOutsideWindow':
      return { what: named, effect: outsideEffect(hazard), covers: [] };
    case 'freezingRainOutsideWindow':
      return { what: named, effect: outsideEffect(hazard) ?? ' will leave ice', covers: [] };
    case 'severeChill':
      return {
        what: named,
        effect: `, feeling like ${formatTemp(coldestFeelC(day))}`,
        covers: ['temp'],
      };
    case 'coldAndWet':
      return {
        what: 'cold, wind-driven rain',
        effect: ' brings a risk of hypothermia',
        covers: ['temp', 'falling'],
      };
    case 'wetRock':
      return { what: 'slippery rock in rain', effect: ' makes scrambling harder', covers: WET };
    case 'driftingSnow':
      return { what: named, effect: ' will build cornices', covers: [] };
    case 'riversInSpate':
      return { what: named, effect: ' may be impassable', covers: ['ground'] };
    case 'heat':
      return {
        what: 'tiring heat',
        effect: `, up to ${formatTemp(highestAt(day, hours, 'tempC'))}`,
        covers: ['temp'],
      };
    case 'snowAndIce':
    case 'icyGround':
    case 'thaw':
      return winterClause(day) ?? { what: named, covers: ['ground'] };
  }
}

/** The same weather, before or after the scored hours. A gale's has its own figure, so stays apart. */
const isEchoOf = (scored: Hazard, outside: Hazard): boolean =>
  scored.kind !== 'gale' && outside.kind === `${scored.kind}OutsideWindow`;

function timed(clause: Clause, hazard: Hazard, day: DayScore): Clause {
  if (hazard.hours.length === 0) return clause;
  const echo = day.hazards.find((other) => isEchoOf(hazard, other));
  const outside = echo && spellOf(echo, day);
  const needsTime = isOutsideWindow(hazard.kind);
  return { ...clause, spell: { ...spellOf(hazard, day), outside }, needsTime };
}

/** A storm inside a longer gale takes two, so that neither is given the other's hours. */
function stormClauses(gale: Hazard, storm: Hazard, day: DayScore, unit: WindUnit): Clause[] {
  const isOutside = isOutsideWindow(gale.kind);
  const worst = timed(wording(storm, day, unit), storm, day);
  const isGaleNews = storm.hours.length < gale.hours.length && !(isOutside && hasGale(day.hazards));
  return [
    isOutside ? { ...worst, needsTime: true, covers: [] } : worst,
    ...(isGaleNews ? [timed({ what: 'gale', covers: [] }, gale, day)] : []),
  ];
}

/** One, or two where milder weather of its kind surrounds it. None if another speaks for it. */
export function hazardClauses(hazard: Hazard, day: DayScore, unit: WindUnit): Clause[] {
  const { kind, hours } = hazard;
  if (day.hazards.some((other) => isEchoOf(other, hazard))) return [];
  // After a storm in the day, the evening's wind changes nobody's plans.
  if (kind === 'galeOutsideWindow' && hasHazard(day, 'stormForceGale')) return [];
  const stormy =
    kind === 'stormForceGale' || kind === 'galeOutsideWindow' ? stormHours(hazard, day) : [];
  if (stormy.length > 0) {
    return stormClauses(hazard, { kind: 'stormForceGale', hours: stormy }, day, unit);
  }

  const clause = timed(wording(hazard, day, unit), hazard, day);
  const isSeriousFall = isSerious(hazard) && clause.covers.includes('falling');
  const lighter = isSeriousFall && outlasts(wetHours(day), hours) && fallingClause(day);
  return lighter ? [clause, { ...lighter, needsTime: true }] : [clause];
}
