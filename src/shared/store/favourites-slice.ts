import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { type Favourite, merged, numbered, reordered, restored } from '@/core/favourites';
import type { HillId } from '@/core/hills/hill';

export interface FavouritesState {
  /** In the order shown. */
  items: Favourite[];
}

const initialState: FavouritesState = { items: [] };

export const favouritesSlice = createSlice({
  name: 'favourites',
  initialState,
  reducers: {
    favouriteAdded: {
      prepare: (hillId: HillId) => ({ payload: { hillId, addedAt: new Date().toISOString() } }),
      reducer: ({ items }, { payload }: PayloadAction<Omit<Favourite, 'sortIndex'>>) => ({
        items: numbered([...items, payload]),
      }),
    },
    favouriteRemoved: ({ items }, { payload }: PayloadAction<HillId>) => ({
      items: numbered(items.filter(({ hillId }) => hillId !== payload)),
    }),
    favouriteRestored: (
      { items },
      { payload }: PayloadAction<{ hillId: HillId; from: Favourite[] }>,
    ) => ({
      items: restored(items, payload.hillId, payload.from),
    }),
    favouritesReordered: ({ items }, { payload }: PayloadAction<HillId[]>) => ({
      items: reordered(items, payload),
    }),
    favouritesReceived: ({ items }, { payload }: PayloadAction<Favourite[]>) => ({
      items: merged(items, payload),
    }),
  },
});

export const {
  favouriteAdded,
  favouriteRemoved,
  favouriteRestored,
  favouritesReordered,
  favouritesReceived,
} = favouritesSlice.actions;
