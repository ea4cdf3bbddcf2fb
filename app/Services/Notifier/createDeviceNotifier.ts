import notifee, {
  AndroidNotificationSetting,
  AuthorizationStatus,
  EventType,
  TriggerType,
  type Event,
  type Notification,
} from '@notifee/react-native';

import type { LocalNotification } from '@Domain/Notifications/localNotification';
import type { Clock } from '@Services/Clock/Clock';
import type { KeyValueStore } from '@Services/KeyValueStore/KeyValueStore';

import { fromNotifeeNotification, toAndroidChannel, toNotifeeNotification } from './notifeePayload';
import type { NotificationAccess, Notifier } from './Notifier';

const HAS_PROMPTED_KEY = 'hasPromptedForNotifications';

function parseEntries(entries: { notification: Notification }[]): LocalNotification[] {
  return entries.flatMap(({ notification }) => fromNotifeeNotification(notification) ?? []);
}

export function createDeviceNotifier(keyValueStore: KeyValueStore, clock: Clock): Notifier {
  async function getAccess(): Promise<NotificationAccess> {
    const { authorizationStatus, android } = await notifee.getNotificationSettings();
    const refusal = keyValueStore.getString(HAS_PROMPTED_KEY) ? 'denied' : 'undetermined';
    return {
      permission: authorizationStatus >= AuthorizationStatus.AUTHORIZED ? 'granted' : refusal,
      canScheduleExactly: android.alarm !== AndroidNotificationSetting.DISABLED,
    };
  }

  return {
    getAccess,
    async requestPermission() {
      await notifee.requestPermission();
      keyValueStore.set(HAS_PROMPTED_KEY, 'true');
      return (await getAccess()).permission;
    },
    openExactAlarmSettings: () => notifee.openAlarmPermissionSettings(),
    async schedule(notification) {
      await notifee.createChannel(toAndroidChannel(notification.kind));
      await notifee.createTriggerNotification(toNotifeeNotification(notification, clock.getNow()), {
        type: TriggerType.TIMESTAMP,
        timestamp: notification.triggerAt,
      });
    },
    cancel: (notificationId) => notifee.cancelNotification(notificationId),
    listPending: async () => parseEntries(await notifee.getTriggerNotifications()),
    listDelivered: async () => parseEntries(await notifee.getDisplayedNotifications()),
    setPressHandler(handlePress) {
      async function handleEvent({ type, detail }: Event): Promise<void> {
        const notification = detail.notification && fromNotifeeNotification(detail.notification);
        if (notification && type === EventType.PRESS) await handlePress({ notification });
      }
      notifee.onBackgroundEvent(handleEvent);
      notifee.onForegroundEvent(handleEvent);
    },
  };
}
