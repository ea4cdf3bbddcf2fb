import type { Project } from '@Domain/Projects/project';
import type { OpenRecords } from '@Domain/Records/openRecords';
import { compareByOrder } from '@Domain/Records/order';
import { compareStrings } from '@Domain/Text/compareStrings';
import type { LocalDate } from '@Domain/Time/localDate';

import type { Task } from './task';

export type TaskRecords = Pick<OpenRecords, 'tasks' | 'projects'>;

const MAX_DATE: LocalDate = '9999-12-31';

/** A reference to a deleted project resolves to no project. */
export function getTaskProject(task: Task, projects: OpenRecords['projects']): Project | undefined {
  return task.projectId === undefined ? undefined : projects.get(task.projectId);
}

export function isTaskDeferred(task: Task, date: LocalDate): boolean {
  return task.deferUntil !== undefined && task.deferUntil > date;
}

/** A delegated task counts as an action, because it also advances its project. */
export function isAction(task: Task): boolean {
  return task.status === 'next' || task.status === 'waiting';
}

export function needsFollowUp(task: Task, today: LocalDate): boolean {
  if (task.status !== 'waiting' || task.followUpDate === undefined) return false;
  return task.followUpDate <= today && !isTaskDeferred(task, today);
}

/** Returns the defer date that keeps `task` available on `date`. */
export function clampDeferDate(task: Task, date: LocalDate): LocalDate | undefined {
  return isTaskDeferred(task, date) ? date : task.deferUntil;
}

/**
 * Returns the tasks that can be worked on at `date`, unsorted. In a sequential project, a first
 * action that is deferred or delegated blocks the later ones, unless it is a future repeat.
 */
export function selectAvailableTasks({ tasks, projects }: TaskRecords, date: LocalDate): Task[] {
  const parallelActions: Task[] = [];
  const firstActionByProject = new Map<Project, Task>();
  for (const task of tasks.values()) {
    if (!isAction(task)) continue;
    const project = getTaskProject(task, projects);
    if (project && project.status !== 'active') continue;
    if (!project?.isSequential) {
      parallelActions.push(task);
      continue;
    }
    if (task.recurrence && isTaskDeferred(task, date)) continue;
    const firstAction = firstActionByProject.get(project);
    if (!firstAction || compareByOrder(task, firstAction) < 0)
      firstActionByProject.set(project, task);
  }
  return [...parallelActions, ...firstActionByProject.values()].filter(
    (task) => task.status === 'next' && !isTaskDeferred(task, date),
  );
}

/** Ranks by flagged, then due date, then manual order. */
export function compareByPriority(first: Task, second: Task): number {
  if (first.flagged !== second.flagged) return first.flagged ? -1 : 1;
  if (first.due !== second.due)
    return compareStrings(first.due ?? MAX_DATE, second.due ?? MAX_DATE);
  return compareByOrder(first, second);
}

export function selectFirstNextAction(records: TaskRecords, date: LocalDate): Task | undefined {
  let firstTask: Task | undefined;
  for (const task of selectAvailableTasks(records, date)) {
    if (!firstTask || compareByPriority(task, firstTask) < 0) firstTask = task;
  }
  return firstTask;
}
