import type { ReactNode } from 'react';

import { selectWaitingTasks } from '@Domain/Lists/waitingTasks';
import { useRecords } from '@Hooks/useRecords';
import { useToday } from '@Hooks/useTime';

import { ListLayout } from './ListLayout';
import { useAddAction } from '../hooks/useAddAction';

export function WaitingList(): ReactNode {
  const today = useToday();
  const addAction = useAddAction('waiting', 'What are you waiting for?');
  const tasks = useRecords((records) => records.tasks);
  const { followUpTasks, pendingTasks } = selectWaitingTasks(tasks, today);
  return (
    <ListLayout
      list="waiting"
      sections={[
        { key: 'followUp', header: { title: 'Time to follow up' }, tasks: followUpTasks },
        {
          key: 'pending',
          header: followUpTasks.length > 0 ? { title: 'Still waiting' } : undefined,
          tasks: pendingTasks,
        },
      ]}
      addAction={addAction}
    />
  );
}
