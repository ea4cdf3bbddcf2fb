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
import { instantSchema } from '@Domain/Time/instant';
import { localDateSchema, type LocalDate } from '@Domain/Time/localDate';

export const projectSchema = syncedRecordSchema.extend({
  title: z.string().max(MAX_TITLE_LENGTH),
  notes: z.string().max(MAX_NOTES_LENGTH),
  status: z.enum(['active', 'onHold', 'completed', 'dropped']),
  /** When the project was completed or dropped. */
  closedAt: instantSchema.optional(),
  areaId: idSchema.optional(),
  due: localDateSchema.optional(),
  isSequential: z.boolean(),
  sourceListId: z.string().optional(),
  order: orderSchema,
});

export type Project = z.infer<typeof projectSchema>;
export type ProjectStatus = Project['status'];
export type ProjectPatch = Partial<RecordFields<Project>>;

export function buildProject(
  fields: ProjectPatch & Pick<Project, 'title' | 'order'>,
  commandContext: CommandContext,
): Project {
  return {
    ...createSyncedRecord(commandContext),
    notes: '',
    status: 'active',
    isSequential: false,
    ...fields,
  };
}

/** An open project can receive tasks. */
export function isProjectOpen(project: Project): boolean {
  return project.status === 'active' || project.status === 'onHold';
}

export function isProjectOverdue(project: Project, today: LocalDate): boolean {
  return isProjectOpen(project) && project.due !== undefined && project.due < today;
}
