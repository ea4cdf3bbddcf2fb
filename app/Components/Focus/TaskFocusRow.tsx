import type { ReactNode } from 'react';

import { Icon } from '@Components/Base/Icon';
import { ListGroup } from '@Components/Base/ListGroup';
import { ListRow } from '@Components/Base/ListRow';
import { ProgressRing } from '@Components/Base/ProgressRing';
import { describeFocusedTime } from '@Domain/Focus/describeFocus';
import { isSessionActive } from '@Domain/Focus/focusSession';
import { isTaskOpen, type Task } from '@Domain/Tasks/task';
import { useAppNavigation } from '@Hooks/useAppNavigation';
import { useFocusSession } from '@Hooks/useFocusSession';
import { useTaskFocusedMin } from '@Hooks/useFocusStats';

/** Starts a session on an open task, and shows the focused time against the estimate. */
export function TaskFocusRow({ task }: { task: Task }): ReactNode {
  const navigation = useAppNavigation();
  const session = useFocusSession();
  const focusedMin = useTaskFocusedMin(task.id);
  const isOpen = isTaskOpen(task);
  if (!isOpen && focusedMin === 0) return null;

  const isInSession = session?.taskId === task.id && isSessionActive(session);
  const focusedTime = describeFocusedTime(focusedMin, task.estimateMin);
  const ring = (
    <ProgressRing
      progress={task.estimateMin === undefined ? 0 : focusedMin / task.estimateMin}
      size={32}
      strokeWidth={3}
      color="focus"
    >
      <Icon name={isOpen ? 'play' : 'timer'} size={14} color="focus" />
    </ProgressRing>
  );
  return (
    <ListGroup>
      {isOpen ? (
        <ListRow
          title={isInSession ? 'Open focus session' : 'Start focus'}
          titleColor="focus"
          subtitle={focusedMin > 0 ? focusedTime : undefined}
          leading={ring}
          onPress={() => navigation.navigate('Focus', { taskId: task.id })}
        />
      ) : (
        <ListRow title={focusedTime} leading={ring} />
      )}
    </ListGroup>
  );
}
