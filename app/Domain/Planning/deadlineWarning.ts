import type { DayAgenda } from '@Domain/Agenda/dayAgenda';
import { selectFreeIntervals, type PlanningHours } from '@Domain/Agenda/freeTime';
import type { OpenRecords } from '@Domain/Records/openRecords';
import type { Settings } from '@Domain/Settings/settings';
import type { Task } from '@Domain/Tasks/task';
import type { DateFormatter } from '@Domain/Time/dateFormatter';
import { formatDuration } from '@Domain/Time/formatDuration';
import type { Instant } from '@Domain/Time/instant';
import { sumDurationMin } from '@Domain/Time/interval';
import { addDays, DAYS_PER_WEEK, type DateRange, type LocalDate } from '@Domain/Time/localDate';

import { hasPendingTimeSlot } from './candidates';
import { getRequiredMin } from './proposal';

export type DueTask = Task & { due: LocalDate };

export interface DeadlineWarning {
  date: LocalDate;
  /** The tasks due by `date` that have no slot before that day ends, unsorted. */
  tasks: DueTask[];
  requiredMin: number;
  /** The free planning time from now to the end of `date`. */
  freeMin: number;
}

export function getDeadlineRange(today: LocalDate): DateRange {
  return { startDate: today, endDate: addDays(today, DAYS_PER_WEEK - 1) };
}

/** A delegated task takes none of the user's time. */
function isOwnDueTask(task: Task): task is DueTask {
  return task.due !== undefined && (task.status === 'next' || task.status === 'inbox');
}

/**
 * Returns the first day by which more work is due than there is free time.
 * `agendas` must be consecutive days that start today.
 */
export function findDeadlineWarning(
  tasks: OpenRecords['tasks'],
  agendas: readonly DayAgenda[],
  now: Instant,
  settings: PlanningHours & Pick<Settings, 'defaultEstimateMin'>,
): DeadlineWarning | undefined {
  const dueTasks = [...tasks.values()].filter(isOwnDueTask);
  let freeMin = 0;
  for (const agenda of agendas) {
    const { date, dayInterval } = agenda;
    freeMin += sumDurationMin(selectFreeIntervals(agenda, now, settings));
    // A slot before the deadline is already subtracted from `freeMin`.
    const unscheduledTasks = dueTasks.filter(
      (task) =>
        task.due <= date && !(hasPendingTimeSlot(task, now) && task.start < dayInterval.end),
    );
    const requiredMin = unscheduledTasks.reduce(
      (totalMin, task) => totalMin + getRequiredMin(task, settings.defaultEstimateMin),
      0,
    );
    if (requiredMin > freeMin) return { date, tasks: unscheduledTasks, requiredMin, freeMin };
  }
  return undefined;
}

/** Formats as "9 h due by Thursday, 5 h free". */
export function describeDeadlineWarning(
  { date, requiredMin, freeMin }: DeadlineWarning,
  { formatInlineDate }: DateFormatter,
): string {
  const freeTime = freeMin === 0 ? 'no time' : formatDuration(freeMin);
  return `${formatDuration(requiredMin)} due by ${formatInlineDate(date)}, ${freeTime} free`;
}
