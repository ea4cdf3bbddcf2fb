import { File, Paths } from 'expo-file-system';
import { defaultDatabaseDirectory, openDatabaseSync, type SQLiteDatabase } from 'expo-sqlite';
import Share from 'react-native-share';

import type { DatabaseFile, SqlDatabase } from './SqlDatabase';

function createSqlDatabase(connection: SQLiteDatabase): SqlDatabase {
  connection.execSync('PRAGMA journal_mode = WAL');
  return {
    executeScript: (sql) => connection.execSync(sql),
    executeMany(sql, parameterRows) {
      const statement = connection.prepareSync(sql);
      try {
        for (const parameters of parameterRows) statement.executeSync(parameters);
      } finally {
        statement.finalizeSync();
      }
    },
    queryRows: (sql, parameters = []) => connection.getAllSync(sql, parameters),
    // SQLite rolls back by itself on a full disk. `withTransactionSync` then fails on its own
    // ROLLBACK and reports that instead of the cause.
    runTransaction(operation) {
      connection.execSync('BEGIN');
      try {
        operation();
        connection.execSync('COMMIT');
      } finally {
        if (connection.isInTransactionSync()) connection.execSync('ROLLBACK');
      }
    },
  };
}

async function shareFile(databaseName: string): Promise<void> {
  // The write-ahead log holds the commits that have not been checkpointed.
  const files = [databaseName, `${databaseName}-wal`]
    .map((fileName) => new File(`file://${defaultDatabaseDirectory}`, fileName))
    .filter((file) => file.exists);
  // On Android, react-native-share's file provider serves only the cache directory.
  await Promise.all(files.map((file) => file.copy(Paths.cache, { overwrite: true })));
  const urls = files.map((file) => new File(Paths.cache, file.name).uri);
  await Share.open({ urls, failOnCancel: false });
}

export function createDeviceDatabaseFile(databaseName: string): DatabaseFile {
  // On Android, all objects for one file share a native connection, which closes when any of them
  // is garbage-collected. A retry must therefore reuse the first object.
  let connection: SQLiteDatabase | undefined;
  return {
    openConnection: () => createSqlDatabase((connection ??= openDatabaseSync(databaseName))),
    shareFile: () => shareFile(databaseName),
  };
}
