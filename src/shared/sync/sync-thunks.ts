import { nanoid } from '@reduxjs/toolkit';
import { createSyncClient, type SyncResult } from '@/core/sync/client';
import type { IssuedCode, Transfer } from '@/core/sync/contract';
import { systemClock } from '@/shared/platform/clock';
import { config } from '@/shared/platform/config';
import { syncFinished } from '@/shared/store/activity';
import { favouritesReceived } from '@/shared/store/favourites-slice';
import type { AppDispatch, RootState } from '@/shared/store/store';
import { localEntitlementStore } from './entitlement-store';

type SyncThunk<Value> = (
  dispatch: AppDispatch,
  getState: () => RootState,
) => Promise<SyncResult<Value>>;

const client = createSyncClient({
  fetch: (url, init) => fetch(url, init),
  clock: systemClock,
  serverUrl: config.syncUrl,
  newRetryKey: nanoid,
});

export const createCode = (): SyncThunk<IssuedCode> => async (dispatch, getState) => {
  const { entitlement, favourites } = getState();
  const result = await client.create({ status: entitlement.status, favourites: favourites.items });
  dispatch(syncFinished({ call: 'create', outcome: result.outcome }));
  return result;
};

/** Only ever adds to what this phone has, and does so even if the user has left the screen. */
export const redeemCode =
  (typedCode: string): SyncThunk<Transfer> =>
  async (dispatch, getState) => {
    const result = await client.redeem(typedCode);
    if (result.outcome === 'ok') {
      const { status, favourites } = result.value;
      if (status === 'free_forever')
        localEntitlementStore({ dispatch, getState }).grant('sync_code');
      dispatch(favouritesReceived(favourites));
    }
    dispatch(syncFinished({ call: 'redeem', outcome: result.outcome }));
    return result;
  };
