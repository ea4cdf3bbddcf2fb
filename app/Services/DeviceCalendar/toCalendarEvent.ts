import {
  AttendeeStatus,
  Availability,
  EventStatus,
  type ExpoCalendar,
  type ExpoCalendarEvent,
} from 'expo-calendar';
import { Platform } from 'react-native';

import type { CalendarEvent } from '@Domain/Calendar/calendarEvent';
import { toLocalDate } from '@Domain/Time/instant';
import { toInterval, type Interval } from '@Domain/Time/interval';
import { toUtcDate } from '@Domain/Time/localDate';

function getEventInterval(event: ExpoCalendarEvent): Interval {
  const start = new Date(event.startDate).getTime();
  const end = Math.max(start, new Date(event.endDate).getTime());
  if (!event.allDay) return { start, end };
  // Android's all-day events span UTC midnights. On iOS they are local and end at 23:59:59.
  const toDate = Platform.OS === 'android' ? toUtcDate : toLocalDate;
  return toInterval({ startDate: toDate(start), endDate: toDate(Math.max(start, end - 1)) });
}

async function getEventStatus(
  event: ExpoCalendarEvent,
  ownerAccount: string | undefined,
): Promise<CalendarEvent['status']> {
  if (event.status === EventStatus.CANCELED) return 'canceled';
  // One event with an unreadable attendee must not hide all the others.
  const attendees = await event.getAttendees().catch(() => []);
  const isDeclined = attendees.some((attendee) => {
    const isCurrentUser =
      Platform.OS === 'ios' ? attendee.isCurrentUser : attendee.email === ownerAccount;
    return isCurrentUser && attendee.status === AttendeeStatus.DECLINED;
  });
  if (isDeclined) return 'declined';
  return event.availability === Availability.FREE ? 'free' : 'busy';
}

/** Copies a native shared object into a plain record. */
export async function toCalendarEvent(
  event: ExpoCalendarEvent,
  calendar: ExpoCalendar | undefined,
): Promise<CalendarEvent> {
  return {
    ...getEventInterval(event),
    id: event.id,
    calendarId: event.calendarId,
    calendarTitle: calendar?.title ?? '',
    calendarColor: calendar?.color ?? undefined,
    title: event.title || 'Untitled event',
    location: event.location || undefined,
    allDay: event.allDay,
    status: await getEventStatus(event, calendar?.ownerAccount),
  };
}
