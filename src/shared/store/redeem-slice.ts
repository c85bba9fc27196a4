import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { SyncResult } from '@/core/sync/client';
import type { Transfer } from '@/core/sync/contract';

/** The check of a sync code. It carries on if the user leaves the screen, so it is kept here. */
export interface RedeemState {
  isChecking: boolean;
  result: SyncResult<Transfer> | null;
  /** The result has been shown on the screen that asked for it. */
  isSeen: boolean;
}

const initialState: RedeemState = { isChecking: false, result: null, isSeen: false };

export const redeemSlice = createSlice({
  name: 'redeem',
  initialState,
  reducers: {
    redeemStarted: () => ({ ...initialState, isChecking: true }),
    redeemEnded: (_, { payload }: PayloadAction<SyncResult<Transfer>>) => ({
      ...initialState,
      result: payload,
    }),
    redeemSeen(redeem) {
      redeem.isSeen = true;
    },
    redeemDismissed(redeem) {
      redeem.result = null;
    },
    enterScreenClosed: (redeem) => (redeem.isSeen ? initialState : redeem),
  },
});

export const { redeemStarted, redeemEnded, redeemSeen, redeemDismissed, enterScreenClosed } =
  redeemSlice.actions;
