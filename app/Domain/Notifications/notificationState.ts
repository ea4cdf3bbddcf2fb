import { z } from 'zod';

import { instantSchema } from '@Domain/Time/instant';

const notificationIssueSchema = z.enum(['undetermined', 'denied', 'inexact', 'failed']);

/** Why notifications do not arrive, or not on time. */
export type NotificationIssue = z.infer<typeof notificationIssueSchema>;

export const notificationStateSchema = z.object({
  issue: notificationIssueSchema.optional().catch(undefined),
  /** The issue whose banner the user closed on Today. */
  dismissedIssue: notificationIssueSchema.optional().catch(undefined),
  /** The trigger times of the last delivered digest and the scheduled ones, in ascending order. */
  digestTimes: z.array(instantSchema).catch([]),
});

export type NotificationState = z.infer<typeof notificationStateSchema>;
