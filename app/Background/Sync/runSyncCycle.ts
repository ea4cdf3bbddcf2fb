import { countCorruptRows } from '@Database/corruptRowQueries';
import { readStoredVersions } from '@Database/recordQueries';
import { splitIntoChunks } from '@Domain/Collections/splitIntoChunks';
import type { RecordChange } from '@Domain/Records/recordTypes';
import {
  deduplicateKeys,
  getRecordKey,
  serializeRecordKey,
  type RecordKey,
} from '@Domain/Sync/recordKey';
import { SyncError } from '@Domain/Sync/syncError';
import { HOUR_MS } from '@Domain/Time/instant';
import type { Commit } from '@Store/commit';
import type { StoreRuntime } from '@Store/storeRuntime';

import type { CycleContext } from './cycleContext';
import { mergeRecords } from './mergeRecords';
import { openBatchSyncStore } from './openBatchSyncStore';
import type { SyncStore } from './SyncStore';

/** Bounds the synchronous work between two requests, on this device and on the receiving one. */
const MAX_PUSH_RECORD_COUNT = 250;

/** A device in use replaces its unreadable batch. After this long, its device counts as retired. */
const UNREADABLE_WARNING_DURATION_MS = 7 * 24 * HOUR_MS;

function readCurrentRecords({ database }: StoreRuntime, keys: RecordKey[]): RecordChange[] {
  return [...new Set(keys.map((key) => key.type))].flatMap((type) => {
    const ids = keys.filter((key) => key.type === type).map((key) => key.id);
    const records = [...readStoredVersions(database, type, ids).values()];
    return records.map((record) => ({ type, record }) as RecordChange);
  });
}

/** A record that changes while it is being uploaded stays in the queue. */
async function pushRecords(
  runtime: StoreRuntime,
  syncStore: SyncStore,
  keys: RecordKey[],
): Promise<void> {
  const changedKeys = new Set<string>();
  function trackCommit({ changes }: Commit): void {
    for (const change of changes) changedKeys.add(serializeRecordKey(getRecordKey(change)));
  }

  runtime.events.on('commit', trackCommit);
  try {
    await syncStore.push(readCurrentRecords(runtime, keys));
  } finally {
    runtime.events.off('commit', trackCommit);
  }
  for (const key of keys) {
    if (!changedKeys.has(serializeRecordKey(key))) runtime.syncQueue.removeKey(key);
  }
}

/** A corrupt row reads as missing, so pulling every batch again restores its uploaded version. */
function resetCursorAfterCorruption({ runtime, stateStore }: CycleContext): void {
  const corruptRowCount = countCorruptRows(runtime.database).totalCount;
  if (corruptRowCount !== stateStore.getState().corruptRowCount) {
    stateStore.updateState({ corruptRowCount, cursor: undefined });
  }
}

/** @throws SyncError `unreadableBatch` if any of `unreadableNames` was first skipped recently. */
function finishCycle({ runtime, stateStore }: CycleContext, unreadableNames: string[]): void {
  const now = runtime.services.clock.getNow();
  const entries = unreadableNames.map(
    (name) => [name, stateStore.getState().unreadableSince[name] ?? now] as const,
  );
  stateStore.updateState({ lastSyncedAt: now, unreadableSince: Object.fromEntries(entries) });
  if (entries.some(([, skippedAt]) => now - skippedAt < UNREADABLE_WARNING_DURATION_MS)) {
    throw new SyncError('unreadableBatch');
  }
}

async function pullRecords(
  { runtime, stateStore }: CycleContext,
  syncStore: SyncStore,
): Promise<void> {
  let page = await syncStore.pull(stateStore.getState().cursor);
  while (page) {
    mergeRecords(runtime, page.records, stateStore.getState().ownDeviceIds);
    stateStore.updateState({ cursor: page.cursor });
    page = await syncStore.pull(page.cursor);
  }
}

/** Each step is idempotent, so the next cycle completes an interrupted one. */
export async function runSyncCycle(context: CycleContext): Promise<void> {
  const { runtime } = context;
  const syncStore = await openBatchSyncStore(context);
  resetCursorAfterCorruption(context);
  await pullRecords(context, syncStore);

  const keys = deduplicateKeys([...runtime.syncQueue.listKeys(), ...syncStore.listKeysToRewrite()]);
  for (const chunk of splitIntoChunks(keys, MAX_PUSH_RECORD_COUNT)) {
    await pushRecords(runtime, syncStore, chunk);
  }
  await syncStore.deleteSupersededData();
  finishCycle(context, syncStore.listUnreadableNames());
}
