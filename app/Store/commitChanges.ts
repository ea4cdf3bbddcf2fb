import { readStoredVersions, writeRecords } from '@Database/recordQueries';
import type { RecordChange, RecordType } from '@Domain/Records/recordTypes';
import {
  resolveVersion,
  type ChangeOrigin,
  type VersionContext,
} from '@Domain/Records/resolveVersion';
import type { SqlDatabase } from '@Services/SqlDatabase/SqlDatabase';

import type { AppliedChange, Commit, CommitOptions } from './commit';
import { applyChangesToStore } from './recordStore';
import type { StoreRuntime } from './storeRuntime';

/** Several changes to one record resolve in order, and produce one applied change. */
function resolveChanges<Type extends RecordType>(
  database: SqlDatabase,
  type: Type,
  changes: readonly RecordChange<Type>[],
  versionContext: VersionContext,
): AppliedChange<Type>[] {
  const storedRecords = readStoredVersions(
    database,
    type,
    changes.map((change) => change.record.id),
  );
  const appliedChanges = new Map<string, AppliedChange<Type>>();
  for (const change of changes) {
    const { id } = change.record;
    const previousRecord = storedRecords.get(id);
    const record = resolveVersion(
      change,
      appliedChanges.get(id)?.record ?? previousRecord,
      versionContext,
    );
    if (record) appliedChanges.set(id, { type, record, previousRecord });
  }
  return [...appliedChanges.values()];
}

/** The only write path for records. If it throws, the database and the store are unchanged. */
export function commitChanges(
  runtime: StoreRuntime,
  changes: readonly RecordChange[],
  origin: ChangeOrigin,
  { writeLocalRows }: CommitOptions = {},
): Commit {
  const { database, services, syncQueue } = runtime;
  const versionContext = {
    origin,
    now: services.clock.getNow(),
    deviceId: runtime.deviceStore.getState().deviceId,
  };
  const types = [...new Set(changes.map((change) => change.type))];
  const groups = types.map((type) => ({
    type,
    changes: resolveChanges(
      database,
      type,
      changes.filter((change) => change.type === type),
      versionContext,
    ),
  }));
  const commit: Commit = { origin, changes: groups.flatMap((group) => group.changes) };

  // A push reads the current record, so a key without a matching write is harmless. The reverse
  // order would lose the upload in a crash between the two steps.
  if (origin !== 'remote') {
    for (const { type, record } of commit.changes) syncQueue.enqueueKey({ type, id: record.id });
  }
  database.runTransaction(() => {
    for (const group of groups) {
      writeRecords(
        database,
        group.type,
        group.changes.map((change) => change.record),
      );
    }
    writeLocalRows?.(commit);
  });

  if (commit.changes.length > 0) {
    applyChangesToStore(runtime.recordStore, commit.changes);
    runtime.events.emit('commit', commit);
  }
  return commit;
}
