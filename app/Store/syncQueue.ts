import type { RecordType } from '@Domain/Records/recordTypes';
import type { KeyValueStore } from '@Services/KeyValueStore/KeyValueStore';

export interface RecordKey {
  type: RecordType;
  id: string;
}

/** The records that have changed on this device since they were last pushed. */
export interface SyncQueue {
  enqueueKey(key: RecordKey): void;
  removeKey(key: RecordKey): void;
  listKeys(): RecordKey[];
}

const STORAGE_KEY_PREFIX = 'syncQueue:';

function toStorageKey({ type, id }: RecordKey): string {
  return `${STORAGE_KEY_PREFIX}${type}:${id}`;
}

function parseStorageKey(storageKey: string): RecordKey {
  const [, type, ...idParts] = storageKey.split(':');
  return { type: type as RecordType, id: idParts.join(':') };
}

export function createSyncQueue(keyValueStore: KeyValueStore): SyncQueue {
  return {
    enqueueKey: (key) => keyValueStore.set(toStorageKey(key), '1'),
    removeKey: (key) => keyValueStore.remove(toStorageKey(key)),
    listKeys: () =>
      keyValueStore
        .getAllKeys()
        .filter((storageKey) => storageKey.startsWith(STORAGE_KEY_PREFIX))
        .map(parseStorageKey),
  };
}
