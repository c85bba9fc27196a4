import { shortWeekdayName } from '@/core/calendar/date-names';
import type { ChosenDates } from '@/core/calendar/day-choice';
import { dayOn, type HillForecast } from '@/core/forecast/hill-forecast';
import { scoreFor } from '@/core/forecast/ranking';
import { HAZARD_LEVELS, type HazardLevel, LEVEL_OF } from '@/core/score/rules/hazard-levels';
import { HAZARD_KINDS, type HazardKind } from '@/core/score/rules/hazards';
import { hazardLabel } from '@/core/score/words/hazard-words';
import { summarise } from '@/core/score/words/summary';
import type { WindUnit } from '@/core/units';

export interface NamedHazard {
  /** On a weekend it names its day too. */
  label: string;
  level: HazardLevel;
}

/** What a row or a map card says about the chosen day, or both days of a weekend. */
export interface Outlook {
  score: number | null;
  partial: boolean;
  /** The worst first. */
  hazards: NamedHazard[];
  /** One for each day. */
  summaries: string[];
}

/** A line must not break between a figure and its unit. */
const unitsUnbroken = (text: string): string => text.replace(/(\d) (?=°C|mph|km|m\b)/g, '$1\u00A0');

const rankOf = (kind: HazardKind): number =>
  HAZARD_LEVELS.indexOf(LEVEL_OF[kind]) * HAZARD_KINDS.length + HAZARD_KINDS.indexOf(kind);

/** Undefined when the forecast reaches none of the dates. */
export function outlookFor(
  forecast: HillForecast,
  dates: ChosenDates,
  windUnit: WindUnit,
): Outlook | undefined {
  const days = dates.map((date) => ({ name: shortWeekdayName(date), day: dayOn(forecast, date) }));
  if (days.every(({ day }) => !day)) return undefined;
  const isWeekend = dates.length > 1;
  return {
    score: scoreFor(forecast, dates),
    partial: days.some(({ day }) => day?.partial),
    hazards: days
      .flatMap(({ name, day }) => day?.hazards.map((hazard) => ({ name, hazard })) ?? [])
      .sort((a, b) => rankOf(a.hazard.kind) - rankOf(b.hazard.kind))
      .map(({ name, hazard }) => ({
        label: (isWeekend ? `${name}: ` : '') + hazardLabel(hazard),
        level: LEVEL_OF[hazard.kind],
      })),
    summaries: days.map(({ name, day }) => {
      const summary = day ? unitsUnbroken(summarise(day, windUnit)) : 'No forecast yet.';
      // A bare number after a day's name would read as its date.
      const score = typeof day?.score === 'number' ? ` ${day.score}/100` : '';
      return isWeekend ? `${name}${score} · ${summary}` : summary;
    }),
  };
}
