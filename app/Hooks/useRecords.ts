import { useStore } from 'zustand';

import { useRuntime } from '@Contexts/RuntimeContext';
import type { RecordState } from '@Store/recordStore';

/** `selector` must return a stored value or a primitive. Derive lists from it with `useMemo`. */
export function useRecords<Selection>(selector: (records: RecordState) => Selection): Selection {
  return useStore(useRuntime().recordStore, selector);
}
