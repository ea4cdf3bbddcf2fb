import { getReviewDueDate } from '@Domain/Review/reviewSchedule';
import { toInstant, toLocalDate } from '@Domain/Time/instant';
import { addDays, DAYS_PER_WEEK, findNextWeekday } from '@Domain/Time/localDate';

import type { LocalNotification } from './localNotification';
import type { NotificationContext } from './notificationContext';

/** Covers the next two review days, except one whose review is already finished. */
export function listReviewReminders({
  records,
  settings,
  now,
}: NotificationContext): LocalNotification[] {
  const hasAnythingToReview = records.tasks.size + records.projects.size > 0;
  if (!settings.isReviewReminderEnabled || !hasAnythingToReview) return [];
  const today = toLocalDate(now);
  const dueDate = getReviewDueDate(records.reviewRuns, settings.reviewWeekday, today);
  const firstDate = findNextWeekday(addDays(today, -1), settings.reviewWeekday);
  return [firstDate, addDays(firstDate, DAYS_PER_WEEK)]
    .filter((date) => date >= dueDate)
    .map((date) => ({
      id: `review:${date}`,
      kind: 'reviewReminder',
      title: 'Time for your weekly review',
      body: 'Clear your Inbox, check your projects and look at the week ahead.',
      triggerAt: toInstant(date, settings.reviewReminderTime),
      target: { name: 'WeeklyReview' },
    }));
}
