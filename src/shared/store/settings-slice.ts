import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { WindUnit } from '@/core/units';

export interface Settings {
  windUnit: WindUnit;
  safetyAcknowledged: boolean;
  usageData: boolean;
  crashReports: boolean;
  /** Null until the saved settings have been read and found to have none. */
  installId: string | null;
}

const initialState: Settings = {
  windUnit: 'mph',
  safetyAcknowledged: false,
  usageData: true,
  crashReports: true,
  installId: null,
};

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
    usageDataChosen(settings, { payload }: PayloadAction<boolean>) {
      settings.usageData = payload;
    },
    crashReportsChosen(settings, { payload }: PayloadAction<boolean>) {
      settings.crashReports = payload;
    },
    installIdAssigned(settings, { payload }: PayloadAction<string>) {
      settings.installId = payload;
    },
  },
});

export const {
  windUnitChosen,
  safetyAcknowledged,
  usageDataChosen,
  crashReportsChosen,
  installIdAssigned,
} = settingsSlice.actions;
