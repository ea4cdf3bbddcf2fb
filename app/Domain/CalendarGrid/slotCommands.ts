import type { RecordChange } from '@Domain/Records/recordTypes';
import type { Task } from '@Domain/Tasks/task';
import { updateTask } from '@Domain/Tasks/taskCommands';
import { createTimeSlotPatch, hasTimeSlot, type TimeSlot } from '@Domain/Tasks/timeSlot';
import { createIntervalFromDuration, getDurationMin } from '@Domain/Time/interval';
import type { LocalDate } from '@Domain/Time/localDate';

import type { DragSubject } from './dragGeometry';
import { fromGridMinute, type MinuteRange } from './minuteRange';

/** A moved task keeps its elapsed duration, which differs from `range` across a DST change. */
export function getDroppedTimeSlot(
  task: Task,
  mode: DragSubject['mode'],
  date: LocalDate,
  range: MinuteRange,
): TimeSlot {
  if (mode === 'resize' && hasTimeSlot(task))
    return { start: task.start, end: fromGridMinute(range.endMin, date) };
  const durationMin = hasTimeSlot(task) ? getDurationMin(task) : range.endMin - range.startMin;
  return createIntervalFromDuration(fromGridMinute(range.startMin, date), durationMin);
}

/** Returns no change for a `timeSlot` that is empty or that the task already has. */
export function setTaskTimeSlot(task: Task, timeSlot: TimeSlot): RecordChange[] {
  const isUnchanged = task.start === timeSlot.start && task.end === timeSlot.end;
  if (isUnchanged || timeSlot.end <= timeSlot.start) return [];
  return updateTask(task, createTimeSlotPatch(task, timeSlot, 'user'));
}
