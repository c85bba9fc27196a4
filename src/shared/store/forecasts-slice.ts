import { createAction, createSlice, original, type PayloadAction } from '@reduxjs/toolkit';
import type { Forecasts } from '@/core/forecast/hill-forecast';
import type { Tier } from '@/core/forecast/loader/demand';
import type { BatchOutcome, ForecastProblem } from '@/core/forecast/loader/problem';
import type { HillId } from '@/core/hills/hill';

interface Want {
  tier: Tier;
  hillIds: HillId[];
}

interface ForecastsState {
  byHillId: Forecasts;
  cacheLoaded: boolean;
  /** Nothing that is still to be fetched could change the head of Explore's ranking. */
  isRankingCurrent: boolean;
  problem: ForecastProblem | null;
  /** Hills for which the service's last answer was of no use. */
  unavailable: HillId[];
  /** What each focused screen is asking for. */
  wants: Record<string, Want>;
  refreshCount: number;
}

const initialState: ForecastsState = {
  byHillId: {},
  cacheLoaded: false,
  isRankingCurrent: false,
  problem: null,
  unavailable: [],
  wants: {},
  refreshCount: 0,
};

export const forecastsSlice = createSlice({
  name: 'forecasts',
  initialState,
  reducers: {
    forecastsReceived(draft, { payload }: PayloadAction<Forecasts>) {
      // Frozen and set outside Immer, which spares it a walk through every hill for each batch.
      return { ...(original(draft) as ForecastsState), byHillId: Object.freeze(payload) };
    },
    cacheLoaded(state) {
      state.cacheLoaded = true;
    },
    rankingStatusChanged(state, { payload }: PayloadAction<boolean>) {
      state.isRankingCurrent = payload;
    },
    problemChanged(state, { payload }: PayloadAction<ForecastProblem | null>) {
      state.problem = payload;
    },
    unavailableChanged(state, { payload }: PayloadAction<HillId[]>) {
      state.unavailable = payload;
    },
    hillsWanted(state, { payload: { by, ...want } }: PayloadAction<Want & { by: string }>) {
      state.wants[by] = Object.freeze(want);
    },
    hillsReleased(state, { payload: by }: PayloadAction<string>) {
      delete state.wants[by];
    },
    refreshAsked(state) {
      state.refreshCount += 1;
    },
  },
});

export const {
  forecastsReceived,
  cacheLoaded,
  rankingStatusChanged,
  problemChanged,
  unavailableChanged,
  hillsWanted,
  hillsReleased,
  refreshAsked,
} = forecastsSlice.actions;

export const batchFinished = createAction<{ outcome: BatchOutcome }>('forecasts/batchFinished');
