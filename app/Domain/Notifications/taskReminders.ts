import { isAgendaTask } from '@Domain/Agenda/dayAgenda';
import type { RecordChange } from '@Domain/Records/recordTypes';
import { getTaskProject } from '@Domain/Tasks/availability';
import type { Task } from '@Domain/Tasks/task';
import { updateTask } from '@Domain/Tasks/taskCommands';
import { hasTimeSlot, type ScheduledTask } from '@Domain/Tasks/timeSlot';
import { addMinutes, toLocalDate, type Instant } from '@Domain/Time/instant';

import type { LocalNotification } from './localNotification';
import type { NotificationContext } from './notificationContext';

type TaskWithReminder = ScheduledTask & { reminderOffsetMin: number };

const SNOOZE_MIN = 10;

function hasReminder(task: Task): task is TaskWithReminder {
  return task.reminderOffsetMin !== undefined && hasTimeSlot(task) && isAgendaTask(task);
}

export function setReminderOffset(
  task: Task,
  reminderOffsetMin: number | undefined,
): RecordChange[] {
  return updateTask(task, { reminderOffsetMin, snoozedUntil: undefined });
}

export function snoozeReminder(task: Task, now: Instant): RecordChange[] {
  return hasReminder(task) ? updateTask(task, { snoozedUntil: addMinutes(now, SNOOZE_MIN) }) : [];
}

function createReminder(
  task: TaskWithReminder,
  { records, dateFormatter }: NotificationContext,
): LocalNotification {
  const triggerAt = Math.max(
    addMinutes(task.start, -task.reminderOffsetMin),
    task.snoozedUntil ?? 0,
  );
  const startDate = toLocalDate(task.start);
  const details = [
    startDate !== toLocalDate(triggerAt) && dateFormatter.formatShortDate(startDate),
    dateFormatter.formatTimeRange(task),
    getTaskProject(task, records.projects)?.title,
  ];
  const payload = { taskId: task.id };
  return {
    id: `task:${task.id}`,
    kind: 'taskReminder',
    title: task.title,
    body: details.filter(Boolean).join(' · '),
    triggerAt,
    target: { name: 'TaskDetail', params: payload },
    actions: [
      { label: 'Done', command: { type: 'completeTask', payload } },
      { label: `Snooze ${SNOOZE_MIN} min`, command: { type: 'snoozeTask', payload } },
    ],
  };
}

/** Includes past reminders, which stay on screen for as long as they are listed. */
export function listTaskReminders(context: NotificationContext): LocalNotification[] {
  return [...context.records.tasks.values()]
    .filter(hasReminder)
    .map((task) => createReminder(task, context));
}
