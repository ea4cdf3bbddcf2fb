import type { DateFormatter } from '@Domain/Time/dateFormatter';
import { formatWeekdays } from '@Domain/Time/formatWeekdays';
import type { Weekday } from '@Domain/Time/localDate';

import type { AvailabilityWindow } from './context';

export const DEFAULT_AVAILABILITY_WINDOW: AvailabilityWindow = {
  weekdays: [1, 2, 3, 4, 5],
  startTime: '09:00',
  endTime: '17:00',
};

/** Returns a message for each invalid field. */
export function validateAvailabilityWindow({ weekdays, startTime, endTime }: AvailabilityWindow): {
  weekdays?: string;
  endTime?: string;
} {
  return {
    ...(weekdays.length === 0 && { weekdays: 'Choose at least one day.' }),
    ...(endTime <= startTime && { endTime: 'The end must be after the start.' }),
  };
}

export function isAvailabilityWindowValid(availabilityWindow: AvailabilityWindow): boolean {
  return Object.keys(validateAvailabilityWindow(availabilityWindow)).length === 0;
}

/** Formats as "Weekdays 09:00–17:00" or "Mon, Wed 09:00–17:00". */
export function describeAvailabilityWindow(
  { weekdays, startTime, endTime }: AvailabilityWindow,
  firstWeekday: Weekday,
  { formatClockTime }: DateFormatter,
): string {
  const days = formatWeekdays(weekdays, firstWeekday);
  return `${days} ${formatClockTime(startTime)}–${formatClockTime(endTime)}`;
}
