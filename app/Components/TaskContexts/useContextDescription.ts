import { describeAvailabilityWindow } from '@Domain/Contexts/availabilityWindow';
import type { Context } from '@Domain/Contexts/context';
import { formatCount } from '@Domain/Text/formatCount';
import { useDateFormatter, useLocalePreferences } from '@Hooks/useTime';

/** Formats as "3 tasks · Weekdays 09:00–17:00". */
export function useContextDescription({ availabilityWindow }: Context, taskCount: number): string {
  const dateFormatter = useDateFormatter();
  const { firstWeekday } = useLocalePreferences();
  const countText = taskCount === 0 ? 'No tasks' : formatCount(taskCount, 'task');
  return availabilityWindow
    ? `${countText} · ${describeAvailabilityWindow(availabilityWindow, firstWeekday, dateFormatter)}`
    : countText;
}
