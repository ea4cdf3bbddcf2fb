import type { Recurrence } from '@Domain/Recurrence/recurrence';
import type { ChecklistItem, OpenTaskStatus } from '@Domain/Tasks/task';
import type { Instant } from '@Domain/Time/instant';
import type { LocalDate } from '@Domain/Time/localDate';

/** A task as a reader found it, before it is matched with stored records. */
export interface ImportedTask {
  /** Identifies the task within its source on every device. Equal keys are told apart by order. */
  sourceKey: string;
  /** A reminder's id, which is valid on one device only. */
  reminderId?: string;
  /** The task's own id, in a file that Daybraid exported. */
  recordId?: string;
  title: string;
  notes: string;
  /** Defaults to `next` in a project and to `inbox` outside one. */
  status?: OpenTaskStatus;
  due?: LocalDate;
  deferUntil?: LocalDate;
  start?: Instant;
  end?: Instant;
  estimateMin?: number;
  recurrence?: Recurrence;
  /** The source's wording of the dates, where their value depends on the day of the import. */
  dateText?: string;
  /** Set if a date or repeat could not be represented, and is described in `notes`. */
  hasUnsupportedSchedule?: boolean;
  flagged: boolean;
  isCompleted: boolean;
  completedAt?: Instant;
  assigneeName?: string;
  followUpDate?: LocalDate;
  areaTitle?: string;
  contextNames: string[];
  checklist: Omit<ChecklistItem, 'id'>[];
}

export type Priority = 'high' | 'medium' | 'low';

export interface ImportedTaskFields extends Partial<ImportedTask> {
  priority?: Priority;
  /** A date or repeat that has no equivalent, as a line for the notes. */
  unsupportedSchedule?: string;
  /** Values that have no field, by label. The non-empty ones are appended to the notes. */
  details?: Record<string, string | undefined>;
}

export function joinParagraphs(...paragraphs: (string | undefined)[]): string {
  return paragraphs.filter(Boolean).join('\n\n');
}

export function formatDetails(details: Record<string, string | undefined>): string {
  return Object.keys(details)
    .filter((label) => details[label])
    .map((label) => `${label}: ${details[label]}`)
    .join('\n');
}

/** Converts the scale of RFC 5545 and EventKit: 1 is the highest, 9 the lowest and 0 is none. */
export function convertCalendarPriority(priority: number): Priority | undefined {
  if (priority > 5) return 'low';
  if (priority === 5) return 'medium';
  return priority > 0 ? 'high' : undefined;
}

export function buildImportedTask({
  priority,
  unsupportedSchedule,
  details,
  notes,
  ...fields
}: ImportedTaskFields & Pick<ImportedTask, 'sourceKey' | 'title'>): ImportedTask {
  const flagged = priority === 'high';
  const detailText = formatDetails({ ...details, Priority: flagged ? undefined : priority });
  return {
    flagged,
    isCompleted: false,
    contextNames: [],
    checklist: [],
    ...fields,
    notes: joinParagraphs(notes?.trim(), unsupportedSchedule, detailText),
    hasUnsupportedSchedule: unsupportedSchedule !== undefined,
  };
}
