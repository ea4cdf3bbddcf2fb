import { useMemo } from 'react';

import type { ListSection } from '@Components/Layout/GroupedList';
import { describeTodayProgress } from '@Domain/Routines/describeRoutine';
import { selectRoutines, type Routine } from '@Domain/Routines/routine';
import { isDueToday, type RoutineSummary } from '@Domain/Routines/routineSummary';
import { useRecords } from '@Hooks/useRecords';

/** An archived routine has no summary. */
export type RoutineListItem = RoutineSummary | { routine: Routine };

function createSection(
  title: string,
  items: RoutineListItem[],
  detail?: string,
): ListSection<RoutineListItem> {
  return { key: title, header: { title, detail }, items };
}

export function useRoutineSections(
  summaries: readonly RoutineSummary[],
): ListSection<RoutineListItem>[] {
  const routines = useRecords((records) => records.routines);
  return useMemo(() => {
    const otherSummaries = summaries.filter((summary) => !isDueToday(summary));
    const archivedItems = selectRoutines(routines, { archived: true }).map((routine) => ({
      routine,
    }));
    return [
      createSection('Today', summaries.filter(isDueToday), describeTodayProgress(summaries)),
      createSection('Other days', otherSummaries),
      createSection('Archived', archivedItems),
    ];
  }, [summaries, routines]);
}
