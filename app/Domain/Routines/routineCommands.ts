import type { RecordChange } from '@Domain/Records/recordTypes';
import { markDeleted, type CommandContext } from '@Domain/Records/syncedRecord';
import type { Instant } from '@Domain/Time/instant';
import { addDays } from '@Domain/Time/localDate';

import { deleteLogs, stopRoutineTimer } from './logCommands';
import { buildRoutine, type Routine, type RoutineFields } from './routine';
import type { RoutineDay } from './routineDay';
import type { RoutineLog } from './routineLog';

export function addRoutine(fields: RoutineFields, commandContext: CommandContext): RecordChange[] {
  return [{ type: 'routine', record: buildRoutine(fields, commandContext) }];
}

/** A day that has its result keeps it, so a schedule change then starts on the next day. */
function hasResult({ status }: RoutineDay): boolean {
  return status === 'success' || status === 'failure';
}

/** Applies `patch`, and records a change of the due days or the target in `scheduleHistory`. */
export function updateRoutine(
  routine: Routine,
  patch: Partial<Omit<RoutineFields, 'type'> & Pick<Routine, 'archived' | 'timerStartedAt'>>,
  currentDay: RoutineDay,
): [RecordChange<'routine'>] {
  const record = { ...routine, ...patch };
  const effectiveFrom = hasResult(currentDay) ? addDays(currentDay.date, 1) : currentDay.date;
  const days = record.archived ? [] : record.days;
  const scheduleHistory = routine.scheduleHistory.filter(
    (schedule) => schedule.effectiveFrom < effectiveFrom,
  );
  const previousSchedule = scheduleHistory.at(-1);
  if (previousSchedule?.days.join() !== days.join() || previousSchedule.target !== record.target) {
    scheduleHistory.push({ effectiveFrom, days, target: record.target });
  }
  return [{ type: 'routine', record: { ...record, scheduleHistory } }];
}

/** Logs a running timer first. No day is due while archived, so the streak is kept. */
export function archiveRoutine(
  routine: Routine,
  commandContext: CommandContext,
  currentDay: RoutineDay,
): RecordChange[] {
  return [
    ...stopRoutineTimer(routine, commandContext),
    ...updateRoutine(routine, { archived: true, timerStartedAt: undefined }, currentDay),
  ];
}

export function deleteRoutine(
  routine: Routine,
  logs: readonly RoutineLog[],
  now: Instant,
): RecordChange[] {
  return [{ type: 'routine', record: markDeleted(routine, now) }, ...deleteLogs(logs, now)];
}
