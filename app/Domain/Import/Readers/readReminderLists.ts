import { SECOND_MS, toInstant, toLocalDate, type Instant } from '@Domain/Time/instant';

import type { ImportContent, ImportedList } from '../importedList';
import { buildImportedTask, convertCalendarPriority, type ImportedTask } from '../importedTask';
import { normalizeContent } from '../normalizeContent';
import { convertRepeatRule } from '../repeatRule';
import { getDeferDate, type DueFields } from '../sourceDate';

export interface Reminder {
  /** Differs between devices, and can change after a full calendar sync. */
  id: string;
  title: string;
  notes?: string;
  url?: string;
  location?: string;
  createdAt?: Instant;
  startsAt?: Instant;
  /** Local midnight for a reminder that has a date and no time. */
  dueAt?: Instant;
  /** An RFC 5545 RRULE value. */
  repeatRule?: string;
  /** 1 is the highest, 9 the lowest and 0 is none. */
  priority?: number;
  isCompleted: boolean;
  completedAt?: Instant;
}

export interface ReminderList {
  id: string;
  title: string;
  reminders: Reminder[];
}

function readDue(dueAt: Instant | undefined): DueFields {
  if (dueAt === undefined) return {};
  const due = toLocalDate(dueAt);
  return { due, start: dueAt === toInstant(due) ? undefined : dueAt };
}

function readReminder(reminder: Reminder, listTitle: string): ImportedTask {
  const { id, title, notes, createdAt = 0, startsAt, isCompleted, completedAt } = reminder;
  const dueFields = readDue(reminder.dueAt);
  return buildImportedTask({
    // CalDAV carries creation times in whole seconds.
    sourceKey: [listTitle, title, Math.floor(createdAt / SECOND_MS)].join('\n'),
    reminderId: id,
    title,
    notes,
    deferUntil:
      startsAt === undefined ? undefined : getDeferDate(toLocalDate(startsAt), dueFields.due),
    priority: convertCalendarPriority(reminder.priority ?? 0),
    isCompleted,
    completedAt,
    details: { Location: reminder.location, Link: reminder.url },
    ...dueFields,
    ...convertRepeatRule(reminder.repeatRule, dueFields),
  });
}

export function readReminderLists(reminderLists: readonly ReminderList[]): ImportContent {
  const lists = reminderLists.map(({ id, title, reminders }): ImportedList => ({
    source: 'reminders',
    listId: id,
    title,
    tasks: reminders.map((reminder) => readReminder(reminder, title)),
  }));
  return normalizeContent({ lists, omissions: [] });
}
