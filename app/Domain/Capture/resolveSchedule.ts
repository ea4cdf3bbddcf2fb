import type { Recurrence } from '@Domain/Recurrence/recurrence';
import {
  addMinutes,
  createClockTime,
  toInstant,
  toLocalDate,
  type ClockTime,
  type Instant,
} from '@Domain/Time/instant';
import { createIntervalFromTimes, getDurationMin } from '@Domain/Time/interval';
import { addDays, findNextWeekday, type LocalDate, type Weekday } from '@Domain/Time/localDate';

import { findToken, type CaptureToken } from './captureToken';

export interface CaptureSchedule {
  due: LocalDate | null;
  start: Instant | null;
  end: Instant | null;
  /** Set only by a typed estimate or time range. */
  estimateMin: number | null;
  recurrence: Recurrence | null;
}

function resolveStartTime(tokens: readonly CaptureToken[]): ClockTime | undefined {
  const impliedTime = findToken(tokens, 'date')?.impliedTime;
  const timeToken = findToken(tokens, 'time');
  if (!timeToken) return impliedTime;
  const { startTime, endTime, hasMeridiem } = timeToken;
  // "tonight at 8" is 20:00.
  const isAfterNoon = impliedTime !== undefined && impliedTime > '12:00';
  if (!isAfterNoon || hasMeridiem || endTime || startTime >= '12:00') return startTime;
  return createClockTime(Number(startTime.slice(0, 2)) + 12, Number(startTime.slice(3)));
}

/** Returns the first date that is one of `weekdays` and on which `startTime` has not passed. */
function findFirstDate(now: Instant, startTime?: ClockTime, weekdays: Weekday[] = []): LocalDate {
  const today = toLocalDate(now);
  const hasPassed = startTime !== undefined && addMinutes(toInstant(today, startTime), 1) <= now;
  const earliestDate = hasPassed ? addDays(today, 1) : today;
  const weekdayDates = weekdays.map((weekday) =>
    findNextWeekday(addDays(earliestDate, -1), weekday),
  );
  return weekdayDates.sort()[0] ?? earliestDate;
}

export function resolveSchedule(
  text: string,
  tokens: readonly CaptureToken[],
  now: Instant,
  defaultEstimateMin: number,
): CaptureSchedule {
  const typedDate = findToken(tokens, 'date')?.date;
  const rule = findToken(tokens, 'recurrence')?.rule;
  const estimateMin = findToken(tokens, 'estimate')?.estimateMin ?? null;
  const startTime = resolveStartTime(tokens);
  if (!typedDate && !startTime && !rule)
    return { due: null, start: null, end: null, estimateMin, recurrence: null };

  const date = typedDate ?? findFirstDate(now, startTime, rule?.weekdays);
  const recurrence: Recurrence | null = rule
    ? { ...rule, basis: 'schedule', anchorDate: date, startTime }
    : null;
  if (!startTime) return { due: date, start: null, end: null, estimateMin, recurrence };

  const isDeadline = tokens.some(
    (token) => text.slice(token.start, token.start + 3).toLowerCase() === 'due',
  );
  const due = isDeadline ? date : null;
  const endTime = findToken(tokens, 'time')?.endTime;
  if (endTime) {
    const timeSlot = createIntervalFromTimes(date, startTime, endTime);
    return { due, ...timeSlot, estimateMin: estimateMin ?? getDurationMin(timeSlot), recurrence };
  }
  const start = toInstant(date, startTime);
  return {
    due,
    start,
    end: addMinutes(start, estimateMin ?? defaultEstimateMin),
    estimateMin,
    recurrence,
  };
}
