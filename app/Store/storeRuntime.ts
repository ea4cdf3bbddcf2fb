import { EventEmitter } from 'eventemitter3';
import uuid from 'react-native-uuid';
import { z } from 'zod';

import { migrateDatabase } from '@Database/migrations';
import { captureDraftSchema, type CaptureDraft } from '@Domain/Capture/captureDraft';
import { settingsSchema, type Settings } from '@Domain/Settings/settings';
import type { Services } from '@Services/Services';
import type { SqlDatabase } from '@Services/SqlDatabase/SqlDatabase';

import type { AppEvents } from './appEvents';
import { createPersistedStore, type PersistedStore } from './persistedStore';
import { loadRecordStore, type RecordStore } from './recordStore';
import { createSyncQueue, type SyncQueue } from './syncQueue';
import { createTimeStore, type TimeStore } from './timeStore';

const deviceStateSchema = z.object({ deviceId: z.string().catch('') });

/** The app's state and storage, usable without React. */
export interface StoreRuntime {
  services: Services;
  database: SqlDatabase;
  events: AppEvents;
  syncQueue: SyncQueue;
  recordStore: RecordStore;
  timeStore: TimeStore;
  deviceStore: PersistedStore<z.infer<typeof deviceStateSchema>>;
  settingsStore: PersistedStore<Settings>;
  captureDraftStore: PersistedStore<CaptureDraft>;
}

/** Throws if the database cannot be opened or migrated, and never resets it. */
export function createStoreRuntime(services: Services): StoreRuntime {
  const { keyValueStore } = services;
  const database = services.databaseFile.openConnection();
  migrateDatabase(database);

  const deviceStore = createPersistedStore(keyValueStore, 'device', deviceStateSchema);
  if (deviceStore.getState().deviceId === '') deviceStore.updateState({ deviceId: uuid.v4() });

  return {
    services,
    database,
    events: new EventEmitter(),
    syncQueue: createSyncQueue(keyValueStore),
    recordStore: loadRecordStore(database),
    timeStore: createTimeStore(services),
    deviceStore,
    settingsStore: createPersistedStore(keyValueStore, 'settings', settingsSchema),
    captureDraftStore: createPersistedStore(keyValueStore, 'captureDraft', captureDraftSchema),
  };
}
