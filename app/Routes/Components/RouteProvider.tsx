import { useDeferredValue, type ReactNode } from 'react';

import { RecordSubscriptionContext } from '@Contexts/RecordSubscriptionContext';
import { useRuntime } from '@Contexts/RuntimeContext';
import { IsFirstFrameContext } from '@Contexts/ScreenLayoutContext';
import { useSizeClass } from '@Hooks/useSizeClass';
import { useVisibleSubscription } from '@Hooks/useVisibleSubscription';

/** Limits a route's rendering: its content mounts in a transition, and skips commits while hidden. */
export function RouteProvider({ children }: { children: ReactNode }): ReactNode {
  // A tablet pane has no transition that hides an empty frame, and must accept keys at once.
  const isFirstFrame = useDeferredValue(false, useSizeClass() === 'compact');
  const subscribeToRecords = useVisibleSubscription(useRuntime().recordStore.subscribe);
  return (
    <RecordSubscriptionContext value={subscribeToRecords}>
      <IsFirstFrameContext value={isFirstFrame}>{children}</IsFirstFrameContext>
    </RecordSubscriptionContext>
  );
}
