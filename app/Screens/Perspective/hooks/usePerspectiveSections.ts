import { useMemo } from 'react';

import { useFilterRecords, useMatchingTasks } from '@Components/Perspectives/useMatchingTasks';
import type { TaskSection } from '@Components/Tasks/TaskList';
import { groupByAvailability } from '@Domain/Perspectives/matchingTasks';
import type { PerspectiveFilter } from '@Domain/Perspectives/perspective';
import { useToday } from '@Hooks/useTime';

const SECTIONS = [
  { key: 'available', title: 'Ready to do' },
  { key: 'inbox', title: 'In the Inbox' },
  { key: 'waiting', title: 'Waiting For' },
  { key: 'later', title: 'Later' },
] as const;

export function usePerspectiveSections(filter: PerspectiveFilter): TaskSection[] {
  const today = useToday();
  const records = useFilterRecords();
  const matchingTasks = useMatchingTasks(filter);
  return useMemo(() => {
    const groups = groupByAvailability(matchingTasks, records, today);
    return SECTIONS.map(({ key, title }) => ({
      key,
      header: { title, detail: String(groups[key].length) },
      tasks: groups[key],
    }));
  }, [matchingTasks, records, today]);
}
