import { readSessionsInInterval, readTaskSessions } from '@Database/focusQueries';
import { readStoredVersions } from '@Database/recordQueries';
import { sumWholeMinutes } from '@Domain/Focus/advanceSession';
import {
  calculateFocusStreak,
  listFocusDays,
  listWorkIntervals,
  sumMinutesByProject,
  type FocusDay,
  type ProjectFocus,
} from '@Domain/Focus/focusStats';
import type { OpenRecords } from '@Domain/Records/openRecords';
import { getTaskProject } from '@Domain/Tasks/availability';
import { toLocalDate, type Instant } from '@Domain/Time/instant';
import { toInterval } from '@Domain/Time/interval';
import { addDays, listDates, type DateRange } from '@Domain/Time/localDate';
import type { SqlDatabase } from '@Services/SqlDatabase/SqlDatabase';

const STREAK_PAGE_DAY_COUNT = 60;

export function loadFocusDays(database: SqlDatabase, range: DateRange, now: Instant): FocusDay[] {
  const sessions = readSessionsInInterval(database, toInterval(range));
  return listFocusDays(listWorkIntervals(sessions, now), listDates(range));
}

/** Reads backward from today, one page at a time, until a page contains the streak's start. */
export function loadFocusStreak(database: SqlDatabase, now: Instant): number {
  let days: FocusDay[] = [];
  do {
    const endDate = addDays(toLocalDate(now), -days.length);
    const startDate = addDays(endDate, 1 - STREAK_PAGE_DAY_COUNT);
    days = [...loadFocusDays(database, { startDate, endDate }, now), ...days];
  } while (days.slice(0, -1).every((day) => day.focusedMin > 0));
  return calculateFocusStreak(days);
}

export function loadTaskFocusedMin(database: SqlDatabase, taskId: string, now: Instant): number {
  const intervals = listWorkIntervals(readTaskSessions(database, taskId), now);
  return sumWholeMinutes(intervals.filter((interval) => interval.taskId === taskId));
}

/** Work counts toward its task's current project, also if the task is done or deleted. */
export function loadProjectFocus(
  database: SqlDatabase,
  days: readonly FocusDay[],
  projects: OpenRecords['projects'],
): ProjectFocus[] {
  const taskIds = days.flatMap((day) => day.workIntervals.flatMap(({ taskId }) => taskId ?? []));
  const tasks = [...readStoredVersions(database, 'task', taskIds).values()];
  return sumMinutesByProject(
    days,
    new Map(tasks.map((task) => [task.id, getTaskProject(task, projects)])),
  );
}
