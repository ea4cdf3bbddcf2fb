import type { LocalNotification } from '@Domain/Notifications/localNotification';
import type { PermissionStatus } from '@Services/System/System';

export interface NotificationAccess {
  permission: PermissionStatus;
  /** False on Android without the exact-alarm permission. Notifications can then be late. */
  canScheduleExactly: boolean;
}

export interface NotificationPress {
  notification: LocalNotification;
  /** The index in `notification.actions`. Unset for a tap on the notification itself. */
  actionIndex?: number;
}

export interface Notifier {
  getAccess(): Promise<NotificationAccess>;
  requestPermission(): Promise<PermissionStatus>;
  openExactAlarmSettings(): Promise<void>;
  /** Replaces any notification that has the same id. Shows it now if `triggerAt` has passed. */
  schedule(notification: LocalNotification): Promise<void>;
  /** Removes the notification, whether it is pending or delivered. */
  cancel(notificationId: string): Promise<void>;
  listPending(): Promise<LocalNotification[]>;
  /** Returns the notifications that the system still shows. */
  listDelivered(): Promise<LocalNotification[]>;
  /**
   * The entry point calls this once, because a press can start the process without any UI.
   * `handlePress` can receive the same press twice.
   */
  setPressHandler(handlePress: (press: NotificationPress) => Promise<void>): void;
}
