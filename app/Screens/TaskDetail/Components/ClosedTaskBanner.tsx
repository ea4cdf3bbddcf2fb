import type { ReactNode } from 'react';

import { Banner } from '@Components/Feedback/Banner';
import { CATEGORIES } from '@Constants/categories';
import type { Task } from '@Domain/Tasks/task';
import { useTaskActions } from '@Hooks/useTaskActions';
import { useDateFormatter } from '@Hooks/useTime';

export function ClosedTaskBanner({ task }: { task: Task }): ReactNode {
  const { restoreTask, reopenTask } = useTaskActions();
  const { formatDateTime } = useDateFormatter();
  if (task.status === 'trashed') {
    return (
      <Banner
        {...CATEGORIES.trashed}
        title="This task is in the Trash"
        action={{ label: 'Restore', onPress: () => restoreTask(task) }}
      />
    );
  }
  if (task.completedAt === undefined) return null;
  return (
    <Banner
      {...CATEGORIES.done}
      title="Completed"
      message={formatDateTime(task.completedAt)}
      action={{ label: 'Reopen', onPress: () => reopenTask(task) }}
    />
  );
}
