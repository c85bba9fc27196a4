/** Step two of two: from a day's summit hours to its score, its hazards and the figures behind them. */

import type { UkDate } from '@/core/calendar/uk-clock';
import { type Factors, scoreFactors, weightedScore } from './factors';
import { findHazards, hasGale, type Hazard } from './hazards';
import { type DayReadings, type HourReading, readDay, readHour } from './readings';
import { GALE } from './rules';
import { type SummitDay, type SummitHour, windowOf } from './summit';

/** What an hour of the window can lack. Without one of the first three, the day has no score. */
export const GAPS = [
  'wind',
  'gust',
  'temp',
  'visibility',
  'cloud',
  'precip',
  'thunder',
  'upperWind',
] as const;
export type Gap = (typeof GAPS)[number];

export interface DayScore {
  date: UkDate;
  /** From 0 to 100, after the gust cap. Null when the forecast is incomplete. */
  score: number | null;
  factors: Factors | null;
  /** There are gaps, which must be said wherever the score shows. */
  partial: boolean;
  gaps: readonly Gap[];
  /** Most serious first. */
  hazards: readonly Hazard[];
  readings: DayReadings;
  /** 06:00 to 21:00. */
  hours: readonly HourReading[];
}

function findGaps(window: readonly SummitHour[]): Gap[] {
  const found: Partial<Record<Gap, true>> = {};
  for (const hour of window) {
    if (hour.windKmh === null) found.wind = true;
    else if (hour.windEstimated) found.upperWind = true;
    if (hour.gustKmh === null) found.gust = true;
    if (hour.tempC === null) found.temp = true;
    if (hour.visibilityM === null) found.visibility = true;
    if (hour.inCloud === null || (!hour.inCloud && hour.cloudCoverPct === null)) found.cloud = true;
    if (hour.precip48hMm === null) found.precip = true;
    if (hour.weatherCode === null) found.thunder = true;
  }
  return GAPS.filter((gap) => found[gap]);
}

export function scoreDay(day: SummitDay): DayScore {
  const window = windowOf(day.hours);
  const factors = scoreFactors(window, day.heightM);
  const hazards = findHazards(day, window);
  const gaps = findGaps(window);
  const cap = hasGale(hazards) ? GALE.scoreCap : Infinity;
  return {
    date: day.date,
    score: factors && Math.min(weightedScore(factors), cap),
    factors,
    partial: gaps.length > 0,
    gaps,
    hazards,
    readings: readDay(day, window),
    hours: day.hours.map(readHour),
  };
}
