import type { RecordChange } from '@Domain/Records/recordTypes';
import { createSyncedRecord, markDeleted, type CommandContext } from '@Domain/Records/syncedRecord';
import { MINUTE_MS, toLocalDate, type Instant } from '@Domain/Time/instant';
import type { LocalDate } from '@Domain/Time/localDate';

import { MAX_DURATION_MIN, roundAmount } from './amount';
import type { Routine } from './routine';
import type { RoutineDay } from './routineDay';
import type { DailyTotal, RoutineLog } from './routineLog';

/** Adds `total` to the day. An empty `total` creates no log. */
export function addLog(
  routineId: string,
  date: LocalDate,
  total: DailyTotal,
  commandContext: CommandContext,
): RecordChange<'routineLog'>[] {
  if (total.value === 0 && !total.isSkipped) return [];
  const record = { ...createSyncedRecord(commandContext), routineId, date, ...total };
  return [{ type: 'routineLog', record }];
}

export function deleteLogs(logs: readonly RoutineLog[], now: Instant): RecordChange[] {
  return logs.map((log) => ({ type: 'routineLog', record: markDeleted(log, now) }));
}

/**
 * Returns the amount that one tap adds to `day`: the increment of a quantity routine, and
 * otherwise what remains of the target. It is 0 for an avoid routine, so a tap never logs a slip.
 */
export function getCheckInAmount(routine: Routine, day: RoutineDay): number {
  if (routine.type === 'avoid') return 0;
  if (routine.type === 'quantity') return routine.increment ?? 1;
  return roundAmount(Math.max(0, day.target - day.value));
}

/** The result is never negative, and at most `MAX_DURATION_MIN` for a forgotten timer. */
export function getTimerElapsedMs(timerStartedAt: Instant, now: Instant): number {
  return Math.min(Math.max(0, now - timerStartedAt), MAX_DURATION_MIN * MINUTE_MS);
}

export function startRoutineTimer(routine: Routine, { now }: CommandContext): RecordChange[] {
  if (routine.timerStartedAt !== undefined) return [];
  return [{ type: 'routine', record: { ...routine, timerStartedAt: now } }];
}

/**
 * Logs the elapsed minutes on the date that the timer started. The log's id derives from
 * `timerStartedAt`, so stopping the same timer on two devices logs it once.
 */
export function stopRoutineTimer(routine: Routine, { now }: CommandContext): RecordChange[] {
  const { id, timerStartedAt } = routine;
  if (timerStartedAt === undefined) return [];
  const value = roundAmount(getTimerElapsedMs(timerStartedAt, now) / MINUTE_MS);
  const createId = (): string => `${id}:timer:${timerStartedAt}`;
  const logChanges = addLog(id, toLocalDate(timerStartedAt), { value }, { now, createId });
  return [
    { type: 'routine', record: { ...routine, timerStartedAt: undefined } },
    ...logChanges.map((change) => ({ ...change, hasDerivedId: true })),
  ];
}
