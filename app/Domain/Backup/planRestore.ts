import { RECORD_TYPES, type RecordChange, type RecordType } from '@Domain/Records/recordTypes';
import { isNewerVersion } from '@Domain/Records/resolveVersion';
import { isDeleted, type SyncedRecord } from '@Domain/Records/syncedRecord';
import { settingsSchema, type Settings } from '@Domain/Settings/settings';

/**
 * - `missing`: the device lacks the record or has deleted it.
 * - `trashed`: the task has been moved to the Trash since the backup.
 * - `outdated`: the backup's version is the later one.
 * - `newer`: the device's version is the later one, and is kept.
 */
type RestoreOutcome = 'missing' | 'trashed' | 'outdated' | 'newer' | 'identical';

export interface RestoreItem {
  change: RecordChange;
  outcome: RestoreOutcome;
}

interface RestoreSummary {
  restoredCount: number;
  newerCount: number;
  identicalCount: number;
  /** Omits the types of which the backup has no record. */
  typeCounts: { type: RecordType; totalCount: number; restoredCount: number }[];
}

function isTrashed(record: SyncedRecord): boolean {
  return 'status' in record && record.status === 'trashed';
}

function getOutcome(record: SyncedRecord, storedRecord: SyncedRecord | undefined): RestoreOutcome {
  if (!storedRecord || isDeleted(storedRecord)) return 'missing';
  if (isNewerVersion(record, storedRecord)) return 'outdated';
  if (isTrashed(storedRecord) && !isTrashed(record)) return 'trashed';
  return isNewerVersion(storedRecord, record) ? 'newer' : 'identical';
}

/** Compares a backup's records of one type with their stored versions. A restore never deletes. */
export function planRestore(
  records: readonly RecordChange[],
  storedVersions: ReadonlyMap<string, SyncedRecord>,
): RestoreItem[] {
  return records
    .filter(({ record }) => !isDeleted(record))
    .map((change) => ({
      change,
      outcome: getOutcome(change.record, storedVersions.get(change.record.id)),
    }));
}

export function isRestored({ outcome }: RestoreItem): boolean {
  return outcome !== 'newer' && outcome !== 'identical';
}

/** Trial records are restored but not counted, because the user did not create them. */
export function summarizeRestore(allItems: readonly RestoreItem[]): RestoreSummary {
  const items = allItems.filter(({ change }) => change.type !== 'trial');
  const typeCounts = RECORD_TYPES.map((type) => {
    const typeItems = items.filter(({ change }) => change.type === type);
    return {
      type,
      totalCount: typeItems.length,
      restoredCount: typeItems.filter(isRestored).length,
    };
  });
  return {
    restoredCount: items.filter(isRestored).length,
    newerCount: items.filter(({ outcome }) => outcome === 'newer').length,
    identicalCount: items.filter(({ outcome }) => outcome === 'identical').length,
    typeCounts: typeCounts.filter(({ totalCount }) => totalCount > 0),
  };
}

export function hasDefaultSettings(settings: Settings): boolean {
  return (
    JSON.stringify(settingsSchema.parse(settings)) === JSON.stringify(settingsSchema.parse({}))
  );
}
