import { toInstant, toLocalDate } from '@Domain/Time/instant';
import { addDays, listDates } from '@Domain/Time/localDate';

import { describeDigests } from './describeDigests';
import type { LocalNotification } from './localNotification';
import type { NotificationContext } from './notificationContext';

const UPCOMING_DIGEST_COUNT = 7;

export function listDigests({
  records,
  settings,
  now,
  dateFormatter,
  lastDigestAt,
}: NotificationContext): LocalNotification[] {
  if (!settings.isDigestEnabled) return [];
  const today = toLocalDate(now);
  // Once delivered, today's digest keeps its time, so a later `digestTime` does not repeat it.
  const isDeliveredToday = lastDigestAt !== undefined && toLocalDate(lastDigestAt) === today;
  const todayTriggerAt = isDeliveredToday ? lastDigestAt : toInstant(today, settings.digestTime);
  const endDate = addDays(today, UPCOMING_DIGEST_COUNT - (todayTriggerAt > now ? 1 : 0));
  const dates = listDates({ startDate: today, endDate });
  const texts = describeDigests(records, dates, dateFormatter);

  return dates.flatMap((date, index) => {
    const text = texts[index];
    if (!text) return [];
    return {
      id: `digest:${date}`,
      kind: 'digest',
      ...text,
      triggerAt: date === today ? todayTriggerAt : toInstant(date, settings.digestTime),
      target: { name: 'Today' },
    };
  });
}
