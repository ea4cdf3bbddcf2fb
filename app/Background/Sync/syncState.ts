import { z } from 'zod';

import { instantSchema } from '@Domain/Time/instant';
import { createPersistedStore, type PersistedStore } from '@Store/persistedStore';
import type { StoreRuntime } from '@Store/storeRuntime';

const STORAGE_KEY = 'sync';

const syncStateSchema = z.object({
  /** A corrupt value must not resume uploads that the user had turned off. */
  isEnabled: z.boolean().catch(false),
  /** The account or directory that receives uploads. If unset, the current one is accepted. */
  locationId: z.string().optional().catch(undefined),
  cursor: z.string().optional().catch(undefined),
  /** The current device id, and those of the devices that this one was restored from. */
  ownDeviceIds: z.array(z.string()).catch([]),
  lastSequence: z.int().catch(0),
  /** When each unreadable batch of another device was first skipped, by batch name. */
  unreadableSince: z.record(z.string(), instantSchema).catch({}),
  /** The number of corrupt rows for which the cursor has already been reset. */
  corruptRowCount: z.int().catch(0),
  lastSyncedAt: instantSchema.optional().catch(undefined),
});

export type SyncStateStore = PersistedStore<z.infer<typeof syncStateSchema>>;

export function createSyncStateStore({ services }: StoreRuntime): SyncStateStore {
  const isFirstUse = services.keyValueStore.getString(STORAGE_KEY) === undefined;
  const schema = isFirstUse
    ? syncStateSchema.extend({ isEnabled: z.boolean().catch(true) })
    : syncStateSchema;
  return createPersistedStore(services.keyValueStore, STORAGE_KEY, schema);
}

/**
 * A system backup copies `deviceId`, and two devices with one id would delete each other's
 * batches. The cursor is cleared because a backup does not capture MMKV and SQLite atomically.
 */
export function ensureUniqueDeviceId(
  { services, deviceStore }: StoreRuntime,
  stateStore: SyncStateStore,
): void {
  const installationId = services.syncTransport.getInstallationId();
  if (deviceStore.getState().deviceId === installationId) return;
  const ownDeviceIds = [...stateStore.getState().ownDeviceIds, installationId];
  stateStore.updateState({ ownDeviceIds, cursor: undefined });
  deviceStore.updateState({ deviceId: installationId });
}
