import { AREA_RECORDS, HILLS } from './catalogue';
import type { AreaRecord } from './catalogue-format';
import type { Hill } from './hill';

export interface Area extends AreaRecord {
  /** Highest first. */
  hills: readonly Hill[];
}

const AREAS_BY_NAME = new Map(
  AREA_RECORDS.map((record) => [record.name, { ...record, hills: [] as Hill[] }]),
);
HILLS.forEach((hill) => AREAS_BY_NAME.get(hill.area)?.hills.push(hill));

/** By country, then name. */
export const AREAS: readonly Area[] = [...AREAS_BY_NAME.values()];

/** Where a hill is, with what tells it from a namesake first, since a row may cut the rest off. */
export const placeOf = ({ whereabouts, area }: Hill): string =>
  whereabouts === undefined ? area : `${whereabouts} · ${area}`;

export const areaOf = (hill: Hill): Area | undefined => AREAS_BY_NAME.get(hill.area);
