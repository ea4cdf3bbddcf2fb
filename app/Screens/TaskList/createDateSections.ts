import type { SectionHeaderProps } from '@Components/Base/SectionHeader';
import type { TaskSection } from '@Components/Tasks/TaskList';
import type { DateGroup } from '@Domain/Lists/dateGroups';
import { formatMonth, type DateFormatter } from '@Domain/Time/dateFormatter';
import { countDaysBetween, type LocalDate } from '@Domain/Time/localDate';

function createMonthHeader({ key, date }: DateGroup, today: LocalDate): SectionHeaderProps {
  if (!today.startsWith(key)) return { title: formatMonth(date) };
  return { title: date > today ? 'Later this month' : 'Earlier this month' };
}

function createDayHeader(
  { date }: DateGroup,
  today: LocalDate,
  { formatRelativeDate, formatShortDate, formatLongDate }: DateFormatter,
): SectionHeaderProps {
  return Math.abs(countDaysBetween(today, date)) <= 1
    ? { title: formatRelativeDate(date), detail: formatShortDate(date) }
    : { title: formatLongDate(date) };
}

export function createDateSections(
  groups: readonly DateGroup[],
  today: LocalDate,
  dateFormatter: DateFormatter,
): TaskSection[] {
  return groups.map((group) => ({
    key: group.key,
    header:
      group.period === 'month'
        ? createMonthHeader(group, today)
        : createDayHeader(group, today, dateFormatter),
    tasks: group.tasks,
  }));
}
