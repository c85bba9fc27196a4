import { weekFrom } from '@/core/calendar/day-choice';
import { ukDateAt } from '@/core/calendar/uk-clock';
import type { Hill, HillId } from '@/core/hills/hill';
import { ageMs, coveringSinceMs, MAX_AGE_MS } from '../freshness';
import type { HillForecast } from '../hill-forecast';
import { rankByScore, scoreFor } from '../ranking';
import type { Demand } from './demand';
import { createGuesser, type Guesser } from './guesser';
import type { Priority } from './quota';

/** More hills than this in view is a zoomed-out map, which is served as a filter's result is. */
const MOST_IN_VIEW = 100;

/** The head of a ranking, which is kept as fresh as what is in view. */
const TOP_COUNT = 50;

const SCOUTS = { most: 100, shareOfResult: 0.2 };

/** Hills that are due for the same reason. */
export interface Queue {
  priority: Priority;
  length: number;
  /** Ordering is the costly part, so it waits until there is quota. */
  inOrder(): Hill[];
}

interface Situation {
  demand: Demand;
  forecasts: ReadonlyMap<HillId, HillForecast>;
  nowMs: number;
  isSetAside(hillId: HillId): boolean;
}

/** The queues that have a hill in them, most pressing first, each worked out only if it is reached. */
export type FetchOrder = (situation: Situation) => Iterable<Queue>;

const asListed = (priority: Priority, hills: Hill[]): Queue => ({
  priority,
  length: hills.length,
  inOrder: () => hills,
});

export function createFetchOrder(hills: readonly Hill[]): FetchOrder {
  const byId = new Map(hills.map((hill) => [hill.id, hill]));
  const hillsOf = (ids: readonly HillId[]): Hill[] =>
    [...new Set(ids)].map((id) => byId.get(id)).filter((hill) => hill !== undefined);

  // A launch with a full cache never has to guess.
  let madeGuesser: Guesser | undefined;
  const guesser = (): Guesser => (madeGuesser ??= createGuesser(hills));

  function* allQueues({ demand, forecasts, nowMs, isSetAside }: Situation): Generator<Queue> {
    const scoreOf = ({ id }: Hill): number | null => scoreFor(forecasts.get(id), demand.dates);
    const fetchedAtMs = ({ id }: Hill): number => forecasts.get(id)?.fetchedAtMs ?? -Infinity;
    const chosenSinceMs = coveringSinceMs(demand.dates);

    /** Those with no forecast, one that is too old, or one that ends before the dates wanted. */
    const due = (among: readonly Hill[], maxAgeMs: number, sinceMs = chosenSinceMs): Hill[] =>
      among.filter((hill) => {
        const atMs = fetchedAtMs(hill);
        return (atMs < sinceMs || ageMs(atMs, nowMs) > maxAgeMs) && !isSetAside(hill.id);
      });

    function* queuesFor(result: readonly Hill[], isShown: boolean): Generator<Queue> {
      const checked = result.filter((hill) => fetchedAtMs(hill) >= chosenSinceMs);
      // A result with too few scores to fill its head is what the minute's reserve is kept for.
      const priority = isShown && checked.length < TOP_COUNT ? 'watched' : 'ranking';

      if (isShown && due(checked, MAX_AGE_MS.watched).length > 0) {
        const top = rankByScore(checked, scoreOf).slice(0, TOP_COUNT);
        yield asListed(priority, due(top, MAX_AGE_MS.watched));
      }

      const missing = due(result, Infinity);
      const scoutsWanted = Math.min(SCOUTS.most, result.length * SCOUTS.shareOfResult);
      yield {
        priority,
        length: missing.length,
        inOrder: () =>
          checked.length < scoutsWanted
            ? due(guesser().spreadOut(result), Infinity)
            : guesser().likeliestFirst(missing, scoreOf),
      };

      const old = due(checked, MAX_AGE_MS.rest);
      yield { priority: 'spare', length: old.length, inOrder: () => rankByScore(old, scoreOf) };
    }

    const wholeWeekSinceMs = coveringSinceMs(weekFrom(ukDateAt(nowMs)));
    yield asListed('open', due(hillsOf(demand.open), MAX_AGE_MS.watched, wholeWeekSinceMs));

    const isZoomedOut = demand.visible.length > MOST_IN_VIEW;
    const watched = hillsOf([...(isZoomedOut ? [] : demand.visible), ...demand.favourites]);
    yield asListed('watched', due(watched, MAX_AGE_MS.watched));

    if (isZoomedOut) yield* queuesFor(hillsOf(demand.visible), true);
    yield* queuesFor(hillsOf(demand.filtered), true);
    yield* queuesFor(hills, false);
  }

  return function* (situation) {
    for (const queue of allQueues(situation)) if (queue.length > 0) yield queue;
  };
}
