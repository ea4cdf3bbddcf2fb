import {
  isAgendaTask,
  isScheduled,
  selectBusyItems,
  type AgendaItem,
  type DayAgenda,
} from '@Domain/Agenda/dayAgenda';
import type { OpenRecords } from '@Domain/Records/openRecords';
import { compareByPriority, isTaskDeferred } from '@Domain/Tasks/availability';
import type { Task } from '@Domain/Tasks/task';
import type { ScheduledTask } from '@Domain/Tasks/timeSlot';
import type { Instant } from '@Domain/Time/instant';

export interface ReplanTasks {
  /** Open tasks whose slot has ended. */
  missedTasks: ScheduledTask[];
  /** Tasks whose remaining slot overlaps a busy event or a class. */
  conflictingTasks: ScheduledTask[];
}

/** Returns the first event or class that takes time from the rest of the task's slot. */
export function findConflictingItem(
  task: ScheduledTask,
  busyItems: readonly AgendaItem[],
  now: Instant,
): AgendaItem | undefined {
  return busyItems.find(
    (item) =>
      item.kind !== 'task' && Math.max(item.start, task.start, now) < Math.min(item.end, task.end),
  );
}

export function selectReplanTasks(
  tasks: OpenRecords['tasks'],
  agenda: DayAgenda,
  now: Instant,
): ReplanTasks {
  const busyItems = selectBusyItems(agenda);
  const missedTasks: ScheduledTask[] = [];
  const conflictingTasks: ScheduledTask[] = [];
  for (const task of tasks.values()) {
    if (!isScheduled(task) || task.start >= agenda.dayInterval.end) continue;
    if (isTaskDeferred(task, agenda.date)) continue;
    if (task.end <= now) missedTasks.push(task);
    else if (findConflictingItem(task, busyItems, now)) conflictingTasks.push(task);
  }
  return { missedTasks, conflictingTasks };
}

/** Returns those of `taskIds` that are still to be done, the highest priority first. */
export function selectReplanCandidates(
  tasks: OpenRecords['tasks'],
  taskIds: readonly string[],
): Task[] {
  return taskIds
    .flatMap((id) => tasks.get(id) ?? [])
    .filter(isAgendaTask)
    .sort(compareByPriority);
}
