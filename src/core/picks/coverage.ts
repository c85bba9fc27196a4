import type { ChosenDates } from '@/core/calendar/day-choice';
import { coveringSinceMs } from '@/core/forecast/freshness';
import type { HillForecast } from '@/core/forecast/hill-forecast';
import type { Hill, HillId } from '@/core/hills/hill';

interface Coverage {
  /** Hills with a forecast that reaches the dates, or for which the service has none. */
  checked: number;
  newestMs?: number;
}

export function coverageOf(
  hills: readonly Hill[],
  forecasts: Readonly<Record<HillId, HillForecast>>,
  unavailable: readonly HillId[],
  dates: ChosenDates,
): Coverage {
  const sinceMs = coveringSinceMs(dates);
  const givenUp = new Set(unavailable);
  let checked = 0;
  let newestMs = 0;
  for (const { id } of hills) {
    const fetchedAtMs = forecasts[id]?.fetchedAtMs ?? 0;
    if (fetchedAtMs >= sinceMs || givenUp.has(id)) checked += 1;
    if (fetchedAtMs > newestMs) newestMs = fetchedAtMs;
  }
  return { checked, newestMs: newestMs || undefined };
}
