import { STORAGE_FULL_PATTERN } from '@Domain/Errors/userFacingError';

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
  const isStorageFull = STORAGE_FULL_PATTERN.test(String(error));
  return new SyncError(isStorageFull ? 'deviceStorageFull' : 'unavailable');
}
