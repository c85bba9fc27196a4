/** A hill's week, held as the very row that is stored, so that a relaunch cannot change a score. */

import { weekendFrom, weekFrom } from '@/core/calendar/day-choice';
import { DAY_MS, type UkDate, ukDateAt } from '@/core/calendar/uk-clock';
import type { Hill, HillId } from '@/core/hills/hill';
import { type DayScore, scoreDay } from '@/core/score/day-score';
import type { ModelHours } from '@/core/score/model-hours';
import { summitDay } from '@/core/score/summit';
import { packDay, packedHasHazard, packedScore, unpackDay } from './row/packed-day';
import { indexRow, isIntact, type RowIndex, writeRow } from './row/row';

export interface HillForecast extends Readonly<RowIndex> {
  readonly hillId: HillId;
  readonly row: string;
}

/** Null is unknown. */
export interface ChartHour {
  hour: number;
  windKmh: number | null;
  gustKmh: number | null;
  tempC: number | null;
  precipMm: number | null;
  inCloud: boolean | null;
}

function forecastOf(hillId: HillId, row: string): HillForecast | undefined {
  const index = indexRow(row);
  return index && { hillId, row, ...index };
}

/** Undefined when the hours give no score and no hazard for any day of the week. */
export function buildForecast(
  hill: Pick<Hill, 'id' | 'heightM' | 'technical'>,
  hours: ModelHours,
  fetchedAtMs: number,
): HillForecast | undefined {
  const scoreDate = (date: UkDate): DayScore => scoreDay(summitDay(hill, hours, date));
  const today = ukDateAt(fetchedAtMs);
  const days = weekFrom(today).map(scoreDate);
  if (days.every(({ score, hazards }) => score === null && hazards.length === 0)) return undefined;

  // On a Sunday, the weekend still needs yesterday.
  const [saturday] = weekendFrom(today);
  if (saturday < today) days.unshift(scoreDate(saturday));
  const firstDate = saturday < today ? saturday : today;
  return forecastOf(hill.id, writeRow(hill.id, fetchedAtMs, firstDate, days.map(packDay)));
}

const startOf = (forecast: HillForecast, date: UkDate): number | undefined =>
  forecast.dayStarts[(Date.parse(date) - forecast.firstDateMs) / DAY_MS];

export function scoreOn(forecast: HillForecast, date: UkDate): number | null {
  const at = startOf(forecast, date);
  return at === undefined ? null : packedScore(forecast.row, at);
}

export function hasHazardOn(forecast: HillForecast, date: UkDate): boolean {
  const at = startOf(forecast, date);
  return at !== undefined && packedHasHazard(forecast.row, at);
}

/** Undefined for a date that the forecast does not reach. */
export function dayOn(forecast: HillForecast, date: UkDate): DayScore | undefined {
  const at = startOf(forecast, date);
  return at === undefined ? undefined : unpackDay(forecast.row, at, date);
}

/** 06:00 to 21:00. */
export function chartOn(forecast: HillForecast, date: UkDate): ChartHour[] | undefined {
  return dayOn(forecast, date)?.hours.map(({ hour, windKmh, gustKmh, tempC, precipMm, cloud }) => ({
    hour,
    windKmh,
    gustKmh,
    tempC,
    precipMm,
    inCloud: cloud && cloud !== 'none',
  }));
}

export const toRow = (forecast: HillForecast): string => forecast.row;

/** Undefined when the row is damaged, is another hill's, or is of another version. */
export const fromRow = (hillId: HillId, row: string): HillForecast | undefined =>
  isIntact(hillId, row) ? forecastOf(hillId, row) : undefined;
