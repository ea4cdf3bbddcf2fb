import type { CommandBody, ScreenTarget } from '@Domain/ExternalCommands/externalCommand';
import type { Instant } from '@Domain/Time/instant';

export type NotificationKind =
  | 'focusCountdown'
  | 'focusBoundary'
  | 'digest'
  | 'reviewReminder'
  | 'taskReminder'
  | 'routineReminder';

export interface NotificationAction {
  label: string;
  command: CommandBody;
}

export interface LocalNotification {
  /** Derived from the subject, such as `digest:2027-03-10`, so that scheduling it again replaces it. */
  id: string;
  kind: NotificationKind;
  title: string;
  body: string;
  triggerAt: Instant;
  /** The screen that a tap opens. */
  target: ScreenTarget;
  actions?: NotificationAction[];
  /**
   * Makes this an ongoing countdown that shows from `triggerAt`, which may have passed, until this
   * time. Only Android shows it.
   */
  countdownEndsAt?: Instant;
}
