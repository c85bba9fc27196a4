/** What the Search list holds, and the heading over it. */

import { type Area, AREAS } from '@/core/hills/areas';
import type { HillMatch, SearchResults } from '@/core/hills/search';
import { counted } from '@/core/units';

/** A hill may be listed twice: as a match, and under an area that has been opened. */
export type Line = Area | (HillMatch & { under?: Area });

export const keyOf = (line: Line): string =>
  'hill' in line ? `${line.under?.name ?? ''}/${line.hill.id}` : line.name;

const areaLines = (areas: readonly Area[], opened: readonly Area[]): Line[] =>
  areas.flatMap((area): Line[] =>
    opened.includes(area)
      ? [area, ...area.hills.map((hill) => ({ hill, matchedName: hill.name, under: area }))]
      : [area],
  );

/** With no results, every area is there to browse. */
export function linesOf(results: SearchResults | undefined, opened: readonly Area[]): Line[] {
  if (!results) return areaLines(AREAS, opened);
  const areas = areaLines(results.areas, opened);
  const hills: Line[] = results.hills;
  return results.areasLead ? areas.concat(hills) : hills.concat(areas);
}

export function headingOf(results: SearchResults | undefined): string {
  if (!results) return 'Browse by area';
  const { hills, areas, isNear } = results;
  const total = hills.length + areas.length;
  if (total === 0) return '0 found';
  if (isNear) return `No match · ${counted(total, 'near spelling')}`;
  const counts = [
    hills.length > 0 && counted(hills.length, 'hill'),
    areas.length > 0 && counted(areas.length, 'area'),
  ];
  return `${counts.filter(Boolean).join(' and ')} found`;
}
