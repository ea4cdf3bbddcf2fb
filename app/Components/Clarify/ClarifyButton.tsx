import type { ReactNode } from 'react';

import { RowActionChip } from '@Components/Tasks/RowActionChip';
import type { Task } from '@Domain/Tasks/task';
import { useAppNavigation } from '@Hooks/useAppNavigation';

export function ClarifyButton({ task }: { task: Task }): ReactNode {
  const navigation = useAppNavigation();
  return (
    <RowActionChip
      task={task}
      label="Clarify"
      onPress={() => navigation.navigate('Clarify', { firstTaskId: task.id })}
    />
  );
}
