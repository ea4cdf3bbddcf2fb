import { EventEmitter } from 'eventemitter3';
import uuid from 'react-native-uuid';
import { z } from 'zod';

import { migrateDatabase } from '@Database/migrations';
import { captureDraftSchema, type CaptureDraft } from '@Domain/Capture/captureDraft';
import { inkPreferencesSchema, type InkPreferences } from '@Domain/Ink/inkPreferences';
import {
  notificationStateSchema,
  type NotificationState,
} from '@Domain/Notifications/notificationState';
import { onboardingStateSchema, type OnboardingState } from '@Domain/Onboarding/onboardingState';
import { acceptedOverlapsSchema, type AcceptedOverlaps } from '@Domain/Planning/acceptedOverlaps';
import { settingsSchema, type Settings } from '@Domain/Settings/settings';
import type { Services } from '@Services/Services';
import type { SqlDatabase } from '@Services/SqlDatabase/SqlDatabase';

import type { AppEvents } from './appEvents';
import { createEntitlementStore, type EntitlementStore } from './entitlementStore';
import {
  createNavigationRequestStore,
  type NavigationRequestStore,
} from './navigationRequestStore';
import { createOverlayRequestStore, type OverlayRequestStore } from './overlayRequestStore';
import { createBestEffortStore, createPersistedStore, type PersistedStore } from './persistedStore';
import { loadRecordStore, type RecordStore } from './recordStore';
import { createRoutineSummaryCache, type RoutineSummaryCache } from './routineSummaryCache';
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
  routineSummaryCache: RoutineSummaryCache;
  timeStore: TimeStore;
  entitlementStore: EntitlementStore;
  deviceStore: PersistedStore<z.infer<typeof deviceStateSchema>>;
  settingsStore: PersistedStore<Settings>;
  notificationStore: PersistedStore<NotificationState>;
  captureDraftStore: PersistedStore<CaptureDraft>;
  inkPreferencesStore: PersistedStore<InkPreferences>;
  onboardingStore: PersistedStore<OnboardingState>;
  acceptedOverlapsStore: PersistedStore<AcceptedOverlaps>;
  navigationRequestStore: NavigationRequestStore;
  overlayRequestStore: OverlayRequestStore;
}

/** Throws if the database cannot be opened or migrated, and never resets it. */
export function createStoreRuntime(services: Services): StoreRuntime {
  const { keyValueStore } = services;
  const database = services.databaseFile.openConnection();
  migrateDatabase(database);

  const events: AppEvents = new EventEmitter();
  const deviceStore = createPersistedStore(keyValueStore, 'device', deviceStateSchema);
  if (deviceStore.getState().deviceId === '') deviceStore.updateState({ deviceId: uuid.v4() });

  return {
    services,
    database,
    events,
    syncQueue: createSyncQueue(keyValueStore),
    recordStore: loadRecordStore(database),
    routineSummaryCache: createRoutineSummaryCache(database, events),
    timeStore: createTimeStore(services),
    entitlementStore: createEntitlementStore(services.billing),
    deviceStore,
    notificationStore: createBestEffortStore(
      keyValueStore,
      'notifications',
      notificationStateSchema,
    ),
    settingsStore: createPersistedStore(keyValueStore, 'settings', settingsSchema),
    captureDraftStore: createPersistedStore(keyValueStore, 'captureDraft', captureDraftSchema),
    inkPreferencesStore: createBestEffortStore(keyValueStore, 'ink', inkPreferencesSchema),
    onboardingStore: createPersistedStore(keyValueStore, 'onboarding', onboardingStateSchema),
    acceptedOverlapsStore: createBestEffortStore(keyValueStore, 'overlaps', acceptedOverlapsSchema),
    navigationRequestStore: createNavigationRequestStore(events),
    overlayRequestStore: createOverlayRequestStore(),
  };
}
