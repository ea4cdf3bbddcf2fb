import type { TaskSection } from '@Components/Tasks/TaskList';
import type { DateGroup } from '@Domain/Lists/dateGroups';
import { formatMonth, type DateFormatter } from '@Domain/Time/dateFormatter';

function createHeader(
  { period, date }: DateGroup,
  dateFormatter: DateFormatter,
): TaskSection['header'] {
  if (period === 'month') return { title: formatMonth(date) };
  const title = dateFormatter.formatRelativeDate(date);
  const detail = dateFormatter.formatShortDate(date);
  return title === detail ? { title: dateFormatter.formatLongDate(date) } : { title, detail };
}

export function createDateSections(
  groups: readonly DateGroup[],
  dateFormatter: DateFormatter,
): TaskSection[] {
  return groups.map((group) => ({
    key: group.key,
    header: createHeader(group, dateFormatter),
    tasks: group.tasks,
  }));
}
