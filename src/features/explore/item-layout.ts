import { STANDINGS } from '@/core/forecast/ranking';
import type { ListItem } from '@/core/picks/picks';

/** Where each item of a list lies, worked out so that none need be measured. */
export function itemLayoutOf(
  items: readonly ListItem[],
  heights: { row: number; heading: number },
): (index: number) => { index: number; offset: number; length: number } {
  const headingIndices = STANDINGS.map((standing) =>
    standing === 'pick' ? -1 : items.indexOf(standing),
  ).filter((index) => index >= 0);
  return (index) => {
    const headingsAbove = headingIndices.filter((at) => at < index).length;
    return {
      index,
      offset: headingsAbove * heights.heading + (index - headingsAbove) * heights.row,
      length: headingIndices.includes(index) ? heights.heading : heights.row,
    };
  };
}
