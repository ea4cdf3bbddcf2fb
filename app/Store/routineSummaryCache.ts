import { selectRoutines, type Routine } from '@Domain/Routines/routine';
import type { RoutineSummary } from '@Domain/Routines/routineSummary';
import type { LocalDate } from '@Domain/Time/localDate';
import type { SqlDatabase } from '@Services/SqlDatabase/SqlDatabase';

import type { AppEvents } from './appEvents';
import { loadRoutineSummary } from './routineHistory';

/** A summary keeps its identity until its routine, one of its logs or `today` changes. */
export interface RoutineSummaryCache {
  getSummary(routine: Routine, today: LocalDate): RoutineSummary;
  /** Omits archived routines. The oldest routine is first. */
  listSummaries(routines: ReadonlyMap<string, Routine>, today: LocalDate): RoutineSummary[];
}

/** Create it before other `commit` listeners, so that they never read a stale summary. */
export function createRoutineSummaryCache(
  database: SqlDatabase,
  events: AppEvents,
): RoutineSummaryCache {
  const summariesByRoutineId = new Map<string, RoutineSummary>();

  events.on('commit', ({ changes }) => {
    for (const { type, record } of changes) {
      if (type === 'routineLog') summariesByRoutineId.delete(record.routineId);
    }
  });

  function getSummary(routine: Routine, today: LocalDate): RoutineSummary {
    let summary = summariesByRoutineId.get(routine.id);
    if (summary?.routine !== routine || summary.currentDay.date !== today) {
      summary = loadRoutineSummary(database, routine, today);
      summariesByRoutineId.set(routine.id, summary);
    }
    return summary;
  }

  return {
    getSummary,
    listSummaries: (routines, today) =>
      selectRoutines(routines, { archived: false }).map((routine) => getSummary(routine, today)),
  };
}
