import { describeError } from '@Domain/Errors/userFacingError';
import type { Instant } from '@Domain/Time/instant';
import type { NotificationPress, Notifier } from '@Services/Notifier/Notifier';

import type { AppRuntime } from '../appRuntime';
import { applyExternalCommand } from '../ExternalCommands/applyExternalCommand';

/** The result is unvalidated, because an older release may have scheduled the notification. */
function toExternalCommand(
  { notification, actionIndex }: NotificationPress,
  now: Instant,
): unknown {
  const { id, triggerAt, countdownEndsAt, target, actions } = notification;
  // A press dismisses any notification but a countdown, so only that can be pressed again.
  const pressKey = countdownEndsAt === undefined ? triggerAt : now;
  return {
    id: `notification:${id}:${pressKey}:${actionIndex ?? 'tap'}`,
    createdAt: now,
    ...(actionIndex === undefined
      ? { type: 'openScreen', payload: target }
      : actions?.[actionIndex]?.command),
  };
}

/** Call this in the entry point: on Android, a button press runs it without mounting the app. */
export function handleNotificationPresses(notifier: Notifier, getRuntime: () => AppRuntime): void {
  notifier.setPressHandler(async (press) => {
    try {
      const runtime = getRuntime();
      applyExternalCommand(runtime, toExternalCommand(press, runtime.services.clock.getNow()));
      await runtime.flushBackgroundTasks();
    } catch (error) {
      // There may be no screen for the error, so the notification returns with it.
      await notifier.schedule({
        ...press.notification,
        body: `That didn’t work. ${describeError(error)}`,
      });
    }
  });
}
