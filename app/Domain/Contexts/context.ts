import { z } from 'zod';

import type { IconName } from '@Constants/icons';
import {
  createSyncedRecord,
  syncedRecordSchema,
  type CommandContext,
} from '@Domain/Records/syncedRecord';
import { clockTimeSchema } from '@Domain/Time/instant';
import { weekdaySchema } from '@Domain/Time/localDate';

const availabilityWindowSchema = z.object({
  weekdays: z.array(weekdaySchema).min(1),
  startTime: clockTimeSchema,
  endTime: clockTimeSchema,
});

export const contextSchema = syncedRecordSchema.extend({
  name: z.string().min(1),
  icon: z.string(),
  /** The hours in which the planner may propose this context's tasks. */
  availabilityWindow: availabilityWindowSchema.optional(),
});

export type Context = z.infer<typeof contextSchema>;
export type AvailabilityWindow = z.infer<typeof availabilityWindowSchema>;

const ICONS_BY_NAME = new Map<string, IconName>([
  ['calls', 'call'],
  ['phone', 'call'],
  ['computer', 'laptop'],
  ['email', 'mail'],
  ['errands', 'cart'],
  ['home', 'home'],
  ['office', 'business'],
  ['work', 'briefcase'],
  ['campus', 'school'],
  ['reading', 'book'],
]);

export function getDefaultContextIcon(name: string): IconName {
  return ICONS_BY_NAME.get(name) ?? 'pricetag';
}

/** Returns one lowercase word without the `@`, so that capture can match it. */
export function normalizeContextName(name: string): string {
  return name
    .trim()
    .replace(/^@+\s*/, '')
    .replace(/\s+/g, '-')
    .normalize('NFC')
    .toLowerCase();
}

export function buildContext(name: string, commandContext: CommandContext): Context {
  const normalizedName = normalizeContextName(name);
  return {
    ...createSyncedRecord(commandContext),
    name: normalizedName,
    icon: getDefaultContextIcon(normalizedName),
  };
}
