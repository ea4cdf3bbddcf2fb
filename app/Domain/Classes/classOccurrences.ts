import {
  addDays,
  countDaysBetween,
  DAYS_PER_WEEK,
  findWeekdayFrom,
  getLaterDate,
  getWeekday,
  type LocalDate,
} from '@Domain/Time/localDate';

import type { ClassEntry } from './classEntry';

type ClassRecurrence = Pick<
  ClassEntry,
  'weekday' | 'weekInterval' | 'startDate' | 'endDate' | 'excludedDates'
>;

/** Weeks count from this Monday if a class has no `startDate`. */
const DEFAULT_ANCHOR_DATE: LocalDate = '2024-01-01';

function countWeeksUntilActiveWeek(recurrence: ClassRecurrence, date: LocalDate): number {
  const { weekInterval, startDate = DEFAULT_ANCHOR_DATE } = recurrence;
  if (weekInterval === 1) return 0;
  const dayCount = countDaysBetween(startDate, date);
  const weekIndex = Math.floor(dayCount / DAYS_PER_WEEK);
  return Math.ceil(weekIndex / weekInterval) * weekInterval - weekIndex;
}

function isInTerm({ startDate, endDate }: ClassRecurrence, date: LocalDate): boolean {
  return date >= (startDate ?? date) && date <= (endDate ?? date);
}

export function selectClassesOnDate(
  classEntries: Iterable<ClassEntry>,
  date: LocalDate,
): ClassEntry[] {
  const weekday = getWeekday(date);
  return [...classEntries].filter(
    (classEntry) =>
      classEntry.weekday === weekday &&
      isInTerm(classEntry, date) &&
      !classEntry.excludedDates.includes(date) &&
      countWeeksUntilActiveWeek(classEntry, date) === 0,
  );
}

/** Returns the first `maxCount` dates of a class on or after `fromDate`, or all that remain. */
export function listUpcomingClassDates(
  recurrence: ClassRecurrence,
  fromDate: LocalDate,
  maxCount: number,
): LocalDate[] {
  const { weekday, weekInterval, startDate, excludedDates } = recurrence;
  const weekdayDate = findWeekdayFrom(getLaterDate(fromDate, startDate), weekday);
  const weekOffset = countWeeksUntilActiveWeek(recurrence, weekdayDate);

  const dates: LocalDate[] = [];
  let date = addDays(weekdayDate, weekOffset * DAYS_PER_WEEK);
  while (dates.length < maxCount && isInTerm(recurrence, date)) {
    if (!excludedDates.includes(date)) dates.push(date);
    date = addDays(date, weekInterval * DAYS_PER_WEEK);
  }
  return dates;
}
