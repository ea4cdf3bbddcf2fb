import { selectTodayTasks } from '@Domain/Agenda/todayTasks';
import {
  getTaskProject,
  selectFirstNextAction,
  type TaskRecords,
} from '@Domain/Tasks/availability';
import { countTasksByStatus } from '@Domain/Tasks/selectTasksByStatus';
import type { Task } from '@Domain/Tasks/task';
import { formatCount } from '@Domain/Text/formatCount';
import type { DateFormatter } from '@Domain/Time/dateFormatter';
import type { LocalDate } from '@Domain/Time/localDate';

import type { LocalNotification } from './localNotification';

type DigestText = Pick<LocalNotification, 'title' | 'body'>;

const LISTED_TASK_COUNT = 3;

const BACKLOG_LABELS = [
  ['inbox', 'to clarify in your Inbox'],
  ['waiting', 'in Waiting For'],
  ['someday', 'on your Someday list'],
] as const;

function describePlannedTasks(
  records: TaskRecords,
  date: LocalDate,
  { formatTime }: DateFormatter,
): DigestText | undefined {
  const { scheduledTasks, dueAndFlaggedTasks, unfinishedTasks, followUpTasks } = selectTodayTasks(
    records,
    date,
  );
  const untimedTasks = dueAndFlaggedTasks.concat(unfinishedTasks, followUpTasks);
  const taskCount = scheduledTasks.length + untimedTasks.length;
  if (taskCount === 0) return undefined;

  const dueCount = dueAndFlaggedTasks.filter(({ due }) => due === date).length;
  const overdueCount = dueAndFlaggedTasks.filter(
    ({ due }) => due !== undefined && due < date,
  ).length;
  const countsByLabel = {
    scheduled: scheduledTasks.length,
    overdue: overdueCount,
    due: dueCount,
    flagged: dueAndFlaggedTasks.length - dueCount - overdueCount,
    unfinished: unfinishedTasks.length,
    'to follow up': followUpTasks.length,
  };
  const summary = Object.entries(countsByLabel)
    .filter(([, count]) => count > 0)
    .map(([label, count]) => formatCount(count, label, label))
    .join(', ');
  const taskLines = [
    ...scheduledTasks
      .slice(0, LISTED_TASK_COUNT)
      .map((task) => `${formatTime(task.start)} ${task.title}`),
    ...untimedTasks.slice(0, LISTED_TASK_COUNT).map((task) => task.title),
  ].slice(0, LISTED_TASK_COUNT);
  return {
    title: `${formatCount(taskCount, 'task')} today`,
    body: [summary, ...taskLines].join('\n'),
  };
}

function describeNextStep(records: TaskRecords, date: LocalDate): string | undefined {
  const nextAction = selectFirstNextAction(records, date);
  if (nextAction) return `Next action: ${nextAction.title}`;
  for (const [status, label] of BACKLOG_LABELS) {
    const taskCount = countTasksByStatus(records.tasks, status);
    if (taskCount > 0) return `${formatCount(taskCount, 'item')} ${label}`;
  }
  return undefined;
}

/** Keeps dated and flagged tasks, and those that can block a flagged one in a sequential project. */
function selectPlannableRecords({ tasks, projects }: TaskRecords): TaskRecords {
  const blockingProjectIds = new Set(
    [...tasks.values()]
      .filter((task) => task.flagged && getTaskProject(task, projects)?.isSequential)
      .map((task) => task.projectId),
  );
  const plannableTasks = new Map<string, Task>();
  for (const task of tasks.values()) {
    const hasDate = (task.start ?? task.due ?? task.followUpDate) !== undefined;
    if (hasDate || task.flagged || blockingProjectIds.has(task.projectId))
      plannableTasks.set(task.id, task);
  }
  return { tasks: plannableTasks, projects };
}

/** Returns the text for each of `dates`, or `undefined` for a date with nothing to report. */
export function describeDigests(
  records: TaskRecords,
  dates: readonly LocalDate[],
  dateFormatter: DateFormatter,
): (DigestText | undefined)[] {
  // Narrowing first avoids a scan of all open tasks per date.
  const plannableRecords = selectPlannableRecords(records);
  return dates.map((date) => {
    const plannedText = describePlannedTasks(plannableRecords, date, dateFormatter);
    if (plannedText) return plannedText;
    const nextStep = describeNextStep(records, date);
    return nextStep === undefined ? undefined : { title: 'Nothing is due today', body: nextStep };
  });
}
