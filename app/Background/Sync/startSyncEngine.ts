import { createStore, type StoreApi } from 'zustand/vanilla';

import type { BackgroundTask } from '@Background/backgroundTask';
import { createDebouncedRunner } from '@Background/createDebouncedRunner';
import { countConflicts } from '@Database/conflictQueries';
import { toSyncError, type SyncError } from '@Domain/Sync/syncError';
import type { SyncStatus } from '@Domain/Sync/syncStatus';
import { SECOND_MS } from '@Domain/Time/instant';
import type { Commit } from '@Store/commit';
import type { StoreRuntime } from '@Store/storeRuntime';

import { createCycleScheduler } from './createCycleScheduler';
import { runSyncCycle } from './runSyncCycle';
import { createSyncStateStore, ensureUniqueDeviceId } from './syncState';

const EDIT_DEBOUNCE_MS = 3 * SECOND_MS;

/** The asynchronous methods never reject; they report a failure in `statusStore`. */
export interface SyncEngine extends BackgroundTask {
  statusStore: StoreApi<SyncStatus>;
  requestSync(): Promise<void>;
  setEnabled(isEnabled: boolean): void;
  /** Accepts the current iCloud account, or asks for a directory, and syncs with it. */
  setUpLocation(): Promise<void>;
  /** Call it after changing the stored conflicts outside a commit. */
  refreshStatus(): void;
}

export function startSyncEngine(runtime: StoreRuntime): SyncEngine {
  const { services, events, entitlementStore } = runtime;
  const stateStore = createSyncStateStore(runtime);
  let isStopped = false;
  const statusStore = createStore<SyncStatus>(() => ({ ...readStoredStatus(), isSyncing: false }));
  const { requestCycle, cancelCycles } = createCycleScheduler(runCycle, isActive);
  const editDebouncer = createDebouncedRunner(requestCycle, EDIT_DEBOUNCE_MS, reportFailure);

  function isActive(): boolean {
    return !isStopped && stateStore.getState().isEnabled && entitlementStore.getState().isPro;
  }

  function readStoredStatus(): Omit<SyncStatus, 'isSyncing' | 'failure'> {
    return {
      isActive: isActive(),
      lastSyncedAt: stateStore.getState().lastSyncedAt,
      pendingCount: isActive() ? runtime.syncQueue.countKeys() : 0,
      conflictCount: countConflicts(runtime.database),
    };
  }

  function refreshStatus(): void {
    statusStore.setState(readStoredStatus());
  }

  function reportFailure(error: unknown): SyncError {
    const syncError = toSyncError(error);
    statusStore.setState({ failure: syncError.failure });
    return syncError;
  }

  async function runCycle(signal: AbortSignal): Promise<SyncError | undefined> {
    statusStore.setState({ isSyncing: true });
    try {
      await runSyncCycle({ runtime, stateStore, signal });
      statusStore.setState({ failure: undefined });
      return undefined;
    } catch (error) {
      return signal.aborted ? undefined : reportFailure(error);
    } finally {
      statusStore.setState({
        isSyncing: false,
        lastSyncedAt: stateStore.getState().lastSyncedAt,
        pendingCount: runtime.syncQueue.countKeys(),
      });
    }
  }

  function restartSync(): void {
    cancelCycles();
    statusStore.setState({ ...readStoredStatus(), failure: undefined });
    void requestCycle();
  }

  function handleCommit({ origin }: Commit): void {
    if (origin === 'remote') {
      refreshStatus();
    } else if (isActive()) {
      statusStore.setState({ pendingCount: runtime.syncQueue.countKeys() });
      editDebouncer.schedule();
    }
  }

  async function setUpLocation(): Promise<void> {
    if (!(await services.syncTransport.setUpLocation())) return;
    stateStore.updateState({ locationId: undefined, lastSyncedAt: undefined });
    restartSync();
  }

  ensureUniqueDeviceId(runtime, stateStore);
  events.on('commit', handleCommit);
  events.on('foreground', requestCycle);
  events.on('background', editDebouncer.flush);
  const removeNetworkListener = services.network.onReconnect(requestCycle);
  const removeEntitlementListener = entitlementStore.subscribe((state, previousState) => {
    if (state.isPro !== previousState.isPro) restartSync();
  });
  void requestCycle();

  return {
    statusStore,
    refreshStatus,
    requestSync: requestCycle,
    flush: editDebouncer.flush,
    setEnabled(isEnabled) {
      stateStore.updateState({ isEnabled });
      restartSync();
    },
    setUpLocation: () => setUpLocation().catch((error) => void reportFailure(error)),
    stop() {
      isStopped = true;
      cancelCycles();
      editDebouncer.cancel();
      events.off('commit', handleCommit);
      events.off('foreground', requestCycle);
      events.off('background', editDebouncer.flush);
      removeNetworkListener();
      removeEntitlementListener();
    },
  };
}
