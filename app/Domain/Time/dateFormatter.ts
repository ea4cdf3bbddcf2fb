import moment from 'moment';

import { toClockTime, toLocalDate, type ClockTime, type Instant } from './instant';
import type { Interval } from './interval';
import { addDays, getDateParts, toUtcMoment, type LocalDate, type Weekday } from './localDate';

export type DateOrder = 'dayFirst' | 'monthFirst';

export interface LocalePreferences {
  dateOrder: DateOrder;
  firstWeekday: Weekday;
  uses24HourClock: boolean;
}

export interface DateFormatter {
  /** "14:00" or "2:00 PM". */
  formatClockTime: (time: ClockTime) => string;
  /** "14:00" or "2:00 PM". */
  formatTime: (instant: Instant) => string;
  /** "09:00–09:30" or "9:00–9:30 AM". */
  formatTimeRange: (interval: Interval) => string;
  /** "Wed 10 Mar", with the year if it is not the current one. */
  formatShortDate: (date: LocalDate) => string;
  /** "Wednesday 10 March", with the year if it is not the current one. */
  formatLongDate: (date: LocalDate) => string;
  /** "Yesterday", "Today", "Tomorrow", a weekday within six days, or else the short date. */
  formatRelativeDate: (date: LocalDate) => string;
  /** `formatRelativeDate` for use inside a sentence: "tomorrow", but "Friday". */
  formatInlineDate: (date: LocalDate) => string;
  /** "Tomorrow 14:00". */
  formatDateTime: (instant: Instant) => string;
}

export function formatWeekday(weekday: Weekday, width: 'long' | 'short' = 'long'): string {
  return moment
    .utc(0)
    .day(weekday)
    .format(width === 'long' ? 'dddd' : 'ddd');
}

/** Formats as "March 2027" or "Mar 2027". */
export function formatMonth(date: LocalDate, width: 'long' | 'short' = 'long'): string {
  return toUtcMoment(date).format(width === 'long' ? 'MMMM YYYY' : 'MMM YYYY');
}

function getMeridiem(time: ClockTime): string {
  return time < '12:00' ? 'AM' : 'PM';
}

export function createDateFormatter(locale: LocalePreferences, today: LocalDate): DateFormatter {
  const lastWeekdayNameDate = addDays(today, 6);
  const adjacentDateLabels = new Map([
    [addDays(today, -1), 'Yesterday'],
    [today, 'Today'],
    [addDays(today, 1), 'Tomorrow'],
  ]);

  function formatClockTime(time: ClockTime): string {
    if (locale.uses24HourClock) return time;
    return `${Number(time.slice(0, 2)) % 12 || 12}${time.slice(2)} ${getMeridiem(time)}`;
  }

  function formatTime(instant: Instant): string {
    return formatClockTime(toClockTime(instant));
  }

  function formatTimeRange({ start, end }: Interval): string {
    if (start === end) return formatTime(start);
    const sharedSuffix = ` ${getMeridiem(toClockTime(end))}`;
    return `${formatTime(start).replace(sharedSuffix, '')}–${formatTime(end)}`;
  }

  function formatDate(date: LocalDate, weekdayToken: string, monthToken: string): string {
    const isCurrentYear = getDateParts(date).year === getDateParts(today).year;
    const pattern =
      locale.dateOrder === 'dayFirst'
        ? `${weekdayToken} D ${monthToken}${isCurrentYear ? '' : ' YYYY'}`
        : `${weekdayToken}, ${monthToken} D${isCurrentYear ? '' : ', YYYY'}`;
    return toUtcMoment(date).format(pattern);
  }

  function formatShortDate(date: LocalDate): string {
    return formatDate(date, 'ddd', 'MMM');
  }

  function formatRelativeDate(date: LocalDate): string {
    const adjacentDateLabel = adjacentDateLabels.get(date);
    if (adjacentDateLabel) return adjacentDateLabel;
    const isWithinWeek = date > today && date <= lastWeekdayNameDate;
    return isWithinWeek ? toUtcMoment(date).format('dddd') : formatShortDate(date);
  }

  return {
    formatClockTime,
    formatTime,
    formatTimeRange,
    formatShortDate,
    formatRelativeDate,
    formatLongDate: (date) => formatDate(date, 'dddd', 'MMMM'),
    formatInlineDate: (date) =>
      adjacentDateLabels.get(date)?.toLowerCase() ?? formatRelativeDate(date),
    formatDateTime: (instant) =>
      `${formatRelativeDate(toLocalDate(instant))} ${formatTime(instant)}`,
  };
}
