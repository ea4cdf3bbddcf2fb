import { z } from 'zod';

/** The values of each option, the default first. */
export const DEV_OPTION_VALUES = {
  scenario: ['first-launch', 'empty', 'sample', 'large'],
  eventFixture: ['sample', 'none', 'morning'],
  calendarPermission: ['granted', 'denied', 'undetermined'],
} as const;

function createOptionSchema<const Values extends readonly [string, ...string[]]>(
  values: Values,
): z.ZodType<Values[number]> {
  return z.literal(values).prefault(values[0]);
}

export const devOptionsSchema = z.object({
  scenario: createOptionSchema(DEV_OPTION_VALUES.scenario),
  eventFixture: createOptionSchema(DEV_OPTION_VALUES.eventFixture),
  calendarPermission: createOptionSchema(DEV_OPTION_VALUES.calendarPermission),
  /** The local time at which the clock starts, such as `2027-03-10T08:50`. */
  now: z.iso.datetime({ local: true }).optional(),
});

export type DevOptions = z.infer<typeof devOptionsSchema>;
