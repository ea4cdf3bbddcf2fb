import type { Instant } from '@Domain/Time/instant';

import { isDeleted, type SyncedRecord } from './syncedRecord';

export type ChangeOrigin = 'local' | 'remote' | 'restore';

export interface VersionContext {
  origin: ChangeOrigin;
  now: Instant;
  deviceId: string;
}

/** Below every real edit, so a second device's later creation cannot overwrite one. */
export const DERIVED_RECORD_UPDATED_AT = 1;

export function isNewerVersion(record: SyncedRecord, otherRecord: SyncedRecord): boolean {
  return record.updatedAt === otherRecord.updatedAt
    ? record.updatedByDeviceId > otherRecord.updatedByDeviceId
    : record.updatedAt > otherRecord.updatedAt;
}

function getBaseVersion(
  storedRecord: SyncedRecord | undefined,
  deviceId: string,
): Pick<SyncedRecord, 'baseUpdatedAt' | 'baseDeviceId'> {
  return storedRecord?.updatedByDeviceId === deviceId
    ? { baseUpdatedAt: storedRecord.baseUpdatedAt, baseDeviceId: storedRecord.baseDeviceId }
    : { baseUpdatedAt: storedRecord?.updatedAt, baseDeviceId: storedRecord?.updatedByDeviceId };
}

/** Returns the version of `record` to store, or `undefined` if `storedRecord` must be kept. */
export function resolveVersion<T extends SyncedRecord>(
  { record, hasDerivedId }: { record: T; hasDerivedId?: boolean },
  storedRecord: T | undefined,
  { origin, now, deviceId }: VersionContext,
): T | undefined {
  const stampRecord = (updatedAt: Instant): T => ({
    ...record,
    updatedAt,
    updatedByDeviceId: deviceId,
    ...getBaseVersion(storedRecord, deviceId),
  });

  if (origin === 'local' && hasDerivedId) {
    if (!storedRecord) return stampRecord(DERIVED_RECORD_UPDATED_AT);
    return isDeleted(storedRecord) ? stampRecord(storedRecord.updatedAt + 1) : undefined;
  }
  if (origin === 'local') return stampRecord(Math.max(now, (storedRecord?.updatedAt ?? 0) + 1));
  if (!storedRecord || isNewerVersion(record, storedRecord)) return record;
  const isRestoredOverTombstone =
    origin === 'restore' && isDeleted(storedRecord) && !isDeleted(record);
  return isRestoredOverTombstone ? stampRecord(storedRecord.updatedAt + 1) : undefined;
}
