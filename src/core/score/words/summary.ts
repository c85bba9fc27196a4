/** One sentence for a day: its hazards, its weakest factors, what is good, and what is missing. */

import type { WindUnit } from '@/core/units';
import type { DayScore } from '../rules/day-score';
import type { Factors } from '../rules/factors';
import { isSerious, LEVEL_OF } from '../rules/hazard-levels';
import { type Hazard, isOutsideWindow } from '../rules/hazards';
import { type Factor, FACTORS, WEAK_BELOW, WINDOW } from '../rules/limits';
import { capitalised, type Clause } from './clause';
import {
  FACTOR_CLAUSES,
  fallingClause,
  inCloudClause,
  isWetDay,
  murkClause,
} from './factor-clauses';
import { gapWordings } from './gap-words';
import { fineUntilHour, goodDayClause, praises } from './good-weather';
import { hazardClauses } from './hazard-clauses';
import { startHour, timeName, timing } from './timing';

export const MAX_SUMMARY_LENGTH = 90;
const USUAL_CLAUSES = 2;

/** Weakest first. The sort is stable, so a tie goes to the heavier weight. */
const weaknesses = (factors: Factors): Factor[] =>
  FACTORS.filter((name) => factors[name] < WEAK_BELOW).sort((a, b) => factors[a] - factors[b]);

/** A serious kind of weather, at any hour. */
const isUrgent = (hazard: Hazard): boolean => isSerious(hazard) || isOutsideWindow(hazard.kind);

const isFlagged = ({ kind }: Hazard): boolean => LEVEL_OF[kind] !== 'underfoot';

const reachesTheDay = ({ spell }: Clause): boolean =>
  spell?.hours.some((hour) => hour >= WINDOW.firstHour) ?? true;

/** Every urgent hazard, and then the next most important things until there are two. */
function mainClauses(day: DayScore, unit: WindUnit): Clause[] {
  const wordHazard = (hazard: Hazard): Clause[] => hazardClauses(hazard, day, unit);
  const chosen = day.hazards.filter(isUrgent).flatMap(wordHazard);
  const lesser = day.hazards.filter((hazard) => !isUrgent(hazard));
  const firstCaution = lesser.slice(0, 1).filter(isFlagged);
  // Too brief to weaken a factor, but a walker would want to know.
  const passing = day.factors ? [fallingClause, inCloudClause, murkClause] : [];
  // Most are never reached, so each is worded only in its turn.
  const others = [
    ...firstCaution.map((hazard) => () => wordHazard(hazard)[0]),
    ...(day.factors ? weaknesses(day.factors) : []).map(
      (name) => () => FACTOR_CLAUSES[name](day, unit),
    ),
    ...lesser.slice(firstCaution.length).map((hazard) => () => wordHazard(hazard)[0]),
    ...passing.map((word) => () => word(day)),
  ];
  for (const word of others) {
    if (chosen.filter(reachesTheDay).length >= USUAL_CLAUSES) break;
    const clause = word();
    const said = chosen.flatMap(({ covers }) => covers);
    if (clause && !clause.covers.some((topic) => said.includes(topic))) chosen.push(clause);
  }
  return chosen;
}

const isAboutFall = ({ covers }: Clause): boolean => covers.includes('falling');

function clausesFor(day: DayScore, unit: WindUnit): Clause[] {
  const main = mainClauses(day, unit);
  const falling = isWetDay(day) && !main.some(isAboutFall) && fallingClause(day);
  if (!falling) return main;
  // The day's rain comes before the evening's weather, unless that leads the sentence.
  const evening = main.filter(
    ({ spell }, place) => place > 0 && spell?.hours.every((hour) => hour > WINDOW.lastHour),
  );
  return [...main.filter((clause) => !evening.includes(clause)), falling, ...evening];
}

/** The hour at which a fine morning gives way to the weather of one of `clauses`. */
function turningHour(day: DayScore, clauses: readonly Clause[]): number | undefined {
  const hour = fineUntilHour(day);
  if (hour === undefined) return undefined;
  const isDull = clauses.some(
    ({ spell, covers }) => !spell && (covers.includes('cloud') || covers.includes('visibility')),
  );
  const arrives = clauses.some(({ spell }) => spell && startHour(spell) >= hour);
  return arrives && !isDull ? hour : undefined;
}

interface Outline {
  clauses: Clause[];
  /** Either of these may follow the clauses. */
  fineHours?: string;
  praise?: string[];
}

/** The fine hours open the sentence, unless a hazard must. A flagged day gets no other praise. */
function withGoodNews(day: DayScore, clauses: Clause[]): Outline {
  if (clauses.length === 0 && day.score !== null) return { clauses: [goodDayClause(day)] };
  const hasFlag = day.hazards.some(isFlagged);
  const turn = turningHour(day, clauses);
  if (turn === undefined) {
    return hasFlag || day.score === null ? { clauses } : { clauses, praise: praises(day, clauses) };
  }
  const fine = `fine until ${timeName(turn)}`;
  const arriving = clauses.find(({ spell }) => spell && startHour(spell) === turn);
  if (hasFlag || !arriving?.spell) return { clauses, fineHours: fine };
  const opening = {
    ...arriving,
    what: `${fine}, then ${arriving.what}`,
    directed: arriving.directed && `${fine}, then ${arriving.directed}`,
    spell: { ...arriving.spell, isStartSaid: true },
  };
  return { clauses: [opening, ...clauses.filter((clause) => clause !== arriving)] };
}

/** A wording for the clause at a place in the sentence. */
type Draft = readonly [place: number, text: string];

function draftsOf({ what, directed, spell, needsTime, effect = '' }: Clause, place: number) {
  const when = spell ? timing(spell) : '';
  const drafts = (...texts: (string | undefined)[]): Draft[] =>
    texts.flatMap((text) => (text ? [[place, text] as const] : []));
  return {
    bare: drafts(needsTime ? what + when : what),
    timed: drafts(what + when),
    full: drafts(
      directed && directed + when,
      effect && what + when + effect,
      directed && directed + when + effect,
    ),
  };
}

const sentence = (parts: readonly string[]): string =>
  `${capitalised(parts.filter(Boolean).join('; '))}.`;

/** Takes each draft in turn, in place of any before it, if the sentence still fits. */
function fitted(drafts: readonly Draft[]): string {
  const parts: string[] = [];
  for (const [place, text] of drafts) {
    const before = parts[place] ?? '';
    parts[place] = text;
    if (sentence(parts).length > MAX_SUMMARY_LENGTH) parts[place] = before;
  }
  return sentence(parts);
}

export function summarise(day: DayScore, unit: WindUnit): string {
  const { clauses, fineHours = [], praise = [] } = withGoodNews(day, clausesFor(day, unit));
  const drafts = clauses.map(draftsOf);
  const [first, ...others] = drafts;
  const mustSayFall = isWetDay(day) ? drafts[clauses.findIndex(isAboutFall)] : undefined;
  const goodNews = (text: string): Draft => [clauses.length, text];
  const gaps = (day.score === null ? ['forecast incomplete'] : gapWordings(day)).map(
    (text): Draft => [clauses.length + 1, text],
  );
  return fitted([
    ...(first?.bare ?? []),
    ...gaps.slice(0, 1),
    ...(mustSayFall?.bare ?? []),
    ...(first?.timed ?? []),
    ...gaps.slice(1),
    ...others.flatMap(({ bare }) => bare),
    ...others.flatMap(({ timed }) => timed),
    ...[fineHours].flat().map(goodNews),
    ...drafts.flatMap(({ full }) => full),
    ...praise.map(goodNews),
  ]);
}
