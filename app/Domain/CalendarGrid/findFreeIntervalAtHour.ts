import { selectBusyItems, type DayAgenda } from '@Domain/Agenda/dayAgenda';
import { SLOT_STEP_MIN } from '@Domain/Agenda/freeTime';
import { roundUpToMinutes, type Instant } from '@Domain/Time/instant';
import { findFreeIntervals, type Interval } from '@Domain/Time/interval';
import { MINUTES_PER_HOUR } from '@Domain/Time/minuteOfDay';

import { fromGridMinute } from './minuteRange';

/**
 * Returns the free interval that covers the most of `hour` (0-23). It starts no earlier than the
 * hour or `now`, and ends at the next busy item or at midnight.
 */
export function findFreeIntervalAtHour(
  agenda: DayAgenda,
  hour: number,
  now: Instant,
): Interval | undefined {
  const hourStart = fromGridMinute(hour * MINUTES_PER_HOUR, agenda.date);
  const hourEnd = fromGridMinute((hour + 1) * MINUTES_PER_HOUR, agenda.date);
  const start = Math.max(hourStart, roundUpToMinutes(now, SLOT_STEP_MIN));
  const getCoveredMs = (interval: Interval): number =>
    Math.min(interval.end, hourEnd) - interval.start;
  return findFreeIntervals({ start, end: agenda.dayInterval.end }, selectBusyItems(agenda))
    .filter((interval) => interval.start < hourEnd)
    .sort((first, second) => getCoveredMs(second) - getCoveredMs(first))[0];
}
