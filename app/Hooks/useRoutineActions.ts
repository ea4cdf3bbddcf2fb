import { useMemo } from 'react';

import { useRuntime } from '@Contexts/RuntimeContext';
import type { RecordChange } from '@Domain/Records/recordTypes';
import type { CommandContext } from '@Domain/Records/syncedRecord';
import type { Routine } from '@Domain/Routines/routine';
import { updateRoutine } from '@Domain/Routines/routineCommands';
import type { RoutineDay } from '@Domain/Routines/routineDay';
import type { DailyTotal } from '@Domain/Routines/routineLog';
import { quoteTitle } from '@Domain/Text/quoteTitle';
import { toLocalDate } from '@Domain/Time/instant';
import type { LocalDate } from '@Domain/Time/localDate';
import type { Commit } from '@Store/commit';
import { loadRoutineDay } from '@Store/routineHistory';
import { createCheckInCommand, createReplaceDayCommand } from '@Store/routineLogging';

import { useCommand } from './useCommand';

type RoutineCommand = (
  routine: Routine,
  commandContext: CommandContext,
  currentDay: RoutineDay,
) => RecordChange[];

/** Each action applies to the routine's current version, and returns `undefined` if saving failed. */
interface RoutineActions {
  executeRoutineCommand: (
    routineId: string,
    command: RoutineCommand,
    undoMessage?: string,
  ) => Commit | undefined;
  addCheckIn: (routineId: string, date: LocalDate, undoMessage: string) => Commit | undefined;
  replaceDay: (
    routineId: string,
    date: LocalDate,
    total: DailyTotal,
    undoMessage: string,
  ) => Commit | undefined;
  restoreRoutine: (routine: Routine) => Commit | undefined;
}

export function useRoutineActions(): RoutineActions {
  const { database } = useRuntime();
  const executeCommand = useCommand();
  return useMemo(() => {
    const executeRoutineCommand: RoutineActions['executeRoutineCommand'] = (
      routineId,
      command,
      undoMessage,
    ) =>
      executeCommand(({ routines }, commandContext) => {
        const routine = routines.get(routineId);
        if (!routine) return [];
        const today = toLocalDate(commandContext.now);
        return command(routine, commandContext, loadRoutineDay(database, routine, today, today));
      }, undoMessage);
    return {
      executeRoutineCommand,
      addCheckIn: (routineId, date, undoMessage) =>
        executeCommand(createCheckInCommand(database, routineId, date), undoMessage),
      replaceDay: (routineId, date, total, undoMessage) =>
        executeCommand(createReplaceDayCommand(database, routineId, date, total), undoMessage),
      restoreRoutine: ({ id, title }) =>
        executeRoutineCommand(
          id,
          (routine, _commandContext, currentDay) =>
            updateRoutine(routine, { archived: false }, currentDay),
          `Restored ${quoteTitle(title)}`,
        ),
    };
  }, [database, executeCommand]);
}
