import { parseRecordKey, serializeRecordKey, type RecordKey } from '@Domain/Sync/recordKey';
import type { KeyValueStore } from '@Services/KeyValueStore/KeyValueStore';

/** The records that have changed on this device since they were last pushed. */
export interface SyncQueue {
  enqueueKey(key: RecordKey): void;
  removeKey(key: RecordKey): void;
  listKeys(): RecordKey[];
  countKeys(): number;
}

const STORAGE_KEY_PREFIX = 'syncQueue:';

function toStorageKey(key: RecordKey): string {
  return STORAGE_KEY_PREFIX + serializeRecordKey(key);
}

export function createSyncQueue(keyValueStore: KeyValueStore): SyncQueue {
  /** Filled by the first listing, so that counting after each commit does not scan the storage. */
  let cachedKeys: Set<string> | undefined;

  function loadStorageKeys(): Set<string> {
    cachedKeys = new Set(
      keyValueStore.getAllKeys().filter((storageKey) => storageKey.startsWith(STORAGE_KEY_PREFIX)),
    );
    return cachedKeys;
  }

  return {
    enqueueKey(key) {
      keyValueStore.set(toStorageKey(key), '1');
      cachedKeys?.add(toStorageKey(key));
    },
    removeKey(key) {
      keyValueStore.remove(toStorageKey(key));
      cachedKeys?.delete(toStorageKey(key));
    },
    listKeys: () =>
      [...loadStorageKeys()].map((storageKey) =>
        parseRecordKey(storageKey.slice(STORAGE_KEY_PREFIX.length)),
      ),
    countKeys: () => (cachedKeys ?? loadStorageKeys()).size,
  };
}
