import type { ReactNode } from 'react';

import { ListGroup } from '@Components/Base/ListGroup';
import { DateRow } from '@Components/Form/DateRow';
import { PropertyRow } from '@Components/Form/PropertyRow';
import { TextPromptSheet } from '@Components/Pickers/TextPromptSheet';
import type { Task } from '@Domain/Tasks/task';
import { useTaskActions } from '@Hooks/useTaskActions';

export function WaitingFields({ task }: { task: Task }): ReactNode {
  const { updateTask } = useTaskActions();

  function saveAssignee(name: string): boolean {
    return updateTask(task.id, { assigneeName: name || undefined }) !== undefined;
  }

  return (
    <ListGroup>
      <PropertyRow
        title="Waiting on"
        icon="person-outline"
        value={task.assigneeName}
        sheet={
          <TextPromptSheet
            title="Waiting on"
            label="Name"
            autoCapitalize="words"
            initialText={task.assigneeName}
            onSubmit={saveAssignee}
          />
        }
      />
      <DateRow
        title="Follow up"
        icon="alarm-outline"
        date={task.followUpDate}
        onChange={(followUpDate) => updateTask(task.id, { followUpDate })}
        onClear={() => updateTask(task.id, { followUpDate: undefined })}
      />
    </ListGroup>
  );
}
