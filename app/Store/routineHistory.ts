import { readDailyTotals, readFirstLogDate } from '@Database/routineQueries';
import type { Routine } from '@Domain/Routines/routine';
import {
  getFirstScoredDate,
  getRoutineDay,
  listRoutineDays,
  type RoutineDay,
  type RoutineHistory,
} from '@Domain/Routines/routineDay';
import { calculateStreak } from '@Domain/Routines/routineStats';
import { RECENT_DAY_COUNT, type RoutineSummary } from '@Domain/Routines/routineSummary';
import { addDays, type DateRange, type LocalDate } from '@Domain/Time/localDate';
import type { SqlDatabase } from '@Services/SqlDatabase/SqlDatabase';

function readFirstScoredDate(database: SqlDatabase, routine: Routine): LocalDate {
  return getFirstScoredDate(routine, readFirstLogDate(database, routine.id));
}

function loadHistory(
  database: SqlDatabase,
  routine: Routine,
  range: DateRange,
  today: LocalDate,
): RoutineHistory {
  const dailyTotals = readDailyTotals(database, routine.id, range);
  return { routine, dailyTotals, firstDate: readFirstScoredDate(database, routine), today };
}

export function loadRoutineDay(
  database: SqlDatabase,
  routine: Routine,
  date: LocalDate,
  today: LocalDate,
): RoutineDay {
  const range = { startDate: date, endDate: date };
  return getRoutineDay(loadHistory(database, routine, range, today), date);
}

export function loadRoutineDays(
  database: SqlDatabase,
  routine: Routine,
  range: DateRange,
  today: LocalDate,
): RoutineDay[] {
  return listRoutineDays(loadHistory(database, routine, range, today), range);
}

/** Returns every day from the routine's first scored date to `today`. */
export function loadAllRoutineDays(
  database: SqlDatabase,
  routine: Routine,
  today: LocalDate,
): RoutineDay[] {
  const range = { startDate: readFirstScoredDate(database, routine), endDate: today };
  return loadRoutineDays(database, routine, range, today);
}

/** Reads beyond the recent days only if the streak can extend beyond them. */
export function loadRoutineSummary(
  database: SqlDatabase,
  routine: Routine,
  today: LocalDate,
): RoutineSummary {
  const range = { startDate: addDays(today, 1 - RECENT_DAY_COUNT), endDate: today };
  const history = loadHistory(database, routine, range, today);
  const recentDays = listRoutineDays(history, range);
  const containsStreakStart =
    history.firstDate >= range.startDate || recentDays.some((day) => day.status === 'failure');
  return {
    routine,
    recentDays,
    currentDay: getRoutineDay(history, today),
    streak: calculateStreak(
      containsStreakStart ? recentDays : loadAllRoutineDays(database, routine, today),
    ),
  };
}
