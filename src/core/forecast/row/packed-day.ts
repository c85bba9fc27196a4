/**
 * One day as text, losing nothing: the score, the number of hazards, the factors, the gaps, the
 * readings, the sixteen hours, then the hazards. Any change to this layout, or to the order of a
 * list that it indexes, needs a new version in row.ts.
 */

import type { UkDate } from '@/core/calendar/uk-clock';
import { type DayScore, GAPS } from '@/core/score/day-score';
import type { Factors } from '@/core/score/factors';
import { HAZARD_KINDS, type Hazard } from '@/core/score/hazards';
import {
  type DayReadings,
  type HourReading,
  READING_LIMITS,
  SUMMIT_CLOUDS,
  VISIBILITIES,
} from '@/core/score/readings';
import { FACTORS, WATCH } from '@/core/score/rules';
import {
  CELL_LENGTH,
  cellAt,
  type CellReader,
  type CellWriter,
  createCellReader,
  createCellWriter,
  digitAt,
  type Scale,
  WHOLE,
} from './cells';

const TENTHS: Scale = { perUnit: 10, offset: 0 };
const TEMP: Scale = { perUnit: 10, offset: READING_LIMITS.tempC };
const TENS: Scale = { perUnit: 0.1, offset: 0 };
const HEIGHT: Scale = { perUnit: 0.1, offset: READING_LIMITS.heightM };

const HOURS = Array.from(
  { length: WATCH.lastHour - WATCH.firstHour + 1 },
  (_, index) => WATCH.firstHour + index,
);
/** An hour's cloud and visibility share one digit. */
const CLOUD_STATES = [null, ...SUMMIT_CLOUDS];
const VISIBILITY_STATES = [null, ...VISIBILITIES];
/** A hazard's sixteen hour bits are a digit of four and a cell of twelve. */
const CELL_BITS = 12;

const toBits = <Item>(chosen: readonly Item[], all: readonly Item[]): number =>
  chosen.reduce((bits, item) => bits | (1 << all.indexOf(item)), 0);

const fromBits = <Item>(bits: number, all: readonly Item[]): Item[] =>
  all.filter((_, index) => bits & (1 << index));

function writeReadings({ cell }: CellWriter, readings: DayReadings): void {
  cell(readings.lowestVisibilityM, TENS);
  cell(readings.meanCloudCoverPct, WHOLE);
  cell(readings.cloudAboveSummitM, HEIGHT);
  cell(readings.freezingAboveSummitM, HEIGHT);
  cell(readings.deepestSnowCm, WHOLE);
  cell(readings.wettest48hMm, TENTHS);
  cell(readings.rain48hMm, TENTHS);
  cell(readings.snow48hMm, TENTHS);
}

const readReadings = ({ cell }: CellReader): DayReadings => ({
  lowestVisibilityM: cell(TENS),
  meanCloudCoverPct: cell(WHOLE),
  cloudAboveSummitM: cell(HEIGHT),
  freezingAboveSummitM: cell(HEIGHT),
  deepestSnowCm: cell(WHOLE),
  wettest48hMm: cell(TENTHS),
  rain48hMm: cell(TENTHS) ?? 0,
  snow48hMm: cell(TENTHS) ?? 0,
});

function writeHour({ cell, digit }: CellWriter, hour: HourReading): void {
  cell(hour.windKmh, TENTHS);
  cell(hour.gustKmh, TENTHS);
  cell(hour.tempC, TEMP);
  cell(hour.precipMm, TENTHS);
  digit(
    VISIBILITY_STATES.indexOf(hour.visibility) * CLOUD_STATES.length +
      CLOUD_STATES.indexOf(hour.cloud),
  );
}

function readHour({ cell, digit }: CellReader, hour: number): HourReading {
  const values = {
    windKmh: cell(TENTHS),
    gustKmh: cell(TENTHS),
    tempC: cell(TEMP),
    precipMm: cell(TENTHS),
  };
  const sky = digit();
  const cloud = CLOUD_STATES[sky % CLOUD_STATES.length] ?? null;
  const visibility = VISIBILITY_STATES[Math.floor(sky / CLOUD_STATES.length)] ?? null;
  return { hour, ...values, cloud, visibility };
}

function writeHazard({ cell, digit }: CellWriter, { kind, hours }: Hazard): void {
  const bits = toBits(hours, HOURS);
  digit(HAZARD_KINDS.indexOf(kind));
  digit(bits >> CELL_BITS);
  cell(bits % (1 << CELL_BITS), WHOLE);
}

function readHazard({ cell, digit }: CellReader): Hazard {
  const kind = HAZARD_KINDS[digit()] ?? HAZARD_KINDS[0];
  return { kind, hours: fromBits((digit() << CELL_BITS) | (cell(WHOLE) ?? 0), HOURS) };
}

export function packDay(day: DayScore): string {
  const writer = createCellWriter();
  writer.cell(day.score, WHOLE);
  writer.digit(day.hazards.length);
  const { factors } = day;
  if (factors) FACTORS.forEach((factor) => writer.cell(factors[factor], WHOLE));
  writer.cell(toBits(day.gaps, GAPS), WHOLE);
  writeReadings(writer, day.readings);
  day.hours.forEach((hour) => writeHour(writer, hour));
  day.hazards.forEach((hazard) => writeHazard(writer, hazard));
  return writer.text();
}

const readFactors = ({ cell }: CellReader): Factors =>
  Object.fromEntries(FACTORS.map((factor) => [factor, cell(WHOLE)])) as Factors;

/** Each of these three reads the day that starts at `at` in `text`. */
export function unpackDay(text: string, at: number, date: UkDate): DayScore {
  const reader = createCellReader(text, at);
  const score = reader.cell(WHOLE);
  const hazardCount = reader.digit();
  const factors = score === null ? null : readFactors(reader);
  const gaps = fromBits(reader.cell(WHOLE) ?? 0, GAPS);
  const readings = readReadings(reader);
  const hours = HOURS.map((hour) => readHour(reader, hour));
  const hazards = Array.from({ length: hazardCount }, () => readHazard(reader));
  return { date, score, factors, partial: gaps.length > 0, gaps, hazards, readings, hours };
}

export const packedScore = (text: string, at: number): number | null => cellAt(text, at, WHOLE);

export const packedHasHazard = (text: string, at: number): boolean =>
  digitAt(text, at + CELL_LENGTH) > 0;
