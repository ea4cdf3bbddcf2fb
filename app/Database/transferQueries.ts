import type { RecordByType, RecordType } from '@Domain/Records/recordTypes';
import type { SqlDatabase } from '@Services/SqlDatabase/SqlDatabase';

import { queryRecords } from './recordQueries';

/** Reads a whole table, tombstones included. */
export function readAllVersions<Type extends RecordType>(
  database: SqlDatabase,
  type: Type,
): RecordByType[Type][] {
  return queryRecords(database, type, '');
}

/** Reads a whole table without its tombstones. Done and trashed tasks are included. */
export function readUndeletedRecords<Type extends RecordType>(
  database: SqlDatabase,
  type: Type,
): RecordByType[Type][] {
  return queryRecords(database, type, 'WHERE is_deleted = 0');
}
