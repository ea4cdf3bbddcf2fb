import {
  compareByPriority,
  getTaskProject,
  isTaskDeferred,
  needsFollowUp,
  selectAvailableTasks,
  type TaskRecords,
} from '@Domain/Tasks/availability';
import type { Task } from '@Domain/Tasks/task';
import { isTaskActionable } from '@Domain/Tasks/taskCommands';
import { hasTimeSlot, type ScheduledTask } from '@Domain/Tasks/timeSlot';
import { compareStrings } from '@Domain/Text/compareStrings';
import { hasOverlap, toInterval } from '@Domain/Time/interval';
import type { LocalDate } from '@Domain/Time/localDate';

import { isAgendaTask, isScheduled } from './dayAgenda';

/** Each task is in at most one of the lists. */
export interface TodayTasks {
  scheduledTasks: ScheduledTask[];
  /** Open tasks whose time slot ended on an earlier day. */
  unfinishedTasks: ScheduledTask[];
  /** Overdue and due tasks by date, then flagged tasks. */
  dueAndFlaggedTasks: Task[];
  /** Waiting tasks whose follow-up date has arrived. */
  followUpTasks: Task[];
}

function compareByStart(first: ScheduledTask, second: ScheduledTask): number {
  return first.start - second.start;
}

function compareByDue(first: Task, second: Task): number {
  return compareStrings(first.due ?? '', second.due ?? '') || compareByPriority(first, second);
}

function hasArrived(date: LocalDate | undefined, today: LocalDate): boolean {
  return date !== undefined && date <= today;
}

/** A due date always counts. A flag counts only while the task can be acted on and has no later slot. */
export function selectTodayTasks(records: TaskRecords, today: LocalDate): TodayTasks {
  const dayInterval = toInterval({ startDate: today, endDate: today });
  const availableTasks = new Set(
    selectAvailableTasks(records, today).filter((task) => task.flagged),
  );
  function isFlagActive(task: Task): boolean {
    if (!task.flagged || hasTimeSlot(task)) return false;
    if (task.status === 'next') return availableTasks.has(task);
    const projectStatus = getTaskProject(task, records.projects)?.status ?? 'active';
    if (task.status === 'waiting' && projectStatus !== 'active') return false;
    return isAgendaTask(task) && !isTaskDeferred(task, today);
  }

  const scheduledTasks: ScheduledTask[] = [];
  const unfinishedTasks: ScheduledTask[] = [];
  const dueTasks: Task[] = [];
  const flaggedTasks: Task[] = [];
  const followUpTasks: Task[] = [];
  for (const task of records.tasks.values()) {
    if (!isTaskActionable(task)) continue;
    if (isScheduled(task) && hasOverlap(task, dayInterval)) scheduledTasks.push(task);
    else if (isScheduled(task) && task.start < dayInterval.start) unfinishedTasks.push(task);
    else if (hasArrived(task.due, today)) dueTasks.push(task);
    else if (needsFollowUp(task, today)) followUpTasks.push(task);
    else if (isFlagActive(task)) flaggedTasks.push(task);
  }
  return {
    scheduledTasks: scheduledTasks.sort(compareByStart),
    unfinishedTasks: unfinishedTasks.sort(compareByStart),
    dueAndFlaggedTasks: [...dueTasks.sort(compareByDue), ...flaggedTasks.sort(compareByPriority)],
    followUpTasks: followUpTasks.sort(compareByPriority),
  };
}

export function isNothingPlanned(
  { scheduledTasks, unfinishedTasks, dueAndFlaggedTasks }: TodayTasks,
  today: LocalDate,
): boolean {
  return (
    scheduledTasks.length === 0 &&
    dueAndFlaggedTasks.length === 0 &&
    !unfinishedTasks.some((task) => task.flagged || hasArrived(task.due, today))
  );
}
