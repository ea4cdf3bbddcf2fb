import type { ReactNode } from 'react';

import { PropertyRow } from '@Components/Form/PropertyRow';
import { isTaskDeferred } from '@Domain/Tasks/availability';
import type { Task } from '@Domain/Tasks/task';
import { useDateFormatter, useToday } from '@Hooks/useTime';

import { DeferSheet } from './DeferSheet';

export function DeferRow({ task }: { task: Task }): ReactNode {
  const today = useToday();
  const { formatLongDate } = useDateFormatter();
  const deferDate = isTaskDeferred(task, today) ? task.deferUntil : undefined;
  return (
    <PropertyRow
      title="Defer until"
      icon="pause-circle-outline"
      value={deferDate && formatLongDate(deferDate)}
      sheet={<DeferSheet tasks={[task]} />}
    />
  );
}
