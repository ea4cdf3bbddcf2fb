import type { Settings } from '@Domain/Settings/settings';
import { roundUpToMinutes, toInstant, type ClockTime, type Instant } from '@Domain/Time/instant';
import { findFreeIntervals, type Interval } from '@Domain/Time/interval';
import type { LocalDate } from '@Domain/Time/localDate';

import { selectBusyItems, type DayAgenda } from './dayAgenda';

export type PlanningHours = Pick<Settings, 'planningStartTime' | 'planningEndTime'>;

export const SLOT_STEP_MIN = 15;

/** Before this time, the day is planned like a future day. */
const DAY_START_TIME: ClockTime = '05:00';

/** Returns the part of `date` that can still be planned. It is empty after `planningEndTime`. */
export function getPlanningWindow(date: LocalDate, now: Instant, hours: PlanningHours): Interval {
  const earliestStart = roundUpToMinutes(now, SLOT_STEP_MIN);
  const hasDayStarted = now >= toInstant(date, DAY_START_TIME);
  const start = hasDayStarted
    ? earliestStart
    : Math.max(earliestStart, toInstant(date, hours.planningStartTime));
  const end = toInstant(date, hours.planningEndTime);
  return { start: Math.min(start, end), end };
}

export function selectFreeIntervals(
  agenda: DayAgenda,
  now: Instant,
  hours: PlanningHours,
): Interval[] {
  return findFreeIntervals(getPlanningWindow(agenda.date, now, hours), selectBusyItems(agenda));
}
