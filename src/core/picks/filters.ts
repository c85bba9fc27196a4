import type { Classification, Hill } from '@/core/hills/hill';

/** The filters that need no forecast. */
export interface HillFilters {
  /** Any of these, or every hill when empty. */
  classifications: readonly Classification[];
  area: string | null;
  hideTechnical: boolean;
}

export function filterHills(hills: readonly Hill[], filters: HillFilters): Hill[] {
  const { classifications, area, hideTechnical } = filters;
  const isChosen = (name: Classification): boolean => classifications.includes(name);
  return hills.filter(
    (hill) =>
      (area === null || hill.area === area) &&
      !(hideTechnical && hill.technical) &&
      (classifications.length === 0 || hill.classifications.some(isChosen)),
  );
}
