import type { LocalNotification } from '@Domain/Notifications/localNotification';
import type { Clock } from '@Services/Clock/Clock';
import type { NotificationAccess, NotificationPress, Notifier } from '@Services/Notifier/Notifier';
import type { PermissionStatus } from '@Services/System/System';

/** Records its calls. A notification counts as delivered once the clock reaches `triggerAt`. */
export class FakeNotifier implements Notifier {
  /** The answer to the permission prompt. */
  promptResult: PermissionStatus = 'granted';
  canScheduleExactly = true;
  readonly calls: { method: 'schedule' | 'cancel'; notificationId: string }[] = [];
  private readonly notifications = new Map<string, LocalNotification>();
  private handlePress?: (press: NotificationPress) => Promise<void>;

  constructor(
    public permission: PermissionStatus,
    private readonly clock: Clock,
  ) {}

  /** Taps a delivered notification, or its button with `actionLabel`. */
  async pressNotification(notificationId: string, actionLabel?: string): Promise<void> {
    const notification = (await this.listDelivered()).find(({ id }) => id === notificationId);
    if (!notification) throw new RangeError(`notificationId ${notificationId} is not delivered`);
    const actionIndex =
      actionLabel === undefined
        ? undefined
        : (notification.actions ?? []).findIndex(({ label }) => label === actionLabel);
    if (actionIndex === -1) throw new RangeError(`No action has actionLabel ${actionLabel}`);
    if (notification.countdownEndsAt === undefined) this.notifications.delete(notificationId);
    await this.handlePress?.({ notification, actionIndex });
  }

  async getAccess(): Promise<NotificationAccess> {
    return { permission: this.permission, canScheduleExactly: this.canScheduleExactly };
  }

  async requestPermission(): Promise<PermissionStatus> {
    if (this.permission === 'undetermined') this.permission = this.promptResult;
    return this.permission;
  }

  async openExactAlarmSettings(): Promise<void> {
    this.canScheduleExactly = true;
  }

  async schedule(notification: LocalNotification): Promise<void> {
    this.calls.push({ method: 'schedule', notificationId: notification.id });
    this.notifications.set(notification.id, notification);
  }

  async cancel(notificationId: string): Promise<void> {
    this.calls.push({ method: 'cancel', notificationId });
    this.notifications.delete(notificationId);
  }

  async listPending(): Promise<LocalNotification[]> {
    return [...this.notifications.values()]
      .filter(({ triggerAt }) => triggerAt > this.clock.getNow())
      .sort((first, second) => first.triggerAt - second.triggerAt);
  }

  async listDelivered(): Promise<LocalNotification[]> {
    const now = this.clock.getNow();
    return [...this.notifications.values()].filter(
      ({ triggerAt, countdownEndsAt = Infinity }) => triggerAt <= now && now < countdownEndsAt,
    );
  }

  setPressHandler(handlePress: (press: NotificationPress) => Promise<void>): void {
    this.handlePress = handlePress;
  }
}
