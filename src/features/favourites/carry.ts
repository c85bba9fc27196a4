/** Where a row that is being dragged has got to, and how far the list should scroll beneath it. */

import { clamp } from '@/core/score/arithmetic';

/** Points a second for each point that the row is held past the list's edge. */
const SCROLL_RATE = 12;

export interface ListShape {
  rowCount: number;
  rowHeight: number;
  viewHeight: number;
}

export interface Carry {
  /** The row's top within the view when it was picked up. */
  startY: number;
  /** How far the finger has moved since. */
  travelY: number;
  scrollY: number;
}

export function carriedTo(
  { startY, travelY, scrollY }: Carry,
  { rowCount, rowHeight, viewHeight }: ListShape,
  elapsedMs: number,
): { scrollY: number; top: number; index: number } {
  const y = startY + travelY;
  // Only the way that the finger went, or picking up a half-hidden row would set the list off.
  const pastEdge =
    travelY < 0 ? clamp(y, travelY, 0) : clamp(y + rowHeight - viewHeight, 0, travelY);
  const furthestScrollY = Math.max(0, rowCount * rowHeight - viewHeight);
  const nextScrollY = clamp(
    scrollY + (pastEdge * SCROLL_RATE * elapsedMs) / 1000,
    0,
    furthestScrollY,
  );
  const top = clamp(nextScrollY + y, 0, (rowCount - 1) * rowHeight);
  return { scrollY: nextScrollY, top, index: Math.round(top / rowHeight) };
}
