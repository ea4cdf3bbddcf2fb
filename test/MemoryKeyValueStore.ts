import type { KeyValueStore } from '@Services/KeyValueStore/KeyValueStore';

export class MemoryKeyValueStore implements KeyValueStore {
  private readonly values = new Map<string, string>();

  getString(key: string) {
    return this.values.get(key);
  }

  set(key: string, value: string) {
    this.values.set(key, value);
  }

  remove(key: string) {
    this.values.delete(key);
  }

  getAllKeys() {
    return [...this.values.keys()];
  }
}
