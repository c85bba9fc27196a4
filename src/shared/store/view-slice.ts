import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { DayChoice } from '@/core/calendar/day-choice';
import type { Classification } from '@/core/hills/hill';

export const VIEW_MODES = ['list', 'map'] as const;
export type ViewMode = (typeof VIEW_MODES)[number];

/** The day and filters that the list and the map share. */
export interface ViewState {
  dayChoice: DayChoice;
  /** Any of these, or every hill when empty. */
  classifications: Classification[];
  area: string | null;
  minScore: number;
  hideTechnical: boolean;
  mode: ViewMode;
}

const NO_FILTERS = { classifications: [], area: null, minScore: 0, hideTechnical: false };
const initialState: ViewState = { dayChoice: { day: 'today' }, mode: 'list', ...NO_FILTERS };

export const viewSlice = createSlice({
  name: 'view',
  initialState,
  reducers: {
    dayChosen(view, { payload }: PayloadAction<DayChoice>) {
      view.dayChoice = payload;
    },
    classificationToggled(view, { payload }: PayloadAction<Classification>) {
      view.classifications = view.classifications.includes(payload)
        ? view.classifications.filter((chosen) => chosen !== payload)
        : [...view.classifications, payload];
    },
    areaChosen(view, { payload }: PayloadAction<string | null>) {
      view.area = payload;
    },
    minScoreChosen(view, { payload }: PayloadAction<number>) {
      view.minScore = payload;
    },
    hideTechnicalToggled(view) {
      view.hideTechnical = !view.hideTechnical;
    },
    filtersCleared: (view) => ({ ...view, ...NO_FILTERS }),
    modeChosen(view, { payload }: PayloadAction<ViewMode>) {
      view.mode = payload;
    },
  },
});

export const {
  dayChosen,
  classificationToggled,
  areaChosen,
  minScoreChosen,
  hideTechnicalToggled,
  filtersCleared,
  modeChosen,
} = viewSlice.actions;
