import { z } from 'zod';

import { idSchema, syncedRecordSchema } from '@Domain/Records/syncedRecord';
import { localDateSchema, type LocalDate } from '@Domain/Time/localDate';

/** One check-in. A day's value is the sum of its logs, so increments on two devices add up. */
export const routineLogSchema = syncedRecordSchema.extend({
  routineId: idSchema,
  date: localDateSchema,
  /** An amount, minutes, 1 for a checked yes/no routine, or 1 for a slip. */
  value: z.number().min(0),
  isSkipped: z.boolean().optional(),
});

export type RoutineLog = z.infer<typeof routineLogSchema>;

/** The logs of one routine on one date, combined. */
export type DailyTotal = Pick<RoutineLog, 'value' | 'isSkipped'>;

/** Dates without logs are absent. */
export type DailyTotals = ReadonlyMap<LocalDate, DailyTotal>;
