/** Step two of two: from a day's summit hours to its score, its hazards and the figures behind them. */

import type { UkDate } from '@/core/calendar/uk-clock';
import { type Factors, scoreFactors, weightedScore } from './factors';
import { findHazards } from './find-hazards';
import { hasGale, type Hazard, worseFirst } from './hazards';
import { GALE } from './limits';
import { type DayReadings, type HourReading, readDay, readHour } from './readings';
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

/** What is decided for every day of a batch. The rest of a DayScore waits until it is shown. */
export interface JudgedDay {
  date: UkDate;
  /** From 0 to 100, after the gust cap. Null when the forecast is incomplete. */
  score: number | null;
  factors: Factors | null;
  /** There are gaps, which must be said wherever the score shows. */
  partial: boolean;
  gaps: readonly Gap[];
  hazards: readonly Hazard[];
  readings: DayReadings;
}

export interface DayScore extends JudgedDay {
  /** Worst first. */
  hazards: readonly Hazard[];
  /** 06:00 to 21:00. */
  hours: readonly HourReading[];
  /** An earlier version of the app scored it, so today's weights and limits may not explain it. */
  byOlderRules: boolean;
}

function findGaps(day: SummitDay, window: readonly SummitHour[]): Gap[] {
  const found = new Set<Gap>();
  window.forEach((hour) => {
    if (hour.windMissing) found.add('wind');
    else if (hour.windEstimated) found.add('upperWind');
    if (hour.gustMissing) found.add('gust');
    if (hour.tempC === null) found.add('temp');
    if (hour.visibilityM === null) found.add('visibility');
    if (hour.cloudMissing) found.add('cloud');
    if (hour.thunder === null) found.add('thunder');
  });
  if (day.precip48hMm.includes(null)) found.add('precip');
  return found.size === 0 ? [] : GAPS.filter((gap) => found.has(gap));
}

export function judgeDay(day: SummitDay): JudgedDay {
  const window = windowOf(day.hours);
  const factors = scoreFactors(day, window);
  const hazards = findHazards(day, window);
  const gaps = findGaps(day, window);
  const cap = hasGale(hazards) ? GALE.scoreCap : Infinity;
  return {
    date: day.date,
    score: factors && Math.min(weightedScore(factors), cap),
    factors,
    partial: gaps.length > 0,
    gaps,
    hazards,
    readings: readDay(day, window),
  };
}

export function scoreDay(day: SummitDay): DayScore {
  const judged = judgeDay(day);
  const hazards = [...judged.hazards].sort(worseFirst);
  return { ...judged, hazards, hours: day.hours.map(readHour), byOlderRules: false };
}
