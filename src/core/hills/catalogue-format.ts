/** The files that `npm run catalogue` writes and the app bundles. */

import type { CarPark, Classification, HillId } from './hill';
import type { TerrainWarning } from './terrain';

export const COUNTRIES = ['Scotland', 'England', 'Wales', 'Northern Ireland'] as const;
type Country = (typeof COUNTRIES)[number];

export interface AreaRecord {
  name: string;
  country: Country;
  /** Ranges and towns that search knows it by. */
  otherNames: string[];
  /** The path of its Mountain Weather Information Service forecast. */
  mwisForecast?: string;
}

export type HillRecord = [
  id: HillId,
  heightM: number,
  lat: number,
  lon: number,
  areaIndex: number,
  classificationsIndex: number,
  gridRef: string,
  name: string,
  otherNames?: string[],
];

export interface CatalogueFile {
  version: string;
  credit: string;
  areas: AreaRecord[];
  /** Each combination of lists that some hill is on. */
  classifications: Classification[][];
  hills: HillRecord[];
  terrain: Record<HillId, TerrainWarning>;
  nicknames: Record<HillId, string[]>;
  whereabouts: Record<HillId, string>;
  routeGuides: Record<HillId, string>;
}

/** A file of its own, because its licence (ODbL) is not the catalogue's. */
export interface CarParksFile {
  credit: string;
  carParks: Record<HillId, CarPark>;
}
