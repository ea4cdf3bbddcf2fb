import { z } from 'zod';

import { syncedRecordSchema } from '@Domain/Records/syncedRecord';
import { instantSchema } from '@Domain/Time/instant';

export const reviewRunSchema = syncedRecordSchema.extend({
  startedAt: instantSchema,
  completedAt: instantSchema.optional(),
  stepsDone: z.array(z.string()),
});

export type ReviewRun = z.infer<typeof reviewRunSchema>;
