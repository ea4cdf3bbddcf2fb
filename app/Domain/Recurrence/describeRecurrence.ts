import { formatCount } from '@Domain/Text/formatCount';
import { formatWeekday, type DateFormatter } from '@Domain/Time/dateFormatter';

import { findFirstOccurrence, findNextOccurrence } from './occurrences';
import type { Recurrence, RecurrenceRule } from './recurrence';

export const FREQUENCY_LABELS: Record<Recurrence['frequency'], { adverb: string; unit: string }> = {
  daily: { adverb: 'Daily', unit: 'day' },
  weekly: { adverb: 'Weekly', unit: 'week' },
  monthly: { adverb: 'Monthly', unit: 'month' },
  yearly: { adverb: 'Yearly', unit: 'year' },
};

/** Formats as "Monthly", "Every 2 weeks" or "Weekly on Mon, Thu". */
export function describeRecurrence({
  frequency,
  interval,
  weekdays,
}: Pick<Recurrence, 'frequency' | 'interval' | 'weekdays'>): string {
  const { adverb, unit } = FREQUENCY_LABELS[frequency];
  const period = interval === 1 ? adverb : `Every ${interval} ${unit}s`;
  if (!weekdays) return period;
  const sortedWeekdays = [...weekdays].sort();
  if (interval === 1 && sortedWeekdays.join() === '1,2,3,4,5') return 'Every weekday';
  return `${period} on ${sortedWeekdays.map((weekday) => formatWeekday(weekday, 'short')).join(', ')}`;
}

/** Formats as "Daily at 08:00" or "Every 3 days after completion". */
export function describeRuleInFull(
  rule: RecurrenceRule,
  { formatClockTime }: DateFormatter,
): string {
  const basis = rule.basis === 'completion' ? ' after completion' : '';
  const time = rule.startTime === undefined ? '' : ` at ${formatClockTime(rule.startTime)}`;
  return `${describeRecurrence(rule)}${basis}${time}`;
}

/** Formats as "Wed 10 Mar, then Wed 17 Mar". */
export function describeFirstDates(
  rule: RecurrenceRule,
  { formatShortDate }: DateFormatter,
): string {
  const firstDate = findFirstOccurrence(rule);
  const secondDateLabel =
    rule.basis === 'completion'
      ? `${formatCount(rule.interval, FREQUENCY_LABELS[rule.frequency].unit)} after it’s done`
      : formatShortDate(findNextOccurrence(rule, firstDate));
  return `${formatShortDate(firstDate)}, then ${secondDateLabel}`;
}
