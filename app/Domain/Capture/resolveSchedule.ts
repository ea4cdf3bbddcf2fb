import type { Recurrence } from '@Domain/Recurrence/recurrence';
import {
  toClockTime,
  toInstant,
  toLocalDate,
  type ClockTime,
  type Instant,
} from '@Domain/Time/instant';
import {
  createIntervalFromDuration,
  createIntervalFromTimes,
  getDurationMin,
} from '@Domain/Time/interval';
import { addDays, findWeekdayFrom, type LocalDate, type Weekday } from '@Domain/Time/localDate';

import { findToken, type CaptureToken } from './captureToken';
import { resolveTimeRange } from './resolveTimeRange';
import { getWordAt } from './tokenPattern';

export interface CaptureSchedule {
  due: LocalDate | null;
  start: Instant | null;
  end: Instant | null;
  /** Set only by a typed estimate or time range. */
  estimateMin: number | null;
  recurrence: Recurrence | null;
}

interface ScannedText {
  text: string;
  /** `text` without `tokens`. */
  title: string;
  tokens: readonly CaptureToken[];
}

/** Returns today, or tomorrow if `startTime` has passed. */
function getDefaultDate(now: Instant, startTime: ClockTime | undefined): LocalDate {
  const today = toLocalDate(now);
  return startTime !== undefined && startTime < toClockTime(now) ? addDays(today, 1) : today;
}

function findFirstDate(earliestDate: LocalDate, weekdays: readonly Weekday[] = []): LocalDate {
  return (
    weekdays.map((weekday) => findWeekdayFrom(earliestDate, weekday)).sort()[0] ?? earliestDate
  );
}

export function resolveSchedule(
  { text, title, tokens }: ScannedText,
  now: Instant,
  defaultEstimateMin: number,
): CaptureSchedule {
  const typedDate = findToken(tokens, 'date')?.date;
  const rule = findToken(tokens, 'recurrence')?.rule;
  const estimateMin = findToken(tokens, 'estimate')?.estimateMin ?? null;
  const { startTime, endTime, isAfterMidnight } = resolveTimeRange(tokens, title, now) ?? {};
  if (!typedDate && !startTime && !rule)
    return { due: null, start: null, end: null, estimateMin, recurrence: null };

  const earliestDate = typedDate && isAfterMidnight ? addDays(typedDate, 1) : typedDate;
  const date = findFirstDate(earliestDate ?? getDefaultDate(now, startTime), rule?.weekdays);
  const recurrence: Recurrence | null = rule
    ? { ...rule, basis: 'schedule', anchorDate: date, occurrenceDate: date, startTime }
    : null;
  if (!startTime) return { due: date, start: null, end: null, estimateMin, recurrence };

  const due = tokens.some((token) => getWordAt(text, token.start) === 'due') ? date : null;
  if (endTime) {
    const timeSlot = createIntervalFromTimes(date, startTime, endTime);
    return { due, ...timeSlot, estimateMin: estimateMin ?? getDurationMin(timeSlot), recurrence };
  }
  const durationMin = estimateMin ?? defaultEstimateMin;
  const { start, end } = createIntervalFromDuration(toInstant(date, startTime), durationMin);
  return { due, start, end, estimateMin, recurrence };
}
