import {
  addDays,
  getMonthGridRange,
  getWeekRange,
  type DateRange,
  type LocalDate,
  type Weekday,
} from '@Domain/Time/localDate';

export const PERIOD_OPTIONS = [
  { value: 'day', label: 'Day' },
  { value: 'threeDays', label: '3 Days' },
  { value: 'week', label: 'Week' },
  { value: 'month', label: 'Month' },
] as const;

export type CalendarPeriod = (typeof PERIOD_OPTIONS)[number]['value'];

/** Returns the dates that `period` shows. Day includes the week of its day strip. */
export function getPeriodRange(
  period: CalendarPeriod,
  selectedDate: LocalDate,
  firstWeekday: Weekday,
): DateRange {
  if (period === 'threeDays') return { startDate: selectedDate, endDate: addDays(selectedDate, 2) };
  if (period === 'month') return getMonthGridRange(selectedDate, firstWeekday);
  return getWeekRange(selectedDate, firstWeekday);
}
