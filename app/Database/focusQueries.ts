import type { FocusSession } from '@Domain/Focus/focusSession';
import type { Interval } from '@Domain/Time/interval';
import type { SqlDatabase } from '@Services/SqlDatabase/SqlDatabase';

import { queryRecords } from './recordQueries';

/** Returns the sessions without `isClosed`, oldest first. */
export function readOpenSessions(database: SqlDatabase): FocusSession[] {
  return queryRecords(
    database,
    'focusSession',
    'WHERE is_deleted = 0 AND ended_at IS NULL ORDER BY started_at',
  );
}

/** Returns every session that can have work within the interval. */
export function readSessionsInInterval(
  database: SqlDatabase,
  { start, end }: Interval,
): FocusSession[] {
  const closedSessions = queryRecords(
    database,
    'focusSession',
    'WHERE is_deleted = 0 AND ended_at > ? AND started_at < ?',
    [start, end],
  );
  return [...closedSessions, ...readOpenSessions(database)];
}

export function readTaskSessions(database: SqlDatabase, taskId: string): FocusSession[] {
  // `task_ids` is a JSON array, so the quotes around the id prevent a partial match.
  return queryRecords(database, 'focusSession', 'WHERE is_deleted = 0 AND instr(task_ids, ?)', [
    JSON.stringify(taskId),
  ]);
}
