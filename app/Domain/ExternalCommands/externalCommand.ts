import { z } from 'zod';

import { idSchema } from '@Domain/Records/syncedRecord';
import { instantSchema, MINUTE_MS, type Instant } from '@Domain/Time/instant';
import { localDateSchema } from '@Domain/Time/localDate';

const taskReferenceSchema = z.object({ taskId: idSchema });

const screenTargetSchema = z.union([
  z.object({ name: z.literal('Today') }),
  z.object({ name: z.literal(['WeeklyReview', 'Routines', 'Focus']) }),
  z.object({ name: z.literal('TaskDetail'), params: taskReferenceSchema }),
]);

const commandBodySchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('openScreen'), payload: screenTargetSchema }),
  z.object({ type: z.literal('completeTask'), payload: taskReferenceSchema }),
  z.object({ type: z.literal('snoozeTask'), payload: taskReferenceSchema }),
  z.object({
    type: z.literal('logRoutine'),
    // `date` defaults to the local date of `createdAt`.
    payload: z.object({ routineId: idSchema, date: localDateSchema.optional() }),
  }),
]);

/** An action that the user took outside the app's screens. `id` identifies that one action. */
export const externalCommandSchema = commandBodySchema.and(
  z.object({ id: idSchema, createdAt: instantSchema }),
);

export type ScreenTarget = z.infer<typeof screenTargetSchema>;
export type CommandBody = z.infer<typeof commandBodySchema>;
export type ExternalCommand = z.infer<typeof externalCommandSchema>;

/** A late change of screen would surprise the user. Commands that change records never expire. */
export function isCommandExpired({ type, createdAt }: ExternalCommand, now: Instant): boolean {
  return type === 'openScreen' && now - createdAt > MINUTE_MS;
}
