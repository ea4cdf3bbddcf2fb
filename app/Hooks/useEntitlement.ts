import { useStore } from 'zustand';

import { useRuntime } from '@Contexts/RuntimeContext';
import type { Entitlement } from '@Domain/Subscription/entitlement';

export function useEntitlement(): Entitlement {
  return useStore(useRuntime().entitlementStore);
}
