/**
 * A hill's stored row: `checksum version fetchedAtMs firstDate day day ...`, split by spaces. The
 * version is that of the rules. A day kept from an earlier row starts `version,olderByMs!`.
 * The hill's history, if it has one, follows the first date with no space.
 */

import { weakMapMemoize } from 'reselect';
import { addDays, type UkDate } from '@/core/calendar/uk-clock';
import type { HillId } from '@/core/hills/hill';
import { RULES_VERSION } from '@/core/score/rules/limits';

const CHECKSUM_LENGTH = 8;
const HEADER = new RegExp(`^\\w{${CHECKSUM_LENGTH}} v(\\d+) (\\d+) ([\\d-]{10})(\\S*) `);
/** No packed day holds this character. */
const ORIGIN_END = '!';

const FNV_OFFSET = 0x811c9dc5;
const FNV_PRIME = 0x01000193;
const encoder = new TextEncoder();

/**
 * FNV-1a with a shift that carries high bits down, over four characters at a time because every
 * row is checked at start-up. It covers the hill's id, so a row under another hill's key fails.
 */
function checksum(hillId: HillId, body: string): string {
  // The padding completes the last word.
  const bytes = encoder.encode(`${hillId} ${body}   `);
  const words = new Int32Array(bytes.buffer, bytes.byteOffset, bytes.length >> 2);
  const { imul } = Math;
  let hash = FNV_OFFSET ^ bytes.length;
  for (let index = 0, count = words.length; index < count; index++) {
    hash = imul(hash ^ (words[index] ?? 0), FNV_PRIME);
    hash ^= hash >> 15;
  }
  return (hash >>> 0).toString(16).padStart(CHECKSUM_LENGTH, '0');
}

/** Where a day came from, when it is not the answer that made its row. */
export interface DayOrigin {
  rulesVersion: number;
  olderByMs: number;
}

export interface RowIndex {
  fetchedAtMs: number;
  rulesVersion: number;
  dates: readonly UkDate[];
  /** Still packed, since it is read only while other hills are old. */
  history: string;
  /** Where each packed day starts in the row. */
  dayStarts: readonly number[];
  /** By date, for the days kept from earlier rows. Most rows have none. */
  origins?: Readonly<Record<UkDate, DayOrigin>>;
}

export const withOrigin = (packedDay: string, { rulesVersion, olderByMs }: DayOrigin): string =>
  `${rulesVersion},${olderByMs}${ORIGIN_END}${packedDay}`;

export const packedDayAt = (row: string, at: number): string => row.slice(at).split(' ', 1).join();

const sealed = (hillId: HillId, body: string): string => `${checksum(hillId, body)} ${body}`;

export function writeRow(
  hillId: HillId,
  fetchedAtMs: number,
  firstDate: UkDate,
  packedDays: readonly string[],
): string {
  const body = [`v${RULES_VERSION}`, Math.floor(fetchedAtMs), firstDate, ...packedDays].join(' ');
  return sealed(hillId, body);
}

export function replaceHistory(hillId: HillId, row: string, history: string): string {
  const [header = '', , , , replaced = ''] = HEADER.exec(row) ?? [];
  const end = header.length - 1;
  const start = end - replaced.length;
  return sealed(hillId, row.slice(CHECKSUM_LENGTH + 1, start) + history + row.slice(end));
}

export const isIntact = (hillId: HillId, row: string): boolean =>
  row.startsWith(checksum(hillId, row.slice(CHECKSUM_LENGTH + 1)));

/** Thousands of rows share a few runs of dates, and working one out is slow with no JIT. */
const datesFrom = weakMapMemoize((first: UkDate, count: number): UkDate[] =>
  Array.from({ length: count }, (_, days) => addDays(first, days)),
);

function splitOrigins(row: string, index: RowIndex): RowIndex {
  const origins: Record<UkDate, DayOrigin> = {};
  const dayStarts = index.dates.map((date, day) => {
    const at = index.dayStarts[day] ?? 0;
    const originLength = packedDayAt(row, at).indexOf(ORIGIN_END);
    if (originLength < 0) return at;
    const [rulesVersion, olderByMs] = row.slice(at, at + originLength).split(',');
    origins[date] = { rulesVersion: Number(rulesVersion), olderByMs: Number(olderByMs) };
    return at + originLength + 1;
  });
  return { ...index, dayStarts, origins };
}

/** Undefined for a row from a later version of the app, whose hazards this one could not name. */
export function indexRow(row: string): RowIndex | undefined {
  const [header, version, fetchedAt, firstDate, history = ''] = HEADER.exec(row) ?? [];
  const rulesVersion = Number(version);
  if (!header || !firstDate || rulesVersion > RULES_VERSION) return undefined;
  const dayStarts: number[] = [];
  for (let at = header.length; at > 0; at = row.indexOf(' ', at) + 1) dayStarts.push(at);
  const dates = datesFrom(firstDate, dayStarts.length);
  const index = { fetchedAtMs: Number(fetchedAt), rulesVersion, dates, history, dayStarts };
  return row.includes(ORIGIN_END) ? splitOrigins(row, index) : index;
}
