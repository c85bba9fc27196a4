import { config } from '@/shared/platform/config';
import type { AppStore } from '@/shared/store/store';
import { localEntitlementStore } from './entitlement-store';
import { forgetExpiredCodes } from './sync-thunks';

export function startSync(store: AppStore): void {
  // An earlier grant, once read, takes the place of this one.
  if (config.grantFreeForever) localEntitlementStore(store).grant('install');
  void store.dispatch(forgetExpiredCodes());
}
