import { useCallback, type ReactNode } from 'react';

import { CALENDAR_DRAWING } from '@Components/Feedback/drawings';
import { EmptyState } from '@Components/Feedback/EmptyState';
import type { Drawing } from '@Components/Feedback/Illustration';
import { countCompletedTasksByDate } from '@Database/completedTaskQueries';
import { isDueToday } from '@Domain/Routines/routineSummary';
import { formatCount } from '@Domain/Text/formatCount';
import type { LocalDate } from '@Domain/Time/localDate';
import { useAppNavigation } from '@Hooks/useAppNavigation';
import { useDatabaseQuery } from '@Hooks/useDatabaseQuery';
import { useIsPro } from '@Hooks/useIsPro';
import { useRoutineSummaries } from '@Hooks/useRoutineSummaries';
import { useToday } from '@Hooks/useTime';
import type { SqlDatabase } from '@Services/SqlDatabase/SqlDatabase';

const CUP_DRAWING: Drawing = {
  shapes: ['M38 68h62v20a26 26 0 0 1-26 26H64a26 26 0 0 1-26-26z'],
  lines: ['M100 75h6a12 12 0 0 1 0 24h-8', 'M34 124h70'],
  accentLines: ['M54 56q-6-7 0-13t0-13', 'M70 56q-6-7 0-13t0-13', 'M86 56q-6-7 0-13t0-13'],
  badgeIcon: 'checkmark-sharp',
};

interface DayEmptyStateProps {
  date: LocalDate;
  /** Whether the timeline has no event or class either. */
  isDayEmpty: boolean;
}

/** For a day without open tasks. Renders nothing if routines or events alone fill the day. */
export function DayEmptyState({ date, isDayEmpty }: DayEmptyStateProps): ReactNode {
  const navigation = useAppNavigation();
  const isToday = useToday() === date;
  const isPro = useIsPro();
  const hasDueRoutines = useRoutineSummaries().some(isDueToday);
  const query = useCallback(
    (database: SqlDatabase) =>
      countCompletedTasksByDate(database, { startDate: date, endDate: date }),
    [date],
  );
  const completedCount = useDatabaseQuery('task', query)[0]?.count ?? 0;

  if (isToday && isPro && hasDueRoutines) return null;
  if (completedCount > 0) {
    return (
      <EmptyState
        drawing={CUP_DRAWING}
        title={`${formatCount(completedCount, 'task')} done`}
        message={isToday ? 'Nothing else is planned for today.' : 'Nothing is left from this day.'}
        action={{
          label: 'Open Logbook',
          onPress: () => navigation.navigate('TaskList', { list: 'logbook' }),
        }}
      />
    );
  }
  if (!isDayEmpty) return null;
  return (
    <EmptyState
      drawing={CALENDAR_DRAWING}
      title="A clear day"
      message="Nothing is scheduled or due."
    />
  );
}
