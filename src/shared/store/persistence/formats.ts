/** How each slice is stored. A released format never changes: docs/storage.md says how to add one. */

import { z } from 'zod';
import { type Entitlement, entitlementSchema } from '@/core/entitlement/entitlement';
import { favouriteSchema, merged } from '@/core/favourites';
import { CLASSIFICATIONS } from '@/core/hills/hill';
import { listOfValid, parseJson } from '@/core/parsing';
import { HEIGHT_FILTERS } from '@/core/picks/filters';
import { readFavourites } from '@/core/storage/stored-favourites';
import { favouritesLoss, settingsLoss } from '@/core/storage/wording';
import { WIND_UNITS } from '@/core/units';
import type { FavouritesState } from '../favourites-slice';
import { type Settings, settingsSlice } from '../settings-slice';
import { VIEW_MODES, viewSlice, type ViewState } from '../view-slice';

interface Reading<State> {
  state: State;
  /** What could not be read, in words for the user. */
  loss?: string;
}

export interface SliceFormat<State> {
  version: number;
  /** Picks out what is stored. */
  schema: z.ZodType<State>;
  /** Makes the most of any text, however damaged. */
  read(text: string): Reading<State>;
  /** A value that lost something is copied before it is replaced. Never for the identifier. */
  keepsCopy?: true;
  /** Joins a value that was read late to what the user has done in the meantime. */
  join(stored: State, own: State): State;
}

function changedFrom<State extends object>(initial: State, own: State): Partial<State> {
  const changed: Partial<State> = {};
  for (const field in initial) if (own[field] !== initial[field]) changed[field] = own[field];
  return changed;
}

const VIEW = viewSlice.getInitialState();

const viewSchema = z.object({
  dayChoice: z
    .union([
      z.object({ day: z.enum(['today', 'weekend']) }),
      z.object({ day: z.literal('tomorrow'), date: z.iso.date().optional() }),
      z.object({ day: z.literal('date'), date: z.iso.date() }),
    ])
    .catch(VIEW.dayChoice),
  classifications: listOfValid(z.enum(CLASSIFICATIONS)).catch(VIEW.classifications),
  area: z.string().nullable().catch(VIEW.area),
  // A view saved before there was a height filter showed every height, and still does.
  height: z.enum([...HEIGHT_FILTERS, 'starting']).catch('any'),
  minScore: z.int().min(0).max(100).catch(VIEW.minScore),
  hideTechnical: z.boolean().catch(VIEW.hideTechnical),
  mode: z.enum(VIEW_MODES).catch(VIEW.mode),
});

export const VIEW_FORMAT: SliceFormat<ViewState> = {
  version: 1,
  schema: viewSchema,
  read: (text) => ({ state: parseJson(viewSchema, text) ?? VIEW }),
  join: (stored, own) => ({ ...stored, ...changedFrom(VIEW, own) }),
};

export const FAVOURITES_FORMAT: SliceFormat<FavouritesState> = {
  version: 1,
  schema: z.object({ items: z.array(favouriteSchema) }),
  read(text) {
    const reading = readFavourites(text);
    return { state: { items: reading.items }, loss: favouritesLoss(reading) };
  },
  keepsCopy: true,
  join: (stored, own) => ({ items: merged(own.items, stored.items) }),
};

const SETTINGS = settingsSlice.getInitialState();

/** A choice that cannot be read counts as opted out. */
const settingsSchema = z.object({
  windUnit: z.enum(WIND_UNITS).catch(SETTINGS.windUnit),
  safetyAcknowledged: z.boolean().catch(false),
  usageData: z.boolean().catch(false),
  crashReports: z.boolean().catch(false),
  installId: z.uuidv4().nullable().catch(null),
});

export const SETTINGS_FORMAT: SliceFormat<Settings> = {
  version: 1,
  schema: settingsSchema,
  read(text) {
    const found = parseJson(z.record(z.string(), z.unknown()), text) ?? {};
    const state = settingsSchema.parse(found);
    return { state, loss: settingsLoss((field) => found[field] !== state[field]) };
  },
  join: (stored, own) => ({ ...stored, ...changedFrom(SETTINGS, own) }),
};

export const ENTITLEMENT_FORMAT: SliceFormat<Entitlement> = {
  version: 1,
  schema: entitlementSchema,
  // Initial state is never saved, so the key exists only where the status was granted.
  read: (text) => ({
    state: parseJson(entitlementSchema, text) ?? { status: 'free_forever', source: 'install' },
  }),
  join: (stored, own) => (stored.status === 'free_forever' ? stored : own),
};
