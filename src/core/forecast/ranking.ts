import type { ChosenDates } from '@/core/calendar/day-choice';
import type { Hill, HillId } from '@/core/hills/hill';
import { roundHalfUp } from '@/core/score/arithmetic';
import { type Forecasts, hazardLevelOn, type HillForecast, scoreOn } from './hill-forecast';

export const weekendScore = (saturday: number | null, sunday: number | null): number | null =>
  saturday === null || sunday === null ? null : roundHalfUp((saturday + sunday) / 2);

export function scoreFor(forecast: HillForecast | undefined, dates: ChosenDates): number | null {
  if (!forecast) return null;
  const first = scoreOn(forecast, dates[0]);
  return dates.length === 1 ? first : weekendScore(first, scoreOn(forecast, dates[1]));
}

export const BEST_SCORE = 100;

export const hasSeriousHazard = (forecast: HillForecast | undefined, dates: ChosenDates): boolean =>
  !!forecast &&
  (hazardLevelOn(forecast, dates[0]) === 'serious' ||
    (dates.length === 2 && hazardLevelOn(forecast, dates[1]) === 'serious'));

/** Puts even a dangerous 100 among the Poor, so that it falls below nearly every pick. */
export const DANGEROUS_SHARE = 1 / 3;

/** A score and its hazards as one number, for comparing a hill with its neighbours. Never shown. */
export function meritOf(forecast: HillForecast | undefined, dates: ChosenDates): number | null {
  const score = scoreFor(forecast, dates);
  return hasSeriousHazard(forecast, dates) ? (score ?? 0) * DANGEROUS_SHARE : score;
}

/** In the order listed. Only the first are recommended. */
export const STANDINGS = ['pick', 'dangerous', 'outOfDate', 'unscored'] as const;
export type Standing = (typeof STANDINGS)[number];
export type Ranking = Record<Standing, Hill[]>;

export interface RankingBasis {
  forecasts: Forecasts;
  dates: ChosenDates;
  /** Newer forecasts of other hills contradict this hill's own. */
  isOutOfDate(hillId: HillId): boolean;
}

export function standingOf(
  { id }: Hill,
  { forecasts, dates, isOutOfDate }: RankingBasis,
  score = scoreFor(forecasts[id], dates),
): Standing {
  if (isOutOfDate(id)) return 'outOfDate';
  if (hasSeriousHazard(forecasts[id], dates)) return 'dangerous';
  return score === null ? 'unscored' : 'pick';
}

/**
 * The one ranking, which the list shows and the loader keeps true. In each standing the best score
 * is first, and no score last. Ties keep the order given, which for the catalogue is highest first
 * and then by number. With so few scores, dealing into piles beats any sort.
 */
export function rankHills(hills: readonly Hill[], basis: RankingBasis): Ranking {
  const piles: Record<Standing, Hill[][]> = {
    pick: [],
    dangerous: [],
    outOfDate: [],
    unscored: [],
  };
  hills.forEach((hill) => {
    const score = scoreFor(basis.forecasts[hill.id], basis.dates);
    (piles[standingOf(hill, basis, score)][BEST_SCORE - (score ?? -1)] ??= []).push(hill);
  });
  const gathered = (standing: Standing): Hill[] =>
    ([] as Hill[]).concat(...Object.values(piles[standing]));
  return {
    pick: gathered('pick'),
    dangerous: gathered('dangerous'),
    outOfDate: gathered('outOfDate'),
    unscored: gathered('unscored'),
  };
}
