import {
  type AreaRecord,
  type CarParksFile,
  type CatalogueFile,
  COUNTRIES,
  type HillRecord,
} from '@/core/hills/catalogue-format';
import { type ListedHill, readListedHills } from './dobih';
import { whereaboutsOfNamesakes } from './namesakes';
import {
  groupIntoAreas,
  readCarParks,
  readNicknames,
  readRouteGuides,
  readTerrain,
} from './side-tables';
import { InputError, type Source } from './table';

interface Inputs {
  version: string;
  dobih: Source;
  areas: Source;
  terrain: Source;
  otherNames: Source;
  routeGuides: Source;
  carParks: Source;
}

const dobihCredit = (version: string): string =>
  `The Database of British and Irish Hills v${version}, https://www.hill-bagging.co.uk/dobih, ` +
  'under CC BY 4.0, https://creativecommons.org/licenses/by/4.0/. Filtered to the UK hills of ' +
  'seven lists, with areas, nicknames, terrain warnings and links added.';
const OSM_CREDIT =
  '© OpenStreetMap contributors, https://www.openstreetmap.org/copyright. This file is under ' +
  'ODbL 1.0, https://opendatacommons.org/licenses/odbl/1-0/.';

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
  const hillsById = new Map(hills.map((hill) => [hill.id, hill]));

  const hillsByArea = groupIntoAreas(inputs.areas, hills);
  const areas = [...hillsByArea.keys()].sort(byCountryThenName);
  const combinations = new Map(hills.map((hill) => [`${hill.classifications}`, hill]));
  const combinationKeys = [...combinations.keys()];

  function recordOf(hill: ListedHill): HillRecord {
    const record: HillRecord = [
      hill.id,
      hill.heightM,
      hill.lat,
      hill.lon,
      areas.findIndex((area) => hillsByArea.get(area)?.has(hill)),
      combinationKeys.indexOf(`${hill.classifications}`),
      hill.gridRef,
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
      terrain: readTerrain(inputs.terrain, hillsById),
      nicknames: readNicknames(inputs.otherNames, hillsById),
      whereabouts: whereaboutsOfNamesakes(hills, hillsByArea.values()),
      routeGuides: readRouteGuides(inputs.routeGuides, hillsById),
    },
    carParks: { credit: OSM_CREDIT, carParks: readCarParks(inputs.carParks, hillsById) },
  };
}
