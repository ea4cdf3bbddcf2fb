import { useCallback } from 'react';

import { useRuntime } from '@Contexts/RuntimeContext';
import { countClosedTasks } from '@Database/taskQueries';
import { countUpcomingTasks } from '@Domain/Lists/dateGroups';
import { countTasksByStatus } from '@Domain/Tasks/selectTasksByStatus';
import { useDatabaseQuery } from '@Hooks/useDatabaseQuery';
import { useToday } from '@Hooks/useTime';
import type { TaskListName } from '@Types/navigation';

/** The Logbook only grows, so it has no count. */
export function useTaskListCount(list: TaskListName): number | undefined {
  const { database, recordStore } = useRuntime();
  const today = useToday();
  const countTasks = useCallback(() => {
    if (list === 'logbook') return undefined;
    if (list === 'trash') return countClosedTasks(database, 'trashed');
    const { tasks } = recordStore.getState();
    return list === 'upcoming' ? countUpcomingTasks(tasks, today) : countTasksByStatus(tasks, list);
  }, [list, database, recordStore, today]);
  return useDatabaseQuery('task', countTasks);
}
