import { z } from 'zod';

import { clockTimeSchema } from '@Domain/Time/instant';
import { localDateSchema, weekdaySchema } from '@Domain/Time/localDate';

export const recurrenceSchema = z.object({
  frequency: z.enum(['daily', 'weekly', 'monthly', 'yearly']),
  interval: z.int().min(1).max(999),
  /** For a weekly schedule. Defaults to the weekday of `anchorDate`. */
  weekdays: z.array(weekdaySchema).min(1).optional(),
  basis: z.enum(['schedule', 'completion']),
  /** Occurrences are computed from this date, so a short month does not shift later ones. */
  anchorDate: localDateSchema,
  /** Wall-clock start of each occurrence's time slot. */
  startTime: clockTimeSchema.optional(),
});

export type Recurrence = z.infer<typeof recurrenceSchema>;
