import { useCallback, useMemo } from 'react';

import { countCompletedTasksByProject } from '@Database/completedTaskQueries';
import type { Project } from '@Domain/Projects/project';
import { summarizeProjects, type ProjectSummary } from '@Domain/Projects/projectSummary';
import type { SqlDatabase } from '@Services/SqlDatabase/SqlDatabase';

import { useDatabaseQuery } from './useDatabaseQuery';
import { useRecords } from './useRecords';
import { useToday } from './useTime';

/** `projects` must keep its identity between renders. */
export function useProjectSummaries(projects: readonly Project[]): ProjectSummary[] {
  const today = useToday();
  const tasks = useRecords((records) => records.tasks);
  const query = useCallback(
    (database: SqlDatabase) =>
      countCompletedTasksByProject(
        database,
        projects.map((project) => project.id),
      ),
    [projects],
  );
  const completedCounts = useDatabaseQuery('task', query);
  return useMemo(
    () => summarizeProjects(projects, { tasks, completedCounts }, today),
    [projects, tasks, completedCounts, today],
  );
}
