import type { EntitlementStore } from '@/core/entitlement/entitlement';
import { freeForeverGranted } from '@/shared/store/entitlement-slice';
import type { AppStore } from '@/shared/store/store';

export const localEntitlementStore = ({
  getState,
  dispatch,
}: Pick<AppStore, 'getState' | 'dispatch'>): EntitlementStore => ({
  get: () => getState().entitlement,
  grant: (source) => void dispatch(freeForeverGranted(source)),
});
