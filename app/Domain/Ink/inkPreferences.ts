import { z } from 'zod';

import { penColorSchema } from './inkDocument';

export const inkPreferencesSchema = z.object({
  penColor: penColorSchema.catch('standard'),
  /** Palm rejection. Each stylus stroke enables it, and the user can disable it. */
  isStylusOnly: z.boolean().catch(false),
});

export type InkPreferences = z.infer<typeof inkPreferencesSchema>;
