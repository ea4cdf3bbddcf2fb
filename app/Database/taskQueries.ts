import type { SearchTerm } from '@Domain/Lists/searchQuery';
import type { OpenRecords } from '@Domain/Records/openRecords';
import { OPEN_TASK_STATUSES, type Task, type TaskStatus } from '@Domain/Tasks/task';
import type { SqlDatabase, SqlValue } from '@Services/SqlDatabase/SqlDatabase';

import { queryRecords } from './recordQueries';

export type ClosedTaskStatus = Extract<TaskStatus, 'done' | 'trashed'>;

/** The statuses that search covers, in the order of its results. */
export const SEARCHED_STATUSES = [...OPEN_TASK_STATUSES, 'done'] as const;

/** SQLite treats a negative `LIMIT` as no limit. */
const NO_LIMIT = -1;

interface SqlFragment {
  sql: string;
  parameters: SqlValue[];
}

/** `task_by_status` covers the conditions and the sort, so only matching rows are read. */
function createStatusClauses(
  status: TaskStatus,
  conditions: readonly SqlFragment[],
  limit: number,
): SqlFragment {
  const filters = ['is_deleted = 0', 'status = ?', ...conditions.map(({ sql }) => sql)];
  return {
    sql: `INDEXED BY task_by_status WHERE ${filters.join(' AND ')} ORDER BY closed_at DESC LIMIT ?`,
    parameters: [status, ...conditions.flatMap(({ parameters }) => parameters), limit],
  };
}

function queryTasks(database: SqlDatabase, { sql, parameters }: SqlFragment): Task[] {
  return queryRecords(database, 'task', sql, parameters);
}

/** Reads only ids, because `openTasks` already holds the parsed records. */
function queryOpenTasks(
  database: SqlDatabase,
  openTasks: OpenRecords['tasks'],
  { sql, parameters }: SqlFragment,
): Task[] {
  return database
    .queryRows<{ id: string }>(`SELECT id FROM task ${sql}`, parameters)
    .flatMap(({ id }) => openTasks.get(id) ?? []);
}

/** Returns the most recently completed or trashed tasks first. */
export function queryClosedTasks(
  database: SqlDatabase,
  status: ClosedTaskStatus,
  limit = NO_LIMIT,
): Task[] {
  return queryTasks(database, createStatusClauses(status, [], limit));
}

export function countClosedTasks(database: SqlDatabase, status: ClosedTaskStatus): number {
  const [row] = database.queryRows<{ taskCount: number }>(
    'SELECT count(*) AS taskCount FROM task WHERE is_deleted = 0 AND status = ?',
    [status],
  );
  return row?.taskCount ?? 0;
}

/** Unlike `LIKE`, `instr` has no wildcards to escape. */
function createTermCondition({ text, projectIds }: SearchTerm): SqlFragment {
  if (projectIds.length === 0) return { sql: 'instr(search_text, ?)', parameters: [text] };
  return {
    sql: '(instr(search_text, ?) OR project_id IN (SELECT value FROM json_each(?)))',
    parameters: [text, JSON.stringify(projectIds)],
  };
}

/** Returns up to `limit` tasks whose title, notes, checklist or project match each of `terms`. */
export function searchTasks(
  database: SqlDatabase,
  openTasks: OpenRecords['tasks'],
  terms: readonly SearchTerm[],
  limit: number,
): Task[] {
  if (terms.length === 0) return [];
  const conditions = terms.map(createTermCondition);
  const tasks: Task[] = [];
  for (const status of SEARCHED_STATUSES) {
    if (tasks.length === limit) break;
    const clauses = createStatusClauses(status, conditions, limit - tasks.length);
    const matches =
      status === 'done'
        ? queryTasks(database, clauses)
        : queryOpenTasks(database, openTasks, clauses);
    tasks.push(...matches);
  }
  return tasks;
}
