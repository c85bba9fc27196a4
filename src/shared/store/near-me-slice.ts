import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Position } from '@/core/hills/hill';

export type NearMeOutcome =
  { status: 'found'; position: Position } | { status: 'refused' | 'unavailable' };

/** Kept apart from the view, which is saved, because the position must never be. */
export type NearMeState = { status: 'off' | 'locating' } | NearMeOutcome;

export const nearMeSlice = createSlice({
  name: 'nearMe',
  initialState: (): NearMeState => ({ status: 'off' }),
  reducers: {
    nearMeAsked: (): NearMeState => ({ status: 'locating' }),
    nearMeAnswered: (nearMe, { payload }: PayloadAction<NearMeOutcome>): NearMeState =>
      nearMe.status === 'locating' ? payload : nearMe,
    nearMeCleared: (): NearMeState => ({ status: 'off' }),
  },
});

export const { nearMeAsked, nearMeAnswered, nearMeCleared } = nearMeSlice.actions;
