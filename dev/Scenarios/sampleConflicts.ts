import { insertConflicts } from '@Database/conflictQueries';
import { HOUR_MS } from '@Domain/Time/instant';
import type { StoreRuntime } from '@Store/storeRuntime';

import { createTask, seedRecords } from './recordFactories';

/** Stores a task, and an earlier concurrent version of it as a conflict. */
export function seedSampleConflict(runtime: StoreRuntime): void {
  const now = runtime.services.clock.getNow();
  const winningTask = createTask({
    title: 'Plan a weekend in the mountains',
    status: 'someday',
    notes: 'The lakeside hut opens in May.',
    updatedAt: now - HOUR_MS,
  });
  const losingTask = {
    ...winningTask,
    notes: 'Take the Friday night train and rent boots there.',
    estimateMin: 45,
    updatedAt: now - 2 * HOUR_MS,
  };
  seedRecords(runtime, { task: [winningTask] });
  runtime.database.runTransaction(() =>
    insertConflicts(runtime.database, [{ type: 'task', record: losingTask }]),
  );
}
