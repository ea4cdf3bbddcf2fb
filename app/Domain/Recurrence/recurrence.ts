import { z } from 'zod';

import { clockTimeSchema } from '@Domain/Time/instant';
import { localDateSchema, weekdaySchema } from '@Domain/Time/localDate';

export const FREQUENCIES = ['daily', 'weekly', 'monthly', 'yearly'] as const;
export const MAX_RECURRENCE_INTERVAL = 999;

/** Describes the whole series, so rescheduling one instance does not move the later ones. */
export const recurrenceSchema = z.object({
  frequency: z.enum(FREQUENCIES),
  interval: z.int().min(1).max(MAX_RECURRENCE_INTERVAL),
  /** For a weekly schedule. Defaults to the weekday of `anchorDate`. */
  weekdays: z.array(weekdaySchema).min(1).optional(),
  basis: z.enum(['schedule', 'completion']),
  /** Occurrences are computed from this date, so a short month does not shift later ones. */
  anchorDate: localDateSchema,
  /** The occurrence that this instance represents. May be unset on the first instance. */
  occurrenceDate: localDateSchema.optional(),
  /** Wall-clock start of each occurrence's time slot. */
  startTime: clockTimeSchema.optional(),
  /** The slot length to use after an instance whose own slot was cleared. */
  durationMin: z.int().min(0).optional(),
  /** Days from each occurrence to its due date. Defaults to 0. */
  dueOffsetDays: z.int().min(0).optional(),
});

export type Recurrence = z.infer<typeof recurrenceSchema>;

/** The fields that the user chooses. */
export type RecurrenceRule = Omit<Recurrence, 'occurrenceDate' | 'durationMin' | 'dueOffsetDays'>;
