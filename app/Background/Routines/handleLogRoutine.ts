import type { RecordChange } from '@Domain/Records/recordTypes';
import type { CommandContext } from '@Domain/Records/syncedRecord';
import { toLocalDate } from '@Domain/Time/instant';
import type { LocalDate } from '@Domain/Time/localDate';
import { createCheckInCommand } from '@Store/routineLogging';
import type { StoreRuntime } from '@Store/storeRuntime';

/** Handles the external `logRoutine` command. `date` defaults to the date of `commandContext.now`. */
export function handleLogRoutine(
  { database, recordStore }: StoreRuntime,
  { routineId, date }: { routineId: string; date?: LocalDate },
  commandContext: CommandContext,
): RecordChange[] {
  const logDate = date ?? toLocalDate(commandContext.now);
  return createCheckInCommand(database, routineId, logDate)(recordStore.getState(), commandContext);
}
