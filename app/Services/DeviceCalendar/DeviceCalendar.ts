import type { CalendarEvent, CalendarInfo, EventDraft } from '@Domain/Calendar/calendarEvent';
import type { Interval } from '@Domain/Time/interval';
import type { PermissionStatus } from '@Services/System/System';

/** Android reports `unknown` whether or not the user saved the event. */
export type EventEditorResult = 'saved' | 'canceled' | 'unknown';

export interface DeviceCalendar {
  getPermission(): Promise<PermissionStatus>;
  requestPermission(): Promise<PermissionStatus>;
  /** Empty without permission. */
  listCalendars(): Promise<CalendarInfo[]>;
  /** Returns the occurrences that overlap `interval`. Empty without permission. */
  listEvents(interval: Interval): Promise<CalendarEvent[]>;
  createEvent(calendarId: string, draft: EventDraft): Promise<void>;
  /** Opens the system's event editor, which needs no permission. */
  openEventEditor(draft: EventDraft): Promise<EventEditorResult>;
  /** Shows `event` in the system's calendar UI and resolves when that closes. */
  openEvent(event: CalendarEvent): Promise<void>;
}
