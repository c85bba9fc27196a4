/** A hill's week, held as the very row that is stored, so that a relaunch cannot change a score. */

import { lruMemoize } from 'reselect';
import { weekendFrom, weekFrom } from '@/core/calendar/day-choice';
import { type UkDate, ukDateAt } from '@/core/calendar/uk-clock';
import type { Hill, HillId } from '@/core/hills/hill';
import type { ModelHours } from '@/core/score/model-hours';
import { type DayScore, judgeDay } from '@/core/score/rules/day-score';
import type { HazardLevel } from '@/core/score/rules/hazard-levels';
import type { Hazard } from '@/core/score/rules/hazards';
import { RULES_VERSION } from '@/core/score/rules/limits';
import { summitDay } from '@/core/score/rules/summit';
import { isOlderDayBetter } from './row/better-day';
import {
  packDay,
  packedHazardLevel,
  packedHazards,
  packedIsPartial,
  packedScore,
  unpackDay,
} from './row/packed-day';
import { indexRow, isIntact, packedDayAt, type RowIndex, withOrigin, writeRow } from './row/row';

export interface HillForecast extends Readonly<RowIndex> {
  readonly hillId: HillId;
  readonly row: string;
  /** For each of `dates`. Every ranking reads these, so they alone are unpacked in advance. */
  readonly scores: readonly (number | null)[];
  readonly hazardLevels: readonly (HazardLevel | null)[];
}

export type Forecasts = Readonly<Record<HillId, HillForecast>>;

export function forecastOf(hillId: HillId, row: string): HillForecast | undefined {
  const index = indexRow(row);
  if (!index) return undefined;
  const scores = index.dayStarts.map((at) => packedScore(row, at));
  const hazardLevels = index.dayStarts.map((at, day) =>
    packedHazardLevel(row, at, scores[day] ?? null),
  );
  return { hillId, row, ...index, scores, hazardLevels };
}

/**
 * The week ahead; and on a Sunday, yesterday too, which the weekend still needs. Remembered, since
 * a whole batch shares them.
 */
const datesToKeep = lruMemoize((nowMs: number): { today: UkDate; dates: [UkDate, ...UkDate[]] } => {
  const today = ukDateAt(nowMs);
  const [saturday] = weekendFrom(today);
  const [, ...ahead] = weekFrom(today);
  return { today, dates: saturday < today ? [saturday, today, ...ahead] : [today, ...ahead] };
});

/** Undefined when the hours give no score and no hazard for any day from today. */
export function buildForecast(
  hill: Pick<Hill, 'id' | 'heightM' | 'technical' | 'terrainWarning'>,
  hours: ModelHours,
  fetchedAtMs: number,
): HillForecast | undefined {
  const { today, dates } = datesToKeep(fetchedAtMs);
  // Helvellyn is not hidden as technical, but wind and wet rock matter as much on its edges.
  const technical = hill.technical || hill.terrainWarning?.kind === 'some-routes';
  let tellsSomething = false;
  const packedDays = dates.map((date) => {
    const day = summitDay({ heightM: hill.heightM, technical }, hours, date);
    const judged = judgeDay(day);
    tellsSomething ||= date >= today && (judged.score !== null || judged.hazards.length > 0);
    return packDay(judged, day.hours);
  });
  if (!tellsSomething) return undefined;
  return forecastOf(hill.id, writeRow(hill.id, fetchedAtMs, dates[0], packedDays));
}

const startOf = (forecast: HillForecast, date: UkDate): number | undefined =>
  forecast.dayStarts[forecast.dates.indexOf(date)];

export const scoreOn = (forecast: HillForecast, date: UkDate): number | null =>
  forecast.scores[forecast.dates.indexOf(date)] ?? null;

/** The level of the day's worst hazard. */
export const hazardLevelOn = (forecast: HillForecast, date: UkDate): HazardLevel | null =>
  forecast.hazardLevels[forecast.dates.indexOf(date)] ?? null;

/** Those of `dayOn`, without unpacking every hour. */
export function hazardsOn(forecast: HillForecast, date: UkDate): Hazard[] {
  const at = startOf(forecast, date);
  return at === undefined ? [] : packedHazards(forecast.row, at);
}

export function isPartialOn(forecast: HillForecast, date: UkDate): boolean {
  const at = startOf(forecast, date);
  return at !== undefined && packedIsPartial(forecast.row, at);
}

/** Earlier than the forecast's own time for a day that was kept from a better answer. */
export const fetchedAtMsOn = (forecast: HillForecast, date: UkDate): number =>
  forecast.fetchedAtMs - (forecast.origins?.[date]?.olderByMs ?? 0);

const rulesVersionOn = (forecast: HillForecast, date: UkDate): number =>
  (forecast.origins?.[date] ?? forecast).rulesVersion;

/** A kept day does not count, since asking again has just failed to replace it. */
export const isOfCurrentRules = (forecast: HillForecast): boolean =>
  forecast.rulesVersion === RULES_VERSION;

/** Undefined for a date that the forecast does not reach. */
export function dayOn(forecast: HillForecast, date: UkDate): DayScore | undefined {
  const at = startOf(forecast, date);
  if (at === undefined) return undefined;
  const byOlderRules = rulesVersionOn(forecast, date) < RULES_VERSION;
  return { date, byOlderRules, ...unpackDay(forecast.row, at) };
}

/** The packed day that `held` would lend to `fetched`, if it is the better one. */
function betterHeldDay(
  fetched: HillForecast,
  held: HillForecast,
  date: UkDate,
): string | undefined {
  const at = startOf(held, date);
  if (at === undefined || !isPartialOn(fetched, date)) return undefined;
  const olderByMs = Math.ceil(fetched.fetchedAtMs - fetchedAtMsOn(held, date));
  const [newer, older] = [dayOn(fetched, date), dayOn(held, date)];
  // A day from the future was fetched under another clock, and may be of any age.
  if (olderByMs < 0 || !newer || !older || !isOlderDayBetter(older, newer)) return undefined;
  const origin = { rulesVersion: rulesVersionOn(held, date), olderByMs };
  return withOrigin(packedDayAt(held.row, at), origin);
}

/** A forecast just built, with each day that `held` knows better kept from it, at its own age. */
export function keepBetterDays(
  fetched: HillForecast,
  held: HillForecast | undefined,
): HillForecast {
  const { hillId, row, fetchedAtMs, dates, dayStarts } = fetched;
  const kept = held ? dates.map((date) => betterHeldDay(fetched, held, date)) : [];
  if (!dates[0] || !kept.some(Boolean)) return fetched;
  const packedDays = dayStarts.map((at, day) => kept[day] ?? packedDayAt(row, at));
  return forecastOf(hillId, writeRow(hillId, fetchedAtMs, dates[0], packedDays)) ?? fetched;
}

/** Undefined when the row is damaged, is another hill's, or is from a later version of the app. */
export const fromRow = (hillId: HillId, row: string): HillForecast | undefined =>
  isIntact(hillId, row) ? forecastOf(hillId, row) : undefined;
