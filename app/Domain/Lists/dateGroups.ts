import { isAgendaTask } from '@Domain/Agenda/dayAgenda';
import type { OpenRecords } from '@Domain/Records/openRecords';
import { compareByPriority } from '@Domain/Tasks/availability';
import type { Task } from '@Domain/Tasks/task';
import { hasTimeSlot } from '@Domain/Tasks/timeSlot';
import { compareStrings } from '@Domain/Text/compareStrings';
import { toLocalDate } from '@Domain/Time/instant';
import { addDays, type LocalDate } from '@Domain/Time/localDate';

interface DatedTask {
  date: LocalDate;
  task: Task;
}

export interface DateGroup {
  /** `YYYY-MM-DD` for a day and `YYYY-MM` for a month. */
  key: string;
  period: 'day' | 'month';
  /** The date of the group's first task. */
  date: LocalDate;
  tasks: Task[];
}

/** Dates within this many days of today are grouped by day, and the others by month. */
const DAY_GROUP_RANGE = 6;

function groupByDate(sortedTasks: readonly DatedTask[], today: LocalDate): DateGroup[] {
  const firstDayGroupDate = addDays(today, -DAY_GROUP_RANGE);
  const lastDayGroupDate = addDays(today, DAY_GROUP_RANGE);
  const groups: DateGroup[] = [];
  for (const { date, task } of sortedTasks) {
    const period = date >= firstDayGroupDate && date <= lastDayGroupDate ? 'day' : 'month';
    const key = period === 'day' ? date : date.slice(0, 'YYYY-MM'.length);
    const group = groups.at(-1);
    if (group?.key === key) group.tasks.push(task);
    else groups.push({ key, period, date, tasks: [task] });
  }
  return groups;
}

function findUpcomingDate(task: Task, today: LocalDate): LocalDate | undefined {
  if (task.status === 'someday') return task.due && task.due > today ? task.due : undefined;
  if (!isAgendaTask(task)) return undefined;
  const dates = [
    hasTimeSlot(task) ? toLocalDate(task.start) : undefined,
    task.deferUntil,
    task.due,
    task.status === 'waiting' ? task.followUpDate : undefined,
  ];
  return dates.filter((date) => date !== undefined && date > today).sort()[0];
}

function listUpcomingTasks(tasks: OpenRecords['tasks'], today: LocalDate): DatedTask[] {
  return [...tasks.values()].flatMap((task) => {
    const date = findUpcomingDate(task, today);
    return date === undefined ? [] : { date, task };
  });
}

/** Within a day, scheduled tasks come first. */
function compareUpcomingTasks(first: DatedTask, second: DatedTask): number {
  return (
    compareStrings(first.date, second.date) ||
    (first.task.start ?? Number.MAX_VALUE) - (second.task.start ?? Number.MAX_VALUE) ||
    compareByPriority(first.task, second.task)
  );
}

export function countUpcomingTasks(tasks: OpenRecords['tasks'], today: LocalDate): number {
  return listUpcomingTasks(tasks, today).length;
}

/** Lists each task once, on its first slot, defer, due or follow-up date after `today`. */
export function selectUpcomingGroups(tasks: OpenRecords['tasks'], today: LocalDate): DateGroup[] {
  return groupByDate(listUpcomingTasks(tasks, today).sort(compareUpcomingTasks), today);
}

/** `completedTasks` must be sorted by `completedAt`. */
export function groupByCompletionDate(
  completedTasks: readonly Task[],
  today: LocalDate,
): DateGroup[] {
  return groupByDate(
    completedTasks.map((task) => ({ task, date: toLocalDate(task.completedAt ?? task.createdAt) })),
    today,
  );
}
