import type { OpenRecords } from '@Domain/Records/openRecords';
import { createLastOrder } from '@Domain/Records/order';
import type { RecordChange } from '@Domain/Records/recordTypes';
import {
  buildNextInstance,
  createSeriesExitPatch,
  getNextInstanceKey,
  isInstanceUnedited,
} from '@Domain/Recurrence/series';
import { toInstant, toLocalDate, type Instant } from '@Domain/Time/instant';
import type { LocalDate } from '@Domain/Time/localDate';

import { eraseTasks } from './eraseTasks';
import { isTaskOpen, type OpenTaskStatus, type Task, type TaskPatch } from './task';
import { CLEAR_TIME_SLOT_PATCH, hasTimeSlot } from './timeSlot';

type OpenTasks = Pick<OpenRecords, 'tasks'>;

/** A reference item is open, but is not something to complete or defer. */
export function isTaskActionable(task: Task): boolean {
  return isTaskOpen(task) && task.status !== 'reference';
}

export function updateTask(task: Task, patch: TaskPatch): RecordChange[] {
  return [{ type: 'task', record: { ...task, ...patch } }];
}

function getOpenStatus(task: Task): OpenTaskStatus {
  return isTaskOpen(task) ? task.status : (task.previousStatus ?? 'next');
}

/**
 * A series has one open instance. A completed instance that is reopened therefore replaces the next
 * one if `records` shows that one to be open and unedited, and otherwise stops repeating.
 */
export function setTaskStatus(
  task: Task,
  status: OpenTaskStatus,
  now: Instant,
  records?: OpenTasks,
): RecordChange[] {
  const patch: TaskPatch = {
    status,
    previousStatus: undefined,
    completedAt: undefined,
    waitingSince: status === 'waiting' ? (task.waitingSince ?? toLocalDate(now)) : undefined,
  };
  if (!task.recurrence || task.completedAt === undefined) return updateTask(task, patch);

  const nextInstance = records?.tasks.get(getNextInstanceKey(task).id);
  return nextInstance && isInstanceUnedited(nextInstance)
    ? [...updateTask(task, patch), ...eraseTasks([nextInstance], [], now)]
    : updateTask(task, { ...patch, ...createSeriesExitPatch(task, now) });
}

/** Also creates the next instance of a repeating task. */
export function completeTask(task: Task, now: Instant): RecordChange[] {
  if (!isTaskOpen(task)) return [];
  const changes = updateTask(task, {
    status: 'done',
    previousStatus: task.status,
    completedAt: now,
  });
  const nextInstance = buildNextInstance(task, now);
  if (nextInstance) changes.push({ type: 'task', record: nextInstance, hasDerivedId: true });
  return changes;
}

export function reopenTask(task: Task, now: Instant, records?: OpenTasks): RecordChange[] {
  return setTaskStatus(task, getOpenStatus(task), now, records);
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

/** Clears a slot before `date` and keeps `due`. A Someday item becomes a next action on `date`. */
export function deferTask(task: Task, date: LocalDate): RecordChange[] {
  const hasEarlierSlot = hasTimeSlot(task) && task.start < toInstant(date);
  return updateTask(task, {
    ...(hasEarlierSlot && CLEAR_TIME_SLOT_PATCH),
    deferUntil: date,
    status: task.status === 'someday' ? 'next' : task.status,
  });
}

export function deferTaskToSomeday(task: Task, now: Instant): RecordChange[] {
  return setTaskStatus(
    { ...task, ...CLEAR_TIME_SLOT_PATCH, deferUntil: undefined },
    'someday',
    now,
  );
}

/** Appends `movedTasks` to the project's actions. An Inbox item becomes a next action. */
export function moveTasksToProject(
  movedTasks: readonly Task[],
  projectId: string,
  { tasks }: OpenTasks,
): RecordChange[] {
  const changes: RecordChange[] = [];
  let order = createLastOrder(tasks.values());
  for (const task of movedTasks) {
    const status = task.status === 'inbox' ? 'next' : task.status;
    const patch = task.projectId === projectId ? { status } : { status, projectId, order };
    changes.push(...updateTask(task, patch));
    order = createLastOrder([{ order }]);
  }
  return changes;
}
