import { createStore, type StoreApi } from 'zustand/vanilla';

import type { NavigationRequest } from '@Types/navigation';

import type { AppEvents } from './appEvents';

export type NavigationRequestStore = StoreApi<{ pendingRequest?: NavigationRequest }>;

/** Holds the last `navigate` event until the UI, which may not have mounted yet, handles it. */
export function createNavigationRequestStore(events: AppEvents): NavigationRequestStore {
  const store: NavigationRequestStore = createStore(() => ({}));
  events.on('navigate', (pendingRequest) => store.setState({ pendingRequest }));
  return store;
}
