import {
  addMinutes,
  toClockTime,
  toInstant,
  toLocalDate,
  type ClockTime,
  type Instant,
} from '@Domain/Time/instant';
import { createIntervalFromDuration, getDurationMin, type Interval } from '@Domain/Time/interval';
import { addDays, getLaterDate, type LocalDate } from '@Domain/Time/localDate';

import { clampDeferDate } from './availability';
import type { Task, TaskPatch } from './task';

export type TimeSlot = Interval;
export type ScheduledTask = Task & TimeSlot;

export const DEFAULT_START_TIME: ClockTime = '09:00';

export const CLEAR_TIME_SLOT_PATCH: TaskPatch = {
  start: undefined,
  end: undefined,
  reminderOffsetMin: undefined,
  snoozedUntil: undefined,
};

export function hasTimeSlot(task: Task): task is ScheduledTask {
  return task.start !== undefined && task.end !== undefined;
}

/** Returns the length of the task's time slot, or else its estimate. */
export function getKnownDurationMin(task: Task): number | undefined {
  return hasTimeSlot(task) ? getDurationMin(task) : task.estimateMin;
}

/** The slot of a Someday or Reference item appears on no day and has no reminder. */
export function isTimeSlotIgnored({ status }: Task): boolean {
  return status === 'someday' || status === 'reference';
}

/**
 * Also makes the task available on the slot's date. A first slot that the user chose reminds at its
 * start. Otherwise the reminder is unchanged.
 */
export function createTimeSlotPatch(
  task: Task,
  { start, end }: TimeSlot,
  source: 'user' | 'planner',
): TaskPatch {
  const isFirstUserSlot = source === 'user' && !hasTimeSlot(task);
  return {
    start,
    end,
    ...(isTimeSlotIgnored(task) && { status: 'next' }),
    deferUntil: clampDeferDate(task, toLocalDate(start)),
    reminderOffsetMin: isFirstUserSlot ? 0 : task.reminderOffsetMin,
    snoozedUntil: undefined,
  };
}

/** A new estimate also resizes the task's time slot. */
export function createEstimatePatch(task: Task, estimateMin: number | undefined): TaskPatch {
  const shouldResize =
    hasTimeSlot(task) && estimateMin !== undefined && estimateMin !== task.estimateMin;
  return shouldResize ? { estimateMin, end: addMinutes(task.start, estimateMin) } : { estimateMin };
}

/**
 * Returns the slot that a time form starts with: the task's own, or `DEFAULT_START_TIME` on
 * `defaultDate`. A date in the past becomes `today`.
 */
export function getInitialTimeSlot(
  task: Task,
  today: LocalDate,
  defaultEstimateMin: number,
  defaultDate: LocalDate = task.due ?? today,
): TimeSlot {
  const { date, time, durationMin } = hasTimeSlot(task)
    ? {
        date: toLocalDate(task.start),
        time: toClockTime(task.start),
        durationMin: getDurationMin(task),
      }
    : {
        date: defaultDate,
        time: DEFAULT_START_TIME,
        durationMin: task.estimateMin ?? defaultEstimateMin,
      };
  return createIntervalFromDuration(toInstant(getLaterDate(date, today), time), durationMin);
}

/** Like `getInitialTimeSlot`, but a task without a date gets tomorrow once today's slot has begun. */
export function getUpcomingTimeSlot(
  task: Task,
  now: Instant,
  defaultEstimateMin: number,
): TimeSlot {
  const today = toLocalDate(now);
  const upcomingDate = toInstant(today, DEFAULT_START_TIME) < now ? addDays(today, 1) : today;
  return getInitialTimeSlot(task, today, defaultEstimateMin, task.due ?? upcomingDate);
}
