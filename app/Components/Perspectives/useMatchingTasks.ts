import { useMemo } from 'react';
import { useShallow } from 'zustand/react/shallow';

import { selectMatchingTasks, type FilterRecords } from '@Domain/Perspectives/matchingTasks';
import type { PerspectiveFilter } from '@Domain/Perspectives/perspective';
import type { Task } from '@Domain/Tasks/task';
import { useRecords } from '@Hooks/useRecords';
import { useToday } from '@Hooks/useTime';

export function useFilterRecords(): FilterRecords {
  return useRecords(
    useShallow(({ tasks, projects, areas, contexts }) => ({ tasks, projects, areas, contexts })),
  );
}

export function useMatchingTasks(filter: PerspectiveFilter): Task[] {
  const records = useFilterRecords();
  const today = useToday();
  return useMemo(() => selectMatchingTasks(filter, records, today), [filter, records, today]);
}
