import type { OpenRecords } from '@Domain/Records/openRecords';
import { compareByOrder } from '@Domain/Records/order';
import { isAction, selectAvailableTasks } from '@Domain/Tasks/availability';
import type { Task } from '@Domain/Tasks/task';
import type { LocalDate } from '@Domain/Time/localDate';

import type { Project } from './project';

/** Returns the project's open tasks in manual order. */
export function selectProjectTasks(tasks: OpenRecords['tasks'], projectId: string): Task[] {
  return [...tasks.values()].filter((task) => task.projectId === projectId).sort(compareByOrder);
}

/**
 * Returns the project's first available action in manual order. If none is available, returns its
 * first action, which is then deferred, delegated or in an inactive project.
 */
export function findNextAction(
  project: Project,
  projectTasks: readonly Task[],
  today: LocalDate,
): Task | undefined {
  const actions = projectTasks.filter(isAction);
  const tasks = new Map(actions.map((task) => [task.id, task]));
  const projects = new Map([[project.id, project]]);
  const availableActions = selectAvailableTasks({ tasks, projects }, today);
  return (availableActions.length > 0 ? availableActions : actions).sort(compareByOrder)[0];
}
