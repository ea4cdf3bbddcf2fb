import { DeferSheet } from '@Components/Defer/DeferSheet';
import type { IconName } from '@Constants/icons';
import { useSheet } from '@Contexts/SheetContext';
import { isTaskOpen, type Task } from '@Domain/Tasks/task';
import {
  completeTask,
  isTaskActionable,
  reopenTask,
  restoreTask,
  trashTask,
} from '@Domain/Tasks/taskCommands';
import type { TaskCommand } from '@Hooks/useTaskActions';
import { useTaskEraser } from '@Hooks/useTaskEraser';

import { MoveSheet } from './MoveSheet';
import { formatTasks, toBulkCommand, useBulkCommand } from './useBulkCommand';

export interface BulkAction {
  label: string;
  icon: IconName;
  isDestructive?: boolean;
  canApplyTo: (task: Task) => boolean;
  applyTo: (tasks: Task[]) => void;
}

export function useBulkActions(onSaved: () => void): BulkAction[] {
  const { showSheet } = useSheet();
  const executeBulkCommand = useBulkCommand(onSaved);
  const confirmErase = useTaskEraser();

  function createHandler(
    command: TaskCommand,
    formatMessage: (tasksLabel: string) => string,
  ): BulkAction['applyTo'] {
    return (tasks) =>
      executeBulkCommand(tasks, toBulkCommand(command), formatMessage(formatTasks(tasks)));
  }

  return [
    {
      label: 'Complete',
      icon: 'checkmark-circle-outline',
      canApplyTo: isTaskActionable,
      applyTo: createHandler(completeTask, (tasksLabel) => `Completed ${tasksLabel}`),
    },
    {
      label: 'Reopen',
      icon: 'arrow-undo-outline',
      canApplyTo: (task) => task.status === 'done',
      applyTo: createHandler(reopenTask, (tasksLabel) => `Reopened ${tasksLabel}`),
    },
    {
      label: 'Defer',
      icon: 'pause-circle-outline',
      canApplyTo: isTaskActionable,
      applyTo: (tasks) => showSheet(<DeferSheet tasks={tasks} onSaved={onSaved} />),
    },
    {
      label: 'Move',
      icon: 'arrow-forward-circle-outline',
      canApplyTo: isTaskOpen,
      applyTo: (tasks) => showSheet(<MoveSheet tasks={tasks} onSaved={onSaved} />),
    },
    {
      label: 'Delete',
      icon: 'trash-outline',
      isDestructive: true,
      canApplyTo: (task) => task.status !== 'trashed',
      applyTo: createHandler(trashTask, (tasksLabel) => `Moved ${tasksLabel} to Trash`),
    },
    {
      label: 'Restore',
      icon: 'arrow-undo-outline',
      canApplyTo: (task) => task.status === 'trashed',
      applyTo: createHandler(restoreTask, (tasksLabel) => `Restored ${tasksLabel}`),
    },
    {
      label: 'Delete forever',
      icon: 'trash-outline',
      isDestructive: true,
      canApplyTo: (task) => task.status === 'trashed',
      applyTo: async (tasks) => {
        if (await confirmErase(tasks)) onSaved();
      },
    },
  ];
}
