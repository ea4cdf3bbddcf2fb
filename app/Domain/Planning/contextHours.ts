import { getContextIndex } from '@Domain/Contexts/contextIndex';
import type { OpenRecords } from '@Domain/Records/openRecords';
import type { Task } from '@Domain/Tasks/task';
import {
  createIntervalFromTimes,
  findFreeIntervals,
  toInterval,
  type Interval,
} from '@Domain/Time/interval';
import { addDays, getWeekday, listDates, type LocalDate } from '@Domain/Time/localDate';

/** The time outside each context's hours, by context id. A context without hours has no entry. */
export type UnavailableIntervals = ReadonlyMap<string, readonly Interval[]>;

export function findUnavailableIntervals(
  contexts: OpenRecords['contexts'],
  date: LocalDate,
): UnavailableIntervals {
  // Both a context's hours and a time slot can cross midnight, so the adjacent days are included.
  const range = { startDate: addDays(date, -1), endDate: addDays(date, 1) };
  const rangeInterval = toInterval(range);
  const days = listDates(range).map((day) => ({ day, weekday: getWeekday(day) }));
  const unavailableIntervals = new Map<string, Interval[]>();
  for (const [id, { availabilityWindow }] of getContextIndex(contexts).contextsById) {
    if (!availabilityWindow) continue;
    const { weekdays, startTime, endTime } = availabilityWindow;
    const availableIntervals = days
      .filter(({ weekday }) => weekdays.includes(weekday))
      .map(({ day }) => createIntervalFromTimes(day, startTime, endTime));
    unavailableIntervals.set(id, findFreeIntervals(rangeInterval, availableIntervals));
  }
  return unavailableIntervals;
}

/** Returns the parts of `interval` that are within the hours of all of the task's contexts. */
export function narrowToContextHours(
  interval: Interval,
  task: Task,
  unavailableIntervals: UnavailableIntervals,
): Interval[] {
  return findFreeIntervals(
    interval,
    task.contextIds.flatMap((id) => unavailableIntervals.get(id) ?? []),
  );
}
