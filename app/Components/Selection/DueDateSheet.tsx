import type { ReactNode } from 'react';

import { DateSheet } from '@Components/Pickers/DateSheet';
import { createDuePatch, updateTask } from '@Domain/Tasks/taskCommands';
import type { LocalDate } from '@Domain/Time/localDate';
import { useDateFormatter } from '@Hooks/useTime';

import { formatTasks, toBulkCommand, useBulkCommand, type BulkSheetProps } from './useBulkCommand';

export function DueDateSheet({ tasks, onSaved }: BulkSheetProps): ReactNode {
  const { formatInlineDate } = useDateFormatter();
  const executeBulkCommand = useBulkCommand(onSaved);
  const tasksLabel = formatTasks(tasks);

  function setDueDate(due: LocalDate): void {
    executeBulkCommand(
      tasks,
      toBulkCommand((task) => updateTask(task, createDuePatch(task, due))),
      `Made ${tasksLabel} due ${formatInlineDate(due)}`,
    );
  }

  return <DateSheet title="New due date" subtitle={tasksLabel} onSelect={setDueDate} />;
}
