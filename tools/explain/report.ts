import { dayAndMonth, weekdayName } from '@/core/calendar/date-names';
import { BAND_NAMES, bandOf } from '@/core/score/rules/bands';
import type { DayScore } from '@/core/score/rules/day-score';
import { explainDay, freezingLevel } from '@/core/score/words/explain';
import { hazardCards } from '@/core/score/words/hazard-cards';
import { summarise } from '@/core/score/words/summary';
import { WINDOW_NAME } from '@/core/score/words/timing';
import { formatMetres, type WindUnit } from '@/core/units';

export function jsonReport(day: DayScore, unit: WindUnit): string {
  const report = {
    score: day.score,
    band: day.score === null ? null : bandOf(day.score),
    factors: day.factors,
    hazards: day.hazards.map(({ kind }) => kind),
    partial: day.partial,
    summary: summarise(day, unit),
  };
  return JSON.stringify(report, null, 2);
}

function headline({ score, partial }: DayScore): string {
  if (score === null) return 'no score';
  return `${score}, ${BAND_NAMES[bandOf(score)]}${partial ? ' (partial forecast)' : ''}`;
}

const tableRow = (name: string, score: string, weight: string, measured: string): string =>
  `${name.padEnd(12)}${score.padStart(5)}${weight.padStart(8)}  ${measured}`;

export function textReport(day: DayScore, heightM: number, unit: WindUnit): string {
  const { factors, notes } = explainDay(day, unit);
  const date = `${weekdayName(day.date)} ${dayAndMonth(day.date)}`;
  const table = factors.map(({ name, score, weightPct, measured }) =>
    tableRow(name, String(score), `${weightPct} %`, measured),
  );
  const hazards = hazardCards(day, unit).map(
    ({ lines, advice }) => `! ${[...lines, advice].join('\n  ')}`,
  );
  const sections = [
    [`${date} at ${formatMetres(heightM)}: ${headline(day)}`, summarise(day, unit)],
    hazards,
    table.length > 0 ? [tableRow('Factor', 'Score', 'Weight', WINDOW_NAME), ...table] : [],
    [freezingLevel(day, heightM) ?? [], notes].flat(),
  ];
  return sections
    .filter((lines) => lines.length > 0)
    .map((lines) => lines.join('\n'))
    .join('\n\n');
}
