import { useMemo, useRef, type ReactNode } from 'react';

import { ClarifyButton } from '@Components/Clarify/ClarifyButton';
import { ClarifyInboxCard } from '@Components/Clarify/ClarifyInboxCard';
import { CaptureArrow } from '@Components/Feedback/CaptureArrow';
import { INBOX_DRAWING } from '@Components/Feedback/drawings';
import { EmptyState } from '@Components/Feedback/EmptyState';
import { Screen } from '@Components/Layout/Screen';
import { SearchButton } from '@Components/Search/SearchButton';
import { SelectTasksButton } from '@Components/Selection/SelectTasksButton';
import { TaskList, type TaskListHandle } from '@Components/Tasks/TaskList';
import type { TaskRowOptions } from '@Components/Tasks/TaskRow';
import { selectTasksByStatus } from '@Domain/Tasks/selectTasksByStatus';
import { formatCount } from '@Domain/Text/formatCount';
import { useRecords } from '@Hooks/useRecords';

const ROW_OPTIONS: TaskRowOptions = { Accessory: ClarifyButton };

export function InboxScreen(): ReactNode {
  const listRef = useRef<TaskListHandle>(null);
  const tasks = useRecords((records) => records.tasks);
  const inboxTasks = useMemo(() => selectTasksByStatus(tasks, 'inbox'), [tasks]);
  const isEmpty = inboxTasks.length === 0;
  return (
    <Screen
      title="Inbox"
      subtitle={
        isEmpty ? 'Nothing to clarify' : `${formatCount(inboxTasks.length, 'item')} to clarify`
      }
      actions={
        <>
          <SearchButton />
          {!isEmpty && <SelectTasksButton onPress={() => listRef.current?.startSelection()} />}
        </>
      }
    >
      <TaskList
        ref={listRef}
        sections={[{ key: 'inbox', tasks: inboxTasks, rowOptions: ROW_OPTIONS }]}
        header={isEmpty ? undefined : <ClarifyInboxCard />}
        emptyState={
          <>
            <EmptyState
              drawing={INBOX_DRAWING}
              title="Inbox zero"
              message={'Everything has a place.\nCapture whatever comes to mind next.'}
            />
            <CaptureArrow />
          </>
        }
      />
    </Screen>
  );
}
