import type { ReactNode } from 'react';

import { ListGroup } from '@Components/Base/ListGroup';
import type { Task } from '@Domain/Tasks/task';

import { ChecklistItemRow } from './ChecklistItemRow';
import { NewChecklistItemRow } from './NewChecklistItemRow';

export function ChecklistEditor({ task }: { task: Task }): ReactNode {
  const { id, checklist = [] } = task;
  return (
    <ListGroup>
      {checklist.map((item) => (
        <ChecklistItemRow key={item.id} taskId={id} item={item} />
      ))}
      <NewChecklistItemRow taskId={id} autoFocus={checklist.length === 0} />
    </ListGroup>
  );
}
