import type { z } from 'zod';

import { syncedRecordSchema } from '@Domain/Records/syncedRecord';
import { instantSchema } from '@Domain/Time/instant';

/** Each device creates at most one. The earliest `startedAt` applies to all synced devices. */
export const trialSchema = syncedRecordSchema.extend({ startedAt: instantSchema });

export type Trial = z.infer<typeof trialSchema>;
