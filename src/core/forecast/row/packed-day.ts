/**
 * One day as text, losing nothing: the score, the number of hazards, the factors, the gaps, the
 * readings, the sixteen hours, the hazards, then the wind's directions. A number stored here keeps
 * its meaning for good, so add only at the end of a list, and let zero or absence mean unknown.
 */

import { remember } from '@/core/score/remember';
import { type DayScore, GAPS, type JudgedDay } from '@/core/score/rules/day-score';
import type { Factors } from '@/core/score/rules/factors';
import { HAZARD_LEVELS, type HazardLevel, LEVEL_OF } from '@/core/score/rules/hazard-levels';
import {
  FAMILY_OF,
  type Hazard,
  HAZARD_KINDS,
  type HazardKind,
  isOutsideWindow,
  worseFirst,
} from '@/core/score/rules/hazards';
import { fallKind } from '@/core/score/rules/precipitation';
import {
  cloudGrade,
  COMPASS_POINTS,
  compassGrade,
  type DayReadings,
  type HourReading,
  MOST_HEIGHT_M,
  speedTenths,
  SUMMIT_CLOUDS,
  tempTenths,
  tenthsUp,
  VISIBILITIES,
  visibilityGrade,
} from '@/core/score/rules/readings';
import { isInWindow, type SummitHour, WATCHED_HOURS, windowOf } from '@/core/score/rules/summit';
import {
  cell,
  CELL_LENGTH,
  cellAt,
  CELLS,
  type CellReader,
  createCellReader,
  digit,
  digitAt,
  DIGITS,
  flagged,
  UNKNOWN,
} from './cells';

/** Never change or reuse one: saved rows hold them. */
const HAZARD_IDS: Record<HazardKind, number> = {
  stormForceGale: 0,
  gale: 1,
  thunder: 2,
  whiteout: 3,
  strongWind: 4,
  severeChill: 5,
  heavySnow: 6,
  heavyRainOrSnow: 7,
  heavyRain: 8,
  galeOutsideWindow: 9,
  thunderOutsideWindow: 10,
  coldAndWet: 11,
  snowAndIce: 12,
  icyGround: 13,
  riversInSpate: 14,
  heat: 15,
  freezingRain: 16,
  whiteoutOutsideWindow: 17,
  freezingRainOutsideWindow: 18,
  heavySnowOutsideWindow: 19,
  heavyRainOrSnowOutsideWindow: 20,
  heavyRainOutsideWindow: 21,
  wetRock: 22,
  driftingSnow: 23,
  thaw: 24,
};
const KIND_BY_ID: HazardKind[] = [];
for (const kind of HAZARD_KINDS) KIND_BY_ID[HAZARD_IDS[kind]] = kind;
const LEVEL_RANK_BY_ID = KIND_BY_ID.map((kind) => HAZARD_LEVELS.indexOf(LEVEL_OF[kind]));

/** In the order stored, whatever their weights become. */
const FACTORS = ['wind', 'gust', 'visibility', 'cloud', 'ground', 'temp'] as const;
const THUNDERS = [null, 'none', 'possible', 'likely'] as const;

const HEAD_LENGTH = CELL_LENGTH + 1;
const FACTORS_LENGTH = FACTORS.length * CELL_LENGTH;
const READINGS_LENGTH = 8 * CELL_LENGTH;
const HOUR_LENGTH = 4 * CELL_LENGTH + 1;
const GAPS_TO_HAZARDS_LENGTH = CELL_LENGTH + READINGS_LENGTH + WATCHED_HOURS.length * HOUR_LENGTH;
const HAZARD_LENGTH = 1 + CELL_LENGTH;

/** Added to a temperature's tenths, since a cell has no sign. */
const TEMP_OFFSET = 2000;
/** An hour's cloud, visibility and thunder share one digit. */
const CLOUD_GRADES = SUMMIT_CLOUDS.length;
const SKY_GRADES = CLOUD_GRADES * VISIBILITIES.length;
/** A direction and the hours for which it holds share one digit. */
const LONGEST_RUN_HOURS = 10;

const WINDOW_HOURS = windowOf(WATCHED_HOURS);
const OUTSIDE_HOURS = WATCHED_HOURS.filter((hour) => !isInWindow(hour));
/** Either list is short enough for a cell to hold a bit for each hour. */
const hoursOpenTo = (kind: HazardKind): number[] =>
  isOutsideWindow(kind) ? OUTSIDE_HOURS : WINDOW_HOURS;

const toBits = <Item>(chosen: readonly Item[], all: readonly Item[]): number =>
  chosen.reduce((bits, item) => bits | (1 << all.indexOf(item)), 0);

const fromBits = <Item>(bits: number, all: readonly Item[]): Item[] =>
  all.filter((_, index) => bits & (1 << index));

const toTens = (metres: number | null, offsetM: number): number | null =>
  metres === null ? null : (metres + offsetM) / 10;

const fromTens = (tens: number | null, offsetM: number): number | null =>
  tens === null ? null : tens * 10 - offsetM;

const fromTenths = (tenths: number | null, offset = 0): number | null =>
  tenths === null ? null : (tenths - offset) / 10;

const packFactors = (factors: Factors): string =>
  FACTORS.reduce((text, factor) => text + cell(factors[factor]), '');

const unpackFactors = (read: CellReader): Factors =>
  Object.fromEntries(FACTORS.map((factor) => [factor, read.cell()])) as Factors;

function packFreezing({ freezingAboveSummitM, freezingEstimated }: DayReadings): number | null {
  const tens = toTens(freezingAboveSummitM, MOST_HEIGHT_M);
  return freezingEstimated ? flagged(tens) : tens;
}

const packReadings = (readings: DayReadings): string =>
  cell(toTens(readings.lowestVisibilityM, 0)) +
  cell(readings.meanCloudCoverPct) +
  cell(toTens(readings.cloudAboveSummitM, MOST_HEIGHT_M)) +
  cell(packFreezing(readings)) +
  cell(readings.deepestSnowCm) +
  cell(tenthsUp(readings.wettest48hMm)) +
  cell(tenthsUp(readings.rain48hMm)) +
  cell(tenthsUp(readings.snow48hMm));

function unpackReadings(read: CellReader): DayReadings {
  const lowestVisibilityM = fromTens(read.cell(), 0);
  const meanCloudCoverPct = read.cell();
  const cloudAboveSummitM = fromTens(read.cell(), MOST_HEIGHT_M);
  const [freezingTens, freezingEstimated] = read.flaggedCell();
  return {
    lowestVisibilityM,
    meanCloudCoverPct,
    cloudAboveSummitM,
    freezingAboveSummitM: fromTens(freezingTens, MOST_HEIGHT_M),
    freezingEstimated,
    deepestSnowCm: read.cell(),
    wettest48hMm: fromTenths(read.cell()),
    rain48hMm: fromTenths(read.cell()) ?? 0,
    snow48hMm: fromTenths(read.cell()) ?? 0,
  };
}

/** Straight from the summit hour and the tables of cells: this runs 5,600 times in a batch. */
function appendHour(text: string, hour: SummitHour): string {
  const { tempC, precipMm, thunder } = hour;
  const wind = speedTenths(hour.windKmh) ?? UNKNOWN;
  const gust = speedTenths(hour.gustKmh) ?? UNKNOWN;
  const temp = tempC === null ? UNKNOWN : (tempTenths(tempC) ?? 0) + TEMP_OFFSET;
  const fall = precipMm && tenthsUp(precipMm);
  const precip = hour.fallsAs === 'freezingRain' ? flagged(fall) : (fall ?? UNKNOWN);
  const thunderGrade = thunder === 'none' ? 1 : THUNDERS.indexOf(thunder);
  const sky = thunderGrade * SKY_GRADES + visibilityGrade(hour) * CLOUD_GRADES + cloudGrade(hour);
  return text + ((CELLS[wind] ?? '') + CELLS[gust] + CELLS[temp] + CELLS[precip] + DIGITS[sky]);
}

function unpackHour(read: CellReader, hour: number): HourReading {
  const windKmh = fromTenths(read.cell());
  const gustKmh = fromTenths(read.cell());
  const tempC = fromTenths(read.cell(), TEMP_OFFSET);
  const [precipTenths, isFreezingRain] = read.flaggedCell();
  const sky = read.digit();
  return {
    hour,
    windKmh,
    gustKmh,
    windFrom: null,
    tempC,
    precipMm: fromTenths(precipTenths),
    fallsAs: isFreezingRain ? 'freezingRain' : fallKind(tempC),
    thunder: THUNDERS[Math.floor(sky / SKY_GRADES)] ?? null,
    cloud: SUMMIT_CLOUDS[sky % CLOUD_GRADES] ?? null,
    visibility: VISIBILITIES[Math.floor((sky % SKY_GRADES) / CLOUD_GRADES)] ?? null,
  };
}

/** As runs, since the wind keeps to one point for hours. */
function packDirections(hours: readonly SummitHour[]): string {
  let text = '';
  let runGrade = 0;
  let runHours = 0;
  const run = (): string => digit(runGrade * LONGEST_RUN_HOURS + runHours - 1);
  hours.forEach(({ windFromDeg }) => {
    const grade = compassGrade(windFromDeg);
    if (runHours === LONGEST_RUN_HOURS || (grade !== runGrade && runHours > 0)) {
      text += run();
      runHours = 0;
    }
    runGrade = grade;
    runHours++;
  });
  return text + run();
}

const unpackDirections = (read: CellReader): HourReading['windFrom'][] =>
  read.rest().flatMap((run) => {
    const point = COMPASS_POINTS[Math.floor(run / LONGEST_RUN_HOURS)] ?? null;
    return Array.from({ length: (run % LONGEST_RUN_HOURS) + 1 }, () => point);
  });

/** Days share their lists of hours, so each list is packed once. */
const packHours = remember((hours: readonly number[]): string =>
  cell(toBits(hours, hours.some(isInWindow) ? WINDOW_HOURS : OUTSIDE_HOURS)),
);

const packHazard = ({ kind, hours }: Hazard): string => digit(HAZARD_IDS[kind]) + packHours(hours);

function unpackHazard(read: CellReader): Hazard {
  const kind = KIND_BY_ID[read.digit()] ?? HAZARD_KINDS[0];
  return { kind, hours: fromBits(read.cell() ?? 0, hoursOpenTo(kind)) };
}

const unpackHazards = (read: CellReader, count: number): Hazard[] =>
  Array.from({ length: count }, () => unpackHazard(read)).sort(worseFirst);

export const packDay = (day: JudgedDay, hours: readonly SummitHour[]): string =>
  cell(day.score) +
  digit(day.hazards.length) +
  (day.factors ? packFactors(day.factors) : '') +
  cell(toBits(day.gaps, GAPS)) +
  packReadings(day.readings) +
  hours.reduce(appendHour, '') +
  day.hazards.reduce((text, hazard) => text + packHazard(hazard), '') +
  packDirections(hours);

// Each of these reads the day that starts at `at` in `row`.

export const packedScore = (row: string, at: number): number | null => cellAt(row, at);

/** The factors are left out of a day with no score. */
const headLength = (score: number | null): number =>
  score === null ? HEAD_LENGTH : HEAD_LENGTH + FACTORS_LENGTH;

export const packedIsPartial = (row: string, at: number): boolean =>
  cellAt(row, at + headLength(packedScore(row, at))) !== 0;

const hazardsAt = (at: number, score: number | null): number =>
  at + headLength(score) + GAPS_TO_HAZARDS_LENGTH;

/** The worst first. */
export function packedHazards(row: string, at: number): Hazard[] {
  const read = createCellReader(row, hazardsAt(at, packedScore(row, at)));
  return unpackHazards(read, digitAt(row, at + CELL_LENGTH));
}

/** Every day of every row is read at start-up, so this is handed the score that is already known. */
export function packedHazardLevel(
  row: string,
  at: number,
  score: number | null,
): HazardLevel | null {
  const count = digitAt(row, at + CELL_LENGTH);
  if (count === 0) return null;
  const first = hazardsAt(at, score);
  let worst: number = HAZARD_LEVELS.length;
  for (let index = 0; index < count && worst > 0; index++) {
    const rank = LEVEL_RANK_BY_ID[digitAt(row, first + index * HAZARD_LENGTH)] ?? 0;
    if (rank < worst) worst = rank;
  }
  return HAZARD_LEVELS[worst] ?? null;
}

/** The first rules kept thunder only as a hazard, and found it only in the weather code. */
function markThunder(hours: HourReading[], hazards: readonly Hazard[]): void {
  const thundery = hazards.flatMap(({ kind, hours }) =>
    FAMILY_OF[kind] === 'thunder' ? hours : [],
  );
  for (const reading of hours) if (thundery.includes(reading.hour)) reading.thunder ??= 'likely';
}

export function unpackDay(row: string, at: number): Omit<DayScore, 'date' | 'byOlderRules'> {
  const read = createCellReader(row, at);
  const score = read.cell();
  const hazardCount = read.digit();
  const factors = score === null ? null : unpackFactors(read);
  const gaps = fromBits(read.cell() ?? 0, GAPS);
  const readings = unpackReadings(read);
  const hours = WATCHED_HOURS.map((hour) => unpackHour(read, hour));
  const hazards = unpackHazards(read, hazardCount);
  const directions = unpackDirections(read);
  hours.forEach((reading, index) => (reading.windFrom = directions[index] ?? null));
  markThunder(hours, hazards);
  return { score, factors, partial: gaps.length > 0, gaps, hazards, readings, hours };
}
