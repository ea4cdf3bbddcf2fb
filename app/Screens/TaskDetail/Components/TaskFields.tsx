import { useState, type ReactNode } from 'react';

import { ChecklistEditor } from '@Components/Checklist/ChecklistEditor';
import type { Task } from '@Domain/Tasks/task';

import { OrganizationFields } from './OrganizationFields';
import { ScheduleFields } from './ScheduleFields';
import { TaskActionChips } from './TaskActionChips';
import { WaitingFields } from './WaitingFields';

export function TaskFields({ task }: { task: Task }): ReactNode {
  const [isAddingChecklist, setIsAddingChecklist] = useState(false);
  const hasChecklist = isAddingChecklist || Boolean(task.checklist?.length);
  return (
    <>
      {hasChecklist && <ChecklistEditor task={task} />}
      <ScheduleFields task={task} />
      <OrganizationFields task={task} />
      {task.status === 'waiting' && <WaitingFields task={task} />}
      <TaskActionChips
        task={task}
        onAddChecklist={hasChecklist ? undefined : () => setIsAddingChecklist(true)}
      />
    </>
  );
}
