import type { ReminderList } from '@Domain/Import/Readers/readReminderLists';
import type { PermissionStatus } from '@Services/System/System';

/** Read-only access to the system's reminders, which have their own permission. */
export interface DeviceReminders {
  /** False on Android, which has no reminders store. The methods throw there. */
  isAvailable: boolean;
  requestPermission(): Promise<PermissionStatus>;
  /** Returns every list with its open and completed reminders. Throws without permission. */
  readLists(): Promise<ReminderList[]>;
}
