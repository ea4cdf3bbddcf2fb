import { parseRecordKey, serializeRecordKey, type RecordKey } from '@Domain/Sync/recordKey';
import type { KeyValueStore } from '@Services/KeyValueStore/KeyValueStore';

/** The records that have changed on this device since they were last pushed. */
export interface SyncQueue {
  enqueueKey(key: RecordKey): void;
  removeKey(key: RecordKey): void;
  listKeys(): RecordKey[];
  /** Omits trial records, which are not changes that the user made. */
  countKeys(): number;
}

const STORAGE_KEY_PREFIX = 'syncQueue:';

function toStorageKey(key: RecordKey): string {
  return STORAGE_KEY_PREFIX + serializeRecordKey(key);
}

function isCounted(key: RecordKey): boolean {
  return key.type !== 'trial';
}

export function createSyncQueue(keyValueStore: KeyValueStore): SyncQueue {
  /** Loaded by the first count, so that counting after each commit does not scan the storage. */
  let countedKeys: Set<string> | undefined;

  function listKeys(): RecordKey[] {
    return keyValueStore
      .getAllKeys()
      .filter((storageKey) => storageKey.startsWith(STORAGE_KEY_PREFIX))
      .map((storageKey) => parseRecordKey(storageKey.slice(STORAGE_KEY_PREFIX.length)));
  }

  return {
    listKeys,
    enqueueKey(key) {
      keyValueStore.set(toStorageKey(key), '1');
      if (isCounted(key)) countedKeys?.add(toStorageKey(key));
    },
    removeKey(key) {
      keyValueStore.remove(toStorageKey(key));
      countedKeys?.delete(toStorageKey(key));
    },
    countKeys() {
      countedKeys ??= new Set(listKeys().filter(isCounted).map(toStorageKey));
      return countedKeys.size;
    },
  };
}
