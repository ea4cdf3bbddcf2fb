import type { Ink } from '@Domain/Ink/ink';
import type { RecordChange } from '@Domain/Records/recordTypes';
import { markDeleted } from '@Domain/Records/syncedRecord';
import type { Instant } from '@Domain/Time/instant';

import { buildTask, type Task } from './task';

function eraseTask(
  { id, order, sourceReminderId, sourceSnapshot }: Task,
  now: Instant,
): RecordChange {
  // These opaque keys stop a later import from adding the task again.
  const importKeys = {
    sourceReminderId,
    sourceSnapshot: sourceSnapshot && { matchKey: sourceSnapshot.matchKey },
  };
  const blankTask = buildTask(
    { title: '', status: 'trashed', order, ...importKeys },
    { now, createId: () => id },
  );
  return { type: 'task', record: markDeleted(blankTask, now) };
}

function eraseInk(ink: Ink, now: Instant): RecordChange {
  return { type: 'ink', record: markDeleted({ ...ink, data: '' }, now) };
}

/** Sync keeps tombstones indefinitely, so these hold none of the user's content. */
export function eraseTasks(
  tasks: readonly Task[],
  inkRecords: readonly Ink[],
  now: Instant,
): RecordChange[] {
  return [
    ...tasks.map((task) => eraseTask(task, now)),
    ...inkRecords.map((ink) => eraseInk(ink, now)),
  ];
}
