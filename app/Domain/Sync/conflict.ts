import type { RecordChange } from '@Domain/Records/recordTypes';
import { DERIVED_RECORD_UPDATED_AT } from '@Domain/Records/resolveVersion';
import { isDeleted, syncedRecordSchema, type SyncedRecord } from '@Domain/Records/syncedRecord';

/** A version from this device that a concurrent version from another device has replaced. */
export type SyncConflict = RecordChange;

/** A difference in only these fields loses nothing that the user entered. */
const IGNORED_FIELDS = new Set([
  ...Object.keys(syncedRecordSchema.shape),
  'order',
  'completedAt',
  'previousStatus',
  'snoozedUntil',
  'sourceSnapshot',
]);

export function listDifferingFields(
  record: Record<string, unknown>,
  otherRecord: Record<string, unknown>,
): string[] {
  return Object.keys({ ...record, ...otherRecord })
    .filter((field) => !IGNORED_FIELDS.has(field))
    .filter((field) => JSON.stringify(record[field]) !== JSON.stringify(otherRecord[field]));
}

function isBasedOn(record: SyncedRecord, earlierRecord: SyncedRecord): boolean {
  const { updatedAt, updatedByDeviceId } = earlierRecord;
  return (
    record.updatedByDeviceId === updatedByDeviceId ||
    (record.baseDeviceId === updatedByDeviceId && record.baseUpdatedAt === updatedAt)
  );
}

/** Returns whether replacing `localRecord` with `remoteRecord` discards this device's edit. */
export function isConflict(
  localRecord: SyncedRecord,
  remoteRecord: SyncedRecord,
  ownDeviceIds: readonly string[],
): boolean {
  const isOwnEdit = ownDeviceIds.includes(localRecord.updatedByDeviceId);
  if (!isOwnEdit || isBasedOn(remoteRecord, localRecord)) return false;
  if (isDeleted(localRecord) || isDeleted(remoteRecord)) {
    return isDeleted(localRecord) !== isDeleted(remoteRecord);
  }
  const hasUserInput = localRecord.updatedAt !== DERIVED_RECORD_UPDATED_AT;
  return hasUserInput && listDifferingFields(localRecord, remoteRecord).length > 0;
}
