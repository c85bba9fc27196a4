/** Finds the old scores that newer forecasts nearby contradict. It needs no clock and no signal. */

import type { UkDate } from '@/core/calendar/uk-clock';
import type { Hill, HillId } from '@/core/hills/hill';
import { MAX_AGE_MS } from './freshness';
import { hazardLevelOn, type HillForecast, scoreOn } from './hill-forecast';
import { type Dated, meetNewerNeighbours, POINTS_LOST_PER_M } from './neighbours';

/** A neighbour further off, or this much higher, may well have other weather. */
export const WITNESS = { withinKm: 60, mostHigherM: 200 };

/** The points that the neighbours fall short by, or the share of them with a serious hazard. */
export const CONTRADICTS = { pointsWorse: 12, dangerousShare: 0.3 };

interface Account extends Dated {
  score: number | null;
  isDangerous: boolean;
  /** Sums over its newer neighbours, each weighted by nearness. */
  weight: number;
  scoredWeight: number;
  dangerousWeight: number;
  points: number;
}

function accountOf(hill: Hill, forecast: HillForecast | undefined, date: UkDate): Account {
  const score = forecast ? scoreOn(forecast, date) : null;
  const isDangerous = !!forecast && hazardLevelOn(forecast, date) === 'serious';
  const atMs = forecast && (score !== null || isDangerous) ? forecast.fetchedAtMs : NaN;
  return {
    hill,
    atMs,
    score,
    isDangerous,
    weight: 0,
    scoredWeight: 0,
    dangerousWeight: 0,
    points: 0,
  };
}

function hear(own: Account, witness: Account, apartKm2: number, acrossKm2: number): void {
  const higherM = witness.hill.heightM - own.hill.heightM;
  if (acrossKm2 > WITNESS.withinKm ** 2 || higherM > WITNESS.mostHigherM) return;
  const weight = 1 / apartKm2;
  own.weight += weight;
  if (witness.isDangerous) own.dangerousWeight += weight;
  if (witness.score === null) return;
  own.scoredWeight += weight;
  own.points += weight * (witness.score + POINTS_LOST_PER_M * higherM);
}

function isContradicted(own: Account): boolean {
  if (own.weight === 0 || own.score === null) return false;
  return (
    own.score - own.points / own.scoredWeight >= CONTRADICTS.pointsWorse ||
    (!own.isDangerous && own.dangerousWeight / own.weight >= CONTRADICTS.dangerousShare)
  );
}

export function outOfDateOn(
  catalogue: readonly Hill[],
  forecasts: Readonly<Record<HillId, HillForecast>>,
  date: UkDate,
): ReadonlySet<HillId> {
  const timesMs = Object.values(forecasts).map(({ fetchedAtMs }) => fetchedAtMs);
  if (Math.max(...timesMs) - Math.min(...timesMs) <= MAX_AGE_MS.current) return new Set();

  const accounts = catalogue.map((hill) => accountOf(hill, forecasts[hill.id], date));
  meetNewerNeighbours(catalogue, accounts, MAX_AGE_MS.current, hear);
  return new Set(accounts.filter(isContradicted).map(({ hill }) => hill.id));
}
