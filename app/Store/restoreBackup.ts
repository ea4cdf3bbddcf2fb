import { readStoredVersions } from '@Database/recordQueries';
import type { Backup } from '@Domain/Backup/backup';
import {
  isRestored,
  planRestore,
  summarizeRestore,
  type RestoreItem,
} from '@Domain/Backup/planRestore';
import { RECORD_TYPES } from '@Domain/Records/recordTypes';
import type { Settings } from '@Domain/Settings/settings';
import { restoreTask } from '@Domain/Tasks/taskCommands';

import { commitInBatches } from './commitInBatches';
import type { StoreRuntime } from './storeRuntime';

interface RestoreOptions {
  includesSettings: boolean;
  /** Receives a fraction from 0 to 1. */
  onProgress?: (progress: number) => void;
}

/** Compares `backup` with the stored records, and writes nothing. */
export function previewRestore({ database }: StoreRuntime, backup: Backup): RestoreItem[] {
  return RECORD_TYPES.flatMap((type) => {
    const records = backup.records.filter((change) => change.type === type);
    const ids = records.map((change) => change.record.id);
    return planRestore(records, readStoredVersions(database, type, ids));
  });
}

/** Calendar ids are local to a device: on another one, they could hide unrelated calendars. */
function getRestoredSettings(
  { deviceStore, settingsStore }: StoreRuntime,
  backup: Backup,
): Settings {
  const isSameDevice = backup.deviceId === deviceStore.getState().deviceId;
  const { hiddenCalendarIds } = isSameDevice ? backup.settings : settingsStore.getState();
  return { ...backup.settings, hiddenCalendarIds };
}

/** Merges `backup`, and returns how many records it changed. It is safe to rerun after a failure. */
export async function restoreBackup(
  runtime: StoreRuntime,
  backup: Backup,
  { includesSettings, onProgress }: RestoreOptions,
): Promise<number> {
  const items = previewRestore(runtime, backup).filter(isRestored);
  const changes = items.filter(({ outcome }) => outcome !== 'trashed').map(({ change }) => change);
  await commitInBatches(runtime, changes, 'restore', {
    onProgress: (committedCount) => onProgress?.(committedCount / items.length),
  });

  // The stored version leaves the Trash, so edits made before it was trashed are kept.
  const trashedIds = items
    .filter(({ outcome }) => outcome === 'trashed')
    .map(({ change }) => change.record.id);
  const trashedTasks = [...readStoredVersions(runtime.database, 'task', trashedIds).values()];
  const now = runtime.services.clock.getNow();
  await commitInBatches(
    runtime,
    trashedTasks.flatMap((task) => restoreTask(task, now)),
    'local',
  );

  if (includesSettings) runtime.settingsStore.updateState(getRestoredSettings(runtime, backup));
  return summarizeRestore(items).restoredCount;
}
