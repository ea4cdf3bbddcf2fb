import { advanceSession } from '@Domain/Focus/advanceSession';
import { buildFocusSession, type FocusSession } from '@Domain/Focus/focusSession';
import { createSyncedRecord } from '@Domain/Records/syncedRecord';
import { buildRoutine, type Routine } from '@Domain/Routines/routine';
import type { RoutineLog } from '@Domain/Routines/routineLog';
import { listWeekdays, type LocalDate } from '@Domain/Time/localDate';

import { SEED_COMMAND_CONTEXT } from './recordFactories';

/** Defaults to a daily yes/no routine. Its schedule starts on the date of `createdAt`. */
export function createRoutine(fields: Partial<Routine> = {}): Routine {
  return buildRoutine(
    { title: 'Routine', type: 'yesno', icon: 'leaf', days: listWeekdays(0), ...fields },
    { ...SEED_COMMAND_CONTEXT, now: fields.createdAt ?? SEED_COMMAND_CONTEXT.now },
  );
}

export function createRoutineLog(
  routineId: string,
  date: LocalDate,
  fields: Partial<RoutineLog> = {},
): RoutineLog {
  return { ...createSyncedRecord(SEED_COMMAND_CONTEXT), routineId, date, value: 1, ...fields };
}

/** Defaults to a session of four 25/5 cycles, as it is stored at `startedAt`. */
export function createFocusSession(fields: Partial<FocusSession> = {}): FocusSession {
  return buildFocusSession(
    { workMin: 25, breakMin: 5, cyclesPlanned: 4, ...fields },
    { ...SEED_COMMAND_CONTEXT, now: fields.startedAt ?? SEED_COMMAND_CONTEXT.now },
  );
}

export function createFinishedFocusSession(fields: Partial<FocusSession> = {}): FocusSession {
  return { ...advanceSession(createFocusSession(fields), Infinity), isClosed: true };
}
