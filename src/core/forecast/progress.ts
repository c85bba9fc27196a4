import type { UkDate } from '@/core/calendar/uk-clock';
import type { HillId } from '@/core/hills/hill';
import { coveringSinceMs } from './freshness';
import type { HillForecast } from './hill-forecast';

interface Answers {
  byHillId: Readonly<Record<HillId, HillForecast>>;
  unavailable: readonly HillId[];
}

/** Tells whether the service has answered for a hill on these dates, with a score or without. */
export function checkedOn(
  dates: readonly UkDate[],
  { byHillId, unavailable }: Answers,
): (hillId: HillId) => boolean {
  const sinceMs = coveringSinceMs(dates);
  return (hillId) =>
    (byHillId[hillId]?.fetchedAtMs ?? 0) >= sinceMs || unavailable.includes(hillId);
}
