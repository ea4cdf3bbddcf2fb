import moment from 'moment';
import { z } from 'zod';

/** A calendar date as `YYYY-MM-DD`. String comparison orders it chronologically. */
export type LocalDate = string;
export const localDateSchema = z.iso.date();

/** 0 is Sunday, 6 is Saturday. */
export type Weekday = number;
export const weekdaySchema = z.int().min(0).max(6);

/** Both ends are inclusive. */
export interface DateRange {
  startDate: LocalDate;
  endDate: LocalDate;
}

interface DateParts {
  year: number;
  /** 1 is January. */
  month: number;
  day: number;
}

export const DAYS_PER_WEEK = 7;
export const MONTHS_PER_YEAR = 12;
const UTC_DAY_MS = 86_400_000;

export function padTwoDigits(value: number): string {
  return value < 10 ? `0${value}` : `${value}`;
}

export function joinDateParts({ year, month, day }: DateParts): LocalDate {
  return `${year}-${padTwoDigits(month)}-${padTwoDigits(day)}`;
}

export function getDateParts(date: LocalDate): DateParts {
  return {
    year: Number(date.slice(0, 4)),
    month: Number(date.slice(5, 7)),
    day: Number(date.slice(8, 10)),
  };
}

/** Returns `undefined` for a date that does not exist, such as 30 February. */
export function createLocalDate(parts: DateParts): LocalDate | undefined {
  const date = joinDateParts(parts);
  return z.regexes.date.test(date) ? date : undefined;
}

/** UTC keeps date arithmetic independent of the device's time zone, and gives each day 24 hours. */
function toUtcMs(date: LocalDate): number {
  const { year, month, day } = getDateParts(date);
  return Date.UTC(year, month - 1, day);
}

export function toUtcDate(epochMs: number): LocalDate {
  const date = new Date(epochMs);
  return joinDateParts({
    year: date.getUTCFullYear(),
    month: date.getUTCMonth() + 1,
    day: date.getUTCDate(),
  });
}

export function toUtcMoment(date: LocalDate): moment.Moment {
  return moment.utc(toUtcMs(date));
}

function fromMoment(value: moment.Moment): LocalDate {
  return toUtcDate(value.valueOf());
}

export function addDays(date: LocalDate, dayCount: number): LocalDate {
  return toUtcDate(toUtcMs(date) + dayCount * UTC_DAY_MS);
}

/** Clamps to the last day of a shorter month. */
export function addMonths(date: LocalDate, monthCount: number): LocalDate {
  return fromMoment(toUtcMoment(date).add(monthCount, 'months'));
}

/** Negative when `endDate` precedes `startDate`. */
export function countDaysBetween(startDate: LocalDate, endDate: LocalDate): number {
  return (toUtcMs(endDate) - toUtcMs(startDate)) / UTC_DAY_MS;
}

export function getWeekday(date: LocalDate): Weekday {
  return new Date(toUtcMs(date)).getUTCDay();
}

/** Returns the first `weekday` strictly after `date`. */
export function findNextWeekday(date: LocalDate, weekday: Weekday): LocalDate {
  return addDays(date, ((weekday - getWeekday(date) + 6) % DAYS_PER_WEEK) + 1);
}

/** Returns the first `weekday` on or after `date`. */
export function findWeekdayFrom(date: LocalDate, weekday: Weekday): LocalDate {
  return addDays(date, (weekday - getWeekday(date) + DAYS_PER_WEEK) % DAYS_PER_WEEK);
}

export function getLaterDate(first: LocalDate, second: LocalDate = first): LocalDate {
  return first > second ? first : second;
}

export function listWeekdays(firstWeekday: Weekday): Weekday[] {
  return Array.from(
    { length: DAYS_PER_WEEK },
    (_, index) => (firstWeekday + index) % DAYS_PER_WEEK,
  );
}

export function getWeekRange(date: LocalDate, firstWeekday: Weekday): DateRange {
  const startDate = addDays(date, -listWeekdays(firstWeekday).indexOf(getWeekday(date)));
  return { startDate, endDate: addDays(startDate, DAYS_PER_WEEK - 1) };
}

export function getMonthRange(date: LocalDate): DateRange {
  return {
    startDate: fromMoment(toUtcMoment(date).startOf('month')),
    endDate: fromMoment(toUtcMoment(date).endOf('month')),
  };
}

/** Returns the whole weeks that cover the month of `date`. */
export function getMonthGridRange(date: LocalDate, firstWeekday: Weekday): DateRange {
  const monthRange = getMonthRange(date);
  return {
    startDate: getWeekRange(monthRange.startDate, firstWeekday).startDate,
    endDate: getWeekRange(monthRange.endDate, firstWeekday).endDate,
  };
}

/** A range can span years, so this computes each month once and only appends the day numbers. */
export function listDates({ startDate, endDate }: DateRange): LocalDate[] {
  const dayCount = countDaysBetween(startDate, endDate) + 1;
  const dates: LocalDate[] = [];
  while (dates.length < dayCount) {
    const firstDate = addDays(startDate, dates.length);
    const { year, month, day: firstDay } = getDateParts(firstDate);
    const monthPrefix = firstDate.slice(0, -2);
    const lastDay = new Date(Date.UTC(year, month, 0)).getUTCDate();
    dates.push(firstDate);
    for (let day = firstDay + 1; day <= lastDay && dates.length < dayCount; day += 1) {
      dates.push(monthPrefix + padTwoDigits(day));
    }
  }
  return dates;
}
