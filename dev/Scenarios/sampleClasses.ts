import type { ClassEntry } from '@Domain/Classes/classEntry';
import { createSyncedRecord } from '@Domain/Records/syncedRecord';
import { addDays, getWeekday, type LocalDate } from '@Domain/Time/localDate';

import { SEED_COMMAND_CONTEXT, type SeedRecords } from './recordFactories';

/** Defaults to every Wednesday, 13:00-14:30. */
export function createClassEntry(fields: Partial<ClassEntry> = {}): ClassEntry {
  return {
    ...createSyncedRecord(SEED_COMMAND_CONTEXT),
    title: 'Class',
    weekday: 3,
    start: '13:00',
    end: '14:30',
    color: 'violet',
    weekInterval: 1,
    excludedDates: [],
    ...fields,
  };
}

/** Title, start, end, room, color, week interval. */
const OTHER_DAY_CLASSES = [
  ['Spanish B1', '10:00', '11:30', 'Room A12', 'orange', 1],
  ['Data lab', '09:30', '12:00', 'Lab 3', 'green', 2],
  ['Spanish B1', '10:00', '11:30', 'Room A12', 'orange', 1],
  ['Tax law', '14:00', '15:30', 'Hall C', 'yellow', 1],
] as const;

export function createSampleClassRecords(today: LocalDate): SeedRecords {
  const term = { startDate: addDays(today, -34), endDate: addDays(today, 70) };
  const currentWeekday = getWeekday(today);
  const otherWeekdays = [1, 2, 3, 4, 5].filter((weekday) => weekday !== currentWeekday);
  return {
    classEntry: [
      createClassEntry({
        ...term,
        title: 'Statistics II',
        weekday: currentWeekday,
        location: 'Room B204',
      }),
      ...OTHER_DAY_CLASSES.map(([title, start, end, location, color, weekInterval], index) =>
        createClassEntry({
          ...term,
          title,
          weekday: otherWeekdays[index],
          start,
          end,
          location,
          color,
          weekInterval,
        }),
      ),
    ],
  };
}
