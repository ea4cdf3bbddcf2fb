import { useCallback } from 'react';

import { usePaywall } from '@Contexts/PaywallContext';
import { useRuntime } from '@Contexts/RuntimeContext';
import type { ProFeature } from '@Domain/Subscription/proFeature';

/** Returns a function that runs `onAllowed` at once on Pro, and otherwise after a purchase. */
export function useProGate(): (feature: ProFeature, onAllowed: () => void) => void {
  const { entitlementStore } = useRuntime();
  const showPaywall = usePaywall();
  return useCallback(
    (feature, onAllowed) => {
      if (entitlementStore.getState().isPro) onAllowed();
      else showPaywall({ feature, onAllowed });
    },
    [entitlementStore, showPaywall],
  );
}
