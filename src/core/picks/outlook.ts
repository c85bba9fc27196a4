import { shortWeekdayName } from '@/core/calendar/date-names';
import type { ChosenDates } from '@/core/calendar/day-choice';
import { dayOn, type HillForecast } from '@/core/forecast/hill-forecast';
import { scoreFor } from '@/core/forecast/ranking';
import { HAZARD_KINDS } from '@/core/score/rules/hazards';
import { hazardLabel } from '@/core/score/words/hazard-words';
import { summarise } from '@/core/score/words/summary';
import type { WindUnit } from '@/core/units';

export const NO_SCORE = '—';

/** What a row or a map card says about the chosen day, or both days of a weekend. */
export interface Outlook {
  score: number | null;
  partial: boolean;
  /** Each day's most serious hazard, the worse first. */
  hazardLabels: string[];
  /** One for each day. */
  summaries: string[];
}

/** A line must not break between a figure and its unit. */
const unitsUnbroken = (text: string): string => text.replace(/(\d) (?=°C|mph|km|m\b)/g, '$1\u00A0');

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
    hazardLabels: days
      .flatMap(
        ({ name, day }) => day?.hazards.slice(0, 1).map((hazard) => ({ name, hazard })) ?? [],
      )
      .sort((a, b) => HAZARD_KINDS.indexOf(a.hazard.kind) - HAZARD_KINDS.indexOf(b.hazard.kind))
      .map(({ name, hazard }) => (isWeekend ? `${name}: ` : '') + hazardLabel(hazard)),
    summaries: days.map(({ name, day }) => {
      const summary = day ? unitsUnbroken(summarise(day, windUnit)) : 'No forecast yet.';
      // A bare number after a day's name would read as its date.
      const score = typeof day?.score === 'number' ? ` ${day.score}/100` : '';
      return isWeekend ? `${name}${score} · ${summary}` : summary;
    }),
  };
}
