import type { OpenRecords } from '@Domain/Records/openRecords';
import { createLastOrder } from '@Domain/Records/order';
import type { RecordChange } from '@Domain/Records/recordTypes';
import {
  createNextInstanceChanges,
  createSeriesExitPatch,
  getNextInstanceKey,
  isInstanceUnedited,
} from '@Domain/Recurrence/series';
import { toInstant, toLocalDate, type Instant } from '@Domain/Time/instant';
import type { LocalDate } from '@Domain/Time/localDate';

import { clampDeferDate } from './availability';
import { eraseTasks } from './eraseTasks';
import { isTaskOpen, type OpenTaskStatus, type Task, type TaskPatch } from './task';
import { CLEAR_TIME_SLOT_PATCH, hasTimeSlot, isTimeSlotIgnored } from './timeSlot';

export type OpenTasks = Pick<OpenRecords, 'tasks'>;

/** A reference item is open, but is not something to complete or defer. */
export function isTaskActionable(task: Task): boolean {
  return isTaskOpen(task) && task.status !== 'reference';
}

export function updateTask(task: Task, patch: TaskPatch): RecordChange[] {
  return [{ type: 'task', record: { ...task, ...patch } }];
}

/** A task is never deferred past a new due date, and a repeat stays deferred until its date. */
export function createDuePatch(task: Task, due: LocalDate): TaskPatch {
  const isDeferredUntilDue = task.recurrence && task.due && task.deferUntil === task.due;
  return {
    due,
    deferUntil: isDeferredUntilDue && !hasTimeSlot(task) ? due : clampDeferDate(task, due),
  };
}

/** A task that joins a project follows its actions, so it cannot block a sequential project. */
export function createProjectPatch(
  task: Task,
  projectId: string | undefined,
  { tasks }: OpenTasks,
): TaskPatch {
  const isJoining = projectId !== undefined && projectId !== task.projectId;
  return isJoining ? { projectId, order: createLastOrder(tasks.values()) } : { projectId };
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
  // A slot that ended while it was ignored must not return as an unfinished block.
  const hasExpiredSlot = isTimeSlotIgnored(task) && hasTimeSlot(task) && task.end <= now;
  const patch: TaskPatch = {
    ...(hasExpiredSlot && CLEAR_TIME_SLOT_PATCH),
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
  return [
    ...updateTask(task, { status: 'done', previousStatus: task.status, completedAt: now }),
    ...createNextInstanceChanges(task, now),
  ];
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
