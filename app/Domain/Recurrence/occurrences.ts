import {
  addDays,
  addMonths,
  countDaysBetween,
  DAYS_PER_WEEK,
  getDateParts,
  getWeekRange,
  listWeekdays,
  MONTHS_PER_YEAR,
  type LocalDate,
} from '@Domain/Time/localDate';

import type { RecurrenceRule } from './recurrence';

// Weeks start on Monday in every locale, as in RFC 5545, so all devices compute the same dates.
const FIRST_WEEKDAY = 1;

function countMonthsBetween(startDate: LocalDate, endDate: LocalDate): number {
  const start = getDateParts(startDate);
  const end = getDateParts(endDate);
  return (end.year - start.year) * MONTHS_PER_YEAR + end.month - start.month;
}

const DAY_ARITHMETIC = { addUnits: addDays, countUnits: countDaysBetween };
const MONTH_ARITHMETIC = { addUnits: addMonths, countUnits: countMonthsBetween };
const FREQUENCY_ARITHMETIC = {
  daily: { ...DAY_ARITHMETIC, unitCount: 1 },
  weekly: { ...DAY_ARITHMETIC, unitCount: DAYS_PER_WEEK },
  monthly: { ...MONTH_ARITHMETIC, unitCount: 1 },
  yearly: { ...MONTH_ARITHMETIC, unitCount: MONTHS_PER_YEAR },
};

/** Returns the first date after `afterDate` that is zero or more periods from `startDate`. */
function findNextPeriodDate(
  { frequency, interval }: RecurrenceRule,
  startDate: LocalDate,
  afterDate: LocalDate,
): LocalDate {
  if (startDate > afterDate) return startDate;
  const { addUnits, countUnits, unitCount } = FREQUENCY_ARITHMETIC[frequency];
  const periodLength = unitCount * interval;
  const periodCount = Math.floor(countUnits(startDate, afterDate) / periodLength);
  const date = addUnits(startDate, periodCount * periodLength);
  return date > afterDate ? date : addUnits(startDate, (periodCount + 1) * periodLength);
}

/** Returns the first date of the schedule after `afterDate`, and never one before `anchorDate`. */
export function findNextOccurrence(rule: RecurrenceRule, afterDate: LocalDate): LocalDate {
  const { frequency, weekdays, anchorDate } = rule;
  if (frequency !== 'weekly' || !weekdays) return findNextPeriodDate(rule, anchorDate, afterDate);

  const lowerBound = afterDate < anchorDate ? addDays(anchorDate, -1) : afterDate;
  const weekStartDate = getWeekRange(anchorDate, FIRST_WEEKDAY).startDate;
  return weekdays
    .map((weekday) => addDays(weekStartDate, listWeekdays(FIRST_WEEKDAY).indexOf(weekday)))
    .map((startDate) => findNextPeriodDate(rule, startDate, lowerBound))
    .reduce((earliestDate, date) => (date < earliestDate ? date : earliestDate));
}

export function findFirstOccurrence(rule: RecurrenceRule): LocalDate {
  return findNextOccurrence(rule, addDays(rule.anchorDate, -1));
}
