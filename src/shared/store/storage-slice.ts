import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

export type SavedSlice = 'view' | 'favourites' | 'settings' | 'entitlement';
export type SliceHealth = 'ok' | 'damaged' | 'unsaved';

interface StorageState {
  /** The app has waited long enough for its saved state, and opens without what is still to come. */
  waitIsOver: boolean;
  health: Partial<Record<SavedSlice, SliceHealth>>;
}

const initialState: StorageState = { waitIsOver: false, health: {} };

export const storageSlice = createSlice({
  name: 'storage',
  initialState,
  reducers: {
    waitEnded(storage) {
      storage.waitIsOver = true;
    },
    healthFound(storage, { payload }: PayloadAction<{ slice: SavedSlice; health: SliceHealth }>) {
      storage.health[payload.slice] = payload.health;
    },
  },
});

export const { waitEnded, healthFound } = storageSlice.actions;
