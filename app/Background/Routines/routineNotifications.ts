import type { LocalNotification } from '@Domain/Notifications/localNotification';
import type { NotificationContext } from '@Domain/Notifications/notificationContext';
import { selectRoutines } from '@Domain/Routines/routine';
import { buildRoutineReminders } from '@Domain/Routines/routineReminders';
import { toLocalDate } from '@Domain/Time/instant';
import { addDays } from '@Domain/Time/localDate';
import { loadRoutineDays } from '@Store/routineHistory';
import type { StoreRuntime } from '@Store/storeRuntime';

const LOOKAHEAD_DAY_COUNT = 14;

export function listRoutineNotifications(
  { records, isPro, now }: NotificationContext,
  { database }: StoreRuntime,
): LocalNotification[] {
  if (!isPro) return [];
  const today = toLocalDate(now);
  // Scoring as of yesterday keeps its unanswered reminder valid after midnight.
  const yesterday = addDays(today, -1);
  const range = { startDate: yesterday, endDate: addDays(today, LOOKAHEAD_DAY_COUNT) };
  return selectRoutines(records.routines, { archived: false })
    .filter((routine) => routine.reminderTime !== undefined)
    .flatMap((routine) =>
      buildRoutineReminders(routine, loadRoutineDays(database, routine, range, yesterday)),
    );
}
