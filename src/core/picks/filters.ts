import type { Classification, Hill } from '@/core/hills/hill';

export const HEIGHT_FILTERS = ['any', 'over', 'under'] as const;
export type HeightFilter = (typeof HEIGHT_FILTERS)[number];

/** The usual line between a hill and a mountain. A hill of just this height counts as over. */
export const MOUNTAIN_HEIGHT_M = 600;

/** The filters that need no forecast. */
export interface HillFilters {
  /** Any of these, or every hill when empty. */
  classifications: readonly Classification[];
  area: string | null;
  height: HeightFilter;
  hideTechnical: boolean;
}

export function filterHills(hills: readonly Hill[], filters: HillFilters): Hill[] {
  const { classifications, area, height, hideTechnical } = filters;
  const isChosen = (name: Classification): boolean => classifications.includes(name);
  return hills.filter(
    (hill) =>
      (area === null || hill.area === area) &&
      (height === 'any' || height === (hill.heightM >= MOUNTAIN_HEIGHT_M ? 'over' : 'under')) &&
      !(hideTechnical && hill.technical) &&
      (classifications.length === 0 || hill.classifications.some(isChosen)),
  );
}
