import {
  compareByPriority,
  selectAvailableTasks,
  type TaskRecords,
} from '@Domain/Tasks/availability';
import { selectTasksByStatus } from '@Domain/Tasks/selectTasksByStatus';
import type { Task } from '@Domain/Tasks/task';
import type { LocalDate } from '@Domain/Time/localDate';

/** Returns the available tasks by priority, followed by the Inbox. */
export function selectFocusCandidates(records: TaskRecords, today: LocalDate): Task[] {
  return [
    ...selectAvailableTasks(records, today).sort(compareByPriority),
    ...selectTasksByStatus(records.tasks, 'inbox'),
  ];
}
