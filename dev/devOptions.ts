import { z } from 'zod';

import { SYNC_FAILURES } from '@Domain/Sync/syncError';

/** The values of each option, the default first. */
export const DEV_OPTION_VALUES = {
  scenario: ['first-launch', 'empty', 'sample', 'large'],
  eventFixture: ['sample', 'none', 'morning'],
  networkState: ['online', 'offline'],
  cloudState: ['available', 'slow', ...SYNC_FAILURES],
  calendarPermission: ['granted', 'denied', 'undetermined'],
  notificationPermission: ['granted', 'denied', 'undetermined'],
  entitlement: ['trial', 'trial-ending', 'paid', 'lapsed', 'none'],
  /** The first five are the result of a purchase. The last two apply to every store request. */
  storeResponse: [
    'purchased',
    'pending',
    'canceled',
    'failed',
    'hang',
    'unavailable',
    'unresponsive',
  ],
} as const;

function createOptionSchema<const Values extends readonly [string, ...string[]]>(
  values: Values,
): z.ZodType<Values[number]> {
  return z.literal(values).prefault(values[0]);
}

export const devOptionsSchema = z.object({
  scenario: createOptionSchema(DEV_OPTION_VALUES.scenario),
  eventFixture: createOptionSchema(DEV_OPTION_VALUES.eventFixture),
  networkState: createOptionSchema(DEV_OPTION_VALUES.networkState),
  cloudState: createOptionSchema(DEV_OPTION_VALUES.cloudState),
  calendarPermission: createOptionSchema(DEV_OPTION_VALUES.calendarPermission),
  notificationPermission: createOptionSchema(DEV_OPTION_VALUES.notificationPermission),
  entitlement: createOptionSchema(DEV_OPTION_VALUES.entitlement),
  storeResponse: createOptionSchema(DEV_OPTION_VALUES.storeResponse),
  /** The local time at which the clock starts, such as `2027-03-10T08:50`. */
  now: z.iso.datetime({ local: true }).optional(),
  /** Starts the app as if this text had been shared to it. */
  sharedText: z.string().optional(),
  /** Starts the app as if this daybraid:// link had been opened. */
  link: z.string().optional(),
});

export type DevOptions = z.infer<typeof devOptionsSchema>;
