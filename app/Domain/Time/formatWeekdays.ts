import { formatWeekday } from './dateFormatter';
import { listWeekdays, type Weekday } from './localDate';

const WEEKDAY_SET_LABELS = new Map([
  ['0123456', 'Every day'],
  ['12345', 'Weekdays'],
  ['06', 'Weekends'],
]);

/** Formats as "Every day", "Weekdays", "Weekends" or "Mon, Thu". */
export function formatWeekdays(weekdays: readonly Weekday[], firstWeekday: Weekday): string {
  const weekdayNames = listWeekdays(firstWeekday)
    .filter((weekday) => weekdays.includes(weekday))
    .map((weekday) => formatWeekday(weekday, 'short'));
  return WEEKDAY_SET_LABELS.get([...weekdays].sort().join('')) ?? weekdayNames.join(', ');
}
