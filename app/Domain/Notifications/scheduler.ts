import { HOUR_MS, type Instant } from '@Domain/Time/instant';

import type { LocalNotification, NotificationKind } from './localNotification';

/** Android's limit on pending triggers. iOS allows 64. */
const MAX_SCHEDULED_COUNT = 50;

/** Android delivers an inexact alarm up to this long after its time. */
const MAX_DELIVERY_DELAY_MS = HOUR_MS;

/** Lower values are scheduled first. Within one value, earlier notifications are. */
const PRIORITIES: Record<NotificationKind, number> = {
  focusCountdown: 0,
  focusBoundary: 0,
  digest: 1,
  reviewReminder: 2,
  taskReminder: 2,
  routineReminder: 2,
};

/** The kinds that leave the screen when their subject is finished or moved. */
const RETRACTABLE_KINDS: NotificationKind[] = ['taskReminder', 'routineReminder', 'focusCountdown'];

export interface DeviceNotifications {
  pending: LocalNotification[];
  delivered: LocalNotification[];
}

/** Returns the notifications that the device should have scheduled at `now`. */
export function selectExpectedNotifications(
  candidates: readonly LocalNotification[],
  now: Instant,
): LocalNotification[] {
  return candidates
    .filter(({ triggerAt, countdownEndsAt }) => (countdownEndsAt ?? triggerAt) > now)
    .sort(
      (first, second) =>
        PRIORITIES[first.kind] - PRIORITIES[second.kind] || first.triggerAt - second.triggerAt,
    )
    .slice(0, MAX_SCHEDULED_COUNT);
}

/** Returns the elements of `expected` that the device lacks, or has with other content. */
export function selectMissingNotifications(
  expected: readonly LocalNotification[],
  { pending, delivered }: DeviceNotifications,
): LocalNotification[] {
  const presentJson = new Set(
    [...pending, ...delivered].map((notification) => JSON.stringify(notification)),
  );
  return expected.filter((notification) => !presentJson.has(JSON.stringify(notification)));
}

/** Returns the device's notifications that must be canceled. */
export function selectObsoleteNotifications(
  candidates: readonly LocalNotification[],
  expected: readonly LocalNotification[],
  { pending, delivered }: DeviceNotifications,
  now: Instant,
): LocalNotification[] {
  const expectedIds = new Set(expected.map(({ id }) => id));
  const triggerAtById = new Map(candidates.map(({ id, triggerAt }) => [id, triggerAt]));
  const isValid = ({ id, triggerAt }: LocalNotification): boolean =>
    triggerAtById.get(id) === triggerAt;
  const isDelayed = ({ triggerAt }: LocalNotification): boolean =>
    triggerAt <= now && now - triggerAt < MAX_DELIVERY_DELAY_MS;
  return [
    ...pending.filter((notification) =>
      isDelayed(notification) ? !isValid(notification) : !expectedIds.has(notification.id),
    ),
    ...delivered.filter(
      (notification) => RETRACTABLE_KINDS.includes(notification.kind) && !isValid(notification),
    ),
  ];
}
