import type { ClassEntry } from '@Domain/Classes/classEntry';
import type { DateFormatter } from '@Domain/Time/dateFormatter';

export function formatClassTime(
  { start, end }: ClassEntry,
  { formatClockTime }: DateFormatter,
): string {
  return `${formatClockTime(start)}–${formatClockTime(end)}`;
}
