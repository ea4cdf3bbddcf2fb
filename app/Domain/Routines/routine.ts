import { z } from 'zod';

import { MAX_TITLE_LENGTH } from '@Constants/limits';
import { syncedRecordSchema } from '@Domain/Records/syncedRecord';
import { clockTimeSchema, instantSchema } from '@Domain/Time/instant';
import { localDateSchema, weekdaySchema } from '@Domain/Time/localDate';

const routineScheduleSchema = z.object({
  effectiveFrom: localDateSchema,
  days: z.array(weekdaySchema),
  target: z.number().positive().optional(),
});

export const routineSchema = syncedRecordSchema.extend({
  title: z.string().max(MAX_TITLE_LENGTH),
  type: z.enum(['yesno', 'quantity', 'duration', 'avoid']),
  icon: z.string(),
  target: z.number().positive().optional(),
  unit: z.string().optional(),
  days: z.array(weekdaySchema).min(1),
  scheduleHistory: z.array(routineScheduleSchema),
  reminderTime: clockTimeSchema.optional(),
  timerStartedAt: instantSchema.optional(),
  archived: z.boolean(),
});

export type Routine = z.infer<typeof routineSchema>;
