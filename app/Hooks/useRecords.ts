import { useContext, useSyncExternalStore } from 'react';

import { RecordSubscriptionContext } from '@Contexts/RecordSubscriptionContext';
import { useRuntime } from '@Contexts/RuntimeContext';
import type { RecordState } from '@Store/recordStore';

/**
 * `selector` must return a stored value or a primitive. Derive lists from it with `useMemo`.
 * A hidden screen skips commits and renders once when it appears again.
 */
export function useRecords<Selection>(selector: (records: RecordState) => Selection): Selection {
  const { recordStore } = useRuntime();
  const subscribe = useContext(RecordSubscriptionContext) ?? recordStore.subscribe;
  return useSyncExternalStore(subscribe, () => selector(recordStore.getState()));
}
