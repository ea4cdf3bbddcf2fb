import { useRoute } from '@react-navigation/native';
import { useDeferredValue, type ReactNode } from 'react';

import { RecordSubscriptionContext } from '@Contexts/RecordSubscriptionContext';
import { useRuntime } from '@Contexts/RuntimeContext';
import { useSizeClass } from '@Hooks/useSizeClass';
import { useVisibleSubscription } from '@Hooks/useVisibleSubscription';

/**
 * Limits a route's rendering. Its screen mounts in a React transition, so the navigation animation
 * starts without waiting for it, and it skips commits while hidden.
 */
export function RouteProvider({ children }: { children: ReactNode }): ReactNode {
  const routeName = useRoute().name;
  // A tablet pane has no animation that hides an empty frame, and must accept keys at once.
  const shouldDeferMount = useSizeClass() === 'compact' && routeName !== 'Tabs';
  const isMounted = useDeferredValue(true, !shouldDeferMount);
  const subscribeToRecords = useVisibleSubscription(useRuntime().recordStore.subscribe);
  return (
    <RecordSubscriptionContext value={subscribeToRecords}>
      {isMounted && children}
    </RecordSubscriptionContext>
  );
}
