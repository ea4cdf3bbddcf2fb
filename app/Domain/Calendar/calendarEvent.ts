import type { Interval } from '@Domain/Time/interval';

export interface CalendarInfo {
  id: string;
  title: string;
  accountName: string;
  /** Unknown contrast: use it for icons and stripes only. */
  color?: string;
  isWritable: boolean;
  isDefault: boolean;
}

/** One occurrence. An all-day event spans local midnight to local midnight. */
export interface CalendarEvent extends Interval {
  /** Shared by all occurrences of a recurring event. */
  id: string;
  calendarId: string;
  calendarTitle: string;
  calendarColor?: string;
  title: string;
  location?: string;
  allDay: boolean;
  status: 'busy' | 'free' | 'declined' | 'canceled';
}

export interface EventDraft extends Interval {
  title: string;
  notes: string;
}

export function isEventBusy(event: CalendarEvent): boolean {
  return !event.allDay && event.status === 'busy';
}

export function getEventKey(event: CalendarEvent): string {
  return `event:${event.id}:${event.start}`;
}

/** Returns the calendars that accept new events, the default one first. */
export function selectWritableCalendars(calendars: readonly CalendarInfo[]): CalendarInfo[] {
  return calendars
    .filter((calendar) => calendar.isWritable)
    .sort((first, second) => Number(second.isDefault) - Number(first.isDefault));
}
