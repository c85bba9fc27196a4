import type { Reducer, UnknownAction } from '@reduxjs/toolkit';
import {
  FLUSH,
  type PersistedState,
  persistReducer,
  type PersistState,
  REHYDRATE,
} from 'redux-persist';
import type { Clock, KeyValueStorage } from '@/core/ports';
import { createStoredKey, removeCopies } from '@/core/storage/stored-key';
import { lossFound, type SavedSlice, writeSettled } from '../storage-slice';
import type { SliceFormat } from './formats';

export type Persisted<State> = State & { _persist: PersistState };

interface Slice<State> {
  name: SavedSlice;
  reducer: Reducer<State>;
  getInitialState(): State;
}

interface Context {
  storage: KeyValueStorage;
  clock: Clock;
  dispatch(action: UnknownAction): void;
}

interface PersistedSlice<State> {
  reducer: Reducer<Persisted<State>>;
  /** Takes up whatever another browser tab has saved. */
  reload(): Promise<void>;
  /** Whether the newest change has been stored. */
  flush(): Promise<boolean>;
  /** Saves what was read from a damaged value in its place. Until then, each launch reports it. */
  mend(): Promise<boolean>;
  removeCopies(): Promise<void>;
}

/**
 * redux-persist saves nothing until a slice has been read, but takes a timeout, a failed read or
 * bad JSON as leave to save defaults. So the read given to it has no timeout and cannot fail.
 */
export function persistSlice<State extends object>(
  slice: Slice<State>,
  format: SliceFormat<State>,
  { storage, clock, dispatch }: Context,
): PersistedSlice<State> {
  const key = `${slice.name}:v${format.version}`;
  const storageKey = `persist:${key}`;
  const stored = createStoredKey({
    key: storageKey,
    storage,
    clock,
    onWrite: (saved) => dispatch(writeSettled({ slice: slice.name, saved })),
  });

  const encode = (state: unknown): string => JSON.stringify(format.schema.parse(state));
  let unchangedText = encode(slice.getInitialState());

  async function read(): Promise<State | undefined> {
    const text = await stored.read();
    if (typeof text !== 'string') return undefined;
    const { state, loss } = format.read(text);
    unchangedText = encode(state);
    if (loss !== undefined) {
      dispatch(lossFound({ slice: slice.name, loss }));
      if (format.keepsCopy) stored.keepCopy(text);
      else void stored.write(unchangedText);
    }
    return state;
  }

  /** Only a change is saved, so defaults never are. */
  async function setItem(_key: string, state: unknown): Promise<void> {
    const text = encode(state);
    if (text === unchangedText) return;
    unchangedText = text;
    await stored.write(text);
  }

  const reducer = persistReducer(
    {
      key,
      version: format.version,
      timeout: 0,
      serialize: false,
      storage: { getItem: storage.getItem, removeItem: storage.removeItem, setItem },
      getStoredState: read as () => Promise<PersistedState>,
      stateReconciler: (inbound: State, { _persist }: Partial<Persisted<State>>, own) =>
        _persist?.rehydrated ? inbound : format.join(inbound, own),
    },
    slice.reducer,
  );

  return {
    reducer(state, action) {
      const next = reducer(state, action);
      // A flush returns a copy of the state, which would render every screen again.
      return state && action.type === FLUSH ? state : next;
    },
    flush: stored.flush,
    mend: () => stored.write(unchangedText),
    removeCopies: () => removeCopies(storageKey, storage, clock),
    async reload() {
      const payload = await read();
      if (payload) dispatch({ type: REHYDRATE, key, payload });
    },
  };
}
