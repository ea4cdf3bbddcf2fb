import { getCalendarPermissions, getCalendars, listEvents } from 'expo-calendar';
import { createEventInCalendarAsync } from 'expo-calendar/legacy';
import { Platform } from 'react-native';

import { toInterval } from '@Domain/Time/interval';
import { createInterval } from '@test/factories';

import { expoDeviceCalendar } from './expoDeviceCalendar';

jest.mock('expo-calendar', () => ({
  AttendeeStatus: { DECLINED: 'declined' },
  Availability: { FREE: 'free' },
  CalendarDialogResultActions: { done: 'done', saved: 'saved' },
  EntityTypes: { EVENT: 'event' },
  EventStatus: { CANCELED: 'canceled' },
  getCalendarPermissions: jest.fn(async () => ({ status: 'granted' })),
  getCalendars: jest.fn(async () => [
    { id: 'work', title: 'Work', ownerAccount: 'owner@example.com' },
  ]),
  listEvents: jest.fn(),
}));
jest.mock('expo-calendar/legacy', () => ({ createEventInCalendarAsync: jest.fn() }));

function mockNativeEvent({ attendees = [], ...fields }) {
  const defaults = {
    id: 'event',
    calendarId: 'work',
    title: 'Event',
    startDate: new Date('2027-01-15T09:00'),
    endDate: new Date('2027-01-15T10:00'),
  };
  listEvents.mockResolvedValue([{ ...defaults, getAttendees: async () => attendees, ...fields }]);
}

function listEventsOn(date: string) {
  return expoDeviceCalendar.listEvents(toInterval({ startDate: date, endDate: date }));
}

test.each([
  ['2027-01-14', 0],
  ['2027-01-15', 1],
  ['2027-01-16', 0],
])('with an all-day event on 15 January, %s has %i events', async (date, expectedCount) => {
  mockNativeEvent({
    allDay: true,
    ...Platform.select({
      android: { startDate: '2027-01-15T00:00:00.000Z', endDate: '2027-01-16T00:00:00.000Z' },
      ios: { startDate: new Date('2027-01-15T00:00:00'), endDate: new Date('2027-01-15T23:59:59') },
    }),
  });

  expect(await listEventsOn(date)).toHaveLength(expectedCount);
});

test('marks an event that the user declined', async () => {
  const currentUser = Platform.select({
    ios: { isCurrentUser: true },
    android: { email: 'owner@example.com' },
  });
  mockNativeEvent({ attendees: [{ ...currentUser, status: 'declined' }] });

  expect(await listEventsOn('2027-01-15')).toMatchObject([{ status: 'declined' }]);
});

test('keeps an event busy that another attendee declined', async () => {
  mockNativeEvent({ attendees: [{ email: 'other@example.com', status: 'declined' }] });

  expect(await listEventsOn('2027-01-15')).toMatchObject([{ status: 'busy' }]);
});

test('keeps an event busy whose attendees cannot be read', async () => {
  mockNativeEvent({
    getAttendees: () => Promise.reject(new Error('Attendees could not be found')),
  });

  expect(await listEventsOn('2027-01-15')).toMatchObject([{ status: 'busy' }]);
});

test('lists a calendar that has neither a title nor an account', async () => {
  getCalendars.mockResolvedValueOnce([{ id: 'local', title: null, source: null }]);

  expect(await expoDeviceCalendar.listCalendars()).toMatchObject([
    { title: 'Untitled calendar', accountName: '' },
  ]);
});

test('lists no events without permission', async () => {
  mockNativeEvent({});
  getCalendarPermissions.mockResolvedValueOnce({ status: 'denied' });

  expect(await listEventsOn('2027-01-15')).toEqual([]);
});

test.each([
  ['saved', 'saved'],
  ['canceled', 'canceled'],
  ['done', 'unknown'],
])('reports the editor action "%s" as "%s"', async (action, expected) => {
  createEventInCalendarAsync.mockResolvedValue({ action });

  expect(
    await expoDeviceCalendar.openEventEditor({
      title: 'Event',
      notes: '',
      ...createInterval('09:00', '10:00'),
    }),
  ).toBe(expected);
});
