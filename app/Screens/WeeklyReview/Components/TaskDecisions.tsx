import type { ReactNode } from 'react';

import { Chip } from '@Components/Base/Chip';
import { IconButton } from '@Components/Base/IconButton';
import { DateSheet } from '@Components/Pickers/DateSheet';
import { ActivateButton } from '@Components/Tasks/ActivateButton';
import { RowChips } from '@Components/Tasks/RowChips';
import { useSheet } from '@Contexts/SheetContext';
import type { Task } from '@Domain/Tasks/task';
import { useTaskActions } from '@Hooks/useTaskActions';

export function WaitingDecisions({ task }: { task: Task }): ReactNode {
  const { showSheet } = useSheet();
  const { updateTask } = useTaskActions();
  const followUpSheet = (
    <DateSheet
      title="Follow up"
      selectedDate={task.followUpDate}
      onSelect={(followUpDate) => updateTask(task.id, { followUpDate }, 'Follow-up saved')}
    />
  );
  return (
    <RowChips>
      <Chip
        label="Follow up"
        aria-label={`Follow up: ${task.title}`}
        tint="focus"
        onPress={() => showSheet(followUpSheet)}
      />
      <ActivateButton task={task} label="Do it myself" />
    </RowChips>
  );
}

export function SomedayDecisions({ task }: { task: Task }): ReactNode {
  const { trashTask } = useTaskActions();
  return (
    <>
      <ActivateButton task={task} />
      <IconButton
        icon="trash-outline"
        label={`Delete ${task.title}`}
        color="textSecondary"
        backgroundColor="none"
        onPress={() => trashTask(task)}
      />
    </>
  );
}
