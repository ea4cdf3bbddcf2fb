import type { DayAgenda } from '@Domain/Agenda/dayAgenda';
import { addMinutes, toClockTime, toInstant, type Instant } from '@Domain/Time/instant';
import { getDurationMin, type Interval } from '@Domain/Time/interval';
import { addDays, type LocalDate } from '@Domain/Time/localDate';
import { fromMinuteOfDay, MINUTES_PER_DAY, toMinuteOfDay } from '@Domain/Time/minuteOfDay';

/** Wall-clock minutes after midnight, so 23- and 25-hour days share one axis with other days. */
export interface MinuteRange {
  startMin: number;
  endMin: number;
}

/** The wall-clock times that a DST change skips (`forward`) or repeats (`back`). */
interface ClockChange extends MinuteRange {
  direction: 'forward' | 'back';
}

const CLOCK_CHANGE_STEP_MIN = 15;

/** An `instant` outside `dayInterval` gives a value below 0 or above 1,440. */
export function toGridMinute(instant: Instant, dayInterval: Interval): number {
  if (instant < dayInterval.start)
    return -getDurationMin({ start: instant, end: dayInterval.start });
  if (instant >= dayInterval.end)
    return MINUTES_PER_DAY + getDurationMin({ start: dayInterval.end, end: instant });
  return toMinuteOfDay(toClockTime(instant));
}

export function toMinuteRange({ start, end }: Interval, dayInterval: Interval): MinuteRange {
  return { startMin: toGridMinute(start, dayInterval), endMin: toGridMinute(end, dayInterval) };
}

export function fromGridMinute(gridMinute: number, date: LocalDate): Instant {
  const dayOffset = Math.floor(gridMinute / MINUTES_PER_DAY);
  const time = fromMinuteOfDay(gridMinute - dayOffset * MINUTES_PER_DAY);
  return toInstant(addDays(date, dayOffset), time);
}

export function findClockChange({ dayInterval }: DayAgenda): ClockChange | undefined {
  const shiftMin = MINUTES_PER_DAY - getDurationMin(dayInterval);
  if (shiftMin === 0) return undefined;
  let elapsedMin = 0;
  while (toGridMinute(addMinutes(dayInterval.start, elapsedMin), dayInterval) === elapsedMin)
    elapsedMin += CLOCK_CHANGE_STEP_MIN;
  return shiftMin > 0
    ? { direction: 'forward', startMin: elapsedMin, endMin: elapsedMin + shiftMin }
    : { direction: 'back', startMin: elapsedMin + shiftMin, endMin: elapsedMin };
}
