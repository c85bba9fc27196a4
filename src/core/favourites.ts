import { z } from 'zod';

export const favouriteSchema = z.object({
  hillId: z.string().min(1).max(32),
  addedAt: z.iso.datetime({ offset: true }),
  sortIndex: z.int().nonnegative(),
});
export type Favourite = z.infer<typeof favouriteSchema>;

/** Numbers a list in the order given, keeping the first of any repeated hill. */
export function numbered(favourites: readonly Omit<Favourite, 'sortIndex'>[]): Favourite[] {
  const byHill = new Map<string, Favourite>();
  for (const { hillId, addedAt } of favourites) {
    if (!byHill.has(hillId)) byHill.set(hillId, { hillId, addedAt, sortIndex: byHill.size });
  }
  return [...byHill.values()];
}

const inSavedOrder = (favourites: readonly Favourite[]): Favourite[] =>
  [...favourites].sort((a, b) => a.sortIndex - b.sortIndex);

/** Puts `hillIds` first. The others, such as hills that this catalogue lacks, follow as they were. */
export function reordered(
  favourites: readonly Favourite[],
  hillIds: readonly string[],
): Favourite[] {
  const byHill = new Map(favourites.map((favourite) => [favourite.hillId, favourite]));
  return numbered([...hillIds.flatMap((hillId) => byHill.get(hillId) ?? []), ...favourites]);
}

/** What a sync code brings comes first, in its own order, followed by this phone's own. */
export const merged = (own: readonly Favourite[], incoming: readonly Favourite[]): Favourite[] =>
  numbered([...inSavedOrder(incoming), ...own]);
