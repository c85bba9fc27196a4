import carParksJson from './car-parks.generated.json';
import type { AreaRecord, CarParksFile, CatalogueFile } from './catalogue-format';
import catalogueJson from './catalogue.generated.json';
import type { Hill, HillId } from './hill';
import { TERRAIN_KINDS } from './terrain';

// The tool that writes these has checked every row, so start-up does not pay to check them again.
const catalogue = catalogueJson as unknown as CatalogueFile;
const { carParks }: CarParksFile = carParksJson;

/** The release of the Database of British and Irish Hills that the hills come from. */
export const CATALOGUE_VERSION: string = catalogue.version;

export const AREA_RECORDS: readonly AreaRecord[] = catalogue.areas;

const NO_NAMES: readonly string[] = [];

/** Highest first, then by number: the order that settles a tie in a ranking. */
export const HILLS: readonly Hill[] = catalogue.hills.map((record) => {
  const id = record[0];
  const terrainWarning = catalogue.terrain[id];
  return {
    id,
    heightM: record[1],
    lat: record[2],
    lon: record[3],
    area: catalogue.areas[record[4]]?.name ?? '',
    classifications: catalogue.classifications[record[5]] ?? [],
    gridRef: record[6],
    name: record[7],
    otherNames: record[8] ?? NO_NAMES,
    nicknames: catalogue.nicknames[id] ?? NO_NAMES,
    whereabouts: catalogue.whereabouts[id],
    technical: terrainWarning !== undefined && TERRAIN_KINDS[terrainWarning.kind].technical,
    terrainWarning,
    routeGuideUrl: catalogue.routeGuides[id],
    parking: carParks[id],
  };
});

const HILLS_BY_ID = new Map<HillId, Hill>();
HILLS.forEach((hill) => HILLS_BY_ID.set(hill.id, hill));

export const hillById = (id: HillId): Hill | undefined => HILLS_BY_ID.get(id);
