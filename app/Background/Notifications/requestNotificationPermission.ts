import type { StoreRuntime } from '@Store/storeRuntime';

export async function requestNotificationPermission({
  services,
  events,
}: StoreRuntime): Promise<void> {
  await services.notifier.requestPermission();
  events.emit('notificationAccessChange');
}
