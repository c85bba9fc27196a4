/** A hill's week, held as the very row that is stored, so that a relaunch cannot change a score. */

import { lruMemoize } from 'reselect';
import { weekendFrom, weekFrom } from '@/core/calendar/day-choice';
import { type UkDate, ukDateAt } from '@/core/calendar/uk-clock';
import type { Hill, HillId } from '@/core/hills/hill';
import type { ModelHours } from '@/core/score/model-hours';
import { type DayScore, judgeDay } from '@/core/score/rules/day-score';
import { type HazardLevel, LEVEL_OF, worstLevel } from '@/core/score/rules/hazard-levels';
import { summitDay } from '@/core/score/rules/summit';
import { packDay, packedHasHazard, packedScore, unpackDay } from './row/packed-day';
import { indexRow, isIntact, type RowIndex, writeRow } from './row/row';

export interface HillForecast extends Readonly<RowIndex> {
  readonly hillId: HillId;
  readonly row: string;
  /** For each of `dates`. Every ranking reads these, so they alone are unpacked in advance. */
  readonly scores: readonly (number | null)[];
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
  return (
    index && { hillId, row, ...index, scores: index.dayStarts.map((at) => packedScore(row, at)) }
  );
}

/**
 * The week ahead; and on a Sunday, yesterday too, which the weekend still needs. Remembered, since
 * a whole batch shares them.
 */
const datesToKeep = lruMemoize((today: UkDate): readonly [UkDate, ...UkDate[]] => {
  const [saturday] = weekendFrom(today);
  const [, ...ahead] = weekFrom(today);
  return saturday < today ? [saturday, today, ...ahead] : [today, ...ahead];
});

/** Undefined when the hours give no score and no hazard for any day from today. */
export function buildForecast(
  hill: Pick<Hill, 'id' | 'heightM' | 'technical'>,
  hours: ModelHours,
  fetchedAtMs: number,
): HillForecast | undefined {
  const today = ukDateAt(fetchedAtMs);
  const dates = datesToKeep(today);
  let tellsSomething = false;
  const packedDays = dates.map((date) => {
    const day = summitDay(hill, hours, date);
    const verdict = judgeDay(day);
    tellsSomething ||= date >= today && (verdict.score !== null || verdict.hazards.length > 0);
    return packDay(verdict, day.hours);
  });
  if (!tellsSomething) return undefined;
  return forecastOf(hill.id, writeRow(hill.id, fetchedAtMs, dates[0], packedDays));
}

const startOf = (forecast: HillForecast, date: UkDate): number | undefined =>
  forecast.dayStarts[forecast.dates.indexOf(date)];

export const scoreOn = (forecast: HillForecast, date: UkDate): number | null =>
  forecast.scores[forecast.dates.indexOf(date)] ?? null;

export function hasHazardOn(forecast: HillForecast, date: UkDate): boolean {
  const at = startOf(forecast, date);
  return at !== undefined && packedHasHazard(forecast.row, at);
}

/** The level of the day's worst hazard. */
export const hazardLevelOn = (forecast: HillForecast, date: UkDate): HazardLevel | null =>
  hasHazardOn(forecast, date)
    ? worstLevel(dayOn(forecast, date)?.hazards.map(({ kind }) => LEVEL_OF[kind]) ?? [])
    : null;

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
