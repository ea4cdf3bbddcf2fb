import type { ReactNode } from 'react';

import { ListRow } from '@Components/Base/ListRow';
import { TASK_LISTS } from '@Constants/taskLists';
import { formatNumber } from '@Domain/Text/formatNumber';
import { useAppNavigation } from '@Hooks/useAppNavigation';
import type { TaskListName } from '@Types/navigation';

import { useTaskListCount } from './useTaskListCount';

/** A row that shows how many tasks `list` has, and opens it. */
export function TaskListRow({ list }: { list: TaskListName }): ReactNode {
  const navigation = useAppNavigation();
  const taskCount = useTaskListCount(list);
  return (
    <ListRow
      {...TASK_LISTS[list]}
      value={taskCount ? formatNumber(taskCount) : undefined}
      onPress={() => navigation.navigate('TaskList', { list })}
    />
  );
}
