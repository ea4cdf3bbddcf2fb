import { z } from 'zod';

import {
  createSyncedRecord,
  idSchema,
  syncedRecordSchema,
  type CommandContext,
} from '@Domain/Records/syncedRecord';
import { instantSchema, MINUTE_MS } from '@Domain/Time/instant';

const MAX_PHASE_MIN = 24 * 60;
const MAX_CYCLE_COUNT = 100;

const phaseMinSchema = z.int().positive().max(MAX_PHASE_MIN);

const workIntervalSchema = z
  .object({ start: instantSchema, end: instantSchema, taskId: idSchema.optional() })
  .refine(
    ({ start, end }) => end >= start && end - start <= MAX_PHASE_MIN * MINUTE_MS,
    `end must be 0 to ${MAX_PHASE_MIN} minutes after start`,
  );

/**
 * A session as it was at `checkpointAt`. Only user actions write it; `advanceSession` derives any
 * later state from the clock.
 */
export const focusSessionSchema = syncedRecordSchema.extend({
  /** The task that further work is credited to. */
  taskId: idSchema.optional(),
  startedAt: instantSchema,
  workMin: phaseMinSchema,
  breakMin: phaseMinSchema,
  cyclesPlanned: z.int().positive().max(MAX_CYCLE_COUNT),
  cyclesDone: z.int().min(0),
  focusedMin: z.int().min(0),
  state: z.enum(['running', 'paused', 'break', 'finished', 'abandoned']),
  checkpointAt: instantSchema,
  /** The position in the planned sequence of phases. A pause holds it and a skip moves it forward. */
  offsetMs: z.int().min(0),
  workIntervals: z.array(workIntervalSchema),
  /** Set when the user leaves the summary or starts another session. */
  isClosed: z.boolean(),
});

export type FocusSession = z.infer<typeof focusSessionSchema>;
export type WorkInterval = z.infer<typeof workIntervalSchema>;
export type FocusPlan = Pick<FocusSession, 'workMin' | 'breakMin' | 'cyclesPlanned'>;
export type FocusSetup = FocusPlan & Pick<FocusSession, 'taskId'>;

export function buildFocusSession(setup: FocusSetup, commandContext: CommandContext): FocusSession {
  return {
    ...createSyncedRecord(commandContext),
    startedAt: commandContext.now,
    cyclesDone: 0,
    focusedMin: 0,
    state: 'running',
    checkpointAt: commandContext.now,
    offsetMs: 0,
    workIntervals: [],
    isClosed: false,
    ...setup,
  };
}

export function isCountingDown({ state }: FocusSession): boolean {
  return state === 'running' || state === 'break';
}

export function isSessionActive(session: FocusSession): boolean {
  return isCountingDown(session) || session.state === 'paused';
}
