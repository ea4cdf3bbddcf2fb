import { generateKeyBetween } from 'fractional-indexing';

import { OPEN_RECORD_TYPES, type OpenRecords } from './openRecords';
import { compareByOrder, type OrderedRecord } from './order';
import type { RecordByType, RecordChange } from './recordTypes';

export type ReorderableRecord = RecordByType['task' | 'project' | 'area'];

/** The records of one collection that the user sees as a list. */
export interface ReorderableList {
  collectionName: 'tasks' | 'projects' | 'areas';
  ids: readonly string[];
}

/**
 * Returns the records whose `order` must change for `recordId` to be at `targetIndex` of
 * `sortedRecords`. That is only the moved record, unless its new neighbors have equal keys.
 */
export function moveRecord<T extends OrderedRecord>(
  sortedRecords: readonly T[],
  recordId: string,
  targetIndex: number,
): T[] {
  const movedRecord = sortedRecords.find((record) => record.id === recordId);
  if (!movedRecord || sortedRecords[targetIndex] === movedRecord) return [];
  const otherRecords = sortedRecords.filter((record) => record !== movedRecord);
  const laterRecords = otherRecords.slice(targetIndex);
  let previousOrder = otherRecords.slice(0, targetIndex).at(-1)?.order;
  const tiedRecords = laterRecords.filter((record) => record.order === previousOrder);
  const nextOrder = laterRecords[tiedRecords.length]?.order;
  return [movedRecord, ...tiedRecords].map((record) => {
    previousOrder = generateKeyBetween(previousOrder, nextOrder);
    return { ...record, order: previousOrder };
  });
}

/** Omits the ids of records that are no longer open. */
export function selectOrderedRecords(
  collection: ReadonlyMap<string, ReorderableRecord>,
  ids: readonly string[],
): ReorderableRecord[] {
  return ids.flatMap((id) => collection.get(id) ?? []).sort(compareByOrder);
}

export function reorderRecords(
  { collectionName, ids }: ReorderableList,
  recordId: string,
  targetIndex: number,
  records: OpenRecords,
): RecordChange[] {
  const type = OPEN_RECORD_TYPES[collectionName];
  return moveRecord(selectOrderedRecords(records[collectionName], ids), recordId, targetIndex).map(
    (record) => ({ type, record }) as RecordChange,
  );
}
