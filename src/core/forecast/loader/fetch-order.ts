/** Which hills are due, and in what order. A first visit and a return take the same path. */

import { lruMemoize } from 'reselect';
import { weekFrom } from '@/core/calendar/day-choice';
import { MINUTE_MS, ukDateAt } from '@/core/calendar/uk-clock';
import { distanceKm } from '@/core/hills/distance';
import type { Hill, HillId, Position } from '@/core/hills/hill';
import { ageMs, coveringSinceMs, MAX_AGE_MS } from '../freshness';
import type { HillForecast } from '../hill-forecast';
import { outOfDateOn } from '../out-of-date';
import { hasSeriousHazard, rankHills, scoreFor } from '../ranking';
import {
  contendersByDistance,
  contendersByScore,
  likeliestFirst,
  type Prospects,
} from './contenders';
import type { Demand } from './demand';
import { guessAll } from './guesser';
import type { Priority } from './quota';

const MOST_IN_VIEW = 100;
const SECOND_CHOICE_KM = 15;
const REFRESH_LASTS_MS = 10 * MINUTE_MS;
export const DANGER = { share: 0.33 };

export interface Queue {
  priority: Priority;
  length: number;
  inOrder(): Hill[];
}

interface Situation {
  demand: Demand;
  forecasts: ReadonlyMap<HillId, HillForecast>;
  nowMs: number;
  refreshAskedAtMs: number;
  isSetAside(hillId: HillId): boolean;
}

export interface Plan {
  queues: Iterable<Queue>;
  isRankingCurrent?: () => boolean;
}

const asListed = (priority: Priority, hills: Hill[]): Queue => ({
  priority,
  length: hills.length,
  inOrder: () => hills,
});

export function createFetchOrder(hills: readonly Hill[]): (situation: Situation) => Plan {
  const byId = new Map(hills.map((hill) => [hill.id, hill]));
  const hillsOf = (ids: readonly HillId[]): Hill[] =>
    [...new Set(ids)].map((id) => byId.get(id)).filter((hill) => hill !== undefined);
  const lastOld = new Map<HillId, HillForecast>();
  const anchors = new Set<Hill>();
  const secondChoices = new Set<Hill>();
  const outwardsFrom = lruMemoize((position: Position) =>
    hills
      .map((hill) => ({ hill, km: distanceKm(position, hill) }))
      .sort((a, b) => a.km - b.km)
      .map(({ hill }) => hill),
  );

  return ({ demand, forecasts, nowMs, refreshAskedAtMs, isSetAside }) => {
    const { dates, nearTo } = demand;
    const chosenSinceMs = coveringSinceMs(dates);
    const isOver = ({ id }: Hill, maxAgeMs: number, sinceMs = chosenSinceMs): boolean => {
      const atMs = forecasts.get(id)?.fetchedAtMs ?? -Infinity;
      return atMs < sinceMs || ageMs(atMs, nowMs) > maxAgeMs;
    };
    const due = (among: readonly Hill[], maxAgeMs: number, sinceMs?: number): Hill[] =>
      among.filter((hill) => isOver(hill, maxAgeMs, sinceMs) && !isSetAside(hill.id));
    const merit = (forecast?: HillForecast): number | null => {
      const score = scoreFor(forecast, dates);
      return score !== null && hasSeriousHazard(forecast, dates) ? score * DANGER.share : score;
    };
    const currentMerit = (hill: Hill) =>
      isOver(hill, MAX_AGE_MS.current) ? null : merit(forecasts.get(hill.id));
    const guesses = lruMemoize(() =>
      guessAll(hills, (hill) => ({ now: currentMerit(hill), before: merit(lastOld.get(hill.id)) })),
    );
    for (const forecast of forecasts.values())
      if (ageMs(forecast.fetchedAtMs, nowMs) > MAX_AGE_MS.current)
        lastOld.set(forecast.hillId, forecast);
    const prospects: Prospects = {
      isDue: (hill) => isOver(hill, MAX_AGE_MS.current) && !isSetAside(hill.id),
      currentMerit,
      guess: (hill) => guesses()(hill),
    };
    const isZoomedOut = demand.visible.length > MOST_IN_VIEW;
    const result = hillsOf(demand.filtered);
    const outwards = (among: readonly Hill[], from: Position) => {
      const set = new Set(among);
      return outwardsFrom(from).filter((hill) => set.has(hill));
    };
    const byScore = (among: Hill[]): Hill[] => {
      if (!among.some(prospects.isDue)) return [];
      const record = Object.fromEntries(forecasts);
      const days = dates.map((date) => outOfDateOn(hills, record, date));
      const ranking = rankHills(among, {
        forecasts: record,
        dates,
        isOutOfDate: (id) => days.some((day) => day.has(id)),
      });
      return contendersByScore(among, ranking, prospects);
    };
    const contenders = lruMemoize(() =>
      nearTo
        ? contendersByDistance(outwards(result, nearTo), demand.minScore, prospects)
        : byScore(result),
    );
    const asked = lruMemoize(() =>
      Math.abs(nowMs - refreshAskedAtMs) < REFRESH_LASTS_MS ? due(result, MAX_AGE_MS.current) : [],
    );
    const inTurn = (priority: Priority, among: Hill[]): Queue => ({
      priority,
      length: among.length,
      inOrder: () => (nearTo ? outwards(among, nearTo) : likeliestFirst(among, prospects)),
    });

    function* all(): Generator<Queue> {
      yield asListed(
        'open',
        due(hillsOf(demand.open), MAX_AGE_MS.current, coveringSinceMs(weekFrom(ukDateAt(nowMs)))),
      );
      yield asListed(
        'watched',
        due(
          hillsOf([...(isZoomedOut ? [] : demand.visible), ...demand.favourites]),
          MAX_AGE_MS.current,
        ),
      );
      if (isZoomedOut && demand.visible.length < result.length)
        yield asListed('ranking', byScore(hillsOf(demand.visible)));
      const isBare =
        nearTo || result.filter((hill) => !isOver(hill, MAX_AGE_MS.current)).length < 50;
      yield asListed(isBare ? 'watched' : 'ranking', contenders());
      for (const anchor of hillsOf([...demand.open, ...demand.favourites])) {
        if (anchors.has(anchor)) continue;
        anchors.add(anchor);
        for (const hill of hills)
          if (distanceKm(anchor, hill) <= SECOND_CHOICE_KM) secondChoices.add(hill);
      }
      yield asListed('saving', due([...secondChoices], MAX_AGE_MS.kept));
      yield inTurn('saving', due(result, Infinity));
      yield inTurn('saving', asked());
      yield inTurn('spare', due(result, MAX_AGE_MS.kept));
      yield inTurn('spare', due(hills, MAX_AGE_MS.stale));
    }
    for (const anchor of hillsOf(demand.open)) {
      if (anchors.has(anchor)) continue;
      anchors.add(anchor);
      for (const hill of hills)
        if (distanceKm(anchor, hill) <= SECOND_CHOICE_KM) secondChoices.add(hill);
    }
    return {
      queues: (function* () {
        for (const queue of all()) if (queue.length > 0) yield queue;
      })(),
      isRankingCurrent:
        result.length === 0 ? undefined : () => contenders().length === 0 && asked().length === 0,
    };
  };
}
