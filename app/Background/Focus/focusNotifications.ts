import { readOpenSessions } from '@Database/focusQueries';
import { findCurrentSession } from '@Domain/Focus/advanceSession';
import { buildFocusNotifications } from '@Domain/Focus/focusNotifications';
import type { LocalNotification } from '@Domain/Notifications/localNotification';
import type { NotificationContext } from '@Domain/Notifications/notificationContext';
import type { StoreRuntime } from '@Store/storeRuntime';

export function listFocusNotifications(
  { now, dateFormatter }: NotificationContext,
  { database }: StoreRuntime,
): LocalNotification[] {
  const session = findCurrentSession(readOpenSessions(database), now);
  return session ? buildFocusNotifications(session, dateFormatter) : [];
}
