import type { NotificationIssue } from '@Domain/Notifications/notificationState';
import type { NotificationAccess } from '@Services/Notifier/Notifier';
import { withTimeout } from '@Services/withTimeout';
import type { StoreRuntime } from '@Store/storeRuntime';

import type { BackgroundTask } from '../backgroundTask';
import { createDebouncedRunner } from '../createDebouncedRunner';
import { reconcileNotifications } from './reconcileNotifications';

const DEBOUNCE_DELAY_MS = 500;
const UPDATE_TIMEOUT_MS = 20_000;

function findAccessIssue({
  permission,
  canScheduleExactly,
}: NotificationAccess): NotificationIssue | undefined {
  if (permission !== 'granted') return permission;
  return canScheduleExactly ? undefined : 'inexact';
}

/** Reconciles the notifications on start and whenever one of their inputs changes. */
export function watchNotifications(runtime: StoreRuntime): BackgroundTask {
  const { events, notificationStore, settingsStore, entitlementStore } = runtime;
  const { notifier, clock } = runtime.services;
  let lastRebuildKey: string | undefined;

  async function updateNotifications(): Promise<NotificationIssue | undefined> {
    const access = await notifier.getAccess();
    // A trigger can be listed as pending and yet be wrong: Android drops alarms on a force stop and
    // fixes their precision when they are created, and iOS keeps the wall-clock time in a new zone.
    const rebuildKey = `${access.canScheduleExactly}:${clock.getUtcOffsetMin()}`;
    await reconcileNotifications(runtime, {
      isPermitted: access.permission === 'granted',
      shouldRebuild: rebuildKey !== lastRebuildKey,
    });
    lastRebuildKey = rebuildKey;
    return findAccessIssue(access);
  }

  const runner = createDebouncedRunner(
    async () => {
      const issue = await withTimeout(updateNotifications(), UPDATE_TIMEOUT_MS).catch(
        () => 'failed' as const,
      );
      notificationStore.updateState(issue ? { issue } : { issue, dismissedIssue: undefined });
    },
    DEBOUNCE_DELAY_MS,
    (error) => console.warn('Failed to write notificationStore', error),
  );

  function runNow(): void {
    runner.schedule();
    void runner.flush();
  }

  const unsubscribeSettings = settingsStore.subscribe(runner.schedule);
  const unsubscribeEntitlement = entitlementStore.subscribe(runner.schedule);
  const listeners = [
    ['commit', runner.schedule],
    ['dayChange', runner.schedule],
    ['background', runner.flush],
    ['foreground', runner.schedule],
    ['notificationAccessChange', runNow],
  ] as const;
  for (const [eventName, listener] of listeners) events.on(eventName, listener);
  runNow();

  return {
    flush: runner.flush,
    stop() {
      runner.cancel();
      unsubscribeSettings();
      unsubscribeEntitlement();
      for (const [eventName, listener] of listeners) events.off(eventName, listener);
    },
  };
}
