import type { RecordType } from '@Domain/Records/recordTypes';
import type { SqlDatabase } from '@Services/SqlDatabase/SqlDatabase';

/** Keeps a copy of `data`, because sync or a restore can overwrite the row that holds it. */
export function insertCorruptRow(database: SqlDatabase, type: RecordType, data: string): void {
  database.executeMany('INSERT OR IGNORE INTO corrupt_row (type, data) VALUES (?, ?)', [
    [type, data],
  ]);
}

export function countCorruptRows(database: SqlDatabase): {
  totalCount: number;
  unacknowledgedCount: number;
} {
  const rows = database.queryRows<{ is_acknowledged: number }>(
    'SELECT is_acknowledged FROM corrupt_row',
  );
  return {
    totalCount: rows.length,
    unacknowledgedCount: rows.filter((row) => row.is_acknowledged === 0).length,
  };
}

export function acknowledgeCorruptRows(database: SqlDatabase): void {
  database.executeScript('UPDATE corrupt_row SET is_acknowledged = 1');
}
