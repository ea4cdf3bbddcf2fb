import { z } from 'zod';

import { idSchema } from '@Domain/Records/syncedRecord';
import { instantSchema, MINUTE_MS, type Instant } from '@Domain/Time/instant';
import { localDateSchema } from '@Domain/Time/localDate';

const taskReferenceSchema = z.object({ taskId: idSchema });
const routineReferenceSchema = z.object({ routineId: idSchema });

const screenTargetSchema = z.union([
  z.object({ name: z.literal('Today') }),
  z.object({ name: z.literal('Inbox') }),
  z.object({ name: z.literal(['WeeklyReview', 'Routines', 'Focus']) }),
  z.object({ name: z.literal('TaskDetail'), params: taskReferenceSchema }),
  z.object({ name: z.literal('RoutineDetail'), params: routineReferenceSchema }),
]);

export const commandBodySchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('openScreen'), payload: screenTargetSchema }),
  z.object({ type: z.literal('openCapture'), payload: z.object({ text: z.string().optional() }) }),
  z.object({ type: z.literal('captureDictation'), payload: z.object({ text: z.string() }) }),
  z.object({
    type: z.literal('captureShare'),
    payload: z.object({ text: z.string(), title: z.string().optional() }),
  }),
  z.object({ type: z.literal('completeTask'), payload: taskReferenceSchema }),
  z.object({ type: z.literal('snoozeTask'), payload: taskReferenceSchema }),
  z.object({
    type: z.literal('logRoutine'),
    // `date` defaults to the local date of `createdAt`.
    payload: routineReferenceSchema.extend({ date: localDateSchema.optional() }),
  }),
  z.object({ type: z.literal('startFocus'), payload: z.object({}) }),
  z.object({
    type: z.literal('updateFocus'),
    payload: z.object({ transition: z.enum(['pause', 'resume', 'skip']) }),
  }),
]);

export const commandHeaderSchema = z.object({ id: idSchema, createdAt: instantSchema });

/** An action that the user took outside the app's screens. `id` identifies that one action. */
export const externalCommandSchema = commandBodySchema.and(commandHeaderSchema);

export type ScreenTarget = z.infer<typeof screenTargetSchema>;
export type CommandBody = z.infer<typeof commandBodySchema>;
export type ExternalCommand = z.infer<typeof externalCommandSchema>;

/** Starts the id of every command that the watch sends. */
export const WATCH_ID_PREFIX = 'watch:';

/** A late change of screen or timer would surprise the user. Other commands never expire. */
const EXPIRING_TYPES: readonly CommandBody['type'][] = [
  'openScreen',
  'openCapture',
  'startFocus',
  'updateFocus',
];

export function isCommandExpired({ type, createdAt }: ExternalCommand, now: Instant): boolean {
  return EXPIRING_TYPES.includes(type) && now - createdAt > MINUTE_MS;
}
