import { get, set } from 'idb-keyval';
import initSqlJs from 'sql.js';
import wasmUrl from 'sql.js/dist/sql-wasm-browser.wasm';

import type { DatabaseFile } from '@Services/SqlDatabase/SqlDatabase';

import { downloadFile } from './downloadFile';
import { createSqlJsDatabase } from '../Fakes/createSqlJsDatabase';

const SAVE_DELAY_MS = 100;

/** Runs SQLite in memory, and copies the file to IndexedDB shortly after each transaction. */
export async function loadBrowserDatabaseFile(storageName: string): Promise<DatabaseFile> {
  const [sqlJs, storedBytes] = await Promise.all([
    initSqlJs({ locateFile: () => wasmUrl }),
    get<Uint8Array>(storageName),
  ]);
  const connection = new sqlJs.Database(storedBytes);
  const database = createSqlJsDatabase(connection);
  let saveTimer: ReturnType<typeof setTimeout> | undefined;

  function runTransaction(operation: () => void): void {
    database.runTransaction(operation);
    clearTimeout(saveTimer);
    saveTimer = setTimeout(() => set(storageName, connection.export()), SAVE_DELAY_MS);
  }

  return {
    openConnection: () => ({ ...database, runTransaction }),
    shareFile: async () => downloadFile('daybraid.db', new Uint8Array(connection.export())),
  };
}
