import { jsonrepair } from 'jsonrepair';
import { z } from 'zod';
import { type Favourite, favouriteSchema, numbered } from '@/core/favourites';
import { parseJson } from '@/core/parsing';

export interface FavouritesReading {
  items: Favourite[];
  /** Favourites of which there is a trace, but no hill. */
  lostCount: number;
  /** The end of the list is gone, with any number of favourites. */
  isCutShort: boolean;
}

/** The list is stored in order, so only the hill matters. Ids that this catalogue lacks are kept. */
const storedFavourite = z.object({
  hillId: favouriteSchema.shape.hillId,
  addedAt: favouriteSchema.shape.addedAt.catch(new Date(0).toISOString()),
});

const storedList = z.object({ items: z.array(z.unknown()) });

/** Only a whole id counts: repair would close `"hillId":"19` and make hill 1963 into hill 19. */
const FAVOURITE_TEXT = /"hillId"\s*:\s*"\d+"[^{}]*/g;
const LIST_END = /\]\W*$/;

/** Each favourite is repaired alone, so that damage beyond repair costs no other. */
function repairedEntries(text: string): unknown[] {
  return (text.match(FAVOURITE_TEXT) ?? []).map((fields) => {
    try {
      return JSON.parse(jsonrepair(`{${fields}`));
    } catch {
      return null;
    }
  });
}

/** Damage seldom takes all three of a favourite's field names. */
const tracesIn = (text: string): number =>
  Math.max(...Object.keys(favouriteSchema.shape).map((field) => text.split(field).length - 1));

export function readFavourites(text: string): FavouritesReading {
  const list = parseJson(storedList, text);
  const entries = list?.items ?? repairedEntries(text);
  const readable = entries.flatMap((entry) => storedFavourite.safeParse(entry).data ?? []);
  return {
    items: numbered(readable),
    lostCount: Math.max(entries.length, tracesIn(text)) - readable.length,
    isCutShort: !list && !LIST_END.test(text),
  };
}
