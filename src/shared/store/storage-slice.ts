import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

export type SavedSlice = 'view' | 'favourites' | 'settings' | 'entitlement';

interface Loss {
  slice: SavedSlice;
  /** In words for the user. */
  loss: string;
}

interface StorageState {
  /** The app has waited long enough for its saved state, and opens without what is still to come. */
  waitIsOver: boolean;
  isUnsaved: Partial<Record<SavedSlice, boolean>>;
  /** Each is shown until the user has acknowledged it. */
  losses: Loss[];
}

const initialState: StorageState = { waitIsOver: false, isUnsaved: {}, losses: [] };

export const storageSlice = createSlice({
  name: 'storage',
  initialState,
  reducers: {
    waitEnded(storage) {
      storage.waitIsOver = true;
    },
    writeSettled(storage, { payload }: PayloadAction<{ slice: SavedSlice; saved: boolean }>) {
      storage.isUnsaved[payload.slice] = !payload.saved;
    },
    lossFound(storage, { payload }: PayloadAction<Loss>) {
      storage.losses = [...storage.losses.filter(({ slice }) => slice !== payload.slice), payload];
    },
    lossAcknowledged(storage, { payload }: PayloadAction<SavedSlice>) {
      storage.losses = storage.losses.filter(({ slice }) => slice !== payload);
    },
  },
});

export const { waitEnded, writeSettled, lossFound, lossAcknowledged } = storageSlice.actions;
