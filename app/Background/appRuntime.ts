import type { Services } from '@Services/Services';
import { createStoreRuntime, type StoreRuntime } from '@Store/storeRuntime';

import type { BackgroundTask } from './backgroundTask';
import { watchExternalCommands } from './ExternalCommands/watchExternalCommands';
import { watchNotifications } from './Notifications/watchNotifications';
import { watchEntitlement } from './Subscription/watchEntitlement';
import { watchTrialRecords } from './Subscription/watchTrialRecords';
import { startSyncEngine, type SyncEngine } from './Sync/startSyncEngine';
import { watchSystem } from './watchSystem';

export interface AppRuntime extends StoreRuntime {
  syncEngine: SyncEngine;
  /** A headless handler awaits this before it returns, since the process can end afterwards. */
  flushBackgroundTasks(): Promise<void>;
  stopBackgroundTasks(): void;
}

export function createAppRuntime(services: Services): AppRuntime {
  const storeRuntime = createStoreRuntime(services);
  // Starts before any task that commits, because it replaces a `deviceId` that a backup copied.
  const syncEngine = startSyncEngine(storeRuntime);
  const backgroundTasks: BackgroundTask[] = [
    syncEngine,
    watchSystem(storeRuntime),
    watchEntitlement(storeRuntime),
    watchTrialRecords(storeRuntime),
    // Precedes the notifications, so that one flush also covers the commands that it applies.
    watchExternalCommands(storeRuntime),
    watchNotifications(storeRuntime),
  ];
  return {
    ...storeRuntime,
    syncEngine,
    async flushBackgroundTasks() {
      await Promise.all(backgroundTasks.map((task) => task.flush?.()));
    },
    stopBackgroundTasks() {
      for (const task of backgroundTasks) task.stop();
    },
  };
}

/**
 * Returns a getter for the one runtime that the UI and the headless handlers share. While the
 * database cannot be opened, each call tries again and throws.
 */
export function createRuntimeLoader(services: Services): () => AppRuntime {
  let runtime: AppRuntime | undefined;
  return () => (runtime ??= createAppRuntime(services));
}
