import type { ReactNode } from 'react';

import { ListGroup } from '@Components/Base/ListGroup';
import { DeferRow } from '@Components/Defer/DeferRow';
import { DateRow } from '@Components/Form/DateRow';
import { PropertyRow } from '@Components/Form/PropertyRow';
import { ReminderRow } from '@Components/Notifications/ReminderRow';
import { DurationSheet } from '@Components/Pickers/DurationSheet';
import { RepeatRow } from '@Components/Recurrence/RepeatRow';
import { TimeSlotSheet } from '@Components/Tasks/TimeSlotSheet';
import { isTaskDeferred } from '@Domain/Tasks/availability';
import { isTaskOpen, type Task } from '@Domain/Tasks/task';
import { createDuePatch, isTaskActionable } from '@Domain/Tasks/taskCommands';
import { createEstimatePatch, hasTimeSlot } from '@Domain/Tasks/timeSlot';
import { formatDuration } from '@Domain/Time/formatDuration';
import { toLocalDate } from '@Domain/Time/instant';
import { useTaskActions } from '@Hooks/useTaskActions';
import { useDateFormatter, useToday } from '@Hooks/useTime';

export function ScheduleFields({ task }: { task: Task }): ReactNode {
  const today = useToday();
  const { updateTask } = useTaskActions();
  const { formatRelativeDate, formatTimeRange } = useDateFormatter();
  const isOverdue = isTaskOpen(task) && task.due !== undefined && task.due < today;

  function setEstimate(estimateMin?: number): void {
    updateTask(task.id, createEstimatePatch(task, estimateMin));
  }

  return (
    <ListGroup>
      <PropertyRow
        title="When"
        icon="time-outline"
        value={
          hasTimeSlot(task)
            ? `${formatRelativeDate(toLocalDate(task.start))} ${formatTimeRange(task)}`
            : 'Add time'
        }
        valueColor="accentText"
        sheet={<TimeSlotSheet task={task} />}
      />
      {hasTimeSlot(task) && isTaskOpen(task) && <ReminderRow task={task} />}
      <DateRow
        title="Due"
        icon="alert-circle-outline"
        date={task.due}
        valueColor={isOverdue ? 'danger' : 'text'}
        onChange={(due) => updateTask(task.id, createDuePatch(task, due))}
        onClear={() => updateTask(task.id, { due: undefined }, 'Due date removed')}
      />
      {isTaskActionable(task) && isTaskDeferred(task, today) && <DeferRow task={task} />}
      {isTaskActionable(task) && task.recurrence && <RepeatRow task={task} />}
      <PropertyRow
        title="Estimate"
        icon="hourglass-outline"
        value={task.estimateMin === undefined ? undefined : formatDuration(task.estimateMin)}
        sheet={
          <DurationSheet
            title="Estimate"
            selectedMin={task.estimateMin}
            onSelect={setEstimate}
            onClear={setEstimate}
          />
        }
      />
    </ListGroup>
  );
}
