import type { z } from 'zod';
import { createStore, type StoreApi } from 'zustand/vanilla';

import {
  readJsonValue,
  tryWriteJsonValue,
  writeJsonValue,
} from '@Services/KeyValueStore/jsonValues';
import type { KeyValueStore } from '@Services/KeyValueStore/KeyValueStore';

export interface PersistedStore<State> extends Omit<StoreApi<State>, 'setState'> {
  /** Writes to storage first, so the state is unchanged if this throws. */
  updateState(patch: Partial<State>): void;
}

/**
 * Creates a store of per-device state. `schema` must supply a default for every field. The defaults
 * also replace a corrupt value.
 */
export function createPersistedStore<State extends object>(
  keyValueStore: KeyValueStore,
  key: string,
  schema: z.ZodType<State>,
  writeValue = writeJsonValue,
): PersistedStore<State> {
  const initialState = readJsonValue(keyValueStore, key, schema) ?? schema.parse({});
  const { setState, ...readonlyStore } = createStore<State>(() => initialState);
  return {
    ...readonlyStore,
    updateState(patch) {
      const state = { ...readonlyStore.getState(), ...patch };
      writeValue(keyValueStore, key, state);
      setState(state);
    },
  };
}

/** For state that may be lost. On a full disk, `updateState` applies in memory and does not throw. */
export function createBestEffortStore<State extends object>(
  keyValueStore: KeyValueStore,
  key: string,
  schema: z.ZodType<State>,
): PersistedStore<State> {
  return createPersistedStore(keyValueStore, key, schema, tryWriteJsonValue);
}
