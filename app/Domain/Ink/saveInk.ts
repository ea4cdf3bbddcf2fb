import { UserFacingError } from '@Domain/Errors/userFacingError';
import type { RecordChange } from '@Domain/Records/recordTypes';
import { createSyncedRecord, type CommandContext } from '@Domain/Records/syncedRecord';

import { MAX_INK_DATA_LENGTH, MAX_INK_SIZE_KB, type Ink } from './ink';

/** @throws UserFacingError if `data` is longer than `MAX_INK_DATA_LENGTH`. */
export function saveInk(
  { id, data }: Pick<Ink, 'id' | 'data'>,
  storedInk: Ink | undefined,
  commandContext: CommandContext,
): RecordChange[] {
  if (data.length > MAX_INK_DATA_LENGTH) {
    throw new UserFacingError(
      `A task holds up to ${MAX_INK_SIZE_KB} KB of handwriting. Erase some to keep writing.`,
    );
  }
  return [
    { type: 'ink', record: { ...(storedInk ?? createSyncedRecord(commandContext)), id, data } },
  ];
}
