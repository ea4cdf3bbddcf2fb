import type { Instant } from '@Domain/Time/instant';
import type { SqlDatabase } from '@Services/SqlDatabase/SqlDatabase';

export function isCommandApplied(database: SqlDatabase, commandId: string): boolean {
  return database.queryRows('SELECT 1 FROM applied_command WHERE id = ?', [commandId]).length > 0;
}

export function markCommandApplied(database: SqlDatabase, commandId: string, now: Instant): void {
  database.executeMany('INSERT INTO applied_command (id, applied_at) VALUES (?, ?)', [
    [commandId, now],
  ]);
}
