import { insertConflicts } from '@Database/conflictQueries';
import type { RecordChange } from '@Domain/Records/recordTypes';
import { isConflict, type SyncConflict } from '@Domain/Sync/conflict';
import type { Commit } from '@Store/commit';
import { commitChanges } from '@Store/commitChanges';
import type { StoreRuntime } from '@Store/storeRuntime';

function findConflicts({ changes }: Commit, ownDeviceIds: readonly string[]): SyncConflict[] {
  return changes.flatMap(({ type, record, previousRecord }) =>
    previousRecord && isConflict(previousRecord, record, ownDeviceIds)
      ? ({ type, record: previousRecord } as SyncConflict)
      : [],
  );
}

/** Stores the newer of each pair of versions. The same transaction saves local edits that lose. */
export function mergeRecords(
  runtime: StoreRuntime,
  remoteRecords: readonly RecordChange[],
  ownDeviceIds: readonly string[],
): void {
  commitChanges(runtime, remoteRecords, 'remote', {
    writeLocalRows: (commit) =>
      insertConflicts(runtime.database, findConflicts(commit, ownDeviceIds)),
  });
}
