import { useState, type ReactNode } from 'react';

import { Button } from '@Components/Base/Button';
import { SheetHeader } from '@Components/Overlays/SheetHeader';
import { useSheet } from '@Contexts/SheetContext';
import { describeFirstDates, describeRuleInFull } from '@Domain/Recurrence/describeRecurrence';
import {
  createRecurrencePatch,
  getInitialRule,
  updateRule,
} from '@Domain/Recurrence/editRecurrence';
import type { Task, TaskPatch } from '@Domain/Tasks/task';
import { useTaskActions } from '@Hooks/useTaskActions';
import { useDateFormatter, useToday } from '@Hooks/useTime';

import { RecurrenceFields } from './RecurrenceFields';

export function RepeatSheet({ task }: { task: Task }): ReactNode {
  const today = useToday();
  const dateFormatter = useDateFormatter();
  const { closeSheet } = useSheet();
  const { updateTask } = useTaskActions();
  const [rule, setRule] = useState(() => getInitialRule(task, today));

  function savePatch(patch: TaskPatch, undoMessage: string): void {
    if (updateTask(task.id, patch, undoMessage)) closeSheet();
  }

  function saveRule(): void {
    savePatch(
      createRecurrencePatch(task, rule),
      `Repeat: ${describeRuleInFull(rule, dateFormatter)}`,
    );
  }

  return (
    <>
      <SheetHeader title="Repeat" subtitle={describeFirstDates(rule, dateFormatter)} />
      <RecurrenceFields rule={rule} onChange={(patch) => setRule(updateRule(rule, patch))} />
      <Button label="Save repeat" onPress={saveRule} />
      {task.recurrence && (
        <Button
          label="Stop repeating"
          variant="destructive"
          onPress={() => savePatch({ recurrence: undefined }, 'Repeat removed')}
        />
      )}
    </>
  );
}
