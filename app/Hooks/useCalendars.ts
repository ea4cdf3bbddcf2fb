import { useCallback } from 'react';

import { useServices } from '@Contexts/RuntimeContext';
import type { CalendarInfo } from '@Domain/Calendar/calendarEvent';
import { withTimeout } from '@Services/withTimeout';
import { CALENDAR_TIMEOUT_MS } from '@Store/loadCalendarEvents';

import type { CalendarStatus } from './useCalendarEvents';
import { useCalendarQuery } from './useCalendarQuery';

interface CalendarsState {
  status: CalendarStatus;
  calendars: CalendarInfo[];
}

export function useCalendars(): CalendarsState {
  const { deviceCalendar } = useServices();
  const query = useCallback(
    (): Promise<CalendarsState> =>
      withTimeout(
        Promise.all([deviceCalendar.getPermission(), deviceCalendar.listCalendars()]),
        CALENDAR_TIMEOUT_MS,
      ).then(
        ([status, calendars]) => ({ status, calendars }),
        () => ({ status: 'failed', calendars: [] }),
      ),
    [deviceCalendar],
  );
  return useCalendarQuery(query) ?? { status: 'loading', calendars: [] };
}
