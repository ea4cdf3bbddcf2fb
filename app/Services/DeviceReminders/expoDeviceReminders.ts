import { EntityTypes, getCalendars, requestRemindersPermissions } from 'expo-calendar';
import { Platform } from 'react-native';

import type { DeviceReminders } from './DeviceReminders';
import { toReminder } from './toReminder';

export const expoDeviceReminders: DeviceReminders = {
  isAvailable: Platform.OS === 'ios',

  async requestPermission() {
    return (await requestRemindersPermissions()).status;
  },

  async readLists() {
    const calendars = await getCalendars(EntityTypes.REMINDER);
    return Promise.all(
      calendars.map(async (calendar) => ({
        id: calendar.id,
        title: calendar.title,
        // Completed reminders are included, so that a second import can complete their tasks.
        reminders: (await calendar.listReminders()).map(toReminder),
      })),
    );
  },
};
