import {
  configureStore,
  createListenerMiddleware,
  type EnhancedStore,
  type ThunkDispatch,
  type UnknownAction,
} from '@reduxjs/toolkit';
import { persistStore } from 'redux-persist';
import { SECOND_MS } from '@/core/calendar/uk-clock';
import type { Entitlement } from '@/core/entitlement/entitlement';
import { createMakeRoom } from '@/core/forecast/cache/make-room';
import { HILLS } from '@/core/hills/catalogue';
import { within } from '@/core/pacing';
import type { Clock, KeyValueStorage } from '@/core/ports';
import { withRoom } from '@/core/storage/with-room';
import { UNREAD_MESSAGE, UNSAVED_MESSAGE } from '@/core/storage/wording';
import { systemClock } from '@/shared/platform/clock';
import { onChangeInOtherTab } from '@/shared/platform/other-tabs';
import { entitlementSlice } from './entitlement-slice';
import { favouritesSlice, type FavouritesState } from './favourites-slice';
import { forecastsSlice } from './forecasts-slice';
import { nearMeSlice, type NearMeState } from './near-me-slice';
import {
  ENTITLEMENT_FORMAT,
  FAVOURITES_FORMAT,
  SETTINGS_FORMAT,
  VIEW_FORMAT,
} from './persistence/formats';
import { type Persisted, persistSlice } from './persistence/persist-slice';
import { redeemSlice, type RedeemState } from './redeem-slice';
import { type Settings, settingsSlice } from './settings-slice';
import { lossAcknowledged, type SavedSlice, storageSlice, waitEnded } from './storage-slice';
import { viewSlice, type ViewState } from './view-slice';

export interface RootState {
  view: Persisted<ViewState>;
  favourites: Persisted<FavouritesState>;
  settings: Persisted<Settings>;
  entitlement: Persisted<Entitlement>;
  /** Never saved: it holds the user's position. */
  nearMe: NearMeState;
  /** Cached in rows of its own. */
  forecasts: ReturnType<typeof forecastsSlice.reducer>;
  redeem: RedeemState;
  storage: ReturnType<typeof storageSlice.reducer>;
}

/** A thunk's third argument. */
interface Saving {
  /** For the user's own data that is no slice's. Saved forecasts give way to it. */
  storage: KeyValueStorage;
  /** Whether these slices, as they are now, would survive a restart. It never rejects or hangs. */
  whenStored(...slices: SavedSlice[]): Promise<boolean>;
}
export type AppDispatch = ThunkDispatch<RootState, Saving, UnknownAction>;
export type AppStore = EnhancedStore<RootState> & { dispatch: AppDispatch };

export type Thunk<Result = void> = (
  dispatch: AppDispatch,
  getState: () => RootState,
  saving: Saving,
) => Promise<Result>;

const SAVED_SLICES: readonly SavedSlice[] = ['view', 'favourites', 'settings', 'entitlement'];
const LONGEST_WAIT_MS = 3 * SECOND_MS;
const LONGEST_WRITE_MS = 10 * SECOND_MS;

export function createAppStore(device: KeyValueStorage, clock: Clock = systemClock): AppStore {
  const makeRoom = createMakeRoom({
    hills: HILLS,
    storage: device,
    clock,
    favourites: () => store.getState().favourites.items.map(({ hillId }) => hillId),
  });
  const storage = withRoom(device, makeRoom);
  const context = { storage, clock, dispatch: (action: UnknownAction) => store.dispatch(action) };
  const view = persistSlice(viewSlice, VIEW_FORMAT, context);
  const favourites = persistSlice(favouritesSlice, FAVOURITES_FORMAT, context);
  const settings = persistSlice(settingsSlice, SETTINGS_FORMAT, context);
  const entitlement = persistSlice(entitlementSlice, ENTITLEMENT_FORMAT, context);
  const saved = { view, favourites, settings, entitlement };

  async function whenStored(...slices: SavedSlice[]): Promise<boolean> {
    if (!slices.every((slice) => selectIsRead(store.getState(), slice))) return false;
    const writes = Promise.all(slices.map((slice) => saved[slice].flush()));
    return (await within(clock, LONGEST_WRITE_MS, writes))?.every(Boolean) ?? false;
  }
  const saving: Saving = { storage, whenStored };

  const listeners = createListenerMiddleware<RootState>();
  const store: AppStore = configureStore({
    reducer: {
      view: view.reducer,
      favourites: favourites.reducer,
      settings: settings.reducer,
      entitlement: entitlement.reducer,
      nearMe: nearMeSlice.reducer,
      forecasts: forecastsSlice.reducer,
      redeem: redeemSlice.reducer,
      storage: storageSlice.reducer,
    },
    // These two development checks would walk every hill's forecast on each action.
    middleware: (defaults) =>
      defaults({
        thunk: { extraArgument: saving },
        immutableCheck: false,
        serializableCheck: false,
      }).prepend(listeners.middleware),
    devTools: false,
  });

  const persistor = persistStore(store);
  // Left alone, redux-persist saves on a timer, and Android stops timers in the background.
  listeners.startListening({
    predicate: (_action, now, before) => SAVED_SLICES.some((name) => now[name] !== before[name]),
    effect: () => persistor.flush(),
  });
  listeners.startListening({
    actionCreator: lossAcknowledged,
    effect: ({ payload: slice }) => void saved[slice].mend(),
  });
  // The first release kept copies of damaged settings, and so of identifiers that must not outlive a Reset.
  listeners.startListening({
    predicate: (_action, now, before) => now.settings.installId !== before.settings.installId,
    effect: settings.removeCopies,
  });
  // Each tab keeps its own day and filters.
  onChangeInOtherTab(() => [favourites, settings, entitlement].forEach(({ reload }) => reload()));
  clock.after(LONGEST_WAIT_MS, () => store.dispatch(waitEnded()));
  return store;
}

export const selectIsRead = (state: RootState, slice: SavedSlice): boolean =>
  state[slice]._persist.rehydrated;

const selectAllRead = (state: RootState): boolean =>
  SAVED_SLICES.every((slice) => selectIsRead(state, slice));

/** True once the app should open. A slow or failing read holds it up for three seconds at most. */
export const selectStorageLoaded = (state: RootState): boolean =>
  state.storage.waitIsOver || selectAllRead(state);

export function selectStorageProblem(state: RootState): string | null {
  const { waitIsOver, isUnsaved } = state.storage;
  if (waitIsOver && !selectAllRead(state)) return UNREAD_MESSAGE;
  return Object.values(isUnsaved).includes(true) ? UNSAVED_MESSAGE : null;
}
