import type { ReactNode } from 'react';

import { Chip } from '@Components/Base/Chip';
import { DateSheet } from '@Components/Pickers/DateSheet';
import { useSheet } from '@Contexts/SheetContext';
import type { Task } from '@Domain/Tasks/task';
import { setTaskStatus } from '@Domain/Tasks/taskCommands';
import { quoteTitle } from '@Domain/Text/quoteTitle';
import { useTaskActions } from '@Hooks/useTaskActions';

import { DecisionRow } from './DecisionRow';

function ActivateChip({ task, label }: { task: Task; label: string }): ReactNode {
  const { executeTaskCommand } = useTaskActions();

  function activateTask(): void {
    executeTaskCommand(
      task.id,
      (current, now) => setTaskStatus(current, 'next', now),
      `${quoteTitle(task.title)} is now a next action`,
    );
  }

  return (
    <Chip
      label={label}
      aria-label={`${label}: ${task.title}`}
      icon="flash"
      tint="accentText"
      onPress={activateTask}
    />
  );
}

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
    <DecisionRow>
      <Chip
        label="Follow up"
        aria-label={`Follow up: ${task.title}`}
        icon="alarm"
        tint="focus"
        onPress={() => showSheet(followUpSheet)}
      />
      <ActivateChip task={task} label="Do it myself" />
    </DecisionRow>
  );
}

export function SomedayDecisions({ task }: { task: Task }): ReactNode {
  const { trashTask } = useTaskActions();
  return (
    <DecisionRow>
      <ActivateChip task={task} label="Start" />
      <Chip
        label="Let go"
        aria-label={`Let go: ${task.title}`}
        icon="trash"
        tint="danger"
        onPress={() => trashTask(task)}
      />
    </DecisionRow>
  );
}
