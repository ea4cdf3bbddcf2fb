import { useState, type ReactNode } from 'react';

import { Button } from '@Components/Base/Button';
import { TimeSlotFields } from '@Components/Form/TimeSlotFields';
import { SheetHeader } from '@Components/Overlays/SheetHeader';
import { useSheet } from '@Contexts/SheetContext';
import { getEarliestSlotDate } from '@Domain/Tasks/earliestSlotDate';
import type { Task, TaskPatch } from '@Domain/Tasks/task';
import {
  CLEAR_TIME_SLOT_PATCH,
  createTimeSlotPatch,
  getInitialTimeSlot,
  hasTimeSlot,
} from '@Domain/Tasks/timeSlot';
import type { LocalDate } from '@Domain/Time/localDate';
import { useSettings } from '@Hooks/useSettings';
import { useTaskActions } from '@Hooks/useTaskActions';
import { useCurrentMinute, useDateFormatter } from '@Hooks/useTime';

interface TimeSlotSheetProps {
  task: Task;
  /** For a task without a slot. Defaults to its due date, or today. */
  initialDate?: LocalDate;
}

/** Adds, changes or removes the time slot of `task`. */
export function TimeSlotSheet({ task, initialDate }: TimeSlotSheetProps): ReactNode {
  const { closeSheet } = useSheet();
  const { updateTask } = useTaskActions();
  const { defaultEstimateMin } = useSettings();
  const { formatDateTime } = useDateFormatter();
  const now = useCurrentMinute();
  const [timeSlot, setTimeSlot] = useState(() =>
    getInitialTimeSlot(task, getEarliestSlotDate(task, now), defaultEstimateMin, initialDate),
  );

  function savePatch(patch: TaskPatch, undoMessage: string): void {
    if (updateTask(task.id, patch, undoMessage)) closeSheet();
  }

  return (
    <>
      <SheetHeader title={hasTimeSlot(task) ? 'Change time' : 'Add time'} subtitle={task.title} />
      <TimeSlotFields timeSlot={timeSlot} onChange={setTimeSlot} />
      <Button
        label="Save time"
        onPress={() =>
          savePatch(
            createTimeSlotPatch(task, timeSlot, 'user'),
            `Scheduled: ${formatDateTime(timeSlot.start)}`,
          )
        }
      />
      {hasTimeSlot(task) && (
        <Button
          label="Remove time"
          variant="destructive"
          onPress={() => savePatch(CLEAR_TIME_SLOT_PATCH, 'Time removed')}
        />
      )}
    </>
  );
}
