import { useDialog } from '@Contexts/DialogContext';
import { useRuntime } from '@Contexts/RuntimeContext';
import { readStoredVersions } from '@Database/recordQueries';
import { eraseTasks } from '@Domain/Tasks/eraseTasks';
import type { Task } from '@Domain/Tasks/task';
import { formatCount } from '@Domain/Text/formatCount';

import { useCommand } from './useCommand';

/** Returns a function that asks before erasing trashed tasks, and resolves to whether it did. */
export function useTaskEraser(): (tasks: readonly Task[]) => Promise<boolean> {
  const { database } = useRuntime();
  const showDialog = useDialog();
  const executeCommand = useCommand();

  return async (tasks) => {
    const answer = await showDialog({
      title: `Delete ${formatCount(tasks.length, 'item')} forever?`,
      message: 'Notes, checklists and handwriting are erased too. You can’t undo this.',
      actions: [{ value: 'erase', label: 'Delete forever', isDestructive: true }],
    });
    if (!answer) return false;

    const commit = executeCommand((_records, { now }) => {
      // Sync can restore a task while the dialog is open.
      const storedTasks = readStoredVersions(
        database,
        'task',
        tasks.map((task) => task.id),
      );
      const trashedTasks = [...storedTasks.values()].filter((task) => task.status === 'trashed');
      const inkRecords = readStoredVersions(
        database,
        'ink',
        trashedTasks.map((task) => task.id),
      );
      return eraseTasks(trashedTasks, [...inkRecords.values()], now);
    });
    return commit !== undefined;
  };
}
