import { useMemo } from 'react';

import {
  findDeadlineWarning,
  getDeadlineRange,
  type DeadlineWarning,
} from '@Domain/Planning/deadlineWarning';
import type { CalendarStatus } from '@Hooks/useCalendarEvents';
import { useDayAgendas } from '@Hooks/useDayAgendas';
import { useRecords } from '@Hooks/useRecords';
import { useSettings } from '@Hooks/useSettings';
import { useCurrentMinute, useToday } from '@Hooks/useTime';

interface DeadlineWarningState {
  /** Unset while the calendar loads, because the free time is not known yet. */
  warning: DeadlineWarning | undefined;
  calendarStatus: CalendarStatus;
}

export function useDeadlineWarning(): DeadlineWarningState {
  const today = useToday();
  const now = useCurrentMinute();
  const settings = useSettings();
  const tasks = useRecords((records) => records.tasks);
  const { agendas, calendarStatus } = useDayAgendas(getDeadlineRange(today));
  const warning = useMemo(
    () =>
      calendarStatus === 'loading' ? undefined : findDeadlineWarning(tasks, agendas, now, settings),
    [calendarStatus, tasks, agendas, now, settings],
  );
  return { warning, calendarStatus };
}
