/** Forecasts can be fetched again, so on full storage they give way to the user's own data. */

import { ukDateAt } from '@/core/calendar/uk-clock';
import type { Hill, HillId } from '@/core/hills/hill';
import type { Clock, KeyValueStorage } from '@/core/ports';
import { type HillForecast, scoreOn } from '../hill-forecast';
import { createForecastCache } from './cache';
import { hasRoomFor, HEADROOM_CHARS } from './probe';

const ROWS_REMOVED_AT_ONCE = 10;

/** For the value's key, and for the next few writes. */
const MARGIN_CHARS = 4096;

/** True once a value this long would fit, so that its write is worth another try. Never rejects. */
export type MakeRoom = (chars: number) => Promise<boolean>;

interface Options {
  hills: readonly Hill[];
  storage: KeyValueStorage;
  clock: Clock;
  favourites(): readonly HillId[];
}

export function createMakeRoom({ hills, storage, clock, favourites }: Options): MakeRoom {
  const cache = createForecastCache(storage, clock, () => 0);
  /** If a great deal has gone to no effect, storage is broken and not full, and the rest stays. */
  let removedInVainChars = 0;
  let lastTurn = Promise.resolve(true);

  /** Favourites last. Before them, those with the fewest days left to run, then the worst weather. */
  function leastUsefulFirst(forecasts: readonly HillForecast[]): HillForecast[] {
    const starred = new Set(favourites());
    const today = ukDateAt(clock.nowMs());
    return forecasts
      .map((forecast) => {
        const ahead = forecast.dates.filter((date) => date >= today);
        const best = Math.max(0, ...ahead.map((date) => scoreOn(forecast, date) ?? 0));
        return { forecast, star: Number(starred.has(forecast.hillId)), days: ahead.length, best };
      })
      .sort((a, b) => a.star - b.star || a.days - b.days || a.best - b.best)
      .map(({ forecast }) => forecast);
  }

  async function makeRoom(chars: number): Promise<boolean> {
    let spare: HillForecast[] | undefined;
    while (!(await hasRoomFor(storage, chars))) {
      if (removedInVainChars > chars + HEADROOM_CHARS) return false;
      spare ??= leastUsefulFirst(await cache.read(hills));
      const going = spare.splice(0, ROWS_REMOVED_AT_ONCE);
      if (going.length === 0) return false;
      await cache.remove(going.map(({ hillId }) => hillId));
      removedInVainChars += going.reduce((sum, forecast) => sum + forecast.row.length, 0);
    }
    removedInVainChars = 0;
    return true;
  }

  return (chars) => (lastTurn = lastTurn.then(() => makeRoom(chars + MARGIN_CHARS)));
}
