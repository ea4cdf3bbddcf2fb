import type { ReactNode } from 'react';

import { Chip } from '@Components/Base/Chip';
import { RowChips } from '@Components/Tasks/RowChips';
import { TimeSlotSheet } from '@Components/Tasks/TimeSlotSheet';
import { useSheet } from '@Contexts/SheetContext';
import type { Task } from '@Domain/Tasks/task';
import { CLEAR_TIME_SLOT_PATCH } from '@Domain/Tasks/timeSlot';
import { quoteTitle } from '@Domain/Text/quoteTitle';
import { useTaskActions } from '@Hooks/useTaskActions';

export function UnfinishedTaskActions({ task }: { task: Task }): ReactNode {
  const { showSheet } = useSheet();
  const { updateTask } = useTaskActions();
  return (
    <RowChips>
      <Chip
        label="Reschedule"
        aria-label={`Reschedule ${task.title}`}
        icon="time-outline"
        tint="accentText"
        onPress={() => showSheet(<TimeSlotSheet task={task} />)}
      />
      <Chip
        label="Unschedule"
        aria-label={`Unschedule ${task.title}`}
        tint="textSecondary"
        onPress={() =>
          updateTask(task.id, CLEAR_TIME_SLOT_PATCH, `Unscheduled ${quoteTitle(task.title)}`)
        }
      />
    </RowChips>
  );
}
