import type { KeyValueStore } from '@Services/KeyValueStore/KeyValueStore';

export function createBrowserKeyValueStore(storageName: string): KeyValueStore {
  const prefix = `${storageName}/`;
  return {
    getString: (key) => localStorage.getItem(prefix + key) ?? undefined,
    set: (key, value) => localStorage.setItem(prefix + key, value),
    remove: (key) => localStorage.removeItem(prefix + key),
    getAllKeys: () =>
      Object.keys(localStorage)
        .filter((key) => key.startsWith(prefix))
        .map((key) => key.slice(prefix.length)),
  };
}
