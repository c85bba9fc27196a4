/** A hill's stored row: `checksum version fetchedAtMs firstDate day day ...`, split by spaces. */

import { weakMapMemoize } from 'reselect';
import { addDays, type UkDate } from '@/core/calendar/uk-clock';
import type { HillId } from '@/core/hills/hill';

const VERSION = 'v1';
const CHECKSUM_LENGTH = 8;
const HEADER = new RegExp(`^\\w{${CHECKSUM_LENGTH}} ${VERSION} (\\d+) ([\\d-]{10}) `);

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

export interface RowIndex {
  fetchedAtMs: number;
  dates: readonly UkDate[];
  /** Where each day starts in the row. */
  dayStarts: readonly number[];
}

export function writeRow(
  hillId: HillId,
  fetchedAtMs: number,
  firstDate: UkDate,
  packedDays: readonly string[],
): string {
  const body = [VERSION, Math.floor(fetchedAtMs), firstDate, ...packedDays].join(' ');
  return `${checksum(hillId, body)} ${body}`;
}

export const isIntact = (hillId: HillId, row: string): boolean =>
  row.startsWith(checksum(hillId, row.slice(CHECKSUM_LENGTH + 1)));

/** Thousands of rows share a few runs of dates, and working one out is slow with no JIT. */
const datesFrom = weakMapMemoize((first: UkDate, count: number): UkDate[] =>
  Array.from({ length: count }, (_, days) => addDays(first, days)),
);

/** Undefined for a row of another version. */
export function indexRow(row: string): RowIndex | undefined {
  const [header, fetchedAt, firstDate] = HEADER.exec(row) ?? [];
  if (!header || !firstDate) return undefined;
  const dayStarts: number[] = [];
  for (let at = header.length; at > 0; at = row.indexOf(' ', at) + 1) dayStarts.push(at);
  return {
    fetchedAtMs: Number(fetchedAt),
    dates: datesFrom(firstDate, dayStarts.length),
    dayStarts,
  };
}
