export const SYNC_FAILURES = [
  'offline',
  'unavailable',
  'signedOut',
  'storageFull',
  'deviceStorageFull',
  'locationChanged',
  'locationDeleted',
  'directoryNotSelected',
  'directoryAccessLost',
  'updateRequired',
  'unreadableBatch',
] as const;

export type SyncFailure = (typeof SYNC_FAILURES)[number];

export class SyncError extends Error {
  constructor(
    readonly failure: SyncFailure,
    /** The minimum delay before the next attempt, if the server specifies one. */
    readonly retryAfterMs = 0,
  ) {
    super(`Sync failed: ${failure}`);
  }
}

export function toSyncError(error: unknown): SyncError {
  if (error instanceof SyncError) return error;
  return new SyncError(/disk is full/i.test(String(error)) ? 'deviceStorageFull' : 'unavailable');
}
