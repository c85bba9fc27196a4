import {
  type AreaRecord,
  type CarParksFile,
  type CatalogueFile,
  COUNTRIES,
  type HillRecord,
} from '@/core/hills/catalogue-format';
import { type ListedHill, readListedHills } from './dobih';
import {
  carParkSchema,
  readAreas,
  readByHill,
  routeGuideSchema,
  terrainSchema,
} from './side-tables';
import { InputError, type Source } from './table';

interface Inputs {
  version: string;
  dobih: Source;
  areas: Source;
  terrain: Source;
  routeGuides: Source;
  carParks: Source;
}

const dobihCredit = (version: string): string =>
  `The Database of British and Irish Hills v${version}, https://www.hill-bagging.co.uk/dobih, ` +
  'under CC BY 4.0, https://creativecommons.org/licenses/by/4.0/. Filtered to the UK hills of ' +
  'seven lists, with areas, terrain warnings and links added.';
const OSM_CREDIT =
  '© OpenStreetMap contributors, https://www.openstreetmap.org/copyright. This file is under ' +
  'ODbL 1.0, https://opendatacommons.org/licenses/odbl/1-0/.';

/** Five decimals of a degree are about a metre. */
const toMetre = (degrees: number): number => Number(degrees.toFixed(5));

const byCountryThenName = (a: AreaRecord, b: AreaRecord): number =>
  COUNTRIES.indexOf(a.country) - COUNTRIES.indexOf(b.country) || a.name.localeCompare(b.name, 'en');

export function buildCatalogue(inputs: Inputs): {
  catalogue: CatalogueFile;
  carParks: CarParksFile;
} {
  const hills = readListedHills(inputs.dobih).sort(
    (a, b) => b.heightM - a.heightM || Number(a.id) - Number(b.id),
  );
  if (hills.length === 0) throw new InputError(`${inputs.dobih.file} has no listed UK hills.`);
  const ids = new Set(hills.map(({ id }) => id));

  const covering = readAreas(inputs.areas);
  function areaOf({ dobihArea, section, row }: ListedHill): AreaRecord {
    const area = covering.get(dobihArea) ?? covering.get(section);
    if (!area) throw row.fault('Section', `is in no area: add it to ${inputs.areas.file}`);
    return area;
  }
  const areas = [...new Set(hills.map(areaOf))].sort(byCountryThenName);
  const combinations = new Map(hills.map((hill) => [`${hill.classifications}`, hill]));
  const combinationKeys = [...combinations.keys()];

  function recordOf(hill: ListedHill): HillRecord {
    const record: HillRecord = [
      hill.id,
      hill.heightM,
      toMetre(hill.lat),
      toMetre(hill.lon),
      areas.indexOf(areaOf(hill)),
      combinationKeys.indexOf(`${hill.classifications}`),
      hill.name,
    ];
    if (hill.otherNames.length > 0) record.push(hill.otherNames);
    return record;
  }

  return {
    catalogue: {
      version: inputs.version,
      credit: dobihCredit(inputs.version),
      areas,
      classifications: [...combinations.values()].map((hill) => hill.classifications),
      hills: hills.map(recordOf),
      terrain: readByHill(inputs.terrain, ids, terrainSchema, ({ kind, warning }) => ({
        technical: kind !== 'access',
        warning,
      })),
      routeGuides: readByHill(inputs.routeGuides, ids, routeGuideSchema, ({ url }) => url),
    },
    carParks: {
      credit: OSM_CREDIT,
      carParks: readByHill(inputs.carParks, ids, carParkSchema, ({ lat, lon, name }) => ({
        lat: toMetre(lat),
        lon: toMetre(lon),
        name,
      })),
    },
  };
}
