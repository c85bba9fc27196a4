import { createSelector, createSlice, lruMemoize, type PayloadAction } from '@reduxjs/toolkit';
import { datedChoice, type DayChoice } from '@/core/calendar/day-choice';
import type { UkDate } from '@/core/calendar/uk-clock';
import type { Classification, Hill } from '@/core/hills/hill';
import { filterHills, type HeightFilter } from '@/core/picks/filters';
import { nearMeAnswered } from './near-me-slice';

export const VIEW_MODES = ['list', 'map'] as const;
export type ViewMode = (typeof VIEW_MODES)[number];

/** The day and filters that the list and the map share. */
export interface ViewState {
  dayChoice: DayChoice;
  /** Any of these, or every hill when empty. */
  classifications: Classification[];
  area: string | null;
  /** "starting" is over 600 m, until the user says in some other way which hills they want. */
  height: HeightFilter | 'starting';
  minScore: number;
  hideTechnical: boolean;
  mode: ViewMode;
}

const NO_FILTERS: Omit<ViewState, 'dayChoice' | 'mode'> = {
  classifications: [],
  area: null,
  height: 'any',
  minScore: 0,
  hideTechnical: false,
};

// Low hills have the kindest weather, so among all heights the first Munro ranks about 1,000th.
const initialState: ViewState = {
  dayChoice: { day: 'today' },
  mode: 'list',
  ...NO_FILTERS,
  height: 'starting',
};

export const heightFilterOf = ({ height }: ViewState): HeightFilter =>
  height === 'starting' ? 'over' : height;

/** The same array until a filter changes, since a new one makes the map start again. */
export const filteredHills = createSelector(
  [
    (_: ViewState, hills: readonly Hill[]) => hills,
    (view: ViewState) => view.classifications,
    (view: ViewState) => view.area,
    heightFilterOf,
    (view: ViewState) => view.hideTechnical,
  ],
  (hills, classifications, area, height, hideTechnical) =>
    filterHills(hills, { classifications, area, height, hideTechnical }),
  { memoize: lruMemoize },
);

function dropStartingHeight(view: ViewState): void {
  if (view.height === 'starting') view.height = 'any';
}

export const viewSlice = createSlice({
  name: 'view',
  initialState,
  reducers: {
    dayChosen(view, { payload }: PayloadAction<DayChoice>) {
      view.dayChoice = payload;
    },
    /** A Tomorrow saved with no date would otherwise never become Today. */
    savedDayDated(view, { payload: today }: PayloadAction<UkDate>) {
      view.dayChoice = datedChoice(view.dayChoice, today);
    },
    classificationToggled(view, { payload }: PayloadAction<Classification>) {
      view.classifications = view.classifications.includes(payload)
        ? view.classifications.filter((chosen) => chosen !== payload)
        : [...view.classifications, payload];
      dropStartingHeight(view);
    },
    areaChosen(view, { payload }: PayloadAction<string | null>) {
      view.area = payload;
      if (payload !== null) dropStartingHeight(view);
    },
    heightChosen(view, { payload }: PayloadAction<HeightFilter>) {
      view.height = payload;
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
  extraReducers: (builder) =>
    builder.addCase(nearMeAnswered, (view, { payload }) => {
      if (payload.status === 'found') dropStartingHeight(view);
    }),
});

export const {
  dayChosen,
  savedDayDated,
  classificationToggled,
  areaChosen,
  heightChosen,
  minScoreChosen,
  hideTechnicalToggled,
  filtersCleared,
  modeChosen,
} = viewSlice.actions;
