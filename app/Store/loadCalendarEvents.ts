import type { CalendarEvent } from '@Domain/Calendar/calendarEvent';
import { toInterval } from '@Domain/Time/interval';
import type { DateRange } from '@Domain/Time/localDate';
import type { PermissionStatus } from '@Services/System/System';
import { withTimeout } from '@Services/withTimeout';

import type { StoreRuntime } from './storeRuntime';

export interface CalendarEventsResult {
  /** `events` is empty unless this is `granted`. */
  status: PermissionStatus | 'failed';
  events: CalendarEvent[];
}

export const CALENDAR_TIMEOUT_MS = 10_000;

async function readVisibleEvents(
  { services, settingsStore }: StoreRuntime,
  range: DateRange,
): Promise<CalendarEventsResult> {
  const status = await services.deviceCalendar.getPermission();
  const events = await services.deviceCalendar.listEvents(toInterval(range));
  const { hiddenCalendarIds } = settingsStore.getState();
  return {
    status,
    events: events.filter((event) => !hiddenCalendarIds.includes(event.calendarId)),
  };
}

/** Reads the events of the visible calendars. A failed read resolves with status `failed`. */
export function loadCalendarEvents(
  runtime: StoreRuntime,
  range: DateRange,
): Promise<CalendarEventsResult> {
  return withTimeout(readVisibleEvents(runtime, range), CALENDAR_TIMEOUT_MS).catch(() => ({
    status: 'failed',
    events: [],
  }));
}
