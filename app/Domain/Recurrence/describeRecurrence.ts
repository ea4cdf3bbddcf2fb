import { formatWeekday } from '@Domain/Time/dateFormatter';

import type { Recurrence } from './recurrence';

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
