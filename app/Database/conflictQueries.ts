import type { SyncConflict } from '@Domain/Sync/conflict';
import type { SqlDatabase } from '@Services/SqlDatabase/SqlDatabase';

export function insertConflicts(database: SqlDatabase, conflicts: readonly SyncConflict[]): void {
  database.executeMany(
    'INSERT OR REPLACE INTO sync_conflict (type, id, updated_at, data) VALUES (?, ?, ?, ?)',
    conflicts.map(({ type, record }) => [
      type,
      record.id,
      record.updatedAt,
      JSON.stringify(record),
    ]),
  );
}

export function deleteConflict(database: SqlDatabase, { type, record }: SyncConflict): void {
  database.executeMany('DELETE FROM sync_conflict WHERE type = ? AND id = ? AND updated_at = ?', [
    [type, record.id, record.updatedAt],
  ]);
}

export function countConflicts(database: SqlDatabase): number {
  const [row] = database.queryRows<{ total: number }>(
    'SELECT COUNT(*) AS total FROM sync_conflict WHERE json_valid(data)',
  );
  return row?.total ?? 0;
}

/** Returns the most recently edited versions first. */
export function readConflicts(database: SqlDatabase, limit: number): SyncConflict[] {
  return database
    .queryRows<{ type: string; data: string }>(
      'SELECT type, data FROM sync_conflict WHERE json_valid(data) ORDER BY updated_at DESC LIMIT ?',
      [limit],
    )
    .map(({ type, data }) => ({ type, record: JSON.parse(data) }) as SyncConflict);
}
