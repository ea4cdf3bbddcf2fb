import {
  findUnreferencedBatches,
  indexBatch,
  markAllRecordsForUpload,
  readBatchKeys,
  readBatchUsage,
} from '@Database/uploadIndexQueries';
import type { RecordChange } from '@Domain/Records/recordTypes';
import { parseBatch, serializeBatch, splitIntoBatches } from '@Domain/Sync/batchFormat';
import { formatBatchName, parseBatchNames } from '@Domain/Sync/batchName';
import { selectBatchesToCompact } from '@Domain/Sync/compaction';
import type { RecordKey } from '@Domain/Sync/recordKey';
import { SyncError } from '@Domain/Sync/syncError';

import { sendRequest, type CycleContext } from './cycleContext';
import type { PullPage, SyncStore } from './SyncStore';

/** @throws SyncError `locationChanged` unless the location is the one that the user accepted. */
async function verifyLocation(context: CycleContext): Promise<void> {
  const locationId = await sendRequest(context, (transport) => transport.getLocationId());
  const acceptedLocationId = context.stateStore.getState().locationId;
  if (acceptedLocationId === undefined) context.stateStore.updateState({ locationId });
  else if (acceptedLocationId !== locationId) throw new SyncError('locationChanged');
}

/**
 * Each upload attempt has a new name, because a retry can have newer content. The sequence follows
 * the clock so that batches from different devices sort in approximate upload order.
 */
function allocateBatchName({ runtime, stateStore }: CycleContext): string {
  const now = runtime.services.clock.getNow();
  const sequence = Math.max(now, stateStore.getState().lastSequence + 1);
  stateStore.updateState({ lastSequence: sequence });
  return formatBatchName(runtime.deviceStore.getState().deviceId, sequence);
}

/** Implements `SyncStore` over one listing of the transport's batches. */
export async function openBatchSyncStore(context: CycleContext): Promise<SyncStore> {
  const { database, deviceStore } = context.runtime;
  await verifyLocation(context);
  const batches = parseBatchNames(
    await sendRequest(context, (transport) => transport.listBatchNames()),
  );
  const batchNames = batches.map((batch) => batch.name);
  const ownBatchNames = batches
    .filter((batch) => batch.deviceId === deviceStore.getState().deviceId)
    .map((batch) => batch.name);
  const unreadableNames = new Set<string>();

  // False for a first sync, a new device id, a different location and an erased location.
  const hasUploads = findUnreferencedBatches(database, ownBatchNames).length < ownBatchNames.length;
  // Uploads without a sequence mean that the key-value store, with the sync queue, was lost.
  const hasSequence = context.stateStore.getState().lastSequence > 0;
  if (!hasUploads || !hasSequence) markAllRecordsForUpload(database);

  async function readRecords(name: string): Promise<RecordChange[] | undefined> {
    try {
      return parseBatch(await sendRequest(context, (transport) => transport.readBatch(name)));
    } catch (error) {
      if (error instanceof SyncError || context.signal.aborted) throw error;
      unreadableNames.add(name);
      return undefined;
    }
  }

  // The cursor lists the applied batches, since they can arrive in any order. This device's own
  // batches are read too, which verifies each upload once.
  async function pull(since = '[]'): Promise<PullPage | undefined> {
    const appliedNames = new Set<string>(JSON.parse(since));
    for (const name of batchNames) {
      if (appliedNames.has(name) || unreadableNames.has(name)) continue;
      const records = await readRecords(name);
      if (!records) continue;
      appliedNames.add(name);
      const cursor = JSON.stringify(
        batchNames.filter((listedName) => appliedNames.has(listedName)),
      );
      return { records, cursor };
    }
    return undefined;
  }

  async function push(records: readonly RecordChange[]): Promise<void> {
    for (const entries of splitIntoBatches(records)) {
      // The account can change during a long cycle.
      await verifyLocation(context);
      const name = allocateBatchName(context);
      await sendRequest(context, (transport) => transport.saveBatch(name, serializeBatch(entries)));
      indexBatch(database, name, entries);
    }
  }

  function listKeysToRewrite(): RecordKey[] {
    const indexedBatches = readBatchUsage(database);
    const missingNames = indexedBatches
      .map((batch) => batch.name)
      .filter((name) => !ownBatchNames.includes(name) || unreadableNames.has(name));
    return readBatchKeys(database, [...missingNames, ...selectBatchesToCompact(indexedBatches)]);
  }

  async function deleteSupersededData(): Promise<void> {
    const names = findUnreferencedBatches(database, ownBatchNames);
    if (names.length > 0) await sendRequest(context, (transport) => transport.deleteBatches(names));
  }

  return {
    pull,
    push,
    listKeysToRewrite,
    deleteSupersededData,
    listUnreadableNames: () => [...unreadableNames].filter((name) => !ownBatchNames.includes(name)),
  };
}
