import { z } from 'zod';

import { MAX_TITLE_LENGTH } from '@Constants/limits';
import { orderSchema } from '@Domain/Records/order';
import { syncedRecordSchema } from '@Domain/Records/syncedRecord';

export const areaSchema = syncedRecordSchema.extend({
  title: z.string().max(MAX_TITLE_LENGTH),
  order: orderSchema,
});

export type Area = z.infer<typeof areaSchema>;
