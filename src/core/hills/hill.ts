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

export interface Hill extends Position {
  id: HillId;
  name: string;
  otherNames: readonly string[];
  heightM: number;
  classifications: readonly Classification[];
  area: string;
  /** The top, or the usual way to it, needs scrambling or climbing. */
  technical: boolean;
  /** Every technical hill has one, and so do some with restricted access. */
  terrainWarning?: string;
  routeGuideUrl?: string;
  parking?: Position & { name?: string };
}
