import type { ReactNode } from 'react';

import { PropertyRow } from '@Components/Form/PropertyRow';
import { describeRuleInFull } from '@Domain/Recurrence/describeRecurrence';
import type { Task } from '@Domain/Tasks/task';
import { useDateFormatter } from '@Hooks/useTime';

import { RepeatSheet } from './RepeatSheet';

export function RepeatRow({ task }: { task: Task }): ReactNode {
  const dateFormatter = useDateFormatter();
  return (
    <PropertyRow
      title="Repeat"
      icon="repeat"
      value={task.recurrence && describeRuleInFull(task.recurrence, dateFormatter)}
      sheet={<RepeatSheet task={task} />}
    />
  );
}
