/** One sentence for a day: its worst hazard, then its weakest factors, then what is missing. */

import type { WindUnit } from '@/core/units';
import type { DayScore } from '../rules/day-score';
import type { Factors } from '../rules/factors';
import { type Factor, FACTORS, WEAK_BELOW } from '../rules/limits';
import { capitalised, type Clause } from './clause';
import { FACTOR_CLAUSES, fallingClause, inCloudClause, murkClause } from './factor-clauses';
import { gapWordings } from './gap-words';
import { goodDayClause } from './good-day';
import { hazardClause } from './hazard-clauses';

const MAX_LENGTH = 90;

/** Weakest first. The sort is stable, so a tie goes to the heavier weight. */
const weaknesses = (factors: Factors): Factor[] =>
  FACTORS.filter((name) => factors[name] < WEAK_BELOW).sort((a, b) => factors[a] - factors[b]);

/** Everything worth saying, most important first. */
function clausesFor(day: DayScore, unit: WindUnit): Clause[] {
  const hazards = day.hazards.map((hazard) => hazardClause(hazard, day, unit));
  if (!day.factors) return hazards;
  const weak = weaknesses(day.factors).flatMap((name) => FACTOR_CLAUSES[name](day, unit) ?? []);
  const main = [...hazards.slice(0, 1), ...weak, ...hazards.slice(1)];
  // Too brief to weaken a factor, but a walker would want to know.
  const passing = [fallingClause(day), inCloudClause(day), murkClause(day)];
  return [...(main.length > 0 ? main : [goodDayClause(day)]), ...passing.flatMap((c) => c ?? [])];
}

const full = ({ what, when = '', effect = '' }: Clause): string => what + when + effect;
const timed = ({ what, when = '' }: Clause): string => what + when;

/** The ways to word one or two clauses, best first. The first clause never loses its timing. */
function wordings(first: Clause, second: Clause | undefined): string[][] {
  const alone = [[full(first)], [timed(first)]];
  if (!second) return alone;
  return [
    [full(first), full(second)],
    [full(first), timed(second)],
    [timed(first), full(second)],
    [timed(first), timed(second)],
    [timed(first), second.what],
    ...alone,
  ];
}

const sentence = (parts: readonly string[]): string => `${capitalised(parts.join('; '))}.`;

export function summarise(day: DayScore, unit: WindUnit): string {
  const [first, ...others] = clausesFor(day, unit);
  const gaps = day.score === null ? ['forecast incomplete'] : gapWordings(day);
  if (!first) return sentence(gaps);

  const second = others.find(({ covers }) => !covers.some((topic) => first.covers.includes(topic)));
  const heads = wordings(first, second);
  const candidates =
    gaps.length === 0 ? heads : gaps.flatMap((gap) => heads.map((head) => [...head, gap]));
  return (
    candidates.map(sentence).find(({ length }) => length <= MAX_LENGTH) ?? sentence([first.what])
  );
}
