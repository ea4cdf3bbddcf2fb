import notifee, {
  AlarmType,
  AndroidNotificationSetting,
  AuthorizationStatus,
  EventType,
  TriggerType,
  type Event,
  type EventDetail,
  type IOSNotificationCategory,
  type Notification,
} from '@notifee/react-native';
import { Platform } from 'react-native';

import type { LocalNotification } from '@Domain/Notifications/localNotification';
import { SECOND_MS } from '@Domain/Time/instant';
import type { Clock } from '@Services/Clock/Clock';
import type { KeyValueStore } from '@Services/KeyValueStore/KeyValueStore';

import {
  fromNotifeeNotification,
  fromNotifeePress,
  rebuildIosCategory,
  toAndroidChannel,
  toIosCategory,
  toNotifeeNotification,
} from './notifeePayload';
import type { NotificationAccess, Notifier } from './Notifier';

const HAS_PROMPTED_KEY = 'hasPromptedForNotifications';

function parseEntries(entries: { notification?: Notification }[]): LocalNotification[] {
  return entries.flatMap(({ notification }) => fromNotifeeNotification(notification) ?? []);
}

async function listIosCategories(): Promise<IOSNotificationCategory[]> {
  return (await notifee.getNotificationCategories()).map(rebuildIosCategory);
}

export function createDeviceNotifier(keyValueStore: KeyValueStore, clock: Clock): Notifier {
  let iosCategories: Promise<IOSNotificationCategory[]> | undefined;

  /** Setting categories replaces all of them, and delivered notifications still use the old ones. */
  async function addIosCategory(category: IOSNotificationCategory): Promise<void> {
    const categories = await (iosCategories ??= listIosCategories());
    if (categories.some(({ id }) => id === category.id)) return;
    categories.push(category);
    await notifee.setNotificationCategories(categories);
  }

  async function getAccess(): Promise<NotificationAccess> {
    const { authorizationStatus, android } = await notifee.getNotificationSettings();
    // Android reports DENIED before the first prompt too.
    const hasPrompted =
      Platform.OS === 'android'
        ? keyValueStore.getString(HAS_PROMPTED_KEY) !== undefined
        : authorizationStatus !== AuthorizationStatus.NOT_DETERMINED;
    const missingPermission = hasPrompted ? 'denied' : 'undetermined';
    return {
      permission:
        authorizationStatus >= AuthorizationStatus.AUTHORIZED ? 'granted' : missingPermission,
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
      if (notification.countdownEndsAt !== undefined && Platform.OS === 'ios') return;
      await notifee.createChannel(toAndroidChannel(notification.kind));
      await addIosCategory(toIosCategory(notification));
      // Without the permission, Notifee drops an exact alarm and reports no error.
      const alarmType = (await getAccess()).canScheduleExactly
        ? AlarmType.SET_EXACT_AND_ALLOW_WHILE_IDLE
        : AlarmType.SET_AND_ALLOW_WHILE_IDLE;
      const now = clock.getNow();
      const payload = toNotifeeNotification(notification, now);
      // Notifee rejects a trigger in the past, and rounds it down to the second on iOS.
      if (notification.triggerAt <= now + SECOND_MS) {
        await notifee.displayNotification(payload);
        return;
      }
      await notifee.createTriggerNotification(payload, {
        type: TriggerType.TIMESTAMP,
        timestamp: notification.triggerAt,
        alarmManager: { type: alarmType },
      });
    },

    cancel: (notificationId) => notifee.cancelNotification(notificationId),
    listPending: async () => parseEntries(await notifee.getTriggerNotifications()),
    listDelivered: async () => parseEntries(await notifee.getDisplayedNotifications()),

    setPressHandler(handlePress) {
      async function handleDetail(detail: EventDetail | null): Promise<void> {
        const press = detail && fromNotifeePress(detail);
        if (press) await handlePress(press);
      }
      async function handleEvent({ type, detail }: Event): Promise<void> {
        if (type === EventType.PRESS || type === EventType.ACTION_PRESS) await handleDetail(detail);
      }
      notifee.onBackgroundEvent(handleEvent);
      notifee.onForegroundEvent(handleEvent);
      // On Android, the event of a tap that starts the app can precede the listeners. iOS queues it.
      if (Platform.OS === 'android') void notifee.getInitialNotification().then(handleDetail);
    },
  };
}
