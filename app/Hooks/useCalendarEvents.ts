import { useCallback } from 'react';

import { useRuntime } from '@Contexts/RuntimeContext';
import type { CalendarEvent } from '@Domain/Calendar/calendarEvent';
import type { DateRange } from '@Domain/Time/localDate';
import { loadCalendarEvents, type CalendarEventsResult } from '@Store/loadCalendarEvents';

import { useCalendarQuery } from './useCalendarQuery';

export type CalendarStatus = CalendarEventsResult['status'] | 'loading';

interface CalendarEventsState {
  status: CalendarStatus;
  events: CalendarEvent[];
}

const LOADING_STATE: CalendarEventsState = { status: 'loading', events: [] };

export function useCalendarEvents({ startDate, endDate }: DateRange): CalendarEventsState {
  const runtime = useRuntime();
  const query = useCallback(
    () => loadCalendarEvents(runtime, { startDate, endDate }),
    [runtime, startDate, endDate],
  );
  return useCalendarQuery(query) ?? LOADING_STATE;
}
