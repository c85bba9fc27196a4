import { DAY_MS, HOUR_MS } from '@/core/calendar/uk-clock';
import { isStale } from '@/core/forecast/wording';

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
