import type { DayAgenda } from '@Domain/Agenda/dayAgenda';
import { toClockTime, toLocalDate, type ClockTime, type Instant } from '@Domain/Time/instant';
import { MINUTES_PER_HOUR, toMinuteOfDay } from '@Domain/Time/minuteOfDay';

/** Returns the start of the previous hour if `agendas` includes today, or else `defaultTime`. */
export function getInitialGridMinute(
  agendas: readonly DayAgenda[],
  now: Instant,
  defaultTime: ClockTime,
): number {
  if (!agendas.some(({ date }) => date === toLocalDate(now))) return toMinuteOfDay(defaultTime);
  const currentHour = Math.floor(toMinuteOfDay(toClockTime(now)) / MINUTES_PER_HOUR);
  return Math.max(currentHour - 1, 0) * MINUTES_PER_HOUR;
}
