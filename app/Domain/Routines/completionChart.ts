import { splitIntoChunks } from '@Domain/Collections/splitIntoChunks';
import {
  addDays,
  DAYS_PER_WEEK,
  getWeekRange,
  type LocalDate,
  type Weekday,
} from '@Domain/Time/localDate';

import { countDays } from './routineStats';
import { countRequiredDays, isDayRequired, type RoutineSummary } from './routineSummary';

export const CHART_DAY_COUNT = 14;
export const CHART_WEEK_COUNT = 12;

export interface CompletionBar {
  startDate: LocalDate;
  value: number;
  /** 0 if nothing was required. */
  target: number;
}

/** Returns each day's amount against its target. */
export function listDailyBars({ recentDays }: RoutineSummary): CompletionBar[] {
  return recentDays.slice(-CHART_DAY_COUNT).map((day) => ({
    startDate: day.date,
    value: day.value,
    target: isDayRequired(day) ? day.target : 0,
  }));
}

/** Returns each week's successes against its required days. The last week ends today. */
export function listWeeklyBars(
  { recentDays, currentDay }: RoutineSummary,
  firstWeekday: Weekday,
): CompletionBar[] {
  const { endDate } = getWeekRange(currentDay.date, firstWeekday);
  const startDate = addDays(endDate, 1 - CHART_WEEK_COUNT * DAYS_PER_WEEK);
  const days = recentDays.filter((day) => day.date >= startDate);
  return splitIntoChunks(days, DAYS_PER_WEEK).map((weekDays, weekIndex) => ({
    startDate: addDays(startDate, weekIndex * DAYS_PER_WEEK),
    value: countDays(weekDays, 'success'),
    target: countRequiredDays(weekDays),
  }));
}
