import type { ComponentProps, ReactNode } from 'react';
import { useStore } from 'zustand';

import { requestNotificationPermission } from '@Background/Notifications/requestNotificationPermission';
import { Banner } from '@Components/Feedback/Banner';
import { useRuntime } from '@Contexts/RuntimeContext';
import type { NotificationIssue } from '@Domain/Notifications/notificationState';
import { useErrorToast } from '@Hooks/useErrorToast';
import type { StoreRuntime } from '@Store/storeRuntime';

import { useNotificationIssue } from './useNotificationIssue';

interface IssueBanner extends ComponentProps<typeof Banner> {
  actionLabel: string;
  fixIssue: (runtime: StoreRuntime) => Promise<unknown>;
}

const BANNERS: Record<NotificationIssue, IssueBanner> = {
  undetermined: {
    icon: 'notifications',
    color: 'accentText',
    title: 'Notifications aren’t on yet',
    message: 'Get reminders and a morning digest.',
    actionLabel: 'Turn on',
    fixIssue: requestNotificationPermission,
  },
  denied: {
    icon: 'notifications-off',
    title: 'Notifications are off',
    message: 'No reminders or morning digest.',
    actionLabel: 'Open Settings',
    fixIssue: ({ services }) => services.system.openAppSettings(),
  },
  inexact: {
    icon: 'alarm',
    title: 'Reminders may arrive late',
    message: 'Allow alarms to get them on time.',
    actionLabel: 'Allow',
    fixIssue: ({ services }) => services.notifier.openExactAlarmSettings(),
  },
  failed: {
    icon: 'alert-circle',
    color: 'danger',
    title: 'Couldn’t update reminders',
    message: 'Some may not arrive.',
    actionLabel: 'Try again',
    fixIssue: async ({ events }) => events.emit('notificationAccessChange'),
  },
};

/** Explains why notifications will not arrive, with the action that fixes it. */
export function NotificationAccessBanner({
  message,
  isDismissible,
}: {
  /** Replaces the message about reminders and the digest. */
  message?: string;
  isDismissible?: boolean;
}): ReactNode {
  const runtime = useRuntime();
  const showError = useErrorToast();
  const issue = useNotificationIssue();
  const dismissedIssue = useStore(runtime.notificationStore, (state) => state.dismissedIssue);
  if (!issue || (isDismissible && issue === dismissedIssue)) return null;

  const { actionLabel, fixIssue, ...bannerProps } = BANNERS[issue];
  return (
    <Banner
      {...bannerProps}
      message={message ?? bannerProps.message}
      action={{
        label: actionLabel,
        onPress: () =>
          fixIssue(runtime).catch((error) => showError('Couldn’t change notifications', error)),
      }}
      onDismiss={
        isDismissible
          ? () => runtime.notificationStore.updateState({ dismissedIssue: issue })
          : undefined
      }
    />
  );
}
