/** What the forecasts held say about each hill at one moment, for the dates chosen. */

import { lruMemoize } from 'reselect';
import { type ChosenDates, weekFrom } from '@/core/calendar/day-choice';
import { type UkDate, ukDateAt } from '@/core/calendar/uk-clock';
import type { Hill, HillId } from '@/core/hills/hill';
import { ageMs, coveringSinceMs, isCurrent, MAX_AGE_MS } from '../freshness';
import {
  fetchedAtMsOn,
  type Forecasts,
  type HillForecast,
  isOfCurrentRules,
} from '../hill-forecast';
import { outOfDateOn } from '../out-of-date/out-of-date';
import { meritOf, rankHills, type Ranking } from '../ranking';
import { type BestCase, guessBestCases } from './guesser';

export interface Held {
  forecasts: Forecasts;
  nowMs: number;
  isSetAside(hillId: HillId): boolean;
}

export interface Survey {
  /** The service has answered for it within the hour. */
  isChecked(hill: Hill): boolean;
  isDue(hill: Hill): boolean;
  /** Due, or lacking the week's last day. */
  isDueForWeek(hill: Hill): boolean;
  /** Those whose forecast is over this age, or is missing, too short or from older rules. */
  olderThan(maxAgeMs: number, among: readonly Hill[]): Hill[];
  currentMerit(hill: Hill): number | null;
  bestCase: BestCase;
  likeliestFirst(hills: readonly Hill[]): Hill[];
  oldestFirst(hills: readonly Hill[]): Hill[];
  /** As the list shows them. */
  rank(hills: readonly Hill[]): Ranking;
}

export function createSurveyor(
  catalogue: readonly Hill[],
): (held: Held, dates: ChosenDates) => Survey {
  /** Kept once replaced, to show how far each hill has moved. */
  const oldForecasts = new Map<HillId, HillForecast>();

  return ({ forecasts, nowMs, isSetAside }, dates) => {
    const chosenSinceMs = coveringSinceMs(dates);
    const weekSinceMs = coveringSinceMs(weekFrom(ukDateAt(nowMs)));
    const serves = (forecast: HillForecast | undefined, maxAgeMs: number): boolean =>
      !!forecast &&
      forecast.fetchedAtMs >= chosenSinceMs &&
      ageMs(forecast.fetchedAtMs, nowMs) <= maxAgeMs &&
      isOfCurrentRules(forecast);

    const checked = new Set<HillId>();
    for (const forecast of Object.values(forecasts)) {
      if (serves(forecast, MAX_AGE_MS.current)) checked.add(forecast.hillId);
      else oldForecasts.set(forecast.hillId, forecast);
    }

    function currentMerit({ id }: Hill): number | null {
      const forecast = checked.has(id) ? forecasts[id] : undefined;
      // A day kept from an earlier answer is not current, though asking again would not help.
      const isKept = (date: UkDate): boolean =>
        !!forecast && !isCurrent(fetchedAtMsOn(forecast, date), nowMs);
      return !forecast || dates.some(isKept) ? null : meritOf(forecast, dates);
    }

    const fetchedAtMs = ({ id }: Hill): number => forecasts[id]?.fetchedAtMs ?? 0;
    const isDue = ({ id }: Hill): boolean => !checked.has(id) && !isSetAside(id);
    const bestCases = lruMemoize(() =>
      guessBestCases(catalogue, (hill) => ({
        now: currentMerit(hill),
        before: meritOf(oldForecasts.get(hill.id), dates),
      })),
    );

    return {
      isChecked: ({ id }) => checked.has(id),
      isDue,
      isDueForWeek: (hill) =>
        isDue(hill) || (!isSetAside(hill.id) && fetchedAtMs(hill) < weekSinceMs),
      olderThan: (maxAgeMs, among) =>
        among.filter((hill) => isDue(hill) && !serves(forecasts[hill.id], maxAgeMs)),
      currentMerit,
      bestCase: (hill) => bestCases()(hill),

      likeliestFirst(hills) {
        if (hills.length === 0) return [];
        const bestCase = bestCases();
        return hills
          .map((hill) => ({ hill, key: bestCase(hill) }))
          .sort((a, b) => b.key - a.key)
          .map(({ hill }) => hill);
      },

      oldestFirst: (hills) => [...hills].sort((a, b) => fetchedAtMs(a) - fetchedAtMs(b)),

      rank: (hills) =>
        rankHills(hills, {
          forecasts,
          dates,
          isOutOfDate: outOfDateOn(catalogue, forecasts, dates),
        }),
    };
  };
}
