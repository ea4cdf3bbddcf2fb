import { useDeferredValue, type ReactNode } from 'react';

import { RecordSubscriptionContext } from '@Contexts/RecordSubscriptionContext';
import { useRuntime } from '@Contexts/RuntimeContext';
import { IsFirstFrameContext } from '@Contexts/ScreenLayoutContext';
import { useVisibleSubscription } from '@Hooks/useVisibleSubscription';

/** Limits a route's rendering: its content mounts in a transition, and skips commits while hidden. */
export function RouteProvider({ children }: { children: ReactNode }): ReactNode {
  const isFirstFrame = useDeferredValue(false, true);
  const subscribeToRecords = useVisibleSubscription(useRuntime().recordStore.subscribe);
  return (
    <RecordSubscriptionContext value={subscribeToRecords}>
      <IsFirstFrameContext value={isFirstFrame}>{children}</IsFirstFrameContext>
    </RecordSubscriptionContext>
  );
}
