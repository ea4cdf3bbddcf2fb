import type { RecordByType, RecordType } from '@Domain/Records/recordTypes';
import type { SqlDatabase, SqlValue } from '@Services/SqlDatabase/SqlDatabase';

import { insertCorruptRow } from './corruptRowQueries';
import { parseStoredRecord } from './parseStoredRecord';
import { RECORD_TABLES } from './recordTables';

/**
 * `clauses` is constant SQL that follows the table name. Values go in `parameters`. An unreadable row
 * is recorded in `corrupt_row` and omitted, so that it cannot hide the others.
 */
export function queryRecords<Type extends RecordType>(
  database: SqlDatabase,
  type: Type,
  clauses: string,
  parameters: SqlValue[] = [],
): RecordByType[Type][] {
  const sql = `SELECT data FROM ${RECORD_TABLES[type].name} ${clauses}`;
  const records: RecordByType[Type][] = [];
  for (const { data } of database.queryRows<{ data: string }>(sql, parameters)) {
    const record = parseStoredRecord(type, data);
    if (record) records.push(record);
    else insertCorruptRow(database, type, data);
  }
  return records;
}

/** Returns the stored versions of `ids`, tombstones included. */
export function readStoredVersions<Type extends RecordType>(
  database: SqlDatabase,
  type: Type,
  ids: readonly string[],
): Map<string, RecordByType[Type]> {
  const records = queryRecords(database, type, 'WHERE id IN (SELECT value FROM json_each(?))', [
    JSON.stringify(ids),
  ]);
  return new Map(records.map((record) => [record.id, record]));
}

/** Returns `undefined` for a missing or deleted record. */
export function readRecord<Type extends RecordType>(
  database: SqlDatabase,
  type: Type,
  id: string,
): RecordByType[Type] | undefined {
  return queryRecords(database, type, 'WHERE id = ? AND is_deleted = 0', [id])[0];
}

const OPEN_TASK_CONDITION = "AND status IN ('inbox', 'next', 'waiting', 'someday', 'reference')";

/** Omits tombstones, and tasks that are done or trashed. */
export function readOpenRecords<Type extends RecordType>(
  database: SqlDatabase,
  type: Type,
): RecordByType[Type][] {
  return queryRecords(
    database,
    type,
    `WHERE is_deleted = 0 ${type === 'task' ? OPEN_TASK_CONDITION : ''}`,
  );
}

/** Only `commitChanges` calls this. */
export function writeRecords<Type extends RecordType>(
  database: SqlDatabase,
  type: Type,
  records: readonly RecordByType[Type][],
): void {
  const { name, indexedColumns = {} } = RECORD_TABLES[type];
  const columnNames = ['id', 'is_deleted', 'data', ...Object.keys(indexedColumns)];
  const placeholders = columnNames.map(() => '?');
  database.executeMany(
    `INSERT OR REPLACE INTO ${name} (${columnNames.join()}) VALUES (${placeholders.join()})`,
    records.map((record) => [
      record.id,
      Number(record.deletedAt !== undefined),
      JSON.stringify(record),
      ...Object.values(indexedColumns).map((getValue) => getValue(record)),
    ]),
  );
}
