import { HOUR_MS, type Instant } from '@Domain/Time/instant';

import type { LocalNotification, NotificationKind } from './localNotification';

/** Android's limit on pending triggers. iOS allows 64. */
const MAX_SCHEDULED_COUNT = 50;

/** Android delivers an inexact alarm up to this long after its time. */
const MAX_DELIVERY_DELAY_MS = HOUR_MS;

/** A countdown and a boundary for each of the next eight focus phases. */
const NEAR_FOCUS_COUNT = 16;
const NEAR_REMINDER_RANGE_MS = 48 * HOUR_MS;

/** The kinds that leave the screen when their subject is finished or moved. */
const RETRACTABLE_KINDS: NotificationKind[] = ['taskReminder', 'routineReminder', 'focusCountdown'];

export interface DeviceNotifications {
  pending: LocalNotification[];
  delivered: LocalNotification[];
}

/**
 * Returns the notifications that the device should have scheduled at `now`. Neither a long focus
 * session nor a long list of reminders can displace the other's next notifications.
 */
export function selectExpectedNotifications(
  candidates: readonly LocalNotification[],
  now: Instant,
): LocalNotification[] {
  const upcoming = candidates
    .filter(({ triggerAt, countdownEndsAt }) => (countdownEndsAt ?? triggerAt) > now)
    .sort((first, second) => first.triggerAt - second.triggerAt);
  const selectKinds = (...kinds: NotificationKind[]): LocalNotification[] =>
    upcoming.filter(({ kind }) => kinds.includes(kind));
  const reminders = selectKinds('taskReminder', 'routineReminder', 'reviewReminder');
  // In descending priority. A `Set` keeps the first position of a repeated element.
  const prioritized = new Set([
    ...selectKinds('focusCountdown', 'focusBoundary').slice(0, NEAR_FOCUS_COUNT),
    ...selectKinds('digest'),
    ...reminders.filter(({ triggerAt }) => triggerAt - now <= NEAR_REMINDER_RANGE_MS),
    ...selectKinds('focusBoundary'),
    ...reminders,
    ...selectKinds('focusCountdown'),
  ]);
  return [...prioritized].slice(0, MAX_SCHEDULED_COUNT);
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
