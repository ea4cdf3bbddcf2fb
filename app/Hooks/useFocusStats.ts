import { useCallback } from 'react';

import { sumFocusedMin, type FocusDay } from '@Domain/Focus/focusStats';
import type { DateRange } from '@Domain/Time/localDate';
import type { SqlDatabase } from '@Services/SqlDatabase/SqlDatabase';
import { loadFocusDays, loadFocusStreak, loadTaskFocusedMin } from '@Store/focusHistory';

import { useDatabaseQuery } from './useDatabaseQuery';
import { useFocusCutoff } from './useFocusSession';
import { useToday } from './useTime';

export function useFocusDays({ startDate, endDate }: DateRange): FocusDay[] {
  const cutoff = useFocusCutoff();
  const query = useCallback(
    (database: SqlDatabase) => loadFocusDays(database, { startDate, endDate }, cutoff),
    [startDate, endDate, cutoff],
  );
  return useDatabaseQuery('focusSession', query);
}

export function useTodayFocusedMin(): number {
  const today = useToday();
  return sumFocusedMin(useFocusDays({ startDate: today, endDate: today }));
}

export function useFocusStreak(): number {
  const cutoff = useFocusCutoff();
  const query = useCallback((database: SqlDatabase) => loadFocusStreak(database, cutoff), [cutoff]);
  return useDatabaseQuery('focusSession', query);
}

export function useTaskFocusedMin(taskId: string): number {
  const cutoff = useFocusCutoff();
  const query = useCallback(
    (database: SqlDatabase) => loadTaskFocusedMin(database, taskId, cutoff),
    [taskId, cutoff],
  );
  return useDatabaseQuery('focusSession', query);
}
