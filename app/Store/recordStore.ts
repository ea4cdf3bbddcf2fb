import { createStore, type StoreApi } from 'zustand/vanilla';

import { readOpenRecords } from '@Database/recordQueries';
import {
  isOpenRecord,
  OPEN_RECORD_TYPES,
  type CollectionName,
  type OpenRecords,
} from '@Domain/Records/openRecords';
import type { RecordChange, RecordType } from '@Domain/Records/recordTypes';
import type { SyncedRecord } from '@Domain/Records/syncedRecord';
import type { SqlDatabase } from '@Services/SqlDatabase/SqlDatabase';

export interface RecordState extends OpenRecords {
  /** Increases when a record of the type changes, which invalidates on-demand queries. */
  revisions: Partial<Record<RecordType, number>>;
}

export type RecordStore = StoreApi<RecordState>;

const COLLECTION_NAMES = Object.keys(OPEN_RECORD_TYPES) as CollectionName[];

export function loadRecordStore(database: SqlDatabase): RecordStore {
  const collections = COLLECTION_NAMES.map((name) => {
    const records = readOpenRecords(database, OPEN_RECORD_TYPES[name]);
    return [name, new Map(records.map((record) => [record.id, record]))];
  });
  return createStore(() => ({
    ...(Object.fromEntries(collections) as OpenRecords),
    revisions: {},
  }));
}

/** Replaces only the collections that `changes` affect, so the others keep their identity. */
export function applyChangesToStore(store: RecordStore, changes: readonly RecordChange[]): void {
  const state = store.getState();
  const revisions = { ...state.revisions };
  for (const { type } of changes) revisions[type] = (revisions[type] ?? 0) + 1;

  const changedCollections = COLLECTION_NAMES.flatMap((name) => {
    const collectionChanges = changes.filter((change) => change.type === OPEN_RECORD_TYPES[name]);
    if (collectionChanges.length === 0) return [];
    const collection = new Map<string, SyncedRecord>(state[name]);
    for (const change of collectionChanges) {
      if (isOpenRecord(change)) collection.set(change.record.id, change.record);
      else collection.delete(change.record.id);
    }
    return [[name, collection] as const];
  });
  store.setState({ ...Object.fromEntries(changedCollections), revisions });
}
