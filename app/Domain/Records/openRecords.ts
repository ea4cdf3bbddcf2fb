import { isTaskOpen } from '@Domain/Tasks/task';

import type { RecordByType, RecordChange, RecordType } from './recordTypes';
import { isDeleted } from './syncedRecord';

/** The record types that are held in memory, by collection name. */
export const OPEN_RECORD_TYPES = {
  tasks: 'task',
  projects: 'project',
  areas: 'area',
  contexts: 'context',
  routines: 'routine',
  classEntries: 'classEntry',
  perspectives: 'perspective',
  reviewRuns: 'reviewRun',
} as const satisfies Record<string, RecordType>;

export type CollectionName = keyof typeof OPEN_RECORD_TYPES;

/** Records by id, without tombstones and without done or trashed tasks. */
export type OpenRecords = {
  [Name in CollectionName]: ReadonlyMap<string, RecordByType[(typeof OPEN_RECORD_TYPES)[Name]]>;
};

export function isOpenRecord(change: RecordChange): boolean {
  return !isDeleted(change.record) && (change.type !== 'task' || isTaskOpen(change.record));
}
