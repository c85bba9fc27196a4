/** Reads the project's own tables, in data/. */

import { z } from 'zod';
import { type AreaRecord, COUNTRIES } from '@/core/hills/catalogue-format';
import type { HillId } from '@/core/hills/hill';
import { filled, hillNumber, readRows, type Source, ukLatitude, ukLongitude } from './table';

const optional = z.string().transform((text) => text || undefined);

const areaSchema = z.object({
  area: filled,
  country: z.enum(COUNTRIES, `must be one of ${COUNTRIES.join(', ')}`),
  covers: filled.transform((text) => text.split('|').map((part) => part.trim())),
  mwis_forecast: z
    .string()
    .regex(/^([a-z-]+\/[a-z-]+)?$/, 'must be blank or a path such as scottish/west-highlands')
    .pipe(optional),
});

export const terrainSchema = z.object({
  kind: z.enum(
    ['unavoidable', 'usual-route', 'access'],
    'must be unavoidable, usual-route or access',
  ),
  warning: filled,
});

export const routeGuideSchema = z.object({
  url: z.url({ protocol: /^https$/, normalize: true, error: 'must be an https address' }),
});

export const carParkSchema = z.object({ lat: ukLatitude, lon: ukLongitude, name: optional });

/** Our area for each DoBIH section or area that the table covers. */
export function readAreas(source: Source): Map<string, AreaRecord> {
  const areas = new Map<string, AreaRecord>();
  const names = new Set<string>();
  for (const row of readRows(source, Object.keys(areaSchema.shape))) {
    const { area: name, country, covers, mwis_forecast: mwisForecast } = row.read(areaSchema);
    if (names.has(name)) throw row.fault('area', 'is on an earlier row too');
    names.add(name);
    const area = { name, country, mwisForecast };
    for (const part of covers) {
      if (areas.has(part)) throw row.fault('covers', `has ${part}, as an earlier row does`);
      areas.set(part, area);
    }
  }
  return areas;
}

/** A table with a row for some of the hills. A mistyped number must not lose a hill its warning. */
export function readByHill<Schema extends z.ZodObject, Value>(
  source: Source,
  hillIds: ReadonlySet<HillId>,
  schema: Schema,
  toValue: (cells: z.output<Schema>) => Value,
): Record<HillId, Value> {
  const keySchema = z.object({ hill_number: hillNumber });
  const values: Record<HillId, Value> = {};
  for (const row of readRows(source, ['hill_number', ...Object.keys(schema.shape)])) {
    const id = row.read(keySchema).hill_number;
    if (!hillIds.has(id)) throw row.fault('hill_number', 'is not a listed UK hill in the download');
    if (id in values) throw row.fault('hill_number', 'is on an earlier row too');
    values[id] = toValue(row.read(schema));
  }
  return values;
}
