import type { SyncLocationKind } from '@Domain/Sync/syncStatus';

/**
 * Stores immutable, named batches in the user's private cloud. Methods reject with a `SyncError`
 * when the cause is known.
 */
export interface SyncTransport {
  locationKind: SyncLocationKind;
  /** Returns an id that system backups exclude, so a restored device has a different one. */
  getInstallationId(): string;
  /** Returns an id of the current iCloud account or directory. */
  getLocationId(): Promise<string>;
  /** Creates the iCloud zone, or opens the directory picker. Resolves with false if canceled. */
  setUpLocation(): Promise<boolean>;
  listBatchNames(): Promise<string[]>;
  /** Rejects with an error other than `SyncError` if the failure affects only this batch. */
  readBatch(name: string): Promise<string>;
  saveBatch(name: string, content: string): Promise<void>;
  deleteBatches(names: string[]): Promise<void>;
}
