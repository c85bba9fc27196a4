import { z } from 'zod';
import { HOUR_MS, SECOND_MS } from '@/core/calendar/uk-clock';
import type { ModelHours, Series } from '@/core/score/model-hours';
import type { LocationResult } from '../forecast-source';
import { SERIES_NAMES, type Variable, VARIABLES } from './variables';

const HOUR_S = HOUR_MS / SECOND_MS;

/** The service's longest answer is 109 days. */
const MAX_HOURS = 109 * 24;

const anyObject = z.custom<Record<string, unknown>>(z.util.isObject, 'Expected an object');

/** The envelope only: zod would take many times longer over a batch's 180,000 values. */
export const hourlySchema = z.object({ hourly_units: anyObject, hourly: anyObject });

/** The first time, if the times are whole hours in unix seconds, one after another. */
function startOfRegularHours(times: readonly unknown[]): number | undefined {
  const [startS] = times;
  if (typeof startS !== 'number' || startS % HOUR_S !== 0) return undefined;
  for (let hour = 1, count = times.length; hour < count; hour++) {
    if (times[hour] !== startS + hour * HOUR_S) return undefined;
  }
  return startS;
}

/** With no JIT, the built-ins prove this in half a loop's time. */
const areAllWithin = (values: unknown[], { min, max }: Variable): values is number[] =>
  values.every(Number.isFinite) &&
  Math.min(...(values as number[])) >= min &&
  Math.max(...(values as number[])) <= max;

function possibleOrNull(values: unknown[], variable: Variable): Series {
  // Nearly every array is sound, but for the nulls at its end where a model stops.
  const count = values.findLastIndex(Number.isFinite) + 1;
  const known = count === values.length ? values : values.slice(0, count);
  if (areAllWithin(known, variable)) {
    return known === values ? known : ([...values].fill(null, count) as Series);
  }

  const { min, max, slackBelow = 0, slackAbove = 0 } = variable;
  const [lowest, highest] = [min - slackBelow, max + slackAbove];
  return values.map((value) => {
    if (typeof value !== 'number' || value < lowest || value > highest) return null;
    return value < min ? min : value > max ? max : value;
  });
}

/** One location's arrays, checked and under our own names. A variable left out is unknown. */
export function readHours({
  hourly,
  hourly_units: units,
}: z.output<typeof hourlySchema>): LocationResult {
  const times = Array.isArray(hourly.time) ? hourly.time : [];
  if (times.length > MAX_HOURS) return { problem: 'there are too many hours' };
  const startS = startOfRegularHours(times);
  if (startS === undefined) return { problem: 'the times are not consecutive unix hours' };

  const hours: Partial<ModelHours> = { startMs: startS * SECOND_MS };
  for (const series of SERIES_NAMES) {
    const variable = VARIABLES[series];
    const { name, unit } = variable;
    const values = hourly[name];
    if (values !== undefined && !Array.isArray(values))
      return { problem: `${name} is not an array` };
    // There is no telling which hours a short array has lost.
    if (values && values.length !== times.length) {
      return { problem: `${name} has ${values.length} values for ${times.length} hours` };
    }
    // A variable that no model has here is all null, and its unit is "undefined".
    if (units[name] !== unit && values?.some((value) => value !== null)) {
      return { problem: `${name} is in ${units[name] ?? 'no unit'}, not ${unit}` };
    }
    hours[series] = possibleOrNull(values ?? [], variable);
  }
  return { hours: hours as ModelHours };
}
