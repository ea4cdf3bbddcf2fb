import { useContext } from 'react';
import { useStore } from 'zustand';

import { RouteRecordsContext } from '@Contexts/RouteRecordsContext';
import { useRuntime } from '@Contexts/RuntimeContext';
import type { RecordState } from '@Store/recordStore';

/**
 * `selector` must return a stored value or a primitive. On a visible screen, the caller renders
 * after each commit; on a hidden one, when the screen appears again.
 */
export function useRecords<Selection>(selector: (records: RecordState) => Selection): Selection {
  const routeRecords = useContext(RouteRecordsContext);
  return useRecordSelection((records) => selector(routeRecords ?? records));
}

/** For list rows: renders the caller only when the selection changes, even on a hidden screen. */
export function useRecordSelection<Selection>(
  selector: (records: RecordState) => Selection,
): Selection {
  return useStore(useRuntime().recordStore, selector);
}
