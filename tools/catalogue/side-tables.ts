/** Reads the project's own tables, in data/. */

import { z } from 'zod';
import { type AreaRecord, COUNTRIES } from '@/core/hills/catalogue-format';
import { distanceKm } from '@/core/hills/distance';
import type { CarPark, HillId, Position } from '@/core/hills/hill';
import { TERRAIN_KINDS, type TerrainKind, type TerrainWarning } from '@/core/hills/terrain';
import { formatKm } from '@/core/units';
import type { ListedHill } from './dobih';
import {
  filled,
  hillNumber,
  oneOf,
  readRows,
  type Row,
  type Source,
  ukLatitude,
  ukLongitude,
} from './table';

type HillsById = ReadonlyMap<HillId, Position>;

/** The longest usual walk in, to the remotest Munros, starts 14 km from the summit. */
const FARTHEST_CAR_PARK_KM = 15;

const optional = z.string().transform((text) => text || undefined);
const list = z.string().transform((text) => text.split(/\s*\|\s*/).filter(Boolean));
const filledList = list.refine((items) => items.length > 0, 'must not be blank');

const areaSchema = z.object({
  area: filled,
  country: oneOf(COUNTRIES),
  covers: filledList,
  mwis_forecast: z
    .string()
    .toLowerCase()
    .regex(/^([a-z-]+\/[a-z-]+)?$/, 'must be blank or a path such as scottish/west-highlands')
    .pipe(optional),
  other_names: list,
});

/** The hills of each area. One goes by its DoBIH area where that is covered, or else its section. */
export function groupIntoAreas(
  source: Source,
  hills: readonly ListedHill[],
): Map<AreaRecord, Set<ListedHill>> {
  const groups = new Map<AreaRecord, Set<ListedHill>>();
  const entries = new Map<string, { part: string; row: Row; group: Set<ListedHill> }>();
  for (const row of readRows(source, Object.keys(areaSchema.shape))) {
    const { area: name, country, covers, mwis_forecast, other_names } = row.read(areaSchema);
    if ([...groups.keys()].some((area) => area.name === name)) {
      throw row.fault('area', 'is on an earlier row too');
    }
    const group = new Set<ListedHill>();
    groups.set({ name, country, otherNames: other_names, mwisForecast: mwis_forecast }, group);
    for (const part of covers) {
      const key = part.toUpperCase();
      if (entries.has(key)) throw row.fault('covers', `has ${part}, as an earlier row does`);
      entries.set(key, { part, row, group });
    }
  }

  const unused = new Set(entries.values());
  for (const hill of hills) {
    const entry =
      entries.get(hill.dobihArea.toUpperCase()) ?? entries.get(hill.section.toUpperCase());
    if (!entry) throw hill.row.fault('Section', `is in no area: add it to ${source.file}`);
    entry.group.add(hill);
    unused.delete(entry);
  }
  // A mistyped DoBIH area would leave its hills in the area of their section.
  const [idle] = unused;
  if (idle) throw idle.row.fault('covers', `has ${idle.part}, which covers no hill`);
  return groups;
}

/** A table with a row for some of the hills. A mistyped number must not lose a hill its warning. */
function readByHill<Schema extends z.ZodObject, Value>(
  source: Source,
  hills: HillsById,
  schema: Schema,
  toValue: (cells: z.output<Schema>, summit: Position, row: Row) => Value,
): Record<HillId, Value> {
  const keySchema = z.object({ hill_number: hillNumber });
  const values: Record<HillId, Value> = {};
  for (const row of readRows(source, ['hill_number', ...Object.keys(schema.shape)])) {
    const id = row.read(keySchema).hill_number;
    const summit = hills.get(id);
    if (!summit) throw row.fault('hill_number', 'is not a listed UK hill in the download');
    if (id in values) throw row.fault('hill_number', 'is on an earlier row too');
    values[id] = toValue(row.read(schema), summit, row);
  }
  return values;
}

const terrainSchema = z.object({
  kind: oneOf(Object.keys(TERRAIN_KINDS) as TerrainKind[]),
  warning: filled,
});

export const readTerrain = (source: Source, hills: HillsById): Record<HillId, TerrainWarning> =>
  readByHill(source, hills, terrainSchema, ({ kind, warning }) => ({ kind, text: warning }));

export const readNicknames = (source: Source, hills: HillsById): Record<HillId, string[]> =>
  readByHill(source, hills, z.object({ names: filledList }), ({ names }) => names);

const routeGuideSchema = z.object({
  url: z.url({ protocol: /^https$/, normalize: true, error: 'must be an https address' }),
});

export const readRouteGuides = (source: Source, hills: HillsById): Record<HillId, string> =>
  readByHill(source, hills, routeGuideSchema, ({ url }) => url);

const carParkSchema = z.object({
  lat: ukLatitude,
  lon: ukLongitude,
  name: optional,
  method: oneOf(['route-start', 'model-labelled', 'nearest', '']),
});

export const readCarParks = (source: Source, hills: HillsById): Record<HillId, CarPark> =>
  readByHill(source, hills, carParkSchema, ({ method, ...carPark }, summit, row) => {
    const km = distanceKm(summit, carPark);
    if (km > FARTHEST_CAR_PARK_KM) {
      throw row.fault(
        'hill_number',
        `is ${formatKm(km)} from this row's lat and lon, and the limit is ${FARTHEST_CAR_PARK_KM} km`,
      );
    }
    return method === 'nearest' ? { ...carPark, isMerelyNearest: true } : carPark;
  });
