import { useMemo } from 'react';

import { buildDayAgendas, type DayAgenda } from '@Domain/Agenda/dayAgenda';
import type { DateRange } from '@Domain/Time/localDate';

import { useCalendarEvents, type CalendarStatus } from './useCalendarEvents';
import { useRecords } from './useRecords';

/** Returns one agenda per date of the range. Tasks appear at once; events follow when loaded. */
export function useDayAgendas({ startDate, endDate }: DateRange): {
  agendas: DayAgenda[];
  calendarStatus: CalendarStatus;
} {
  const { events, status } = useCalendarEvents({ startDate, endDate });
  const tasks = useRecords((records) => records.tasks);
  const classEntries = useRecords((records) => records.classEntries);
  const agendas = useMemo(
    () => buildDayAgendas({ startDate, endDate }, { tasks, classEntries, events }),
    [startDate, endDate, tasks, classEntries, events],
  );
  return { agendas, calendarStatus: status };
}
