import { toClockTime, toLocalDate, type Instant } from '@Domain/Time/instant';
import { addDays, type LocalDate } from '@Domain/Time/localDate';

import type { Task } from './task';
import { hasTimeSlot } from './timeSlot';

/** Returns tomorrow if the slot of `task` is on an earlier day and its time has passed today too. */
export function getEarliestSlotDate(task: Task, now: Instant): LocalDate {
  const today = toLocalDate(now);
  const hasTimePassed =
    hasTimeSlot(task) &&
    toLocalDate(task.start) < today &&
    toClockTime(task.start) < toClockTime(now);
  return hasTimePassed ? addDays(today, 1) : today;
}
