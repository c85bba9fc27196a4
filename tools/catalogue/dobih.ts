/** Picks the UK hills of our seven lists out of the Database of British and Irish Hills. */

import { z } from 'zod';
import { CLASSIFICATIONS, type Classification, type Hill } from '@/core/hills/hill';
import {
  decimal,
  filled,
  hillNumber,
  readRows,
  type Row,
  type Source,
  ukLatitude,
  ukLongitude,
} from './table';

export interface ListedHill extends Pick<
  Hill,
  'id' | 'name' | 'heightM' | 'gridRef' | 'lat' | 'lon'
> {
  otherNames: string[];
  classifications: Classification[];
  section: string;
  dobihArea: string;
  row: Row;
}

// DoBIH has no flag for Fionas (its F is Furth): they are the Grahams of at least 2,000 feet.
const FLAG_COLUMNS = {
  Munro: 'M',
  Corbett: 'C',
  Wainwright: 'W',
  Nuttall: 'N',
  Marilyn: 'Ma',
  Donald: 'D',
  Fiona: 'G',
} as const satisfies Record<Classification, string>;
const LOWEST_FIONA_M = 609.6;

// DoBIH gives all Ireland one country code, so Northern Ireland is told by its council districts.
const NORTHERN_IRELAND =
  /Antrim|Ards and North Down|Armagh|Belfast|Causeway Coast|Derry City|Fermanagh|Lisburn|Mid Ulster|Newry/i;

const flag = z.enum(['0', '1'], 'must be 0 or 1').transform((value) => value === '1');
const flagsSchema = z.object({ M: flag, C: flag, W: flag, N: flag, Ma: flag, D: flag, G: flag });
const placeSchema = z.object({
  Country: z.enum(['S', 'E', 'W', 'ES', 'M', 'C', 'I'], 'must be S, E, W, ES, M, C or I'),
  County: z.string(),
});
const factsSchema = z.object({
  Number: hillNumber,
  Name: filled,
  Section: filled,
  Area: z.string(),
  Metres: decimal(100, 1400),
  'Grid ref': z.string().regex(/^[A-Z]{1,2}\d{6}$/, 'must be a grid reference such as NN166712'),
  Latitude: ukLatitude,
  Longitude: ukLongitude,
});
const COLUMNS = [factsSchema, placeSchema, flagsSchema].flatMap(({ shape }) => Object.keys(shape));

function isInUk(row: Row): boolean {
  const { Country, County } = row.read(placeSchema);
  return Country === 'I' ? NORTHERN_IRELAND.test(County) : Country !== 'M' && Country !== 'C';
}

/** "Foinaven [Foinne Bhein] - Ganu Mor" is "Foinaven - Ganu Mor", also called "Foinne Bhein". */
function splitNames(text: string): Pick<ListedHill, 'name' | 'otherNames'> {
  const bracketed = /\s*\[([^\]]+)\]/g;
  return {
    name: text.replace(bracketed, ''),
    otherNames: [...text.matchAll(bracketed)].flatMap((match) => match.slice(1)),
  };
}

export function readListedHills(source: Source): ListedHill[] {
  const hills = new Map<string, ListedHill>();
  for (const row of readRows(source, COLUMNS)) {
    const flags = row.read(flagsSchema);
    const flagged = CLASSIFICATIONS.filter((list) => flags[FLAG_COLUMNS[list]]);
    if (flagged.length === 0 || !isInUk(row)) continue;

    const facts = row.read(factsSchema);
    const classifications = flagged.filter(
      (list) => list !== 'Fiona' || facts.Metres >= LOWEST_FIONA_M,
    );
    if (classifications.length === 0) continue;
    if (hills.has(facts.Number)) throw row.fault('Number', 'is on an earlier row too');
    hills.set(facts.Number, {
      id: facts.Number,
      ...splitNames(facts.Name),
      heightM: facts.Metres,
      gridRef: facts['Grid ref'],
      lat: facts.Latitude,
      lon: facts.Longitude,
      classifications,
      section: facts.Section,
      dobihArea: facts.Area,
      row,
    });
  }
  return [...hills.values()];
}
