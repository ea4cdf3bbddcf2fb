import { useMemo, type ReactNode } from 'react';

import { ListGroup } from '@Components/Base/ListGroup';
import { ListRow } from '@Components/Base/ListRow';
import { FormField } from '@Components/Form/FormField';
import { compareByPriority } from '@Domain/Tasks/availability';
import type { Task } from '@Domain/Tasks/task';

const PREVIEW_TASK_COUNT = 3;

export function MatchPreview({ tasks }: { tasks: readonly Task[] }): ReactNode {
  const firstTasks = useMemo(
    () => [...tasks].sort(compareByPriority).slice(0, PREVIEW_TASK_COUNT),
    [tasks],
  );
  if (firstTasks.length === 0) return null;
  return (
    <FormField label="Preview">
      <ListGroup>
        {firstTasks.map((task) => (
          <ListRow key={task.id} title={task.title} titleColor="textSecondary" />
        ))}
      </ListGroup>
    </FormField>
  );
}
