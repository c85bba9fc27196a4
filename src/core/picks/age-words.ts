import { dayAndMonth, shortWeekdayName } from '@/core/calendar/date-names';
import {
  DAY_MS,
  daysBetween,
  HOUR_MS,
  MINUTE_MS,
  ukDateAt,
  ukTimeAt,
} from '@/core/calendar/uk-clock';
import { isStale } from '@/core/forecast/freshness';

const DAYS_IN_WEEK = 7;

/** "07:10" today, "Tue 23:00" in the past week, and "29 Dec 23:00" where a weekday would mislead. */
function pastTimeName(timeMs: number, nowMs: number): string {
  const date = ukDateAt(timeMs);
  const daysAgo = daysBetween(date, ukDateAt(nowMs));
  if (daysAgo === 0) return ukTimeAt(timeMs);
  const day = daysAgo > 0 && daysAgo < DAYS_IN_WEEK ? shortWeekdayName(date) : dayAndMonth(date);
  return `${day} ${ukTimeAt(timeMs)}`;
}

/** Batches this close together are one visit's. */
const ONE_VISIT_MS = 10 * MINUTE_MS;

/** Covers every one of `timesMs`, which are oldest first: no forecast is older than it says. */
export function updatedLabel(timesMs: readonly number[], nowMs: number): string | undefined {
  const [oldestMs, newestMs] = [timesMs[0], timesMs.at(-1)];
  if (oldestMs === undefined || newestMs === undefined) return undefined;
  const oldest = pastTimeName(oldestMs, nowMs);
  return newestMs - oldestMs <= ONE_VISIT_MS
    ? `Updated ${oldest}`
    : `Updated ${pastTimeName(newestMs, nowMs)}, some ${oldest}`;
}

/** Hills in view refresh hourly, so one this old has missed its turn. */
const NOTABLY_OLD_MS = 2 * HOUR_MS;

/** A row whose own forecast is old says so itself. */
export function ageCaveats(fetchedAtMs: number, nowMs: number): string[] {
  const ageMs = nowMs - fetchedAtMs;
  const caveats = isStale(fetchedAtMs, nowMs) ? ['Stale'] : [];
  if (ageMs >= 2 * DAY_MS) caveats.push(`${Math.floor(ageMs / DAY_MS)} d old`);
  else if (ageMs >= NOTABLY_OLD_MS) caveats.push(`${Math.floor(ageMs / HOUR_MS)} h old`);
  return caveats;
}
