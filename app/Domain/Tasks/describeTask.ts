import type { IconName } from '@Constants/icons';
import type { ColorToken } from '@Constants/theme';
import { describeRecurrence } from '@Domain/Recurrence/describeRecurrence';
import type { DateFormatter } from '@Domain/Time/dateFormatter';
import { formatDuration } from '@Domain/Time/formatDuration';
import type { LocalDate } from '@Domain/Time/localDate';

import { isTaskDeferred } from './availability';
import { formatChecklistProgress } from './checklistCommands';
import type { Task } from './task';
import { isTaskActionable } from './taskCommands';
import { getKnownDurationMin, hasTimeSlot } from './timeSlot';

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

const MAX_PART_COUNT = 3;
const NOTES_PREVIEW_LENGTH = 120;

/** A line with more than `MAX_PART_COUNT` parts loses these fields, in this order. */
const OMISSION_ORDER: readonly MetadataField[] = [
  'contexts',
  'duration',
  'checklist',
  'project',
  'recurrence',
  'deferUntil',
];

function describeDates(task: Task, { today, dateFormatter }: DescriptionContext): MetadataPart[] {
  if (!isTaskActionable(task)) return [];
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
  if (task.deferUntil && isTaskDeferred(task, today) && !(task.recurrence && parts.length > 0))
    parts.push({ field: 'deferUntil', text: `Starts ${formatInlineDate(task.deferUntil)}` });
  return parts;
}

function describeWaiting(task: Task, { today, dateFormatter }: DescriptionContext): MetadataPart[] {
  if (task.status !== 'waiting') return [];
  const { formatInlineDate } = dateFormatter;
  const parts: MetadataPart[] = [];
  if (task.assigneeName)
    parts.push({ field: 'waiting', text: task.assigneeName, icon: 'person-outline' });
  if (task.followUpDate) {
    parts.push({
      field: 'waiting',
      text: `Follow up ${formatInlineDate(task.followUpDate)}`,
      color: task.followUpDate <= today ? 'warning' : undefined,
    });
  } else if (task.waitingSince && task.waitingSince < today) {
    parts.push({ field: 'waiting', text: `Since ${formatInlineDate(task.waitingSince)}` });
  }
  return parts;
}

function describeProperties(
  task: Task,
  { projectTitle, contextNames }: DescriptionContext,
): MetadataPart[] {
  const parts: MetadataPart[] = [];
  if (task.recurrence)
    parts.push({ field: 'recurrence', text: describeRecurrence(task.recurrence), icon: 'repeat' });
  if (task.checklist?.length)
    parts.push({ field: 'checklist', text: formatChecklistProgress(task.checklist), icon: 'list' });
  const durationMin = getKnownDurationMin(task);
  if (durationMin && isTaskActionable(task))
    parts.push({ field: 'duration', text: formatDuration(durationMin) });
  if (projectTitle) parts.push({ field: 'project', text: projectTitle });
  if (contextNames.length > 0)
    parts.push({ field: 'contexts', text: contextNames.map((name) => `@${name}`).join(' ') });
  return parts;
}

function describeNotes({ notes, status }: Task): MetadataPart[] {
  const preview = notes.slice(0, NOTES_PREVIEW_LENGTH).replace(/\s+/g, ' ').trim();
  if (preview === '') return [];
  return status === 'reference'
    ? [{ field: 'notes', text: preview }]
    : [{ field: 'notes', text: 'Notes', icon: 'document-text-outline' }];
}

function limitParts(task: Task, parts: readonly MetadataPart[]): MetadataPart[] {
  const showsTimeSlot = parts.some((part) => part.field === 'timeSlot');
  // The project replaces the contexts, except in the Inbox, which shows all that capture parsed.
  const omitsContexts = task.status !== 'inbox' && parts.some((part) => part.field === 'project');
  let keptParts = omitsContexts ? parts.filter((part) => part.field !== 'contexts') : parts;
  for (const field of showsTimeSlot ? ['duration', ...OMISSION_ORDER] : OMISSION_ORDER) {
    if (keptParts.length <= MAX_PART_COUNT) break;
    keptParts = keptParts.filter((part) => part.field !== field);
  }
  return keptParts.slice(0, MAX_PART_COUNT);
}

/** Returns up to `MAX_PART_COUNT` parts of a task's metadata line, the most urgent first. */
export function describeTask(
  task: Task,
  context: DescriptionContext,
  hiddenFields: readonly MetadataField[] = [],
): MetadataPart[] {
  const isVisible = (part: MetadataPart): boolean => !hiddenFields.includes(part.field);
  const parts = [
    ...describeDates(task, context),
    ...describeWaiting(task, context),
    ...describeProperties(task, context),
  ].filter(isVisible);
  return parts.length > 0 ? limitParts(task, parts) : describeNotes(task).filter(isVisible);
}
