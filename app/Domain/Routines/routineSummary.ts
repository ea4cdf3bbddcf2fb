import {
  addDays,
  DAYS_PER_WEEK,
  getWeekRange,
  listDates,
  type LocalDate,
  type Weekday,
} from '@Domain/Time/localDate';

import type { Routine } from './routine';
import type { RoutineDay } from './routineDay';
import { calculateCompletionPercent, countDays } from './routineStats';

export const OVERVIEW_WEEK_COUNT = 17;
export const RECENT_DAY_COUNT = OVERVIEW_WEEK_COUNT * DAYS_PER_WEEK;

/** What lists, reminders and widgets show of a routine. */
export interface RoutineSummary {
  routine: Routine;
  currentDay: RoutineDay;
  /** The `RECENT_DAY_COUNT` days that end with `currentDay`. */
  recentDays: RoutineDay[];
  streak: number;
}

interface RoutineOverview {
  /** Per date from the start of the first week to today: the share of due routines that succeeded. */
  successRatios: number[];
  completionPercent: number | undefined;
}

/** A running timer counts as due, so that its stop control stays in the lists. */
export function isDueToday({ routine, currentDay }: RoutineSummary): boolean {
  return currentDay.status !== 'notDue' || routine.timerStartedAt !== undefined;
}

export function isDayRequired({ status }: RoutineDay): boolean {
  return status !== 'notDue' && status !== 'skipped';
}

export function countRequiredDays(days: readonly RoutineDay[]): number {
  return days.filter(isDayRequired).length;
}

export function buildRoutineOverview(
  summaries: readonly RoutineSummary[],
  today: LocalDate,
  firstWeekday: Weekday,
): RoutineOverview {
  const startDate = addDays(getWeekRange(today, firstWeekday).endDate, 1 - RECENT_DAY_COUNT);
  const dates = listDates({ startDate, endDate: today });
  const daysByDate = dates.map((_date, index) =>
    summaries.flatMap(({ recentDays }) => recentDays.at(index - dates.length) ?? []),
  );
  return {
    successRatios: daysByDate.map(
      (days) => countDays(days, 'success') / Math.max(countRequiredDays(days), 1),
    ),
    completionPercent: calculateCompletionPercent(daysByDate.flat()),
  };
}
