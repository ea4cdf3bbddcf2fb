import { z } from 'zod';

import { getDateParts, joinDateParts, padTwoDigits, type LocalDate } from './localDate';

/** Epoch milliseconds. */
export type Instant = number;
const MAX_INSTANT = Date.UTC(9999, 0, 1);
export const instantSchema = z.int().min(0).max(MAX_INSTANT);

/** A wall-clock time as `HH:mm`. String comparison orders it chronologically. */
export type ClockTime = string;
export const clockTimeSchema = z.iso.time({ precision: -1 });

export const SECOND_MS = 1_000;
export const MINUTE_MS = 60 * SECOND_MS;
export const HOUR_MS = 60 * MINUTE_MS;

export function createClockTime(hour: number, minute: number): ClockTime {
  return `${padTwoDigits(hour)}:${padTwoDigits(minute)}`;
}

/** Resolves a date and time in the device's time zone. A time skipped by DST moves forward. */
export function toInstant(date: LocalDate, time: ClockTime = '00:00'): Instant {
  const { year, month, day } = getDateParts(date);
  return new Date(year, month - 1, day, Number(time.slice(0, 2)), Number(time.slice(3))).getTime();
}

export function toLocalDate(instant: Instant): LocalDate {
  const date = new Date(instant);
  return joinDateParts({
    year: date.getFullYear(),
    month: date.getMonth() + 1,
    day: date.getDate(),
  });
}

export function toClockTime(instant: Instant): ClockTime {
  const date = new Date(instant);
  return createClockTime(date.getHours(), date.getMinutes());
}

export function addMinutes(instant: Instant, minuteCount: number): Instant {
  return instant + minuteCount * MINUTE_MS;
}

export function roundUpToMinutes(instant: Instant, stepMin: number): Instant {
  const stepMs = stepMin * MINUTE_MS;
  return Math.ceil(instant / stepMs) * stepMs;
}
