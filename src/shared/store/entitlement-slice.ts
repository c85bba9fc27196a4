import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Entitlement } from '@/core/entitlement/entitlement';

export const entitlementSlice = createSlice({
  name: 'entitlement',
  initialState: (): Entitlement => ({ status: 'free', source: 'install' }),
  reducers: {
    freeForeverGranted: {
      prepare: (source: Entitlement['source']) => ({
        payload: { source, grantedAt: new Date().toISOString() },
      }),
      reducer: (held, { payload }: PayloadAction<Omit<Entitlement, 'status'>>): Entitlement =>
        held.status === 'free_forever' ? held : { status: 'free_forever', ...payload },
    },
  },
});

export const { freeForeverGranted } = entitlementSlice.actions;
