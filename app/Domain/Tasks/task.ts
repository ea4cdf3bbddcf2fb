import { z } from 'zod';

import { MAX_NOTES_LENGTH, MAX_TITLE_LENGTH } from '@Constants/limits';
import { orderSchema } from '@Domain/Records/order';
import {
  createSyncedRecord,
  idSchema,
  syncedRecordSchema,
  type CommandContext,
  type RecordFields,
} from '@Domain/Records/syncedRecord';
import { recurrenceSchema } from '@Domain/Recurrence/recurrence';
import { instantSchema } from '@Domain/Time/instant';
import { localDateSchema } from '@Domain/Time/localDate';

export const OPEN_TASK_STATUSES = ['inbox', 'next', 'waiting', 'someday', 'reference'] as const;

const checklistItemSchema = z.object({ id: idSchema, title: z.string(), isCompleted: z.boolean() });

export const taskSchema = syncedRecordSchema.extend({
  title: z.string().max(MAX_TITLE_LENGTH),
  notes: z.string().max(MAX_NOTES_LENGTH),
  status: z.enum([...OPEN_TASK_STATUSES, 'done', 'trashed']),
  contextIds: z.array(idSchema),
  projectId: idSchema.optional(),
  areaId: idSchema.optional(),
  due: localDateSchema.optional(),
  deferUntil: localDateSchema.optional(),
  start: instantSchema.optional(),
  end: instantSchema.optional(),
  estimateMin: z.int().positive().optional(),
  flagged: z.boolean(),
  order: orderSchema,
  completedAt: instantSchema.optional(),
  /** The status that reopening or restoring a done or trashed task returns to. */
  previousStatus: z.enum(OPEN_TASK_STATUSES).optional(),
  checklist: z.array(checklistItemSchema).optional(),
  recurrence: recurrenceSchema.optional(),
  seriesId: idSchema.optional(),
  occurrenceIndex: z.int().min(0).optional(),
  /** Minutes before `start` at which to remind. Unset means no reminder. */
  reminderOffsetMin: z.int().min(0).optional(),
  snoozedUntil: instantSchema.optional(),
  assigneeName: z.string().optional(),
  waitingSince: localDateSchema.optional(),
  followUpDate: localDateSchema.optional(),
  sourceReminderId: z.string().optional(),
  /** The values last imported, which distinguish source changes from the user's edits. */
  sourceSnapshot: z.record(z.string(), z.unknown()).optional(),
});

export type Task = z.infer<typeof taskSchema>;
export type TaskStatus = Task['status'];
export type OpenTaskStatus = NonNullable<Task['previousStatus']>;
export type ChecklistItem = z.infer<typeof checklistItemSchema>;

/** A field set to `undefined` is cleared. */
export type TaskPatch = Partial<RecordFields<Task>>;

export function buildTask(
  fields: TaskPatch & Pick<Task, 'title' | 'order'>,
  commandContext: CommandContext,
): Task {
  return {
    ...createSyncedRecord(commandContext),
    notes: '',
    status: 'inbox',
    contextIds: [],
    flagged: false,
    ...fields,
  };
}

export function isTaskOpen(task: Task): task is Task & { status: OpenTaskStatus } {
  return task.status !== 'done' && task.status !== 'trashed';
}
