import type { KeyValueStorage } from '@/core/ports';
import { createSyncClient, type SyncResult } from '@/core/sync/client';
import type { IssuedCode, Transfer } from '@/core/sync/contract';
import { receiveTransfer } from '@/core/sync/receive-transfer';
import { createRetryKeys, type RetryKeys } from '@/core/sync/retry-keys';
import { systemClock } from '@/shared/platform/clock';
import { config } from '@/shared/platform/config';
import { randomUuid } from '@/shared/platform/random-uuid';
import { syncFinished } from '@/shared/store/activity';
import { favouritesReceived } from '@/shared/store/favourites-slice';
import { redeemEnded, redeemStarted } from '@/shared/store/redeem-slice';
import type { Thunk } from '@/shared/store/store';
import { localEntitlementStore } from './entitlement-store';

const client = createSyncClient({
  fetch: (url, init) => fetch(url, init),
  clock: systemClock,
  serverUrl: config.syncUrl,
});

const retryKeysIn = (storage: KeyValueStorage): RetryKeys =>
  createRetryKeys({ storage, clock: systemClock, randomUuid });

export const createCode = (): Thunk<SyncResult<IssuedCode>> => async (dispatch, getState) => {
  const { entitlement, favourites } = getState();
  const result = await client.create({ status: entitlement.status, favourites: favourites.items });
  dispatch(syncFinished({ call: 'create', outcome: result.outcome }));
  return result;
};

/** Only ever adds to what this phone has. Does nothing while another code is being checked. */
export const redeemCode =
  (typed: string): Thunk =>
  async (dispatch, getState, { storage, whenStored }) => {
    if (getState().redeem.isChecking) return;

    function keep({ status, favourites }: Transfer): Promise<boolean> {
      if (status === 'free_forever')
        localEntitlementStore({ dispatch, getState }).grant('sync_code');
      dispatch(favouritesReceived(favourites));
      return whenStored('entitlement', 'favourites');
    }

    dispatch(redeemStarted());
    const result = await receiveTransfer(typed, { client, retryKeys: retryKeysIn(storage), keep });
    dispatch(redeemEnded(result));
    dispatch(syncFinished({ call: 'redeem', outcome: result.outcome }));
  };

export const forgetExpiredCodes =
  (): Thunk =>
  (_dispatch, _getState, { storage }) =>
    retryKeysIn(storage).forgetExpired();
