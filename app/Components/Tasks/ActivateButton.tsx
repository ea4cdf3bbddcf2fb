import type { ReactNode } from 'react';

import type { Task } from '@Domain/Tasks/task';
import { setTaskStatus } from '@Domain/Tasks/taskCommands';
import { quoteTitle } from '@Domain/Text/quoteTitle';
import { useTaskActions } from '@Hooks/useTaskActions';

import { RowActionChip } from './RowActionChip';

/** Makes `task` a next action. */
export function ActivateButton({
  task,
  label = 'Activate',
}: {
  task: Task;
  label?: string;
}): ReactNode {
  const { executeTaskCommand } = useTaskActions();

  function activateTask(): void {
    executeTaskCommand(
      task.id,
      (current, now) => setTaskStatus(current, 'next', now),
      `Moved ${quoteTitle(task.title)} to Next Actions`,
    );
  }

  return <RowActionChip task={task} label={label} onPress={activateTask} />;
}
