import { z } from 'zod';

import { MAX_TITLE_LENGTH } from '@Constants/limits';
import {
  createSyncedRecord,
  syncedRecordSchema,
  type CommandContext,
} from '@Domain/Records/syncedRecord';
import { compareStrings } from '@Domain/Text/compareStrings';
import { clockTimeSchema, instantSchema, toLocalDate } from '@Domain/Time/instant';
import { localDateSchema, weekdaySchema, type LocalDate } from '@Domain/Time/localDate';

const routineScheduleSchema = z.object({
  effectiveFrom: localDateSchema,
  /** Empty while the routine is archived. */
  days: z.array(weekdaySchema),
  target: z.number().positive().optional(),
});

export const routineSchema = syncedRecordSchema.extend({
  title: z.string().max(MAX_TITLE_LENGTH),
  type: z.enum(['yesno', 'quantity', 'duration', 'avoid']),
  icon: z.string(),
  /** An amount of `unit` for a quantity routine, and minutes for a duration routine. */
  target: z.number().positive().optional(),
  unit: z.string().optional(),
  /** The amount that one check-in adds to a quantity routine. Unset means 1. */
  increment: z.number().positive().optional(),
  days: z.array(weekdaySchema).min(1),
  /** Every version of `days` and `target`, oldest first. Days are scored from this alone. */
  scheduleHistory: z.array(routineScheduleSchema).min(1),
  reminderTime: clockTimeSchema.optional(),
  timerStartedAt: instantSchema.optional(),
  archived: z.boolean(),
});

export type Routine = z.infer<typeof routineSchema>;
export type RoutineType = Routine['type'];

/** The fields that the form edits. */
export type RoutineFields = Pick<
  Routine,
  'title' | 'type' | 'icon' | 'target' | 'unit' | 'increment' | 'days' | 'reminderTime'
>;

export function buildRoutine(fields: RoutineFields, commandContext: CommandContext): Routine {
  const { days, target } = fields;
  return {
    ...createSyncedRecord(commandContext),
    scheduleHistory: [{ effectiveFrom: toLocalDate(commandContext.now), days, target }],
    archived: false,
    ...fields,
  };
}

/** The local date of creation, which a later time zone change does not move. */
export function getCreationDate({ scheduleHistory, createdAt }: Routine): LocalDate {
  return scheduleHistory[0]?.effectiveFrom ?? toLocalDate(createdAt);
}

export function hasTarget(type: RoutineType): boolean {
  return type === 'quantity' || type === 'duration';
}

/** Returns the routines whose `archived` field equals `archived`, oldest first. */
export function selectRoutines(
  routines: ReadonlyMap<string, Routine>,
  { archived }: Pick<Routine, 'archived'>,
): Routine[] {
  return [...routines.values()]
    .filter((routine) => routine.archived === archived)
    .sort(
      (first, second) => first.createdAt - second.createdAt || compareStrings(first.id, second.id),
    );
}
