import type { z } from 'zod';

import type { KeyValueStore } from './KeyValueStore';

/** Returns `undefined` if the value of `key` is missing, is not JSON or does not match `schema`. */
export function readJsonValue<Value>(
  keyValueStore: KeyValueStore,
  key: string,
  schema: z.ZodType<Value>,
): Value | undefined {
  const json = keyValueStore.getString(key);
  if (json === undefined) return undefined;
  try {
    return schema.parse(JSON.parse(json));
  } catch {
    return undefined;
  }
}

/** @throws if the disk is full. */
export function writeJsonValue(keyValueStore: KeyValueStore, key: string, value: object): void {
  keyValueStore.set(key, JSON.stringify(value));
}

/** For a value that the caller also holds in memory. */
export function tryWriteJsonValue(keyValueStore: KeyValueStore, key: string, value: object): void {
  try {
    writeJsonValue(keyValueStore, key, value);
  } catch {
    // The next successful write stores the whole value.
  }
}
