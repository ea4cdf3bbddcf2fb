import { queryRecords } from '@Database/recordQueries';
import type { FocusSession } from '@Domain/Focus/focusSession';
import type { Routine } from '@Domain/Routines/routine';
import type { RoutineLog } from '@Domain/Routines/routineLog';
import { toInstant } from '@Domain/Time/instant';
import { addDays, getWeekday, listDates, type LocalDate } from '@Domain/Time/localDate';
import type { StoreRuntime } from '@Store/storeRuntime';

import { seedRecords } from './recordFactories';
import { createFinishedFocusSession, createRoutine, createRoutineLog } from './routineFactories';

interface RoutineSample {
  fields: Partial<Routine>;
  /** Returns the logged value for the day `daysAgo` days before today. */
  getValue: (daysAgo: number) => number | 'skipped';
}

interface RoutineRecords {
  routine: Routine[];
  routineLog: RoutineLog[];
}

const SAMPLE_ROUTINES: RoutineSample[] = [
  {
    fields: { title: 'Drink water', type: 'quantity', icon: 'water', target: 8, unit: 'glasses' },
    getValue: (daysAgo) => (daysAgo % 13 === 0 ? 5 : 8 + ((daysAgo % 5) % 3)),
  },
  {
    fields: { title: 'Read', type: 'duration', icon: 'book', target: 20, reminderTime: '21:00' },
    getValue: (daysAgo) =>
      ([6, 25, 20, 'skipped', 35, 22, 0, 20, 30, 12, 24] as const)[daysAgo % 17] ?? 20,
  },
  {
    fields: { title: 'Stretch', icon: 'body', reminderTime: '07:30' },
    getValue: (daysAgo) => Number(daysAgo < 31 || (daysAgo % 9 !== 4 && daysAgo % 13 !== 0)),
  },
  {
    fields: { title: 'No late coffee', type: 'avoid', icon: 'ban' },
    getValue: (daysAgo) => Number(daysAgo % 16 === 10),
  },
  {
    fields: { title: 'Long ride', icon: 'bicycle', days: [0] },
    getValue: (daysAgo) => Number(daysAgo % 5 !== 4),
  },
];

/** Returns `dayCount` dates, with today first. */
function listPastDates(today: LocalDate, dayCount: number): LocalDate[] {
  return listDates({ startDate: addDays(today, 1 - dayCount), endDate: today }).reverse();
}

function createRoutineRecords(
  samples: RoutineSample[],
  today: LocalDate,
  dayCount: number,
): RoutineRecords {
  const dates = listPastDates(today, dayCount);
  const firstCreatedAt = toInstant(addDays(today, 1 - dayCount), '08:00');
  const records: RoutineRecords = { routine: [], routineLog: [] };
  samples.forEach(({ fields, getValue }, index) => {
    const routine = createRoutine({ ...fields, createdAt: firstCreatedAt + index });
    records.routine.push(routine);
    dates.forEach((date, daysAgo) => {
      const value = getValue(daysAgo);
      if (value === 0 || fields.days?.includes(getWeekday(date)) === false) return;
      const total = value === 'skipped' ? { value: 0, isSkipped: true } : { value };
      records.routineLog.push(createRoutineLog(routine.id, date, total));
    });
  });
  return records;
}

export function createSampleRoutineRecords(today: LocalDate): RoutineRecords {
  return createRoutineRecords(SAMPLE_ROUTINES, today, 140);
}

/** Creates daily routines with a log on every day. Every fifth one has never missed its target. */
export function createLargeRoutineRecords(
  routineCount: number,
  dayCount: number,
  today: LocalDate,
): RoutineRecords {
  const samples = Array.from({ length: routineCount }, (_, index): RoutineSample => ({
    fields: { title: `Exercise ${index + 1}`, type: 'quantity', icon: 'barbell', target: 10 },
    getValue: (daysAgo) => (index % 5 !== 0 && daysAgo % 40 === index % 40 ? 4 : 10),
  }));
  return createRoutineRecords(samples, today, dayCount);
}

/** Creates a session on most of the past `dayCount` days, rotating through `taskIds`. */
export function createSampleFocusSessions(
  taskIds: readonly string[],
  dayCount: number,
  today: LocalDate,
): FocusSession[] {
  return listPastDates(today, dayCount).flatMap((date, daysAgo) =>
    daysAgo % 9 === 6
      ? []
      : createFinishedFocusSession({
          startedAt: toInstant(date, '06:30'),
          cyclesPlanned: 1 + ((daysAgo * 3) % 5),
          taskId: taskIds[daysAgo % taskIds.length],
        }),
  );
}

/** Credits the sessions to the completed tasks that are already stored. */
export function seedSampleFocusSessions(runtime: StoreRuntime): void {
  const taskIds = queryRecords(runtime.database, 'task', "WHERE status = 'done'").map(
    (task) => task.id,
  );
  seedRecords(runtime, {
    focusSession: createSampleFocusSessions(taskIds, 70, runtime.timeStore.getState().today),
  });
}
