import type { LocalNotification } from '@Domain/Notifications/localNotification';
import { toInstant } from '@Domain/Time/instant';

import { describeRoutineDay, formatAmount } from './describeRoutine';
import { getCheckInAmount } from './logCommands';
import { hasTarget, type Routine } from './routine';
import type { RoutineDay } from './routineDay';

function getReminderBody(routine: Routine, day: RoutineDay): string {
  if (!hasTarget(routine.type)) {
    return routine.type === 'avoid' ? 'Stay on track today.' : 'Still to do today.';
  }
  return day.value === 0
    ? `Today’s target is ${formatAmount(routine, day.target)}.`
    : `${describeRoutineDay(routine, day)} so far.`;
}

/**
 * Returns one reminder per pending day of `days`. Its action carries the day's date, so a press
 * after midnight still logs the day that it was for. An avoid routine has no action.
 */
export function buildRoutineReminders(
  routine: Routine,
  days: readonly RoutineDay[],
): LocalNotification[] {
  const { id: routineId, type, reminderTime } = routine;
  if (reminderTime === undefined) return [];
  return days
    .filter((day) => day.status === 'pending')
    .map((day) => {
      const label = type === 'quantity' ? `Add ${getCheckInAmount(routine, day)}` : 'Done';
      const payload = { routineId, date: day.date };
      return {
        id: `routineReminder:${routineId}:${day.date}`,
        kind: 'routineReminder',
        title: routine.title,
        body: getReminderBody(routine, day),
        triggerAt: toInstant(day.date, reminderTime),
        target: { name: 'Routines' },
        actions: type === 'avoid' ? [] : [{ label, command: { type: 'logRoutine', payload } }],
      };
    });
}
