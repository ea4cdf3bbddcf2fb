import { useStore } from 'zustand';

import { useRuntime } from '@Contexts/RuntimeContext';
import type { NotificationIssue } from '@Domain/Notifications/notificationState';

export function useNotificationIssue(): NotificationIssue | undefined {
  return useStore(useRuntime().notificationStore, (state) => state.issue);
}
