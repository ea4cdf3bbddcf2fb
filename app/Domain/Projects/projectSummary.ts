import type { OpenRecords } from '@Domain/Records/openRecords';
import type { Task } from '@Domain/Tasks/task';
import { isTaskActionable } from '@Domain/Tasks/taskCommands';
import type { LocalDate } from '@Domain/Time/localDate';

import { isProjectOpen, type Project } from './project';
import { findNextAction } from './projectTasks';

export interface ProjectSummary {
  project: Project;
  nextAction: Task | undefined;
  remainingCount: number;
  completedCount: number;
}

interface SummarySources extends Pick<OpenRecords, 'tasks'> {
  /** The number of completed tasks by project id. */
  completedCounts: ReadonlyMap<string, number>;
}

export function summarizeProjects(
  projects: readonly Project[],
  sources: SummarySources,
  today: LocalDate,
): ProjectSummary[] {
  const tasksByProjectId = new Map<string | undefined, Task[]>(projects.map(({ id }) => [id, []]));
  for (const task of sources.tasks.values()) tasksByProjectId.get(task.projectId)?.push(task);
  return projects.map((project) => {
    const projectTasks = tasksByProjectId.get(project.id) ?? [];
    return {
      project,
      nextAction: findNextAction(project, projectTasks, today),
      remainingCount: projectTasks.filter(isTaskActionable).length,
      completedCount: sources.completedCounts.get(project.id) ?? 0,
    };
  });
}

export function needsNextAction({ project, nextAction }: ProjectSummary): boolean {
  return project.status === 'active' && nextAction === undefined;
}

/** Reopening, restoring or syncing a task can put it in a closed project, where it is unavailable. */
export function isClosedWithOpenTasks({ project, remainingCount }: ProjectSummary): boolean {
  return !isProjectOpen(project) && remainingCount > 0;
}

/** Returns the completed fraction of the project's tasks, from 0 to 1. */
export function calculateProgress({ completedCount, remainingCount }: ProjectSummary): number {
  return completedCount === 0 ? 0 : completedCount / (completedCount + remainingCount);
}
