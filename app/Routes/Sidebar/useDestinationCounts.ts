import { useDeferredValue, useMemo } from 'react';
import { useShallow } from 'zustand/react/shallow';

import { countListItems } from '@Domain/Lists/countListItems';
import { useRecords } from '@Hooks/useRecords';
import { useRoutineSummaries } from '@Hooks/useRoutineSummaries';
import { useToday } from '@Hooks/useTime';

/** Returns the number of open items by the destination's `screenName`. */
export function useDestinationCounts(): Partial<Record<string, number>> {
  const today = useToday();
  // Deferred, so that counting does not delay the list in which the user made a change.
  const records = useDeferredValue(
    useRecords(useShallow(({ tasks, projects }) => ({ tasks, projects }))),
  );
  const listCounts = useMemo(() => countListItems(records, today), [records, today]);
  const pendingRoutines = useRoutineSummaries().filter(
    ({ currentDay }) => currentDay.status === 'pending',
  );
  return { ...listCounts, Routines: pendingRoutines.length };
}
