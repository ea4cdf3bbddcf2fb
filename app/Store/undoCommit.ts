import { readStoredVersions } from '@Database/recordQueries';
import { UserFacingError } from '@Domain/Errors/userFacingError';
import type { RecordChange, RecordType } from '@Domain/Records/recordTypes';
import { markDeleted } from '@Domain/Records/syncedRecord';
import type { Instant } from '@Domain/Time/instant';

import type { AppliedChange, Commit } from './commit';
import { commitChanges } from './commitChanges';
import type { StoreRuntime } from './storeRuntime';

function invertChange<Type extends RecordType>(
  { type, record, previousRecord }: AppliedChange<Type>,
  now: Instant,
): RecordChange<Type> {
  return { type, record: previousRecord ?? markDeleted(record, now) };
}

/**
 * Commits the versions that `commit` replaced, as a new change.
 * @throws UserFacingError if any of its records has changed since; nothing is undone then.
 */
export function undoCommit(runtime: StoreRuntime, commit: Commit): void {
  const hasChangedSince = commit.changes.some(({ type, record }) => {
    const storedRecord = readStoredVersions(runtime.database, type, [record.id]).get(record.id);
    return (
      storedRecord?.updatedAt !== record.updatedAt ||
      storedRecord.updatedByDeviceId !== record.updatedByDeviceId
    );
  });
  if (hasChangedSince) throw new UserFacingError('It has been changed again since then.');
  const now = runtime.services.clock.getNow();
  commitChanges(
    runtime,
    commit.changes.map((change) => invertChange(change, now)),
    'local',
  );
}
