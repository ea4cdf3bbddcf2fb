import type { OpenRecords } from '@Domain/Records/openRecords';
import type { RecordChange } from '@Domain/Records/recordTypes';
import type { CommandContext } from '@Domain/Records/syncedRecord';
import type { Task } from '@Domain/Tasks/task';

import { EMPTY_CAPTURE_DRAFT } from './captureDraft';
import { captureTask } from './captureTask';
import type { ParsedCapture } from './parseCapture';

/** The fields that make a task a member of the list in which it was typed. */
export type TaskDefaults = Partial<Pick<Task, 'projectId' | 'areaId' | 'contextIds'>>;

/** Captures a task that skips the Inbox. A typed project takes precedence over `defaults`. */
export function captureNextAction(
  capture: ParsedCapture,
  { projectId, areaId, contextIds = [] }: TaskDefaults,
  records: OpenRecords,
  commandContext: CommandContext,
): RecordChange[] {
  const applyDefaults = (task: Task): Task => ({
    ...task,
    status: 'next',
    areaId,
    projectId: task.projectId ?? projectId,
    contextIds: [...new Set([...contextIds, ...task.contextIds])],
  });
  return captureTask(capture, EMPTY_CAPTURE_DRAFT, records, commandContext).map((change) =>
    change.type === 'task' ? { ...change, record: applyDefaults(change.record) } : change,
  );
}
