/**
 * One day as text, losing nothing: the score, the number of hazards, the factors, the gaps, the
 * readings, the sixteen hours, then the hazards. Any change to this layout, or to the order of a
 * list that it indexes, needs a new version in row.ts.
 */

import type { UkDate } from '@/core/calendar/uk-clock';
import { type DayScore, GAPS, type Verdict } from '@/core/score/rules/day-score';
import type { Factors } from '@/core/score/rules/factors';
import {
  type Hazard,
  HAZARD_KINDS,
  type HazardKind,
  isOutsideWindow,
} from '@/core/score/rules/hazards';
import { FACTORS } from '@/core/score/rules/limits';
import {
  cloudGrade,
  type DayReadings,
  type HourReading,
  MOST_HEIGHT_M,
  SUMMIT_CLOUDS,
  tempTenths,
  tenthsUp,
  VISIBILITIES,
  visibilityGrade,
} from '@/core/score/rules/readings';
import { type SummitHour, WATCHED_HOURS, windowOf } from '@/core/score/rules/summit';
import {
  cell,
  CELL_LENGTH,
  cellAt,
  type CellReader,
  createCellReader,
  digit,
  digitAt,
} from './cells';

/** Added to a temperature's tenths, since a cell has no sign. */
const TEMP_OFFSET = 2000;
/** An hour's cloud and visibility share one digit. */
const CLOUD_GRADES = SUMMIT_CLOUDS.length;

const WINDOW_HOURS = windowOf(WATCHED_HOURS);
const OUTSIDE_HOURS = WATCHED_HOURS.filter((hour) => !WINDOW_HOURS.includes(hour));
/** Either list is short enough for a cell to hold a bit for each hour. */
const hoursOpenTo = (kind: HazardKind): number[] =>
  isOutsideWindow(kind) ? OUTSIDE_HOURS : WINDOW_HOURS;

const toBits = <Item>(chosen: readonly Item[], all: readonly Item[]): number =>
  chosen.reduce((bits, item) => bits | (1 << all.indexOf(item)), 0);

const fromBits = <Item>(bits: number, all: readonly Item[]): Item[] =>
  all.filter((_, index) => bits & (1 << index));

const packTens = (metres: number | null, offsetM: number): string =>
  cell(metres === null ? null : (metres + offsetM) / 10);

function unpackTens(read: CellReader, offsetM: number): number | null {
  const tens = read.cell();
  return tens === null ? null : tens * 10 - offsetM;
}

function unpackTenths(read: CellReader, offset = 0): number | null {
  const tenths = read.cell();
  return tenths === null ? null : (tenths - offset) / 10;
}

const packFactors = (factors: Factors): string =>
  FACTORS.reduce((text, factor) => text + cell(factors[factor]), '');

const unpackFactors = (read: CellReader): Factors =>
  Object.fromEntries(FACTORS.map((factor) => [factor, read.cell()])) as Factors;

const packReadings = (readings: DayReadings): string =>
  packTens(readings.lowestVisibilityM, 0) +
  cell(readings.meanCloudCoverPct) +
  packTens(readings.cloudAboveSummitM, MOST_HEIGHT_M) +
  packTens(readings.freezingAboveSummitM, MOST_HEIGHT_M) +
  cell(readings.deepestSnowCm) +
  cell(tenthsUp(readings.wettest48hMm)) +
  cell(tenthsUp(readings.rain48hMm)) +
  cell(tenthsUp(readings.snow48hMm));

const unpackReadings = (read: CellReader): DayReadings => ({
  lowestVisibilityM: unpackTens(read, 0),
  meanCloudCoverPct: read.cell(),
  cloudAboveSummitM: unpackTens(read, MOST_HEIGHT_M),
  freezingAboveSummitM: unpackTens(read, MOST_HEIGHT_M),
  deepestSnowCm: read.cell(),
  wettest48hMm: unpackTenths(read),
  rain48hMm: unpackTenths(read) ?? 0,
  snow48hMm: unpackTenths(read) ?? 0,
});

/** Straight from the summit hour: making a reading of it first would add a tenth to a batch's time. */
function packHour(hour: SummitHour): string {
  const temp = tempTenths(hour.tempC);
  return (
    cell(tenthsUp(hour.windKmh)) +
    cell(tenthsUp(hour.gustKmh)) +
    cell(temp === null ? null : temp + TEMP_OFFSET) +
    cell(tenthsUp(hour.precipMm)) +
    digit(visibilityGrade(hour) * CLOUD_GRADES + cloudGrade(hour))
  );
}

function unpackHour(read: CellReader, hour: number): HourReading {
  const windKmh = unpackTenths(read);
  const gustKmh = unpackTenths(read);
  const tempC = unpackTenths(read, TEMP_OFFSET);
  const precipMm = unpackTenths(read);
  const sky = read.digit();
  const cloud = SUMMIT_CLOUDS[sky % CLOUD_GRADES] ?? null;
  const visibility = VISIBILITIES[Math.floor(sky / CLOUD_GRADES)] ?? null;
  return { hour, windKmh, gustKmh, tempC, precipMm, cloud, visibility };
}

const packHazard = ({ kind, hours }: Hazard): string =>
  digit(HAZARD_KINDS.indexOf(kind)) + cell(toBits(hours, hoursOpenTo(kind)));

function unpackHazard(read: CellReader): Hazard {
  const kind = HAZARD_KINDS[read.digit()] ?? HAZARD_KINDS[0];
  return { kind, hours: fromBits(read.cell() ?? 0, hoursOpenTo(kind)) };
}

export const packDay = (verdict: Verdict, hours: readonly SummitHour[]): string =>
  cell(verdict.score) +
  digit(verdict.hazards.length) +
  (verdict.factors ? packFactors(verdict.factors) : '') +
  cell(toBits(verdict.gaps, GAPS)) +
  packReadings(verdict.readings) +
  hours.reduce((text, hour) => text + packHour(hour), '') +
  verdict.hazards.reduce((text, hazard) => text + packHazard(hazard), '');

// Each of these reads the day that starts at `at` in `row`.

export const packedScore = (row: string, at: number): number | null => cellAt(row, at);

export const packedHasHazard = (row: string, at: number): boolean =>
  digitAt(row, at + CELL_LENGTH) > 0;

export function unpackDay(row: string, at: number, date: UkDate): DayScore {
  const read = createCellReader(row, at);
  const score = read.cell();
  const hazardCount = read.digit();
  const factors = score === null ? null : unpackFactors(read);
  const gaps = fromBits(read.cell() ?? 0, GAPS);
  const readings = unpackReadings(read);
  const hours = WATCHED_HOURS.map((hour) => unpackHour(read, hour));
  const hazards = Array.from({ length: hazardCount }, () => unpackHazard(read));
  return { date, score, factors, partial: gaps.length > 0, gaps, hazards, readings, hours };
}
