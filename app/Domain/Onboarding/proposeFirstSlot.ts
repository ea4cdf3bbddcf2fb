import type { DayAgenda } from '@Domain/Agenda/dayAgenda';
import { selectFreeIntervals, type PlanningHours } from '@Domain/Agenda/freeTime';
import type { TimeSlot } from '@Domain/Tasks/timeSlot';
import type { Instant } from '@Domain/Time/instant';
import { createIntervalFromDuration, getDurationMin } from '@Domain/Time/interval';

/** Returns the earliest free slot of `durationMin` in `agendas`, which are in date order. */
export function proposeFirstSlot(
  agendas: readonly DayAgenda[],
  durationMin: number,
  now: Instant,
  hours: PlanningHours,
): TimeSlot | undefined {
  const freeInterval = agendas
    .flatMap((agenda) => selectFreeIntervals(agenda, now, hours))
    .find((interval) => getDurationMin(interval) >= durationMin);
  return freeInterval && createIntervalFromDuration(freeInterval.start, durationMin);
}
