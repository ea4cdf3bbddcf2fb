import { useCallback, useSyncExternalStore } from 'react';
import { useShallow } from 'zustand/react/shallow';

import { useRuntime } from '@Contexts/RuntimeContext';
import type { RoutineSummary } from '@Domain/Routines/routineSummary';

import { useToday } from './useTime';

/** Reads `getSnapshot` again after each commit, when the summary cache has been invalidated. */
function useCommitSnapshot<Snapshot>(getSnapshot: () => Snapshot): Snapshot {
  const { events } = useRuntime();
  const subscribe = useCallback(
    (listener: () => void) => {
      events.on('commit', listener);
      return () => events.off('commit', listener);
    },
    [events],
  );
  return useSyncExternalStore(subscribe, getSnapshot);
}

/** Omits archived routines. */
export function useRoutineSummaries(): RoutineSummary[] {
  const { routineSummaryCache, recordStore } = useRuntime();
  const today = useToday();
  const listSummaries = useShallow<void, RoutineSummary[]>(() =>
    routineSummaryCache.listSummaries(recordStore.getState().routines, today),
  );
  return useCommitSnapshot(listSummaries);
}

/** Returns `undefined` once the routine is deleted. */
export function useRoutineSummary(routineId: string): RoutineSummary | undefined {
  const { routineSummaryCache, recordStore } = useRuntime();
  const today = useToday();
  return useCommitSnapshot(() => {
    const routine = recordStore.getState().routines.get(routineId);
    return routine && routineSummaryCache.getSummary(routine, today);
  });
}
