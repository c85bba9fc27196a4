import { shortWeekdayName } from '@/core/calendar/date-names';
import type { ChosenDates } from '@/core/calendar/day-choice';
import { dayOn, type HillForecast } from '@/core/forecast/hill-forecast';
import type { DayScore } from '@/core/score/rules/day-score';
import { type HazardLevel, isSerious, LEVEL_OF } from '@/core/score/rules/hazard-levels';
import { worseFirst, worstOfEachFamily } from '@/core/score/rules/hazards';
import { hazardLabel } from '@/core/score/words/hazard-words';
import { summarise } from '@/core/score/words/summary';
import { unitsUnbroken, type WindUnit } from '@/core/units';

export interface NamedHazard {
  /** On a weekend it names its day too. */
  label: string;
  level: HazardLevel;
}

/** What a row or Detail's headline says about the chosen day, or both days of a weekend. */
export interface Briefing {
  partial: boolean;
  /** The worst first. */
  hazards: NamedHazard[];
  /** On a weekend, of the worse day. */
  summary: string;
  /** A row has room for only a few words of it, so its summary is worded when asked for. */
  betterDay?: { inBrief: string; summarise(): string };
}

/** It stands in for summaries that would praise weather that has gone. */
const OUT_OF_DATE = 'Out of date. Other hills’ forecasts have worsened, so don’t rely on this one.';

interface NamedDay {
  name: string;
  day: DayScore | undefined;
}

const isDangerous = ({ day }: NamedDay): boolean => !!day?.hazards.some(isSerious);

/** A serious hazard is worse than any score, and no score is worse than a low one. */
const worseDayFirst = (a: NamedDay, b: NamedDay): number =>
  Number(isDangerous(b)) - Number(isDangerous(a)) || (a.day?.score ?? -1) - (b.day?.score ?? -1);

// A bare number after a day's name would read as its date.
const outOf100 = ({ day }: NamedDay): string =>
  typeof day?.score === 'number' ? ` ${day.score}/100` : '';

/** A hazard comes before the score, so that the score is never seen without it. */
function inBrief(named: NamedDay): string {
  const hazard = named.day?.hazards[0];
  const score = outOf100(named) || ' no score';
  return hazard ? `${named.name}: ${hazardLabel(hazard)},${score}` : named.name + score;
}

/** Undefined when the forecast reaches none of the dates. */
export function briefingFor(
  forecast: HillForecast,
  dates: ChosenDates,
  windUnit: WindUnit,
  isOutOfDate = false,
): Briefing | undefined {
  const days = dates
    .map((date): NamedDay => ({ name: shortWeekdayName(date), day: dayOn(forecast, date) }))
    .sort(worseDayFirst);
  const [worse, better] = days;
  if (!worse || days.every(({ day }) => !day)) return undefined;
  const isWeekend = dates.length > 1;
  const warnings = {
    partial: days.some(({ day }) => day?.partial),
    hazards: days
      .flatMap(({ name, day }) =>
        worstOfEachFamily(day?.hazards ?? []).map((hazard) => ({ name, hazard })),
      )
      .sort((a, b) => worseFirst(a.hazard, b.hazard))
      .map(({ name, hazard }) => ({
        label: (isWeekend ? `${name}: ` : '') + hazardLabel(hazard),
        level: LEVEL_OF[hazard.kind],
      })),
  };
  if (isOutOfDate) return { ...warnings, summary: OUT_OF_DATE };

  function summaryOf(named: NamedDay): string {
    const { name, day } = named;
    const summary = day ? unitsUnbroken(summarise(day, windUnit)) : 'No forecast yet.';
    return isWeekend ? `${name}${outOf100(named)} · ${summary}` : summary;
  }
  return {
    ...warnings,
    summary: summaryOf(worse),
    betterDay: better && { inBrief: inBrief(better), summarise: () => summaryOf(better) },
  };
}
