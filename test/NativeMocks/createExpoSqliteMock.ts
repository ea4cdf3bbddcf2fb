import type { Database } from 'sql.js';

import { createSqlJsDatabase } from '@dev/Fakes/createSqlJsDatabase';

/** The synchronous part of expo-sqlite's `SQLiteDatabase`, over real SQLite. */
export function createExpoSqliteMock(connection: Database) {
  return {
    execSync: (sql) => void connection.exec(sql),
    getAllSync: createSqlJsDatabase(connection).queryRows,
    prepareSync(sql) {
      const statement = connection.prepare(sql);
      return {
        executeSync: (parameters) => statement.run(parameters),
        finalizeSync: () => statement.free(),
      };
    },
    // sql.js does not expose `sqlite3_get_autocommit`, but BEGIN fails inside a transaction.
    isInTransactionSync() {
      try {
        connection.exec('BEGIN; ROLLBACK');
        return false;
      } catch {
        return true;
      }
    },
  };
}
