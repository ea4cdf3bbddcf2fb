import { z } from 'zod';

import { syncedRecordSchema } from '@Domain/Records/syncedRecord';

export const MAX_INK_SIZE_KB = 250;
/** `data` is ASCII, so its length is its size in bytes. */
export const MAX_INK_DATA_LENGTH = MAX_INK_SIZE_KB * 1_000;

/** The handwriting of the task that has the same `id`. */
export const inkSchema = syncedRecordSchema.extend({
  /** A serialized `InkDocument`. Sync and backups carry it unchanged, even if it is unreadable. */
  data: z.string().max(MAX_INK_DATA_LENGTH),
});

export type Ink = z.infer<typeof inkSchema>;
