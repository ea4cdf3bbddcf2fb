import { deleteConflict, insertConflicts } from '@Database/conflictQueries';
import type { SyncConflict } from '@Domain/Sync/conflict';

import type { Commit } from './commit';
import { commitChanges } from './commitChanges';
import type { StoreRuntime } from './storeRuntime';
import { undoCommit } from './undoCommit';

export type ConflictResolution = 'restore' | 'discard';

/** Removes `conflict`. `restore` also commits its version as a new edit, which then syncs. */
export function resolveConflict(
  runtime: StoreRuntime,
  conflict: SyncConflict,
  resolution: ConflictResolution,
): Commit {
  return commitChanges(runtime, resolution === 'restore' ? [conflict] : [], 'local', {
    writeLocalRows: () => deleteConflict(runtime.database, conflict),
  });
}

/** Saves `conflict` again first, so that its version exists at every step. */
export function undoResolution(
  runtime: StoreRuntime,
  conflict: SyncConflict,
  commit: Commit,
): void {
  runtime.database.runTransaction(() => insertConflicts(runtime.database, [conflict]));
  undoCommit(runtime, commit);
}
