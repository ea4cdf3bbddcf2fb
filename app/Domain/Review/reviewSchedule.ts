import type { OpenRecords } from '@Domain/Records/openRecords';
import type { DateFormatter } from '@Domain/Time/dateFormatter';
import { findNextWeekStart } from '@Domain/Time/datePresets';
import { toLocalDate, type Instant } from '@Domain/Time/instant';
import {
  addDays,
  DAYS_PER_WEEK,
  findNextWeekday,
  type DateRange,
  type LocalDate,
  type Weekday,
} from '@Domain/Time/localDate';

/** A review that is finished at most this many days before a review day counts for that day. */
const MAX_EARLY_DAY_COUNT = 2;

export function findLastCompletedAt(reviewRuns: OpenRecords['reviewRuns']): Instant | undefined {
  const completionTimes = [...reviewRuns.values()].flatMap((run) => run.completedAt ?? []);
  return completionTimes.length === 0 ? undefined : Math.max(...completionTimes);
}

/** Returns the first review day that no finished review covers. The first review is never overdue. */
export function getReviewDueDate(
  reviewRuns: OpenRecords['reviewRuns'],
  reviewWeekday: Weekday,
  today: LocalDate,
): LocalDate {
  const lastCompletedAt = findLastCompletedAt(reviewRuns);
  const lastCoveredDate =
    lastCompletedAt === undefined
      ? addDays(today, -1)
      : addDays(toLocalDate(lastCompletedAt), MAX_EARLY_DAY_COUNT);
  return findNextWeekday(lastCoveredDate, reviewWeekday);
}

export function describeReviewDueDate(
  dueDate: LocalDate,
  today: LocalDate,
  { formatInlineDate }: DateFormatter,
): string {
  return dueDate < today ? 'Overdue' : `Due ${formatInlineDate(dueDate)}`;
}

/** Returns the seven days that end with `today`. */
export function getPastWeekRange(today: LocalDate): DateRange {
  return { startDate: addDays(today, 1 - DAYS_PER_WEEK), endDate: today };
}

/** Returns the days from tomorrow to the Sunday of next week. */
export function getUpcomingWeekRange(today: LocalDate): DateRange {
  return {
    startDate: addDays(today, 1),
    endDate: addDays(findNextWeekStart(today), DAYS_PER_WEEK - 1),
  };
}
