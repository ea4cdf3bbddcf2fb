import type { ReactNode } from 'react';

import { selectUpcomingGroups } from '@Domain/Lists/dateGroups';
import { useRecords } from '@Hooks/useRecords';
import { useDateFormatter, useToday } from '@Hooks/useTime';

import { createDateSections } from '../createDateSections';
import { ListLayout } from './ListLayout';

export function UpcomingList(): ReactNode {
  const today = useToday();
  const dateFormatter = useDateFormatter();
  const tasks = useRecords((records) => records.tasks);
  const groups = selectUpcomingGroups(tasks, today);
  return <ListLayout list="upcoming" sections={createDateSections(groups, today, dateFormatter)} />;
}
