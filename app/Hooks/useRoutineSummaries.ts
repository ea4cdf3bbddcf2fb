import { useCallback } from 'react';

import { useRuntime } from '@Contexts/RuntimeContext';
import type { RoutineSummary } from '@Domain/Routines/routineSummary';

import { useDatabaseQuery } from './useDatabaseQuery';
import { useRecords } from './useRecords';
import { useToday } from './useTime';

/** Omits archived routines. */
export function useRoutineSummaries(): RoutineSummary[] {
  const { routineSummaryCache } = useRuntime();
  const today = useToday();
  const routines = useRecords((records) => records.routines);
  const query = useCallback(
    () => routineSummaryCache.listSummaries(routines, today),
    [routineSummaryCache, routines, today],
  );
  return useDatabaseQuery('routineLog', query);
}

/** Returns `undefined` once the routine is deleted. */
export function useRoutineSummary(routineId: string): RoutineSummary | undefined {
  const { routineSummaryCache } = useRuntime();
  const today = useToday();
  const routine = useRecords((records) => records.routines.get(routineId));
  const query = useCallback(
    () => routine && routineSummaryCache.getSummary(routine, today),
    [routineSummaryCache, routine, today],
  );
  return useDatabaseQuery('routineLog', query);
}
