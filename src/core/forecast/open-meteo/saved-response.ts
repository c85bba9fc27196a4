/** A response read from a file, where there is no request to check it against. */

import { z } from 'zod';
import type { ModelHours } from '@/core/score/model-hours';
import { hourlySchema, readHours } from './hours';
import { isSameHeight, parseLocations, shapeProblem } from './response';
import { VARIABLES } from './variables';

export interface SavedLocation {
  hours: ModelHours;
  /** The height that its temperatures are for, if the file says. */
  elevationM?: number;
}

const savedSchema = hourlySchema.extend({ elevation: z.number().nullish() });
type Location = z.output<typeof savedSchema>;

/** A file that has been through a spreadsheet or a script can hold its numbers as text. */
function numberFromText(_key: string, value: unknown): unknown {
  if (typeof value !== 'string') return value;
  if (value.trim() === '') return null;
  return Number.isFinite(Number(value)) ? Number(value) : value;
}

/** From the service, such a value is merely unknown. Here it is a slip that the user can mend. */
function unreadValue({ hourly }: Location): string | undefined {
  return Object.values(VARIABLES).flatMap(({ name }) => {
    const text = [hourly[name]].flat().find((value) => typeof value === 'string');
    return text ? `${name} holds "${text}", which is not a number such as 12.5` : [];
  })[0];
}

function whyNotOne(locations: readonly Location[], heightM?: number): string {
  const heights = locations.map(({ elevation }) => elevation ?? 'unknown').join(', ');
  return locations.length === 1
    ? `its temperatures are for an elevation of ${heights} m, not ${heightM} m`
    : `it holds ${locations.length} locations, not one; a height must pick one of their elevations (${heights})`;
}

/** The file's one location, or its one location at `heightM`. */
export function readSavedResponse(
  text: string,
  heightM?: number,
): SavedLocation | { problem: string } {
  const body = parseLocations(text, numberFromText);
  if ('problem' in body) return body;
  const locations: Location[] = [];
  for (const json of body.locations) {
    const { data, error } = savedSchema.safeParse(json);
    if (error) return shapeProblem(error);
    locations.push(data);
  }

  const [location, another] = locations.filter(
    ({ elevation }) => heightM === undefined || isSameHeight(elevation ?? heightM, heightM),
  );
  if (!location || another) return { problem: whyNotOne(locations, heightM) };
  const unread = unreadValue(location);
  if (unread) return { problem: unread };
  const result = readHours(location);
  return 'problem' in result ? result : { ...result, elevationM: location.elevation ?? undefined };
}
