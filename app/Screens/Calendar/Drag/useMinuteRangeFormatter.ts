import { fromGridMinute, type MinuteRange } from '@Domain/CalendarGrid/minuteRange';
import type { LocalDate } from '@Domain/Time/localDate';
import { useDateFormatter } from '@Hooks/useTime';

export function useMinuteRangeFormatter(): (range: MinuteRange, date: LocalDate) => string {
  const { formatTimeRange } = useDateFormatter();
  return ({ startMin, endMin }, date) =>
    formatTimeRange({ start: fromGridMinute(startMin, date), end: fromGridMinute(endMin, date) });
}
