import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { distanceKm } from '@/core/hills/distance';
import type { Position } from '@/core/hills/hill';

/** "earlier" is a position that the phone has since failed to confirm. */
type Located = { status: 'found' | 'earlier'; position: Position };

export type NearMeOutcome =
  { status: 'found'; position: Position } | { status: 'refused' | 'unavailable' };

/** Kept apart from the view, which is saved, because the position must never be. */
export type NearMeState = { status: 'off' | 'locating' } | Located | NearMeOutcome;

/** Two fixes from one spot differ by less than this, and must not reshuffle the list. */
const SAME_PLACE_KM = 0.1;

export const positionOf = (nearMe: NearMeState): Position | undefined =>
  'position' in nearMe ? nearMe.position : undefined;

export const nearMeSlice = createSlice({
  name: 'nearMe',
  initialState: (): NearMeState => ({ status: 'off' }),
  reducers: {
    nearMeAsked: (): NearMeState => ({ status: 'locating' }),
    nearMeAnswered: (_, { payload }: PayloadAction<NearMeOutcome>): NearMeState => payload,
    positionChecked(nearMe, { payload }: PayloadAction<NearMeOutcome>): NearMeState {
      const position = positionOf(nearMe);
      if (!position) return nearMe;
      if (payload.status === 'unavailable') return { status: 'earlier', position };
      const hasStayed =
        payload.status === 'found' && distanceKm(position, payload.position) < SAME_PLACE_KM;
      return hasStayed ? { status: 'found', position } : payload;
    },
    nearMeCleared: (): NearMeState => ({ status: 'off' }),
  },
});

export const { nearMeAsked, nearMeAnswered, positionChecked, nearMeCleared } = nearMeSlice.actions;
