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

export function movedTo<T>(list: readonly T[], item: T, index: number): T[] {
  const others = list.filter((other) => other !== item);
  return [...others.slice(0, index), item, ...others.slice(index)];
}

/**
 * Puts back one hill of the earlier list `from`, and moves no other: after those that used to come
 * before it, or if it was first, ahead of the one that followed it.
 */
export function restored(
  favourites: readonly Favourite[],
  hillId: string,
  from: readonly Favourite[],
): Favourite[] {
  const favourite = from.find((it) => it.hillId === hillId);
  const places = new Map(favourites.map((it, index) => [it.hillId, index]));
  if (!favourite || places.has(hillId)) return [...favourites];
  const placesOf = (some: readonly Favourite[]): number[] =>
    some.flatMap((it) => places.get(it.hillId) ?? []);
  const before = placesOf(from.slice(0, from.indexOf(favourite)));
  const index = before.length > 0 ? Math.max(...before) + 1 : (placesOf(from)[0] ?? 0);
  return numbered(movedTo(favourites, favourite, index));
}

/** What a sync code brings comes first, in its own order, followed by this phone's own. */
export const merged = (own: readonly Favourite[], incoming: readonly Favourite[]): Favourite[] =>
  numbered([...inSavedOrder(incoming), ...own]);
