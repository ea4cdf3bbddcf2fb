import { RECORD_TYPES } from '@Domain/Records/recordTypes';
import type { BatchEntry } from '@Domain/Sync/batchFormat';
import type { BatchUsage } from '@Domain/Sync/compaction';
import type { RecordKey } from '@Domain/Sync/recordKey';
import type { SqlDatabase } from '@Services/SqlDatabase/SqlDatabase';

import { RECORD_TABLES } from './recordTables';

// The upload index maps each record that this device has pushed to the latest batch that holds
// it. An empty `batch_name` marks a record that is not in any batch yet.

export function indexBatch(
  database: SqlDatabase,
  batchName: string,
  entries: readonly BatchEntry[],
): void {
  database.runTransaction(() =>
    database.executeMany(
      'INSERT OR REPLACE INTO sync_upload (type, id, batch_name, size) VALUES (?, ?, ?, ?)',
      entries.map(({ type, id, json }) => [type, id, batchName, json.length]),
    ),
  );
}

/** Includes tombstones, and records that were last edited on other devices. */
export function markAllRecordsForUpload(database: SqlDatabase): void {
  database.runTransaction(() => {
    for (const type of RECORD_TYPES) {
      database.executeMany(
        `INSERT OR REPLACE INTO sync_upload (type, id, batch_name, size)
         SELECT ?, id, '', 0 FROM ${RECORD_TABLES[type].name}`,
        [[type]],
      );
    }
  });
}

export function readBatchUsage(database: SqlDatabase): BatchUsage[] {
  return database.queryRows(
    'SELECT batch_name AS name, SUM(size) AS liveSize FROM sync_upload GROUP BY batch_name',
  );
}

export function readBatchKeys(database: SqlDatabase, batchNames: readonly string[]): RecordKey[] {
  return database.queryRows(
    'SELECT type, id FROM sync_upload WHERE batch_name IN (SELECT value FROM json_each(?))',
    [JSON.stringify(batchNames)],
  );
}

/** Returns the members of `batchNames` that no row of the index refers to. */
export function findUnreferencedBatches(
  database: SqlDatabase,
  batchNames: readonly string[],
): string[] {
  return database
    .queryRows<{ value: string }>(
      `SELECT value FROM json_each(?)
       WHERE NOT EXISTS (SELECT 1 FROM sync_upload WHERE batch_name = value)`,
      [JSON.stringify(batchNames)],
    )
    .map((row) => row.value);
}
