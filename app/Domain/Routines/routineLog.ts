import { z } from 'zod';

import { idSchema, syncedRecordSchema } from '@Domain/Records/syncedRecord';
import { localDateSchema } from '@Domain/Time/localDate';

/** One check-in. A day's value is the sum of its logs, so increments on two devices add up. */
export const routineLogSchema = syncedRecordSchema.extend({
  routineId: idSchema,
  date: localDateSchema,
  value: z.number(),
  isSkipped: z.boolean().optional(),
});

export type RoutineLog = z.infer<typeof routineLogSchema>;
