import { listDigests } from '@Domain/Notifications/listDigests';
import { listReviewReminders } from '@Domain/Notifications/listReviewReminders';
import type { LocalNotification } from '@Domain/Notifications/localNotification';
import type { NotificationContext } from '@Domain/Notifications/notificationContext';
import { listTaskReminders } from '@Domain/Notifications/taskReminders';
import type { Instant } from '@Domain/Time/instant';
import type { StoreRuntime } from '@Store/storeRuntime';

import { listFocusNotifications } from '../Focus/focusNotifications';
import { listRoutineNotifications } from '../Routines/routineNotifications';

type NotificationSource = (
  context: NotificationContext,
  runtime: StoreRuntime,
) => LocalNotification[];

const SOURCES: NotificationSource[] = [
  listFocusNotifications,
  listDigests,
  listTaskReminders,
  listRoutineNotifications,
  listReviewReminders,
];

/** Returns the notifications of all features, including past ones and those beyond the limit. */
export function listCandidates(
  runtime: StoreRuntime,
  now: Instant,
  lastDigestAt?: Instant,
): LocalNotification[] {
  const context: NotificationContext = {
    records: runtime.recordStore.getState(),
    settings: runtime.settingsStore.getState(),
    isPro: runtime.entitlementStore.getState().isPro,
    dateFormatter: runtime.timeStore.getState().dateFormatter,
    now,
    lastDigestAt,
  };
  return SOURCES.flatMap((listNotifications) => listNotifications(context, runtime));
}
