import { UserFacingError } from '@Domain/Errors/userFacingError';
import type { SqlDatabase } from '@Services/SqlDatabase/SqlDatabase';

const RECORD_COLUMNS = 'id TEXT PRIMARY KEY NOT NULL, is_deleted INTEGER NOT NULL';

/**
 * The script at index N upgrades version N to N + 1. Released scripts never change; append a new
 * one. `data` is the last column so that SQLite reads the others without loading overflow pages.
 */
const MIGRATIONS: readonly string[] = [
  `
  CREATE TABLE task (
    ${RECORD_COLUMNS},
    status TEXT NOT NULL,
    project_id TEXT,
    closed_at INTEGER,
    search_text TEXT NOT NULL,
    data TEXT NOT NULL
  );
  CREATE INDEX task_by_status ON task (is_deleted, status, closed_at, project_id, search_text);
  CREATE INDEX task_by_project ON task (is_deleted, status, project_id);

  CREATE TABLE routine_log (
    ${RECORD_COLUMNS},
    routine_id TEXT NOT NULL,
    date TEXT NOT NULL,
    value REAL NOT NULL,
    is_skipped INTEGER NOT NULL,
    data TEXT NOT NULL
  );
  CREATE INDEX routine_log_by_routine
    ON routine_log (is_deleted, routine_id, date, value, is_skipped);

  CREATE TABLE focus_session (
    ${RECORD_COLUMNS},
    task_ids TEXT NOT NULL,
    started_at INTEGER NOT NULL,
    ended_at INTEGER,
    data TEXT NOT NULL
  );
  CREATE INDEX focus_session_by_end ON focus_session (is_deleted, ended_at, started_at, task_ids);

  CREATE TABLE project (${RECORD_COLUMNS}, data TEXT NOT NULL);
  CREATE TABLE area (${RECORD_COLUMNS}, data TEXT NOT NULL);
  CREATE TABLE context (${RECORD_COLUMNS}, data TEXT NOT NULL);
  CREATE TABLE ink (${RECORD_COLUMNS}, data TEXT NOT NULL);
  CREATE TABLE routine (${RECORD_COLUMNS}, data TEXT NOT NULL);
  CREATE TABLE class_entry (${RECORD_COLUMNS}, data TEXT NOT NULL);
  CREATE TABLE perspective (${RECORD_COLUMNS}, data TEXT NOT NULL);
  CREATE TABLE review_run (${RECORD_COLUMNS}, data TEXT NOT NULL);
  CREATE TABLE trial (${RECORD_COLUMNS}, data TEXT NOT NULL);

  CREATE TABLE applied_command (id TEXT PRIMARY KEY NOT NULL, applied_at INTEGER NOT NULL);

  CREATE TABLE corrupt_row (
    type TEXT NOT NULL,
    is_acknowledged INTEGER NOT NULL DEFAULT 0,
    data TEXT NOT NULL,
    PRIMARY KEY (type, data)
  );

  CREATE TABLE sync_upload (
    type TEXT NOT NULL,
    id TEXT NOT NULL,
    batch_name TEXT NOT NULL,
    size INTEGER NOT NULL,
    PRIMARY KEY (type, id)
  );
  CREATE INDEX sync_upload_by_batch ON sync_upload (batch_name, size);

  CREATE TABLE sync_conflict (
    type TEXT NOT NULL,
    id TEXT NOT NULL,
    updated_at INTEGER NOT NULL,
    data TEXT NOT NULL,
    PRIMARY KEY (type, id, updated_at)
  );
  `,
];

/** @throws UserFacingError if the database has a newer version than `migrations` produce. */
export function migrateDatabase(
  database: SqlDatabase,
  migrations: readonly string[] = MIGRATIONS,
): void {
  const [versionRow] = database.queryRows<{ user_version: number }>('PRAGMA user_version');
  const storedVersion = versionRow?.user_version ?? 0;
  if (storedVersion > migrations.length) {
    throw new UserFacingError(
      'Your data was saved by a newer version of Daybraid. Update the app to open it.',
    );
  }
  migrations.slice(storedVersion).forEach((script, index) => {
    database.runTransaction(() => {
      database.executeScript(script);
      database.executeScript(`PRAGMA user_version = ${storedVersion + index + 1}`);
    });
  });
}
