import { z } from 'zod';

import { instantSchema, type Instant } from '@Domain/Time/instant';

export const idSchema = z.string().min(1);

export const syncedRecordSchema = z.object({
  id: idSchema,
  createdAt: instantSchema,
  updatedAt: instantSchema,
  updatedByDeviceId: z.string(),
  /** Set on a tombstone. */
  deletedAt: instantSchema.optional(),
  /** `updatedAt` of the latest version from another device that this version builds on. */
  baseUpdatedAt: instantSchema.optional(),
  /** `updatedByDeviceId` of that version. Two devices can produce the same `updatedAt`. */
  baseDeviceId: z.string().optional(),
});

export type SyncedRecord = z.infer<typeof syncedRecordSchema>;

/** The fields of a record that commands edit. */
export type RecordFields<T extends SyncedRecord> = Omit<T, keyof SyncedRecord>;

/** The impure inputs of a command. */
export interface CommandContext {
  now: Instant;
  createId: () => string;
}

/** `commitChanges` replaces `updatedAt` and `updatedByDeviceId` when it stores the record. */
export function createSyncedRecord({ now, createId }: CommandContext): SyncedRecord {
  return { id: createId(), createdAt: now, updatedAt: now, updatedByDeviceId: '' };
}

export function markDeleted<T extends SyncedRecord>(record: T, now: Instant): T {
  return { ...record, deletedAt: now };
}

export function isDeleted(record: SyncedRecord): boolean {
  return record.deletedAt !== undefined;
}
