import type { z } from 'zod';

import { syncedRecordSchema } from '@Domain/Records/syncedRecord';
import { instantSchema, type Instant } from '@Domain/Time/instant';
import { addMonths, toUtcDate } from '@Domain/Time/localDate';

/** Each device creates at most one. The earliest `startedAt` applies to all synced devices. */
export const trialSchema = syncedRecordSchema.extend({ startedAt: instantSchema });

export type Trial = z.infer<typeof trialSchema>;

const TRIAL_MONTH_COUNT = 12;

/** Counts in UTC, so that the result is the same in every time zone. */
export function getTrialEnd(startedAt: Instant): Instant {
  const startDate = toUtcDate(startedAt);
  return startedAt + Date.parse(addMonths(startDate, TRIAL_MONTH_COUNT)) - Date.parse(startDate);
}
