import { useCallback, useState } from 'react';

import type { TaskSection } from '@Components/Tasks/TaskList';
import { readCompletedProjectTasks } from '@Database/completedTaskQueries';
import type { ProjectSummary } from '@Domain/Projects/projectSummary';
import { useDatabaseQuery } from '@Hooks/useDatabaseQuery';
import type { SqlDatabase } from '@Services/SqlDatabase/SqlDatabase';

import { PROJECT_TASK_ROW_OPTIONS } from '../rowOptions';

const PAGE_SIZE = 30;

export function useCompletedSection({ project, completedCount }: ProjectSummary): {
  completedSection: TaskSection;
  loadNextPage: () => void;
} {
  const [limit, setLimit] = useState(PAGE_SIZE);
  const query = useCallback(
    (database: SqlDatabase) => readCompletedProjectTasks(database, project.id, limit),
    [project.id, limit],
  );
  const tasks = useDatabaseQuery('task', query);
  return {
    completedSection: {
      key: 'completed',
      header: { title: 'Done', detail: String(completedCount) },
      tasks,
      rowOptions: PROJECT_TASK_ROW_OPTIONS,
    },
    loadNextPage() {
      if (limit < completedCount) setLimit(limit + PAGE_SIZE);
    },
  };
}
