import type { ReactNode } from 'react';

import { Chip } from '@Components/Base/Chip';
import { ChipRow } from '@Components/Base/ChipRow';
import { DeferSheet } from '@Components/Defer/DeferSheet';
import { HandwritingChip } from '@Components/Ink/HandwritingChip';
import { AreaSheet } from '@Components/Pickers/AreaSheet';
import { RepeatSheet } from '@Components/Recurrence/RepeatSheet';
import { useSheet } from '@Contexts/SheetContext';
import { getTaskArea } from '@Domain/Areas/getTaskArea';
import { isTaskDeferred } from '@Domain/Tasks/availability';
import type { Task } from '@Domain/Tasks/task';
import { isTaskActionable } from '@Domain/Tasks/taskCommands';
import { useAppNavigation } from '@Hooks/useAppNavigation';
import { useRecords } from '@Hooks/useRecords';
import { useTaskActions } from '@Hooks/useTaskActions';
import { useToday } from '@Hooks/useTime';

interface TaskActionChipsProps {
  task: Task;
  /** Omitted while the checklist is shown. */
  onAddChecklist?: () => void;
}

/** Delete, and a chip for each optional property that is unset. A set property has a row. */
export function TaskActionChips({ task, onAddChecklist }: TaskActionChipsProps): ReactNode {
  const { showSheet } = useSheet();
  const navigation = useAppNavigation();
  const { updateTask, trashTask } = useTaskActions();
  const today = useToday();
  const area = useRecords((records) => getTaskArea(task, records));
  const isActionable = isTaskActionable(task);

  function pickArea(): void {
    showSheet(<AreaSheet onSelect={(areaId) => updateTask(task.id, { areaId })} />);
  }

  return (
    <ChipRow>
      {isActionable && !task.recurrence && (
        <Chip label="Repeat" icon="repeat" onPress={() => showSheet(<RepeatSheet task={task} />)} />
      )}
      {isActionable && !isTaskDeferred(task, today) && (
        <Chip
          label="Defer"
          icon="pause-circle-outline"
          onPress={() => showSheet(<DeferSheet tasks={[task]} />)}
        />
      )}
      {onAddChecklist && <Chip label="Checklist" icon="list" onPress={onAddChecklist} />}
      {!area && <Chip label="Area" icon="layers-outline" onPress={pickArea} />}
      <HandwritingChip taskId={task.id} />
      {task.status !== 'trashed' && (
        <Chip
          label="Delete"
          aria-label="Delete task"
          icon="trash-outline"
          tint="danger"
          onPress={() => trashTask(task) && navigation.goBack()}
        />
      )}
    </ChipRow>
  );
}
