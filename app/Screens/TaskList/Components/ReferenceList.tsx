import type { ReactNode } from 'react';

import { selectTasksByStatus } from '@Domain/Tasks/selectTasksByStatus';
import { useRecords } from '@Hooks/useRecords';

import { ListLayout } from './ListLayout';
import { useAddAction } from '../hooks/useAddAction';

export function ReferenceList(): ReactNode {
  const addAction = useAddAction('reference', 'Something worth keeping');
  const tasks = useRecords((records) => records.tasks);
  return (
    <ListLayout
      list="reference"
      sections={[{ key: 'reference', tasks: selectTasksByStatus(tasks, 'reference') }]}
      addAction={addAction}
    />
  );
}
