import { readLogsOnDate } from '@Database/routineQueries';
import { addLog, deleteLogs, getCheckInAmount } from '@Domain/Routines/logCommands';
import type { DailyTotal } from '@Domain/Routines/routineLog';
import { toLocalDate } from '@Domain/Time/instant';
import type { LocalDate } from '@Domain/Time/localDate';
import type { SqlDatabase } from '@Services/SqlDatabase/SqlDatabase';

import { loadRoutineDay } from './routineHistory';
import type { Command } from './runCommand';

/**
 * The one-tap log of screens, notifications and widgets; see `getCheckInAmount`. It changes nothing
 * if the routine is deleted or archived.
 */
export function createCheckInCommand(
  database: SqlDatabase,
  routineId: string,
  date: LocalDate,
): Command {
  return ({ routines }, commandContext) => {
    const routine = routines.get(routineId);
    if (!routine || routine.archived) return [];
    const day = loadRoutineDay(database, routine, date, toLocalDate(commandContext.now));
    return addLog(routineId, date, { value: getCheckInAmount(routine, day) }, commandContext);
  };
}

/** Replaces the logs of `date` with `total`. */
export function createReplaceDayCommand(
  database: SqlDatabase,
  routineId: string,
  date: LocalDate,
  total: DailyTotal,
): Command {
  return (_records, commandContext) => [
    ...deleteLogs(readLogsOnDate(database, routineId, date), commandContext.now),
    ...addLog(routineId, date, total, commandContext),
  ];
}
