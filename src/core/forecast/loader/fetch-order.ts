/** Which hills are due, and in what order. A first visit and a return take the same path. */

import { lruMemoize } from 'reselect';
import { MINUTE_MS } from '@/core/calendar/uk-clock';
import { nearestFirst } from '@/core/hills/distance';
import type { Hill, HillId } from '@/core/hills/hill';
import { MAX_AGE_MS } from '../freshness';
import { contendersByDistance, contendersByScore } from './contenders';
import type { Demand } from './demand';
import type { Priority } from './quota';
import { createSecondChoices } from './second-choices';
import { createSurveyor, type Held } from './survey';

/** More hills than this in view is a zoomed-out map, which is served as a filter's result is. */
const MOST_IN_VIEW = 100;

/** A result with fewer hills checked than this is what the minute's reserve is kept for. */
const BARE_UNDER_HILLS = 50;

/** Long enough to fetch every hill. */
const REFRESH_LASTS_MS = 10 * MINUTE_MS;

/** Hills that are due for the same reason. */
export interface Queue {
  priority: Priority;
  length: number;
  /** Ordering is the costly part, so it waits until there is quota. */
  inOrder(): Hill[];
}

export interface Plan {
  /** The queues that have a hill in them, most pressing first, each worked out only if it is reached. */
  queues: Iterable<Queue>;
  isRankingCurrent(): boolean;
}

interface Situation extends Held {
  demand: Demand;
  refreshAskedAtMs: number;
}

function* queue(
  priority: Priority,
  hills: Hill[],
  arrange = (due: Hill[]) => due,
): Generator<Queue> {
  if (hills.length > 0) yield { priority, length: hills.length, inOrder: () => arrange(hills) };
}

export function createFetchOrder(catalogue: readonly Hill[]): (situation: Situation) => Plan {
  const byId = new Map(catalogue.map((hill) => [hill.id, hill]));
  const hillsOf = (ids: readonly HillId[]): Hill[] =>
    [...new Set(ids)].map((id) => byId.get(id)).filter((hill) => hill !== undefined);
  const surveyOf = createSurveyor(catalogue);
  const secondChoicesOf = createSecondChoices(catalogue);
  const outwardsFrom = lruMemoize(nearestFirst);

  /** What last had no contenders, so that scrolling a settled list does not search it again. */
  let settled: unknown[] = [];

  return (situation) => {
    const { demand, nowMs, refreshAskedAtMs } = situation;
    const { filtered: result, nearTo } = demand;
    const survey = surveyOf(situation, demand.dates);
    const { isDue, isDueForWeek, olderThan } = survey;

    const open = hillsOf(demand.open);
    const favourites = hillsOf(demand.favourites);
    const secondChoices = secondChoicesOf(open, favourites);
    const visible = hillsOf(demand.visible);
    const [rows, pins] = visible.length > MOST_IN_VIEW ? [[], visible] : [visible, []];

    function inListOrder(hills: readonly Hill[]): Hill[] {
      if (!nearTo) return survey.likeliestFirst(hills);
      const wanted = new Set(hills);
      return outwardsFrom(catalogue, nearTo).filter((hill) => wanted.has(hill));
    }

    const contenders = lruMemoize((): Hill[] => {
      const question = [
        situation.forecasts,
        demand.dates.join(),
        Math.floor(nowMs / MINUTE_MS),
        result,
        result.filter(isDue).length,
        demand.minScore,
        nearTo,
      ];
      if (question.every((part, index) => part === settled[index])) return [];
      const found = nearTo
        ? contendersByDistance(inListOrder(result), demand.minScore, survey)
        : contendersByScore(result, survey);
      if (found.length === 0) settled = question;
      return found;
    });
    const isBare = result.filter(survey.isChecked).length < BARE_UNDER_HILLS;
    const isRefreshing = Math.abs(nowMs - refreshAskedAtMs) < REFRESH_LASTS_MS;
    const askedAgain = isRefreshing ? result.filter(isDue) : [];

    function* queues(): Generator<Queue> {
      yield* queue('open', open.filter(isDueForWeek));
      yield* queue('watched', [...rows.filter(isDue), ...favourites.filter(isDueForWeek)]);
      yield* queue(isBare || nearTo ? 'watched' : 'ranking', contenders());
      if (isBare) yield* queue('watched', olderThan(Infinity, result), inListOrder);
      if (pins.length !== result.length) yield* queue('ranking', contendersByScore(pins, survey));
      const nearby = secondChoices();
      yield* queue('saving', olderThan(MAX_AGE_MS.kept, nearby));
      yield* queue('saving', olderThan(Infinity, pins), inListOrder);
      yield* queue('saving', olderThan(Infinity, result), inListOrder);
      yield* queue('saving', askedAgain, inListOrder);
      yield* queue('spare', nearby.filter(isDue));
      yield* queue('spare', olderThan(MAX_AGE_MS.kept, result), inListOrder);
      yield* queue('spare', olderThan(MAX_AGE_MS.stale, catalogue), survey.oldestFirst);
    }

    return {
      queues: queues(),
      isRankingCurrent: () => askedAgain.length + contenders().length === 0,
    };
  };
}
