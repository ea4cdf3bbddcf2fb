import { createClockTime, type ClockTime } from './instant';

export const MINUTES_PER_HOUR = 60;
export const MINUTES_PER_DAY = 24 * MINUTES_PER_HOUR;

export function toMinuteOfDay(time: ClockTime): number {
  return Number(time.slice(0, 2)) * MINUTES_PER_HOUR + Number(time.slice(3));
}

/** A `minuteOfDay` of 1,440 or more wraps to the next day. */
export function fromMinuteOfDay(minuteOfDay: number): ClockTime {
  const hour = Math.floor((minuteOfDay % MINUTES_PER_DAY) / MINUTES_PER_HOUR);
  return createClockTime(hour, minuteOfDay % MINUTES_PER_HOUR);
}

/** Stops at 23:59. */
export function addMinutesWithinDay(time: ClockTime, minuteCount: number): ClockTime {
  return fromMinuteOfDay(Math.min(toMinuteOfDay(time) + minuteCount, MINUTES_PER_DAY - 1));
}
