import { z } from 'zod';

import { MAX_TITLE_LENGTH } from '@Constants/limits';
import { syncedRecordSchema } from '@Domain/Records/syncedRecord';
import { clockTimeSchema } from '@Domain/Time/instant';
import { localDateSchema, weekdaySchema } from '@Domain/Time/localDate';

export const classEntrySchema = syncedRecordSchema.extend({
  title: z.string().max(MAX_TITLE_LENGTH),
  weekday: weekdaySchema,
  start: clockTimeSchema,
  end: clockTimeSchema,
  location: z.string().optional(),
  /** A name from `CLASS_COLORS`. */
  color: z.string(),
  startDate: localDateSchema.optional(),
  endDate: localDateSchema.optional(),
  weekInterval: z.int().min(1).max(52),
  excludedDates: z.array(localDateSchema),
});

export type ClassEntry = z.infer<typeof classEntrySchema>;
