import { useMemo } from 'react';

import { useServices } from '@Contexts/RuntimeContext';
import { setTaskTimeSlot } from '@Domain/CalendarGrid/slotCommands';
import { CLEAR_TIME_SLOT_PATCH, type TimeSlot } from '@Domain/Tasks/timeSlot';
import { toLocalDate } from '@Domain/Time/instant';
import { useTaskActions } from '@Hooks/useTaskActions';
import { useDateFormatter } from '@Hooks/useTime';

interface SlotActions {
  scheduleTask: (taskId: string, timeSlot: TimeSlot) => void;
  unscheduleTask: (taskId: string) => void;
}

export function useSlotActions(): SlotActions {
  const { haptics } = useServices();
  const { executeTaskCommand, updateTask } = useTaskActions();
  const { formatInlineDate, formatTimeRange } = useDateFormatter();
  return useMemo(
    () => ({
      scheduleTask(taskId, timeSlot) {
        const commit = executeTaskCommand(
          taskId,
          (task) => setTaskTimeSlot(task, timeSlot),
          `Scheduled for ${formatInlineDate(toLocalDate(timeSlot.start))} ${formatTimeRange(timeSlot)}`,
        );
        if (commit?.changes.length) haptics.playSuccess();
      },
      unscheduleTask(taskId) {
        if (updateTask(taskId, CLEAR_TIME_SLOT_PATCH, 'Time removed')) haptics.playImpact();
      },
    }),
    [haptics, executeTaskCommand, updateTask, formatInlineDate, formatTimeRange],
  );
}
