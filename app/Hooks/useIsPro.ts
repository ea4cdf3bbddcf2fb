import { useStore } from 'zustand';

import { useRuntime } from '@Contexts/RuntimeContext';

export function useIsPro(): boolean {
  return useStore(useRuntime().entitlementStore, (entitlement) => entitlement.isPro);
}
