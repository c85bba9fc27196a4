import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { WindUnit } from '@/core/units';

export interface Settings {
  windUnit: WindUnit;
  safetyAcknowledged: boolean;
}

const initialState: Settings = { windUnit: 'mph', safetyAcknowledged: false };

export const settingsSlice = createSlice({
  name: 'settings',
  initialState,
  reducers: {
    windUnitChosen(settings, { payload }: PayloadAction<WindUnit>) {
      settings.windUnit = payload;
    },
    safetyAcknowledged(settings) {
      settings.safetyAcknowledged = true;
    },
  },
});

export const { windUnitChosen, safetyAcknowledged } = settingsSlice.actions;
