import type { RecordChange } from '@Domain/Records/recordTypes';
import type { Task, TaskPatch } from '@Domain/Tasks/task';
import { CLEAR_TIME_SLOT_PATCH, hasTimeSlot } from '@Domain/Tasks/timeSlot';
import { toClockTime, toInstant, toLocalDate, type Instant } from '@Domain/Time/instant';
import { createIntervalFromDuration, getDurationMin } from '@Domain/Time/interval';
import { addDays, getLaterDate, localDateSchema, type LocalDate } from '@Domain/Time/localDate';

import { findNextOccurrence } from './occurrences';
import type { Recurrence } from './recurrence';

const FALLBACK_DURATION_MIN = 30;

/** Returns the date of the task's time slot, or else its due date. */
export function getTaskDate(task: Task): LocalDate | undefined {
  return hasTimeSlot(task) ? toLocalDate(task.start) : task.due;
}

/** Every device derives the same `id`, so completing a task on two devices creates one instance. */
export function getNextInstanceKey(task: Task): Pick<Task, 'id' | 'seriesId' | 'occurrenceIndex'> {
  const seriesId = task.seriesId ?? task.id;
  const occurrenceIndex = (task.occurrenceIndex ?? 0) + 1;
  return { id: `${seriesId}:${occurrenceIndex}`, seriesId, occurrenceIndex };
}

/** Returns the slot and reminder of the occurrence on `date`. */
export function createOccurrenceSlotPatch(
  task: Task,
  recurrence: Recurrence,
  date: LocalDate,
): TaskPatch {
  if (recurrence.startTime === undefined) return CLEAR_TIME_SLOT_PATCH;
  const durationMin = hasTimeSlot(task)
    ? getDurationMin(task)
    : (recurrence.durationMin ?? task.estimateMin ?? FALLBACK_DURATION_MIN);
  // Unscheduling an instance clears its reminder, and a planner slot does not restore it.
  const isAtSeriesTime = hasTimeSlot(task) && toClockTime(task.start) === recurrence.startTime;
  return {
    ...createIntervalFromDuration(toInstant(date, recurrence.startTime), durationMin),
    reminderOffsetMin: isAtSeriesTime ? task.reminderOffsetMin : (task.reminderOffsetMin ?? 0),
    snoozedUntil: undefined,
  };
}

/** Returns the fields that move `task` to the occurrence on `date`. */
export function createOccurrencePatch(
  task: Task,
  recurrence: Recurrence,
  date: LocalDate,
): TaskPatch {
  return {
    ...createOccurrenceSlotPatch(task, recurrence, date),
    recurrence: { ...recurrence, occurrenceDate: date },
    deferUntil: date,
    due: task.due && addDays(date, recurrence.dueOffsetDays ?? 0),
  };
}

/** Skips missed dates, and never returns the date of `task` itself after an early completion. */
function findNextInstanceDate(task: Task, recurrence: Recurrence, completedAt: Instant): LocalDate {
  const today = toLocalDate(completedAt);
  if (recurrence.basis === 'completion')
    return findNextOccurrence({ ...recurrence, anchorDate: today }, today);
  const startsLaterToday =
    recurrence.startTime !== undefined && recurrence.startTime > toClockTime(completedAt);
  const lastMissedDate = startsLaterToday ? addDays(today, -1) : today;
  const occurrenceDate =
    recurrence.occurrenceDate ?? getLaterDate(recurrence.anchorDate, task.due ?? getTaskDate(task));
  return findNextOccurrence(recurrence, getLaterDate(occurrenceDate, lastMissedDate));
}

/** Returns the instance that follows `task`, or `undefined` if it does not repeat. */
export function buildNextInstance(task: Task, completedAt: Instant): Task | undefined {
  const { recurrence } = task;
  if (!recurrence) return undefined;
  const date = findNextInstanceDate(task, recurrence, completedAt);
  // A series ends when it passes the year 9999.
  if (!localDateSchema.safeParse(date).success) return undefined;

  const isWaiting = task.status === 'waiting';
  return {
    ...task,
    ...getNextInstanceKey(task),
    ...createOccurrencePatch(task, recurrence, date),
    createdAt: completedAt,
    status: isWaiting ? 'waiting' : 'next',
    waitingSince: isWaiting ? date : undefined,
    followUpDate: task.followUpDate && date,
    checklist: task.checklist?.map((item) => ({ ...item, isCompleted: false })),
    sourceReminderId: undefined,
    sourceSnapshot: undefined,
  };
}

export function createNextInstanceChanges(task: Task, completedAt: Instant): RecordChange[] {
  const record = buildNextInstance(task, completedAt);
  return record ? [{ type: 'task', record, hasDerivedId: true }] : [];
}

/** An instance is stored with an `updatedAt` below its `createdAt`, and any edit raises it. */
export function isInstanceUnedited(instance: Task): boolean {
  return instance.updatedAt < instance.createdAt;
}

/** The new `seriesId` keeps a repeat that is added later from reusing the old series' ids. */
export function createSeriesExitPatch(task: Task, now: Instant): TaskPatch {
  return { recurrence: undefined, seriesId: `${task.id}-${now}`, occurrenceIndex: undefined };
}
