import {
  selectExpectedNotifications,
  selectMissingNotifications,
  selectObsoleteNotifications,
} from '@Domain/Notifications/scheduler';
import type { StoreRuntime } from '@Store/storeRuntime';

import { listCandidates } from './listCandidates';

interface ReconcileOptions {
  isPermitted: boolean;
  /** Also schedules the notifications that the device reports as pending. */
  shouldRebuild: boolean;
}

/** Makes the device's notifications match the records. One failure does not stop the others. */
export async function reconcileNotifications(
  runtime: StoreRuntime,
  { isPermitted, shouldRebuild }: ReconcileOptions,
): Promise<void> {
  const { notificationStore } = runtime;
  const { notifier, clock } = runtime.services;
  const actual = {
    pending: await notifier.listPending(),
    delivered: await notifier.listDelivered(),
  };
  const now = clock.getNow();
  const lastDigestAt = notificationStore.getState().digestTimes.findLast((time) => time <= now);
  const candidates = isPermitted ? listCandidates(runtime, now, lastDigestAt) : [];
  const expected = selectExpectedNotifications(candidates, now);
  const obsolete = selectObsoleteNotifications(candidates, expected, actual, now);
  const missing = shouldRebuild ? expected : selectMissingNotifications(expected, actual);

  // Canceling comes first, because a moved reminder has the id of the delivered one.
  const results = [
    ...(await Promise.allSettled(obsolete.map(({ id }) => notifier.cancel(id)))),
    ...(await Promise.allSettled(missing.map((notification) => notifier.schedule(notification)))),
  ];
  const upcomingDigestTimes = expected
    .filter(({ kind }) => kind === 'digest')
    .map(({ triggerAt }) => triggerAt);
  notificationStore.updateState({
    digestTimes:
      lastDigestAt === undefined ? upcomingDigestTimes : [lastDigestAt, ...upcomingDigestTimes],
  });

  const failure = results.find((result) => result.status === 'rejected');
  if (failure) throw failure.reason;
}
