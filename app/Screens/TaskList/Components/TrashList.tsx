import type { ReactNode } from 'react';

import { Banner } from '@Components/Feedback/Banner';
import { RowActionChip } from '@Components/Tasks/RowActionChip';
import { CATEGORIES } from '@Constants/categories';
import { useRuntime } from '@Contexts/RuntimeContext';
import { queryClosedTasks } from '@Database/taskQueries';
import type { Task } from '@Domain/Tasks/task';
import { useTaskActions } from '@Hooks/useTaskActions';
import { useTaskEraser } from '@Hooks/useTaskEraser';

import { ListLayout } from './ListLayout';
import { useClosedTasks } from '../hooks/useClosedTasks';

function RestoreButton({ task }: { task: Task }): ReactNode {
  const { restoreTask } = useTaskActions();
  return <RowActionChip task={task} label="Restore" onPress={() => restoreTask(task)} />;
}

export function TrashList(): ReactNode {
  const { database } = useRuntime();
  const confirmErase = useTaskEraser();
  const { tasks, totalCount, loadNextPage } = useClosedTasks('trashed');

  function emptyTrash(): void {
    void confirmErase(queryClosedTasks(database, 'trashed'));
  }

  return (
    <ListLayout
      list="trash"
      sections={[{ key: 'trash', tasks, rowOptions: { Accessory: RestoreButton } }]}
      totalCount={totalCount}
      banner={
        <Banner
          {...CATEGORIES.trashed}
          title="Kept until you empty it"
          action={{ label: 'Empty Trash', onPress: emptyTrash }}
        />
      }
      onEndReached={loadNextPage}
    />
  );
}
