import { z } from 'zod';
import { HOUR_MS, SECOND_MS } from '@/core/calendar/uk-clock';
import type { ModelHours, Series } from '@/core/score/model-hours';
import type { LocationResult } from '../forecast-source';
import { SERIES_NAMES, type Variable, VARIABLES } from './variables';

const HOUR_S = HOUR_MS / SECOND_MS;

export const hourlySchema = z.object({
  hourly_units: z.record(z.string(), z.string()),
  // Not z.array, which would visit each of a batch's 180,000 values.
  hourly: z.record(z.string(), z.custom<unknown[]>(Array.isArray, 'expected an array')),
});

/** The first time, if the times are whole hours in unix seconds, one after another. */
function startOfRegularHours(times: readonly unknown[]): number | undefined {
  const [startS] = times;
  if (typeof startS !== 'number' || startS % HOUR_S !== 0) return undefined;
  return times.every((time, hour) => time === startS + hour * HOUR_S) ? startS : undefined;
}

/** Makes impossible values unknown. It works in place, since a copy would double the cost. */
function keepPossible(values: unknown[], { min, max }: Variable): Series {
  for (let hour = values.length - 1; hour >= 0; hour--) {
    const value = values[hour];
    if (typeof value !== 'number' || value < min || value > max) values[hour] = null;
  }
  return values as Series;
}

/** One location's arrays, checked and under our own names. A variable left out is unknown. */
export function readHours({
  hourly,
  hourly_units: units,
}: z.output<typeof hourlySchema>): LocationResult {
  const times = hourly.time ?? [];
  const startS = startOfRegularHours(times);
  if (startS === undefined) return { problem: 'the times are not consecutive unix hours' };

  const hours: Partial<ModelHours> = { startMs: startS * SECOND_MS };
  for (const series of SERIES_NAMES) {
    const variable = VARIABLES[series];
    const { name, unit } = variable;
    const values = hourly[name];
    // There is no telling which hours a short array has lost.
    if (values && values.length !== times.length) {
      return { problem: `${name} has ${values.length} values for ${times.length} hours` };
    }
    // A variable that no model has here is all null, and its unit is "undefined".
    if (units[name] !== unit && values?.some((value) => value !== null)) {
      return { problem: `${name} is in ${units[name] ?? 'no unit'}, not ${unit}` };
    }
    hours[series] = keepPossible(values ?? [], variable);
  }
  return { hours: hours as ModelHours };
}
