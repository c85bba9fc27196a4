import type { TerrainWarning } from './terrain';

export const CLASSIFICATIONS = [
  'Munro',
  'Corbett',
  'Wainwright',
  'Nuttall',
  'Marilyn',
  'Donald',
  'Fiona',
] as const;
export type Classification = (typeof CLASSIFICATIONS)[number];

/** The hill's number in the Database of British and Irish Hills. */
export type HillId = string;

export interface Position {
  lat: number;
  lon: number;
}

export interface CarPark extends Position {
  name?: string;
  /** It is not known to be a start for the hill, so no path may lead from it. */
  isMerelyNearest?: boolean;
}

export interface Hill extends Position {
  id: HillId;
  name: string;
  otherNames: readonly string[];
  /** What walkers also call it, or the group that it is in. These are for search alone. */
  nicknames: readonly string[];
  heightM: number;
  /** Six figures, such as NN166712. Northern Ireland's are on the Irish Grid. */
  gridRef: string;
  classifications: readonly Classification[];
  area: string;
  /** "2 km E of Sgurr na Lapaich", where another hill of the area has the same name. */
  whereabouts?: string;
  /** The top, or the usual way to it, needs scrambling or climbing. */
  technical: boolean;
  /** Every technical hill has one, and so do some others. */
  terrainWarning?: TerrainWarning;
  routeGuideUrl?: string;
  parking?: CarPark;
}
