import type { RecordChange } from '@Domain/Records/recordTypes';
import type { RecordKey } from '@Domain/Sync/recordKey';

export interface PullPage {
  /** Must be applied in one transaction. */
  records: RecordChange[];
  /** Opaque. Save it after applying `records`, and pass it to the next `pull`. */
  cursor: string;
}

/** The user's private cloud, for the duration of one sync cycle. */
export interface SyncStore {
  /** Resolves with `undefined` when nothing readable remains after `since`. */
  pull(since: string | undefined): Promise<PullPage | undefined>;
  push(records: readonly RecordChange[]): Promise<void>;
  /** Returns the batches of other devices that `pull` has skipped. The next cycle retries them. */
  listUnreadableNames(): string[];
  /** Returns the records whose uploaded copy is missing, unreadable or due for compaction. */
  listKeysToRewrite(): RecordKey[];
  /** Deletes this device's superseded uploads. Call it only after all pushes have succeeded. */
  deleteSupersededData(): Promise<void>;
}
