import {
  DAYS_PER_WEEK,
  getWeekday,
  listDates,
  type DateRange,
  type LocalDate,
  type Weekday,
} from '@Domain/Time/localDate';

import { getCreationDate, type Routine } from './routine';
import type { DailyTotal, DailyTotals } from './routineLog';

type RoutineDayStatus = 'success' | 'failure' | 'pending' | 'skipped' | 'notDue';

/** A routine's state on one date. */
export interface RoutineDay {
  date: LocalDate;
  status: RoutineDayStatus;
  value: number;
  /** The target in effect on `date`; 1 for a type without a target. */
  target: number;
}

/** The inputs for scoring a routine's days. */
export interface RoutineHistory {
  routine: Routine;
  /** Must cover the dates to score. */
  dailyTotals: DailyTotals;
  /** From `getFirstScoredDate`. No earlier date is due. */
  firstDate: LocalDate;
  today: LocalDate;
}

const EMPTY_TOTAL: DailyTotal = { value: 0 };

/** A log before the creation date extends the history, except for an avoid routine. */
export function getFirstScoredDate(routine: Routine, firstLogDate?: LocalDate): LocalDate {
  const creationDate = getCreationDate(routine);
  if (routine.type === 'avoid' || firstLogDate === undefined) return creationDate;
  return firstLogDate < creationDate ? firstLogDate : creationDate;
}

export function isDateEditable(routine: Routine, date: LocalDate, today: LocalDate): boolean {
  return date <= today && date >= getFirstScoredDate(routine, date);
}

function scoreDay(history: RoutineHistory, date: LocalDate, weekday: Weekday): RoutineDay {
  const { routine, dailyTotals, firstDate, today } = history;
  const { days, target = 1 } =
    routine.scheduleHistory.findLast((schedule) => schedule.effectiveFrom <= date) ??
    routine.scheduleHistory[0] ??
    routine;
  const { value, isSkipped } = dailyTotals.get(date) ?? EMPTY_TOTAL;
  const isAvoid = routine.type === 'avoid';

  let status: RoutineDayStatus;
  if (date < firstDate || !days.includes(weekday)) status = 'notDue';
  else if (value >= target) status = isAvoid ? 'failure' : 'success';
  else if (isSkipped) status = 'skipped';
  else if (date >= today) status = 'pending';
  else status = isAvoid ? 'success' : 'failure';
  return { date, status, value, target };
}

export function getRoutineDay(history: RoutineHistory, date: LocalDate): RoutineDay {
  return scoreDay(history, date, getWeekday(date));
}

export function listRoutineDays(history: RoutineHistory, range: DateRange): RoutineDay[] {
  const startWeekday = getWeekday(range.startDate);
  return listDates(range).map((date, index) =>
    scoreDay(history, date, (startWeekday + index) % DAYS_PER_WEEK),
  );
}

/** Returns how much of the day's goal is met, from 0 to 1. */
export function getDayProgress({ type }: Routine, { status, value, target }: RoutineDay): number {
  if (type === 'avoid') return status === 'success' ? 1 : 0;
  return Math.min(value / target, 1);
}
