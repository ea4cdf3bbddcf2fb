import type { ExpoCalendarReminder } from 'expo-calendar';

import type { Reminder } from '@Domain/Import/Readers/readReminderLists';
import { WEEKDAY_CODES } from '@Domain/Import/repeatRule';
import { toLocalDate, type Instant } from '@Domain/Time/instant';

/** `priority` is added to the native class by the expo-calendar patch in patches/. */
type NativeReminder = ExpoCalendarReminder & { priority?: number | null };
type NativeRule = NonNullable<ExpoCalendarReminder['recurrenceRule']>;

function parseInstant(value: string | Date | null | undefined): Instant | undefined {
  return value ? new Date(value).getTime() : undefined;
}

function toRepeatRule(rule: NativeRule): string {
  const endsAt = parseInstant(rule.endDate);
  const parts = {
    FREQ: rule.frequency.toUpperCase(),
    INTERVAL: rule.interval,
    // EventKit numbers weekdays from 1 (Sunday), and week number 0 means every week.
    BYDAY: rule.daysOfTheWeek
      ?.map(
        ({ dayOfTheWeek, weekNumber }) => `${weekNumber || ''}${WEEKDAY_CODES[dayOfTheWeek - 1]}`,
      )
      .join(),
    BYMONTHDAY: rule.daysOfTheMonth?.join(),
    BYYEARDAY: rule.daysOfTheYear?.join(),
    BYMONTH: rule.monthsOfTheYear?.join(),
    BYSETPOS: rule.setPositions?.join(),
    COUNT: rule.occurrence,
    UNTIL: endsAt && toLocalDate(endsAt).replaceAll('-', ''),
  };
  return Object.entries(parts)
    .filter(([, value]) => value)
    .map(([name, value]) => `${name}=${value}`)
    .join(';');
}

/** Copies a native shared object, whose unset properties are null, into a plain record. */
export function toReminder(reminder: NativeReminder): Reminder {
  const { recurrenceRule } = reminder;
  return {
    id: reminder.id ?? '',
    title: reminder.title ?? '',
    notes: reminder.notes ?? undefined,
    url: reminder.url ?? undefined,
    location: reminder.location ?? undefined,
    createdAt: parseInstant(reminder.creationDate),
    startsAt: parseInstant(reminder.startDate),
    // `allDay` is not used: it is false for date components that have no hour.
    dueAt: parseInstant(reminder.dueDate),
    repeatRule: recurrenceRule ? toRepeatRule(recurrenceRule) : undefined,
    priority: reminder.priority ?? undefined,
    isCompleted: reminder.completed === true,
    completedAt: parseInstant(reminder.completionDate),
  };
}
