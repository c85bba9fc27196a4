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
  const found: Gap[] = day.precip48hMm.includes(null) ? ['precip'] : [];
  window.forEach((hour) => {
    if (hour.gustMissing) found.push('gust');
    if (hour.windMissing) found.push('wind');
    else if (hour.windEstimated) found.push('upperWind');
    if (hour.tempC === null) found.push('temp');
    if (hour.visibilityM === null) found.push('visibility');
    if (hour.cloudMissing) found.push('cloud');
    if (hour.thunder === null) found.push('thunder');
  });
  return found.length === 0 ? found : GAPS.filter((gap) => found.includes(gap));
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
