import { config } from '@/shared/platform/config';
import type { AppStore } from '@/shared/store/store';
import { localEntitlementStore } from './entitlement-store';

/** Grants free-forever status while the offer is open. An earlier grant, once read, takes its place. */
export function startEntitlement(store: AppStore): void {
  if (config.grantFreeForever) localEntitlementStore(store).grant('install');
}
