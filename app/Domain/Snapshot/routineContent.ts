import { createAppLink } from '@Domain/ExternalCommands/appLink';
import { roundAmount } from '@Domain/Routines/amount';
import { describeRoutineDay } from '@Domain/Routines/describeRoutine';
import { getCheckInAmount } from '@Domain/Routines/logCommands';
import {
  getDayProgress,
  getFirstScoredDate,
  getRoutineDay,
  listRoutineDays,
  type RoutineDay,
} from '@Domain/Routines/routineDay';
import type { DailyTotal } from '@Domain/Routines/routineLog';
import { calculateStreak, countDays } from '@Domain/Routines/routineStats';
import type { RoutineSummary } from '@Domain/Routines/routineSummary';
import { formatCount } from '@Domain/Text/formatCount';
import { formatWeekday } from '@Domain/Time/dateFormatter';
import { getWeekday, type LocalDate } from '@Domain/Time/localDate';

import { formatRowTitle } from './formatRowTitle';
import { getRoutineSymbolName } from './routineSymbols';
import type { RoutineOption, RoutineRowState, SnapshotDay } from './snapshot';

const MAX_ROW_COUNT = 20;
/** Further presses are still logged, and appear once the app has applied them. */
const MAX_STATE_COUNT = 13;

/** Scores `date`, today or later, as if its total were `value` and nothing else were logged. */
function projectDay(
  { routine, currentDay, streak }: RoutineSummary,
  date: LocalDate,
  value: number,
): { day: RoutineDay; streak: number } {
  const dailyTotals = new Map<LocalDate, DailyTotal>([
    [currentDay.date, { value: currentDay.value, isSkipped: currentDay.status === 'skipped' }],
  ]);
  dailyTotals.set(date, { ...dailyTotals.get(date), value });
  const history = { routine, dailyTotals, firstDate: getFirstScoredDate(routine), today: date };
  const days = listRoutineDays(history, { startDate: currentDay.date, endDate: date });
  const isStreakBroken = countDays(days, 'failure') > 0;
  const streakBeforeToday = isStreakBroken ? 0 : streak - countDays([currentDay], 'success');
  return { day: getRoutineDay(history, date), streak: streakBeforeToday + calculateStreak(days) };
}

function buildRowStates(summary: RoutineSummary, date: LocalDate): RoutineRowState[] {
  const { routine, currentDay } = summary;
  const states: RoutineRowState[] = [];
  let value = date === currentDay.date ? currentDay.value : 0;
  while (states.length < MAX_STATE_COUNT) {
    const { day, streak } = projectDay(summary, date, value);
    const checkInAmount = getCheckInAmount(routine, day);
    const compactDetail = formatRowTitle(describeRoutineDay(routine, day));
    states.push({
      detail: streak > 0 ? `${compactDetail} · ${formatCount(streak, 'day')}` : compactDetail,
      compactDetail,
      progress: roundAmount(getDayProgress(routine, day)),
      isDone: day.status === 'success',
      canLog: checkInAmount > 0,
    });
    if (checkInAmount === 0) break;
    value = roundAmount(value + checkInAmount);
  }
  return states;
}

// A summary keeps its identity until its routine changes, so a task edit rebuilds no row.
const rowStatesCache = new WeakMap<RoutineSummary, Record<LocalDate, RoutineRowState[]>>();

function listRowStates(summary: RoutineSummary, date: LocalDate): RoutineRowState[] {
  const statesByDate = rowStatesCache.get(summary) ?? {};
  rowStatesCache.set(summary, statesByDate);
  return (statesByDate[date] ??= buildRowStates(summary, date));
}

export function buildRoutineContent(
  summaries: readonly RoutineSummary[],
  date: LocalDate,
): Pick<SnapshotDay, 'routineSection' | 'routineRows'> {
  return {
    routineSection: {
      title: 'Routines',
      subtitle: formatWeekday(getWeekday(date)),
      url: createAppLink('routines'),
      emptyNotice:
        summaries.length === 0
          ? { title: 'No routines yet', message: 'Add one in Daybraid to log it here.' }
          : { title: 'A day off', message: 'No routine is due today.' },
    },
    routineRows: summaries
      .filter((summary) => projectDay(summary, date, 0).day.status !== 'notDue')
      .slice(0, MAX_ROW_COUNT)
      .map((summary) => ({
        id: summary.routine.id,
        title: formatRowTitle(summary.routine.title),
        icon: summary.routine.icon,
        symbolName: getRoutineSymbolName(summary.routine.icon),
        url: createAppLink('routine', summary.routine.id),
        states: listRowStates(summary, date),
      })),
  };
}

/** Omits avoid routines, for which a check-in logs nothing. */
export function listRoutineOptions(summaries: readonly RoutineSummary[]): RoutineOption[] {
  return summaries
    .filter(({ routine }) => routine.type !== 'avoid')
    .map(({ routine }) => {
      const title = formatRowTitle(routine.title);
      return { id: routine.id, title, reply: `Logged ${title}.` };
    });
}
