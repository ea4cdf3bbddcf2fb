import { EntityTypes, getCalendars, requestRemindersPermissions } from 'expo-calendar';
import { Platform } from 'react-native';

import type { ReminderList } from '@Domain/Import/Readers/readReminderLists';
import { withTimeout } from '@Services/withTimeout';

import type { DeviceReminders } from './DeviceReminders';
import { toReminder } from './toReminder';

const READ_TIMEOUT_MS = 60_000;

async function readLists(): Promise<ReminderList[]> {
  const calendars = await getCalendars(EntityTypes.REMINDER);
  return Promise.all(
    calendars.map(async (calendar) => ({
      id: calendar.id,
      title: calendar.title,
      // Completed reminders are included, so that a second import can complete their tasks.
      reminders: (await calendar.listReminders()).map(toReminder),
    })),
  );
}

export const expoDeviceReminders: DeviceReminders = {
  isAvailable: Platform.OS === 'ios',

  async requestPermission() {
    return (await requestRemindersPermissions()).status;
  },

  readLists: () => withTimeout(readLists(), READ_TIMEOUT_MS),
};
