import { readUndeletedRecords } from '@Database/transferQueries';
import { formatBackup } from '@Domain/Backup/backup';
import { formatTaskCsv } from '@Domain/Backup/formatTaskCsv';
import { RECORD_TYPES, type RecordChange } from '@Domain/Records/recordTypes';
import { toLocalDate } from '@Domain/Time/instant';
import type { SharedFile } from '@Services/Files/Files';

import type { StoreRuntime } from './storeRuntime';

export function createBackupFile({
  database,
  services,
  deviceStore,
  settingsStore,
}: StoreRuntime): SharedFile {
  const exportedAt = services.clock.getNow();
  const records = RECORD_TYPES.flatMap((type) =>
    readUndeletedRecords(database, type).map((record) => ({ type, record }) as RecordChange),
  );
  const { deviceId } = deviceStore.getState();
  return {
    fileName: `daybraid-backup-${toLocalDate(exportedAt)}.json`,
    mimeType: 'application/json',
    text: formatBackup({ exportedAt, deviceId, settings: settingsStore.getState(), records }),
  };
}

export function createTaskCsvFile({ database, services, recordStore }: StoreRuntime): SharedFile {
  return {
    fileName: `daybraid-tasks-${toLocalDate(services.clock.getNow())}.csv`,
    mimeType: 'text/csv',
    text: formatTaskCsv(readUndeletedRecords(database, 'task'), recordStore.getState()),
  };
}
