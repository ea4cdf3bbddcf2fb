import {
  CalendarDialogResultActions,
  EntityTypes,
  ExpoCalendar,
  getCalendarPermissions,
  getCalendars,
  getDefaultCalendarSync,
  listEvents,
  requestCalendarPermissions,
} from 'expo-calendar';
import { createEventInCalendarAsync, openEventInCalendarAsync } from 'expo-calendar/legacy';
import { Platform } from 'react-native';

import type { EventDraft } from '@Domain/Calendar/calendarEvent';
import { HOUR_MS } from '@Domain/Time/instant';
import { hasOverlap } from '@Domain/Time/interval';
import type { PermissionStatus } from '@Services/System/System';

import type { DeviceCalendar } from './DeviceCalendar';
import { toCalendarEvent } from './toCalendarEvent';

/** Android stores all-day events in UTC, so they can lie up to a day outside the local range. */
const QUERY_MARGIN_MS = 24 * HOUR_MS;

/** Without this option, Android resolves as soon as the system UI opens. */
const WAIT_FOR_RESULT = { startNewActivityTask: false };

async function getPermission(): Promise<PermissionStatus> {
  return (await getCalendarPermissions()).status;
}

async function listNativeCalendars(): Promise<ExpoCalendar[]> {
  // `getCalendars` throws without permission, and on iOS also without an entity type.
  return (await getPermission()) === 'granted' ? getCalendars(EntityTypes.EVENT) : [];
}

function toEventDetails({ title, notes, start, end }: EventDraft): {
  title: string;
  notes: string;
  startDate: Date;
  endDate: Date;
} {
  return { title, notes, startDate: new Date(start), endDate: new Date(end) };
}

export const expoDeviceCalendar: DeviceCalendar = {
  getPermission,

  async requestPermission() {
    return (await requestCalendarPermissions()).status;
  },

  async listCalendars() {
    const calendars = await listNativeCalendars();
    // `getDefaultCalendarSync` throws on Android, and on iOS if no calendar is writable.
    const hasDefault =
      Platform.OS === 'ios' && calendars.some((calendar) => calendar.allowsModifications);
    const defaultCalendarId = hasDefault ? getDefaultCalendarSync().id : undefined;
    // Despite their types, `title` and `source` can be null on Android.
    return calendars.map((calendar) => ({
      id: calendar.id,
      title: calendar.title || 'Untitled calendar',
      accountName: calendar.source?.name ?? '',
      color: calendar.color ?? undefined,
      isWritable: calendar.allowsModifications,
      isDefault: calendar.id === defaultCalendarId || calendar.isPrimary === true,
    }));
  },

  async listEvents(interval) {
    const calendars = await listNativeCalendars();
    if (calendars.length === 0) return [];
    const calendarsById = new Map(calendars.map((calendar) => [calendar.id, calendar]));
    const nativeEvents = await listEvents(
      [...calendarsById.keys()],
      new Date(interval.start - QUERY_MARGIN_MS),
      new Date(interval.end + QUERY_MARGIN_MS),
    );
    const events = await Promise.all(
      nativeEvents.map((event) => toCalendarEvent(event, calendarsById.get(event.calendarId))),
    );
    return events.filter((event) => hasOverlap(event, interval));
  },

  async createEvent(calendarId, draft) {
    const calendar = await ExpoCalendar.get(calendarId);
    await calendar.createEvent(toEventDetails(draft));
  },

  async openEventEditor(draft) {
    const { action } = await createEventInCalendarAsync(toEventDetails(draft), WAIT_FOR_RESULT);
    if (action === CalendarDialogResultActions.done) return 'unknown';
    return action === CalendarDialogResultActions.saved ? 'saved' : 'canceled';
  },

  async openEvent({ id, start }) {
    await openEventInCalendarAsync(
      { id, instanceStartDate: new Date(start).toISOString() },
      { ...WAIT_FOR_RESULT, allowsEditing: true },
    );
  },
};
