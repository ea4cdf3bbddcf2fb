import type { OpenRecords } from '@Domain/Records/openRecords';
import { createLastOrder } from '@Domain/Records/order';
import type { RecordChange } from '@Domain/Records/recordTypes';
import type { CommandContext } from '@Domain/Records/syncedRecord';

import { buildTask, type Task, type TaskPatch } from './task';
import { normalizeTaskText } from './taskText';

/** Creates a task at the end of the manual order. Its status defaults to `inbox`. */
export function addTask(
  fields: TaskPatch & Pick<Task, 'title'>,
  { tasks }: Pick<OpenRecords, 'tasks'>,
  commandContext: CommandContext,
): [RecordChange<'task'>] {
  const text = normalizeTaskText({ title: fields.title, notes: fields.notes ?? '' });
  const order = createLastOrder(tasks.values());
  return [{ type: 'task', record: buildTask({ order, ...fields, ...text }, commandContext) }];
}
