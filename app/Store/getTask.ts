import { readRecord } from '@Database/recordQueries';
import type { Task } from '@Domain/Tasks/task';

import type { StoreRuntime } from './storeRuntime';

/** Finds open tasks in the store, and done or trashed tasks in the database. */
export function getTask({ recordStore, database }: StoreRuntime, taskId: string): Task | undefined {
  return recordStore.getState().tasks.get(taskId) ?? readRecord(database, 'task', taskId);
}
