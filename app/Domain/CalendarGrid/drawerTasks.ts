import { selectUnscheduledTasks } from '@Domain/Planning/candidates';
import { compareByPriority, type TaskRecords } from '@Domain/Tasks/availability';
import type { Task } from '@Domain/Tasks/task';
import { hasTimeSlot } from '@Domain/Tasks/timeSlot';
import { toInstant } from '@Domain/Time/instant';
import type { LocalDate } from '@Domain/Time/localDate';

/**
 * Returns the tasks without a slot that can be done on `date`: dateless next actions, dateless
 * Inbox items, then tasks with a due date.
 */
export function selectDrawerTasks(records: TaskRecords, date: LocalDate): Task[] {
  const tasks = selectUnscheduledTasks(records, date, toInstant(date))
    .filter((task) => !hasTimeSlot(task))
    .sort(compareByPriority);
  return [
    ...tasks.filter((task) => !task.due && task.status !== 'inbox'),
    ...tasks.filter((task) => !task.due && task.status === 'inbox'),
    ...tasks.filter((task) => task.due),
  ];
}
