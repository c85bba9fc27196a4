import {
  rankHills,
  type RankingBasis,
  scoreFor,
  type Standing,
  STANDINGS,
} from '@/core/forecast/ranking';
import type { Hill } from '@/core/hills/hill';

/** Says why the hills below it are not picks. */
export type Heading = Exclude<Standing, 'pick'>;
export type ListItem = Hill | Heading;

export const isHeading = (item: ListItem): item is Heading => typeof item === 'string';

export const headingIndices = (items: readonly ListItem[]): number[] =>
  STANDINGS.map((standing) => (standing === 'pick' ? -1 : items.indexOf(standing))).filter(
    (index) => index >= 0,
  );

/** A hill with no score meets no minimum but zero. */
export const scoringAtLeast = (
  minScore: number,
  hills: readonly Hill[],
  { forecasts, dates }: RankingBasis,
): readonly Hill[] =>
  minScore > 0
    ? hills.filter(({ id }) => (scoreFor(forecasts[id], dates) ?? 0) >= minScore)
    : hills;

/** The picks, and then each other standing under its heading. */
export function rankedList(hills: readonly Hill[], basis: RankingBasis): readonly ListItem[] {
  const ranking = rankHills(hills, basis);
  // Before any forecast has come there is nothing to set these apart from.
  if (ranking.unscored.length === hills.length) return ranking.unscored;
  return STANDINGS.reduce<ListItem[]>((items, standing) => {
    const group = ranking[standing];
    return items.concat(standing === 'pick' || group.length === 0 ? [] : [standing], group);
  }, []);
}
