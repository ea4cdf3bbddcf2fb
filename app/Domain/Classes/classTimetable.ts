import { layoutBlocks, type Block } from '@Domain/CalendarGrid/blockLayout';
import { compareStrings } from '@Domain/Text/compareStrings';
import { listWeekdays, type LocalDate, type Weekday } from '@Domain/Time/localDate';
import { MINUTES_PER_HOUR, toMinuteOfDay } from '@Domain/Time/minuteOfDay';

import type { ClassEntry } from './classEntry';

export interface ClassTimetable {
  /** Monday to Friday, and each weekend day that has a class. */
  columns: { weekday: Weekday; blocks: Block<ClassEntry>[] }[];
  startHour: number;
  /** Exclusive. */
  endHour: number;
  /** Classes whose term is over, the latest first. They are not in `columns`. */
  endedClasses: ClassEntry[];
}

const WEEKEND_DAYS: readonly Weekday[] = [6, 0];
const DEFAULT_START_HOUR = 8;
const DEFAULT_END_HOUR = 19;

export function hasTermEnded({ endDate }: ClassEntry, today: LocalDate): boolean {
  return endDate !== undefined && endDate < today;
}

export function describeWeekInterval(weekInterval: number): string {
  return weekInterval === 1 ? 'Every week' : `Every ${weekInterval} weeks`;
}

export function buildClassTimetable(
  classEntries: readonly ClassEntry[],
  today: LocalDate,
  firstWeekday: Weekday,
): ClassTimetable {
  const currentClasses = classEntries.filter((classEntry) => !hasTermEnded(classEntry, today));
  const columns = listWeekdays(firstWeekday)
    .map((weekday) => ({
      weekday,
      blocks: layoutBlocks(
        currentClasses.filter((classEntry) => classEntry.weekday === weekday),
        ({ start, end }) => ({ startMin: toMinuteOfDay(start), endMin: toMinuteOfDay(end) }),
      ),
    }))
    .filter(({ weekday, blocks }) => blocks.length > 0 || !WEEKEND_DAYS.includes(weekday));
  const boundaryHours = columns
    .flatMap(({ blocks }) => blocks)
    .flatMap(({ startMin, endMin }) => [startMin / MINUTES_PER_HOUR, endMin / MINUTES_PER_HOUR]);
  return {
    columns,
    startHour: Math.floor(Math.min(DEFAULT_START_HOUR, ...boundaryHours)),
    endHour: Math.ceil(Math.max(DEFAULT_END_HOUR, ...boundaryHours)),
    endedClasses: classEntries
      .filter((classEntry) => hasTermEnded(classEntry, today))
      .sort((first, second) => compareStrings(second.endDate ?? '', first.endDate ?? '')),
  };
}
