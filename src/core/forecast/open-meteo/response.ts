import { z } from 'zod';
import type { BatchResult, LocationResult } from '../forecast-source';
import { hourlySchema, readHours } from './hours';
import type { Summit } from './request';

/** About four times a full batch. Parsing much more would freeze the screen. */
const MAX_BODY_CHARS = 4_000_000;

/** The answer names a model's grid cell, which in the coarsest model can be 0.375° away. */
const MAX_CELL_OFFSET_DEG = 0.5;

const locationSchema = hourlySchema.extend({
  latitude: z.number().nullable(),
  longitude: z.number().nullable(),
  elevation: z.number(),
  /** The location's place in the request. The service leaves out a 0. */
  location_id: z.number().default(0),
});

export function parseLocations(
  text: string,
  reviver?: (key: string, value: unknown) => unknown,
): { locations: unknown[] } | { problem: string } {
  if (text.length > MAX_BODY_CHARS) return { problem: 'the answer is too large' };
  try {
    // The service can print a coordinate as a bare nan, which is not JSON.
    const body: unknown = JSON.parse(text.replace(/itude":\s*-?nan/g, 'itude":null'), reviver);
    // One location comes as an object, and several as an array.
    return { locations: Array.isArray(body) ? body : [body] };
  } catch {
    return { problem: 'the answer is cut off, or is not JSON' };
  }
}

export function shapeProblem({ issues: [issue] }: z.ZodError): { problem: string } {
  return { problem: `${issue?.path.join('.') || 'the location'} is missing or of the wrong type` };
}

/** The service echoes the height that it was asked for, which people round to the metre. */
export const isSameHeight = (aM: number, bM: number): boolean => Math.abs(aM - bM) < 1;

/** Neighbours share a grid cell, so its coordinates can rule a hill out but never identify it. */
function isAnswerFor(
  location: z.output<typeof locationSchema>,
  summit: Summit,
  index: number,
): boolean {
  const isNear = (cellDeg: number | null, summitDeg: number) =>
    cellDeg === null || Math.abs(cellDeg - summitDeg) <= MAX_CELL_OFFSET_DEG;
  return (
    location.location_id === index &&
    isSameHeight(location.elevation, summit.heightM) &&
    isNear(location.latitude, summit.lat) &&
    isNear(location.longitude, summit.lon)
  );
}

function readLocation(json: unknown, summit: Summit, index: number): LocationResult {
  const { data: location, error } = locationSchema.safeParse(json);
  if (error) return shapeProblem(error);
  if (!isAnswerFor(location, summit, index)) return { problem: 'the answer is for another place' };
  return readHours(location);
}

const malformed = (reason: string): BatchResult => ({ failure: { kind: 'malformed', reason } });

/** Reads the body of a 200 that answers a request for `summits`. */
export function readForecastResponse(text: string, summits: readonly Summit[]): BatchResult {
  if (/^\s*</.test(text)) return { failure: { kind: 'intercepted' } };
  const body = parseLocations(text);
  if ('problem' in body) return malformed(body.problem);

  const { locations } = body;
  if (locations.length !== summits.length) {
    return malformed(`asked for ${summits.length} locations and got ${locations.length}`);
  }
  return {
    locations: summits.map((summit, index) => readLocation(locations[index], summit, index)),
  };
}
