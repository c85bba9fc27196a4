import type { ChosenDates } from '@/core/calendar/day-choice';
import { coveringSinceMs, isStale, MAX_AGE_MS } from '@/core/forecast/freshness';
import type { HillForecast } from '@/core/forecast/hill-forecast';
import type { Hill, HillId } from '@/core/hills/hill';

interface Held {
  byHillId: Readonly<Record<HillId, HillForecast>>;
  unavailable: readonly HillId[];
}

export interface Coverage {
  /** What "Updated" shows. */
  newestMs?: number;
  /** An older forecast ends before the dates, or is stale under a label that says it is not. */
  countsSinceMs: number;
  /** Hills with a forecast that counts, or for which the service has none. */
  checked: number;
}

export function coverageOf(
  hills: readonly Hill[],
  { byHillId, unavailable }: Held,
  dates: ChosenDates,
  nowMs: number,
): Coverage {
  const fetchedAtMs = ({ id }: Hill): number => byHillId[id]?.fetchedAtMs ?? 0;
  const newestMs = hills.reduce((newest, hill) => Math.max(newest, fetchedAtMs(hill)), 0);
  const freshSinceMs = isStale(newestMs, nowMs) ? 0 : nowMs - MAX_AGE_MS.stale;
  const countsSinceMs = Math.max(coveringSinceMs(dates), freshSinceMs);
  const givenUp = new Set(unavailable);
  const checked = hills.filter(
    (hill) => fetchedAtMs(hill) >= countsSinceMs || givenUp.has(hill.id),
  );
  return { newestMs: newestMs || undefined, countsSinceMs, checked: checked.length };
}
