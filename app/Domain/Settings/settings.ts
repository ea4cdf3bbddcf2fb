import { z } from 'zod';

import { MAX_ESTIMATE_MIN } from '@Constants/limits';
import { ACCENT_NAMES } from '@Constants/palette';
import { clockTimeSchema } from '@Domain/Time/instant';
import { weekdaySchema } from '@Domain/Time/localDate';

/** A missing or invalid field takes its default without affecting the other fields. */
export const settingsSchema = z.object({
  theme: z.enum(['system', 'light', 'dark']).catch('system'),
  accent: z.enum(ACCENT_NAMES).catch('indigo'),
  defaultEstimateMin: z.int().positive().max(MAX_ESTIMATE_MIN).catch(30),
  /** How capture reads numeric dates. Unset until the user chooses. */
  dateOrder: z.enum(['dayFirst', 'monthFirst']).optional().catch(undefined),
  hiddenCalendarIds: z.array(z.string()).catch([]),
  planningStartTime: clockTimeSchema.catch('08:00'),
  planningEndTime: clockTimeSchema.catch('21:00'),
  isDigestEnabled: z.boolean().catch(true),
  digestTime: clockTimeSchema.catch('07:30'),
  reviewWeekday: weekdaySchema.catch(5),
  isReviewReminderEnabled: z.boolean().catch(true),
  reviewReminderTime: clockTimeSchema.catch('16:00'),
  focusWorkMin: z.int().positive().catch(25),
  focusBreakMin: z.int().positive().catch(5),
  focusCycleCount: z.int().positive().catch(4),
});

export type Settings = z.infer<typeof settingsSchema>;
