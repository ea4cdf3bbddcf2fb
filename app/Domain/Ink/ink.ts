import { z } from 'zod';

import { syncedRecordSchema } from '@Domain/Records/syncedRecord';

/** The handwriting of the task that has the same `id`. */
export const inkSchema = syncedRecordSchema.extend({ data: z.string() });

export type Ink = z.infer<typeof inkSchema>;
