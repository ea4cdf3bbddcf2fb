import {
  compareByPriority,
  isTaskDeferred,
  selectAvailableTasks,
  type TaskRecords,
} from '@Domain/Tasks/availability';
import type { Task } from '@Domain/Tasks/task';
import { hasTimeSlot, type ScheduledTask } from '@Domain/Tasks/timeSlot';
import type { Instant } from '@Domain/Time/instant';
import type { LocalDate } from '@Domain/Time/localDate';

interface CacheEntry {
  projects: TaskRecords['projects'];
  date: LocalDate;
  now: Instant;
  candidates: readonly Task[];
}

// The plan card and every free interval on Today request the same ranking.
const candidateCache = new WeakMap<TaskRecords['tasks'], CacheEntry>();

/** Returns whether `task` has a slot that is current or in the future. */
export function hasPendingTimeSlot(task: Task, now: Instant): task is ScheduledTask {
  return hasTimeSlot(task) && task.end > now;
}

/** Returns the available tasks and Inbox items without a current or future slot, unsorted. */
export function selectUnscheduledTasks(
  records: TaskRecords,
  date: LocalDate,
  now: Instant,
): Task[] {
  const inboxTasks = [...records.tasks.values()].filter(
    (task) => task.status === 'inbox' && !isTaskDeferred(task, date),
  );
  return [...selectAvailableTasks(records, date), ...inboxTasks].filter(
    (task) => !hasPendingTimeSlot(task, now),
  );
}

function isPlannable(task: Task): boolean {
  return (
    task.status !== 'inbox' ||
    task.flagged ||
    task.due !== undefined ||
    task.estimateMin !== undefined
  );
}

/** Returns the tasks that the planner may propose on `date`, the highest priority first. */
export function selectPlanningCandidates(
  records: TaskRecords,
  date: LocalDate,
  now: Instant,
): readonly Task[] {
  const { tasks, projects } = records;
  const entry = candidateCache.get(tasks);
  if (entry?.projects === projects && entry.date === date && entry.now === now)
    return entry.candidates;
  const candidates = selectUnscheduledTasks(records, date, now)
    .filter(isPlannable)
    .sort(compareByPriority);
  candidateCache.set(tasks, { projects, date, now, candidates });
  return candidates;
}
