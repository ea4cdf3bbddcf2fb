import { getItemTitle, type AgendaItem, type DayAgenda } from '@Domain/Agenda/dayAgenda';
import type { TodayTasks } from '@Domain/Agenda/todayTasks';
import { getEventKey } from '@Domain/Calendar/calendarEvent';
import { createAppLink } from '@Domain/ExternalCommands/appLink';
import { describeTask } from '@Domain/Tasks/describeTask';
import type { Task } from '@Domain/Tasks/task';
import { formatCount } from '@Domain/Text/formatCount';
import type { DateFormatter } from '@Domain/Time/dateFormatter';
import type { Instant } from '@Domain/Time/instant';

import { formatRowTitle } from './formatRowTitle';
import type { AdaptiveColor, AgendaRow, SnapshotDay } from './snapshot';
import { getAdaptiveColor } from './snapshotPalette';

/** Applies to each group of rows. It keeps the snapshot small enough to send to the watch. */
const MAX_ROW_COUNT = 20;

interface AgendaInputs {
  agenda: DayAgenda;
  todayTasks: TodayTasks;
  hasCalendarFailed: boolean;
  /** Must treat `agenda.date` as today. */
  dateFormatter: DateFormatter;
  taskColor: AdaptiveColor;
  now: Instant;
}

function buildEventRow(id: string, title: string, { dayInterval }: DayAgenda): AgendaRow {
  return {
    id,
    title: formatRowTitle(title),
    detail: 'All day',
    color: getAdaptiveColor('event'),
    url: createAppLink('today'),
    visibleFrom: dayInterval.start,
    visibleUntil: dayInterval.end,
  };
}

function buildTaskRow(task: Task, { agenda, dateFormatter, taskColor }: AgendaInputs): AgendaRow {
  const context = { today: agenda.date, dateFormatter, projectTitle: undefined, contextNames: [] };
  const parts = describeTask(task, context, ['recurrence', 'checklist', 'duration', 'notes']);
  const isOverdue = parts.some((part) => part.color === 'danger');
  return {
    id: task.id,
    taskId: task.id,
    title: formatRowTitle(task.title),
    // Only its flag puts a task without dates on the day.
    detail: formatRowTitle(parts.map((part) => part.text).join(' · ')) || 'Flagged',
    color: isOverdue ? getAdaptiveColor('danger') : taskColor,
    url: createAppLink('task', task.id),
    visibleFrom: agenda.dayInterval.start,
    visibleUntil: agenda.dayInterval.end,
  };
}

function buildTimedRow(item: AgendaItem, inputs: AgendaInputs): AgendaRow {
  const row =
    item.kind === 'task'
      ? buildTaskRow(item.task, inputs)
      : buildEventRow(item.key, getItemTitle(item), inputs.agenda);
  return {
    ...row,
    id: item.key,
    detail: inputs.dateFormatter.formatTimeRange(item),
    color: item.kind === 'task' ? inputs.taskColor : getAdaptiveColor(item.kind),
    visibleUntil: Math.min(item.end, row.visibleUntil),
  };
}

/**
 * Lists timed items, then the other tasks of the Today screen, then all-day events. When its time
 * has passed, an event or class disappears, and a task moves behind the remaining timed items.
 */
export function buildAgendaContent(
  inputs: AgendaInputs,
): Pick<SnapshotDay, 'agendaSection' | 'agendaRows'> {
  const { agenda, hasCalendarFailed, dateFormatter, now } = inputs;
  const { scheduledTasks, unfinishedTasks, dueAndFlaggedTasks, followUpTasks } = inputs.todayTasks;
  const untimedTasks = [...dueAndFlaggedTasks, ...unfinishedTasks, ...followUpTasks];
  const taskCount = scheduledTasks.length + untimedTasks.length;
  const taskCountLabel = taskCount === 0 ? 'No tasks' : formatCount(taskCount, 'task');

  const timedRows = agenda.timedItems
    .filter((item) => item.end > now)
    .slice(0, MAX_ROW_COUNT)
    .map((item) => buildTimedRow(item, inputs));
  const endedTaskRows = scheduledTasks
    .slice(0, MAX_ROW_COUNT)
    .map((task) => ({ ...buildTaskRow(task, inputs), visibleFrom: task.end }));
  const untimedRows = untimedTasks
    .slice(0, MAX_ROW_COUNT)
    .map((task) => buildTaskRow(task, inputs));
  const allDayRows = agenda.allDayEvents
    .slice(0, MAX_ROW_COUNT)
    .map((event) => buildEventRow(getEventKey(event), event.title, agenda));

  return {
    agendaSection: {
      title: dateFormatter.formatShortDate(agenda.date),
      subtitle: hasCalendarFailed ? 'Events unavailable' : taskCountLabel,
      url: createAppLink('today'),
      emptyNotice: hasCalendarFailed
        ? { title: 'No tasks today', message: 'Open Daybraid to load your events.' }
        : { title: 'All clear', message: 'Nothing more is planned today.' },
    },
    agendaRows: [...timedRows, ...endedTaskRows, ...untimedRows, ...allDayRows],
  };
}

export function selectVisibleRows({ agendaRows }: SnapshotDay, now: Instant): AgendaRow[] {
  return agendaRows.filter((row) => row.visibleFrom <= now && now < row.visibleUntil);
}
