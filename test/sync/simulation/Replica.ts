import type { Database } from 'sql.js';

import { startSyncEngine, type SyncEngine } from '@Background/Sync/startSyncEngine';
import { createSyncStateStore } from '@Background/Sync/syncState';
import { createSqlJsDatabase } from '@dev/Fakes/createSqlJsDatabase';
import { FakeNetwork } from '@dev/Fakes/FakeNetwork';
import type { FakeCloudAccount } from '@dev/Fakes/FakeSyncTransport';
import type { Services } from '@Services/Services';
import { createStoreRuntime, type StoreRuntime } from '@Store/storeRuntime';
import { MemoryKeyValueStore } from '@test/MemoryKeyValueStore';

import { FaultyTransport } from './FaultyTransport';

export class CrashError extends Error {}

/** The real store, database and sync engine of one device, in a process that can crash. */
export class Replica {
  readonly network = new FakeNetwork(true);
  readonly transport = new FaultyTransport(this.network, () => this.countWrite());
  /** Below zero the process has crashed, and every write fails until `restartProcess`. */
  remainingWriteCount = Infinity;
  runtime: StoreRuntime;
  engine: SyncEngine;

  constructor(id: string, account: FakeCloudAccount, connection: Database, baseServices: Services) {
    this.transport.installationId = id;
    this.transport.account = account;
    this.startProcess({
      ...baseServices,
      databaseFile: {
        ...baseServices.databaseFile,
        openConnection: () => this.createDatabase(connection),
      },
      keyValueStore: this.createKeyValueStore(),
      network: this.network,
      syncTransport: this.transport,
    });
  }

  hasCrashed() {
    return this.remainingWriteCount < 0;
  }

  restartProcess() {
    this.engine.stop();
    this.remainingWriteCount = Infinity;
    this.startProcess(this.runtime.services);
  }

  clearCursor() {
    createSyncStateStore(this.runtime).updateState({ cursor: undefined });
    this.restartProcess();
  }

  restoreSystemBackup() {
    this.transport.installationId += '+';
    this.restartProcess();
  }

  private startProcess(services: Services) {
    this.runtime = createStoreRuntime(services);
    this.engine = startSyncEngine(this.runtime);
  }

  private countWrite() {
    this.remainingWriteCount -= 1;
    if (this.hasCrashed()) throw new CrashError();
  }

  private createDatabase(connection: Database) {
    const database = createSqlJsDatabase(connection);
    const runTransaction = (operation: () => void) =>
      database.runTransaction(() => {
        operation();
        this.countWrite();
      });
    return { ...database, runTransaction };
  }

  private createKeyValueStore() {
    const store = new MemoryKeyValueStore();
    return {
      getString: (key: string) => store.getString(key),
      getAllKeys: () => store.getAllKeys(),
      set: (key: string, value: string) => {
        this.countWrite();
        store.set(key, value);
      },
      remove: (key: string) => {
        this.countWrite();
        store.remove(key);
      },
    };
  }
}
