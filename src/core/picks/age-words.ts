import { dayAndMonth, shortWeekdayName } from '@/core/calendar/date-names';
import { DAY_MS, daysBetween, HOUR_MS, ukDateAt, ukTimeAt } from '@/core/calendar/uk-clock';
import { isStale } from '@/core/forecast/freshness';
import { formatWhole } from '@/core/units';

const DAYS_IN_WEEK = 7;

/** "07:10" today, "Tue 23:00" in the past week, and "29 Dec 23:00" where a weekday would mislead. */
function pastTimeName(timeMs: number, nowMs: number): string {
  const date = ukDateAt(timeMs);
  const daysAgo = daysBetween(date, ukDateAt(nowMs));
  if (daysAgo === 0) return ukTimeAt(timeMs);
  const day = daysAgo > 0 && daysAgo < DAYS_IN_WEEK ? shortWeekdayName(date) : dayAndMonth(date);
  return `${day} ${ukTimeAt(timeMs)}`;
}

export const updatedLabel = (fetchedAtMs: number, nowMs: number): string =>
  `Updated ${pastTimeName(fetchedAtMs, nowMs)}`;

export const progressLabel = (checked: number, total: number): string =>
  `Checked ${formatWhole(checked)} of ${formatWhole(total)} hills, likeliest first`;

/** Hills in view refresh hourly, so one this old has missed its turn. */
const NOTABLY_OLD_MS = 2 * HOUR_MS;

/** A list has one "Updated" time, its newest. A row whose own forecast is old says so itself. */
export function ageCaveats(fetchedAtMs: number, nowMs: number): string[] {
  const ageMs = nowMs - fetchedAtMs;
  const caveats = isStale(fetchedAtMs, nowMs) ? ['Stale'] : [];
  if (ageMs >= 2 * DAY_MS) caveats.push(`${Math.floor(ageMs / DAY_MS)} d old`);
  else if (ageMs >= NOTABLY_OLD_MS) caveats.push(`${Math.floor(ageMs / HOUR_MS)} h old`);
  return caveats;
}
