import { useCallback, useState } from 'react';

import { countClosedTasks, queryClosedTasks, type ClosedTaskStatus } from '@Database/taskQueries';
import type { Task } from '@Domain/Tasks/task';
import { useDatabaseQuery } from '@Hooks/useDatabaseQuery';
import type { SqlDatabase } from '@Services/SqlDatabase/SqlDatabase';

const PAGE_SIZE = 100;

interface ClosedTasks {
  /** The pages that have been loaded. */
  tasks: Task[];
  totalCount: number;
  loadNextPage: () => void;
}

export function useClosedTasks(status: ClosedTaskStatus): ClosedTasks {
  const [limit, setLimit] = useState(PAGE_SIZE);
  const query = useCallback(
    (database: SqlDatabase) => ({
      tasks: queryClosedTasks(database, status, limit),
      totalCount: countClosedTasks(database, status),
    }),
    [status, limit],
  );
  const { tasks, totalCount } = useDatabaseQuery('task', query);

  function loadNextPage(): void {
    if (limit < totalCount) setLimit(limit + PAGE_SIZE);
  }

  return { tasks, totalCount, loadNextPage };
}
