/** Where each row of a list lies, worked out so that none need be measured. */

export interface Rows {
  /** Headings included. */
  count: number;
  height: number;
  headings?: { indices: readonly number[]; height: number };
}

export interface Viewport {
  scrollY: number;
  viewHeight: number;
}

/** As `slice` takes them. */
export type Span = readonly [start: number, end: number];

/** For the index after the last, this is the height of the whole list. */
export function topOf({ height, headings }: Rows, index: number): number {
  const headingsAbove = headings?.indices.filter((at) => at < index).length ?? 0;
  return (index - headingsAbove) * height + headingsAbove * (headings?.height ?? 0);
}

/** Every row of which any part shows. A view that is pulled past an end keeps that end's rows. */
export function rowsInView(rows: Rows, { scrollY, viewHeight }: Viewport): Span {
  const top = Math.max(0, Math.min(scrollY, topOf(rows, rows.count) - viewHeight));
  let start = Math.floor(top / Math.max(rows.height, rows.headings?.height ?? 0));
  while (start < rows.count && topOf(rows, start + 1) <= top) start += 1;
  let end = start;
  while (end < rows.count && topOf(rows, end) < top + viewHeight) end += 1;
  return [start, end];
}
