import { useRoute } from '@react-navigation/native';
import { useDeferredValue, type ReactNode } from 'react';

import { RouteRecordsContext } from '@Contexts/RouteRecordsContext';
import { useSizeClass } from '@Hooks/useSizeClass';

import { useVisibleRecords } from '../useVisibleRecords';

/**
 * Limits a route's rendering. Its screen mounts in a React transition, so the navigation animation
 * starts without waiting for it, and it skips commits while hidden.
 */
export function RouteProvider({ children }: { children: ReactNode }): ReactNode {
  const routeName = useRoute().name;
  // A tablet pane has no animation that hides an empty frame, and must accept keys at once.
  const shouldDeferMount = useSizeClass() === 'compact' && routeName !== 'Tabs';
  const isMounted = useDeferredValue(true, !shouldDeferMount);
  const records = useVisibleRecords();
  return <RouteRecordsContext value={records}>{isMounted && children}</RouteRecordsContext>;
}
