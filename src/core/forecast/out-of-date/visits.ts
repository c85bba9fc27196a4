/** Groups one day's forecasts by the visit that fetched them. */

import { MINUTE_MS, type UkDate } from '@/core/calendar/uk-clock';
import type { Hill } from '@/core/hills/hill';
import { MAX_AGE_MS } from '../freshness';
import { fetchedAtMsOn, type Forecasts, type HillForecast } from '../hill-forecast';
import { historyOn } from '../history';
import { meritOf } from '../ranking';

/** Forecasts this close together were fetched in one visit. */
const ONE_VISIT_MS = 20 * MINUTE_MS;

export interface Scored {
  hill: Hill;
  hillIndex: number;
  forecast: HillForecast;
  merit: number;
  atMs: number;
}

export interface Visit {
  atMs: number;
  /** Those not fetched since. */
  hills: Scored[];
  /** Those fetched again since, with the merits that they had then. */
  witnesses: Map<Scored, number>;
}

export function newestFirst(
  catalogue: readonly Hill[],
  forecasts: Forecasts,
  date: UkDate,
): Scored[] {
  const dates = [date] as const;
  const scored: Scored[] = [];
  catalogue.forEach((hill, hillIndex) => {
    const forecast = forecasts[hill.id];
    const merit = meritOf(forecast, dates);
    if (!forecast || merit === null) return;
    scored.push({ hill, hillIndex, forecast, merit, atMs: fetchedAtMsOn(forecast, date) });
  });
  return scored.sort((a, b) => b.atMs - a.atMs);
}

/** Newest first, each with its witnesses. */
export function visitsOf(scored: readonly Scored[], date: UkDate): Visit[] {
  const visits: Visit[] = [];
  let visit: Visit | undefined;
  for (const each of scored) {
    if (visit && visit.atMs - each.atMs <= ONE_VISIT_MS) visit.hills.push(each);
    else visits.push((visit = { atMs: each.atMs, hills: [each], witnesses: new Map() }));
  }

  const { current: hourMs } = MAX_AGE_MS;
  const oldestMs = visit?.atMs ?? 0;
  for (const newer of scored) {
    if (newer.atMs <= oldestMs + hourMs) break;
    for (const then of historyOn(newer.forecast, date, oldestMs - hourMs)) {
      for (const { atMs, witnesses } of visits) {
        if (atMs < then.atMs - hourMs) break;
        if (atMs <= then.atMs + hourMs && newer.atMs > atMs + hourMs)
          witnesses.set(newer, then.merit);
      }
    }
  }
  return visits;
}
