import { createStore, type StoreApi } from 'zustand/vanilla';

/** A sheet or toast that an external command asks for. */
export type OverlayRequest =
  | { kind: 'capture'; text?: string }
  | { kind: 'sharedTask'; taskId: string }
  | { kind: 'error'; message: string; error: unknown };

export type OverlayRequestStore = StoreApi<{ pendingRequest?: OverlayRequest }>;

/** Holds the last request until the UI, which may not have mounted yet, handles it. */
export function createOverlayRequestStore(): OverlayRequestStore {
  return createStore(() => ({}));
}
