import type { ReactNode } from 'react';

import { RowActionChip } from '@Components/Tasks/RowActionChip';
import { selectTasksByStatus } from '@Domain/Tasks/selectTasksByStatus';
import type { Task } from '@Domain/Tasks/task';
import { quoteTitle } from '@Domain/Text/quoteTitle';
import { useRecords } from '@Hooks/useRecords';
import { useTaskActions } from '@Hooks/useTaskActions';

import { ListLayout } from './ListLayout';
import { useAddAction } from '../hooks/useAddAction';

function ActivateButton({ task }: { task: Task }): ReactNode {
  const { updateTask } = useTaskActions();
  const undoMessage = `Moved ${quoteTitle(task.title)} to Next Actions`;
  return (
    <RowActionChip
      task={task}
      label="Activate"
      onPress={() => updateTask(task.id, { status: 'next' }, undoMessage)}
    />
  );
}

export function SomedayList(): ReactNode {
  const addAction = useAddAction('someday', 'Something you might do one day');
  const tasks = useRecords((records) => records.tasks);
  return (
    <ListLayout
      list="someday"
      sections={[
        {
          key: 'someday',
          tasks: selectTasksByStatus(tasks, 'someday'),
          rowOptions: { Accessory: ActivateButton },
        },
      ]}
      addAction={addAction}
    />
  );
}
