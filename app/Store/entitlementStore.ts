import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Entitlement } from '@Domain/Subscription/entitlement';
import type { Billing } from '@Services/Billing/Billing';

export type EntitlementStore = StoreApi<Entitlement>;

/** Starts with the last known entitlement. `watchEntitlement` keeps it current. */
export function createEntitlementStore(billing: Billing): EntitlementStore {
  return createStore(() => billing.getEntitlement());
}
