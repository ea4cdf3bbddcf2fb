import type { ReactNode } from 'react';

import { ActivateButton } from '@Components/Tasks/ActivateButton';
import { selectTasksByStatus } from '@Domain/Tasks/selectTasksByStatus';
import { useRecords } from '@Hooks/useRecords';

import { ListLayout } from './ListLayout';
import { useAddAction } from '../hooks/useAddAction';

export function SomedayList(): ReactNode {
  const addAction = useAddAction('someday', 'Something you might do one day');
  const tasks = useRecords((records) => records.tasks);
  return (
    <ListLayout
      list="someday"
      sections={[
        {
          key: 'someday',
          tasks: selectTasksByStatus(tasks, 'someday'),
          rowOptions: { Accessory: ActivateButton },
        },
      ]}
      addAction={addAction}
    />
  );
}
