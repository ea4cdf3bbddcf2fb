import { z } from 'zod';

import { idSchema, syncedRecordSchema } from '@Domain/Records/syncedRecord';

const perspectiveFilterSchema = z.object({
  contextIds: z.array(idSchema),
  projectIds: z.array(idSchema),
  areaIds: z.array(idSchema),
  dueWithinDays: z.int().min(0).optional(),
  flagged: z.boolean().optional(),
  maxEstimate: z.int().positive().optional(),
});

export const perspectiveSchema = syncedRecordSchema.extend({
  name: z.string(),
  filter: perspectiveFilterSchema,
});

export type Perspective = z.infer<typeof perspectiveSchema>;
