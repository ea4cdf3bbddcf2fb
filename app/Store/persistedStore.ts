import type { z } from 'zod';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { KeyValueStore } from '@Services/KeyValueStore/KeyValueStore';

export interface PersistedStore<State> extends Omit<StoreApi<State>, 'setState'> {
  /** Writes to storage first, so the state is unchanged if the write throws. */
  updateState(patch: Partial<State>): void;
}

/** Creates a store of per-device state. `schema` must supply a default for every field. */
export function createPersistedStore<State extends object>(
  keyValueStore: KeyValueStore,
  key: string,
  schema: z.ZodType<State>,
): PersistedStore<State> {
  const initialState = schema.parse(JSON.parse(keyValueStore.getString(key) ?? '{}'));
  const { setState, ...readonlyStore } = createStore<State>(() => initialState);
  return {
    ...readonlyStore,
    updateState(patch) {
      const state = { ...readonlyStore.getState(), ...patch };
      keyValueStore.set(key, JSON.stringify(state));
      setState(state);
    },
  };
}
