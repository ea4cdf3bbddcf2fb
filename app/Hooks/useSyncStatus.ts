import { useStore } from 'zustand';

import { useRuntime } from '@Contexts/RuntimeContext';
import { summarizeSyncStatus } from '@Domain/Sync/describeSyncStatus';
import type { SyncStatus } from '@Domain/Sync/syncStatus';

import { useCurrentMinute } from './useTime';

export function useSyncStatus(): SyncStatus {
  return useStore(useRuntime().syncEngine.statusStore);
}

/** Returns a line such as "Synced a minute ago", or `undefined` while sync is off. */
export function useSyncSummary(): string | undefined {
  const { syncEngine, services } = useRuntime();
  const currentMinute = useCurrentMinute();
  return useStore(syncEngine.statusStore, (status) =>
    summarizeSyncStatus(status, services.syncTransport.locationKind, currentMinute),
  );
}
