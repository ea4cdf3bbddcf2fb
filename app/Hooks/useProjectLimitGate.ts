import { useCallback } from 'react';

import { usePaywall } from '@Contexts/PaywallContext';
import { useRuntime } from '@Contexts/RuntimeContext';
import { countRemainingProjectSlots } from '@Domain/Subscription/projectLimit';

/** Like `useProGate`, for an action that makes one more project active. */
export function useProjectLimitGate(): (onAllowed: () => void) => void {
  const { entitlementStore, recordStore } = useRuntime();
  const showPaywall = usePaywall();
  return useCallback(
    (onAllowed) => {
      const { isPro } = entitlementStore.getState();
      if (countRemainingProjectSlots(recordStore.getState().projects, isPro) > 0) onAllowed();
      else showPaywall({ feature: 'projects', onAllowed });
    },
    [entitlementStore, recordStore, showPaywall],
  );
}
