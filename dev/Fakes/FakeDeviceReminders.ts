import type { ReminderList } from '@Domain/Import/Readers/readReminderLists';
import type { DeviceReminders } from '@Services/DeviceReminders/DeviceReminders';
import type { PermissionStatus } from '@Services/System/System';

export class FakeDeviceReminders implements DeviceReminders {
  isAvailable = true;

  constructor(
    public permission: PermissionStatus,
    public lists: ReminderList[],
  ) {}

  async requestPermission(): Promise<PermissionStatus> {
    if (this.permission === 'undetermined') this.permission = 'granted';
    return this.permission;
  }

  async readLists(): Promise<ReminderList[]> {
    if (this.permission !== 'granted')
      throw new Error(`Reminders permission is ${this.permission}`);
    return this.lists;
  }
}
