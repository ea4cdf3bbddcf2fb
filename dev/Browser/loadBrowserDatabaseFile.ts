import { getMany, set, setMany } from 'idb-keyval';
import initSqlJs from 'sql.js';
import wasmUrl from 'sql.js/dist/sql-wasm-browser.wasm';

import type { DatabaseFile, SqlDatabase } from '@Services/SqlDatabase/SqlDatabase';

import { downloadFile } from './downloadFile';
import { createSqlJsDatabase } from '../Fakes/createSqlJsDatabase';

type Write = Parameters<SqlDatabase['executeMany']>;

const MAX_JOURNAL_ROW_COUNT = 200;

/**
 * Runs SQLite in memory. Copying a large file blocks the page, so IndexedDB holds an occasional
 * copy and a journal of the writes since then.
 */
export async function loadBrowserDatabaseFile(storageName: string): Promise<DatabaseFile> {
  const journalKey = `${storageName}/journal`;
  const [sqlJs, [storedBytes, storedJournal]] = await Promise.all([
    initSqlJs({ locateFile: () => wasmUrl }),
    getMany([storageName, journalKey]),
  ]);
  const connection = new sqlJs.Database(storedBytes);
  const database = createSqlJsDatabase(connection);
  let journal: Write[] = storedJournal ?? [];
  let hasSchemaChanged = false;
  database.runTransaction(() => journal.forEach((write) => database.executeMany(...write)));

  function saveChanges(): Promise<void> {
    const rowCount = journal.reduce((sum, [, parameterRows]) => sum + parameterRows.length, 0);
    if (!hasSchemaChanged && rowCount <= MAX_JOURNAL_ROW_COUNT) return set(journalKey, journal);
    journal = [];
    hasSchemaChanged = false;
    return setMany([
      [storageName, connection.export()],
      [journalKey, []],
    ]);
  }

  const journaledDatabase: SqlDatabase = {
    ...database,
    executeScript(sql) {
      database.executeScript(sql);
      hasSchemaChanged = true;
    },
    executeMany(...write) {
      database.executeMany(...write);
      journal = [...journal, write];
    },
    runTransaction(operation) {
      const committedJournal = journal;
      try {
        database.runTransaction(operation);
      } catch (error) {
        journal = committedJournal;
        throw error;
      }
      void saveChanges();
    },
  };

  return {
    openConnection: () => journaledDatabase,
    shareFile: async () => downloadFile('daybraid.db', new Uint8Array(connection.export())),
  };
}
