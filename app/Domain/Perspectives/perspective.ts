import { z } from 'zod';

import { idSchema, syncedRecordSchema } from '@Domain/Records/syncedRecord';

/** A task must satisfy every field that is set, and any one id of a list. */
const perspectiveFilterSchema = z.object({
  contextIds: z.array(idSchema),
  projectIds: z.array(idSchema),
  areaIds: z.array(idSchema),
  /** Days after today. Overdue tasks match too. */
  dueWithinDays: z.int().min(0).optional(),
  flagged: z.boolean().optional(),
  /** Minutes. A task with neither an estimate nor a time slot does not match. */
  maxEstimate: z.int().positive().optional(),
});

export const perspectiveSchema = syncedRecordSchema.extend({
  name: z.string(),
  filter: perspectiveFilterSchema,
});

export type Perspective = z.infer<typeof perspectiveSchema>;
export type PerspectiveFilter = z.infer<typeof perspectiveFilterSchema>;

export const EMPTY_FILTER: PerspectiveFilter = { contextIds: [], projectIds: [], areaIds: [] };
