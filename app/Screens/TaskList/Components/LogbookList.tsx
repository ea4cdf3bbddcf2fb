import type { ReactNode } from 'react';

import { groupByCompletionDate } from '@Domain/Lists/dateGroups';
import { useDateFormatter, useToday } from '@Hooks/useTime';

import { createDateSections } from '../createDateSections';
import { ListLayout } from './ListLayout';
import { useClosedTasks } from '../hooks/useClosedTasks';

export function LogbookList(): ReactNode {
  const today = useToday();
  const dateFormatter = useDateFormatter();
  const { tasks, totalCount, loadNextPage } = useClosedTasks('done');
  return (
    <ListLayout
      list="logbook"
      sections={createDateSections(groupByCompletionDate(tasks, today), today, dateFormatter)}
      totalCount={totalCount}
      onEndReached={loadNextPage}
    />
  );
}
