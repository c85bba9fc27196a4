import { config } from '@/shared/platform/config';
import { type AppStore, selectStorageLoaded } from '@/shared/store/store';
import { localEntitlementStore } from './entitlement-store';

/** Grants free-forever status while the offer is open, once any stored status has been read. */
export function startEntitlement(store: AppStore): void {
  if (!config.grantFreeForever) return;
  const entitlement = localEntitlementStore(store);
  const grantIfDue = (): void => {
    if (selectStorageLoaded(store.getState()) && entitlement.get().status === 'free') {
      entitlement.grant('install');
    }
  };
  store.subscribe(grantIfDue);
  grantIfDue();
}
