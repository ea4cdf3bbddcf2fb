import type { Project } from '@Domain/Projects/project';
import { toInstant, toLocalDate, type Instant } from '@Domain/Time/instant';
import { addDays, type LocalDate } from '@Domain/Time/localDate';

import { advanceSession, sumWholeMinutes } from './advanceSession';
import type { FocusSession, WorkInterval } from './focusSession';

export interface FocusDay {
  date: LocalDate;
  focusedMin: number;
  workIntervals: WorkInterval[];
}

export interface ProjectFocus {
  /** `undefined` for work without a task, or on a task without a project. */
  project: Project | undefined;
  focusedMin: number;
}

/** Includes the work that a running session has done up to `now`. */
export function listWorkIntervals(sessions: readonly FocusSession[], now: Instant): WorkInterval[] {
  return sessions.flatMap((session) => advanceSession(session, now).workIntervals);
}

function splitAtMidnight(interval: WorkInterval): WorkInterval[] {
  const startDate = toLocalDate(interval.start);
  if (toLocalDate(interval.end) <= startDate) return [interval];
  const midnight = toInstant(addDays(startDate, 1));
  return [{ ...interval, end: midnight }, ...splitAtMidnight({ ...interval, start: midnight })];
}

/** Returns one entry per element of `dates`. Work that crosses local midnight is split. */
export function listFocusDays(
  intervals: readonly WorkInterval[],
  dates: readonly LocalDate[],
): FocusDay[] {
  const intervalsByDate = new Map<LocalDate, WorkInterval[]>(dates.map((date) => [date, []]));
  for (const interval of intervals.flatMap(splitAtMidnight)) {
    intervalsByDate.get(toLocalDate(interval.start))?.push(interval);
  }
  return [...intervalsByDate].map(([date, workIntervals]) => ({
    date,
    workIntervals,
    focusedMin: sumWholeMinutes(workIntervals),
  }));
}

export function sumFocusedMin(days: readonly FocusDay[]): number {
  return days.reduce((totalMin, day) => totalMin + day.focusedMin, 0);
}

/** `days` is consecutive and ends today. A today without minutes does not break the streak. */
export function calculateFocusStreak(days: readonly FocusDay[]): number {
  const scoredDays = days.at(-1)?.focusedMin === 0 ? days.slice(0, -1) : days;
  return scoredDays.length - 1 - scoredDays.findLastIndex((day) => day.focusedMin === 0);
}

/** Returns the projects that have at least one minute, with the most minutes first. */
export function sumMinutesByProject(
  days: readonly FocusDay[],
  projectsByTaskId: ReadonlyMap<string | undefined, Project | undefined>,
): ProjectFocus[] {
  const getProject = ({ taskId }: WorkInterval): Project | undefined =>
    projectsByTaskId.get(taskId);
  const minutesByProject = new Map<Project | undefined, number>();
  // Rounding per day keeps the projects from adding up to more than the days.
  for (const { workIntervals } of days) {
    for (const project of new Set(workIntervals.map(getProject))) {
      const dayMin = sumWholeMinutes(
        workIntervals.filter((interval) => getProject(interval) === project),
      );
      minutesByProject.set(project, (minutesByProject.get(project) ?? 0) + dayMin);
    }
  }
  return [...minutesByProject]
    .map(([project, focusedMin]) => ({ project, focusedMin }))
    .filter(({ focusedMin }) => focusedMin > 0)
    .sort((first, second) => second.focusedMin - first.focusedMin);
}
