import { getCalendars } from 'expo-calendar';
import { Platform } from 'react-native';

import { expoDeviceReminders } from './expoDeviceReminders';

jest.mock('expo-calendar', () => ({
  EntityTypes: { REMINDER: 'reminder' },
  getCalendars: jest.fn(),
  requestRemindersPermissions: async () => ({ status: 'denied' }),
}));

/** A shared object has its properties on its prototype, and unset ones are null. */
async function readNativeReminder(fields) {
  const unsetFields = {
    notes: null,
    url: null,
    location: null,
    startDate: null,
    dueDate: null,
    recurrenceRule: null,
  };
  const reminder = Object.create({
    id: 'sow',
    title: 'Sow',
    completed: false,
    ...unsetFields,
    ...fields,
  });
  getCalendars.mockImplementation(async (entityType) =>
    entityType === 'reminder'
      ? [{ id: 'list', title: 'Garden', listReminders: async () => [reminder] }]
      : [],
  );
  const [list] = await expoDeviceReminders.readLists();
  return list.reminders[0];
}

test('is available only on iOS', () => {
  expect(expoDeviceReminders.isAvailable).toBe(Platform.select({ ios: true, android: false }));
});

test('reports the answer to the permission prompt', async () => {
  expect(await expoDeviceReminders.requestPermission()).toBe('denied');
});

test('copies a native reminder into a plain record', async () => {
  const reminder = await readNativeReminder({ dueDate: '2027-03-12T18:00:00.000Z', priority: 1 });

  expect(reminder).toEqual({
    id: 'sow',
    title: 'Sow',
    dueAt: Date.UTC(2027, 2, 12, 18),
    priority: 1,
    isCompleted: false,
  });
});

test.each([
  [
    'FREQ=WEEKLY;INTERVAL=2;BYDAY=SU',
    { frequency: 'weekly', interval: 2, daysOfTheWeek: [{ dayOfTheWeek: 1, weekNumber: 0 }] },
  ],
  [
    'FREQ=MONTHLY;INTERVAL=1;BYDAY=-1FR',
    { frequency: 'monthly', daysOfTheWeek: [{ dayOfTheWeek: 6, weekNumber: -1 }] },
  ],
  [
    'FREQ=DAILY;INTERVAL=1;UNTIL=20270601',
    { frequency: 'daily', endDate: new Date('2027-06-01T12:00').toISOString() },
  ],
])('converts a native rule to %s', async (expected, fields) => {
  const recurrenceRule = {
    interval: 1,
    endDate: null,
    occurrence: null,
    daysOfTheWeek: null,
    ...fields,
  };

  expect((await readNativeReminder({ recurrenceRule })).repeatRule).toBe(expected);
});
