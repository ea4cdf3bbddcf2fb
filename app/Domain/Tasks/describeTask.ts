import type { IconName } from '@Constants/icons';
import type { ColorToken } from '@Constants/theme';
import type { DateFormatter } from '@Domain/Time/dateFormatter';
import { formatDuration } from '@Domain/Time/formatDuration';
import { getDurationMin } from '@Domain/Time/interval';
import type { LocalDate } from '@Domain/Time/localDate';

import { isTaskDeferred } from './availability';
import { isTaskOpen, type Task } from './task';
import { hasTimeSlot } from './timeSlot';

export type MetadataField =
  | 'timeSlot'
  | 'due'
  | 'deferUntil'
  | 'waiting'
  | 'recurrence'
  | 'checklist'
  | 'duration'
  | 'project'
  | 'contexts'
  | 'notes';

export interface MetadataPart {
  field: MetadataField;
  text: string;
  icon?: IconName;
  color?: ColorToken;
}

interface DescriptionContext {
  today: LocalDate;
  dateFormatter: DateFormatter;
  projectTitle: string | undefined;
  contextNames: readonly string[];
}

function describeDates(task: Task, { today, dateFormatter }: DescriptionContext): MetadataPart[] {
  const { formatDateTime, formatInlineDate } = dateFormatter;
  const parts: MetadataPart[] = [];
  if (hasTimeSlot(task))
    parts.push({ field: 'timeSlot', text: formatDateTime(task.start), color: 'accentText' });
  if (task.due)
    parts.push({
      field: 'due',
      text: `Due ${formatInlineDate(task.due)}`,
      color: task.due < today ? 'danger' : undefined,
    });
  if (task.deferUntil && isTaskDeferred(task, today) && !(task.recurrence && parts.length > 0)) {
    parts.push({ field: 'deferUntil', text: `Starts ${formatInlineDate(task.deferUntil)}` });
  }
  if (task.status !== 'waiting') return parts;
  if (task.assigneeName)
    parts.push({ field: 'waiting', text: task.assigneeName, icon: 'person-outline' });
  if (task.followUpDate) {
    parts.push({
      field: 'waiting',
      text: `Follow up ${formatInlineDate(task.followUpDate)}`,
      color: task.followUpDate <= today ? 'warning' : undefined,
    });
  }
  return parts;
}

/** Returns the parts of a task's metadata line, the most urgent first. */
export function describeTask(task: Task, context: DescriptionContext): MetadataPart[] {
  const parts = isTaskOpen(task) ? describeDates(task, context) : [];
  if (task.checklist?.length) {
    const completedCount = task.checklist.filter((item) => item.isCompleted).length;
    parts.push({
      field: 'checklist',
      text: `${completedCount}/${task.checklist.length}`,
      icon: 'list',
    });
  }
  const durationMin = hasTimeSlot(task) ? getDurationMin(task) : task.estimateMin;
  if (durationMin) parts.push({ field: 'duration', text: formatDuration(durationMin) });
  if (context.projectTitle) parts.push({ field: 'project', text: context.projectTitle });
  for (const name of context.contextNames) parts.push({ field: 'contexts', text: `@${name}` });
  if (task.notes !== '' && parts.length === 0)
    parts.push({ field: 'notes', text: 'Notes', icon: 'document-text-outline' });
  return parts;
}
