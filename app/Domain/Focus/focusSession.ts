import { z } from 'zod';

import { idSchema, syncedRecordSchema } from '@Domain/Records/syncedRecord';
import { instantSchema } from '@Domain/Time/instant';

export const focusSessionSchema = syncedRecordSchema.extend({
  taskId: idSchema.optional(),
  startedAt: instantSchema,
  workMin: z.int().positive(),
  breakMin: z.int().positive(),
  cyclesPlanned: z.int().positive(),
  cyclesDone: z.int().min(0),
  focusedMin: z.int().min(0),
  state: z.enum(['running', 'paused', 'break', 'finished', 'abandoned']),
});

export type FocusSession = z.infer<typeof focusSessionSchema>;
