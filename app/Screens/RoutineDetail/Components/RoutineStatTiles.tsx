import { useCallback, type ReactNode } from 'react';

import { StatTiles } from '@Components/Feedback/StatTiles';
import type { Routine } from '@Domain/Routines/routine';
import {
  calculateBestStreak,
  calculateCompletionPercent,
  countDays,
} from '@Domain/Routines/routineStats';
import { formatCount } from '@Domain/Text/formatCount';
import { useDatabaseQuery } from '@Hooks/useDatabaseQuery';
import { useToday } from '@Hooks/useTime';
import type { SqlDatabase } from '@Services/SqlDatabase/SqlDatabase';
import { loadAllRoutineDays } from '@Store/routineHistory';

export function RoutineStatTiles({ routine }: { routine: Routine }): ReactNode {
  const today = useToday();
  const query = useCallback(
    (database: SqlDatabase) => loadAllRoutineDays(database, routine, today),
    [routine, today],
  );
  const days = useDatabaseQuery('routineLog', query);
  const completionPercent = calculateCompletionPercent(days);
  return (
    <StatTiles
      stats={[
        { label: 'Best streak', value: formatCount(calculateBestStreak(days), 'day') },
        {
          label: 'Completed',
          value: completionPercent === undefined ? '–' : `${completionPercent}%`,
        },
        { label: 'Total days', value: countDays(days, 'success') },
      ]}
    />
  );
}
