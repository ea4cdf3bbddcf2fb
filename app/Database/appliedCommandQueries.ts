import type { Instant } from '@Domain/Time/instant';
import type { SqlDatabase } from '@Services/SqlDatabase/SqlDatabase';

export function isCommandApplied(database: SqlDatabase, commandId: string): boolean {
  return database.queryRows('SELECT 1 FROM applied_command WHERE id = ?', [commandId]).length > 0;
}

/** Returns the most recently marked id first. */
export function readRecentCommandIds(database: SqlDatabase, maxCount: number): string[] {
  const sql = 'SELECT id FROM applied_command ORDER BY rowid DESC LIMIT ?';
  return database.queryRows<{ id: string }>(sql, [maxCount]).map((row) => row.id);
}

export function deleteAppliedCommands(
  database: SqlDatabase,
  appliedBefore: Instant,
  keptIdPrefix: string,
): void {
  database.executeMany('DELETE FROM applied_command WHERE applied_at < ? AND instr(id, ?) != 1', [
    [appliedBefore, keptIdPrefix],
  ]);
}

/** Marking an id again makes it the most recent one. */
export function markCommandApplied(database: SqlDatabase, commandId: string, now: Instant): void {
  database.executeMany('INSERT OR REPLACE INTO applied_command (id, applied_at) VALUES (?, ?)', [
    [commandId, now],
  ]);
}
