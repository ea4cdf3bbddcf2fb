import type { Instant } from '@Domain/Time/instant';

import type { SyncFailure } from './syncError';

export type SyncLocationKind = 'iCloud' | 'directory';

export interface SyncStatus {
  /** Whether the user has sync turned on and has Pro. */
  isActive: boolean;
  isSyncing: boolean;
  /** The cause of the last cycle's failure. */
  failure?: SyncFailure;
  lastSyncedAt?: Instant;
  pendingCount: number;
  conflictCount: number;
}
