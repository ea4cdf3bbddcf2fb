import type { RecordChange } from '@Domain/Records/recordTypes';
import { toLocalDate, type Instant } from '@Domain/Time/instant';

import { isTaskOpen, type OpenTaskStatus, type Task, type TaskPatch } from './task';

export function updateTask(task: Task, patch: TaskPatch): RecordChange[] {
  return [{ type: 'task', record: { ...task, ...patch } }];
}

function getOpenStatus(task: Task): OpenTaskStatus {
  return isTaskOpen(task) ? task.status : (task.previousStatus ?? 'next');
}

export function setTaskStatus(task: Task, status: OpenTaskStatus, now: Instant): RecordChange[] {
  return updateTask(task, {
    status,
    previousStatus: undefined,
    completedAt: undefined,
    waitingSince: status === 'waiting' ? (task.waitingSince ?? toLocalDate(now)) : undefined,
  });
}

export function completeTask(task: Task, now: Instant): RecordChange[] {
  if (!isTaskOpen(task)) return [];
  return updateTask(task, { status: 'done', previousStatus: task.status, completedAt: now });
}

export function reopenTask(task: Task, now: Instant): RecordChange[] {
  return setTaskStatus(task, getOpenStatus(task), now);
}

export function trashTask(task: Task): RecordChange[] {
  return updateTask(task, { status: 'trashed', previousStatus: getOpenStatus(task) });
}

/** Returns a trashed task to the list that it came from. */
export function restoreTask(task: Task, now: Instant): RecordChange[] {
  return task.completedAt === undefined
    ? reopenTask(task, now)
    : updateTask(task, { status: 'done' });
}
