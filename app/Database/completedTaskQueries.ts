import type { DailyCount } from '@Domain/Review/weekSummary';
import type { Task } from '@Domain/Tasks/task';
import { toInterval } from '@Domain/Time/interval';
import { listDates, type DateRange } from '@Domain/Time/localDate';
import type { SqlDatabase } from '@Services/SqlDatabase/SqlDatabase';

import { queryRecords } from './recordQueries';

const IS_COMPLETED = "is_deleted = 0 AND status = 'done'";

/** Omits projects without completed tasks. */
export function countCompletedTasksByProject(
  database: SqlDatabase,
  projectIds: readonly string[],
): Map<string, number> {
  const rows = database.queryRows<{ project_id: string; task_count: number }>(
    `SELECT project_id, COUNT(*) AS task_count FROM task
     WHERE ${IS_COMPLETED} AND project_id IN (SELECT value FROM json_each(?))
     GROUP BY project_id`,
    [JSON.stringify(projectIds)],
  );
  return new Map(rows.map((row) => [row.project_id, row.task_count]));
}

/** Returns the `limit` most recently completed tasks of the project. */
export function readCompletedProjectTasks(
  database: SqlDatabase,
  projectId: string,
  limit: number,
): Task[] {
  // The unary plus stops SQLite from scanning every completed task in `closed_at` index order.
  return queryRecords(
    database,
    'task',
    `WHERE ${IS_COMPLETED} AND project_id = ? ORDER BY +closed_at DESC LIMIT ?`,
    [projectId, limit],
  );
}

export function countCompletedTasksByDate(database: SqlDatabase, range: DateRange): DailyCount[] {
  return listDates(range).map((date) => {
    const { start, end } = toInterval({ startDate: date, endDate: date });
    const [row] = database.queryRows<{ task_count: number }>(
      `SELECT COUNT(*) AS task_count FROM task
       WHERE ${IS_COMPLETED} AND closed_at >= ? AND closed_at < ?`,
      [start, end],
    );
    return { date, count: row?.task_count ?? 0 };
  });
}
