import {
  AndroidImportance,
  AndroidStyle,
  type AndroidChannel,
  type EventDetail,
  type IOSNotificationCategory,
  type Notification,
} from '@notifee/react-native';
import { Platform } from 'react-native';

import type { LocalNotification, NotificationKind } from '@Domain/Notifications/localNotification';
import type { Instant } from '@Domain/Time/instant';

import type { NotificationPress } from './Notifier';

/** Notifee opens the app for this id. A button's id is its index. */
const TAP_ACTION_ID = 'default';

const ALERT = { importance: AndroidImportance.HIGH, sound: 'default' };

const CHANNELS: Record<NotificationKind, Omit<AndroidChannel, 'id'>> = {
  focusCountdown: { name: 'Focus countdown', vibration: false },
  focusBoundary: { name: 'Focus and break alerts', ...ALERT },
  digest: { name: 'Morning digest', sound: 'default' },
  reviewReminder: { name: 'Weekly review', sound: 'default' },
  taskReminder: { name: 'Task reminders', ...ALERT },
  routineReminder: { name: 'Routine reminders', ...ALERT },
};

export function toAndroidChannel(kind: NotificationKind): AndroidChannel {
  return { id: kind, ...CHANNELS[kind] };
}

/** On iOS, buttons belong to a category. They open the app, since no JavaScript runs without it. */
function createIosCategory(labels: string[]): IOSNotificationCategory {
  return {
    id: `actions:${labels.join()}`,
    actions: labels.map((title, index) => ({ id: `${index}`, title, foreground: true })),
  };
}

export function toIosCategory({ actions = [] }: LocalNotification): IOSNotificationCategory {
  return createIosCategory(actions.map(({ label }) => label));
}

/** Notifee lists a plain button with `input: false`, and registers that value as a text field. */
export function rebuildIosCategory({
  actions = [],
}: IOSNotificationCategory): IOSNotificationCategory {
  return createIosCategory(actions.map(({ title }) => title));
}

/** Notifee parses Android text as HTML. */
function escapeText(text: string): string {
  if (Platform.OS !== 'android') return text;
  return text.replaceAll('&', '&amp;').replaceAll('<', '&lt;').replaceAll('\n', '<br>');
}

export function toNotifeeNotification(notification: LocalNotification, now: Instant): Notification {
  const { id, kind, triggerAt, countdownEndsAt, actions = [] } = notification;
  const body = escapeText(notification.body);
  return {
    id,
    title: escapeText(notification.title),
    body,
    data: { json: JSON.stringify(notification) },
    ios: { sound: 'default', threadId: kind, categoryId: toIosCategory(notification).id },
    android: {
      channelId: kind,
      smallIcon: 'notification_icon',
      showTimestamp: true,
      pressAction: { id: TAP_ACTION_ID },
      actions: actions.map(({ label }, index) => ({
        title: escapeText(label),
        pressAction: { id: `${index}` },
      })),
      ...(body !== '' && { style: { type: AndroidStyle.BIGTEXT, text: body } }),
      ...(countdownEndsAt !== undefined && {
        ongoing: true,
        onlyAlertOnce: true,
        autoCancel: false,
        showChronometer: true,
        chronometerDirection: 'down',
        timestamp: countdownEndsAt,
        timeoutAfter: countdownEndsAt - Math.max(triggerAt, now),
      }),
    },
  };
}

/** Returns `undefined` for a notification that the system created, such as a group summary. */
export function fromNotifeeNotification(
  notification: Notification | undefined,
): LocalNotification | undefined {
  const json = notification?.data?.json;
  return typeof json === 'string' ? (JSON.parse(json) as LocalNotification) : undefined;
}

export function fromNotifeePress(detail: EventDetail): NotificationPress | undefined {
  const notification = fromNotifeeNotification(detail.notification);
  const actionId = detail.pressAction?.id ?? TAP_ACTION_ID;
  return (
    notification && {
      notification,
      actionIndex: actionId === TAP_ACTION_ID ? undefined : Number(actionId),
    }
  );
}
