import { useCallback } from 'react';

import { useRuntime } from '@Contexts/RuntimeContext';
import type { DragSubject, DropTarget } from '@Domain/CalendarGrid/dragGeometry';
import { getDroppedTimeSlot } from '@Domain/CalendarGrid/slotCommands';
import { addDays, type LocalDate } from '@Domain/Time/localDate';

import { useSlotActions } from '../hooks/useSlotActions';

/** `startDate` is the date of the first column. */
export function useDropHandler(
  startDate: LocalDate,
): (subject: DragSubject, target: DropTarget) => void {
  const { recordStore } = useRuntime();
  const { scheduleTask, unscheduleTask } = useSlotActions();
  return useCallback(
    ({ taskId, mode }, target) => {
      const task = recordStore.getState().tasks.get(taskId);
      if (!task) return;
      if (target.kind === 'drawer') unscheduleTask(taskId);
      if (target.kind === 'slot') {
        const date = addDays(startDate, target.columnIndex);
        scheduleTask(taskId, getDroppedTimeSlot(task, mode, date, target));
      }
    },
    [recordStore, scheduleTask, unscheduleTask, startDate],
  );
}
