import type { ReactNode } from 'react';

import { PropertyRow } from '@Components/Form/PropertyRow';
import type { Task } from '@Domain/Tasks/task';
import { useDateFormatter } from '@Hooks/useTime';

import { DeferSheet } from './DeferSheet';

export function DeferRow({ task }: { task: Task }): ReactNode {
  const { formatLongDate } = useDateFormatter();
  return (
    <PropertyRow
      title="Defer until"
      icon="pause-circle-outline"
      value={task.deferUntil && formatLongDate(task.deferUntil)}
      sheet={<DeferSheet tasks={[task]} />}
    />
  );
}
